import type { ChartChoice, ChartImage } from "@/engine/core/aviation";
import { mapFeed, type Feed } from "@/engine/core/feed";
import { getGraphicalForecast, graphicalForecastUrl } from "@/services/backend/weather";
import { useFeed } from "@/hooks/useFeed";

export type ChartPicture = ChartImage & { url: string };

export function useGraphicalForecast(choice: ChartChoice): Feed<ChartPicture> {
  const feed = useFeed(getGraphicalForecast(choice));
  return mapFeed(feed, (image) => ({ ...image, url: graphicalForecastUrl(choice, image) }));
}
