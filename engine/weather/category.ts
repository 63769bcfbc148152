import { FLIGHT_CATEGORIES, type Conditions, type FlightCategory } from "@/engine/core/reports";

type Rated = Pick<Conditions, "ceilingFt" | "visibilitySm"> &
  Partial<Pick<Conditions, "visibilityBound" | "missing">>;

/** The category by the elements that were reported. Those that were not can only make it worse. */
export function categoryAtBest({ ceilingFt, visibilitySm, visibilityBound }: Rated): FlightCategory {
  const heightFt = ceilingFt ?? Infinity;
  const rangeSm = (visibilitySm ?? Infinity) - (visibilityBound === "less-than" ? 0.001 : 0);
  if (heightFt < 500 || rangeSm < 1) return "LIFR";
  if (heightFt < 1000 || rangeSm < 3) return "IFR";
  return heightFt <= 3000 || rangeSm <= 5 ? "MVFR" : "VFR";
}

/** Null when the sky or the visibility is missing, unless the other one already makes it LIFR. */
export function flightCategory(conditions: Rated): FlightCategory | null {
  const category = categoryAtBest(conditions);
  const incomplete = conditions.visibilitySm === null || conditions.missing?.includes("sky");
  return incomplete && category !== "LIFR" ? null : category;
}

/** An unknown category could be anything, so only LIFR is known to be no better. */
export function worseCategory(a: FlightCategory, b: FlightCategory): FlightCategory;
export function worseCategory(a: FlightCategory | null, b: FlightCategory | null): FlightCategory | null;
export function worseCategory(a: FlightCategory | null, b: FlightCategory | null): FlightCategory | null {
  if (a === "LIFR" || b === "LIFR") return "LIFR";
  if (a === null || b === null) return null;
  return FLIGHT_CATEGORIES.indexOf(a) > FLIGHT_CATEGORIES.indexOf(b) ? a : b;
}
