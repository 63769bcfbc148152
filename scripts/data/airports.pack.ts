import { packAirports } from "@/engine/airports/airportPack";
import { packNavaids } from "@/engine/airports/navaids";
import { packSearch } from "@/engine/airports/searchPack";
import type { PackBuilder } from "./buildPacks";
import { readFaaAirports } from "./faaAirports";
import { readOurAirports, usNavaids, worldAirports } from "./ourAirports";
import { airportEntries, townEntries } from "./searchEntries";

export const build: PackBuilder = async () => {
  const { cycleDate, airports: us } = readFaaAirports();
  const tables = readOurAirports();
  const usIds = new Set(us.flatMap(({ ident, faaId, stationId }) => [ident, faaId ?? ident, stationId]));
  const world = worldAirports(tables, usIds);
  return {
    "airportDataDate.json": cycleDate,
    "usPublicAirports.json": packAirports(us.filter(({ publicUse }) => publicUse)),
    "usPrivateAirports.json": packAirports(us.filter(({ publicUse }) => !publicUse)),
    "worldAirports.json": packAirports([...world.keys()]),
    "placeSearch.json": packSearch([...airportEntries(tables, us, world), ...townEntries(tables)]),
    "navaids.json": packNavaids(usNavaids(tables)),
  };
};
