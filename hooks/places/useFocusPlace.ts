import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { create } from "zustand";
import { airportPlace, type Place } from "@/engine/airports/places";
import type { Airport } from "@/engine/core/airports";
import { useAirport, useAirports } from "./useAirports";
import { useFavorites } from "./useFavorites";

export type { Place };

const NEAREST_AIRPORT_NM = 60;

/** A place that is not saved has no id, so it travels as its name and position. */
type PlaceParams = { ident?: string; favorite?: string; name?: string; lat?: string; lon?: string };

/** Lasts until the app is closed: by the next launch the user may be somewhere else. */
const useChosenPlace = create<{ place: Place | null }>(() => ({ place: null }));

/** The route params under which `useFocusPlace` finds this place. */
export function placeParams({ icao, name, lat, lon }: Place): PlaceParams {
  return icao ? { ident: icao } : { name, lat: String(lat), lon: String(lon) };
}

/** Makes it the place of the "nearby" lists. With null they return to the first Favorite. */
export function chooseFocusPlace(place: Place | null): void {
  useChosenPlace.setState({ place });
}

/** The same, for a screen that may have been opened on another place by its params. */
export function refocusScreen(place: Place): void {
  chooseFocusPlace(place);
  router.setParams({
    ident: undefined,
    favorite: undefined,
    name: undefined,
    lat: undefined,
    lon: undefined,
  });
}

function placeFromParams(name: string | undefined, latText: string, lonText: string): Place | null {
  const [lat, lon] = [Number(latText), Number(lonText)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  return { kind: "place", icao: null, name: name || `${lat.toFixed(2)}, ${lon.toFixed(2)}`, lat, lon };
}

function useFocus(): { place: Place | null; loading: boolean } {
  const { ident, favorite, name, lat, lon } = useLocalSearchParams<PlaceParams>();
  const airport = useAirport(ident);
  const favorites = useFavorites();
  const chosen = useChosenPlace((state) => state.place);
  const linked = useMemo(
    () => (airport ? airportPlace(airport) : lat && lon ? placeFromParams(name, lat, lon) : null),
    [airport, name, lat, lon],
  );
  if (ident || (lat && lon)) return { place: linked, loading: airport === undefined };
  const place = favorite ? favorites.find(({ id }) => id === favorite) : (chosen ?? favorites[0]);
  return { place: place ?? null, loading: false };
}

/**
 * The place that the route names, else the one chosen for "nearby" lists, else the first Favorite.
 * A route that names an unknown place gives null, never another place's weather.
 */
export function useFocusPlace(): Place | null {
  return useFocus().place;
}

/** The focus place if it is an airport, else the public airport nearest to it. Undefined while loading. */
export function useFocusAirport(): Airport | null | undefined {
  const { place, loading } = useFocus();
  const airports = useAirports(place?.icao ? [place.icao] : []);
  return useMemo(() => {
    if (!place) return loading ? undefined : null;
    if (!airports) return undefined;
    if (place.icao) return airports.find(place.icao);
    return airports.near(place, NEAREST_AIRPORT_NM)[0]?.airport ?? null;
  }, [airports, place, loading]);
}
