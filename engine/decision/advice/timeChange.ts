import { HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import type { Trip } from "@/engine/core/trips";
import { durationText, zuluText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { coveredUntilMs } from "@/engine/decision/leg/advisories";
import type { Plan } from "@/engine/decision/plan/types";
import type { Change } from "./change";
import { createTrial, type Goal, type Steps } from "./trial";
import { WINDOW_HOURS } from "./windows";

export const FINEST_STEP_MIN = 5;
/** The search for anything but a No-Go covers two days, so it takes long steps and then looks between them. */
export const FLYABLE_STEP_MIN = 60;
const FINEST_STEP_MS = FINEST_STEP_MIN * MINUTE_MS;

export function timeChange({ departureMs }: Plan, trip: Trip, timeMs: number): Change {
  const apart = durationText(Math.max(1, Math.abs(timeMs - departureMs) / MINUTE_MS));
  const words =
    timeMs < departureMs
      ? `leave by ${zuluText(timeMs)} (${apart} earlier)`
      : `leave at ${zuluText(timeMs)} (${apart} later)`;
  return { kind: "time", words: [words], trip: { ...trip, departureTime: toIso(timeMs) } };
}

/** Nothing can be a Go while a feed is down, or once the trip runs past the last G-AIRMET. */
function latestDepartureMs({ question, sources, legs, departureMs }: Plan, goal: Goal): number {
  const horizonMs = question.nowMs + WINDOW_HOURS * HOUR_MS;
  if (goal === "flyable") return horizonMs;
  const { tafs, sigmets, airmets, cwas } = sources.problems;
  if (tafs || sigmets || airmets || cwas) return -Infinity;
  // Other winds may make the trip quicker than it is at the planned time.
  const shortestMs = 0.7 * ((legs[legs.length - 1]?.endMs ?? departureMs) - departureMs);
  return Math.min(horizonMs, coveredUntilMs(question.weather.airmets.data!) - shortestMs);
}

/** Holds at every time of day, so that the search can end. */
const neverPasses = ({ item }: Check): boolean => item === "terrain";

interface Search {
  goal: Goal;
  stepMin: number;
  direction: 1 | -1;
  /** A search further than this from the planned time is not worth making. */
  withinMs?: number;
  /** The trip to try at a time, when more than its time depends on it. */
  tripAt?: (trip: Trip) => Trip;
}

/** The departure nearest to the planned one, on one side of it, that reaches the goal. */
export function* nearestDepartureMs(plan: Plan, search: Search): Steps<number | null> {
  const { question, departureMs } = plan;
  const { goal, direction, withinMs = Infinity, tripAt } = search;
  const obstacleTo = createTrial(question, goal);
  const earliestMs = Math.max(Math.ceil(question.nowMs / MINUTE_MS) * MINUTE_MS, departureMs - withinMs);
  const latestMs = Math.min(latestDepartureMs(plan, goal), departureMs + withinMs);
  const obstacleAt = (timeMs: number): Check | undefined => {
    const trip = { ...question.trip, departureTime: toIso(timeMs) };
    return obstacleTo(tripAt ? tripAt(trip) : trip);
  };
  /** The next round time in the direction of the search, or now when that comes first. */
  const next = (timeMs: number, stepMs: number): number =>
    direction > 0
      ? Math.max(earliestMs, (Math.floor(timeMs / stepMs) + 1) * stepMs)
      : Math.max(earliestMs, (Math.ceil(Math.min(timeMs, latestMs + 1) / stepMs) - 1) * stepMs);

  for (let refusedMs = departureMs; ;) {
    const timeMs = next(refusedMs, search.stepMin * MINUTE_MS);
    if (!(timeMs <= latestMs && (timeMs - refusedMs) * direction > 0)) return null;
    yield;
    const obstacle = obstacleAt(timeMs);
    if (obstacle && neverPasses(obstacle)) return null;
    if (!obstacle) {
      for (let finerMs = next(refusedMs, FINEST_STEP_MS); (timeMs - finerMs) * direction > 0;) {
        yield;
        if (!obstacleAt(finerMs)) return finerMs;
        finerMs = next(finerMs, FINEST_STEP_MS);
      }
      return timeMs;
    }
    refusedMs = timeMs;
  }
}
