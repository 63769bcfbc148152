import { getPosition } from "suncalc";

import type { Position } from "@/engine/core/geometry";
import { MINUTE_MS } from "@/engine/core/time";

/** Civil twilight ends with the sun 6° down. suncalc adds 0.484° of refraction below the horizon. */
const NIGHT_BELOW_DEG = -6 + 0.484;
/** The earth's turn: the sun's height changes no faster anywhere. */
const MOST_DEG_PER_MS = 0.25 / MINUTE_MS;

export function sunHeightDeg({ lat, lon }: Position, timeMs: number): number {
  return getPosition(new Date(timeMs), lat, lon).altitude;
}

/** By the sun's height, so days with no sunset or no twilight need no case of their own. */
export function isNight(position: Position, timeMs: number): boolean {
  return sunHeightDeg(position, timeMs) < NIGHT_BELOW_DEG;
}

/** The first moment of night between two times, to the minute; null when it stays light. */
export function firstNightMs(position: Position, fromMs: number, toMs: number): number | null {
  for (let timeMs = fromMs; ;) {
    const heightDeg = sunHeightDeg(position, timeMs) - NIGHT_BELOW_DEG;
    if (heightDeg < 0) return timeMs;
    const lightUntilMs = timeMs + heightDeg / MOST_DEG_PER_MS;
    if (!(lightUntilMs < toMs)) return null;
    timeMs = Math.min(toMs, Math.max(lightUntilMs, timeMs + MINUTE_MS));
  }
}
