import type { AircraftProfile } from "@/engine/core/aircraft";
import { numberText } from "@/engine/core/wording";
import { shortText, textBeside } from "@/engine/decision/limits";
import { fuelToShedGal, type Balance, type BalanceProblem } from "@/engine/performance/balance";
import { joinReadings } from "@/utils/unitText";

export const EXAMPLE_WARNING =
  "Example figures, not for flight. Enter those from your aircraft's own records.";

export function aircraftFiguresText(profile: AircraftProfile): string {
  return joinReadings(
    profile.example && "Example, not for flight",
    profile.typeCode,
    `${shortText(profile.cruiseTasKt)} kt`,
    `${shortText(profile.cruiseBurnGph, 1)} gph`,
    `${shortText(profile.usableFuelGal, 1)} gal`,
  );
}

export function balancePointText({ weightLb, cgIn }: Balance): string {
  return `${numberText(weightLb)} lb at ${numberText(cgIn, 1)} in`;
}

export function isOverweight({ kind }: BalanceProblem): boolean {
  return kind !== "forward-cg" && kind !== "aft-cg";
}

/** How far out it is, and what would mend it. */
export function balanceProblemText(problem: BalanceProblem, fuel: { gal: number; lbPerGal: number }): string {
  const { kind, value, limit, station } = problem;
  const excess = Math.abs(value - limit);
  if (!isOverweight(problem)) {
    const [side, remedy] = kind === "aft-cg" ? ["aft", "forward"] : ["forward", "aft"];
    return `CG is ${textBeside(excess, 0, 1)} in ${side} of the ${shortText(limit, 1)} in limit. Move weight ${remedy}.`;
  }
  const overLb = `${textBeside(excess, 0)} lb over`;
  if (kind === "station") return `${station} is ${overLb} its ${shortText(limit)} lb limit.`;
  const shedGal = fuelToShedGal(excess, fuel.lbPerGal);
  const asFuel = shedGal <= fuel.gal ? ` That is ${shortText(shedGal, 1)} gal of fuel.` : "";
  return `${overLb} the ${kind === "gross-weight" ? "maximum gross weight" : "envelope's top"} of ${shortText(limit)} lb.${asFuel}`;
}
