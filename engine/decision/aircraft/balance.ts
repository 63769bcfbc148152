import type { AircraftProfile } from "@/engine/core/aircraft";
import type { BalancePoint, Receipt, Remedy } from "@/engine/core/assessment";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { againstMaximum, shortText, textBeside } from "@/engine/decision/limits";
import type { Plan, PlannedMovement } from "@/engine/decision/plan/types";
import { weightAndBalance, type Balance, type BalanceProblem } from "@/engine/performance/balance";

export const hasWeights = ({ emptyWeightLb, maxGrossLb }: AircraftProfile): boolean =>
  emptyWeightLb !== null && maxGrossLb !== null;

function problemText({ kind, value, limit, station }: BalanceProblem): string {
  if (kind === "forward-cg" || kind === "aft-cg") {
    const side = kind === "aft-cg" ? "aft" : "forward";
    return `CG ${textBeside(value, limit, 1)} in, the ${side} limit is ${textBeside(limit, value, 1)}`;
  }
  const name = kind === "envelope-weight" ? "the envelope ends at" : "the maximum is";
  return `${station ?? "Weight"} ${textBeside(value, limit)} lb, ${name} ${shortText(limit)}`;
}

function receiptOf({ weightLb, cgIn, limits }: Balance, fuelGal: number): Receipt {
  const range = limits
    ? `, between limits of ${shortText(limits.fwdCgIn, 1)} and ${shortText(limits.aftCgIn, 1)}`
    : "";
  const note = `${numberText(weightLb)} lb with ${shortText(Math.max(0, fuelGal), 1)} gal of fuel. The CG is at ${shortText(cgIn, 1)} in${range}.`;
  return { source: "Aircraft profile", note };
}

export function judgeBalance(
  { question }: Plan,
  movement: PlannedMovement,
): { checks: Check[]; point: BalancePoint | null } {
  const { aircraft, trip } = question;
  if (!aircraft || !hasWeights(aircraft)) return { checks: [], point: null };
  const unknown = (reason: string, remedy?: Remedy): ReturnType<typeof judgeBalance> => {
    const check: Check = {
      item: "weight-balance",
      status: "unknown",
      remedy,
      text: () => `Weight and balance not known: ${reason}`,
      receipt: () => ({ source: "Aircraft profile", note: "It is worked out at every takeoff and landing." }),
    };
    return { checks: movement.kind === "takeoff" ? [check] : [], point: null };
  };
  const { loadsLb, fuelGal } = movement;
  if (!loadsLb || !Object.values(loadsLb).some((loadLb) => loadLb > 0))
    return unknown("no load is entered", "enter-loads");
  if (trip.fuelOnBoardGal === undefined) return unknown("fuel on board is not entered", "enter-fuel");
  const balance = weightAndBalance(aircraft, loadsLb, fuelGal!);
  if (!balance) return unknown("the profile lacks its empty arm or fuel arm");

  const { weightLb, cgIn, withinLimits, problems, unplaced } = balance;
  if (problems.length === 0 && unplaced.length > 0)
    return unknown(`the profile has no station "${unplaced[0]}"`, "enter-loads");
  const shown = problems[0] ?? { kind: "gross-weight", value: weightLb, limit: aircraft.maxGrossLb! };
  const status = problems.length > 0 ? "fail" : againstMaximum(weightLb, shown.limit);
  const check: Check = {
    item: "weight-balance",
    status,
    value: shown.value,
    limit: shown.limit,
    unit: shown.kind.endsWith("cg") ? "in" : "lb",
    remedy: status === "pass" ? undefined : "enter-loads",
    text: () => problemText(shown) + (withinLimits && balance.limits ? "; CG within the envelope" : ""),
    receipt: () => receiptOf(balance, fuelGal!),
  };
  return { checks: [check], point: { weightLb, cgIn, withinLimits } };
}
