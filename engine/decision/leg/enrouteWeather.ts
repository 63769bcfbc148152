import type { Receipt } from "@/engine/core/assessment";
import { numberText } from "@/engine/core/wording";
import { SEVERITY, type Check } from "@/engine/decision/check";
import { ceilingHereFt, weighed, type Evidence } from "@/engine/decision/evidence/evidence";
import { tempHigherUpC } from "@/engine/decision/evidence/observations";
import { phenomenonIn } from "@/engine/decision/evidence/phenomena";
import { evidenceInPassing } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText, neighbourText } from "@/engine/decision/evidence/receipts";
import {
  ceilingStanding,
  ceilingWords,
  limitText,
  skyLimits,
  visibilityStanding,
  visibilityWords,
  type SkyLimits,
} from "@/engine/decision/evidence/skyLimits";
import { neighboursOf, siteOf, type Station } from "@/engine/decision/evidence/stations";
import type { Standing } from "@/engine/decision/limits";
import { timeAlong } from "@/engine/decision/plan/legTime";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { isNight } from "@/engine/navigation/sun";
import { CORRIDOR_NM, corridorOf, coverageCheck, ON_COURSE_NM, type Passed } from "./corridor";

const BELOW_CLOUD_FT = 500;

/** One piece of evidence at one station, when the flight passes it. */
interface Sighting extends Passed {
  evidence: Evidence;
  timeMs: number;
}

interface Worst {
  sighting: Sighting;
  status: Standing;
  badness: number;
  limits: SkyLimits;
}

type Topic = "ceiling" | "visibility" | "cruise" | "weather";

function placeText({ station, passing }: Sighting): string {
  const offNm = Math.round(passing.distanceNm);
  return offNm === 0 ? station.stationId : `${station.stationId}, ${offNm} NM off the course`;
}

function checkOf(
  item: Check["item"],
  { sighting, status }: Worst,
  words: () => string,
  ending?: () => string,
): Check {
  const { evidence, passing, timeMs } = sighting;
  const receipt = (): Receipt =>
    evidence.lender
      ? evidenceReceipt(evidence, `Borrowed for ${placeText(sighting)}.`)
      : { ...evidenceReceipt(evidence), distanceNm: passing.distanceNm };
  function text(): string {
    const borrowed = evidence.lender ? `, going by ${neighbourText(evidence.lender)}` : "";
    const when = evidenceText({ ...evidence, lender: null });
    return `${words()}${when} at ${placeText(sighting)}${borrowed}${ending ? `; ${ending()}` : ""}`;
  }
  return { item, status, timeMs, text, receipt };
}

const cloudBaseFt = ({ station, evidence }: Sighting): number =>
  (ceilingHereFt(evidence) ?? Infinity) + (station.elevationFt ?? 0);

/** From the model, or else from the nearest surface temperature. */
function tempAloftC(
  { question, sources }: Plan,
  leg: PlannedLeg,
  { station, timeMs }: Sighting,
): number | null {
  const modelled = question.weather.winds.data?.at(station, leg.cruiseAltFt, timeMs);
  if (modelled) return modelled.tempC;
  const hasTemp = ({ metar }: Station): boolean => typeof metar?.tempC === "number";
  const surface = hasTemp(station)
    ? station
    : neighboursOf(sources.stations, station).find((each) => hasTemp(each.station))?.station;
  return surface ? tempHigherUpC(surface.metar!.tempC!, leg.cruiseAltFt - (surface.elevationFt ?? 0)) : null;
}

/** The worst of each topic over the stations that a leg passes. */
function survey(plan: Plan, leg: PlannedLeg): Partial<Record<Topic, Worst>> {
  const { sources, question } = plan;
  const vfr = leg.rules === "VFR";
  const limitsAt = (night: boolean, enRoute = true): SkyLimits =>
    skyLimits(question.minimums, { rules: leg.rules, night, enRoute });
  const byDay = limitsAt(false);
  const byNight = limitsAt(true);
  const nightMatters =
    byNight.ceiling.value > byDay.ceiling.value || byNight.visibility.value > byDay.visibility.value;
  const stricterThanStops = byDay.ceiling.value > limitsAt(false, false).ceiling.value;
  const fromId = leg.fromStop && siteOf(sources.stations, leg.fromStop).stationId;
  const toId = leg.toStop && siteOf(sources.stations, leg.toStop).stationId;
  const worst: Partial<Record<Topic, Worst>> = {};

  for (const { station, passing } of corridorOf(leg.course, sources.stations).beside) {
    // A stop's own weather is judged at the stop.
    const atStop = station.stationId === fromId || station.stationId === toId;
    if (leg.local && !atStop) continue;
    const timeMs = timeAlong(leg, passing.abeamNm);
    const onCourse = passing.distanceNm <= ON_COURSE_NM;
    const limits = nightMatters && isNight(station, timeMs) ? byNight : byDay;
    for (const evidence of evidenceInPassing(sources, station, timeMs)) {
      const note = (topic: Topic, standing: Standing, badness: number): void => {
        const status = onCourse ? weighed(standing, evidence) : "caution";
        const known = worst[topic];
        if (known && (SEVERITY[status] - SEVERITY[known.status] || badness - known.badness) <= 0) return;
        worst[topic] = { sighting: { station, passing, evidence, timeMs }, status, badness, limits };
      };
      const { conditions } = evidence;
      if (!atStop && phenomenonIn(conditions)?.standing === "fail")
        note("weather", "fail", -passing.distanceNm);
      if (vfr && !atStop) {
        const standing = visibilityStanding(conditions, limits.visibility);
        if (standing === "fail" || (onCourse && standing !== "pass"))
          note("visibility", standing, -conditions.visibilitySm!);
      }
      const ceilingFt = ceilingHereFt(evidence);
      if (ceilingFt === null) continue;
      if (vfr && (!atStop || stricterThanStops)) {
        const standing = ceilingStanding(ceilingFt, limits.ceiling);
        if (standing === "fail" || (onCourse && standing !== "pass")) note("ceiling", standing, -ceilingFt);
      }
      const roomFt = ceilingFt + (station.elevationFt ?? 0) - leg.cruiseAltFt;
      if (!leg.altitudeChosen || (vfr ? roomFt >= BELOW_CLOUD_FT : roomFt > 0)) continue;
      const tempC = vfr ? null : (tempAloftC(plan, leg, { station, passing, evidence, timeMs }) ?? 0);
      if (tempC === null || tempC <= 0) note("cruise", "caution", -(tempC ?? roomFt));
    }
  }
  return worst;
}

