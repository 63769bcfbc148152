import { useMemo } from "react";
import { placeId, type Place } from "@/engine/airports/places";
import { moveItem } from "@/engine/core/lists";
import type { Favorite, Saved } from "@/engine/core/records";
import { favorites } from "@/stores/records";
import { useRecords } from "./useRecords";

function inOrder(list: Saved<Favorite>[]): Saved<Favorite>[] {
  return [...list].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

function savedAs(place: Place, list = favorites.store.getState().live): Saved<Favorite> | undefined {
  const id = placeId(place);
  return list.find((favorite) => placeId(favorite) === id);
}

export function useFavorites(): Saved<Favorite>[] {
  const saved = useRecords(favorites);
  return useMemo(() => inOrder(saved), [saved]);
}

export function useIsFavorite(place: Place): boolean {
  return savedAs(place, useRecords(favorites)) !== undefined;
}

/** Adds it at the end, unless it is there already. */
export function addFavorite(place: Place): void {
  if (savedAs(place)) return;
  const { kind, icao, name, lat, lon } = place;
  const lastOrder = favorites.store.getState().live.reduce((last, { order }) => Math.max(last, order), -1);
  favorites.save({ kind, icao, name, lat, lon, order: lastOrder + 1 }, placeId(place));
}

export function toggleFavorite(place: Place): void {
  const saved = savedAs(place);
  if (saved) favorites.remove(saved.id);
  else addFavorite(place);
}

export function moveFavorite(fromIndex: number, toIndex: number): void {
  const moved = moveItem(inOrder(favorites.store.getState().live), fromIndex, toIndex);
  void favorites.saveAll(moved.flatMap((each, order) => (each.order === order ? [] : [{ ...each, order }])));
}
