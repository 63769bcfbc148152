import { packAirports } from "@/engine/airports/airportPack";
import type { PackBuilder } from "./buildPacks";
import { readFaaAirports } from "./faaAirports";
import { readOurAirports, worldAirports } from "./ourAirports";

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
  };
};
