import { RADIANS_PER_DEGREE as RAD } from "@/engine/core/angles";
import {
  distanceNm,
  EARTH_RADIUS_NM,
  positionAlong,
  trueCourseDeg,
  type Position,
} from "@/engine/core/geometry";
import { DAY_MS } from "@/engine/core/time";
import { variationDeg } from "@/engine/navigation/variation";

/** A point on the unit sphere. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** A great-circle leg, laid out once. Whatever is worked out along it is kept with this object. */
export interface Course {
  lengthNm: number;
  trueCourseDeg: number;
  /** The middles of equal parts, where winds aloft are sampled. */
  samples: Position[];
  pointAt(alongNm: number): Position;
  variationDeg(timeMs: number): number;
  /** The axes at its middle: up, ahead and left. */
  axes: [Vector, Vector, Vector];
}

export interface Offset {
  /** From the start: negative before it, and above the length beyond the end. */
  alongNm: number;
  /** To the left of the course or its extension. */
  crossNm: number;
}

const LONGEST_PART_NM = 120;
const MOST_COURSES_KEPT = 1000;
const courses = new Map<string, Course>();

export function toVector(lat: number, lon: number): Vector {
  const cosLat = Math.cos(lat * RAD);
  return { x: cosLat * Math.cos(lon * RAD), y: cosLat * Math.sin(lon * RAD), z: Math.sin(lat * RAD) };
}

function layOut(from: Position, to: Position): Course {
  const lengthNm = distanceNm(from, to);
  const courseDeg = trueCourseDeg(from, to);
  const pointAt = (alongNm: number): Position => positionAlong(from, courseDeg, alongNm);
  const middle = pointAt(lengthNm / 2);
  const quarterOn = pointAt(lengthNm / 2 + (EARTH_RADIUS_NM * Math.PI) / 2);
  const up = toVector(middle.lat, middle.lon);
  const ahead = toVector(quarterOn.lat, quarterOn.lon);
  const left = {
    x: up.y * ahead.z - up.z * ahead.y,
    y: up.z * ahead.x - up.x * ahead.z,
    z: up.x * ahead.y - up.y * ahead.x,
  };
  const parts = Math.ceil(lengthNm / LONGEST_PART_NM) || 1;
  let variation = { dayMs: NaN, deg: 0 };
  return {
    lengthNm,
    trueCourseDeg: courseDeg,
    samples: Array.from({ length: parts }, (_, part) => pointAt(((part + 0.5) * lengthNm) / parts)),
    pointAt,
    variationDeg(timeMs) {
      const dayMs = timeMs - (timeMs % DAY_MS);
      if (variation.dayMs !== dayMs) variation = { dayMs, deg: variationDeg(from, dayMs) };
      return variation.deg;
    },
    axes: [up, ahead, left],
  };
}

const unchanged = new WeakMap<Position, { to: Position; course: Course }>();

/** The same object for the same two places, however the trip around them changes. */
export function courseBetween(from: Position, to: Position): Course {
  const last = unchanged.get(from);
  if (last?.to === to) return last.course;
  const key = `${from.lat},${from.lon},${to.lat},${to.lon}`;
  let course = courses.get(key);
  if (!course) {
    if (courses.size >= MOST_COURSES_KEPT) courses.clear();
    courses.set(key, (course = layOut(from, to)));
  }
  unchanged.set(from, { to, course });
  return course;
}

export function offsetFrom({ axes, lengthNm }: Course, { x, y, z }: Vector): Offset {
  const up = axes[0];
  const ahead = axes[1];
  const left = axes[2];
  const arc = Math.atan2(x * ahead.x + y * ahead.y + z * ahead.z, x * up.x + y * up.y + z * up.z);
  return {
    alongNm: lengthNm / 2 + arc * EARTH_RADIUS_NM,
    crossNm: Math.asin(Math.max(-1, Math.min(1, x * left.x + y * left.y + z * left.z))) * EARTH_RADIUS_NM,
  };
}

/** Where a leg comes nearest to a point, and how near. */
export interface Passing extends Offset {
  /** Within the leg. */
  abeamNm: number;
  distanceNm: number;
}

/** Null when the leg never comes within `withinNm`. */
export function passingOf(course: Course, point: Vector, withinNm: number): Passing | null {
  const left = course.axes[2];
  if (Math.abs(point.x * left.x + point.y * left.y + point.z * left.z) * EARTH_RADIUS_NM > withinNm)
    return null;
  const { alongNm, crossNm } = offsetFrom(course, point);
  const abeamNm = Math.max(0, Math.min(course.lengthNm, alongNm));
  const awayNm = Math.hypot(alongNm - abeamNm, crossNm);
  return awayNm <= withinNm ? { alongNm, crossNm, abeamNm, distanceNm: awayNm } : null;
}
