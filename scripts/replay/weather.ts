import { LRUCache } from "lru-cache";
import type { TripWeather } from "@/engine/core/assessment";
import type { Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { Notam } from "@/engine/core/reports";
import { toIso } from "@/engine/core/time";
import { toTripWeather, tripCells, type AreaWeather } from "@/engine/weather/area";
import type { Backend } from "@/server/backend";
import { gatherArea } from "@/server/feeds/aviation/area";
import { createAviationFeeds, type AviationFeeds } from "@/server/feeds/aviation/feeds";
import { createModelFeeds } from "@/server/feeds/models/feeds";
import type { Scenario } from "@/server/standin/scenario";
import { standInBackend } from "@/server/standin/standIn";
import { UPSTREAMS } from "@/server/upstreams";

export interface StagedWeather {
  area(waypoints: readonly Position[]): Promise<Feed<AreaWeather>>;
  tripWeather(waypoints: readonly Position[], airportIdents: readonly string[]): Promise<TripWeather>;
  close(): void;
}

/** The backend's own readers and selection over a scenario, with the clock stopped. */
export function stageWeather(scenario: Scenario, nowMs: number): StagedWeather {
  const start = (): Backend => standInBackend({ scenario, nowMs: () => nowMs }, { log: () => undefined });
  const backend = start();
  const aviation = createAviationFeeds(backend);
  const models = createModelFeeds(backend);
  const areas = new LRUCache<string, Feed<AreaWeather>>({ max: 500 });
  const notams = new Map<string, Feed<Notam[]>>();
  let notamFeeds: AviationFeeds = aviation;

  async function notamsFor(ident: string): Promise<Feed<Notam[]>> {
    if (!notams.has(ident)) {
      notams.set(ident, await notamFeeds.notams(ident));
      // On a stopped clock a backend's budget of requests never refills, so another one takes over.
      if (notams.size % (UPSTREAMS.nms.requestsPerMinute - 1) === 0)
        notamFeeds = createAviationFeeds(start());
    }
    return notams.get(ident)!;
  }

  async function area(waypoints: readonly Position[]): Promise<Feed<AreaWeather>> {
    const cells = tripCells(waypoints);
    let held = areas.get(cells.join());
    // An answer must not depend on how busy the machine is, so a feed that is still being read is waited for.
    while (!held || Object.values(held.data!).some(({ failure }) => failure === "timeout")) {
      held = { data: await gatherArea(aviation, models, cells), fetchedAt: toIso(nowMs), failure: null };
      areas.set(cells.join(), held);
    }
    return held;
  }

  return {
    area,
    async tripWeather(waypoints, airportIdents) {
      const byAirport: TripWeather["notams"] = {};
      for (const ident of airportIdents) byAirport[ident] = await notamsFor(ident);
      return toTripWeather(await area(waypoints), byAirport);
    },
    close: () => backend.close(),
  };
}
