import * as v from "valibot";
import { wrap180 } from "@/engine/core/angles";
import { positionAlong, trueCourseDeg, type LonLat, type Position } from "@/engine/core/geometry";
import { figure } from "@/server/feeds/aviation/wire";

const ARC_STEP_DEG = 15;

const latitude = v.pipe(figure, v.minValue(-90), v.maxValue(90));
export const point = v.object({ lat: latitude, lon: figure });

const geoJsonPoint = v.pipe(
  v.looseTuple([figure, latitude]),
  v.transform(([lon, lat]): Position => ({ lat, lon })),
);
const path = v.array(geoJsonPoint);
const outerRing = v.pipe(
  v.array(path),
  v.transform((rings) => rings[0] ?? []),
);

/** A GeoJSON geometry as its outer rings, lines or points. */
export const geoJsonPaths = v.pipe(
  v.variant("type", [
    v.object({ type: v.literal("Point"), coordinates: geoJsonPoint }),
    v.object({ type: v.literal("LineString"), coordinates: path }),
    v.object({ type: v.literal("Polygon"), coordinates: outerRing }),
    v.object({ type: v.literal("MultiPolygon"), coordinates: v.array(outerRing) }),
  ]),
  v.transform((geometry): Position[][] => {
    if (geometry.type === "Point") return [[geometry.coordinates]];
    return geometry.type === "MultiPolygon" ? geometry.coordinates : [geometry.coordinates];
  }),
);

/** Rounded to about 10 metres. Some longitudes arrive beyond 180. */
export function toLonLat({ lat, lon }: Position): LonLat {
  return [Number((Math.abs(lon) > 180 ? wrap180(lon) : lon).toFixed(4)), Number(lat.toFixed(4))];
}

function capsule(from: Position, to: Position, radiusNm: number): Position[] {
  const courseDeg = trueCourseDeg(from, to);
  const halfCircle = (center: Position, startDeg: number): Position[] =>
    Array.from({ length: 180 / ARC_STEP_DEG + 1 }, (_, step) =>
      positionAlong(center, startDeg + step * ARC_STEP_DEG, radiusNm),
    );
  const ring = [...halfCircle(to, courseDeg - 90), ...halfCircle(from, courseDeg + 90)];
  return [...ring, ring[0]!];
}

/** The ground within `radiusNm` of a point or a line, as one ring for each of the line's pieces. */
export function ringsAround(line: Position[], radiusNm: number): Position[][] {
  if (line.length === 1) return [capsule(line[0]!, line[0]!, radiusNm)];
  return line.slice(1).map((to, index) => capsule(line[index]!, to, radiusNm));
}
