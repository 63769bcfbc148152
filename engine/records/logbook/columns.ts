import { ENTRY_FIELDS, FIELD_TITLES, readCount, type TypedEntry } from "./entry";

/**
 * The titles that ForeFlight, MyFlightbook, LogTen and Garmin Pilot use beside ours, best first. MyFlightbook's
 * "Aircraft ID" is an internal number, and ForeFlight's "IFR" is time under instrument rules, so both come late.
 */
const TITLES = {
  date: ["Date", "flight_flightDate", "Flight Date"],
  aircraftId: ["Tail Number", "Aircraft ID", "aircraft_aircraftID", "Registration", "Aircraft", "Tail"],
  from: ["From", "flight_from", "Departure"],
  to: ["To", "flight_to", "Destination", "Arrival"],
  totalHr: [
    "Total Time",
    "Total Flight Time",
    "flight_totalTime",
    "Total Duration",
    "Total",
    "Duration",
    "totalHr",
  ],
  picHr: ["PIC", "flight_pic", "PIC Duration", "PIC Time", "picHr"],
  nightHr: ["Night", "flight_night", "Night Duration", "Night Time", "nightHr"],
  ifrHr: [
    "Actual Instrument",
    "IMC",
    "flight_actualInstrument",
    "Actual Instrument Duration",
    "Actual Inst",
    "IFR",
    "ifrHr",
  ],
  landingsDay: ["Day Landings", "flight_dayLandings", "Day Ldg", "landingsDay"],
  landingsNight: [
    "Night Landings",
    "NightLandingsFullStop",
    "FS Night Landings",
    "flight_nightLandings",
    "Night Ldg",
    "landingsNight",
  ],
  remarks: ["PilotComments", "flight_remarks", "Comments", "Remarks", "Notes"],
  route: ["Route"],
  allLandings: ["AllLandings", "Landings"],
  dayFullStops: ["DayLandingsFullStop", "FS Day Landings"],
  newerDayFullStops: ["Landing Full-Stop Day"],
  newerNightFullStops: ["Landing Full-Stop Night"],
  dayTouchAndGoes: ["Landing Touch-and-Go Day"],
  nightTouchAndGoes: ["Landing Touch-and-Go Night"],
};

type Column = keyof typeof TITLES;
/** Where each column is in a row; -1 when the file lacks it. */
export type Columns = Record<Column, number>;

const plain = (title: string): string => title.toLowerCase().replace(/[^a-z0-9]/g, "");
const KNOWN = Object.entries(TITLES).map(([column, titles]) => [column, titles.map(plain)] as const);

/** Null unless the row is a logbook's header, with a date and a total time. */
export function findColumns(row: readonly string[]): Columns | null {
  const titles = row.map(plain);
  const positions = KNOWN.map(([column, known]) => [
    column,
    titles.indexOf(known.find((title) => titles.includes(title)) ?? "?"),
  ]);
  const columns = Object.fromEntries(positions) as Columns;
  return columns.date >= 0 && columns.totalHr >= 0 ? columns : null;
}

/** The titles of the fields that no column of the file fills. */
export function absentFields(columns: Columns): string[] {
  const standIns: Partial<Record<Column, Column[]>> = {
    from: ["route"],
    to: ["route"],
    landingsDay: ["allLandings", "dayFullStops", "newerDayFullStops"],
    landingsNight: ["newerNightFullStops"],
  };
  return ENTRY_FIELDS.filter((field) =>
    [field, ...(standIns[field] ?? [])].every((column) => columns[column] < 0),
  ).map((field) => FIELD_TITLES[field]);
}

const LANDING_COLUMNS = [
  "landingsDay",
  "allLandings",
  "dayFullStops",
  "newerDayFullStops",
  "dayTouchAndGoes",
] as const;
const NIGHT_LANDING_COLUMNS = ["landingsNight", "newerNightFullStops", "nightTouchAndGoes"] as const;

/** A cell that is not a count is passed on as it stands, so that the refusal can quote it. */
function landings(cell: (column: Column) => string): Pick<TypedEntry, "landingsDay" | "landingsNight"> {
  const count = (column: Column): number => readCount(cell(column));
  const all = count("allLandings");
  const night = all
    ? count("landingsNight")
    : Math.max(count("landingsNight"), count("newerNightFullStops")) + count("nightTouchAndGoes");
  const dayByKind = all
    ? count("dayFullStops")
    : Math.max(count("dayFullStops"), count("newerDayFullStops")) + count("dayTouchAndGoes");
  const day = Math.max(count("landingsDay"), dayByKind, all - (night || 0));
  const unreadable = (columns: readonly Column[]): string =>
    cell(columns.find((column) => Number.isNaN(count(column)))!);
  return {
    landingsDay: Number.isNaN(day) ? unreadable(LANDING_COLUMNS) : String(day),
    landingsNight: Number.isNaN(night) ? unreadable(NIGHT_LANDING_COLUMNS) : String(night),
  };
}

/** Text that a spreadsheet would run. The export puts an apostrophe before it, and the import takes that off. */
export const FORMULA_LIKE = /^'*[=+\-@\t\r]/;

export function typedFromRow(row: readonly string[], columns: Columns): TypedEntry {
  const cell = (column: Column): string => (columns[column] < 0 ? "" : (row[columns[column]] ?? ""));
  const text = (column: Column): string => {
    const written = cell(column).trim();
    return written.startsWith("'") && FORMULA_LIKE.test(written) ? written.slice(1) : written;
  };
  const route =
    columns.from < 0
      ? cell("route")
          .split(/[\s,;>→–-]+/)
          .filter(Boolean)
      : [];
  const { landingsDay, landingsNight } = landings(cell);
  return {
    date: cell("date"),
    aircraftId: text("aircraftId"),
    from: route[0] ?? text("from"),
    to: text("to") || (route[route.length - 1] ?? ""),
    totalHr: cell("totalHr"),
    picHr: cell("picHr"),
    nightHr: cell("nightHr"),
    ifrHr: cell("ifrHr"),
    landingsDay,
    landingsNight,
    // ForeFlight, known by its count of day full stops beside From, wraps some comments in an extra pair of quotes.
    remarks:
      columns.dayFullStops >= 0 && columns.from >= 0
        ? text("remarks").replace(/^"([^]*)"$/, "$1")
        : text("remarks"),
  };
}
