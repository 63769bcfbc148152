import usPrivate from "@/assets/data/usPrivateAirports.json";
import usPublic from "@/assets/data/usPublicAirports.json";
import world from "@/assets/data/worldAirports.json";
import { createAirportIndex } from "@/engine/airports/airportIndex";
import type { AirportIndex } from "@/engine/core/airports";

let index: AirportIndex | undefined;

/** Every bundled airport, in the US and abroad. */
export function loadAirports(): AirportIndex {
  return (index ??= createAirportIndex(usPublic, usPrivate, world));
}
