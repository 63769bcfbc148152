import { twoDigits } from "@/engine/core/wording";

/** A day as "2026-10-03", in no time zone. */
export type CalendarDate = string;
export type DateOrder = "month-first" | "day-first";

export interface DateContext {
  /** Settles the century of a two-digit year. */
  today: CalendarDate;
  order: DateOrder | null;
}

const MONTHS = "january february march april may june july august september october november december".split(
  " ",
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d\d|\d{4})$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d\d|\d{4})$/;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d\d|\d{4})$/;
const LONGEST_DATE = 60;

function dateOnly(typed: string): string {
  return typed
    .slice(0, LONGEST_DATE)
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(WEEKDAY, "")
    .replace(TIME_OF_DAY, "");
}

function monthNumber(name: string): number {
  return MONTHS.findIndex((month) => month.startsWith(name)) + 1;
}

function toDate(yearText: string, month: number, day: number, today: CalendarDate): CalendarDate | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year > Number(today.slice(0, 4)) + 1 ? 1900 : 2000;
  const exists =
    month >= 1 && month <= 12 && day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return exists && year >= 1900 && year < 2200 ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : null;
}

/** What a date such as 25/11/26 says of its order; null when it says nothing and needs nothing. */
export function dateOrderOf(typed: string): DateOrder | "ambiguous" | null {
  const parts = YEAR_LAST.exec(dateOnly(typed));
  if (!parts) return null;
  const [first, second] = [Number(parts[1]), Number(parts[3])];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  return first > 12 ? "day-first" : second > 12 ? "month-first" : "ambiguous";
}

/** Null for what is not a date, or is ambiguous with no order given. */
export function readDate(typed: string, { today, order }: DateContext): CalendarDate | null {
  const text = dateOnly(typed);
  let parts = YEAR_FIRST.exec(text);
  if (parts) return toDate(parts[1]!, Number(parts[2] ?? parts[4]), Number(parts[3] ?? parts[5]), today);
  if ((parts = DAY_THEN_NAME.exec(text)))
    return toDate(parts[3]!, monthNumber(parts[2]!), Number(parts[1]), today);
  if ((parts = NAME_THEN_DAY.exec(text)))
    return toDate(parts[3]!, monthNumber(parts[1]!), Number(parts[2]), today);
  parts = YEAR_LAST.exec(text);
  const chosen = order ?? dateOrderOf(text);
  if (!parts || chosen === "ambiguous") return null;
  const [month, day] = chosen === "day-first" ? [parts[3], parts[1]] : [parts[1], parts[3]];
  return toDate(parts[4]!, Number(month), Number(day), today);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  const moved = new Date(`${date}T00:00:00Z`);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}
