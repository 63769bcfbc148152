import type { CellId } from "@/engine/core/cells";
import { failedFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { AirColumn, ModelHazard } from "@/engine/core/models";
import type { GuidancePack } from "@/engine/weather/guidance";
import type { WindGrid } from "@/engine/weather/windGrid";
import type { Backend } from "@/server/backend";
import { airColumnAt } from "./airColumn";
import { dafsFeed, type HazardFeed } from "./dafs";
import { gfsFeed } from "./gfs";
import { regionOf, REGIONS } from "./gfsRegions";
import { nbmFeed } from "./nbm";
import { GUIDANCE_ROWS, packGuidance } from "./packGuidance";
import { nodesOfCells, packWinds } from "./packWinds";
import { briefWaitMs, combineFeeds } from "./runs";

export interface ModelFeeds {
  winds(cells: readonly CellId[]): Promise<Feed<WindGrid>>;
  guidance(stationIds: readonly string[]): Promise<Feed<GuidancePack>>;
  airColumn(position: Position): Promise<Feed<AirColumn>>;
  hazards: Record<ModelHazard, HazardFeed>;
}

export function createModelFeeds(backend: Backend): ModelFeeds {
  const gfs = new Map(REGIONS.map((region) => [region, gfsFeed(backend, region)]));
  const nbm = [nbmFeed(backend, "nbh", GUIDANCE_ROWS), nbmFeed(backend, "nbs", GUIDANCE_ROWS)];
  const waitMs = briefWaitMs(backend);

  return {
    async winds(cells) {
      const nodes = nodesOfCells(cells);
      const regions = [...new Set(nodes.flatMap((node) => regionOf(node) ?? []))];
      if (regions.length === 0) return failedFeed("not-covered");
      const feeds = await Promise.all(regions.map((region) => gfs.get(region)!(waitMs)));
      return combineFeeds(feeds, (runs) => packWinds(runs, nodes, backend.nowMs()));
    },

    async guidance(stationIds) {
      const feeds = await Promise.all(nbm.map((read) => read(waitMs)));
      return combineFeeds(feeds, (bulletins) => packGuidance(bulletins, stationIds, backend.nowMs()));
    },

    async airColumn(position) {
      const region = regionOf(position);
      if (!region) return failedFeed("not-covered");
      return combineFeeds([await gfs.get(region)!()], ([run]) =>
        airColumnAt(run!, position, backend.nowMs()),
      );
    },

    hazards: { icing: dafsFeed(backend, "icing"), turbulence: dafsFeed(backend, "turbulence") },
  };
}
