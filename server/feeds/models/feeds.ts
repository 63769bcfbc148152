import type { CellId } from "@/engine/core/cells";
import { failedFeed, type Feed } from "@/engine/core/feed";
import type { GuidancePack } from "@/engine/weather/guidance";
import type { WindGrid } from "@/engine/weather/windGrid";
import type { Backend } from "@/server/backend";

export interface ModelFeeds {
  winds(cells: readonly CellId[]): Promise<Feed<WindGrid>>;
  guidance(stationIds: readonly string[]): Promise<Feed<GuidancePack>>;
}

export function createModelFeeds(_backend: Backend): ModelFeeds {
  return {
    winds: async () => failedFeed("unavailable"),
    guidance: async () => failedFeed("unavailable"),
  };
}
