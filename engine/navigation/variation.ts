import { magvar } from "magvar";

import type { Position } from "@/engine/core/geometry";

/** East is positive, so magnetic = true − variation. From the World Magnetic Model. */
export function variationDeg({ lat, lon }: Position, timeMs: number, heightKm = 0): number {
  return magvar(lat, lon, heightKm, new Date(timeMs));
}
