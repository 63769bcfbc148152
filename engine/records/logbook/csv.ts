import Papa from "papaparse";
import { numberText } from "@/engine/core/wording";
import { absentFields, findColumns, FORMULA_LIKE, typedFromRow, type Columns } from "./columns";
import { dateOrderOf, type DateContext, type DateOrder } from "./dates";
import { ENTRY_FIELDS, entryDoubt, FIELD_TITLES, readEntry, type LogEntry, type TypedEntry } from "./entry";

export const MAX_LOGBOOK_ROWS = 50_000;
const MAX_LINES_BEFORE_HEADER = 2_000;
const MAX_HEADER_CHARS = 20_000;
const ROWS_AT_A_TIME = 100;
const DELIMITERS = [",", "\t", ";", "|"];

export interface RowNote {
  /** As a spreadsheet numbers it. */
  row: number;
  text: string;
}

export type LogbookFile =
  | { outcome: "unreadable"; reason: string }
  | { outcome: "needs-date-order"; example: string }
  | { outcome: "read"; entries: LogEntry[]; refused: RowNote[]; doubts: RowNote[]; absentFields: string[] };

interface Heading {
  titles: string[];
  columns: Columns;
  delimiter: string;
  row: number;
  /** Where the rows start in the text. */
  end: number;
}

interface FileRow {
  row: number;
  typed: TypedEntry;
  fault: string | null;
}

/** Banners, titles and ForeFlight's table of aircraft may come before it. */
function findHeading(text: string): Heading | null {
  let end = 0;
  for (const [index, line] of text.split("\n", MAX_LINES_BEFORE_HEADER).entries()) {
    end += line.length + 1;
    if (line.length > MAX_HEADER_CHARS || !/date/i.test(line)) continue;
    for (const delimiter of DELIMITERS) {
      const titles = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
      const columns = findColumns(titles);
      if (columns) return { titles, columns, delimiter, row: index + 1, end };
    }
  }
  return null;
}

function shapeFault(cells: string[], { titles, columns }: Heading): string | null {
  if (cells.slice(titles.length).some((cell) => cell.trim())) {
    return "It has more cells than the header. Put quotation marks around text that holds the separator.";
  }
  return cells.length <= columns.totalHr ? "It ends before its total time." : null;
}

function* readRows(text: string, heading: Heading): Generator<void, FileRow[] | "too-long"> {
  const { delimiter, columns, titles } = heading;
  const rows: FileRow[] = [];
  let row = heading.row;
  for (let start = heading.end; start < text.length;) {
    const options = { delimiter, newline: "\n", preview: ROWS_AT_A_TIME, fastMode: false } as const;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(start), options);
    data.forEach((cells, index) => {
      row += 1;
      if (cells.every((cell) => !cell.trim()) || cells[columns.date] === titles[columns.date]) return;
      const fault = errors.some((error) => error.row === index)
        ? "A quotation mark is not closed, so this row and any that it runs into cannot be read."
        : shapeFault(cells, heading);
      rows.push({ row, typed: typedFromRow(cells, columns), fault });
    });
    if (row - heading.row > MAX_LOGBOOK_ROWS) return "too-long";
    start = data.length < ROWS_AT_A_TIME ? text.length : start + meta.cursor;
    yield;
  }
  return rows;
}

/** One order for the whole file. Where its dates do not settle it, the answer is one that shows the doubt. */
function* settleDateOrder(rows: FileRow[]): Generator<void, { order: DateOrder | null; doubtful?: string }> {
  const examples = new Map<ReturnType<typeof dateOrderOf>, string>();
  for (const [index, { typed }] of rows.entries()) {
    examples.set(dateOrderOf(typed.date), typed.date.trim());
    if (index % ROWS_AT_A_TIME === 0) yield;
  }
  if (examples.has("day-first") === examples.has("month-first"))
    return { order: null, doubtful: examples.get("ambiguous") };
  return { order: examples.has("day-first") ? "day-first" : "month-first" };
}

function refusal(typed: TypedEntry, problems: Partial<TypedEntry>): string | null {
  const field = ENTRY_FIELDS.find((name) => problems[name]);
  return field ? `${FIELD_TITLES[field]} "${typed[field].trim().slice(0, 30)}": ${problems[field]}` : null;
}

/** Reads our own export, ForeFlight, MyFlightbook, LogTen and Garmin Pilot. It yields so that a screen stays alive. */
export function* readLogbookFile(
  fileText: string,
  { today, order }: DateContext,
): Generator<void, LogbookFile> {
  const text = fileText.replace(/\r\n?/g, "\n");
  const heading = findHeading(text);
  if (!heading) {
    const reason =
      'No row has both a "Date" and a "Total Time" column. Choose a logbook exported as CSV or tab-separated text.';
    return { outcome: "unreadable", reason };
  }
  const rows = yield* readRows(text, heading);
  if (rows === "too-long") {
    return {
      outcome: "unreadable",
      reason: `The file has over ${numberText(MAX_LOGBOOK_ROWS)} rows. Split it and import each part.`,
    };
  }
  const dates = order ? { order } : yield* settleDateOrder(rows);
  if (dates.doubtful) return { outcome: "needs-date-order", example: dates.doubtful };

  const entries: LogEntry[] = [];
  const refused: RowNote[] = [];
  const doubts: RowNote[] = [];
  for (const [index, { row, typed, fault }] of rows.entries()) {
    if (index % ROWS_AT_A_TIME === 0) yield;
    const { entry, problems } = readEntry(typed, { today, order: dates.order });
    const reason = fault ?? refusal(typed, problems);
    const doubt = reason ? null : entryDoubt(entry, today);
    if (reason) refused.push({ row, text: reason });
    else entries.push(entry);
    if (doubt) doubts.push({ row, text: doubt });
  }
  return { outcome: "read", entries, refused, doubts, absentFields: absentFields(heading.columns) };
}

/** With a byte-order mark, without which Excel misreads accents. */
export function* writeLogbookFile(entries: readonly LogEntry[]): Generator<void, string> {
  const options = { escapeFormulae: FORMULA_LIKE, quotes: (value: unknown) => typeof value === "string" };
  const parts = [Papa.BYTE_ORDER_MARK + Object.values(FIELD_TITLES).join()];
  for (let start = 0; start < entries.length; start += ROWS_AT_A_TIME) {
    const rows = entries
      .slice(start, start + ROWS_AT_A_TIME)
      .map((entry) => ENTRY_FIELDS.map((field) => entry[field]));
    parts.push(Papa.unparse(rows, options));
    yield;
  }
  return `${parts.join("\r\n")}\r\n`;
}
