import type { PilotObservation } from "@/engine/core/pilot";
import type { FlightCategory, ReportElement } from "@/engine/core/reports";
import { HOUR_MS } from "@/engine/core/time";
import { categoryAtBest, worseCategory } from "@/engine/weather/category";
import { ceilingHereFt, isObservation, speaksOf, type Evidence } from "./evidence";
import { addForecasts, type Forecasts } from "./forecasts";
import { isClose, LINGERS_MS, metarEvidence, observationsAt, OBSERVED_AHEAD_MS } from "./observations";
import type { Sources } from "./sources";
import type { Site } from "./stations";

/** Beyond this, only an airport's own TAF can clear it. */
export const BORROWED_AHEAD_MS = 6 * HOUR_MS;

export interface PlaceWeather {
  sources: Sources;
  site: Site;
  timeMs: number;
  aheadMs: number;
  /** Everything that bears on the time, observations first. */
  evidence: Evidence[];
  /** The latest observations, also when the time is too far ahead for them to bear on it. */
  observations: Evidence[];
  forecasts: Forecasts;
}

const observationCanFail = (aheadMs: number, { covered }: Forecasts): boolean =>
  aheadMs <= OBSERVED_AHEAD_MS || !covered;

export function weatherAtStop(
  sources: Sources,
  site: Site,
  timeMs: number,
  seen?: PilotObservation,
): PlaceWeather {
  const aheadMs = timeMs - sources.nowMs;
  const forecast: Evidence[] = [];
  const forecasts = addForecasts(forecast, sources, site, timeMs);
  const observations = observationsAt(sources, site, seen, observationCanFail(aheadMs, forecasts));
  const evidence = aheadMs <= LINGERS_MS ? observations.concat(forecast) : forecast;
  return { sources, site, timeMs, aheadMs, evidence, observations, forecasts };
}

/** A station that is passed borrows no observation: its neighbours are on the course or not by themselves. */
export function evidenceInPassing(sources: Sources, site: Site, timeMs: number): Evidence[] {
  const aheadMs = timeMs - sources.nowMs;
  const evidence: Evidence[] = [];
  const forecasts = addForecasts(evidence, sources, site, timeMs);
  const own =
    aheadMs <= LINGERS_MS && metarEvidence(site, sources.nowMs, observationCanFail(aheadMs, forecasts));
  if (own) evidence.unshift(own);
  return evidence;
}

/** Why an element cannot pass, whatever its value. */
export type Gap =
  { kind: "no-observation" | "no-forecast" | "outlook" } | { kind: "distant"; observation: Evidence };

export function gapIn(weather: PlaceWeather, element: ReportElement): Gap | null {
  const clears = (evidence: Evidence): boolean => evidence.current && speaksOf(evidence, element);
  if (weather.aheadMs > OBSERVED_AHEAD_MS) {
    if (!weather.evidence.some((each) => clears(each) && !isObservation(each)))
      return { kind: "no-forecast" };
    if (weather.forecasts.ownTaf) return null;
    if (weather.aheadMs > BORROWED_AHEAD_MS) return { kind: "outlook" };
  }
  let distant: Evidence | undefined;
  for (const observation of weather.observations) {
    if (!clears(observation)) continue;
    if (isClose(observation.lender)) return null;
    distant ??= observation;
  }
  return distant ? { kind: "distant", observation: distant } : { kind: "no-observation" };
}

/** The worst that may hold at the time itself. Null unless something current gives a whole category. */
export function categoryOf(evidence: readonly Evidence[]): FlightCategory | null {
  let worst: FlightCategory = "VFR";
  let sky = false;
  let visibility = false;
  for (const each of evidence) {
    if (!each.canFail) continue;
    const { visibilitySm, visibilityBound, category } = each.conditions;
    const rated = categoryAtBest({
      ceilingFt: speaksOf(each, "sky") ? ceilingHereFt(each) : null,
      visibilitySm: speaksOf(each, "visibility") ? visibilitySm : null,
      visibilityBound,
    });
    worst = worseCategory(worseCategory(worst, rated), (!each.only && category) || "VFR");
    sky ||= each.current && speaksOf(each, "sky");
    visibility ||= each.current && speaksOf(each, "visibility");
  }
  return sky && visibility ? worst : null;
}
