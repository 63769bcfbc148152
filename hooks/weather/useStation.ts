import { useMemo } from "react";
import type { Airport } from "@/engine/core/airports";
import type { Atis } from "@/engine/core/aviation";
import { mapFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { Located, Metar, Notam, Taf } from "@/engine/core/reports";
import { withinRadius, type Near } from "@/engine/weather/nearby";
import { isStale } from "@/engine/weather/staleness";
import { getDatis, getMetar, getNotams, getTaf } from "@/services/backend/weather";
import { allAirports } from "@/stores/packs";
import { useAirports, usePack } from "@/hooks/places/useAirports";
import { useFeed } from "@/hooks/useFeed";
import { useNow } from "@/hooks/useNow";

export const NEARBY_STATION_NM = 60;
const MOST_ASKED_AIRPORTS = 120;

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

export type NearbyStation = Near<Located<Metar>> & { airport: Airport };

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

export function useAtis(airport: Airport): Feed<Atis[]> {
  return useFeed(getDatis(airport.ident));
}

export function useNotams(airport: Airport): Feed<Notam[]> {
  return useFeed(getNotams(airport.ident));
}

/** The airports around a place that report their weather, nearest first. Null when there is no airport at all. */
export function useNearbyStations({ lat, lon }: Position): Feed<NearbyStation[]> | null {
  const usAirports = useAirports();
  const abroad = useMemo(
    () => usAirports?.near({ lat, lon }, NEARBY_STATION_NM / 2).length === 0,
    [usAirports, lat, lon],
  );
  const worldAirports = usePack(allAirports, abroad);
  const index = abroad ? worldAirports : usAirports;
  const byStation = useMemo(() => {
    const around = index?.near({ lat, lon }, NEARBY_STATION_NM).map(({ airport }) => airport);
    const reportable = around?.filter(({ stationId }) => /^[A-Z][A-Z\d]{3}$/.test(stationId));
    return (
      reportable && new Map(reportable.slice(0, MOST_ASKED_AIRPORTS).map((each) => [each.stationId, each]))
    );
  }, [index, lat, lon]);
  const feed = useFeed(byStation?.size ? getMetar([...byStation.keys()]) : null);
  if (byStation?.size === 0) return null;
  return mapFeed(feed, (metars) =>
    withinRadius(metars, { lat, lon }, Infinity).flatMap((station) => {
      const airport = byStation?.get(station.stationId);
      return airport ? { ...station, airport } : [];
    }),
  );
}
