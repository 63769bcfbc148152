import type { TripQuestion } from "@/engine/core/assessment";
import type { Trip } from "@/engine/core/trips";
import { fuelNeededGal } from "@/engine/decision/aircraft/fuel";
import { judgeMovement } from "@/engine/decision/judgeStep";
import { againstMinimum, NEAR_SHARE, shortText } from "@/engine/decision/limits";
import type { Plan, PlannedMovement } from "@/engine/decision/plan/types";
import { followedBy, withWaypoint, type Change } from "./change";
import { planOf } from "./trial";

/** The whole gallons that would take a landing clear of its reserve and the 10% above it. */
export function shortfallGal(plan: Plan, movement: PlannedMovement): number {
  const { aircraft } = plan.question;
  if (!aircraft || (movement.kind === "takeoff" && plan.movements.length > 1)) return 0;
  const diversion = movement.rules === "IFR" ? judgeMovement(plan, movement).diversion : null;
  const neededGal = fuelNeededGal(aircraft, movement, diversion);
  if (againstMinimum(movement.fuelGal!, neededGal) === "pass") return 0;
  return Math.floor(neededGal * (1 + NEAR_SHARE) - movement.fuelGal! + 1e-6) + 1;
}

function withFuelAt(trip: Trip, index: number, moreGal: number): Trip {
  const plus = (gal = 0): number => Math.max(0, Math.floor((gal + moreGal) * 10 + 1e-6) / 10);
  return index === 0
    ? { ...trip, fuelOnBoardGal: plus(trip.fuelOnBoardGal) }
    : withWaypoint(trip, index, { addFuelGal: plus(trip.waypoints[index]!.addFuelGal) });
}

const sellsFuel = ({ waypointIndex, waypoint, airport }: PlannedMovement): boolean =>
  waypointIndex === 0 || Boolean(waypoint.addFuelGal) || Boolean(airport?.fuelTypes.length);

/** Which takeoff gets how much of a shortfall; null when no tank before it has room. */
function placeFuel(plan: Plan, upTo: number, shortGal: number, late: boolean): [number, number] | null {
  const takeoffs = plan.movements.slice(0, upTo + 1).filter(({ kind }) => kind === "takeoff");
  const places: [index: number, gal: number][] = [];
  let roomGal = Infinity;
  for (const takeoff of takeoffs.reverse()) {
    roomGal = Math.min(roomGal, plan.question.aircraft!.usableFuelGal - takeoff.loadedGal!);
    if (roomGal >= 0.1 && sellsFuel(takeoff))
      places.push([takeoff.waypointIndex, Math.min(roomGal, shortGal)]);
  }
  const whole = places.filter(([, gal]) => gal === shortGal);
  const atStart = whole.find(([index]) => index === 0);
  return (late ? undefined : atStart) ?? whole[0] ?? places[0] ?? null;
}

function fuelWords(before: Trip, after: Trip): string[] {
  return after.waypoints.flatMap(({ ident, addFuelGal }, index) => {
    if (index === 0) {
      return after.fuelOnBoardGal === before.fuelOnBoardGal
        ? []
        : [`leave with ${shortText(after.fuelOnBoardGal!, 1)} gal`];
    }
    return addFuelGal === before.waypoints[index]!.addFuelGal
      ? []
      : [`add ${shortText(addFuelGal!, 1)} gal at ${ident}`];
  });
}

/**
 * The least fuel that covers every landing and fits the tanks, loaded before departure where that will do,
 * or with `late` as late as it can be. Null when the fuel needs no change, or none can be made.
 */
export function fuelChange(question: TripQuestion, trip: Trip, late = false): Change | null {
  const { aircraft } = question;
  if (!aircraft || trip.fuelOnBoardGal === undefined) return null;
  let plan = planOf(question, trip);
  const load = (index: number, gal: number): void => {
    plan = planOf(question, withFuelAt(plan.question.trip, index, gal));
  };
  for (let at = 0; at < plan.movements.length; at++) {
    const { loadedGal, waypointIndex } = plan.movements[at]!;
    if ((loadedGal ?? 0) > aircraft.usableFuelGal + 1e-6)
      load(waypointIndex, aircraft.usableFuelGal - loadedGal!);
    for (let tries = 0; tries <= at; tries++) {
      const shortGal = shortfallGal(plan, plan.movements[at]!);
      const place = shortGal > 0 && placeFuel(plan, at, shortGal, late);
      if (!place) break;
      load(...place);
    }
  }
  const words = fuelWords(trip, plan.question.trip);
  return words.length > 0 ? { kind: "fuel", words, trip: plan.question.trip } : null;
}

/** A change, or the planned trip, with the fuel that it needs. */
export const fuelled = (question: TripQuestion, change: Change | null): Change | null =>
  followedBy(change, fuelChange(question, change?.trip ?? question.trip));
