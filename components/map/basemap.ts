import { MAP_PACK_STEPS, nearestRepeat } from "@/engine/core/mercator";
import { TYPE_SIZES } from "@/theme/sizes";
import { toWindow, type MapWindow } from "./camera";

interface MapPack {
  /** Each is left, top, width and height, then the steps from that corner to each point in turn. */
  outlines: number[][];
  towns: [name: string, x: number, y: number][];
}

// Required, not imported: the pack is generated, and too large for the compiler to infer a type from.
const pack = require("@/assets/data/map.json") as MapPack;

const SHORTEST_STROKE_PT = 2;
const LETTER_WIDTH_PT = TYPE_SIZES.caption.fontSize * 0.62;
export const LABEL_GAP_PT = 7;

export interface Label {
  text: string;
  x: number;
  y: number;
}

/** Coasts and borders as SVG path data. */
export function outlinePath(window: MapWindow): string {
  const ptPerStep = window.worldPt / MAP_PACK_STEPS;
  const parts: string[] = [];
  for (const piece of pack.outlines) {
    const widthPt = piece[2]! * ptPerStep;
    const heightPt = piece[3]! * ptPerStep;
    let y = (piece[1]! / MAP_PACK_STEPS - window.y) * window.worldPt + window.height / 2;
    if (y > window.height || y + heightPt < 0 || widthPt + heightPt < SHORTEST_STROKE_PT) continue;
    let x =
      (nearestRepeat(piece[0]! / MAP_PACK_STEPS, window.x) - window.x) * window.worldPt + window.width / 2;
    if (x > window.width || x + widthPt < 0) continue;
    let drawnX = Infinity;
    let drawnY = Infinity;
    for (let index = 4; index < piece.length; index += 2) {
      x += piece[index]! * ptPerStep;
      y += piece[index + 1]! * ptPerStep;
      const isLast = index === piece.length - 2;
      if (!isLast && Math.abs(x - drawnX) + Math.abs(y - drawnY) < SHORTEST_STROKE_PT) continue;
      parts.push(`${index === 4 ? "M" : "L"}${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`);
      drawnX = x;
      drawnY = y;
    }
  }
  return parts.join("");
}

/** The towns in the window, largest first. */
export function townsInWindow(window: MapWindow, most: number): Label[] {
  const reach = (window.height / 2 / window.worldPt) * MAP_PACK_STEPS;
  const middleY = window.y * MAP_PACK_STEPS;
  const labels: Label[] = [];
  for (const town of pack.towns) {
    if (Math.abs(town[2] - middleY) > reach) continue;
    const [x, y] = toWindow(window, [
      nearestRepeat(town[1] / MAP_PACK_STEPS, window.x),
      town[2] / MAP_PACK_STEPS,
    ]);
    if (x >= 0 && x <= window.width && labels.push({ text: town[0], x, y }) >= most) break;
  }
  return labels;
}

export function labelEnd({ x, text }: Label): number {
  return x + LABEL_GAP_PT + text.length * LETTER_WIDTH_PT;
}

/** The candidates that stay `clearancePt` clear of the labels already placed, and of each other. */
export function placeLabels<T extends Label>(
  candidates: readonly T[],
  placed: readonly Label[],
  clearancePt: number,
): T[] {
  const taken = [...placed];
  const end = (label: Label): number => labelEnd(label) + clearancePt;
  return candidates.filter((label) => {
    const isClear = taken.every(
      (other) =>
        Math.abs(other.y - label.y) >= TYPE_SIZES.caption.fontSize + clearancePt ||
        other.x >= end(label) ||
        label.x >= end(other),
    );
    if (isClear) taken.push(label);
    return isClear;
  });
}
