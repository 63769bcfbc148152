import { packAirports } from "@/engine/airports/airportPack";
import { packNavaids } from "@/engine/airports/navaids";
import { packSearch } from "@/engine/airports/searchPack";
import type { Airport } from "@/engine/core/airports";
import type { PackBuilder } from "./buildPacks";
import { readFaaAirports } from "./faaAirports";
import { readOurAirports, usNavaids, worldAirports } from "./ourAirports";
import { airportEntries, townEntries } from "./searchEntries";

/** The phones bundle the .json, and the web app fetches the .pack. */
function airportFiles(name: string, airports: Airport[]): Record<string, unknown> {
  const pack = packAirports(airports);
  return { [`${name}.json`]: pack, [`${name}.pack`]: pack };
}

export const build: PackBuilder = async () => {
  const { cycleDate, airports: us } = readFaaAirports();
  const tables = readOurAirports();
  const usIds = new Set(us.flatMap(({ ident, faaId, stationId }) => [ident, faaId ?? ident, stationId]));
  const world = worldAirports(tables, usIds);
  return {
    "airportDataDate.json": cycleDate,
    ...airportFiles(
      "usPublicAirports",
      us.filter(({ publicUse }) => publicUse),
    ),
    ...airportFiles(
      "usPrivateAirports",
      us.filter(({ publicUse }) => !publicUse),
    ),
    ...airportFiles("worldAirports", [...world.keys()]),
    "placeSearch.json": packSearch([...airportEntries(tables, us, world), ...townEntries(tables)]),
    "navaids.json": packNavaids(usNavaids(tables)),
  };
};
