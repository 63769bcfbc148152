import type { Position } from "@/engine/core/geometry";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { FT_PER_M, KT_PER_MPS } from "@/engine/core/units";
import type { Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { nodesOf, type Region } from "./gfsRegions";
import { requireGrib } from "./grib/bits";
import { PARAMETERS, readGribFields, SURFACES } from "./grib/fields";
import { pointIndex } from "./grib/grid";
import { askForRun, newestRun, runPath, type RunSchedule } from "./runs";

const GFS_PATH =
  "/cgi-bin/filter_gfs_0p25.pl?dir=%2Fgfs.{date}%2F{hour}%2Fatmos&file=gfs.t{hour}z.pgrb2.0p25.f{step}";
const SCHEDULE: RunSchedule = { everyMs: 6 * HOUR_MS, postedAfterMs: 4 * HOUR_MS, tooOldMs: 12 * HOUR_MS };
const PRESSURE_LEVELS_HPA = [1000, 925, 900, 850, 800, 700, 600, 500, 400, 300, 250];
/** A run is used until it is 12 hours old, and then still reaches 60 hours ahead. */
const FORECAST_HOURS = [3, 6, 9, 12, 15, 18, 21, 24, 27, 30, 33, 36, 42, 48, 54, 60, 66, 72];
const REQUESTS_AT_ONCE = 3;
export const KELVIN_AT_FREEZING = 273.15;

/** One forecast hour. Each list runs over the nodes that were asked for. */
export interface GfsStep {
  timeMs: number;
  groundFt: Float32Array;
  freezingLevelFt: Float32Array;
  /** Lowest first. Those under the ground hold the model's extrapolation. */
  levels: {
    pressureHpa: number;
    heightFt: Float32Array;
    eastKt: Float32Array;
    northKt: Float32Array;
    tempC: Float32Array;
  }[];
}

export interface GfsRun {
  region: Region;
  runAtMs: number;
  steps: GfsStep[];
}

/** Throws unless the file is of that run and time, and has every field at every node. */
export function readGfsStep(file: Buffer, nodes: Position[], runAtMs: number, timeMs: number): GfsStep {
  const fields = readGribFields(file).filter(
    (field) => field.runAtMs === runAtMs && field.validAtMs === timeMs,
  );
  requireGrib(fields.length > 0, "not the run that was asked for");
  const { grid } = fields[0]!;
  const points = nodes.map((node) => pointIndex(grid, node));

  function sample(
    parameter: string,
    surface: number,
    level: number,
    factor: number,
    offset = 0,
  ): Float32Array {
    const field = fields.find(
      (each) => each.parameter === parameter && each.surface === surface && each.level === level,
    );
    requireGrib(field?.grid.columns === grid.columns, `no field ${parameter} at ${surface}/${level}`);
    const values = field.values();
    const sampled = new Float32Array(points.length);
    let sum = 0;
    for (let node = 0; node < points.length; node++)
      sum += sampled[node] = values[points[node]!]! * factor + offset;
    requireGrib(Number.isFinite(sum), `field ${parameter} has gaps`);
    return sampled;
  }

  return {
    timeMs,
    groundFt: sample(PARAMETERS.heightM, SURFACES.ground, 0, FT_PER_M),
    freezingLevelFt: sample(PARAMETERS.heightM, SURFACES.freezingLevel, 0, FT_PER_M),
    levels: PRESSURE_LEVELS_HPA.map((pressureHpa) => {
      const level = [SURFACES.pressurePa, pressureHpa * 100] as const;
      return {
        pressureHpa,
        heightFt: sample(PARAMETERS.heightM, ...level, FT_PER_M),
        eastKt: sample(PARAMETERS.eastMps, ...level, KT_PER_MPS),
        northKt: sample(PARAMETERS.northMps, ...level, KT_PER_MPS),
        tempC: sample(PARAMETERS.temperatureK, ...level, 1, -KELVIN_AT_FREEZING),
      };
    }),
  };
}

function filterQuery({ south, north, west, east }: Region): string {
  return [
    ...["HGT", "TMP", "UGRD", "VGRD"].map((name) => `var_${name}=on`),
    ...[...PRESSURE_LEVELS_HPA.map((hpa) => `${hpa}_mb`), "surface", "0C_isotherm"].map(
      (at) => `lev_${at}=on`,
    ),
    `subregion=&toplat=${north}&leftlon=${west}&rightlon=${east}&bottomlat=${south}`,
  ].join("&");
}

/** A region's newest run at whole degrees: one request for each forecast hour, four times a day. */
export function gfsFeed(backend: Backend, region: Region): SharedFeed<GfsRun> {
  /** By path. A load that fails part-way goes on from there, so that retries stay within the limit. */
  let stepsRead = new Map<string, GfsStep>();

  async function loadRun(runAtMs: number): Promise<GfsRun> {
    const nodes = nodesOf(region);
    const pathOf = (hour: number): string =>
      runPath(backend.settings.GFS_PATH || GFS_PATH, runAtMs, { step: String(hour).padStart(3, "0") });

    async function loadStep(hour: number): Promise<void> {
      if (stepsRead.has(pathOf(hour))) return;
      const query = `${pathOf(hour)}&${filterQuery(region)}`;
      const file = await askForRun(backend, "nomads", query, { timeoutMs: MINUTE_MS });
      stepsRead.set(pathOf(hour), readGfsStep(file, nodes, runAtMs, runAtMs + hour * HOUR_MS));
    }

    // The last hour is posted last, so one request shows whether the run is whole.
    await loadStep(FORECAST_HOURS.at(-1)!);
    const paths = FORECAST_HOURS.map(pathOf);
    stepsRead = new Map([...stepsRead].filter(([path]) => paths.includes(path)));
    for (let first = 0; first < FORECAST_HOURS.length; first += REQUESTS_AT_ONCE) {
      await Promise.all(FORECAST_HOURS.slice(first, first + REQUESTS_AT_ONCE).map(loadStep));
    }
    return { region, runAtMs, steps: paths.map((path) => stepsRead.get(path)!) };
  }

  return sharedFeed<GfsRun>(backend, {
    name: `GFS ${region.name}`,
    refreshMs: 20 * MINUTE_MS,
    load: (held) => newestRun(SCHEDULE, backend.nowMs(), held, loadRun),
  });
}
