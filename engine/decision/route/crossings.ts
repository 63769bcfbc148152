import { RADIANS_PER_DEGREE, wrap180 } from "@/engine/core/angles";
import type { LonLat } from "@/engine/core/geometry";
import { oncePer, oncePerPair } from "@/engine/decision/memo";
import { offsetFrom, passingOf, toVector, type Course, type Offset, type Vector } from "./course";

/** A stretch of a leg, measured from its start. */
export interface Stretch {
  fromNm: number;
  toNm: number;
}

export interface Crossing {
  inside: Stretch[];
  /** Inside or within `NEAR_NM`. */
  near: Stretch[];
}

type Ring = readonly LonLat[];

export const NEAR_NM = 20;
/** Touching an edge counts as crossing it, as does a line with no inside. */
const EDGE_NM = 0.05;
/** Areas are drawn straight in latitude and longitude, so long edges are split to follow that line. */
const LONGEST_EDGE_DEG = 1.5;
const CLEAR: Crossing = { inside: [], near: [] };

/** A circle that holds the ring. */
const boundsOf = oncePer((ring: Ring): { centre: Vector; radiusNm: number } => {
  let lon = ring[0]![0];
  let [west, east, south, north] = [lon, lon, 90, -90];
  for (const corner of ring) {
    lon += wrap180(corner[0] - lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, corner[1]);
    north = Math.max(north, corner[1]);
  }
  const widest = Math.cos(Math.max(0, south, -north) * RADIANS_PER_DEGREE);
  return {
    centre: toVector((south + north) / 2, (west + east) / 2),
    radiusNm: 31 * Math.hypot(north - south, (east - west) * widest),
  };
});

const outlineOf = oncePer((ring: Ring): Vector[] => {
  const outline: Vector[] = [];
  ring.forEach((corner, index) => {
    const next = ring[(index + 1) % ring.length]!;
    const eastDeg = wrap180(next[0] - corner[0]);
    const northDeg = next[1] - corner[1];
    const steps = Math.ceil(Math.max(Math.abs(eastDeg), Math.abs(northDeg)) / LONGEST_EDGE_DEG) || 1;
    for (let step = 0; step < steps; step++) {
      outline.push(toVector(corner[1] + (northDeg * step) / steps, corner[0] + (eastDeg * step) / steps));
    }
  });
  return outline;
});

/** Where the course's line is within `reachNm` of one edge. */
function reachOfEdge(start: Offset, end: Offset, reachNm: number): Stretch {
  const stretch = { fromNm: Infinity, toNm: -Infinity };
  const include = (alongNm: number, halfNm: number): void => {
    stretch.fromNm = Math.min(stretch.fromNm, alongNm - halfNm);
    stretch.toNm = Math.max(stretch.toNm, alongNm + halfNm);
  };
  for (const { alongNm, crossNm } of [start, end]) {
    if (Math.abs(crossNm) <= reachNm) include(alongNm, Math.sqrt(reachNm * reachNm - crossNm * crossNm));
  }
  const runNm = end.alongNm - start.alongNm;
  const riseNm = end.crossNm - start.crossNm;
  const scale = reachNm / Math.hypot(runNm, riseNm);
  for (const side of [scale, -scale]) {
    const share = -(start.crossNm + side * runNm) / riseNm;
    if (share >= 0 && share <= 1) include(start.alongNm - side * riseNm + share * runNm, 0);
  }
  return stretch;
}

/** Cut to the leg, in order, with overlaps joined. */
function joined(stretches: Stretch[], lengthNm: number): Stretch[] {
  const result: Stretch[] = [];
  for (const stretch of stretches.sort((a, b) => a.fromNm - b.fromNm)) {
    const fromNm = Math.max(0, stretch.fromNm);
    const toNm = Math.min(lengthNm, stretch.toNm);
    const last = result[result.length - 1];
    if (!(fromNm <= toNm)) continue;
    if (last && fromNm <= last.toNm) last.toNm = Math.max(last.toNm, toNm);
    else result.push({ fromNm, toNm });
  }
  return result;
}

export const crossingOf = oncePerPair((course: Course, ring: Ring): Crossing => {
  if (ring.length === 0) return CLEAR;
  const { centre, radiusNm } = boundsOf(ring);
  if (!passingOf(course, centre, radiusNm + NEAR_NM)) return CLEAR;

  const corners = outlineOf(ring).map((corner) => offsetFrom(course, corner));
  const cutsNm: number[] = [];
  const inside: Stretch[] = [];
  const near: Stretch[] = [];
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % corners.length]!;
    const cuts = start.crossNm > 0 !== end.crossNm > 0;
    const nearestNm = cuts ? 0 : Math.min(Math.abs(start.crossNm), Math.abs(end.crossNm));
    if (cuts) {
      cutsNm.push(
        start.alongNm + ((end.alongNm - start.alongNm) * start.crossNm) / (start.crossNm - end.crossNm),
      );
    }
    if (nearestNm <= EDGE_NM) inside.push(reachOfEdge(start, end, EDGE_NM));
    if (nearestNm <= NEAR_NM) near.push(reachOfEdge(start, end, NEAR_NM));
  });
  cutsNm.sort((a, b) => a - b);
  for (let cut = 1; cut < cutsNm.length; cut += 2)
    inside.push({ fromNm: cutsNm[cut - 1]!, toNm: cutsNm[cut]! });
  return { inside: joined(inside, course.lengthNm), near: joined(near.concat(inside), course.lengthNm) };
});
