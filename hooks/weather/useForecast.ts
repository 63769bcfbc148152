import type { Feed } from "@/engine/core/feed";
import type { Forecast } from "@/engine/core/forecast";
import type { Position } from "@/engine/core/geometry";
import { getForecast } from "@/services/backend/forecast";
import { useFeed } from "@/hooks/useFeed";

/** With no place, the feed stays pending. */
export function useForecast(place: Position | null | undefined): Feed<Forecast> {
  return useFeed(place ? getForecast(place.lat, place.lon) : null);
}
