import type { LonLat, Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import type { CellAlerts, StormAlert } from "@/engine/core/storms";

/** Outlines are simplified, so a place this near to one counts as inside it. */
const EDGE_SLACK_NM = 0.5;

interface AlertAtPlace extends StormAlert {
  /** False when its outline is missing and only its counties are known. */
  certain: boolean;
}

export interface PlaceWarnings {
  /** In effect or to come: warnings before watches, and the soonest to end first. */
  alerts: AlertAtPlace[];
  /** Above zero, an empty list does not mean that there are none. */
  unreadCount: number;
}

/** Null for a place that the National Weather Service does not warn. */
export function warningsAtPlace(cell: CellAlerts, place: Position, nowMs: number): PlaceWarnings | null {
  const covers = (ring: LonLat[]): boolean => distanceToRingNm(place, ring) <= EDGE_SLACK_NM;
  const alerts = cell.alerts
    .filter(({ validTo }) => Date.parse(validTo) > nowMs)
    .map((alert) => ({ ...alert, certain: alert.rings.some(covers) }))
    .filter(({ certain, roughRings }) => certain || roughRings.some(covers))
    .sort(
      (a, b) =>
        Number(a.kind === "watch") - Number(b.kind === "watch") ||
        Date.parse(a.validTo) - Date.parse(b.validTo),
    );
  return alerts.length > 0 || cell.servedRings.some(covers)
    ? { alerts, unreadCount: cell.unreadCount }
    : null;
}
