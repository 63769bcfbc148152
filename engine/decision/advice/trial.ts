import type { Remedy, TripQuestion } from "@/engine/core/assessment";
import type { Trip } from "@/engine/core/trips";
import type { Check } from "@/engine/decision/check";
import { judgeStep } from "@/engine/decision/judgeStep";
import { planTrip } from "@/engine/decision/plan/planTrip";
import type { Plan } from "@/engine/decision/plan/types";
import { readinessChecks } from "@/engine/decision/readiness";

/** Work that a screen can spread over frames. */
export type Steps<Result> = Generator<void, Result>;

export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export const planOf = (question: TripQuestion, trip: Trip): Plan => planTrip({ ...question, trip });

/** The checks behind `assessTrip`, without their words. */
export function allChecks(plan: Plan): Check[] {
  return readinessChecks(plan.question).concat(...plan.steps.map((step) => judgeStep(plan, step)));
}

const PILOTS_PART: (Remedy | undefined)[] = [
  "answer-imsafe",
  "confirm-notams",
  "confirm-advisories",
  "enter-fuel",
  "enter-loads",
];

/** It waits for the pilot's word, whatever the plan. */
export const awaitsPilot = ({ status, remedy }: Check): boolean =>
  status === "unknown" && PILOTS_PART.includes(remedy);

/** "clear" is a Go once the pilot has done their part; "flyable" is anything but a No-Go. */
export type Goal = "clear" | "clear-at-some-height" | "flyable";

export function blocks(check: Check, goal: Goal): boolean {
  if (goal === "flyable") return check.status === "fail";
  return (
    check.status !== "pass" && !awaitsPilot(check) && !(check.byHeight && goal === "clear-at-some-height")
  );
}

/** Finds one thing against each trip tried. What stopped the last trip usually stops the next, so it goes first. */
export function createTrial(question: TripQuestion, goal: Goal): (trip: Trip) => Check | undefined {
  let lastStopped = 0;
  const stops = (check: Check): boolean => blocks(check, goal);
  return (trip) => {
    const plan = planOf(question, trip);
    for (let turn = 0; turn < plan.steps.length; turn++) {
      const index = (lastStopped + turn) % plan.steps.length;
      const obstacle = judgeStep(plan, plan.steps[index]!).find(stops);
      if (!obstacle) continue;
      lastStopped = index;
      return obstacle;
    }
    return readinessChecks(plan.question).find(stops);
  };
}
