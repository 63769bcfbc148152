import { RADIANS_PER_DEGREE as RAD, wrap360 } from "@/engine/core/angles";
import type { Wind } from "@/engine/core/models";

export interface WindTriangle {
  /** Right of course is positive. */
  windCorrectionDeg: number;
  trueHeadingDeg: number;
  groundSpeedKt: number;
}

/** The heading that holds a course. Null when the wind allows no progress along it. */
export function solveWindTriangle(flight: {
  trueCourseDeg: number;
  tasKt: number;
  wind: Wind;
}): WindTriangle | null {
  const { trueCourseDeg, tasKt, wind } = flight;
  const windAngle = (wind.dirDeg - trueCourseDeg) * RAD;
  const correction = Math.asin((wind.kt * Math.sin(windAngle)) / tasKt);
  const groundSpeedKt = tasKt * Math.cos(correction) - wind.kt * Math.cos(windAngle);
  // A crosswind above the airspeed gives NaN, and one equal to it a rounding error above zero.
  if (!(tasKt > 0 && groundSpeedKt > 1e-6)) return null;
  const windCorrectionDeg = correction / RAD;
  return { windCorrectionDeg, trueHeadingDeg: wrap360(trueCourseDeg + windCorrectionDeg), groundSpeedKt };
}

/** The wind that explains the difference between the path through the air and that over the ground. */
export function findWind(flight: {
  headingDeg: number;
  tasKt: number;
  trackDeg: number;
  groundSpeedKt: number;
}): Wind {
  const { headingDeg, tasKt, trackDeg, groundSpeedKt } = flight;
  const fromEastKt = tasKt * Math.sin(headingDeg * RAD) - groundSpeedKt * Math.sin(trackDeg * RAD);
  const fromNorthKt = tasKt * Math.cos(headingDeg * RAD) - groundSpeedKt * Math.cos(trackDeg * RAD);
  return {
    dirDeg: wrap360(Math.atan2(fromEastKt, fromNorthKt) / RAD),
    kt: Math.hypot(fromEastKt, fromNorthKt),
  };
}
