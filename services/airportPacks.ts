import type { AirportPack } from "@/engine/airports/airportPack";

const PACKS = {
  usPublic: () => import("@/assets/data/usPublicAirports.json"),
  usPrivate: () => import("@/assets/data/usPrivateAirports.json"),
  world: () => import("@/assets/data/worldAirports.json"),
};

export type AirportPackName = keyof typeof PACKS;

export async function readAirportPack(name: AirportPackName): Promise<AirportPack> {
  return (await PACKS[name]()).default;
}
