import { failedFeed, mapFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { HazardColumn, ModelHazard } from "@/engine/core/models";
import { HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { FT_PER_M } from "@/engine/core/units";
import { FeedError, type Backend } from "@/server/backend";
import { keyedFeed } from "@/server/cache/sharedFeed";
import { requireGrib } from "./grib/bits";
import { PARAMETERS, readGribFields, type GribField } from "./grib/fields";
import { pointIndex } from "./grib/grid";
import { askForRun, newestRun, runPath, type RunSchedule } from "./runs";

const DAFS_PATH = "/pub/data/nccf/com/dafs/prod/dafs.{date}/dafs.t{hour}z.{product}.3km.conus.f{step}.grib2";
const SCHEDULE: RunSchedule = { everyMs: HOUR_MS, postedAfterMs: 90 * MINUTE_MS, tooOldMs: 5 * HOUR_MS };
const ALTITUDES_FT = [3000, 6000, 9000, 12_000, 15_000, 18_000, 24_000];

/** `perUnit` turns a value into the byte that is kept. */
const PRODUCTS = {
  turbulence: { file: "gtg", parameter: PARAMETERS.eddyDissipation, name: /^EDPARM$/, perUnit: 100, most: 2 },
  icing: {
    file: "ifi",
    parameter: PARAMETERS.icingSeverity,
    name: /^ICESEV$|parmcat=19 parm=37$/,
    perUnit: 1,
    most: 4,
  },
};
type Product = (typeof PRODUCTS)[ModelHazard];

/** A level is kept as the worst value of each quarter-degree square over the lower 48. */
const SQUARES = { south: 22, west: -128, perDeg: 4, rows: 121, columns: 257 };
const MISSING = 255;
const OFF_GRID = 254;

function squareOf({ lat, lon }: Position): number {
  const row = Math.round((lat - SQUARES.south) * SQUARES.perDeg);
  const column = Math.round((lon - SQUARES.west) * SQUARES.perDeg);
  const inside = row >= 0 && row < SQUARES.rows && column >= 0 && column < SQUARES.columns;
  return inside ? row * SQUARES.columns + column : -1;
}

function worstBySquare(field: GribField, { perUnit, most }: Product): Uint8Array {
  const { grid } = field;
  const values = field.values();
  const reach = Math.round(
    (grid.nearest({ lat: 39, lon: -97.5 }).row - grid.nearest({ lat: 38, lon: -97.5 }).row) / 8,
  );
  requireGrib(reach >= 0 && reach <= 20, "unknown grid spacing");
  return new Uint8Array(SQUARES.rows * SQUARES.columns).map((_, square) => {
    const middle = pointIndex(grid, {
      lat: SQUARES.south + Math.floor(square / SQUARES.columns) / SQUARES.perDeg,
      lon: SQUARES.west + (square % SQUARES.columns) / SQUARES.perDeg,
    });
    if (middle < 0) return OFF_GRID;
    let worst = -1;
    for (let row = -reach; row <= reach; row++) {
      for (let column = -reach; column <= reach; column++) {
        const value = values[middle + row * grid.columns + column]!;
        if (value > worst && value <= most) worst = value;
      }
    }
    return worst < 0 ? MISSING : Math.round(worst * perUnit);
  });
}

const isAtAltitude = (levelM: number, altitudeFt: number): boolean =>
  Math.abs(levelM - altitudeFt / FT_PER_M) <= 1;

/** The `Range` of one record, from an index of lines `n:offset:date:NAME:LEVEL:FORECAST:`. */
export function recordRange(index: string, wanted: (name: string, level: string) => boolean): string | null {
  const records = index.split("\n").map((line) => line.split(":"));
  const found = records.findIndex(([, , , name = "", level = ""]) => wanted(name, level));
  if (found < 0) return null;
  const nextOffset = Number(records[found + 1]?.[1]);
  return `bytes=${Number(records[found]![1])}-${nextOffset ? nextOffset - 1 : ""}`;
}

interface DafsHour {
  runAtMs: number;
  validAtMs: number;
  levels: Uint8Array[];
}

async function loadHour(
  backend: Backend,
  product: Product,
  runAtMs: number,
  validAtMs: number,
): Promise<DafsHour> {
  const step = String((validAtMs - runAtMs) / HOUR_MS).padStart(3, "0");
  const path = runPath(backend.settings.DAFS_PATH || DAFS_PATH, runAtMs, { product: product.file, step });
  const index = (await askForRun(backend, "nomads", `${path}.idx`, { maxBytes: 200_000 })).toString();
  const levels: Uint8Array[] = [];
  for (const altitudeFt of ALTITUDES_FT) {
    const range = recordRange(
      index,
      (name, level) =>
        product.name.test(name) &&
        level.endsWith(" m above mean sea level") &&
        isAtAltitude(parseFloat(level), altitudeFt),
    );
    if (!range) throw new FeedError("unavailable", `the index lacks ${altitudeFt} ft`);
    const record = await askForRun(backend, "nomads", path, {
      headers: { Range: range },
      maxBytes: 6_000_000,
    });
    const [field] = readGribFields(record);
    requireGrib(
      field?.parameter === product.parameter &&
        field.validAtMs === validAtMs &&
        isAtAltitude(field.level, altitudeFt),
      "not the record that was asked for",
    );
    levels.push(worstBySquare(field, product));
  }
  return { runAtMs, validAtMs, levels };
}

export type HazardFeed = (position: Position, hoursAhead: number) => Promise<Feed<HazardColumn>>;

/** Icing or turbulence over a place. Each hour asked for is read once, for the whole country. */
export function dafsFeed(backend: Backend, hazard: ModelHazard): HazardFeed {
  const product = PRODUCTS[hazard];
  const hours = keyedFeed<DafsHour>(backend, {
    name: `DAFS ${hazard}`,
    refreshMs: 20 * MINUTE_MS,
    maxKeys: 4,
    load(hoursAhead, held) {
      const validAtMs = (Math.round(backend.nowMs() / HOUR_MS) + Number(hoursAhead)) * HOUR_MS;
      return newestRun(SCHEDULE, backend.nowMs(), held?.validAtMs === validAtMs ? held : null, (runAtMs) =>
        loadHour(backend, product, runAtMs, validAtMs),
      );
    },
  });

  return async (position, hoursAhead) => {
    const square = squareOf(position);
    const feed = square < 0 ? null : await hours(String(hoursAhead));
    if (!feed || feed.data?.levels[0]![square] === OFF_GRID) return failedFeed("not-covered");
    return mapFeed(feed, ({ runAtMs, validAtMs, levels }) => ({
      runAt: toIso(runAtMs),
      validAt: toIso(validAtMs),
      levels: levels.map(({ [square]: kept }, level) => ({
        altitudeFt: ALTITUDES_FT[level]!,
        value: kept === MISSING ? null : kept! / product.perUnit,
      })),
    }));
  };
}
