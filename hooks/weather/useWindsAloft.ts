import { useMemo } from "react";
import type { Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { AirColumn, HazardColumn, ModelHazard } from "@/engine/core/models";
import { minutesSince } from "@/engine/core/time";
import { getAirColumn, getHazardColumn } from "@/services/backend/forecast";
import { useFeed } from "@/hooks/useFeed";
import { useNow } from "@/hooks/useNow";

const PAST_MIN = 60;

/** Times that have passed are dropped, so with data there is always a first time, the nearest to now. */
export function useWindsAloft(place: Position | null | undefined): Feed<AirColumn> {
  const feed = useFeed(place ? getAirColumn(place) : null);
  const nowMs = useNow();
  return useMemo(() => {
    if (!feed.data) return feed;
    const times = feed.data.times.filter(({ time }) => minutesSince(time, nowMs) <= PAST_MIN);
    return times.length > 0
      ? { ...feed, data: { ...feed.data, times } }
      : { ...feed, data: null, fetchedAt: null };
  }, [feed, nowMs]);
}

export function useHazardColumn(
  hazard: ModelHazard,
  place: Position,
  hoursAhead: number,
): Feed<HazardColumn> {
  return useFeed(getHazardColumn(hazard, place, hoursAhead));
}
