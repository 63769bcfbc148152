import type { Minimums } from "@/engine/core/pilot";
import type { Conditions } from "@/engine/core/reports";
import type { FlightRules } from "@/engine/core/trips";
import { againstMinimum, shortText, textBeside, type Standing } from "@/engine/decision/limits";

export interface Limit {
  value: number;
  /** Such as "your limit" or "the VFR minimum". */
  name: string;
}

export interface SkyLimits {
  ceiling: Limit;
  visibility: Limit;
}

const VFR_FLOOR = { ceilingFt: 1000, visibilitySm: 3 };

function strictest(day: Limit, night: number | undefined, floor: number): Limit {
  const own = night !== undefined && night > day.value ? { value: night, name: "your night limit" } : day;
  return floor > own.value ? { value: floor, name: "the VFR minimum" } : own;
}

export function skyLimits(
  minimums: Minimums,
  at: { rules: FlightRules; night: boolean; enRoute?: boolean },
): SkyLimits {
  const vfr = at.rules === "VFR";
  const ceiling =
    at.enRoute && minimums.enrouteCeilingFt !== undefined
      ? { value: minimums.enrouteCeilingFt, name: "your en-route limit" }
      : { value: minimums.ceilingFt, name: "your limit" };
  return {
    ceiling: strictest(
      ceiling,
      at.night ? minimums.nightCeilingFt : undefined,
      vfr ? VFR_FLOOR.ceilingFt : 0,
    ),
    visibility: strictest(
      { value: minimums.visibilitySm, name: "your limit" },
      at.night ? minimums.nightVisibilitySm : undefined,
      vfr ? VFR_FLOOR.visibilitySm : 0,
    ),
  };
}

export const limitText = ({ name, value }: Limit): string => `${name} is ${shortText(value)}`;

export function ceilingStanding(ceilingFt: number | null, limit: Limit): Standing {
  return ceilingFt === null ? "pass" : againstMinimum(ceilingFt, limit.value);
}

export function visibilityStanding({ visibilitySm, visibilityBound }: Conditions, limit: Limit): Standing {
  if (visibilitySm === null || visibilityBound === "at-least") return "pass";
  if (visibilityBound === "less-than") return visibilitySm <= limit.value ? "fail" : "caution";
  return againstMinimum(visibilitySm, limit.value);
}

export function ceilingWords(ceilingFt: number | null, limit: Limit): string {
  return ceilingFt === null ? "No ceiling" : `Ceiling ${textBeside(ceilingFt, limit.value)} ft`;
}

export function visibilityWords({ visibilitySm, visibilityBound }: Conditions, limit: Limit): string {
  const miles = `${textBeside(visibilitySm ?? 0, limit.value, (visibilitySm ?? 0) < 3 ? 2 : 1)} SM`;
  if (visibilityBound === null) return `Visibility ${miles}`;
  return visibilityBound === "at-least" ? `Visibility ${miles} or more` : `Visibility under ${miles}`;
}
