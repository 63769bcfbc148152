import type { AircraftProfile } from "@/engine/core/aircraft";
import type { BalancePoint } from "@/engine/core/assessment";
import type { Loads } from "@/engine/core/trips";

/** Absorbs floating-point error, so that a load exactly at a limit is not past it. */
const TOLERANCE = 1e-9;

export interface CgLimits {
  fwdCgIn: number;
  aftCgIn: number;
}

export interface BalanceProblem {
  /** "envelope-weight" is a weight above the envelope's top. */
  kind: "gross-weight" | "envelope-weight" | "station" | "forward-cg" | "aft-cg";
  /** Pounds, or inches for a CG. */
  value: number;
  limit: number;
  station?: string;
}

export interface Balance extends BalancePoint {
  /** At this weight; null when the profile has no envelope, or the weight is above it. */
  limits: CgLimits | null;
  problems: BalanceProblem[];
  /** Loads at stations that the profile lacks. They count in the weight, but the CG is then not known. */
  unplaced: string[];
}

/** Interpolated. Below the lightest line its limits hold, as in handbooks; above the heaviest there are none. */
export function cgLimitsAt(envelope: AircraftProfile["envelope"], weightLb: number): CgLimits | null {
  const lines = [...envelope].sort((a, b) => a.weightLb - b.weightLb);
  const upperIndex = lines.findIndex((line) => line.weightLb + TOLERANCE >= weightLb);
  const upper = lines[upperIndex];
  if (!upper) return null;
  const lower = lines[upperIndex - 1] ?? upper;
  const share = lower === upper ? 0 : (weightLb - lower.weightLb) / (upper.weightLb - lower.weightLb);
  return {
    fwdCgIn: lower.fwdCgIn + share * (upper.fwdCgIn - lower.fwdCgIn),
    aftCgIn: lower.aftCgIn + share * (upper.aftCgIn - lower.aftCgIn),
  };
}

export function loadAt(loadsLb: Loads, station: string): number {
  const loadLb = loadsLb[station];
  return typeof loadLb === "number" ? loadLb : 0;
}

/** Null when the profile lacks its empty weight, empty arm, gross weight or fuel arm. */
export function weightAndBalance(profile: AircraftProfile, loadsLb: Loads, fuelGal: number): Balance | null {
  const { emptyWeightLb, emptyArmIn, maxGrossLb, fuelArmIn, stations, envelope } = profile;
  if (emptyWeightLb === null || emptyArmIn === null || maxGrossLb === null || fuelArmIn === null) return null;

  const problems: BalanceProblem[] = [];
  const fuelLb = Math.max(0, fuelGal) * profile.fuelLbPerGal;
  let placedLb = emptyWeightLb + fuelLb;
  let momentLbIn = emptyWeightLb * emptyArmIn + fuelLb * fuelArmIn;
  for (const { name, armIn, maxLb } of stations) {
    const loadLb = loadAt(loadsLb, name);
    placedLb += loadLb;
    momentLbIn += loadLb * armIn;
    if (maxLb !== null && loadLb > maxLb)
      problems.push({ kind: "station", station: name, value: loadLb, limit: maxLb });
  }
  const unplaced = Object.keys(loadsLb).filter(
    (name) => loadAt(loadsLb, name) > 0 && !stations.some((station) => station.name === name),
  );
  const weightLb = unplaced.reduce((sumLb, name) => sumLb + loadAt(loadsLb, name), placedLb);
  const cgIn = momentLbIn / placedLb;
  const limits = cgLimitsAt(envelope, weightLb);

  if (weightLb > maxGrossLb + TOLERANCE) {
    problems.unshift({ kind: "gross-weight", value: weightLb, limit: maxGrossLb });
  } else if (!limits && envelope.length > 0) {
    const topLb = Math.max(...envelope.map((line) => line.weightLb));
    problems.unshift({ kind: "envelope-weight", value: weightLb, limit: topLb });
  }
  if (limits && cgIn < limits.fwdCgIn - TOLERANCE)
    problems.push({ kind: "forward-cg", value: cgIn, limit: limits.fwdCgIn });
  if (limits && cgIn > limits.aftCgIn + TOLERANCE)
    problems.push({ kind: "aft-cg", value: cgIn, limit: limits.aftCgIn });

  const withinLimits = problems.length === 0 && unplaced.length === 0;
  return { weightLb, cgIn, withinLimits, limits, problems, unplaced };
}

/** To a tenth, rounded up: rounding down would leave the aircraft overweight. */
export function fuelToShedGal(overweightLb: number, fuelLbPerGal: number): number {
  return Math.ceil((overweightLb / fuelLbPerGal) * 10 - TOLERANCE) / 10;
}
