import { RADIANS_PER_DEGREE, wrap360 } from "@/engine/core/angles";
import type { AirAloft, Wind, WindField } from "@/engine/core/models";
import { HOUR_MS, type IsoTime } from "@/engine/core/time";
import { packSeries, unpackSeries } from "./packedSeries";

/** Winds and temperatures aloft at every whole degree of some area, as the backend sends them. */
export interface WindGrid {
  runAt: IsoTime;
  /** After the run, rising. */
  hours: number[];
  /** Above sea level, rising. */
  altitudesFt: number[];
  /** By `nodeName`, each made by `packNode`. */
  nodes: Record<string, string>;
}

/** The forecast over one node. Each list runs over the grid's hours, and NaN is missing. */
export interface NodeForecast {
  freezingLevelFt: number[];
  altitudes: { eastKt: number[]; northKt: number[]; tempC: number[] }[];
}

const FREEZING_STEP_FT = 100;
const SERIES_PER_ALTITUDE = 3;

export const nodeName = (lat: number, lon: number): string => `${lat}_${wrap360(lon)}`;

export function packNode({ freezingLevelFt, altitudes }: NodeForecast): string {
  return packSeries([
    ...freezingLevelFt.map((heightFt) => heightFt / FREEZING_STEP_FT),
    ...altitudes.flatMap(({ eastKt, northKt, tempC }) => [...eastKt, ...northKt, ...tempC]),
  ]);
}

/** From the way the air moves to the way a wind is named. */
export function windOfVector(eastKt: number, northKt: number): Wind {
  return {
    dirDeg: wrap360(Math.atan2(-eastKt, -northKt) / RADIANS_PER_DEGREE),
    kt: Math.sqrt(eastKt * eastKt + northKt * northKt),
  };
}

/** The index of the interval of a rising list that holds `value`, or -1. */
export function intervalOf(rising: readonly number[], value: number): number {
  if (!(value >= rising[0]!)) return -1;
  for (let index = 1; index < rising.length; index++) if (value <= rising[index]!) return index - 1;
  return -1;
}

/** `at` runs thousands of times for one screen with no JIT, so it makes no calls or lists in its loop. */
export function toWindField({ runAt, hours, altitudesFt, nodes }: WindGrid): WindField {
  const runAtMs = Date.parse(runAt);
  const hourCount = hours.length;
  const perAltitude = SERIES_PER_ALTITUDE * hourCount;
  const unpacked = new Map<number, number[] | null>();

  function unpack(lat: number, lon: number): number[] | null {
    const values = unpackSeries(
      nodes[nodeName(lat, lon)] ?? "",
      hourCount + altitudesFt.length * perAltitude,
    );
    unpacked.set(lat * 1000 + lon, values);
    return values;
  }

  const at: WindField["at"] = ({ lat, lon }, altitudeFt, timeMs): AirAloft | null => {
    const hour = (timeMs - runAtMs) / HOUR_MS;
    const step = intervalOf(hours, hour);
    const level = intervalOf(altitudesFt, altitudeFt);
    if (step < 0 || level < 0) return null;
    const later = (hour - hours[step]!) / (hours[step + 1]! - hours[step]!);
    const earlier = 1 - later;
    const upper = (altitudeFt - altitudesFt[level]!) / (altitudesFt[level + 1]! - altitudesFt[level]!);
    const south = Math.floor(lat);
    const west = Math.floor(lon);
    let eastKt = 0;
    let northKt = 0;
    let tempC = 0;
    let freezingSteps = 0;

    for (let corner = 0; corner < 4; corner++) {
      const north = corner >> 1;
      const east = corner & 1;
      const share = (north ? lat - south : 1 - lat + south) * (east ? lon - west : 1 - lon + west);
      if (share === 0) continue;
      const values = unpacked.get((south + north) * 1000 + west + east) ?? unpack(south + north, west + east);
      if (values === null) return null;
      freezingSteps += share * (earlier * values[step]! + later * values[step + 1]!);
      for (let above = 0; above < 2; above++) {
        const weight = share * (above ? upper : 1 - upper);
        let index = hourCount + (level + above) * perAltitude + step;
        eastKt += weight * (earlier * values[index]! + later * values[index + 1]!);
        index += hourCount;
        northKt += weight * (earlier * values[index]! + later * values[index + 1]!);
        index += hourCount;
        tempC += weight * (earlier * values[index]! + later * values[index + 1]!);
      }
    }

    if (Number.isNaN(eastKt + northKt + tempC)) return null;
    const { dirDeg, kt } = windOfVector(eastKt, northKt);
    const freezingLevelFt = Number.isNaN(freezingSteps) ? null : freezingSteps * FREEZING_STEP_FT;
    return { dirDeg, kt, tempC, freezingLevelFt };
  };

  return { runAt, at };
}
