import { RADIANS_PER_DEGREE, wrap180 } from "./angles";
import type { Position } from "./geometry";

/** On the Web Mercator square: x runs east from the antimeridian and y south, both from 0 to 1. */
export type WorldPoint = [x: number, y: number];

/** The bundled map holds whole numbers: this many to the square's side, about 150 m each. */
export const MAP_PACK_STEPS = 2 ** 18;

const FARTHEST_LAT = 85.05;

export function toWorld({ lat, lon }: Position): WorldPoint {
  const latRad = Math.max(-FARTHEST_LAT, Math.min(FARTHEST_LAT, lat)) * RADIANS_PER_DEGREE;
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)];
}

export function fromWorld([x, y]: WorldPoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrap180((x - 0.5) * 360),
  };
}

/** The copy of `x`, among the world's repeats, that is nearest to `nearX`. */
export function nearestRepeat(x: number, nearX: number): number {
  return x + Math.round(nearX - x);
}

/** In one piece across the antimeridian, so x may leave the square. */
export function toWorldPath(positions: readonly Position[]): WorldPoint[] {
  let previousX: number | undefined;
  return positions.map((position) => {
    const [x, y] = toWorld(position);
    previousX = nearestRepeat(x, previousX ?? x);
    return [previousX, y];
  });
}
