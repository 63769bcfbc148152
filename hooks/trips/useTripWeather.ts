import { useCallback, useMemo } from "react";
import type { TripWeather } from "@/engine/core/assessment";
import type { CellId } from "@/engine/core/cells";
import type { Feed } from "@/engine/core/feed";
import type { Notam } from "@/engine/core/reports";
import { toTripWeather, type AreaWeather } from "@/engine/weather/area";
import { getArea, getNotams } from "@/services/backend/weather";
import { refreshFeed } from "@/stores/feeds";
import { useFeed, useFeeds } from "@/hooks/useFeed";

const isPending = ({ data, failure }: Feed<unknown>): boolean => data === null && failure === null;

export interface TripWeatherState {
  weather: TripWeather;
  /** The request as a whole: its failure means that the backend was not reached. */
  area: Feed<AreaWeather>;
  /** The weather has not had its first answer. */
  areaPending: boolean;
  notamsPending: boolean;
  /** Asks for everything again, and says whether the backend answered. */
  refresh(): Promise<boolean>;
}

/** Sorted, so that the order of the requests gives no route away. */
export function useNotamsAt(airportIdents: readonly string[]): Record<string, Feed<Notam[]>> {
  const listed = [...new Set(airportIdents)].sort().join();
  const idents = useMemo(() => listed.split(",").filter(Boolean), [listed]);
  const feeds = useFeeds(idents.map(getNotams));
  return useMemo(
    () => Object.fromEntries(idents.map((ident, index) => [ident, feeds[index]!])),
    [idents, feeds],
  );
}

export function useTripWeather(cells: readonly CellId[], airportIdents: readonly string[]): TripWeatherState {
  const area = useFeed(cells.length > 0 ? getArea(cells) : null);
  const notams = useNotamsAt(airportIdents);
  const weather = useMemo(() => toTripWeather(area, notams), [area, notams]);

  const refresh = useCallback(async () => {
    const asked = [
      refreshFeed(getArea(cells)),
      ...Object.keys(notams).map((ident) => refreshFeed(getNotams(ident))),
    ];
    return (await Promise.all(asked))[0]?.failure === null;
  }, [cells, notams]);

  return {
    weather,
    area,
    areaPending: isPending(area),
    notamsPending: Object.values(notams).some(isPending),
    refresh,
  };
}
