import type { AltitudeOption, TripQuestion } from "@/engine/core/assessment";
import { MINUTE_MS } from "@/engine/core/time";
import type { Trip } from "@/engine/core/trips";
import { mainCheck, verdictOf } from "@/engine/decision/check";
import {
  CLASS_A_FT,
  CRUISING_RULE_ABOVE_FT,
  cruisingRemainderFt,
  magneticCourseDeg,
} from "@/engine/decision/leg/altitude";
import { CLEARANCE_FT, highestGround } from "@/engine/decision/leg/terrain";
import { OXYGEN_TIMED_ABOVE_FT, planTrip } from "@/engine/decision/plan/planTrip";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { allChecks, planOf, type Steps } from "./trial";

const STEP_FT = 500;
/** Over high ground, a few levels are compared even though they need oxygen. */
const LEAST_SPAN_FT = 3000;

/** The altitudes that a leg may be flown at, rising from 1,000 ft above the highest ground known. */
export function legAltitudesFt(plan: Plan, leg: PlannedLeg): number[] {
  const lowestFt = Math.ceil((highestGround(plan, leg).elevationFt + CLEARANCE_FT) / STEP_FT) * STEP_FT;
  const usualTopFt = plan.question.trip.oxygenCarried ? CLASS_A_FT : OXYGEN_TIMED_ABOVE_FT;
  const topFt = Math.min(CLASS_A_FT - STEP_FT, Math.max(usualTopFt, lowestFt + LEAST_SPAN_FT));
  const remainderFt = cruisingRemainderFt(magneticCourseDeg(plan, leg), leg.rules);
  const altitudesFt: number[] = [];
  for (let altitudeFt = Math.max(STEP_FT, lowestFt); altitudeFt <= topFt; altitudeFt += STEP_FT) {
    const free = leg.rules === "VFR" && altitudeFt <= leg.higherAirportFt + CRUISING_RULE_ABOVE_FT;
    if (free || altitudeFt % 2000 === remainderFt) altitudesFt.push(altitudeFt);
  }
  return altitudesFt;
}

/** One altitude for each leg. The first becomes the trip's, and only the legs that differ carry their own. */
export function withAltitudes(trip: Trip, altitudesFt: number[]): Trip {
  const cruiseAltFt = altitudesFt[0]!;
  const waypoints = trip.waypoints.map(({ cruiseAltFt: _earlier, ...point }, index) =>
    (altitudesFt[index] ?? cruiseAltFt) === cruiseAltFt
      ? point
      : { ...point, cruiseAltFt: altitudesFt[index] },
  );
  return { ...trip, cruiseAltFt, waypoints };
}

/** From low to high, each leg at the first altitude that it may use at or above the level. */
export function levelsFor(plan: Plan): number[][] {
  const choices = plan.legs.map((leg) => legAltitudesFt(plan, leg));
  const levels = new Map<string, number[]>();
  if (choices.length === 0 || choices.some((each) => each.length === 0)) return [];
  const firstFt = Math.min(...choices.map((each) => each[0]!));
  const lastFt = Math.max(...choices.map((each) => each[each.length - 1]!));
  for (let levelFt = firstFt; levelFt <= lastFt; levelFt += STEP_FT) {
    const altitudesFt = choices.map((each) => each.find((ft) => ft >= levelFt) ?? each[each.length - 1]!);
    levels.set(altitudesFt.join(), altitudesFt);
  }
  return [...levels.values()];
}

export function* compareAltitudes(question: TripQuestion): Steps<AltitudeOption[]> {
  const options: AltitudeOption[] = [];
  for (const altitudesFt of levelsFor(planTrip(question))) {
    yield;
    const trip = withAltitudes(question.trip, altitudesFt);
    const plan = planOf(question, trip);
    const checks = allChecks(plan);
    const flyable = plan.legs.every(({ triangle }) => triangle);
    const total = (of: (leg: PlannedLeg) => number): number =>
      plan.legs.reduce((sum, leg) => sum + of(leg), 0);
    options.push({
      ...verdictOf(checks),
      trip,
      altitudesFt,
      eteMin: flyable ? total(({ startMs, endMs }) => (endMs - startMs) / MINUTE_MS) : null,
      fuelGal: flyable && question.aircraft ? total(({ fuelGal }) => fuelGal ?? 0) : null,
      reason: mainCheck(checks)?.text() ?? null,
    });
  }
  return options;
}
