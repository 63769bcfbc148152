import type { Fix, TripQuestion, Verdict } from "@/engine/core/assessment";
import { mainCheck, verdictOf, type Check } from "@/engine/decision/check";
import { planTrip } from "@/engine/decision/plan/planTrip";
import type { Plan } from "@/engine/decision/plan/types";
import { altitudeChange, calmerAltitudes } from "./altitudeChange";
import { levelsFor } from "./altitudes";
import { listText, type Change } from "./change";
import { combinedChange } from "./combinedChange";
import { fuelChange, fuelled } from "./fuelChange";
import { reroutes } from "./reroutes";
import { FINEST_STEP_MIN, FLYABLE_STEP_MIN, nearestDepartureMs, timeChange } from "./timeChange";
import {
  allChecks,
  awaitsPilot,
  blocks,
  createTrial,
  planOf,
  runToEnd,
  type Goal,
  type Steps,
} from "./trial";

const RANK: Record<Verdict, number> = { "no-go": 0, caution: 1, go: 2 };

/** The changes other than time, worked out once for both goals. */
interface Options {
  plan: Plan;
  /** Each list is one kind of change, the smallest first. */
  singles: Change[][];
  routes: Change[];
}

function* gatherOptions(plan: Plan): Steps<Options> {
  const { question, legs } = plan;
  const calmer = yield* calmerAltitudes(plan);
  const movedFt = (altitudesFt: number[]): number =>
    legs.reduce((sumFt, { cruiseAltFt }, index) => sumFt + Math.abs(altitudesFt[index]! - cruiseAltFt), 0);
  // Another level also brings another wind, and so other times and fuel.
  const levels = levelsFor(plan)
    .sort((a, b) => movedFt(a) - movedFt(b))
    .map((each) => altitudeChange(plan, each));
  yield;
  const fuel = [fuelChange(question, question.trip), fuelChange(question, question.trip, true)];
  const routes = yield* reroutes(question);
  const byRoute = routes.map((route) => [route.kind === "fuel-stop" ? fuelled(question, route) : route]);
  const singles = [fuel, [calmer, ...levels], ...byRoute].map((each) =>
    each.filter((change): change is Change => change !== null),
  );
  return { plan, singles, routes };
}

function* singleChanges({ plan, singles }: Options, goal: Goal): Steps<Change[]> {
  const found: Change[] = [];
  const stepMin = goal === "clear" ? FINEST_STEP_MIN : FLYABLE_STEP_MIN;
  const timesMs: number[] = [];
  for (const direction of [1, -1] as const) {
    const timeMs = yield* nearestDepartureMs(plan, { goal, stepMin, direction });
    if (timeMs !== null) timesMs.push(timeMs);
  }
  timesMs.sort((a, b) => Math.abs(a - plan.departureMs) - Math.abs(b - plan.departureMs));
  const obstacleTo = createTrial(plan.question, goal);
  for (const ofOneKind of singles) {
    for (const change of ofOneKind) {
      yield;
      if (obstacleTo(change.trip)) continue;
      found.push(change);
      break;
    }
  }
  const byTime = timesMs.map((timeMs) => timeChange(plan, plan.question.trip, timeMs));
  const keepsRoute = ({ kind }: Change): boolean => kind === "fuel" || kind === "altitude";
  return [...found.filter(keepsRoute), ...byTime, ...found.filter((change) => !keepsRoute(change))];
}

function* proved(question: TripQuestion, changes: Change[]): Steps<Fix[]> {
  const fixes: Fix[] = [];
  for (const { kind, words, trip } of changes) {
    yield;
    const text = listText(words).replace(/^./, (letter) => letter.toUpperCase());
    const checks = allChecks(planOf(question, trip));
    fixes.push({ ...verdictOf(checks), kind, text, trip, reason: mainCheck(checks)?.text() ?? null });
  }
  return fixes;
}

/** No change of plan helps an unfit pilot, or lifts a Caution that also waits for the pilot's word. */
function canImprove(checks: Check[]): boolean {
  if (checks.some(({ item, status }) => item === "imsafe" && status === "fail")) return false;
  const { verdict } = verdictOf(checks);
  return verdict === "no-go" || (verdict === "caution" && !checks.some(awaitsPilot));
}

/** The smallest change of each kind that improves the verdict, best first, each proved by judging the changed trip. */
export function* findFixes(question: TripQuestion): Steps<Fix[]> {
  const plan = planTrip(question);
  const checks = allChecks(plan);
  if (plan.legs.length === 0 || !canImprove(checks)) return [];
  yield;
  const options = yield* gatherOptions(plan);

  const fixes = yield* proved(question, yield* singleChanges(options, "clear"));
  const best = checks.some(awaitsPilot) ? "caution" : "go";
  if (!fixes.some(({ verdict }) => verdict === best)) {
    const combined = yield* combinedChange(plan, options.routes, "clear");
    fixes.push(...(yield* proved(question, combined ? [combined] : [])));
  }
  if (checks.some((check) => blocks(check, "flyable"))) {
    const lesser = (yield* singleChanges(options, "flyable")).filter(
      ({ kind }) => !fixes.some((fix) => fix.kind === kind),
    );
    const combined =
      fixes.length + lesser.length === 0 ? yield* combinedChange(plan, options.routes, "flyable") : null;
    fixes.push(...(yield* proved(question, combined ? [combined] : lesser)));
  }
  const before = RANK[verdictOf(checks).verdict];
  return fixes
    .filter(
      (fix, index) =>
        RANK[fix.verdict] > before && fixes.findIndex(({ text }) => text === fix.text) === index,
    )
    .sort((a, b) => RANK[b.verdict] - RANK[a.verdict]);
}

/** The waypoints of each other route that a fix might take. */
export function fixRoutes(question: TripQuestion): string[][] {
  if (!canImprove(allChecks(planTrip(question)))) return [];
  return runToEnd(reroutes(question)).map(({ trip }) => trip.waypoints.map(({ ident }) => ident));
}

/** The airports off the planned route whose NOTAMs a fix would need. */
export function fixAirports(question: TripQuestion): string[] {
  const planned = question.trip.waypoints.map(({ ident }) => ident);
  return [...new Set(fixRoutes(question).flat())].filter((ident) => !planned.includes(ident));
}
