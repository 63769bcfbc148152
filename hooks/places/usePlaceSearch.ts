import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import type { Place } from "@/engine/airports/places";
import { createPlaceSearch, type SearchMatch } from "@/engine/airports/search";
import type { AirportIndex } from "@/engine/core/airports";
import type { LocationFailure } from "@/services/location";
import { allAirports, lazyPack, publicAirports } from "@/stores/packs";
import { useAirports, usePack } from "./useAirports";
import { chooseFocusPlace } from "./useFocusPlace";

const NEARBY_NM = 100;
const NEARBY_COUNT = 8;

const placeSearch = lazyPack(async () => {
  const [pack, airports] = await Promise.all([import("@/assets/data/placeSearch.json"), allAirports.load()]);
  if (!airports) throw new Error("The airports did not load.");
  return createPlaceSearch(pack.default, airports);
});

interface Matches {
  matches: SearchMatch[];
  /** Until it is "ready", only the ids of public US fields are found. */
  state: "loading" | "failed" | "ready";
  /** Waits for the lists if it has to. Undefined when the text has changed or the page closed meanwhile. */
  bestMatch(): Promise<SearchMatch | undefined>;
}

/** The lists are loaded on the first keystroke, or before it when `eager`. */
export function usePlaceSearch(typed: string, airportsOnly: boolean, eager: boolean): Matches {
  const search = usePack(placeSearch, eager || typed !== "");
  const failed = useStore(placeSearch.store, (pack) => pack.failed);
  const byId = useAirports()?.find(typed);
  const matches = useMemo(
    () => search?.(typed, { airportsOnly }) ?? (byId ? [byId] : []),
    [search, typed, airportsOnly, byId],
  );
  const onShow = useRef<string | null>(typed);
  useEffect(() => {
    onShow.current = typed;
    return () => void (onShow.current = null);
  }, [typed]);

  async function bestMatch(): Promise<SearchMatch | undefined> {
    const best = matches[0] ?? (await placeSearch.load())?.(typed, { airportsOnly })[0];
    return onShow.current === typed ? best : undefined;
  }

  return { matches, bestMatch, state: search ? "ready" : failed ? "failed" : "loading" };
}

interface Surroundings {
  place: Place;
  airports: ReturnType<AirportIndex["near"]>;
}

export type Locating = Surroundings | LocationFailure | "locating" | null;

async function findSurroundings(): Promise<Surroundings | LocationFailure> {
  const position = await (await import("@/services/location")).currentPosition();
  if (typeof position === "string") return position;
  const nearIn = (index: AirportIndex | null): Surroundings["airports"] =>
    index?.near(position, NEARBY_NM) ?? [];
  const american = nearIn(await publicAirports.load());
  const airports = american.length > 0 ? american : nearIn(await allAirports.load());
  const town = airports[0]?.airport.city;
  // About a kilometre is all that the weather needs, and a saved place is synced.
  const [lat, lon] = [Number(position.lat.toFixed(2)), Number(position.lon.toFixed(2))];
  return {
    place: { kind: "place", icao: null, name: town ? `Near ${town}` : `${lat}, ${lon}`, lat, lon },
    airports: airports.slice(0, NEARBY_COUNT),
  };
}

/** The device's position, asked for only on `locate`. It becomes the place of the "nearby" lists. */
export function useSurroundings(): { found: Locating; locate(): Promise<void> } {
  const [found, setFound] = useState<Locating>(null);
  async function locate(): Promise<void> {
    setFound("locating");
    const answer = await findSurroundings().catch((): LocationFailure => "unavailable");
    chooseFocusPlace(typeof answer === "string" ? null : answer.place);
    setFound(answer);
  }
  return { found, locate };
}
