import { useEffect } from "react";
import { useStore } from "zustand";
import airportDataDate from "@/assets/data/airportDataDate.json";
import type { Airport, AirportIndex } from "@/engine/core/airports";
import { allAirports, publicAirports, type LazyPack } from "@/stores/packs";

export function usePack<T>(pack: LazyPack<T>, wanted: boolean): T | null {
  useEffect(() => {
    if (wanted) void pack.load();
  }, [pack, wanted]);
  return useStore(pack.store, ({ value }) => (wanted ? value : null));
}

function useIndexFor(idents: readonly string[], wanted: boolean): AirportIndex | null {
  const usPublic = usePack(publicAirports, wanted);
  const needsMore = usPublic !== null && idents.some((ident) => !usPublic.find(ident));
  const all = usePack(allAirports, needsMore);
  return needsMore ? all : usPublic;
}

/**
 * The public-use US fields, or every airport when one of `idents` is not among those. Null while loading.
 * The choice depends on `idents` alone, so a verdict never changes with what else has been opened.
 */
export function useAirports(idents: readonly string[] = []): AirportIndex | null {
  return useIndexFor(idents, true);
}

/** Undefined while loading, and null when there is no such airport. */
export function useAirport(ident: string | null | undefined): Airport | null | undefined {
  const airports = useIndexFor(ident ? [ident] : [], Boolean(ident));
  return ident ? airports?.find(ident) : null;
}

/** The FAA cycle of the bundled US airports, as "2026-09-03". */
export function useAirportDataDate(): string {
  return airportDataDate;
}
