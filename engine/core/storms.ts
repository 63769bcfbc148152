import type { LonLat, Position } from "./geometry";
import type { IsoTime } from "./time";

/** A warning or watch from the National Weather Service, without its text. */
export interface StormAlert {
  id: string;
  kind: "warning" | "watch";
  /** Such as "Tornado Warning". */
  title: string;
  validFrom: IsoTime;
  validTo: IsoTime;
  /** Its own polygon, or the outlines of the zones that it names. */
  rings: LonLat[][];
  /** Boxes around its counties, in place of outlines that could not be fetched. It may apply inside them. */
  roughRings: LonLat[][];
}

export interface StormAlertList {
  alerts: StormAlert[];
  /** Records that could not be read or placed. Above zero, the list is incomplete. */
  unreadCount: number;
}

export interface CellAlerts extends StormAlertList {
  /** Boxes around the cell's US counties. Outside them, the lack of an alert means nothing. */
  servedRings: LonLat[][];
}

export interface StormMotion extends Position {
  /** True. Null for a cell too new to have a track. */
  towardDeg: number | null;
  speedKt: number | null;
  observedAt: IsoTime;
}

export const RADAR_REGION_NAMES = ["conus", "alaska", "hawaii", "carib", "guam"] as const;
export type RadarRegion = (typeof RADAR_REGION_NAMES)[number];

export const PUSH_PLATFORMS = ["web", "ios", "android"] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const MAX_ALERT_RADIUS_MI = 50;
export const MAX_AREAS_PER_DEVICE = 20;
export const ANDROID_ALERT_CHANNEL = "warnings";
export const SAMPLE_ALERT_PREFIX = "Sample, not real: ";

/** All that a push carries. The app fetches the text by `id`. */
export interface PushMessage {
  id: string;
  title: string;
  body: string;
  sample: boolean;
}

/** To about a kilometer: an alert area is never held more finely, on the device's side or the backend's. */
export function coarsePosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
