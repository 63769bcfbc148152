import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { requireGrib, signedAt } from "./bits";
import { readGrid, type GribGrid } from "./grid";
import { unpackField } from "./packing";

/** As discipline/category/number. */
export const PARAMETERS = {
  temperatureK: "0/0/0",
  eastMps: "0/2/2",
  northMps: "0/2/3",
  heightM: "0/3/5",
  eddyDissipation: "0/19/30",
  icingSeverity: "0/19/37",
};

export const SURFACES = { ground: 1, freezingLevel: 4, pressurePa: 100, altitudeM: 102 };

export interface GribField {
  parameter: string;
  surface: number;
  /** In the surface's unit. */
  level: number;
  runAtMs: number;
  validAtMs: number;
  grid: GribGrid;
  /** Unpacks the field. NaN is missing. The list is overwritten when any field is next unpacked. */
  values(): Float32Array;
}

const HEADER_BYTES = 16;
const END_MARK = "7777";
/** The least that each section holds of what is read from it. */
const SECTION_BYTES = [Infinity, 21, 5, 72, 28, 20, 6, 5];
const MS_PER_TIME_UNIT = [MINUTE_MS, HOUR_MS];
const BITMAP = { follows: 0, asBefore: 254, none: 255 };

function describe(discipline: number, origin: Buffer, product: Buffer): Omit<GribField, "grid" | "values"> {
  const runAtMs = Date.UTC(origin.readUInt16BE(12), origin[14]! - 1, origin[15], origin[16], origin[17]);
  return {
    parameter: `${discipline}/${product[9]}/${product[10]}`,
    surface: product[22]!,
    level: signedAt(product, 24, 4) / 10 ** signedAt(product, 23, 1),
    runAtMs,
    validAtMs: runAtMs + product.readUInt32BE(18) * (MS_PER_TIME_UNIT[product[17]!] ?? NaN),
  };
}

/** A message may hold several fields, each repeating only the sections that differ. */
function readMessage(message: Buffer): GribField[] {
  const fields: GribField[] = [];
  const latest: (Buffer | undefined)[] = [];
  let lastBitmap: Buffer | null = null;
  const end = message.length - END_MARK.length;

  for (let offset = HEADER_BYTES; offset < end;) {
    requireGrib(offset + 5 <= end, "section cut short");
    const length = message.readUInt32BE(offset);
    const number = message[offset + 4]!;
    requireGrib(length >= (SECTION_BYTES[number] ?? Infinity) && offset + length <= end, "bad section");
    const section = (latest[number] = message.subarray(offset, offset + length));
    offset += length;
    if (number === 6 && section[5] === BITMAP.follows) lastBitmap = section.subarray(6);
    if (number !== 7) continue;

    const [, origin, , gridSection, product, packing, bitmapSection] = latest;
    requireGrib(!!origin && !!gridSection && !!product && !!packing && !!bitmapSection, "section missing");
    requireGrib(Object.values(BITMAP).includes(bitmapSection[5]!), "unknown bitmap");
    const bitmap = bitmapSection[5] === BITMAP.none ? null : lastBitmap;
    const grid = readGrid(gridSection);
    fields.push({
      ...describe(message[6]!, origin, product),
      grid,
      values: () => unpackField({ packing, bitmap, data: section, pointCount: grid.columns * grid.rows }),
    });
  }
  return fields;
}

/** Every field of a GRIB2 file, not yet unpacked. Throws unless the file is whole. */
export function readGribFields(file: Buffer): GribField[] {
  const fields: GribField[][] = [];
  let offset = 0;
  do {
    const rest = file.subarray(offset);
    requireGrib(rest.length > HEADER_BYTES && rest.toString("latin1", 0, 4) === "GRIB", "not a GRIB file");
    requireGrib(rest[7] === 2, `edition ${rest[7]}`);
    const length = Number(rest.readBigUInt64BE(8));
    const whole = length > HEADER_BYTES && length <= rest.length;
    requireGrib(whole && rest.toString("latin1", length - 4, length) === END_MARK, "message cut short");
    fields.push(readMessage(rest.subarray(0, length)));
    offset += length;
  } while (offset < file.length);
  return fields.flat();
}
