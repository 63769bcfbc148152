import { useMemo } from "react";
import { failedFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import { warningsAtPlace, type PlaceWarnings } from "@/engine/weather/stormAlerts";
import { getCellAlerts } from "@/services/backend/storms";
import { useFeed } from "@/hooks/useFeed";
import { useNow } from "@/hooks/useNow";

/** The warnings and watches at a place. With no place, the feed stays pending. */
export function useWarnings(place: Position | null): Feed<PlaceWarnings> {
  const feed = useFeed(place && getCellAlerts(place));
  const nowMs = useNow();
  return useMemo(() => {
    if (!place || !feed.data) return { ...feed, data: null };
    const data = warningsAtPlace(feed.data, place, nowMs);
    return data ? { ...feed, data } : failedFeed("not-covered");
  }, [feed, place, nowMs]);
}
