import { wrap360 } from "@/engine/core/angles";
import type { Position } from "@/engine/core/geometry";

/** Whole degrees, edges included. Longitudes run east from 0 to 360, so Alaska is in one piece. */
export interface Region {
  name: string;
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Each is read when somebody first asks about it. */
export const REGIONS: Region[] = [
  { name: "lower 48 and Caribbean", south: 10, north: 54, west: 230, east: 302 },
  { name: "Alaska", south: 50, north: 72, west: 170, east: 250 },
  { name: "Hawaii", south: 16, north: 24, west: 196, east: 208 },
  { name: "Marianas", south: 12, north: 20, west: 142, east: 148 },
];

export function regionOf({ lat, lon }: Position): Region | undefined {
  const eastLon = wrap360(lon);
  return REGIONS.find(
    ({ south, north, west, east }) => lat >= south && lat <= north && eastLon >= west && eastLon <= east,
  );
}

/** Every whole degree of the region, row by row from the south-west. */
export function nodesOf({ south, north, west, east }: Omit<Region, "name">): Position[] {
  const columns = east - west + 1;
  return Array.from({ length: columns * (north - south + 1) }, (_, node) => ({
    lat: south + Math.floor(node / columns),
    lon: west + (node % columns),
  }));
}

/** A node's place in `nodesOf(region)`. */
export function nodeIndex({ south, west, east }: Region, { lat, lon }: Position): number {
  return (lat - south) * (east - west + 1) + wrap360(lon) - west;
}
