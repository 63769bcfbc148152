import type { Advisory, AdvisoryList } from "@/engine/core/advisories";
import { CELL_DEG, cellCorner, type CellId } from "@/engine/core/cells";
import type { LonLat } from "@/engine/core/geometry";
import type { CellAlerts, StormAlert, StormAlertList } from "@/engine/core/storms";
import type { PlacedAlert, PlacedAlerts } from "./alertFeed";
import { countyBoxesIn } from "./counties";
import { boundsOverlap, ringBounds, simplifyRing } from "./rings";

const CELL_MARGIN_DEG = 0.05;
/** About 1.5 km: enough for a map of the whole country. */
const MAP_TOLERANCE_DEG = 0.015;

/** A zone's rings outlive many lists and requests, so what is worked out from one is kept with it. */
function perRing<T>(work: (ring: LonLat[]) => T): (ring: LonLat[]) => T {
  const results = new WeakMap<LonLat[], T>();
  return (ring) => results.get(ring) ?? results.set(ring, work(ring)).get(ring)!;
}

const coarseRing = perRing((ring) => simplifyRing(ring, MAP_TOLERANCE_DEG));
const boundsOf = perRing(ringBounds);

function withRings(alert: PlacedAlert, rings: LonLat[][], roughRings: LonLat[][]): StormAlert {
  const { id, kind, title, validFrom, validTo } = alert;
  return { id, kind, title, validFrom, validTo, rings, roughRings };
}

function mapRings({ polygons, rings }: PlacedAlert): LonLat[][] {
  if (polygons.length > 0) return polygons;
  const coarse = rings.map(coarseRing).filter((ring) => ring.length > 3);
  return coarse.length > 0 ? coarse : rings;
}

function toAdvisory(alert: PlacedAlert, polygon: LonLat[]): Advisory {
  const { id, kind, title, validFrom, validTo, text } = alert;
  const hazard = alert.convective ? "convective" : "other";
  return { id, kind, hazard, title, validFrom, validTo, baseFt: null, topFt: null, polygon, text };
}

/** With only the rings that touch the cell, at full detail. */
export function alertsInCell({ alerts, unreadCount }: PlacedAlerts, cell: CellId): CellAlerts {
  const { lat, lon } = cellCorner(cell);
  const reach = CELL_DEG + CELL_MARGIN_DEG;
  const bounds = {
    west: lon - CELL_MARGIN_DEG,
    east: lon + reach,
    south: lat - CELL_MARGIN_DEG,
    north: lat + reach,
  };
  const touches = (ring: LonLat[]): boolean => boundsOverlap(bounds, boundsOf(ring));
  const nowhere = alerts.filter(({ outlines, counties }) => outlines !== "whole" && counties.length === 0);
  return {
    alerts: alerts
      .map((alert) => withRings(alert, alert.rings.filter(touches), alert.roughRings.filter(touches)))
      .filter(({ rings, roughRings }) => rings.length + roughRings.length > 0),
    unreadCount: unreadCount + nowhere.length,
    servedRings: countyBoxesIn(bounds),
  };
}

export function alertsForMap({ alerts, unreadCount }: PlacedAlerts): StormAlertList {
  const drawn = alerts.map((alert) => withRings(alert, mapRings(alert), alert.roughRings));
  const undrawn = alerts.filter(
    ({ outlines, roughRings }) => outlines !== "whole" && roughRings.length === 0,
  );
  return { alerts: drawn, unreadCount: unreadCount + undrawn.length };
}

/** One advisory for each area of each alert. */
export function alertAdvisories(
  { alerts, unreadCount }: PlacedAlerts,
  kind: StormAlert["kind"],
): AdvisoryList {
  const ofKind = alerts.filter((alert) => alert.kind === kind);
  return {
    advisories: ofKind.flatMap((alert) =>
      mapRings(alert).map((ring, index) => ({
        ...toAdvisory(alert, ring),
        id: index ? `${alert.id}-${index}` : alert.id,
      })),
    ),
    coveredUntil: null,
    unreadCount: unreadCount + ofKind.filter(({ outlines }) => outlines !== "whole").length,
  };
}

/** The message with this id, or the updates that replaced it. Empty once the event is over. */
export function alertText({ alerts, unreadCount }: PlacedAlerts, id: string): AdvisoryList {
  const messageId = id.split("-", 2).join("-");
  const current = alerts.filter((alert) => alert.id === messageId);
  const found =
    current.length > 0 ? current : alerts.filter(({ earlierIds }) => earlierIds.includes(messageId));
  return {
    advisories: found.map((alert) => toAdvisory(alert, alert.polygons[0] ?? [])),
    coveredUntil: null,
    unreadCount: found.length > 0 ? 0 : unreadCount,
  };
}
