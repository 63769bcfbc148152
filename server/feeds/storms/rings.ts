import simplify from "simplify-js";
import * as v from "valibot";
import { wrap180 } from "@/engine/core/angles";
import type { LonLat } from "@/engine/core/geometry";

export interface Bounds {
  /** East is never less than west, so it may pass 180. */
  west: number;
  east: number;
  south: number;
  north: number;
}

const rounded = (angleDeg: number): number => Math.round(angleDeg * 1000) / 1000;
const angle = (limitDeg: number) => v.pipe(v.number(), v.minValue(-limitDeg), v.maxValue(limitDeg));

export const ringSchema = v.pipe(
  v.array(
    v.pipe(
      v.tuple([angle(360), angle(90)]),
      v.transform(([lon, lat]): LonLat => [rounded(lon), rounded(lat)]),
    ),
  ),
  v.minLength(3),
);
const polygon = v.tupleWithRest([ringSchema], ringSchema);

/** An outer ring and its holes. */
export type Polygon = [outer: LonLat[], ...holes: LonLat[][]];

/** The polygons of a GeoJSON geometry. */
export const polygonsSchema: v.GenericSchema<unknown, Polygon[]> = v.union([
  v.pipe(
    v.object({ type: v.literal("Polygon"), coordinates: polygon }),
    v.transform(({ coordinates }) => [coordinates]),
  ),
  v.pipe(
    v.object({ type: v.literal("MultiPolygon"), coordinates: v.array(polygon) }),
    v.transform(({ coordinates }) => coordinates),
  ),
  v.pipe(
    v.object({ type: v.literal("GeometryCollection"), geometries: v.array(v.lazy(() => polygonsSchema)) }),
    v.transform(({ geometries }) => geometries.flat()),
  ),
]);

/** One ring that visits each hole and returns, so that a point in a hole tests as outside. */
export function withHoles([outer, ...holes]: Polygon): LonLat[] {
  return [...outer, ...holes.flatMap((hole) => [...hole, outer[0]!])];
}

export function simplifyRing(ring: LonLat[], toleranceDeg: number): LonLat[] {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [x, y]);
}

export function ringBounds(ring: readonly LonLat[]): Bounds {
  const bounds = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  let unwrappedLon = ring[0]?.[0] ?? 0;
  for (const [lon, lat] of ring) {
    unwrappedLon += wrap180(lon - unwrappedLon);
    bounds.west = Math.min(bounds.west, unwrappedLon);
    bounds.east = Math.max(bounds.east, unwrappedLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  const apartDeg = Math.abs(wrap180((a.west + a.east - b.west - b.east) / 2));
  return a.south <= b.north && b.south <= a.north && 2 * apartDeg <= a.east - a.west + b.east - b.west;
}