function lowSkyCheck(
  { ceiling, visibility, cruise }: Partial<Record<Topic, Worst>>,
  leg: PlannedLeg,
): Check | null {
  if (visibility && SEVERITY[visibility.status] > SEVERITY[ceiling?.status ?? "pass"]) {
    const { conditions } = visibility.sighting.evidence;
    const limit = visibility.limits.visibility;
    const check = checkOf(
      "enroute-ceiling",
      visibility,
      () => visibilityWords(conditions, limit),
      () => limitText(limit),
    );
    return Object.assign(check, { value: conditions.visibilitySm, limit: limit.value, unit: "SM" });
  }
  if (ceiling) {
    const value = ceilingHereFt(ceiling.sighting.evidence);
    const limit = ceiling.limits.ceiling;
    const check = checkOf(
      "enroute-ceiling",
      ceiling,
      () => ceilingWords(value, limit),
      () => limitText(limit),
    );
    return Object.assign(check, { value, limit: limit.value, unit: "ft" });
  }
  if (!cruise) return null;
  const value = cloudBaseFt(cruise.sighting);
  const check = checkOf(
    "enroute-ceiling",
    cruise,
    () => `Ceiling ${numberText(value)} ft MSL`,
    () =>
      `your ${numberText(leg.cruiseAltFt)} ft is ${value > leg.cruiseAltFt ? "less than 500 ft below it" : "in or above it"}`,
  );
  return Object.assign(check, { value, limit: leg.cruiseAltFt + BELOW_CLOUD_FT, unit: "ft", byHeight: true });
}

function freezingCloudCheck(plan: Plan, leg: PlannedLeg, cloud: Worst): Check {
  const ending = (): string => {
    const tempC = tempAloftC(plan, leg, cloud.sighting);
    const air = tempC === null ? "the temperature is not known" : `it is about ${numberText(tempC)} °C`;
    return `${air} at your ${numberText(leg.cruiseAltFt)} ft, so there may be ice`;
  };
  const check = checkOf(
    "altitude",
    cloud,
    () => `Cloud from ${numberText(cloudBaseFt(cloud.sighting))} ft MSL`,
    ending,
  );
  return Object.assign(check, { byHeight: true });
}

export function enrouteChecks(plan: Plan, leg: PlannedLeg): Check[] {
  const worst = survey(plan, leg);
  const vfr = leg.rules === "VFR";
  const { weather, cruise } = worst;
  const sky = vfr ? lowSkyCheck(worst, leg) : cruise && freezingCloudCheck(plan, leg, cruise);
  const checks = sky ? [sky] : [];
  if (weather)
    checks.push(checkOf("weather", weather, () => phenomenonIn(weather.sighting.evidence.conditions)!.name));
  if (leg.local) return checks;

  const gap = coverageCheck(plan, leg);
  if (gap) return checks.concat(gap);
  const receipt = (): Receipt => {
    const ids = corridorOf(leg.course, plan.sources.stations).beside.map(({ station }) => station.stationId);
    return {
      source: "Stations along the course",
      note: `Within ${CORRIDOR_NM} NM: ${ids.join(", ") || "none"}.`,
    };
  };
  if (vfr && !sky) {
    checks.push({
      item: "enroute-ceiling",
      status: "pass",
      text: () => "No station on the way is below your limits",
      receipt,
    });
  }
  if (!weather) {
    checks.push({
      item: "weather",
      status: "pass",
      text: () => "No hazardous weather at stations on the way",
      receipt,
    });
  }
  return checks;
}
