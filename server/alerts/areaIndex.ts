import { RADIANS_PER_DEGREE, wrap180, wrap360 } from "@/engine/core/angles";
import type { LonLat, Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import { MAX_ALERT_RADIUS_MI } from "@/engine/core/storms";
import { SM_PER_NM } from "@/engine/core/units";
import { ringBounds, type Bounds } from "@/server/feeds/storms/rings";

export interface IndexedArea extends Position {
  id: number;
  radiusMi: number;
}

export interface AreaIndex {
  add(area: IndexedArea): void;
  remove(area: Omit<IndexedArea, "radiusMi">): void;
  count(): number;
  /** The ids of the areas whose circles touch any of the rings. */
  touching(rings: readonly LonLat[][]): number[];
}

const MILES_PER_DEGREE = 60 * SM_PER_NM;
const CORNERS_TRIED = 12;

const bucketOf = (lat: number, lon: number): number => Math.floor(lat) * 360 + Math.floor(wrap360(lon));

/** Measures to the ring only when its box and a few of its corners leave the answer open. */
function touches(area: IndexedArea, ring: readonly LonLat[], { west, east, south, north }: Bounds): boolean {
  const reachDeg = area.radiusMi / MILES_PER_DEGREE;
  const northDeg = Math.max(0, south - area.lat, area.lat - north);
  if (northDeg > reachDeg) return false;
  const lonScale = Math.cos(area.lat * RADIANS_PER_DEGREE);
  const isInReach = (eastDeg: number, upDeg: number): boolean =>
    (eastDeg * lonScale) ** 2 + upDeg ** 2 <= reachDeg ** 2;
  const lon = (west + east) / 2 + wrap180(area.lon - (west + east) / 2);
  if (!isInReach(Math.max(0, west - lon, lon - east), northDeg)) return false;
  for (let index = 0; index < ring.length; index += Math.ceil(ring.length / CORNERS_TRIED))
    if (isInReach(ring[index]![0] - lon, ring[index]![1] - area.lat)) return true;
  return distanceToRingNm(area, ring) * SM_PER_NM <= area.radiusMi;
}

/** Areas by the one-degree square that holds their middle. */
export function createAreaIndex(): AreaIndex {
  const buckets = new Map<number, Map<number, IndexedArea>>();
  let count = 0;

  function bucketsNear({ west, east, south, north }: Bounds): Map<number, IndexedArea>[] {
    const latReach = MAX_ALERT_RADIUS_MI / MILES_PER_DEGREE;
    const polewardLat = Math.min(89, Math.max(-south, north) + latReach);
    const lonReach = latReach / Math.cos(polewardLat * RADIANS_PER_DEGREE);
    const near = [];
    for (let lat = Math.floor(south - latReach); lat <= north + latReach; lat += 1)
      for (let lon = Math.floor(west - lonReach); lon <= east + lonReach; lon += 1)
        near.push(buckets.get(bucketOf(lat, lon)));
    return near.filter((bucket) => bucket !== undefined);
  }

  return {
    add(area) {
      const key = bucketOf(area.lat, area.lon);
      const bucket = buckets.get(key) ?? new Map<number, IndexedArea>();
      if (!bucket.has(area.id)) count += 1;
      buckets.set(key, bucket.set(area.id, area));
    },
    remove({ id, lat, lon }) {
      if (buckets.get(bucketOf(lat, lon))?.delete(id)) count -= 1;
    },
    count: () => count,
    touching(rings) {
      const ids = new Set<number>();
      for (const ring of rings) {
        const bounds = ringBounds(ring);
        for (const bucket of bucketsNear(bounds))
          for (const area of bucket.values())
            if (!ids.has(area.id) && touches(area, ring, bounds)) ids.add(area.id);
      }
      return [...ids];
    },
  };
}
