import type { Advisory } from "@/engine/core/advisories";
import { distanceNm, trueCourseDeg, type LonLat, type Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";

export const NEARBY_ADVISORY_NM = 100;
const MOST_DRIFT_NM = 200;

export type Near<T> = T & { distanceNm: number; bearingDeg: number };

export interface NearAdvisory {
  advisory: Advisory;
  /** To the polygon's edge, and 0 inside it. */
  distanceNm: number;
}

/** Nearest first. */
export function withinRadius<T extends Position>(
  items: readonly T[],
  center: Position,
  radiusNm: number,
): Near<T>[] {
  return items
    .map((item) => ({
      ...item,
      distanceNm: distanceNm(center, item),
      bearingDeg: trueCourseDeg(center, item),
    }))
    .filter((item) => item.distanceNm <= radiusNm)
    .sort((a, b) => a.distanceNm - b.distanceNm);
}

function middleOf({ polygon }: Advisory): Position {
  const mean = (axis: 0 | 1): number =>
    polygon.reduce((sum, corner) => sum + corner[axis], 0) / polygon.length;
  return { lon: mean(0), lat: mean(1) };
}

/** The nearer snapshot, over the times and heights of both. */
function spanning(nearer: Advisory, other: Advisory): Advisory {
  return {
    ...nearer,
    validFrom:
      Date.parse(other.validFrom) < Date.parse(nearer.validFrom) ? other.validFrom : nearer.validFrom,
    validTo: Date.parse(other.validTo) > Date.parse(nearer.validTo) ? other.validTo : nearer.validTo,
    baseFt: nearer.baseFt === null || other.baseFt === null ? null : Math.min(nearer.baseFt, other.baseFt),
    topFt: nearer.topFt === null || other.topFt === null ? null : Math.max(nearer.topFt, other.topFt),
  };
}

/**
 * A G-AIRMET repeats each area every three hours as it drifts. To a pilot that is one advisory, so it is
 * given once: as its first snapshot in `list`, over the times and heights of all, and with the outline of each.
 */
export function joinSnapshots<T extends { advisory: Advisory }>(list: T[]): (T & { outlines: LonLat[][] })[] {
  const joined: (T & { outlines: LonLat[][] })[] = [];
  const areas: { entry: (typeof joined)[number]; middle: Position; starts: string[] }[] = [];
  for (const given of list) {
    const { advisory } = given;
    const middle = middleOf(advisory);
    const area = areas.find(
      (each) =>
        each.entry.advisory.title === advisory.title &&
        !each.starts.includes(advisory.validFrom) &&
        distanceNm(each.middle, middle) <= MOST_DRIFT_NM,
    );
    if (area) {
      area.entry.advisory = spanning(area.entry.advisory, advisory);
      area.entry.outlines.push(advisory.polygon);
      area.starts.push(advisory.validFrom);
    } else {
      const entry = { ...given, outlines: [advisory.polygon] };
      joined.push(entry);
      if (advisory.kind === "AIRMET") areas.push({ entry, middle, starts: [advisory.validFrom] });
    }
  }
  return joined;
}

/** The hazards that have not ended, nearest first. Of those overhead, SIGMETs lead. */
export function advisoriesByDistance(
  advisories: readonly Advisory[],
  center: Position,
  nowMs: number,
): NearAdvisory[] {
  const rank = ({ advisory }: NearAdvisory): number => (advisory.kind === "SIGMET" ? 0 : 1);
  return joinSnapshots(
    advisories
      .filter(({ hazard, validTo }) => hazard !== "freezing-level" && Date.parse(validTo) > nowMs)
      .map((advisory) => ({ advisory, distanceNm: distanceToRingNm(center, advisory.polygon) }))
      .sort((a, b) => a.distanceNm - b.distanceNm || rank(a) - rank(b)),
  );
}
