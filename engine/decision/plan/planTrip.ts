import type { Airport, AirportIndex } from "@/engine/core/airports";
import type { TripQuestion } from "@/engine/core/assessment";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { isStop, type FlightRules, type Waypoint } from "@/engine/core/trips";
import { sourcesOf } from "@/engine/decision/evidence/sources";
import { courseBetween } from "@/engine/decision/route/course";
import { fuelBurnedGal, legalReserveMin } from "@/engine/navigation/fuel";
import { isNight } from "@/engine/navigation/sun";
import { solveWindTriangle } from "@/engine/navigation/windTriangle";
import { modelWind } from "./legWind";
import type { Plan, PlannedLeg, PlannedMovement } from "./types";

export const ASSUMED_TAS_KT = 110;
export const ASSUMED_TAXI_GAL = 1;
export const OXYGEN_TIMED_ABOVE_FT = 12_500;
const ASSUMED_HEIGHT_FT = 3000;
const SLOWEST_KT = 1;
/** Keeps a mistyped figure from carrying a time out of the calendar. */
const LARGEST_AMOUNT = 1e6;
const STILL_AIR = { dirDeg: 0, kt: 0 };

const amount = (value: number | undefined): number => (value! > 0 ? Math.min(value!, LARGEST_AMOUNT) : 0);

export function airportOf({ kind, ident }: Waypoint, airports: AirportIndex): Airport | null {
  return kind === "airport" ? airports.find(ident) : null;
}

/** The clock, the tanks and the cabin, as they are carried through the day. */
interface Carried {
  timeMs: number;
  fuelGal: number;
  loadsLb: PlannedMovement["loadsLb"];
}

function addMovement(
  plan: Plan,
  carried: Carried,
  at: { index: number; rules: FlightRules; takeoff?: PlannedMovement },
): PlannedMovement {
  const { trip, minimums, aircraft, airports } = plan.question;
  const waypoint = trip.waypoints[at.index]!;
  const night = isNight(waypoint, carried.timeMs);
  const legalMin = legalReserveMin({ rules: at.rules, night: night || at.takeoff?.night === true });
  const movement: PlannedMovement = {
    kind: at.takeoff ? "landing" : "takeoff",
    waypointIndex: at.index,
    waypoint,
    airport: airportOf(waypoint, airports),
    timeMs: carried.timeMs,
    rules: at.rules,
    night,
    reserveMin: Math.max(legalMin, amount(minimums.fuelReserveMin), amount(trip.reserveMin)),
    loadsLb: carried.loadsLb,
    fuelGal: aircraft ? carried.fuelGal : null,
    loadedGal: null,
  };
  plan.movements.push(movement);
  plan.steps.push(movement);
  return movement;
}

function takeOff(plan: Plan, carried: Carried, index: number): PlannedMovement {
  const { trip, aircraft } = plan.question;
  const waypoint = trip.waypoints[index]!;
  if (index > 0) {
    carried.timeMs += amount(waypoint.groundMin) * MINUTE_MS;
    if (waypoint.addFuelGal) carried.fuelGal = Math.max(0, carried.fuelGal) + amount(waypoint.addFuelGal);
  }
  const loadedGal = carried.fuelGal;
  carried.fuelGal =
    Math.min(loadedGal, aircraft?.usableFuelGal ?? 0) - amount(trip.taxiGal ?? ASSUMED_TAXI_GAL);
  carried.loadsLb = waypoint.loadsLb ?? carried.loadsLb;
  const takeoff = addMovement(plan, carried, { index, rules: waypoint.rules ?? trip.rules });
  if (aircraft) takeoff.loadedGal = loadedGal;
  return takeoff;
}

