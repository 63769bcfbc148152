import type { Leg } from "@/engine/core/assessment";

/** Null where a leg cannot be flown, or there is no aircraft to burn the fuel. */
interface LogFigures {
  distanceNm: number;
  eteMin: number | null;
  fuelGal: number | null;
}

export interface NavLog {
  legs: Leg[];
  totals: LogFigures;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

function sum(values: (number | null)[]): number | null {
  return values.reduce(
    (total, value) => (total === null || value === null ? null : tenths(total + value)),
    0,
  );
}

/** Each leg is rounded as it is shown, and then added, so that a pilot's own sum agrees with the total. */
export function navLog(exactLegs: readonly Leg[]): NavLog {
  const legs = exactLegs.map((leg) => ({
    ...leg,
    distanceNm: Math.round(leg.distanceNm),
    eteMin: leg.eteMin === null ? null : Math.round(leg.eteMin),
    fuelGal: leg.fuelGal === null ? null : tenths(leg.fuelGal),
  }));
  const total = (figure: keyof LogFigures): number | null => sum(legs.map((leg) => leg[figure]));
  return {
    legs,
    totals: { distanceNm: total("distanceNm") ?? 0, eteMin: total("eteMin"), fuelGal: total("fuelGal") },
  };
}
