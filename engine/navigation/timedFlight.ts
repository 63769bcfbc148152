import type { Position } from "@/engine/core/geometry";
import { HOUR_MS } from "@/engine/core/time";
import type { Waypoint } from "@/engine/core/trips";
import { isNight } from "./sun";

const TENTH_MS = HOUR_MS / 10;
const MOST_TENTHS = 240;

/** The stops on either side of a leg. A local flight has one waypoint, which is both. */
export function stopsAround(
  waypoints: readonly Waypoint[],
  legIndex: number,
): { from?: Waypoint; to?: Waypoint } {
  const last = waypoints.length - 1;
  return {
    from: waypoints.findLast(({ stop }, index) => index === 0 || (stop && index <= legIndex && index < last)),
    to: waypoints.find(({ stop }, index) => index === last || (stop && index > legIndex)),
  };
}

/** A timer's span as a logbook holds it: in tenths, with night as it fell at the place of landing. */
export function timedFigures(
  span: { startMs: number; stopMs: number },
  landedAt: Position | null | undefined,
): { totalHr: number; nightHr: number; landingsDay: number; landingsNight: number } {
  const tenths = Math.max(0, Math.round((span.stopMs - span.startMs) / TENTH_MS));
  const darkAt = (timeMs: number): number => (landedAt && isNight(landedAt, timeMs) ? 1 : 0);
  let nightTenths = 0;
  for (let tenth = 0; tenth < Math.min(tenths, MOST_TENTHS); tenth += 1) {
    nightTenths += darkAt(span.startMs + (tenth + 0.5) * TENTH_MS);
  }
  const landingsNight = darkAt(span.stopMs);
  return { totalHr: tenths / 10, nightHr: nightTenths / 10, landingsDay: 1 - landingsNight, landingsNight };
}
