import type { AdvisoryList } from "@/engine/core/advisories";
import { cellOf } from "@/engine/core/cells";
import type { Position } from "@/engine/core/geometry";
import type { CellAlerts, RadarRegion, StormAlertList, StormMotion } from "@/engine/core/storms";
import { MINUTE_MS, type IsoTime } from "@/engine/core/time";
import type { RadarTile } from "@/engine/weather/radar";
import { advisoryList } from "@/schemas/replies/advisories";
import { cellAlerts, radarFrames, stormAlertList, stormMotions } from "@/schemas/replies/storms";
import { apiUrl } from "./connection";
import type { FeedQuery } from "./request";

export function getCellAlerts(position: Position): FeedQuery<CellAlerts> {
  return {
    path: `/storms/cell-alerts?cell=${cellOf(position)}`,
    schema: cellAlerts,
    refreshMs: MINUTE_MS / 2,
  };
}

/** The whole country's, with coarser outlines. */
export function getMapAlerts(): FeedQuery<StormAlertList> {
  return { path: "/storms/alerts", schema: stormAlertList, refreshMs: MINUTE_MS };
}

/** A warning or watch with its text, or the updates that replaced it. Empty once it is over. */
export function getAlertText(id: string): FeedQuery<AdvisoryList> {
  return { path: `/storms/alerts/${encodeURIComponent(id)}`, schema: advisoryList, refreshMs: MINUTE_MS / 2 };
}

/** The storms that warnings and statements describe, across the country. */
export function getWarnedMotions(): FeedQuery<StormMotion[]> {
  return { path: "/storms/motions", schema: stormMotions, refreshMs: MINUTE_MS };
}

/** The cells that one radar near the position is tracking. */
export function getStormTracks(position: Position): FeedQuery<StormMotion[]> {
  return { path: `/storms/tracks?cell=${cellOf(position)}`, schema: stormMotions, refreshMs: 2 * MINUTE_MS };
}

export function getRadarFrames(region: RadarRegion): FeedQuery<IsoTime[]> {
  return { path: `/storms/radar/${region}`, schema: radarFrames, refreshMs: MINUTE_MS };
}

export function radarTileUrl(
  region: RadarRegion,
  time: IsoTime,
  { zoom, column, row }: RadarTile,
  night: boolean,
): string {
  return apiUrl(
    `/storms/radar/${region}/${Date.parse(time)}/${zoom}/${column}/${row}/${night ? "night" : "day"}.png`,
  );
}
