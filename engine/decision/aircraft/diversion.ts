import type { Airport } from "@/engine/core/airports";
import { distanceNm, trueCourseDeg } from "@/engine/core/geometry";
import { HOUR_MS } from "@/engine/core/time";
import type { Check } from "@/engine/decision/check";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { ASSUMED_TAS_KT } from "@/engine/decision/plan/planTrip";
import type { Plan, PlannedLeg, PlannedMovement } from "@/engine/decision/plan/types";
import { judgeField } from "@/engine/decision/stop/judgeField";
import { nightCheck } from "@/engine/decision/stop/night";
import { closureChecks } from "@/engine/decision/stop/notams";
import { fuelBurnedGal } from "@/engine/navigation/fuel";
import { isNight } from "@/engine/navigation/sun";
import { solveWindTriangle } from "@/engine/navigation/windTriangle";

/** Flying on from a landing that could not be made. */
export interface Diversion {
  airport: Airport;
  distanceNm: number;
  trueCourseDeg: number;
  /** Infinite when the wind allows no progress. */
  eteMin: number;
  fuelGal: number;
}

export function legInto({ steps, legs }: Plan, movement: PlannedMovement): PlannedLeg {
  return movement.kind === "landing" ? (steps[steps.indexOf(movement) - 1] as PlannedLeg) : legs[0]!;
}

/** In the wind of the leg just flown. */
export function diversionTo(plan: Plan, from: PlannedMovement, airport: Airport): Diversion {
  const awayNm = distanceNm(from.waypoint, airport);
  const courseDeg = trueCourseDeg(from.waypoint, airport);
  const wind = legInto(plan, from).wind ?? { dirDeg: 0, kt: 0 };
  const triangle = solveWindTriangle({ trueCourseDeg: courseDeg, tasKt: plan.tasKt, wind });
  const eteMin = triangle ? (awayNm / triangle.groundSpeedKt) * 60 : Infinity;
  const fuelGal = fuelBurnedGal(eteMin, plan.question.aircraft?.cruiseBurnGph ?? 0) || 0;
  return { airport, distanceNm: awayNm, trueCourseDeg: courseDeg, eteMin, fuelGal };
}

export function arrivalMs(from: PlannedMovement, { eteMin, distanceNm: awayNm }: Diversion): number {
  return from.timeMs + (eteMin < 24 * 60 ? eteMin / 60 : awayNm / ASSUMED_TAS_KT) * HOUR_MS;
}

/** The other field at the time of arrival there, against the pilot's minimums. */
export function judgeDiversion(
  plan: Plan,
  from: PlannedMovement,
  diversion: Diversion,
): { checks: Check[]; weather: PlaceWeather } {
  const { airport } = diversion;
  const timeMs = arrivalMs(from, diversion);
  const visit = {
    kind: "landing",
    waypoint: airport,
    airport,
    timeMs,
    rules: from.rules,
    night: isNight(airport, timeMs),
  } as const;
  const { checks, weather, closures } = judgeField(plan, visit);
  return {
    checks: closureChecks(closures).concat(checks, nightCheck(visit, plan.question.minimums.nightAllowed)),
    weather,
  };
}
