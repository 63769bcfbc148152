import type { Airport } from "@/engine/core/airports";
import { moveItem } from "@/engine/core/lists";
import type { Favorite } from "@/engine/core/records";

/** An airport, a town or a spot on the map, saved or not. */
export type Place = Omit<Favorite, "order">;

export function airportPlace({ ident, name, lat, lon }: Airport): Place {
  return { kind: "airport", icao: ident, name, lat, lon };
}

const hundredths = (angleDeg: number): number => Math.round(angleDeg * 100);

/** The same on every device, so that a place saved on two of them is still one Favorite after a sync. */
export function placeId({ icao, lat, lon }: Place): string {
  return icao ?? `${hundredths(lat)}_${hundredths(lon)}`;
}

/** "KAMW Ames Municipal" or "Ames, IA". */
export function placeTitle({ icao, name }: Place): string {
  return icao ? `${icao} ${name}` : name;
}

type Listed = Favorite & { id: string };

/** Two devices can give the same order to different places, so the id settles ties. */
export function inFavoriteOrder<T extends Listed>(favorites: readonly T[]): T[] {
  return [...favorites].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function findFavorite<T extends Place>(favorites: readonly T[], place: Place): T | undefined {
  const id = placeId(place);
  return favorites.find((favorite) => favorite.icao === place.icao && placeId(favorite) === id);
}

/** Only the Favorites whose order changes, so that a move writes and syncs few records. */
export function reorderFavorites<T extends Listed>(
  favorites: readonly T[],
  fromIndex: number,
  toIndex: number,
): T[] {
  const moved = moveItem(inFavoriteOrder(favorites), fromIndex, toIndex);
  return moved.flatMap((favorite, order) => (favorite.order === order ? [] : { ...favorite, order }));
}
