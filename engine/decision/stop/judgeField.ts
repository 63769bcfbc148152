import type { Airport, RunwayEnd } from "@/engine/core/airports";
import type { Position } from "@/engine/core/geometry";
import type { PilotObservation } from "@/engine/core/pilot";
import type { FlightRules } from "@/engine/core/trips";
import type { Check } from "@/engine/decision/check";
import { weatherAtStop, type PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { skyLimits } from "@/engine/decision/evidence/skyLimits";
import { siteOf } from "@/engine/decision/evidence/stations";
import { isFresh } from "@/engine/decision/freshness";
import type { Plan } from "@/engine/decision/plan/types";
import { earlySign } from "./earlySigns";
import { weatherChecks } from "./hazardousWeather";
import { closuresAt, type Closures } from "./notams";
import { chooseRunways, runwayChecks } from "./runways";
import { ceilingChecks, visibilityChecks } from "./sky";
import { trendChecks } from "./trend";
import { crosswindChecks, gustChecks } from "./wind";

export interface FieldVisit {
  waypoint: Position & { ident: string };
  airport: Airport | null;
  timeMs: number;
  rules: FlightRules;
  night: boolean;
}

export interface JudgedField {
  checks: Check[];
  weather: PlaceWeather;
  closures: Closures;
  usableEnds: readonly RunwayEnd[];
}

function latestObservation(
  { question }: Plan,
  { waypoint, airport }: FieldVisit,
): PilotObservation | undefined {
  let latest: PilotObservation | undefined;
  for (const seen of question.observations) {
    const here = seen.airportIdent === waypoint.ident || seen.airportIdent === airport?.ident;
    if (!here || !isFresh(seen.observedAt, question.nowMs, Infinity)) continue;
    if (!latest || Date.parse(seen.observedAt) >= Date.parse(latest.observedAt)) latest = seen;
  }
  return latest;
}

/** The weather and the runways of one field at one time, for a stop and an alternate alike. */
export function judgeField(plan: Plan, visit: FieldVisit): JudgedField {
  const { sources, question } = plan;
  const { minimums } = question;
  const { waypoint, airport, timeMs, night } = visit;
  const site = siteOf(sources.stations, airport ?? waypoint);
  const weather = weatherAtStop(sources, site, timeMs, latestObservation(plan, visit));
  const closures = closuresAt(question.weather.notams[airport?.ident ?? waypoint.ident]?.data, timeMs);
  const choice = chooseRunways(airport, minimums, { closures, night });
  const limits = skyLimits(minimums, visit);

  let sky = ceilingChecks(weather, limits.ceiling).concat(visibilityChecks(weather, limits.visibility));
  const quiet = sky.every(({ status }) => status === "pass" || status === "unknown");
  const sign = quiet && earlySign(weather, limits, question.weather.airmets.data);
  if (sign) sky = [sign].concat(sky.filter(({ item, status }) => item !== sign.item || status !== "pass"));

  const checks = sky.concat(
    crosswindChecks(weather, choice.ends, minimums.maxCrosswindKt),
    gustChecks(weather, minimums),
    weatherChecks(weather),
    trendChecks(weather),
    runwayChecks({ airport, minimums, closures, choice, night, weather }),
  );
  return { checks, weather, closures, usableEnds: choice.ends };
}
