import type { PilotObservation } from "@/engine/core/pilot";
import type { Conditions, Metar, ReportElement } from "@/engine/core/reports";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { isFreshMs } from "@/engine/decision/freshness";
import { oncePer } from "@/engine/decision/memo";
import { flightCategory } from "@/engine/weather/category";
import { STALE_AFTER_MIN } from "@/engine/weather/staleness";
import { speaksOf, type Evidence, type Report } from "./evidence";
import type { Sources } from "./sources";
import { isWithinHeight, neighboursOf, type Neighbour, type Site } from "./stations";

/** Up to here an observation decides. */
export const OBSERVED_AHEAD_MS = HOUR_MS;
/** Up to here it still counts against a flight, and so does a stale one up to this age. */
export const LINGERS_MS = 3 * HOUR_MS;
const FRESH_MS = STALE_AFTER_MIN * MINUTE_MS;
const CLOSE = { distanceNm: 10, heightFt: 500 };
const ELEMENTS: ReportElement[] = ["sky", "visibility", "wind"];

export const hasFreshMetar = ({ observedMs }: Site, nowMs: number): boolean =>
  isFreshMs(observedMs, nowMs, FRESH_MS);

/** Close enough to stand for the field's own observation. */
export const isClose = (lender: Neighbour | null): boolean =>
  !lender || (lender.distanceNm <= CLOSE.distanceNm && isWithinHeight(lender, CLOSE.heightFt));

/** At the standard lapse rate of 2 °C in 1,000 ft. */
export const tempHigherUpC = (tempC: number, higherFt: number): number => tempC - (2 * higherFt) / 1000;

const reportOf = oncePer(({ stationId, raw, observedAt, unreadGroups }: Metar): Report => ({
  source: "METAR",
  stationId,
  raw,
  reportedMs: Date.parse(observedAt ?? ""),
  unreadGroups,
}));

function observed(report: Report, conditions: Conditions, nowMs: number, canFail: boolean): Evidence | null {
  if (!isFreshMs(report.reportedMs, nowMs, LINGERS_MS)) return null;
  return { report, conditions, lender: null, canFail, current: nowMs - report.reportedMs <= FRESH_MS };
}

/** Null when the station is silent, or its report too old to count for anything. */
export function metarEvidence({ metar }: Site, nowMs: number, canFail: boolean): Evidence | null {
  return metar && observed(reportOf(metar), metar, nowMs, canFail);
}

function pilotEvidence(seen: PilotObservation, nowMs: number, canFail: boolean): Evidence | null {
  const { windDirDeg, windKt, gustKt, visibilitySm } = seen;
  const ceilingFt = seen.ceilingFt === "none" ? null : seen.ceilingFt;
  const given = { sky: seen.ceilingFt, visibility: visibilitySm, wind: windKt };
  const missing = ELEMENTS.filter((element) => given[element] === null);
  const conditions: Conditions = {
    windDirDeg,
    windKt,
    gustKt,
    windRangeDeg: null,
    windShear: false,
    visibilitySm,
    visibilityBound: (visibilitySm ?? 0) >= 10 ? "at-least" : null,
    ceilingFt,
    clouds: [],
    weather: [],
    missing,
    category: flightCategory({ ceilingFt, visibilitySm, missing }),
  };
  const reportedMs = Date.parse(seen.observedAt);
  const report: Report = {
    source: "Your observation",
    stationId: seen.airportIdent,
    raw: "",
    reportedMs,
    unreadGroups: [],
  };
  return observed(report, conditions, nowMs, canFail);
}

/** The field's own observations, and for each element that they lack, the best neighbour's. */
export function observationsAt(
  { stations, nowMs }: Sources,
  site: Site,
  seen: PilotObservation | undefined,
  canFail: boolean,
): Evidence[] {
  const own = metarEvidence(site, nowMs, canFail);
  const pilots = seen && pilotEvidence(seen, nowMs, canFail);
  const found = [own, pilots].filter((each): each is Evidence => Boolean(each));
  if (own?.current && own.conditions.missing.length === 0) return found;

  const lent = neighboursOf(stations, site).flatMap((lender): Evidence[] => {
    const evidence = metarEvidence(lender.station, nowMs, canFail);
    if (evidence) evidence.lender = lender;
    return evidence ? [evidence] : [];
  });
  const borrowed = new Map<Evidence, ReportElement[]>();
  for (const element of ELEMENTS) {
    const usable = (evidence: Evidence | null | undefined): boolean =>
      evidence?.current === true && speaksOf(evidence, element);
    if (usable(own)) continue;
    const close = lent.find((each) => usable(each) && isClose(each.lender));
    const far = usable(pilots) ? undefined : (lent.find(usable) ?? (own ? undefined : lent[0]));
    const best = close ?? far;
    if (best) borrowed.set(best, [...(borrowed.get(best) ?? []), element]);
  }
  for (const [evidence, elements] of borrowed) {
    if (own?.current) evidence.only = elements;
    found.push(evidence);
  }
  return found;
}
