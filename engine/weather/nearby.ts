import type { Advisory } from "@/engine/core/advisories";
import { distanceNm, trueCourseDeg, type Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";

export const NEARBY_ADVISORY_NM = 100;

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

/** The hazards that have not ended, nearest first. */
export function advisoriesByDistance(
  advisories: readonly Advisory[],
  center: Position,
  nowMs: number,
): NearAdvisory[] {
  return advisories
    .filter(({ hazard, validTo }) => hazard !== "freezing-level" && Date.parse(validTo) > nowMs)
    .map((advisory) => ({ advisory, distanceNm: distanceToRingNm(center, advisory.polygon) }))
    .sort(
      (a, b) =>
        a.distanceNm - b.distanceNm || Date.parse(a.advisory.validFrom) - Date.parse(b.advisory.validFrom),
    );
}