function flyLeg(plan: Plan, carried: Carried, index: number, flightHigherFt: number): PlannedLeg {
  const { trip, aircraft, airports, weather } = plan.question;
  const local = trip.waypoints.length === 1;
  const from = trip.waypoints[index]!;
  const to = trip.waypoints[index + 1] ?? from;
  const fromAirport = airportOf(from, airports);
  const toAirport = airportOf(to, airports);
  const endsFt = Math.max(fromAirport?.elevationFt ?? -Infinity, toAirport?.elevationFt ?? -Infinity);
  const course = courseBetween(from, to);
  const chosenFt = from.cruiseAltFt ?? trip.cruiseAltFt;
  const cruiseAltFt =
    chosenFt ?? Math.round((Math.max(flightHigherFt, endsFt) + ASSUMED_HEIGHT_FT) / 500) * 500;
  const startMs = carried.timeMs;
  const stillAirMs = (course.lengthNm / (plan.tasKt >= SLOWEST_KT ? plan.tasKt : ASSUMED_TAS_KT)) * HOUR_MS;

  const typedWind = from.windAloft ?? trip.windAloft;
  const field = local ? null : weather.winds.data;
  const wind = typedWind ?? (field && modelWind(field, { course, cruiseAltFt, startMs, stillAirMs }));
  const solved = solveWindTriangle({
    trueCourseDeg: course.trueCourseDeg,
    tasKt: plan.tasKt,
    wind: wind && course.lengthNm > 0 ? wind : STILL_AIR,
  });
  const triangle = solved && solved.groundSpeedKt >= SLOWEST_KT ? solved : null;
  const flownMs = triangle ? (course.lengthNm / triangle.groundSpeedKt) * HOUR_MS : stillAirMs;
  const durationMin = local ? amount(trip.durationMin) : flownMs / MINUTE_MS;
  const fuelGal = aircraft && fuelBurnedGal(durationMin, aircraft.cruiseBurnGph);
  carried.timeMs += durationMin * MINUTE_MS;
  carried.fuelGal -= fuelGal ?? 0;

  return {
    from,
    to,
    fromStop: isStop(trip.waypoints, index) ? fromAirport : null,
    toStop: local || isStop(trip.waypoints, index + 1) ? toAirport : null,
    local,
    course,
    rules: from.rules ?? trip.rules,
    cruiseAltFt,
    altitudeChosen: chosenFt !== null,
    higherAirportFt: endsFt > -Infinity ? endsFt : flightHigherFt,
    sinceTakeoffNm: 0,
    untilLandingNm: 0,
    betweenDayStops: false,
    startMs,
    endMs: carried.timeMs,
    wind,
    windSource: typedWind ? "pilot" : wind ? "model" : "none",
    triangle,
    highMin: cruiseAltFt > OXYGEN_TIMED_ABOVE_FT ? durationMin : 0,
    fuelGal,
    fuelLeftGal: aircraft && carried.fuelGal,
  };
}

/** From one takeoff to the next landing. */
function fly(plan: Plan, carried: Carried, fromIndex: number, toIndex: number): void {
  const { trip, airports } = plan.question;
  const takeoff = takeOff(plan, carried, fromIndex);
  const landingFt = airportOf(trip.waypoints[toIndex]!, airports)?.elevationFt;
  const higherFt = Math.max(takeoff.airport?.elevationFt ?? 0, landingFt ?? 0);
  const legs: PlannedLeg[] = [];
  let flownNm = 0;
  for (let index = fromIndex; index === fromIndex || index < toIndex; index++) {
    const leg = flyLeg(plan, carried, index, higherFt);
    leg.highMin += legs[legs.length - 1]?.highMin ?? 0;
    leg.sinceTakeoffNm = flownNm;
    flownNm += leg.course.lengthNm;
    legs.push(leg);
  }
  for (const leg of legs) {
    leg.untilLandingNm = flownNm - leg.sinceTakeoffNm - leg.course.lengthNm;
    plan.legs.push(leg);
    plan.steps.push(leg);
  }
  if (toIndex === fromIndex && amount(trip.durationMin) === 0) return;
  const landing = addMovement(plan, carried, {
    index: toIndex,
    rules: legs[legs.length - 1]!.rules,
    takeoff,
  });
  for (const leg of legs) leg.betweenDayStops = !takeoff.night && !landing.night;
  if (legs.some(({ rules }) => rules === "IFR")) {
    landing.reserveMin = Math.max(landing.reserveMin, legalReserveMin({ rules: "IFR", night: false }));
  }
}

export function planTrip(question: TripQuestion): Plan {
  const { trip, aircraft, nowMs } = question;
  const typedMs = Date.parse(trip.departureTime);
  const plan: Plan = {
    question,
    sources: sourcesOf(question.weather, nowMs),
    tasKt: aircraft?.cruiseTasKt ?? trip.cruiseTasKt ?? ASSUMED_TAS_KT,
    departureMs: Number.isNaN(typedMs) ? nowMs : typedMs,
    legs: [],
    movements: [],
    steps: [],
  };
  const carried: Carried = {
    timeMs: plan.departureMs,
    fuelGal: amount(trip.fuelOnBoardGal ?? aircraft?.usableFuelGal),
    loadsLb: trip.loadsLb,
  };
  if (trip.waypoints.length === 1) fly(plan, carried, 0, 0);
  for (let fromIndex = 0, toIndex = 1; toIndex < trip.waypoints.length; toIndex++) {
    if (!isStop(trip.waypoints, toIndex)) continue;
    fly(plan, carried, fromIndex, toIndex);
    fromIndex = toIndex;
  }
  return plan;
}
