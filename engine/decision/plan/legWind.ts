import { RADIANS_PER_DEGREE as RAD } from "@/engine/core/angles";
import type { Wind, WindField } from "@/engine/core/models";
import type { Course } from "@/engine/decision/route/course";
import { windOfVector } from "@/engine/weather/windGrid";

/** The mean, as vectors, over the parts of a leg at the time each is flown. Null if any part has none. */
export function modelWind(
  field: WindField,
  leg: { course: Course; cruiseAltFt: number; startMs: number; stillAirMs: number },
): Wind | null {
  const { samples } = leg.course;
  let eastKt = 0;
  let northKt = 0;
  for (let part = 0; part < samples.length; part++) {
    const timeMs = leg.startMs + (leg.stillAirMs * (part + 0.5)) / samples.length;
    const air = field.at(samples[part]!, leg.cruiseAltFt, timeMs);
    if (!air) return null;
    eastKt -= air.kt * Math.sin(air.dirDeg * RAD);
    northKt -= air.kt * Math.cos(air.dirDeg * RAD);
  }
  return windOfVector(eastKt / samples.length, northKt / samples.length);
}
