import type { Leg } from "@/engine/core/assessment";
import type { FlightCategory } from "@/engine/core/reports";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { guidanceAround, spellAt } from "@/engine/decision/evidence/forecasts";
import { hasFreshMetar } from "@/engine/decision/evidence/observations";
import { BORROWED_AHEAD_MS, categoryOf, evidenceInPassing } from "@/engine/decision/evidence/placeWeather";
import type { Sources } from "@/engine/decision/evidence/sources";
import type { Station, StationIndex } from "@/engine/decision/evidence/stations";
import { oncePerPair } from "@/engine/decision/memo";
import { timeAlong } from "@/engine/decision/plan/legTime";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { passingOf, type Course, type Passing } from "@/engine/decision/route/course";
import type { Stretch } from "@/engine/decision/route/crossings";
import { worseCategory } from "@/engine/weather/category";

export const ON_COURSE_NM = 10;
export const CORRIDOR_NM = 25;
const REPORT_REACH_NM = 50;

export interface Passed {
  station: Station;
  passing: Passing;
}

interface Corridor {
  /** Within 25 NM, in the order passed. */
  beside: Passed[];
  /** The stretch that each station within 50 NM speaks for, those that reach furthest first. */
  reaches: (Passed & Stretch)[];
}

export const corridorOf = oncePerPair((course: Course, { all }: StationIndex): Corridor => {
  const reaches: Corridor["reaches"] = [];
  for (let at = 0; at < all.length; at++) {
    const station = all[at]!;
    const passing = passingOf(course, station.vector, REPORT_REACH_NM);
    if (!passing) continue;
    const halfNm = Math.sqrt(REPORT_REACH_NM ** 2 - passing.crossNm ** 2);
    reaches.push({ station, passing, fromNm: passing.alongNm - halfNm, toNm: passing.alongNm + halfNm });
  }
  const beside = reaches.filter(({ passing }) => passing.distanceNm <= CORRIDOR_NM);
  return {
    beside: beside.sort((a, b) => a.passing.alongNm - b.passing.alongNm),
    reaches: reaches.sort((a, b) => b.toNm - a.toNm),
  };
});

function reportsFor(sources: Sources, station: Station, timeMs: number): boolean {
  const soon = timeMs - sources.nowMs <= BORROWED_AHEAD_MS;
  if (soon && hasFreshMetar(station, sources.nowMs)) {
    const { missing } = station.metar!;
    if (!missing.includes("sky") || !missing.includes("visibility")) return true;
  }
  if (!sources.problems.tafs && spellAt(station, timeMs)) return true;
  return sources.guidanceFresh && guidanceAround(sources, station, timeMs).length > 0;
}

/** Unknown from the first point that is over 50 NM from any report. */
export function coverageCheck({ sources }: Plan, leg: PlannedLeg): Check | null {
  const { reaches } = corridorOf(leg.course, sources.stations);
  const item = leg.rules === "VFR" ? "enroute-ceiling" : "weather";
  if (sources.problems.metars) {
    return {
      item,
      status: "unknown",
      text: () => `En-route weather not known: observations ${sources.problems.metars}`,
      receipt: () => ({ source: "METAR", note: "With the feed down, no station on the way can be heard." }),
    };
  }
  let coveredNm = 0;
  for (let at = 0; at < reaches.length && reaches[at]!.toNm > coveredNm; at++) {
    const { station, passing, fromNm, toNm } = reaches[at]!;
    if (fromNm > coveredNm || !reportsFor(sources, station, timeAlong(leg, passing.abeamNm))) continue;
    if (toNm >= leg.course.lengthNm) return null;
    coveredNm = toNm;
    at = -1;
  }
  return {
    item,
    status: "unknown",
    timeMs: timeAlong(leg, coveredNm),
    limit: REPORT_REACH_NM,
    unit: "NM",
    text: () =>
      `En-route weather not known: no report for that time within 50 NM, ${coveredNm > 0 ? `${numberText(coveredNm)} NM along` : "from the start"}`,
    receipt: () => ({
      source: "Stations along the course",
      note: "Every point needs a station within 50 NM with a current observation or a forecast for the time.",
    }),
  };
}

/** Each station's category when it is passed, and the worst of those that are known. */
export function corridorCategories({ sources }: Plan, leg: PlannedLeg): Pick<Leg, "stations" | "category"> {
  let worst: FlightCategory | null = null;
  const stations = corridorOf(leg.course, sources.stations).beside.map(({ station, passing }) => {
    const category = categoryOf(evidenceInPassing(sources, station, timeAlong(leg, passing.abeamNm)));
    if (category) worst = worseCategory(worst ?? category, category);
    return { stationId: station.stationId, lat: station.lat, lon: station.lon, category };
  });
  return { stations, category: worst };
}
