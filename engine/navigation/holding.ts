import { wrap180, wrap360 } from "@/engine/core/angles";

export type HoldEntry = "direct" | "teardrop" | "parallel";

export interface Hold {
  inboundCourseDeg: number;
  turns: "right" | "left";
}

export interface HoldPlan {
  entry: HoldEntry;
  /** The neighboring sector's entry, within 5° of the line between them. */
  alsoAllowed: HoldEntry | null;
  outboundCourseDeg: number;
  teardropHeadingDeg: number;
}

const TEARDROP_SECTOR_DEG = 70;
const PARALLEL_SECTOR_DEG = 110;
const BOUNDARY_DEG = 5;
const TEARDROP_OFFSET_DEG = 30;

function sectorOf(outboundFromHeadingDeg: number): HoldEntry {
  if (outboundFromHeadingDeg >= 0)
    return outboundFromHeadingDeg <= TEARDROP_SECTOR_DEG ? "teardrop" : "direct";
  return outboundFromHeadingDeg >= -PARALLEL_SECTOR_DEG ? "parallel" : "direct";
}

/** The entry of AIM 5-3-8, for the heading on reaching the fix. Left turns mirror right turns. */
export function planHold({ inboundCourseDeg, turns }: Hold, headingDeg: number): HoldPlan {
  const side = turns === "right" ? 1 : -1;
  const outboundCourseDeg = wrap360(inboundCourseDeg + 180);
  const offsetDeg = side * wrap180(outboundCourseDeg - headingDeg);
  const entry = sectorOf(offsetDeg);
  const neighbors = [sectorOf(offsetDeg - BOUNDARY_DEG), sectorOf(offsetDeg + BOUNDARY_DEG)];
  return {
    entry,
    alsoAllowed: neighbors.find((neighbor) => neighbor !== entry) ?? null,
    outboundCourseDeg,
    teardropHeadingDeg: wrap360(outboundCourseDeg - side * TEARDROP_OFFSET_DEG),
  };
}
