import { RADIANS_PER_DEGREE, wrap180 } from "./angles";
import type { LonLat, Position } from "./geometry";

type Offset = [eastNm: number, northNm: number];

/** The ring on a flat chart centred on `origin`, kept in one piece across the antimeridian. */
function flatten(ring: readonly LonLat[], origin: Position): Offset[] {
  const nmPerLonDeg = 60 * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let previousLon = origin.lon;
  let eastDeg = 0;
  return ring.map(([lon, lat]) => {
    eastDeg += wrap180(lon - previousLon);
    previousLon = lon;
    return [eastDeg * nmPerLonDeg, (lat - origin.lat) * 60];
  });
}

/** Distance to the ring's nearest edge, or 0 inside it. The ring may be open or closed. */
export function distanceToRingNm(point: Position, ring: readonly LonLat[]): number {
  const corners = flatten(ring, point);
  let inside = false;
  let nearestNm = Infinity;
  corners.forEach(([x1, y1], index) => {
    const [x2, y2] = corners[(index + 1) % corners.length]!;
    const dx = x2 - x1;
    const dy = y2 - y1;
    if (y1 > 0 !== y2 > 0 && x1 - (y1 * dx) / dy > 0) inside = !inside;
    const share = Math.max(0, Math.min(1, -(x1 * dx + y1 * dy) / (dx * dx + dy * dy || 1)));
    nearestNm = Math.min(nearestNm, Math.hypot(x1 + share * dx, y1 + share * dy));
  });
  return inside ? 0 : nearestNm;
}
