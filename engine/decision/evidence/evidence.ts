import type { Conditions, ReportElement } from "@/engine/core/reports";
import type { Standing } from "@/engine/decision/limits";
import type { Neighbour } from "./stations";

export interface Report {
  source: "METAR" | "TAF" | "NBM guidance" | "Your observation";
  stationId: string;
  raw: string;
  /** When it was observed, issued or run. */
  reportedMs: number;
  unreadGroups: readonly string[];
}

/** One report, or one group of a forecast, as it bears on one place and time. */
export interface Evidence {
  report: Report;
  conditions: Conditions;
  /** Null for the place's own report. */
  lender: Neighbour | null;
  /** False when the most that it can give is a caution. */
  canFail: boolean;
  /** Current, and about the planned time, so that it may help to clear the flight. */
  current: boolean;
  /** For a forecast that holds only before or after the planned time: when it ends or begins. */
  untilMs?: number;
  fromMs?: number;
  /** For an observation borrowed only to fill another's gaps. */
  only?: ReportElement[];
}

export const isObservation = ({ report }: Evidence): boolean =>
  report.source === "METAR" || report.source === "Your observation";

export function speaksOf({ conditions, only }: Evidence, element: ReportElement): boolean {
  return !conditions.missing.includes(element) && (!only || only.includes(element));
}

/** A borrowed cloud base is converted through sea level, and the lower reading kept. */
export function ceilingHereFt({ conditions, lender }: Evidence): number | null {
  if (conditions.ceilingFt === null) return null;
  return Math.max(0, conditions.ceilingFt + Math.min(0, lender?.heightFt ?? 0));
}

export const weighed = (standing: Standing, { canFail }: Evidence): Standing =>
  standing === "fail" && !canFail ? "caution" : standing;
