import type { Airport } from "@/engine/core/airports";
import type { Favorite } from "@/engine/core/records";

/** An airport, a town or a spot on the map, saved or not. */
export type Place = Omit<Favorite, "order">;

export function airportPlace({ ident, name, lat, lon }: Airport): Place {
  return { kind: "airport", icao: ident, name, lat, lon };
}

/** The same on every device, so that a place saved on two of them is still one Favorite after a sync. */
export function placeId({ icao, lat, lon }: Place): string {
  return icao ?? `${lat.toFixed(2)}_${lon.toFixed(2)}`;
}

/** "KAMW Ames Municipal" or "Ames, IA". */
export function placeTitle({ icao, name }: Place): string {
  return icao ? `${icao} ${name}` : name;
}
