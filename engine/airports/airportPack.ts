import type { Airport, Runway, RunwayEnd } from "@/engine/core/airports";
import type { Position } from "@/engine/core/geometry";
import { sortedText } from "./sortedText";

/** Airports as they are bundled. Everything is sorted at build time, so opening a pack does no work. */
export interface AirportPack {
  /** One line for each airport, sorted by ident. */
  rows: string;
  /** Sorted lines such as "AMW|KAMW", for the FAA ids that are not the ident. */
  aliases: string;
  /** The public-use land airports from south to north: hundredths of a degree, and where the row starts. */
  landable: { lats: number[]; lons: number[]; starts: number[] };
}

export const COARSE_PER_DEG = 100;
/** About a metre. */
const FINE_PER_DEG = 100_000;

const optionalNumber = (text: string | undefined): number | null => (text ? Number(text) : null);
const listOf = (text: string | undefined, separator: string): string[] => (text ? text.split(separator) : []);
const fine = (angleDeg: number): number => Math.round(angleDeg * FINE_PER_DEG);
const flag = (on: boolean): string => (on ? "1" : "");

function packEnd({ id, trueHeadingDeg, headingEstimated, position }: RunwayEnd, field: Position): string {
  const offset = position ? [fine(position.lat) - fine(field.lat), fine(position.lon) - fine(field.lon)] : [];
  return [id, trueHeadingDeg, flag(headingEstimated), ...offset].join(":");
}

function unpackEnd(text: string, field: Position): RunwayEnd {
  const [id = "", heading, estimated, north, east] = text.split(":");
  return {
    id,
    trueHeadingDeg: optionalNumber(heading),
    headingEstimated: Boolean(estimated),
    position: north
      ? {
          lat: (fine(field.lat) + Number(north)) / FINE_PER_DEG,
          lon: (fine(field.lon) + Number(east)) / FINE_PER_DEG,
        }
      : null,
  };
}

function packRunway({ lengthFt, widthFt, surface, helipad, lit, ends }: Runway, field: Position): string {
  const packedEnds = ends.map((end) => packEnd(end, field));
  return [lengthFt, widthFt, surface, flag(helipad), flag(lit), ...packedEnds].join(",");
}

function unpackRunway(text: string, field: Position): Runway {
  const [length, width, surface, helipad, lit, ...packedEnds] = text.split(",");
  const ends = packedEnds.map((end) => unpackEnd(end, field));
  return {
    id: ends.map(({ id }) => id).join("/"),
    lengthFt: optionalNumber(length),
    widthFt: optionalNumber(width),
    surface: surface as Runway["surface"],
    helipad: Boolean(helipad),
    lit: Boolean(lit),
    ends,
  };
}

function packRow(airport: Airport): string {
  const { ident, faaId, stationId } = airport;
  return [
    ident,
    faaId,
    stationId === ident ? "" : stationId,
    airport.name.replace(/[|\n]/g, " "),
    airport.city.replace(/[|\n]/g, " "),
    airport.region,
    airport.country,
    airport.kind,
    fine(airport.lat),
    fine(airport.lon),
    airport.elevationFt,
    airport.timeZone,
    flag(airport.publicUse),
    airport.fuelTypes.join(","),
    airport.runways.map((runway) => packRunway(runway, airport)).join(";"),
    airport.frequencies.map(({ use, mhz }) => `${use}:${mhz}`).join(","),
  ].join("|");
}

/** Runways and frequencies are decoded when first read: most airports are only passed over. */
export function unpackRow(row: string): Airport {
  const cells = row.split("|");
  const field = { lat: Number(cells[8]) / FINE_PER_DEG, lon: Number(cells[9]) / FINE_PER_DEG };
  let runways: Runway[] | undefined;
  let frequencies: Airport["frequencies"] | undefined;
  return {
    ident: cells[0]!,
    faaId: cells[1] || null,
    stationId: cells[2] || cells[0]!,
    name: cells[3]!,
    city: cells[4]!,
    region: cells[5]!,
    country: cells[6]!,
    kind: cells[7] as Airport["kind"],
    lat: field.lat,
    lon: field.lon,
    elevationFt: optionalNumber(cells[10]),
    timeZone: cells[11]!,
    publicUse: Boolean(cells[12]),
    fuelTypes: listOf(cells[13], ","),
    get runways() {
      return (runways ??= listOf(cells[14], ";").map((runway) => unpackRunway(runway, field)));
    },
    get frequencies() {
      return (frequencies ??= listOf(cells[15], ",").map((pair) => {
        const [use = "", mhz] = pair.split(":");
        return { use, mhz: Number(mhz) };
      }));
    },
  };
}

export function packAirports(airports: Airport[]): AirportPack {
  const packed = airports
    .map((airport) => ({ airport, row: packRow(airport), start: 0 }))
    .sort((a, b) => (a.row < b.row ? -1 : 1));
  let start = 0;
  for (const entry of packed) {
    entry.start = start;
    start += entry.row.length + 1;
  }
  const landable = packed
    .filter(({ airport }) => airport.publicUse && airport.kind === "land")
    .sort((a, b) => a.airport.lat - b.airport.lat);
  return {
    rows: sortedText(packed.map(({ row }) => row)),
    aliases: sortedText(
      airports.flatMap(({ ident, faaId }) => (faaId && faaId !== ident ? [`${faaId}|${ident}`] : [])),
    ),
    landable: {
      lats: landable.map(({ airport }) => Math.round(airport.lat * COARSE_PER_DEG)),
      lons: landable.map(({ airport }) => Math.round(airport.lon * COARSE_PER_DEG)),
      starts: landable.map((entry) => entry.start),
    },
  };
}
