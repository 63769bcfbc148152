export interface Box {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export type Direction = "up" | "down" | "left" | "right";

/** Edges that meet often overlap by a rounding error. */
const SLACK_PX = 2;
/** Less than 1, so that a row with its only control off to one side is not skipped. */
const SIDEWAYS_WEIGHT = 0.1;

function distance(from: Box, to: Box, direction: Direction): number {
  const ahead = {
    up: from.top - to.bottom,
    down: to.top - from.bottom,
    left: from.left - to.right,
    right: to.left - from.right,
  }[direction];
  if (ahead < -SLACK_PX) return Infinity;
  if (direction === "left" || direction === "right") {
    const overlap = Math.min(from.bottom, to.bottom) - Math.max(from.top, to.top);
    return overlap > SLACK_PX ? ahead + Math.abs(to.top - from.top) * SIDEWAYS_WEIGHT : Infinity;
  }
  const aside = Math.max(0, to.left - from.right, from.left - to.right);
  return ahead + aside * SIDEWAYS_WEIGHT + Math.abs(to.left - from.left) / 1000;
}

/** Where an arrow key leads. Left and right stay within the row. */
export function nearest<Target extends { box: Box }>(
  from: Box,
  targets: Target[],
  direction: Direction,
): Target | undefined {
  return targets
    .map((target) => ({ target, away: distance(from, target.box, direction) }))
    .filter(({ away }) => away < Infinity)
    .sort((a, b) => a.away - b.away)[0]?.target;
}
