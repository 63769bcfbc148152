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

/** The trip flown the other way. A stop's settings stay with its airport, and a leg's with its two ends. */
export function reverseTrip<T extends Trip>(trip: T): T {
  if (trip.waypoints.length < 2) return trip;
  const reversed = [...trip.waypoints].reverse();
  return { ...trip, waypoints: reversed.map((point, index) => withLegSettings(point, reversed[index + 1])) };
}
