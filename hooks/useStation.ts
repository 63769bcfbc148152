import { useMemo } from "react";
import type { Airport } from "@/engine/core/airports";
import type { Feed } from "@/engine/core/feed";
import type { Located, Metar, Taf } from "@/engine/core/reports";
import { isStale } from "@/engine/weather/staleness";
import { getMetar, getTaf } from "@/services/backend/weather";
import { useFeed } from "./useFeed";
import { useNow } from "./useNow";

export interface StationObservation {
  /** Null while loading, after a failure, and for a field without a report: `metarFeed` says which. */
  metar: Located<Metar> | null;
  metarFeed: Feed<Located<Metar>[]>;
  stale: boolean;
}

export interface StationWeather extends StationObservation {
  /** Oldest first. There are two while the newest issue has yet to start. */
  tafs: Located<Taf>[];
  tafFeed: Feed<Located<Taf>[]>;
}

/** An airport's own METAR, for screens that have no use for its TAF. */
export function useStationObservation(airport: Airport | null | undefined): StationObservation {
  const metarFeed = useFeed(airport ? getMetar([airport.stationId]) : null);
  const nowMs = useNow();
  const metar = metarFeed.data?.[0] ?? null;
  return { metar, metarFeed, stale: metar !== null && isStale(metar, nowMs) };
}

export function useStationWeather(airport: Airport | null | undefined): StationWeather {
  const observation = useStationObservation(airport);
  const tafFeed = useFeed(airport ? getTaf([airport.stationId]) : null);
  const tafs = useMemo(() => tafFeed.data ?? [], [tafFeed]);
  return { ...observation, tafs, tafFeed };
}
