import { wrap360 } from "@/engine/core/angles";
import type { Assessment, Finding, Leg, Movement, TripQuestion } from "@/engine/core/assessment";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import { fuelNeededGal } from "./aircraft/fuel";
import { SEVERITY, verdictOf, type Check } from "./check";
import { categoryOf } from "./evidence/placeWeather";
import { isLeg, judgeMovement } from "./judgeStep";
import { corridorCategories } from "./leg/corridor";
import { judgeLeg } from "./leg/judgeLeg";
import { planTrip } from "./plan/planTrip";
import type { Plan, PlannedLeg, PlannedMovement } from "./plan/types";
import { readinessChecks } from "./readiness";
import { assumptionsOf, notCheckedIn } from "./scope";
import { worstCrosswind } from "./stop/wind";

function findingsOf(checks: Check[], at: string, timeMs: number): Finding[] {
  const time = toIso(timeMs);
  return checks.map((check) => ({
    item: check.item,
    status: check.status,
    at,
    time: check.timeMs === undefined ? time : toIso(check.timeMs),
    text: check.text(),
    value: check.value ?? null,
    limit: check.limit ?? null,
    unit: check.unit ?? null,
    receipt: check.receipt?.() ?? null,
    remedy: check.remedy ?? null,
  }));
}

/** Stable, so that findings of one status stay in the order flown. */
const worstFirst = (findings: Finding[]): Finding[] =>
  [...findings].sort((a, b) => SEVERITY[b.status] - SEVERITY[a.status]);

/** Without a figure for the fuel on board, none is shown for later. */
const shownFuel = ({ question }: Plan, fuelGal: number | null): number | null =>
  question.trip.fuelOnBoardGal === undefined ? null : fuelGal;

function assessMovement(plan: Plan, planned: PlannedMovement): Movement {
  const { aircraft, minimums } = plan.question;
  const { kind, waypoint, waypointIndex, airport, timeMs, night } = planned;
  const { checks, field, diversion, balance } = judgeMovement(plan, planned);
  const { evidence } = field.weather;
  const atTheTime = { ...field.weather, evidence: evidence.filter(({ canFail }) => canFail) };
  const crosswind = evidence.some(({ current }) => current)
    ? worstCrosswind(atTheTime, field.usableEnds, minimums.maxCrosswindKt)
    : null;
  const wind = crosswind?.evidence.conditions;
  return {
    ...verdictOf(checks),
    kind,
    at: waypoint.ident,
    waypointIndex,
    time: toIso(timeMs),
    timeZone: airport?.timeZone ?? "UTC",
    night,
    category: categoryOf(evidence),
    wind: wind ? { dirDeg: wind.windDirDeg, kt: wind.windKt ?? 0, gustKt: wind.gustKt } : null,
    favoredRunway: crosswind?.rating.winds.favored?.end.id ?? null,
    fuelGal: shownFuel(plan, planned.fuelGal),
    fuelNeededGal: aircraft && kind === "landing" ? fuelNeededGal(aircraft, planned, diversion) : null,
    balance,
    findings: worstFirst(findingsOf(checks, waypoint.ident, timeMs)),
  };
}

function assessLeg(plan: Plan, planned: PlannedLeg): Leg {
  const { from, to, course, triangle, wind, startMs, endMs } = planned;
  const checks = judgeLeg(plan, planned);
  return {
    ...verdictOf(checks),
    ...corridorCategories(plan, planned),
    from: from.ident,
    to: to.ident,
    rules: planned.rules,
    cruiseAltFt: planned.cruiseAltFt,
    startTime: toIso(startMs),
    endTime: toIso(endMs),
    distanceNm: course.lengthNm,
    trueCourseDeg: course.trueCourseDeg,
    windDirDeg: wind?.dirDeg ?? null,
    windKt: wind?.kt ?? null,
    windSource: planned.windSource,
    windCorrectionDeg: triangle && triangle.windCorrectionDeg,
    magneticHeadingDeg:
      triangle && wrap360(triangle.trueHeadingDeg - course.variationDeg(plan.question.nowMs)),
    groundSpeedKt: triangle && triangle.groundSpeedKt,
    eteMin: triangle && (endMs - startMs) / MINUTE_MS,
    fuelGal: triangle && planned.fuelGal,
    fuelLeftGal: triangle && shownFuel(plan, planned.fuelLeftGal),
    findings: worstFirst(findingsOf(checks, `${from.ident}-${to.ident}`, startMs)),
  };
}

/** The whole judgement of a trip. It reads nothing but its question, and changes nothing in it. */
export function assessTrip(question: TripQuestion): Assessment {
  const plan = planTrip(question);
  const findings = findingsOf(readinessChecks(question), "", plan.departureMs);
  const legs: Leg[] = [];
  const movements: Movement[] = [];
  for (const step of plan.steps) {
    if (!isLeg(step)) {
      const movement = assessMovement(plan, step);
      movements.push(movement);
      findings.push(...movement.findings);
    } else if (step.local) {
      // A local flight has no leg to show, so what is over the field goes with its takeoff.
      const overField = findingsOf(judgeLeg(plan, step), step.from.ident, step.startMs);
      const all = worstFirst(movements[0]!.findings.concat(overField));
      Object.assign(movements[0]!, verdictOf(all), { findings: all });
      findings.push(...overField);
    } else {
      const leg = assessLeg(plan, step);
      legs.push(leg);
      findings.push(...leg.findings);
    }
  }
  return {
    ...verdictOf(findings),
    findings: worstFirst(findings),
    legs,
    movements,
    assumptions: assumptionsOf(plan),
    notChecked: notCheckedIn(plan),
  };
}
