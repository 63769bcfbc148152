import { distanceNm } from "@/engine/core/geometry";
import {
  isStop,
  LOCAL_FLIGHT_MIN,
  stopsOf,
  type Loads,
  type Route,
  type Trip,
  type Waypoint,
} from "@/engine/core/trips";
import { asDeparture, reverseTrip, withLegSettings } from "@/engine/navigation/reverseTrip";

export const DEFAULT_GROUND_MIN = 30;
const SAME_PLACE_NM = 0.01;
const MOST_STOPS_NAMED = 5;

/** A route's name until the pilot gives it one: "KAMW to KALO", or each stop of a short day. */
export function automaticName(waypoints: readonly Waypoint[]): string {
  const stops = stopsOf(waypoints).map(({ ident }) => ident);
  if (stops.length < 2) return `${stops[0] ?? ""} Local`.trim();
  return stops.length > 2 && stops.length <= MOST_STOPS_NAMED
    ? stops.join(" ")
    : `${stops[0]} to ${stops.at(-1)}`;
}

/** The changed route, under a name that follows its points unless the pilot chose it. */
function renamed(before: Route, after: Route): Route {
  const automatic = before.name === "" || before.name === automaticName(before.waypoints);
  return automatic ? { ...after, name: automaticName(after.waypoints) } : after;
}

function isSamePoint(a: Waypoint | undefined, b: Waypoint | undefined): boolean {
  return a !== undefined && b !== undefined && a.ident === b.ident && distanceNm(a, b) < SAME_PLACE_NM;
}

/** An airport is landed at unless the pilot says otherwise. */
function withStopDefaults(point: Waypoint): Waypoint {
  if (point.kind !== "airport" || point.stop !== undefined) return point;
  return { ...point, stop: true, groundMin: point.groundMin ?? DEFAULT_GROUND_MIN };
}

/** A leg that was there before keeps its settings. A new leg never inherits another's terrain. */
function withSettingsFor(before: readonly Waypoint[], point: Waypoint, next: Waypoint | undefined): Waypoint {
  if (!next) return withLegSettings(point, undefined);
  const joins = (from: Waypoint, to: Waypoint) => (start: Waypoint, index: number) =>
    isSamePoint(start, from) && isSamePoint(before[index + 1], to);
  const sameWay = before.filter(joins(point, next));
  const sameLeg = sameWay.find((start) => start === point) ?? sameWay[0] ?? before.find(joins(next, point));
  return withLegSettings(point, sameLeg ?? { ...point, highestTerrainFt: undefined });
}

/** The route through these points instead. A point repeated at once counts once. */
export function withWaypoints(route: Route, points: readonly Waypoint[]): Route {
  const before = route.waypoints;
  const distinct = points.filter((point, index) => !isSamePoint(point, points[index - 1]));
  const waypoints = distinct.map((point, index) => {
    const wasFlownOver = before.includes(point) && !isStop(before, before.indexOf(point));
    const settled = withSettingsFor(before, point, distinct[index + 1]);
    const placed = index === 0 ? asDeparture(settled) : settled;
    return wasFlownOver ? placed : withStopDefaults(placed);
  });
  const local = waypoints.length === 1 ? { durationMin: route.durationMin ?? LOCAL_FLIGHT_MIN } : {};
  return renamed(route, { ...route, ...local, waypoints });
}

/** False when two visits to one point would follow each other, which would drop one of them. */
export function keepsEveryPoint(points: readonly Waypoint[]): boolean {
  return !points.some((point, index) => isSamePoint(point, points[index - 1]));
}

export function withPointChanged(route: Route, index: number, change: Partial<Waypoint>): Route {
  const waypoints = route.waypoints.map((point, at) => (at === index ? { ...point, ...change } : point));
  return renamed(route, { ...route, waypoints });
}

export function reversedRoute(route: Route): Route {
  return renamed(route, reverseTrip(route));
}

/** What is on board when the aircraft arrives at this point. */
export function loadsOnArrival({ waypoints, loadsLb }: Trip, index: number): Loads | undefined {
  const changes = waypoints.slice(1, index).filter((point) => point.stop && point.loadsLb);
  return changes.at(-1)?.loadsLb ?? loadsLb;
}

export function routeLengthNm(waypoints: readonly Waypoint[]): number {
  return waypoints.reduce(
    (sumNm, point, index) => sumNm + distanceNm(waypoints[index - 1] ?? point, point),
    0,
  );
}
