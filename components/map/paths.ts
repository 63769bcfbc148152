import { distanceNm, greatCirclePoints, type LonLat, type Position } from "@/engine/core/geometry";
import { nearestRepeat, toWorldPath, type WorldPoint } from "@/engine/core/mercator";
import { distanceToRingNm } from "@/engine/core/polygons";
import { boundsOf, positionAt, toWindow, type MapWindow } from "./camera";
import type { MapArea, MapLine } from "./shapes";

const GREAT_CIRCLE_STEP_NM = 100;
const ARROWHEAD_PT = 7;
/** A tap this near to an area counts, so that a thumb can hit a small one. */
const TAP_SLACK_PT = 12;

type WindowPoint = [x: number, y: number];

const projectedRings = new WeakMap<readonly LonLat[], ReturnType<typeof withBounds>>();

const pointText = ([x, y]: WindowPoint): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

function withBounds(points: WorldPoint[]): { points: WorldPoint[] } & ReturnType<typeof boundsOf> {
  return { points, ...boundsOf(points) };
}

function projectRing(ring: readonly LonLat[]): ReturnType<typeof withBounds> {
  if (!projectedRings.has(ring))
    projectedRings.set(ring, withBounds(toWorldPath(ring.map(([lon, lat]) => ({ lat, lon })))));
  return projectedRings.get(ring)!;
}

/** How many worlds east the shape's nearest repeat lies, or null when it is out of the window. */
function repeatInWindow(
  window: MapWindow,
  { left, top, right, bottom }: ReturnType<typeof boundsOf>,
): number | null {
  const middleX = (left + right) / 2;
  const nearX = nearestRepeat(middleX, window.x);
  const inWindow =
    Math.abs(nearX - window.x) * 2 <= right - left + window.width / window.worldPt &&
    Math.abs(top + bottom - 2 * window.y) <= bottom - top + window.height / window.worldPt;
  return inWindow ? nearX - middleX : null;
}

function placeInWindow(window: MapWindow, shape: ReturnType<typeof withBounds>): WindowPoint[] {
  const repeat = repeatInWindow(window, shape);
  return repeat === null ? [] : shape.points.map(([x, y]) => toWindow(window, [x + repeat, y]));
}

export function isRingInWindow(window: MapWindow, ring: readonly LonLat[]): boolean {
  return repeatInWindow(window, projectRing(ring)) !== null;
}

export function isPointInWindow(window: MapWindow, position: Position): boolean {
  return repeatInWindow(window, boundsOf(toWorldPath([position]))) !== null;
}

/** SVG path data; empty when the ring is out of the window. */
export function ringPath(window: MapWindow, ring: readonly LonLat[]): string {
  let path = "";
  let start: WindowPoint | null = null;
  let first: WindowPoint | null = null;
  for (const point of placeInWindow(window, projectRing(ring))) {
    const closed = start ?? first;
    if (closed && point[0] === closed[0] && point[1] === closed[1]) {
      if (start) path += "Z";
      start = null;
    } else {
      path += (start ? "L" : "M") + pointText(point);
      start ??= point;
      first ??= point;
    }
  }
  return start ? `${path}Z` : path;
}

export function linePath(window: MapWindow, { points, arrow }: MapLine): string {
  const along = points.flatMap((to, index) =>
    index === 0 ? [to] : greatCirclePoints(points[index - 1]!, to, GREAT_CIRCLE_STEP_NM).slice(1),
  );
  const placed = placeInWindow(window, withBounds(toWorldPath(along)));
  if (placed.length < 2) return "";
  const shaft = `M${placed.map(pointText).join("L")}`;
  if (!arrow) return shaft;
  const [[fromX, fromY], tip] = placed.slice(-2) as [WindowPoint, WindowPoint];
  const backward = Math.atan2(fromY - tip[1], fromX - tip[0]);
  const barb = (turn: number): string =>
    pointText([
      tip[0] + ARROWHEAD_PT * Math.cos(backward + turn),
      tip[1] + ARROWHEAD_PT * Math.sin(backward + turn),
    ]);
  return `${shaft}M${barb(-0.5)}L${pointText(tip)}L${barb(0.5)}`;
}

/** The area that a tap opens at a spot, given in points from the window's middle. */
export function areaAt(
  window: MapWindow,
  areas: readonly MapArea[],
  rightPt: number,
  downPt: number,
): MapArea | undefined {
  const spot = positionAt(window, rightPt, downPt);
  const slackNm = distanceNm(spot, positionAt(window, rightPt + TAP_SLACK_PT, downPt));
  return areas
    .filter(({ onPress, polygon }) => onPress && isRingInWindow(window, polygon))
    .map((area) => {
      const { left, top, right, bottom } = projectRing(area.polygon);
      const awayNm = distanceToRingNm(spot, area.polygon);
      const isSmall = Math.min(right - left, bottom - top) * window.worldPt < 4 * TAP_SLACK_PT;
      return { area, hit: awayNm <= (isSmall ? slackNm : 0), extent: (right - left) * (bottom - top) };
    })
    .filter(({ hit }) => hit)
    .sort((a, b) => Number(!a.area.urgent) - Number(!b.area.urgent) || a.extent - b.extent)[0]?.area;
}
