import type { Trip, Waypoint } from "@/engine/core/trips";

const LEG_SETTINGS = ["cruiseAltFt", "rules", "windAloft", "highestTerrainFt"] as const;

/** The point with the settings of the leg that leaves `legStart`, or with none. */
export function withLegSettings(point: Waypoint, legStart: Waypoint | undefined): Waypoint {
  const changed = { ...point };
  for (const setting of LEG_SETTINGS) {
    if (legStart?.[setting] === undefined) delete changed[setting];
    else Object.assign(changed, { [setting]: legStart[setting] });
  }
  return changed;
}

/** A change of load at the first point would override the trip's own load, unseen. */
export function asDeparture({ loadsLb: _changeOfLoad, ...point }: Waypoint): Waypoint {
  return point;
}

/** The trip flown the other way. A stop's settings stay with its airport, and a leg's with its two ends. */
export function reverseTrip<T extends Trip>(trip: T): T {
  if (trip.waypoints.length < 2) return trip;
  const reversed = [...trip.waypoints]
    .reverse()
    .map((point, index) => (index === 0 ? asDeparture(point) : point));
  return { ...trip, waypoints: reversed.map((point, index) => withLegSettings(point, reversed[index + 1])) };
}
