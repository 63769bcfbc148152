import type { Feed } from "@/engine/core/feed";
import { getAdvisories } from "@/services/backend/weather";
import { useFeed } from "@/hooks/useFeed";

/** A feed that needs no place, so that even an empty board can tell that the weather is out of reach. */
export function useLiveWeatherProbe(): Feed<unknown> {
  return useFeed(getAdvisories("SIGMET"));
}
