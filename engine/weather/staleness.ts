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

/** A part-time station drops out of the feed at night. Its last report stays, and grows stale. */
export function keepQuietStations<Report extends Pick<Metar, "stationId">>(
  latest: Report[],
  earlier: Report[],
): Report[] {
  const reporting = new Set(latest.map(({ stationId }) => stationId));
  return [...latest, ...earlier.filter(({ stationId }) => !reporting.has(stationId))];
}
