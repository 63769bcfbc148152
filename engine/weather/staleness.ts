import type { Metar } from "@/engine/core/reports";
import { minutesSince } from "@/engine/core/time";

export const STALE_AFTER_MIN = 90;
/** Some stations date a report a little ahead. Further than this, one of the two clocks is wrong. */
const MOST_AHEAD_MIN = 60;

export function isStale({ observedAt }: Pick<Metar, "observedAt">, nowMs: number): boolean {
  if (observedAt === null) return true;
  const ageMin = minutesSince(observedAt, nowMs);
  return !(ageMin <= STALE_AFTER_MIN && ageMin >= -MOST_AHEAD_MIN);
}
