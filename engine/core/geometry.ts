import { RADIANS_PER_DEGREE as RAD, wrap180, wrap360 } from "./angles";

/** East and north are positive. */
export interface Position {
  lat: number;
  lon: number;
}

export type LonLat = [lon: number, lat: number];

export const EARTH_RADIUS_NM = 3440.065;

export function distanceNm(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RAD) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RAD) / 2);
  const haversine = halfLat * halfLat + Math.cos(from.lat * RAD) * Math.cos(to.lat * RAD) * halfLon * halfLon;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The great circle's initial course. */
export function trueCourseDeg(from: Position, to: Position): number {
  const lonSpan = (to.lon - from.lon) * RAD;
  const east = Math.sin(lonSpan) * Math.cos(to.lat * RAD);
  const north =
    Math.cos(from.lat * RAD) * Math.sin(to.lat * RAD) -
    Math.sin(from.lat * RAD) * Math.cos(to.lat * RAD) * Math.cos(lonSpan);
  return wrap360(Math.atan2(east, north) / RAD);
}

export function positionAlong(from: Position, courseDeg: number, alongNm: number): Position {
  const arc = alongNm / EARTH_RADIUS_NM;
  const sinFrom = Math.sin(from.lat * RAD);
  const cosFrom = Math.cos(from.lat * RAD);
  const sinTo = sinFrom * Math.cos(arc) + cosFrom * Math.sin(arc) * Math.cos(courseDeg * RAD);
  const lonSpan = Math.atan2(
    Math.sin(courseDeg * RAD) * Math.sin(arc) * cosFrom,
    Math.cos(arc) - sinFrom * sinTo,
  );
  return { lat: Math.asin(sinTo) / RAD, lon: wrap180(from.lon + lonSpan / RAD) };
}

/** Points on the great circle, both ends included, no more than `stepNm` apart. */
export function greatCirclePoints(from: Position, to: Position, stepNm: number): Position[] {
  const lengthNm = distanceNm(from, to);
  const courseDeg = trueCourseDeg(from, to);
  const steps = Math.max(1, Math.ceil(lengthNm / stepNm));
  return Array.from({ length: steps + 1 }, (_, step) =>
    positionAlong(from, courseDeg, (lengthNm * step) / steps),
  );
}
