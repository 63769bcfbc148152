import countyBounds from "@/assets/data/countyBounds.json";
import type { LonLat } from "@/engine/core/geometry";
import { boundsOverlap, ringBounds, type Bounds } from "./rings";

/** By FIPS code: two digits for a state and five for a county. */
const BOXES = new Map(
  Object.entries<number[]>(countyBounds).map(([fipsCode, [west = 0, south = 0, east = 0, north = 0]]) => {
    // prettier-ignore
    const ring: LonLat[] = [[west, south], [east, south], [east, north], [west, north], [west, south]];
    return [fipsCode, { ring, bounds: ringBounds(ring) }];
  }),
);

/** As a list of one ring. A county newer than the bundled ones gets its state's, and a sea area none. */
export function countyBox(fipsCode: string): LonLat[][] {
  const box = BOXES.get(fipsCode) ?? BOXES.get(fipsCode.slice(0, 2));
  return box ? [box.ring] : [];
}

export function countyBoxesIn(area: Bounds): LonLat[][] {
  return [...BOXES].flatMap(([fipsCode, { ring, bounds }]) =>
    fipsCode.length > 2 && boundsOverlap(area, bounds) ? [ring] : [],
  );
}
