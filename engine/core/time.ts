/** An instant as ISO 8601 text in UTC, as records and replies hold it. */
export type IsoTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIso(timeMs: number): IsoTime {
  return new Date(timeMs).toISOString();
}

export function minutesSince(time: IsoTime, nowMs: number): number {
  return (nowMs - Date.parse(time)) / MINUTE_MS;
}
