import { runwayWinds } from "@/engine/airports/runwayWinds";
import type { Airport, RunwayEnd } from "@/engine/core/airports";
import type { Metar } from "@/engine/core/reports";

export type FieldEnd = RunwayEnd & { lengthFt: number | null };

/** The ends that a calculator can offer, longest runway first. */
export function fieldEnds(airport: Airport | null | undefined): FieldEnd[] {
  return (airport?.runways ?? [])
    .flatMap(({ helipad, ends, lengthFt }) => (helipad ? [] : ends.map((end) => ({ ...end, lengthFt }))))
    .filter(({ trueHeadingDeg }) => trueHeadingDeg !== null)
    .sort((a, b) => (b.lengthFt ?? 0) - (a.lengthFt ?? 0));
}

/** The end that the wind favors, else the first. */
export function suggestedEnd(ends: FieldEnd[], metar: Metar | null): FieldEnd | undefined {
  return (metar?.windKt && runwayWinds({ ...metar, windKt: metar.windKt }, ends).favored?.end) || ends[0];
}
