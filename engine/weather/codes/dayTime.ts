import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/engine/core/time";

/** A report may name a day a little after its reference time. Any later day is last month's. */
const MOST_AHEAD_MS = 3 * DAY_MS;

export const twoDigitsAt = (text: string, start: number): number =>
  (text.charCodeAt(start) - 48) * 10 + text.charCodeAt(start + 1) - 48;

/** Reports give no month or year. Hour 24 is the end of its day. Null for a time that cannot exist. */
export function dayTimeMs(day: number, hour: number, minute: number, referenceMs: number): number | null {
  if (day < 1 || day > 31 || minute > 59 || hour * 60 + minute > 24 * 60) return null;
  let dayMs = Math.floor((referenceMs + MOST_AHEAD_MS) / DAY_MS) * DAY_MS;
  let dayOfMonth = new Date(dayMs).getUTCDate();
  while (dayOfMonth < day) {
    dayMs -= dayOfMonth * DAY_MS;
    dayOfMonth = new Date(dayMs).getUTCDate();
  }
  const timeMs = dayMs - (dayOfMonth - day) * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** From the six digits of day, hour and minute that begin at `start`. */
export function stampMs(group: string, start: number, referenceMs: number): number | null {
  return dayTimeMs(
    twoDigitsAt(group, start),
    twoDigitsAt(group, start + 2),
    twoDigitsAt(group, start + 4),
    referenceMs,
  );
}
