import { RADIANS_PER_DEGREE, wrap180, wrap360 } from "@/engine/core/angles";
import type { LonLat, Position } from "@/engine/core/geometry";
import { MAX_ALERT_RADIUS_MI, type PushPlatform } from "@/engine/core/storms";
import { SM_PER_NM } from "@/engine/core/units";
import { ringBounds, type Bounds } from "@/server/feeds/storms/rings";

export interface IndexedArea extends Position {
  id: number;
  platform: PushPlatform;
  radiusMi: number;
}

export interface AreaIndex {
  add(area: IndexedArea): void;
  remove(area: IndexedArea): void;
  count(): number;
  /** The areas whose circles touch any of the rings. */
  touching(rings: readonly LonLat[][]): IndexedArea[];
}

const MILES_PER_DEGREE = 60 * SM_PER_NM;

const bucketOf = (lat: number, lon: number): number => Math.floor(lat) * 360 + Math.floor(wrap360(lon));

/**
 * Agrees with `distanceToRingNm`, which is too slow for the hundreds of thousands of calls that one
 * list makes: this allocates nothing, and stops at the ring's box or at the first edge in reach.
 */
function touchTest(
  ring: readonly LonLat[],
  { west, east, south, north }: Bounds,
): (area: IndexedArea) => boolean {
  const middleLon = (west + east) / 2;
  const easts = Float64Array.from(ring, ([lon]) => wrap180(lon - middleLon));
  const lats = Float64Array.from(ring, ([, lat]) => lat);

  return ({ lat, lon, radiusMi }) => {
    const reachDeg = radiusMi / MILES_PER_DEGREE;
    if (lat + reachDeg < south || lat - reachDeg > north) return false;
    const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
    const eastDeg = wrap180(lon - middleLon);
    if ((Math.abs(eastDeg) - (east - middleLon)) * lonScale > reachDeg) return false;
    let inside = false;
    for (let from = lats.length - 1, to = 0; to < lats.length; from = to, to += 1) {
      const y = lats[from]! - lat;
      const nextY = lats[to]! - lat;
      if ((y > reachDeg && nextY > reachDeg) || (y < -reachDeg && nextY < -reachDeg)) continue;
      const x = (easts[from]! - eastDeg) * lonScale;
      const dx = (easts[to]! - easts[from]!) * lonScale;
      const dy = nextY - y;
      if (y > 0 !== nextY > 0 && x - (y * dx) / dy > 0) inside = !inside;
      if (Math.abs(x) - Math.abs(dx) > reachDeg) continue;
      const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      if ((x + share * dx) ** 2 + (y + share * dy) ** 2 <= reachDeg * reachDeg) return true;
    }
    return inside;
  };
}

/** Areas by the one-degree square that holds their middle. */
export function createAreaIndex(): AreaIndex {
  const buckets = new Map<number, IndexedArea[]>();
  let count = 0;

  function bucketsNear({ west, east, south, north }: Bounds): IndexedArea[][] {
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
      if (!buckets.has(key)) buckets.set(key, []);
      buckets.get(key)!.push(area);
      count += 1;
    },
    remove({ id, lat, lon }) {
      const bucket = buckets.get(bucketOf(lat, lon)) ?? [];
      const index = bucket.findIndex((area) => area.id === id);
      if (index >= 0) count -= bucket.splice(index, 1).length;
    },
    count: () => count,
    touching(rings) {
      const found = new Set<IndexedArea>();
      for (const ring of rings) {
        const bounds = ringBounds(ring);
        const touches = touchTest(ring, bounds);
        for (const bucket of bucketsNear(bounds))
          for (const area of bucket) if (touches(area)) found.add(area);
      }
      return [...found];
    },
  };
}
