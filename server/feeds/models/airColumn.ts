import type { Position } from "@/engine/core/geometry";
import type { AirColumn } from "@/engine/core/models";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { intervalOf, windOfVector } from "@/engine/weather/windGrid";
import type { GfsRun, GfsStep } from "./gfs";
import { nodeIndex } from "./gfsRegions";

const HOURS_AHEAD = [0, 3, 6, 9, 12, 18, 24, 36, 48];

/** The four nodes around a position, each with its weight. */
function cornersOf({ region }: GfsRun, { lat, lon }: Position): { node: number; share: number }[] {
  return [...new Set([Math.floor(lat), Math.ceil(lat)])].flatMap((nodeLat) =>
    [...new Set([Math.floor(lon), Math.ceil(lon)])].map((nodeLon) => ({
      node: nodeIndex(region, { lat: nodeLat, lon: nodeLon }),
      share: (1 - Math.abs(lat - nodeLat)) * (1 - Math.abs(lon - nodeLon)),
    })),
  );
}

/** The pressure levels over one place of the run's region, from the nearest whole hour on. */
export function airColumnAt(run: GfsRun, position: Position, nowMs: number): AirColumn | null {
  const corners = cornersOf(run, position);
  const here = (field: Float32Array): number =>
    corners.reduce((sum, { node, share }) => sum + share * field[node]!, 0);
  const stepTimesMs = run.steps.map(({ timeMs }) => timeMs);

  const times = HOURS_AHEAD.flatMap((hoursAhead) => {
    const timeMs = (Math.round(nowMs / HOUR_MS) + hoursAhead) * HOUR_MS;
    const step = intervalOf(stepTimesMs, timeMs);
    const [before, after] = [run.steps[step], run.steps[step + 1]];
    if (!before || !after) return [];
    const later = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
    const then = (field: (step: GfsStep) => Float32Array): number =>
      (1 - later) * here(field(before)) + later * here(field(after));

    const levels = before.levels.map(({ pressureHpa }, level) => {
      const { dirDeg, kt } = windOfVector(
        then((each) => each.levels[level]!.eastKt),
        then((each) => each.levels[level]!.northKt),
      );
      return {
        pressureHpa,
        heightFt: Math.round(then((each) => each.levels[level]!.heightFt) / 10) * 10,
        dirDeg: Math.round(dirDeg),
        kt: Math.round(kt),
        tempC: Math.round(then((each) => each.levels[level]!.tempC) * 10) / 10,
      };
    });
    const freezingLevelFt = Math.round(then((each) => each.freezingLevelFt) / 100) * 100;
    return [{ time: toIso(timeMs), freezingLevelFt, levels }];
  });

  const groundFt = Math.round(here(run.steps[0]!.groundFt));
  return times.length > 0 ? { runAt: toIso(run.runAtMs), groundFt, times } : null;
}
