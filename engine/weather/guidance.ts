import type { GuidanceSet, GuidanceStep } from "@/engine/core/models";
import { HOUR_MS, type IsoTime } from "@/engine/core/time";
import { packSeries, unpackSeries } from "./packedSeries";

/** NBM guidance for some stations, as the backend sends it. */
export interface GuidancePack {
  runAt: IsoTime;
  /** After the run, rising. */
  hours: number[];
  /** By station id, each made by `packStation`. */
  stations: Record<string, string>;
}

/** In the order packed. */
const SERIES = [
  "ceilingHundredsFt",
  "visibilityTenthsSm",
  "windDirTensDeg",
  "windKt",
  "gustKt",
  "tempC",
  "dewpointC",
  "thunderPercent",
] as const;
type Series = (typeof SERIES)[number];

/** In `ceilingHundredsFt`. */
export const NO_CEILING = -1;

/** Each list runs over the pack's hours, and NaN is missing. */
export function packStation(forecast: Record<Series, number[]>): string {
  return packSeries(SERIES.flatMap((name) => forecast[name]));
}

const orNull = (value: number): number | null => (Number.isNaN(value) ? null : value);

function unpackStation(text: string, timesMs: number[]): GuidanceStep[] {
  const count = timesMs.length;
  const values = unpackSeries(text, SERIES.length * count);
  const steps: GuidanceStep[] = [];
  for (let step = 0; values !== null && step < count; step++) {
    const ceiling = values[step]!;
    const windKt = values[3 * count + step]!;
    const gustKt = values[4 * count + step]!;
    steps.push({
      timeMs: timesMs[step]!,
      ceilingFt: ceiling >= 0 ? ceiling * 100 : null,
      ceilingKnown: ceiling >= NO_CEILING,
      visibilitySm: orNull(values[count + step]! / 10),
      windDirDeg: windKt > 0 ? orNull(values[2 * count + step]! * 10) : null,
      windKt: orNull(windKt),
      gustKt: gustKt > windKt ? gustKt : null,
      tempC: orNull(values[5 * count + step]!),
      dewpointC: orNull(values[6 * count + step]!),
      thunderPercent: orNull(values[7 * count + step]!),
    });
  }
  return steps;
}

/** A station is unpacked when it is first asked for. */
export function toGuidanceSet({ runAt, hours, stations }: GuidancePack): GuidanceSet {
  const runAtMs = Date.parse(runAt);
  const timesMs = hours.map((hour) => runAtMs + hour * HOUR_MS);
  const unpacked = new Map<string, GuidanceStep[]>();
  return {
    runAt,
    stepsFor(stationId) {
      let steps = unpacked.get(stationId);
      if (!steps) unpacked.set(stationId, (steps = unpackStation(stations[stationId] ?? "", timesMs)));
      return steps;
    },
  };
}
