import { toIso } from "@/engine/core/time";
import type { Trip } from "@/engine/core/trips";
import type { Plan } from "@/engine/decision/plan/types";
import { calmerAltitudes } from "./altitudeChange";
import { followedBy, type Change } from "./change";
import { fuelChange, fuelled } from "./fuelChange";
import { FLYABLE_STEP_MIN, nearestDepartureMs, timeChange } from "./timeChange";
import { createTrial, planOf, type Goal, type Steps } from "./trial";

const COMBINED_STEP_MIN = 20;

/** The planned departure or the nearest to it at which a trip, with the fuel that it needs, reaches the goal. */
function* bestDepartureMs(plan: Plan, trip: Trip, goal: Goal): Steps<number | null> {
  const { question, departureMs } = plan;
  const refuelled = fuelChange(question, trip);
  yield;
  if (!createTrial(question, goal)(refuelled?.trip ?? trip)) return departureMs;

  const from = planOf(question, trip);
  const tripAt = refuelled ? (retimed: Trip) => fuelChange(question, retimed)?.trip ?? retimed : undefined;
  const stepMin = goal === "flyable" ? FLYABLE_STEP_MIN : COMBINED_STEP_MIN;
  const laterMs = yield* nearestDepartureMs(from, { goal, stepMin, direction: 1, tripAt });
  const withinMs = laterMs === null ? undefined : laterMs - departureMs;
  return (yield* nearestDepartureMs(from, { goal, stepMin, direction: -1, tripAt, withinMs })) ?? laterMs;
}

/** `base` with whatever change of time and fuel takes it to the goal. */
function* completed(plan: Plan, base: Change | null, goal: Goal): Steps<Change | null> {
  const trip = base?.trip ?? plan.question.trip;
  const timeMs = yield* bestDepartureMs(plan, trip, goal);
  if (timeMs === null) return null;
  return fuelled(
    plan.question,
    followedBy(base, timeMs === plan.departureMs ? null : timeChange(plan, trip, timeMs)),
  );
}

/** One route, at its own altitudes or else at those that suit the time when the rest of the trip works. */
function* onRoute(plan: Plan, route: Change | null, goal: Goal): Steps<Change | null> {
  const trip = route?.trip ?? plan.question.trip;
  const suitedMs =
    goal === "flyable" ? plan.departureMs : yield* bestDepartureMs(plan, trip, "clear-at-some-height");
  if (suitedMs === null) return null;
  const unlifted = yield* completed(plan, route, goal);
  if (unlifted) return unlifted;
  const lifted = yield* calmerAltitudes(planOf(plan.question, { ...trip, departureTime: toIso(suitedMs) }));
  if (!lifted) return null;
  const asPlanned = { ...lifted, trip: { ...lifted.trip, departureTime: trip.departureTime } };
  return yield* completed(plan, followedBy(route, asPlanned), goal);
}

/** Fewest changes first: fuel and time, then altitude too, and only then another route. */
export function* combinedChange(plan: Plan, routes: Change[], goal: Goal): Steps<Change | null> {
  for (const route of [null, ...routes]) {
    const change = yield* onRoute(plan, route, goal);
    if (change) return change;
  }
  return null;
}
