import usPrivate from "@/assets/data/usPrivateAirports.pack";
import usPublic from "@/assets/data/usPublicAirports.pack";
import world from "@/assets/data/worldAirports.pack";
import type { AirportPack } from "@/engine/airports/airportPack";

const URLS = { usPublic, usPrivate, world };

/** A browser reads JSON faster than it compiles the same data as a script. */
export async function readAirportPack(name: keyof typeof URLS): Promise<AirportPack> {
  return (await fetch(URLS[name])).json();
}
