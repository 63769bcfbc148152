import { distanceNm, positionAlong, type LonLat, type Position } from "@/engine/core/geometry";
import { toWorldPath } from "@/engine/core/mercator";
import { distanceToRingNm } from "@/engine/core/polygons";
import { RADAR_REGION_NAMES, type RadarRegion, type StormMotion } from "@/engine/core/storms";
import { minutesSince } from "@/engine/core/time";

export const RADAR_TILE_PX = 512;
/** The finest is about as fine as the mosaic. So few levels keep the number of tiles small and fixed. */
export const RADAR_ZOOMS = { coarsest: 2, finest: 6 };

export interface RadarTile {
  zoom: number;
  column: number;
  row: number;
}

/** Weakest first. `day` is close to the mosaic's own color for the level, and `nightRed` replaces it. */
export const ECHO_LEVELS = [
  { name: "Light", day: [90, 170, 215], nightRed: 56 },
  { name: "Moderate", day: [20, 180, 30], nightRed: 96 },
  { name: "Heavy", day: [255, 210, 0], nightRed: 148 },
  { name: "Intense", day: [230, 0, 0], nightRed: 204 },
  { name: "Extreme", day: [240, 60, 240], nightRed: 255 },
] as const;

const USEFUL_RANGE_NM = 125;
const OLDEST_MOTION_MIN = 30;
const SAME_STORM_NM = 12;

function circle(lat: number, lon: number): LonLat[] {
  return Array.from({ length: 36 }, (_, step) => {
    const edge = positionAlong({ lat, lon }, step * 10, USEFUL_RANGE_NM);
    return [edge.lon, edge.lat];
  });
}

// prettier-ignore
const LOWER_48: LonLat[] = [
  [-126, 49.5], [-95, 49.5], [-89, 48.8], [-84, 47.3], [-81.5, 44.3], [-76.5, 44.8], [-71.5, 45.8],
  [-69, 47.8], [-66.3, 47.3], [-66, 44], [-68.5, 40.5], [-72.5, 39.3], [-74, 35], [-79, 31], [-78.6, 26],
  [-80, 23.7], [-83, 23.7], [-84.5, 28], [-89, 28], [-95, 27.5], [-96, 25], [-99.5, 25.7], [-101.5, 28.6],
  [-104, 28.7], [-107, 31], [-111.5, 30.8], [-118.3, 31.6], [-121.8, 33.5], [-125.8, 40],
];

/**
 * Roughly where each mosaic has radars looking. Its pictures are as transparent beyond their reach as
 * under a clear sky, so the reach has to be drawn separately.
 */
export const RADAR_COVERAGE: Record<RadarRegion, LonLat[][]> = {
  conus: [LOWER_48],
  alaska: [
    circle(60.79, -161.88),
    circle(56.85, -135.53),
    circle(64.51, -165.29),
    circle(60.73, -151.35),
    circle(59.46, -146.3),
    circle(58.68, -156.63),
    circle(65.04, -147.5),
  ],
  hawaii: [circle(21.89, -159.55), circle(21.13, -157.18), circle(20.13, -155.78), circle(19.1, -155.57)],
  carib: [circle(18.12, -66.08)],
  guam: [circle(13.46, 144.81)],
};

export function hasRadarCoverage(position: Position): boolean {
  return RADAR_COVERAGE[nearestRadarRegion(position)].some((ring) => distanceToRingNm(position, ring) === 0);
}

export function nearestRadarRegion(position: Position): RadarRegion {
  // Inside a ring on a flat chart can also mean on the far side of the globe from it.
  const awayNm = (ring: LonLat[]): number => {
    const cornerNm = Math.min(...ring.map(([lon, lat]) => distanceNm(position, { lat, lon })));
    return cornerNm > 1_000 ? cornerNm : distanceToRingNm(position, ring);
  };
  const distances = RADAR_REGION_NAMES.map((region) => Math.min(...RADAR_COVERAGE[region].map(awayNm)));
  return RADAR_REGION_NAMES[distances.indexOf(Math.min(...distances))] ?? "conus";
}

/** Every tile that a region's coverage needs at one zoom. No other tile is served. */
export function radarTiles(region: RadarRegion, zoom: number): RadarTile[] {
  const points = toWorldPath(RADAR_COVERAGE[region].flat().map(([lon, lat]) => ({ lat, lon })));
  const span = (axis: 0 | 1): number[] => {
    const indexes = points.map((point) => Math.floor(point[axis] * 2 ** zoom));
    const first = Math.min(...indexes);
    return Array.from({ length: Math.max(...indexes) - first + 1 }, (_, offset) => first + offset);
  };
  return span(1).flatMap((row) => span(0).map((column) => ({ zoom, column, row })));
}

/** Recent motions. A storm that a radar tracks and a warning also describes is given once. */
export function currentMotions(tracked: StormMotion[], warned: StormMotion[], nowMs: number): StormMotion[] {
  const isRecent = ({ observedAt }: StormMotion): boolean =>
    minutesSince(observedAt, nowMs) <= OLDEST_MOTION_MIN;
  const cells = tracked.filter(isRecent);
  const isTracked = (storm: StormMotion): boolean =>
    cells.some((cell) => cell.towardDeg !== null && distanceNm(cell, storm) <= SAME_STORM_NM);
  return [...cells, ...warned.filter((storm) => isRecent(storm) && !isTracked(storm))];
}
