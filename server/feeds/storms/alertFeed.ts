import { setTimeout as pause } from "node:timers/promises";
import { mapFeed, type Feed } from "@/engine/core/feed";
import type { StormAlert } from "@/engine/core/storms";
import type { Backend } from "@/server/backend";
import { sharedFeed } from "@/server/cache/sharedFeed";
import { countyBox } from "./counties";
import { readNwsAlerts, type NwsAlert, type NwsAlerts } from "./nwsAlerts";
import { createZoneOutlines, type ZoneOutlines } from "./zoneOutlines";

const REFRESH_MS = 30_000;
const OUTLINE_WAIT_MS = 2_000;

export interface PlacedAlert extends NwsAlert, StormAlert {
  /** "pending" while an outline has yet to be asked for, and "failed" once all have been and some are lacking. */
  outlines: "whole" | "pending" | "failed";
}

export interface PlacedAlerts extends NwsAlerts {
  alerts: PlacedAlert[];
}

/** The same `Feed` object is returned until the list or an outline changes. */
export type AlertFeed = () => Promise<Feed<PlacedAlerts>>;

export function placeAlert(alert: NwsAlert, zones: Pick<ZoneOutlines, "get">): PlacedAlert {
  const found = alert.zoneKeys.map(zones.get);
  const outlines = found.includes(undefined) ? "pending" : found.includes("failed") ? "failed" : "whole";
  return {
    ...alert,
    outlines,
    rings: [...alert.polygons, ...found.flatMap((rings) => (Array.isArray(rings) ? rings : []))],
    roughRings: outlines === "whole" ? [] : alert.counties.flatMap(countyBox),
  };
}

/** The national list, read once for everyone, with each zone's outline filled in as it arrives. */
export function createAlertFeed(backend: Backend): AlertFeed {
  const zones = createZoneOutlines(backend);
  const list = sharedFeed(backend, {
    name: "warnings",
    refreshMs: REFRESH_MS,
    load: async () =>
      readNwsAlerts((await backend.ask("nws", "/alerts/active?status=actual")).toString(), backend.nowMs()),
  });
  let latest: { from: Feed<NwsAlerts>; version: number; feed: Feed<PlacedAlerts> } | undefined;
  let loading: { from: Feed<NwsAlerts>; startedAtMs: number; done: Promise<unknown> } | undefined;

  function loadOutlines(from: Feed<NwsAlerts>): Promise<unknown> {
    if (loading?.from !== from || backend.nowMs() - loading.startedAtMs >= REFRESH_MS) {
      const mostUrgentFirst = [...(from.data?.alerts ?? [])].sort(
        (a, b) => Number(b.convective) - Number(a.convective) || b.rank - a.rank,
      );
      const loaded = zones.load(mostUrgentFirst.flatMap(({ zoneKeys }) => zoneKeys));
      const done = Promise.race([loaded, pause(OUTLINE_WAIT_MS, null, { ref: false })]);
      loading = { from, startedAtMs: backend.nowMs(), done };
    }
    return loading.done;
  }

  return async () => {
    const from = await list();
    await loadOutlines(from);
    if (latest?.from !== from || latest.version !== zones.version()) {
      const feed = mapFeed(from, (data) => ({
        ...data,
        alerts: data.alerts.map((alert) => placeAlert(alert, zones)),
      }));
      latest = { from, version: zones.version(), feed };
    }
    return latest.feed;
  };
}
