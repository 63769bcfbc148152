import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type IsoTime } from "@/engine/core/time";
import { twoDigits } from "@/engine/core/wording";

/** A report may name a day a little after its reference time. Any later day is last month's. */
const MOST_AHEAD_MS = 3 * DAY_MS;
const LATEST_REFERENCE_MS = Date.UTC(9999, 0);
const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => twoDigits(value));

export const twoDigitsAt = (text: string, start: number): number =>
  (text.charCodeAt(start) - 48) * 10 + text.charCodeAt(start + 1) - 48;

/** Reports name the same few days over and over, and `Date` would be the slowest part of reading them. */
const dates = new Map<number, string>();

/** "2027-01-06T", from the number of days since 1970. */
function dateOf(dayNumber: number): string {
  let date = dates.get(dayNumber);
  if (!date) dates.set(dayNumber, (date = toIso(dayNumber * DAY_MS).slice(0, -"00:00:00.000Z".length)));
  return date;
}

function dayOfMonth(dayNumber: number): number {
  const date = dateOf(dayNumber);
  return twoDigitsAt(date, date.length - 3);
}

/** The same as `toIso`, for a whole minute. */
export function minuteToIso(timeMs: number): IsoTime {
  const dayNumber = Math.floor(timeMs / DAY_MS);
  const minutes = (timeMs - dayNumber * DAY_MS) / MINUTE_MS;
  return `${dateOf(dayNumber)}${TWO_DIGITS[Math.floor(minutes / 60)]}:${TWO_DIGITS[minutes % 60]}:00.000Z`;
}

/** Reports give no month or year. Hour 24 is the end of its day. Null for a time that cannot exist. */
export function dayTimeMs(day: number, hour: number, minute: number, referenceMs: number): number | null {
  if (day < 1 || day > 31 || minute > 59 || hour * 60 + minute > 24 * 60) return null;
  if (!(Math.abs(referenceMs) < LATEST_REFERENCE_MS)) return null;
  let dayNumber = Math.floor((referenceMs + MOST_AHEAD_MS) / DAY_MS);
  while (dayOfMonth(dayNumber) < day) dayNumber -= dayOfMonth(dayNumber);
  return (dayNumber - dayOfMonth(dayNumber) + day) * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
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
