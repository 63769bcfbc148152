import { readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import { inventedLogbook } from "@/tests/support/inventedLogbook";
import { MAX_LOGBOOK_ROWS, readLogbookFile, writeLogbookFile } from "./csv";
import { readEntry, toTypedEntry } from "./entry";
import { newEntries } from "./newEntries";

const today = "2027-01-06";
const fixture = (name) => readFileSync(`tests/fixtures/logbooks/logbook-${name}`, "utf8");
const FILES = ["foreflight.csv", "myflightbook.csv", "logten.txt", "garmin-pilot.csv"];
const EXPECTED = JSON.parse(fixture("expected.json")).map(({ tailNumber, ...entry }) => ({
  ...entry,
  aircraftId: tailNumber,
}));

function finish(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}
const read = (text, order = null) => finish(readLogbookFile(text, { today, order }));
const byDate = (entries) => [...entries].sort((a, b) => a.date.localeCompare(b.date));

const withCells =
  (change, options = {}) =>
  (rows) =>
    Papa.unparse(
      rows.map((row) => row.map(change)),
      options,
    );
const ISO_DATE = /^20(\d\d)-(\d\d)-(\d\d)$/;
const RESAVED = {
  "with a title and empty rows": (rows) => Papa.unparse([["My logbook, to date"], [], ...rows, [], ["", ""]]),
  "with old Mac line ends": (rows) => Papa.unparse(rows, { newline: "\r" }),
  "with padded, lower-case titles": withCells((cell) =>
    /^(Date|Total|flight_|PIC|Night$|N0)/.test(cell) ? ` ${cell.toLowerCase()} ` : cell,
  ),
  "by a US spreadsheet": withCells((cell) =>
    cell
      .replace(ISO_DATE, "$2/$3/$1")
      .replace(/^0:(\d\d)$/, "12:$1:00 AM")
      .replace(/^1:\d\d$/, "$&:00 AM"),
  ),
  "by a German spreadsheet": withCells(
    (cell) => cell.replace(ISO_DATE, "$3.$2.20$1").replace(/^(\d)\.(\d)$/, "$1,$2"),
    { delimiter: ";" },
  ),
  "with times after the dates": withCells(
    (cell) => cell.replace(ISO_DATE, "$& 00:00:00").replace(/^\d$/, "$&.0"),
    { delimiter: "\t" },
  ),
};

describe.each(FILES)("%s", (name) => {
  const cells = Papa.parse(fixture(name), { delimiter: name.endsWith(".txt") ? "\t" : "," }).data;

  test.each([["as exported", () => fixture(name)], ...Object.entries(RESAVED)])("%s", (_, resave) => {
    const { entries, ...rest } = read(resave(cells));
    expect(rest).toEqual({ outcome: "read", refused: [], doubts: [], absentFields: [] });
    expect(byDate(entries)).toEqual(EXPECTED);
  });
});

test("one date order holds for the whole file, and is asked for when nothing settles it", () => {
  const dates = (file) => file.entries.map(({ date }) => date);
  expect(dates(read("Date,Total\n03/11/26,1\n25/11/26,1"))).toEqual(["2026-11-03", "2026-11-25"]);
  expect(read("Date,Total\n03/11/26,1")).toEqual({ outcome: "needs-date-order", example: "03/11/26" });
  expect(read("Date,Total\n03/11/26,1\n25/11/26,1\n11/25/26,1").outcome).toBe("needs-date-order");
  expect(dates(read("Date,Total\n03/11/26,1", "month-first"))).toEqual(["2026-03-11"]);
});

test("day landings are the total less the night ones, and night landings without night time are doubted", () => {
  const file = read(
    "Date,Total Flight Time,Landings,FS Day Landings,FS Night Landings,Night\n2026-10-03,1,6,1,2,0.0",
  );
  expect(file.entries).toMatchObject([{ landingsDay: 4, landingsNight: 2 }]);
  expect(file.doubts).toEqual([{ row: 2, text: "It has night landings but no night time." }]);
  expect(file.absentFields).toEqual(["Aircraft", "From", "To", "PIC", "IFR", "Remarks"]);
});

test("ForeFlight's newer landing columns, ground lessons and doubled quotes", () => {
  const { entries } = read(
    [
      "Date,AircraftID,From,TotalTime,AllLandings,DayLandingsFullStop,Landing Full-Stop Day,Landing Touch-and-Go Day,Landing Full-Stop Night,PilotComments",
      '2026-10-03,N0000X,KAMW,1.2,,,1,3,2,"""Smooth"""',
      "2026-10-04,,,,,,,,,Ground lesson",
    ].join("\n"),
  );
  expect(entries).toMatchObject([
    { landingsDay: 4, landingsNight: 2, remarks: "Smooth" },
    { aircraftId: "", totalHr: 0 },
  ]);
});

test("a bad row is refused by its number and cause, and the others are kept", () => {
  const rows = [
    "2026-02-30,1,,,",
    "2026-10-03,25,,,",
    "2026-10-03,1,2,,",
    "",
    "2026-10-03,1,,x,",
    "2026-10-03,1,,,a,b",
    "2026-10-03,1,1,1,Fine",
    "2026-10-03",
    '2026-10-03,1,,,"Open',
    "2026-10-04,1,,,",
  ];
  const { entries, refused } = read(["Date,Total,PIC,Landings,Remarks", ...rows].join("\n"));
  expect(entries).toMatchObject([{ remarks: "Fine" }]);
  expect(refused.map(({ row, text }) => `${row} ${text}`)).toEqual([
    expect.stringMatching(/^2 Date "2026-02-30"/),
    expect.stringMatching(/^3 Total Time "25": Enter 0 to 24/),
    expect.stringMatching(/^4 PIC "2": This cannot exceed/),
    expect.stringMatching(/^6 Day Landings "x"/),
    expect.stringMatching(/^7 It has more cells/),
    expect.stringMatching(/^9 It ends before/),
    expect.stringMatching(/^10 A quotation mark is not closed/),
  ]);
});

test.each([99, 100, 101, 1234])("all of %d rows are read, and a late fault has its own number", (count) => {
  const { entries, refused } = read(`${inventedLogbook(count)}\n2026-10-03,,,,1,,,,,,"Open`);
  expect(entries.map(({ remarks }) => parseInt(remarks.slice(7)))).toEqual([...Array(count).keys()]);
  expect(refused).toMatchObject([{ row: count + 2, text: expect.stringContaining("quotation mark") }]);
});

test("what is not a logbook, or is too long, is refused whole", () => {
  expect(read("Name,Date\nA,2026-10-03").reason).toMatch(/Total Time/);
  expect(read(`Date,Total\n${"2026-10-03,1\n".repeat(MAX_LOGBOOK_ROWS + 1)}`).reason).toMatch(/50,000 rows/);
});

test("an export has no formulas, and imports to what it was", () => {
  const text = fc.string({ unit: fc.constantFrom(..."=+-@'\",;\t\n é1A") }).map((typed) => typed.trim());
  fc.assert(
    fc.property(text, text, fc.integer({ min: 0, max: 14_400 }), (remarks, from, tenths) => {
      const entry = { ...EXPECTED[0], remarks, from: from.toUpperCase(), totalHr: tenths / 1000, picHr: 0 };
      const exported = finish(writeLogbookFile([entry]));
      expect(
        Papa.parse(exported, { delimiter: "," })
          .data.flat()
          .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
      expect(read(exported).entries).toEqual([entry]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a mangled file never throws, and never gives an entry that breaks the rules", () => {
  const junk = fc.string({ unit: fc.constantFrom(...'",;\t\n\r:/-.09\0\uFEFF') });
  fc.assert(
    fc.property(
      fc.constantFrom(...FILES.map(fixture)),
      fc.array(fc.tuple(fc.nat(), fc.nat(8), junk)),
      (original, edits) => {
        const mangled = edits.reduce(
          (text, [at, cut, put]) =>
            text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut),
          original,
        );
        for (const entry of read(mangled, "day-first").entries ?? []) {
          expect(readEntry(toTypedEntry(entry), { today, order: null })).toEqual({ entry, problems: {} });
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe("importing again", () => {
  const add = (file, held) => finish(newEntries(file, held));
  const twice = [...EXPECTED, EXPECTED[0]];
  const held = add(twice, []);

  test("keeps two flights that are alike, and adds neither again", () => {
    expect(new Set(held.map(({ id }) => id)).size).toBe(4);
    expect(add(twice, held)).toEqual([]);
    expect(add(read(fixture("logten.txt")).entries, held)).toEqual([]);
  });

  test("completes an import that was cut short, whichever entries were stored", () => {
    fc.assert(
      fc.property(fc.subarray(held), (stored) => {
        expect(new Set([...stored, ...add(twice, stored)])).toEqual(new Set(held));
      }),
      { seed: 1 },
    );
  });

  test("knows a flight that was typed in, or edited since", () => {
    const edited = { ...held[1], remarks: "Edited" };
    expect(add([EXPECTED[0]], [{ ...EXPECTED[0], id: "typed" }])).toEqual([]);
    expect(add([EXPECTED[1]], [edited])).toEqual([]);
    expect(add([edited], [edited])).toEqual([]);
  });
});
