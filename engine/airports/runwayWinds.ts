import type { RunwayEnd } from "@/engine/core/airports";
import { RADIANS_PER_DEGREE as RAD, wrap180, wrap360 } from "@/engine/core/angles";

/** A reported wind whose speed is known, from the same north as the runway headings. */
export interface SurfaceWind {
  /** Null is calm or variable. */
  windDirDeg: number | null;
  windKt: number;
  gustKt?: number | null;
  windRangeDeg?: readonly [fromDeg: number, toDeg: number] | null;
}

export interface WindComponents {
  /** Negative is a tailwind. */
  headwindKt: number;
  /** Positive is from the right. */
  crosswindKt: number;
}

type HeadedEnd = Pick<RunwayEnd, "id" | "trueHeadingDeg" | "headingEstimated">;

interface EndWind<End = RunwayEnd> {
  end: End;
  steady: WindComponents;
  gust: WindComponents | null;
}

/** Why the worst crosswind is what it is. */
type CrosswindBasis = "calm" | "reported" | "range" | "estimated-heading" | "variable" | "no-runway";

export interface RunwayWinds<End = RunwayEnd> {
  /** The ends that have a heading, in the order given; empty in a calm or variable wind. */
  ends: EndWind<End>[];
  /** The end with the greatest headwind. Of equals, the first given. */
  favored: EndWind<End> | null;
  /** The most that may blow across the favored end, never negative. With no gust, the peak is the steady wind. */
  worstCrosswind: { steadyKt: number; peakKt: number; basis: CrosswindBasis };
}

const ESTIMATED_HEADING_ERROR_DEG = 10;

/** Drops binary rounding error, so that 20 kt at 30° is 10 kt across and compares equal to a 10 kt limit. */
const exact = (value: number): number => Math.round(value * 1e9) / 1e9 + 0;

export function windComponents(wind: { dirDeg: number; kt: number }, headingDeg: number): WindComponents {
  const angle = wrap180(wind.dirDeg - headingDeg) * RAD;
  return { headwindKt: exact(wind.kt * Math.cos(angle)), crosswindKt: exact(wind.kt * Math.sin(angle)) };
}

/** The largest share of a wind that blows across, for angles from `fromDeg` clockwise through `spanDeg`. */
function greatestShareAcross(fromDeg: number, spanDeg: number): number {
  if (wrap360(90 - fromDeg) % 180 <= spanDeg) return 1;
  return Math.max(Math.abs(Math.sin(fromDeg * RAD)), Math.abs(Math.sin((fromDeg + spanDeg) * RAD)));
}

function worstShareAcross(wind: SurfaceWind, end: HeadedEnd): { share: number; basis: CrosswindBasis } {
  const errorDeg = end.headingEstimated ? ESTIMATED_HEADING_ERROR_DEG : 0;
  const within = (fromDeg: number, toDeg: number): number =>
    greatestShareAcross(fromDeg - end.trueHeadingDeg! - errorDeg, wrap360(toDeg - fromDeg) + 2 * errorDeg);
  const ofMean = within(wind.windDirDeg!, wind.windDirDeg!);
  const ofRange = wind.windRangeDeg ? within(...wind.windRangeDeg) : 0;
  if (ofRange > ofMean) return { share: ofRange, basis: "range" };
  return { share: ofMean, basis: end.headingEstimated ? "estimated-heading" : "reported" };
}

/** The wind on each of the ends that may be used, and the crosswind to hold against a limit. */
export function runwayWinds<End extends HeadedEnd>(
  wind: SurfaceWind,
  usableEnds: readonly End[],
): RunwayWinds<End> {
  const { windDirDeg: dirDeg, windKt, gustKt } = wind;
  const peakKt = Math.max(windKt, gustKt ?? 0);
  const ends: EndWind<End>[] = [];
  let favored: EndWind<End> | null = null;
  for (const end of usableEnds) {
    if (dirDeg === null || peakKt === 0 || end.trueHeadingDeg === null) continue;
    const onEnd = {
      end,
      steady: windComponents({ dirDeg, kt: windKt }, end.trueHeadingDeg),
      gust: gustKt ? windComponents({ dirDeg, kt: gustKt }, end.trueHeadingDeg) : null,
    };
    ends.push(onEnd);
    if (!favored || (onEnd.gust ?? onEnd.steady).headwindKt > (favored.gust ?? favored.steady).headwindKt) {
      favored = onEnd;
    }
  }
  const unfavored: CrosswindBasis = peakKt === 0 ? "calm" : dirDeg === null ? "variable" : "no-runway";
  const { share, basis } = favored ? worstShareAcross(wind, favored.end) : { share: 1, basis: unfavored };
  return {
    ends,
    favored,
    worstCrosswind: { steadyKt: exact(windKt * share), peakKt: exact(peakKt * share), basis },
  };
}
