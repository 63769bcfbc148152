import { distanceNm, type Position } from "@/engine/core/geometry";
import { fromWorld, nearestRepeat, toWorld, toWorldPath, type WorldPoint } from "@/engine/core/mercator";

const SMALLEST_WORLD_PT = 1_200;
const LARGEST_WORLD_PT = 400_000;
/** A single point opens on some tens of miles. */
const LARGEST_FITTED_WORLD_PT = 120_000;
const FIT_MARGIN_PT = 44;
const LOWER_48: Position[] = [
  { lat: 48, lon: -120 },
  { lat: 27, lon: -72 },
];

export interface Camera {
  /** The world point at the middle. */
  x: number;
  y: number;
  /** The zoom, as the width of the whole world in points. */
  worldPt: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle of the world, and the size it is drawn at. */
export type MapWindow = Camera & Size;

export function fitCamera(positions: readonly Position[], { width, height }: Size): Camera {
  const points = toWorldPath(positions.length > 0 ? positions : LOWER_48);
  const { left, top, right, bottom } = boundsOf(points);
  const worldPt = Math.min(
    LARGEST_FITTED_WORLD_PT,
    Math.max(1, width - 2 * FIT_MARGIN_PT) / (right - left),
    Math.max(1, height - 2 * FIT_MARGIN_PT) / (bottom - top),
  );
  return { x: (left + right) / 2, y: (top + bottom) / 2, worldPt };
}

export function boundsOf(points: readonly WorldPoint[]): Record<"left" | "top" | "right" | "bottom", number> {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** After the map is dragged by so many points. */
export function panned(camera: Camera, rightPt: number, downPt: number): Camera {
  "worklet";
  const y = Math.max(0.05, Math.min(0.95, camera.y - downPt / camera.worldPt));
  return { x: camera.x - rightPt / camera.worldPt, y, worldPt: camera.worldPt };
}

/** Keeps in place the spot that is so many points from the middle. */
export function zoomed(camera: Camera, factor: number, rightPt: number, downPt: number): Camera {
  "worklet";
  const smallestPt = Math.min(camera.worldPt, SMALLEST_WORLD_PT);
  const worldPt = Math.max(smallestPt, Math.min(LARGEST_WORLD_PT, camera.worldPt * factor));
  const shift = 1 / camera.worldPt - 1 / worldPt;
  return { x: camera.x + rightPt * shift, y: camera.y + downPt * shift, worldPt };
}

/** Moves a picture that was drawn for one camera to where another would see it. */
export function shiftBetween(
  drawn: Camera,
  seen: Camera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  "worklet";
  return [
    { translateX: (drawn.x - seen.x) * seen.worldPt },
    { translateY: (drawn.y - seen.y) * seen.worldPt },
    { scale: seen.worldPt / drawn.worldPt },
  ];
}

export function toWindow(window: MapWindow, [x, y]: WorldPoint): [number, number] {
  return [
    (x - window.x) * window.worldPt + window.width / 2,
    (y - window.y) * window.worldPt + window.height / 2,
  ];
}

export function pointInWindow(window: MapWindow, position: Position): [number, number] {
  const [x, y] = toWorld(position);
  return toWindow(window, [nearestRepeat(x, window.x), y]);
}

/** The position that is so many points from the camera's middle. */
export function positionAt(camera: Camera, rightPt = 0, downPt = 0): Position {
  return fromWorld([camera.x + rightPt / camera.worldPt, camera.y + downPt / camera.worldPt]);
}

/** From the middle to a corner. */
export function windowRadiusNm(window: MapWindow): number {
  return distanceNm(positionAt(window), positionAt(window, window.width / 2, window.height / 2));
}
