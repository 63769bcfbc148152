import type { Position } from "./geometry";

/** About 3 miles: as close as the backend is told of a place, but for an alert area. */
export const FORECAST_STEPS_PER_DEG = 20;
/** About 15 NM, which is finer than the models' own detail aloft. */
export const ALOFT_STEPS_PER_DEG = 4;

export function roundedPosition({ lat, lon }: Position, stepsPerDeg: number): Position {
  const rounded = (angleDeg: number): number => Math.round(angleDeg * stepsPerDeg) / stepsPerDeg + 0;
  return { lat: rounded(lat), lon: rounded(lon) };
}
