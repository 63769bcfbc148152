import { addDays, dateOrderOf, readDate, type CalendarDate, type DateContext } from "./dates";

export interface LogEntry {
  date: CalendarDate;
  /** The tail number, so that an entry outlives the aircraft's profile. */
  aircraftId: string;
  from: string;
  to: string;
  totalHr: number;
  picHr: number;
  nightHr: number;
  /** Actual instrument time. */
  ifrHr: number;
  landingsDay: number;
  landingsNight: number;
  remarks: string;
}

export type EntryField = keyof LogEntry;
export type TypedEntry = Record<EntryField, string>;

/** As the form and the exported file name them, in their order. */
export const FIELD_TITLES: TypedEntry = {
  date: "Date",
  aircraftId: "Aircraft",
  from: "From",
  to: "To",
  totalHr: "Total Time",
  picHr: "PIC",
  nightHr: "Night",
  ifrHr: "IFR",
  landingsDay: "Day Landings",
  landingsNight: "Night Landings",
  remarks: "Remarks",
};
export const ENTRY_FIELDS = Object.keys(FIELD_TITLES) as EntryField[];

const MAX_HOURS = 24;
const MAX_LANDINGS = 999;
const MAX_NAME_CHARS = 60;
const MAX_REMARKS_CHARS = 4000;

const NOTHING = /^(|-|–|—|n\/?a)$/i;
const DECIMAL_HOURS = /^(\d{1,6}(?:[.,]\d*)?|[.,]\d+) ?(?:h|hrs?|hours?)?$/i;
/** A spreadsheet takes 0:24 for a time of day, and may save it as 12:24:00 AM. */
const CLOCK_HOURS = /^(\d{0,3}) ?[:+h] ?([0-5]\d)(?::([0-5]\d))?\s?(am|pm|m|min)?$/i;

/** A colon means minutes; a point or comma means decimal hours. Blank is 0, and anything else NaN. */
export function readHours(typed: string): number {
  const text = typed.trim();
  if (NOTHING.test(text)) return 0;
  let hours = Number(DECIMAL_HOURS.exec(text)?.[1]?.replace(",", "."));
  const clock = Number.isNaN(hours) ? CLOCK_HOURS.exec(text) : null;
  if (clock) {
    const half = clock[4]?.toLowerCase();
    const whole =
      half === "am" || half === "pm" ? (Number(clock[1]) % 12) + (half === "pm" ? 12 : 0) : Number(clock[1]);
    hours = whole + Number(clock[2]) / 60 + Number(clock[3] ?? 0) / 3600;
  }
  return Math.round(hours * 10_000) / 10_000;
}

/** Blank is 0, and anything but a whole number NaN. */
export function readCount(typed: string): number {
  const text = typed.trim();
  return NOTHING.test(text) ? 0 : Number(/^(\d{1,6})(?:[.,]00?)?$/.exec(text)?.[1]);
}

function dateProblem(typed: string, { order }: DateContext): string {
  if (!order && dateOrderOf(typed) === "ambiguous")
    return "Day or month first? Write it as 2026-10-03 or Oct 3, 2026.";
  if (/^\s*\d{5}\s*$/.test(typed)) return "This is a spreadsheet's day number. Format it as a date.";
  return `Enter a real date${order ? `, ${order.replace("-", " ")}, or` : ", such as"} 2026-10-03.`;
}

/** The logbook's rules, for the form and for files alike. The entry holds only while there is no problem. */
export function readEntry(
  typed: TypedEntry,
  context: DateContext,
): { entry: LogEntry; problems: Partial<TypedEntry> } {
  const entry: LogEntry = {
    date: readDate(typed.date, context) ?? "",
    aircraftId: typed.aircraftId.trim().toUpperCase(),
    from: typed.from.trim().toUpperCase(),
    to: typed.to.trim().toUpperCase(),
    totalHr: readHours(typed.totalHr),
    picHr: readHours(typed.picHr),
    nightHr: readHours(typed.nightHr),
    ifrHr: readHours(typed.ifrHr),
    landingsDay: readCount(typed.landingsDay),
    landingsNight: readCount(typed.landingsNight),
    remarks: typed.remarks.trim(),
  };
  const problems: Partial<TypedEntry> = {};
  if (!entry.date) problems.date = dateProblem(typed.date, context);
  for (const field of ["aircraftId", "from", "to"] as const) {
    if (entry[field].length > MAX_NAME_CHARS) problems[field] = `Use at most ${MAX_NAME_CHARS} characters.`;
  }
  for (const field of ["totalHr", "picHr", "nightHr", "ifrHr"] as const) {
    if (!(entry[field] <= MAX_HOURS)) problems[field] = `Enter 0 to ${MAX_HOURS} hours, as 1.5 or 1:30.`;
    else if (entry[field] > entry.totalHr) problems[field] = "This cannot exceed the total time.";
  }
  for (const field of ["landingsDay", "landingsNight"] as const) {
    if (!(entry[field] <= MAX_LANDINGS)) problems[field] = `Enter a whole number, 0 to ${MAX_LANDINGS}.`;
  }
  if (entry.remarks.length > MAX_REMARKS_CHARS) problems.remarks = "Use at most 4,000 characters.";
  return { entry, problems };
}

/** What is allowed but probably a slip. Tomorrow is not: it may be today's Zulu date. */
export function entryDoubt(entry: LogEntry, today: CalendarDate): string | null {
  if (entry.date > today && entry.date > addDays(today, 1)) return `${entry.date} is in the future.`;
  if (entry.landingsNight > 0 && entry.nightHr === 0) return "It has night landings but no night time.";
  if (entry.remarks.includes("\uFFFD")) return "Some letters could not be read. Save the file as CSV UTF-8.";
  return null;
}

export function toTypedEntry(entry: Partial<LogEntry>): TypedEntry {
  const typed = ENTRY_FIELDS.map((field) => [
    field,
    String(field === "totalHr" ? (entry[field] ?? "") : entry[field] || ""),
  ]);
  return Object.fromEntries(typed) as TypedEntry;
}
