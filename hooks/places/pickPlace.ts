import { router } from "expo-router";
import type { Place } from "@/engine/airports/places";
import { addFavorite } from "./useFavorites";

interface PickOptions {
  title: string;
  airportsOnly?: boolean;
}

let answerCaller: ((place: Place | null) => void) | undefined;

/** Opens the search page, and answers once it has closed: with null when the user went back. */
export function pickPlace({ title, airportsOnly }: PickOptions): Promise<Place | null> {
  answerPick(null);
  router.push({ pathname: "/search/pick", params: airportsOnly ? { title, only: "airports" } : { title } });
  return new Promise((resolve) => (answerCaller = resolve));
}

/** Picks a place, and saves it to Favorites. */
export async function pickNewFavorite(airportsOnly = false): Promise<Place | null> {
  const place = await pickPlace({
    title: airportsOnly ? "Add an Airport" : "Add an Airport or Place",
    airportsOnly,
  });
  if (place) addFavorite(place);
  return place;
}

export function answerPick(place: Place | null): void {
  answerCaller?.(place);
  answerCaller = undefined;
}
