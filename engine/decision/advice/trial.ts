import type { Remedy, TripQuestion } from "@/engine/core/assessment";
import type { Trip } from "@/engine/core/trips";
import type { Check } from "@/engine/decision/check";
import { isLeg, judgeStep } from "@/engine/decision/judgeStep";
import { oncePer } from "@/engine/decision/memo";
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

const placedItem = (step: Plan["steps"][number], { item }: Check): string =>
  `${item} ${isLeg(step) ? `${step.from.ident}-${step.to.ident}` : step.waypoint.ident}`;

/** What fails on whole evidence. A change that only makes it unknown, as by outlasting a TAF, fixes nothing. */
const knownFailures = oncePer((question: TripQuestion): Set<string> => {
  const plan = planTrip(question);
  const failures = new Set<string>();
  const unknowns: string[] = [];
  for (const step of plan.steps) {
    for (const check of judgeStep(plan, step)) {
      if (check.status === "fail") failures.add(placedItem(step, check));
      if (check.status === "unknown") unknowns.push(placedItem(step, check));
    }
  }
  for (const unknown of unknowns) failures.delete(unknown);
  return failures;
});

/** Finds one thing against each trip tried. What stopped the last trip usually stops the next, so it goes first. */
export function createTrial(question: TripQuestion, goal: Goal): (trip: Trip) => Check | undefined {
  let lastStopped = 0;
  const stops = (check: Check): boolean => blocks(check, goal);
  const failures = goal === "flyable" ? knownFailures(question) : null;
  return (trip) => {
    const plan = planOf(question, trip);
    for (let turn = 0; turn < plan.steps.length; turn++) {
      const index = (lastStopped + turn) % plan.steps.length;
      const step = plan.steps[index]!;
      const obstacle = judgeStep(plan, step).find(
        (check) => stops(check) || (check.status === "unknown" && failures?.has(placedItem(step, check))),
      );
      if (!obstacle) continue;
      lastStopped = index;
      return obstacle;
    }
    return readinessChecks(plan.question).find(stops);
  };
}
