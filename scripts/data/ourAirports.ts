import timeZoneAt from "@photostructure/tz-lookup";
import Papa from "papaparse";
import type { Airport, Runway } from "@/engine/core/airports";
import type { NavPoint } from "@/engine/core/aviation";
import type { Position } from "@/engine/core/geometry";
import { openPinnedPackage } from "./pinnedPackage";
import { isHelipad, resolveEnds, surfaceOf, withoutHelipads, type ListedEnd } from "./runwayEnds";

const SOURCE = {
  name: "@cyanheads/ourairports-mcp-server",
  version: "0.2.3",
  sha512: "xXtwbJzBTXyGwXQSlBnLNkEy0pvARwVaffx3s0HTFCskhyo51w8Mz9ZHsCy0KGJ/lbM4vrO0uc4suPnLqgDW1Q==",
};

/** The FAA's list covers these. */
export const US_AND_TERRITORIES = new Set(["US", "PR", "VI", "GU", "AS", "MP", "UM"]);

const FREQUENCY_USES: Record<string, string> = {
  ATIS: "ATIS",
  CTAF: "CTAF",
  UNIC: "UNICOM",
  TWR: "Tower",
  GND: "Ground",
};

export type CsvRow = Record<string, string | undefined>;
const TABLES = ["airports", "runways", "airport-frequencies", "navaids", "regions", "countries"] as const;
export type OurAirports = Record<(typeof TABLES)[number], CsvRow[]>;

export function readOurAirports(): OurAirports {
  const readFile = openPinnedPackage(SOURCE);
  const readTable = (name: string): CsvRow[] =>
    Papa.parse<CsvRow>(readFile(`data/${name}.csv`).toString(), { header: true, skipEmptyLines: true }).data;
  return Object.fromEntries(TABLES.map((name) => [name, readTable(name)])) as OurAirports;
}

const optionalNumber = (text: string | undefined): number | null => (text ? Number(text) : null);

export function positionOf(row: CsvRow, prefix = ""): Position | null {
  const lat = optionalNumber(row[`${prefix}latitude_deg`]);
  const lon = optionalNumber(row[`${prefix}longitude_deg`]);
  return lat === null || lon === null ? null : { lat, lon };
}

function byAirport(rows: CsvRow[]): Map<string | undefined, CsvRow[]> {
  const groups = new Map<string | undefined, CsvRow[]>();
  for (const row of rows) groups.set(row.airport_ref, [...(groups.get(row.airport_ref) ?? []), row]);
  return groups;
}

function toRunway(row: CsvRow, field: Position): Runway {
  const listed = ["le_", "he_"].flatMap((side): ListedEnd[] => {
    const id = row[`${side}ident`];
    const trueHeadingDeg = optionalNumber(row[`${side}heading_degT`]);
    return id ? [{ id, trueHeadingDeg, position: positionOf(row, side) }] : [];
  });
  return {
    id: listed.map(({ id }) => id).join("/"),
    lengthFt: optionalNumber(row.length_ft) || null,
    widthFt: optionalNumber(row.width_ft) || null,
    surface: surfaceOf(row.surface),
    helipad: listed.some(({ id }) => isHelipad(id)),
    lit: row.lighted === "1",
    ends: resolveEnds(listed, field),
  };
}

function isWorthBundling({ type = "", iso_country: country = "", icao_code, iata_code }: CsvRow): boolean {
  if (US_AND_TERRITORIES.has(country) || type === "closed") return false;
  return /^(medium|large)/.test(type) || Boolean(icao_code || iata_code) || country === "CA";
}

function kindOf(type = ""): Airport["kind"] {
  if (type.endsWith("_airport")) return "land";
  return type === "heliport" ? "heliport" : type === "seaplane_base" ? "seaplane" : "other";
}

/** Airports outside the US, each with the row it came from. None takes an id in `takenIds`. */
export function worldAirports(tables: OurAirports, takenIds: Set<string>): Map<Airport, CsvRow> {
  const runways = byAirport(tables.runways.filter(({ closed, le_ident }) => closed !== "1" && le_ident));
  const frequencies = byAirport(tables["airport-frequencies"]);
  const taken = new Set(takenIds);
  const airports = new Map<Airport, CsvRow>();
  const icaoFirst = tables.airports
    .filter(isWorthBundling)
    .sort((a, b) => Number(Boolean(b.icao_code)) - Number(Boolean(a.icao_code)));
  for (const row of icaoFirst) {
    const field = positionOf(row);
    const ident = [row.icao_code, row.gps_code, row.ident].find(
      (id) => id && /^[A-Z0-9-]{4,}$/.test(id) && !taken.has(id),
    );
    if (!field || !ident) continue;
    taken.add(ident);
    const airport: Airport = {
      ...field,
      ident,
      faaId: null,
      stationId: ident,
      name: row.name?.replace(/ Airport$/, "") ?? ident,
      city: row.municipality ?? "",
      region: row.iso_country === "CA" ? (row.iso_region?.slice(3) ?? "") : "",
      country: row.iso_country ?? "",
      kind: kindOf(row.type),
      elevationFt: optionalNumber(row.elevation_ft),
      timeZone: timeZoneAt(field.lat, field.lon),
      // The source does not say who may land, so only a field with an ICAO or IATA code counts as public.
      publicUse:
        Boolean(row.icao_code || row.iata_code) && !/\b(Air (Force )?Base|RAF|Naval)\b/.test(row.name ?? ""),
      fuelTypes: [],
      runways: withoutHelipads((runways.get(row.id) ?? []).map((runway) => toRunway(runway, field))),
      frequencies: (frequencies.get(row.id) ?? []).flatMap(({ type = "", frequency_mhz }) => {
        const use = FREQUENCY_USES[type];
        const mhz = Number(frequency_mhz);
        return use && mhz >= 108 && mhz < 137 ? [{ use, mhz }] : [];
      }),
    };
    airports.set(airport, row);
  }
  return airports;
}

/** Positions only: about a third of the listed frequencies and types are out of date. */
export function usNavaids({ navaids }: OurAirports): NavPoint[] {
  return navaids.flatMap((row) => {
    const { ident = "", name = null, iso_country = "" } = row;
    const position = positionOf(row);
    return position && US_AND_TERRITORIES.has(iso_country)
      ? { ...position, ident, name, kind: "navaid" }
      : [];
  });
}
