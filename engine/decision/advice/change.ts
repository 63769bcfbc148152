import type { Fix } from "@/engine/core/assessment";
import type { Trip, Waypoint } from "@/engine/core/trips";

/** A trip after one or more changes, each told as a lower-case instruction. */
export interface Change {
  kind: Fix["kind"];
  words: string[];
  trip: Trip;
}

export function followedBy(first: Change | null, second: Change | null): Change | null {
  if (!first || !second) return first ?? second;
  // Fuel bought at a new fuel stop is part of making that stop.
  const kind = first.kind === "fuel-stop" && second.kind === "fuel" ? first.kind : "several";
  return { kind, words: first.words.concat(second.words), trip: second.trip };
}

export function withWaypoint(trip: Trip, index: number, settings: Partial<Waypoint>): Trip {
  return {
    ...trip,
    waypoints: trip.waypoints.map((point, at) => (at === index ? { ...point, ...settings } : point)),
  };
}

export function listText(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}` : items.join();
}
