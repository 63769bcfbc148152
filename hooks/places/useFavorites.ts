import { useMemo } from "react";
import {
  findFavorite,
  inFavoriteOrder,
  placeId,
  reorderFavorites,
  type Place,
} from "@/engine/airports/places";
import type { Favorite, Saved } from "@/engine/core/records";
import { favorites } from "@/stores/records";
import { useRecords } from "@/hooks/useRecords";

const current = (): Saved<Favorite>[] => favorites.store.getState().live;

export function useFavorites(): Saved<Favorite>[] {
  const saved = useRecords(favorites);
  return useMemo(() => inFavoriteOrder(saved), [saved]);
}

export function useIsFavorite(place: Place): boolean {
  return findFavorite(useRecords(favorites), place) !== undefined;
}

/** Adds it at the end, unless it is there already. */
export function addFavorite(place: Place): void {
  if (findFavorite(current(), place)) return;
  const { kind, icao, name, lat, lon } = place;
  const lastOrder = current().reduce((last, { order }) => Math.max(last, order), -1);
  favorites.save({ kind, icao, name, lat, lon, order: lastOrder + 1 }, placeId(place));
}

export function toggleFavorite(place: Place): void {
  const saved = findFavorite(current(), place);
  if (saved) favorites.remove(saved.id);
  else addFavorite(place);
}

export function moveFavorite(fromIndex: number, toIndex: number): void {
  void favorites.saveAll(reorderFavorites(current(), fromIndex, toIndex));
}
