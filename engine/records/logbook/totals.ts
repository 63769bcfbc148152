import { addDays, type CalendarDate } from "./dates";
import type { LogEntry } from "./entry";

export type Totals = Pick<
  LogEntry,
  "totalHr" | "picHr" | "nightHr" | "ifrHr" | "landingsDay" | "landingsNight"
> & { flights: number };

/** Over every entry, or over the last so many days with today as one of them. Tomorrow may be today's Zulu date. */
export function logTotals(
  entries: readonly LogEntry[],
  today: CalendarDate,
  lastDays: number | null,
): Totals {
  const totals = { flights: 0, totalHr: 0, picHr: 0, nightHr: 0, ifrHr: 0, landingsDay: 0, landingsNight: 0 };
  const first = addDays(today, 1 - (lastDays ?? 0));
  const last = addDays(today, 1);
  for (const entry of entries) {
    if (lastDays !== null && (entry.date < first || entry.date > last)) continue;
    totals.flights += 1;
    totals.totalHr += entry.totalHr;
    totals.picHr += entry.picHr;
    totals.nightHr += entry.nightHr;
    totals.ifrHr += entry.ifrHr;
    totals.landingsDay += entry.landingsDay;
    totals.landingsNight += entry.landingsNight;
  }
  return totals;
}

/** Within a day, the one saved last comes first. Sorting month by month keeps a long logbook quick on a phone. */
export function newestFirst<Entry extends LogEntry & { updatedAt: string }>(
  entries: readonly Entry[],
): Entry[] {
  const months = new Map<string, Entry[]>();
  for (const entry of entries) {
    const month = entry.date.slice(0, 7);
    if (!months.get(month)?.push(entry)) months.set(month, [entry]);
  }
  const laterFirst = (a: Entry, b: Entry): number =>
    (a.date === b.date ? a.updatedAt < b.updatedAt : a.date < b.date) ? 1 : -1;
  return [...months.keys()]
    .sort()
    .reverse()
    .flatMap((month) => months.get(month)!.sort(laterFirst));
}
