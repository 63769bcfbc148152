import { DAY_MS, MINUTE_MS } from "@/engine/core/time";

const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];
const DAY = `(${WEEKDAYS.join("|")})`;
const DAYS = new RegExp(`^${DAY}(?:-${DAY})?$`);
const HOURS = /^([01]\d|2[0-4])([0-5]\d)-([01]\d|2[0-4])([0-5]\d)$/;
const DAY_MIN = DAY_MS / MINUTE_MS;
const WEEK_MIN = 7 * DAY_MIN;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** In minutes from Sunday 00:00 UTC. */
export interface WeeklySpan {
  startMin: number;
  lengthMin: number;
}

function daysBetween(first: string, last: string): number[] {
  const start = WEEKDAYS.indexOf(first);
  return Array.from({ length: ((WEEKDAYS.indexOf(last) - start + 7) % 7) + 1 }, (_, step) => start + step);
}

/** Reads weekdays and hours, such as "MON-FRI 1200-2200, SAT 1400-1800". Null for dates, sunrise and the rest. */
export function readSchedule(schedule: string): WeeklySpan[] | null {
  const words = schedule
    .toUpperCase()
    .replace(/\bH24\b/g, "0000-2400")
    .replace(/ ?- ?/g, "-")
    .split(/[\s,;.]+/)
    .filter((word) => word && word !== "AND" && word !== "EVERY" && word !== "UTC");
  const spans: WeeklySpan[] = [];
  let days: number[] = [];
  let daysHaveHours = false;
  for (const word of words) {
    const named = DAYS.exec(/^(?:DLY|DAILY)$/.test(word) ? "SUN-SAT" : word);
    const hours = HOURS.exec(word);
    if (named) {
      days = [...(daysHaveHours ? [] : days), ...daysBetween(named[1]!, named[2] ?? named[1]!)];
      daysHaveHours = false;
    } else if (hours) {
      const fromMin = Number(hours[1]) * 60 + Number(hours[2]);
      const toMin = Number(hours[3]) * 60 + Number(hours[4]);
      const lengthMin = toMin > fromMin ? toMin - fromMin : toMin - fromMin + DAY_MIN;
      for (const day of days.length > 0 ? days : daysBetween("SUN", "SAT"))
        spans.push({ startMin: day * DAY_MIN + fromMin, lengthMin });
      daysHaveHours = true;
    } else return null;
  }
  return daysHaveHours ? spans : null;
}

export function isScheduledAt(spans: WeeklySpan[], timeMs: number): boolean {
  const minute = Math.floor(timeMs / MINUTE_MS) + EPOCH_WEEKDAY * DAY_MIN;
  return spans.some(({ startMin, lengthMin }) => (minute - startMin) % WEEK_MIN <= lengthMin);
}
