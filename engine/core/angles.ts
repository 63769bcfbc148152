export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Into [0, 360). */
export function wrap360(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Into [-180, 180). */
export function wrap180(angleDeg: number): number {
  return wrap360(angleDeg + 180) - 180;
}

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

export function compassPoint(directionDeg: number): string {
  return COMPASS_POINTS[Math.round(wrap360(directionDeg) / 45) % COMPASS_POINTS.length]!;
}
