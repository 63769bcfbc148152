import { readDate } from "./dates";
import { entryDoubt, readEntry, readHours, toTypedEntry } from "./entry";
import { logTotals, newestFirst } from "./totals";

const context = { today: "2027-01-06", order: null };
const check = (typed) =>
  readEntry({ ...toTypedEntry({ date: "2027-01-06", totalHr: 2 }), ...typed }, context);

test.each([
  ["1:30", 1.5],
  ["1.30", 1.3],
  ["1,5", 1.5],
  ["0:06", 0.1],
  [" 1h30 ", 1.5],
  ["1+30", 1.5],
  [".5 hr", 0.5],
  ["", 0],
  ...["1:75", "1:5", "-1", "1e1", "1.2.3", "two", "1\u200b5"].map((typed) => [typed, NaN]),
])("%j is %d hours", (typed, hours) => {
  expect(readHours(typed)).toBe(hours);
});

test.each([
  "2026-10-23",
  "2026/10/23",
  "20261023",
  "2026-10-23T23:30:00-06:00",
  "10/23/26",
  "23.10.2026",
  "23-Oct-26",
  "Friday, October 23rd, 2026",
  "23 oct. 2026 4:00 PM",
])("%s is a day in October", (typed) => expect(readDate(typed, context)).toBe("2026-10-23"));

test.each([
  ["31/12/98", "1998-12-31"],
  ["5/5/26", "2026-05-05"],
  ["2024-02-29", "2024-02-29"],
  ...["2026-02-29", "03/11/26", "46298", "3 Foo 2026", ""].map((typed) => [typed, null]),
])("%j reads as %s", (typed, date) => {
  expect(readDate(typed, context)).toBe(date);
});

test.each([
  [{ totalHr: "24", picHr: "24:00" }, []],
  [{ totalHr: "24.1" }, ["totalHr"]],
  [{ totalHr: "-1" }, ["totalHr"]],
  [{ picHr: "2.1", nightHr: "2:01", ifrHr: "3" }, ["picHr", "nightHr", "ifrHr"]],
  [{ landingsDay: "1.5", landingsNight: "-1" }, ["landingsDay", "landingsNight"]],
  [{ date: "1/6/2027" }, ["date"]],
])("%j breaks the rules for %j", (typed, fields) => {
  expect(Object.keys(check(typed).problems)).toEqual(fields);
});

test("a date past tomorrow is doubted", () => {
  expect(entryDoubt(check({ date: "2027-01-07" }).entry, context.today)).toBeNull();
  expect(entryDoubt(check({ date: "2027-01-08" }).entry, context.today)).toMatch(/future/);
});

describe("a logbook", () => {
  const dates = ["2062-01-01", "2027-01-06", "2026-12-08", "2026-12-07", "2026-10-09", "2026-10-08"];
  const entries = dates.map((date) => ({
    ...check({ date, nightHr: "0:20", landingsNight: "2" }).entry,
    updatedAt: "",
  }));

  test("totals all time and the last 90 and 30 days", () => {
    expect([null, 90, 30].map((days) => logTotals(entries, context.today, days))).toMatchObject([
      { flights: 6, totalHr: 12, nightHr: expect.closeTo(2), landingsNight: 12 },
      { flights: 4, totalHr: 8 },
      { flights: 2, totalHr: 4 },
    ]);
  });

  test("lists the newest first", () => {
    expect(newestFirst([3, 0, 5, 2, 4, 1].map((index) => entries[index]))).toEqual(entries);
  });
});
