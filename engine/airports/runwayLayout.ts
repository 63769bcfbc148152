import type { Airport, Runway, RunwayEnd } from "@/engine/core/airports";
import { RADIANS_PER_DEGREE } from "@/engine/core/angles";
import { distanceNm, trueCourseDeg } from "@/engine/core/geometry";
import { FT_PER_M, M_PER_NM } from "@/engine/core/units";

/** From the airport's reference point. */
export interface FieldPoint {
  eastFt: number;
  northFt: number;
}

export interface RunwayOutline {
  runway: Runway;
  thresholds: [FieldPoint, FieldPoint];
  /** False when the data has no coordinates for it: only its direction and length are then true. */
  surveyed: boolean;
}

const USUAL_LENGTH_FT = 2_500;
/** Keeps parallel runways apart where the data does not place them. */
const SIDE_OFFSETS_FT: Record<string, number> = { L: -400, R: 400 };

function toward(
  directionDeg: number,
  awayFt: number,
  from: FieldPoint = { eastFt: 0, northFt: 0 },
): FieldPoint {
  const angle = directionDeg * RADIANS_PER_DEGREE;
  return { eastFt: from.eastFt + Math.sin(angle) * awayFt, northFt: from.northFt + Math.cos(angle) * awayFt };
}

function outlineOf(runway: Runway, airport: Airport): RunwayOutline | null {
  const [first, second] = runway.ends.map(
    ({ position }) =>
      position &&
      toward(trueCourseDeg(airport, position), distanceNm(airport, position) * M_PER_NM * FT_PER_M),
  );
  if (first && second && (first.eastFt !== second.eastFt || first.northFt !== second.northFt))
    return { runway, thresholds: [first, second], surveyed: true };

  const { id = "", trueHeadingDeg = null } = runway.ends[0] ?? {};
  if (trueHeadingDeg === null) return null;
  const halfFt = (runway.lengthFt || USUAL_LENGTH_FT) / 2;
  const middle = toward(trueHeadingDeg + 90, SIDE_OFFSETS_FT[id.slice(-1)] ?? 0);
  return {
    runway,
    thresholds: [toward(trueHeadingDeg, -halfFt, middle), toward(trueHeadingDeg, halfFt, middle)],
    surveyed: false,
  };
}

/** The runways that can be drawn. Helipads, and strips with no known direction, cannot. */
export function runwayOutlines(airport: Airport): RunwayOutline[] {
  return airport.runways.flatMap((runway) => (runway.helipad ? [] : (outlineOf(runway, airport) ?? [])));
}

/** The ends that closure notices name. "04" is also 4, and "18" is 18L too unless the airport has a plain 18. */
export function endsNamed({ runways }: Airport, names: readonly string[]): RunwayEnd[] {
  const ends = runways.flatMap((runway) => runway.ends);
  const nameOf = ({ id }: RunwayEnd): string => id.replace(/^\d(?!\d)/, "0$&");
  return names.flatMap((name) => {
    const exact = ends.filter((end) => nameOf(end) === name);
    return exact.length > 0 ? exact : ends.filter((end) => nameOf(end).slice(0, 2) === name);
  });
}
