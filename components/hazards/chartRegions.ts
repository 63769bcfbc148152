import type { ChartChoice } from "@/engine/core/aviation";
import type { Position } from "@/engine/core/geometry";
import { withinRadius } from "@/engine/weather/nearby";

const REGION_RADIUS_NM = 600;

/** Each with the rough middle of its picture. */
const REGIONS: (Position & { value: ChartChoice["region"]; title: string })[] = [
  { value: "ne", title: "Northeast", lat: 43, lon: -74 },
  { value: "e", title: "East", lat: 37.5, lon: -81 },
  { value: "se", title: "Southeast", lat: 30, lon: -84 },
  { value: "nc", title: "North Central", lat: 45, lon: -95 },
  { value: "c", title: "Central", lat: 38.5, lon: -96 },
  { value: "sc", title: "South Central", lat: 31.5, lon: -97 },
  { value: "nw", title: "Northwest", lat: 45.5, lon: -116 },
  { value: "w", title: "West", lat: 39.5, lon: -115 },
  { value: "sw", title: "Southwest", lat: 34, lon: -113 },
];

export const REGION_CHOICES = [{ value: "us", title: "Lower 48" } as const, ...REGIONS];

export function regionAround(place: Position | null): ChartChoice["region"] {
  return (place && withinRadius(REGIONS, place, REGION_RADIUS_NM)[0]?.value) ?? "us";
}
