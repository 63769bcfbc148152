import type { BalancePoint } from "@/engine/core/assessment";
import { judgeAlternate } from "./aircraft/alternate";
import { judgeBalance } from "./aircraft/balance";
import type { Diversion } from "./aircraft/diversion";
import { fuelChecks } from "./aircraft/fuel";
import type { Check } from "./check";
import { judgeLeg } from "./leg/judgeLeg";
import type { Plan, PlannedLeg, PlannedMovement } from "./plan/types";
import { densityChecks } from "./stop/density";
import { judgeField, type JudgedField } from "./stop/judgeField";
import { nightCheck } from "./stop/night";
import { notamChecks } from "./stop/notams";

export interface JudgedMovement {
  checks: Check[];
  field: JudgedField;
  diversion: Diversion | null;
  balance: BalancePoint | null;
}

export function judgeMovement(plan: Plan, movement: PlannedMovement): JudgedMovement {
  const { question } = plan;
  const { waypoint, airport } = movement;
  const field = judgeField(plan, movement);
  const alternate = judgeAlternate(plan, movement, field.weather);
  const balance = judgeBalance(plan, movement);
  const checks = notamChecks(question, waypoint.ident, airport?.ident ?? waypoint.ident, field.closures);
  const closed = checks[0]?.status === "fail";
  return {
    checks: (closed ? checks : []).concat(
      field.checks,
      nightCheck(movement, question.minimums.nightAllowed),
      densityChecks(field.weather, question.minimums.maxDensityAltitudeFt, waypoint.tempC),
      closed ? [] : checks,
      fuelChecks(plan, movement, alternate.diversion),
      balance.checks,
      alternate.checks,
    ),
    field,
    diversion: alternate.diversion,
    balance: balance.point,
  };
}

export const isLeg = (step: PlannedMovement | PlannedLeg): step is PlannedLeg => "course" in step;

export function judgeStep(plan: Plan, step: PlannedMovement | PlannedLeg): Check[] {
  return isLeg(step) ? judgeLeg(plan, step) : judgeMovement(plan, step).checks;
}
