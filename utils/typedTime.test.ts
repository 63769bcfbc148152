import { localAndZuluText } from "./localTime";
import { readTypedTime } from "./typedTime";

const read = (typed, day = "2027-01-06", clock = "local") => {
  const result = readTypedTime(typed, { clock, dayMs: Date.parse(day), timeZone: "America/Chicago" });
  return result.error ?? new Date(result.timeMs).toISOString().slice(0, 16);
};

test.each([
  "14:30",
  "1430",
  " 14 30 ",
  "14.30",
  "2:30 pm",
  "2:30PM",
  "230p",
  "2:30 p.m.",
  "2030Z",
  "20:30 zulu",
  "1430L",
])("%s is half past two in Iowa", (typed) => expect(read(typed)).toBe("2027-01-06T20:30"));

test("hours alone, noon and midnight", () => {
  expect(["9", "14", "930", "12 am", "12pm"].map((typed) => read(typed).slice(11))).toEqual([
    "15:00",
    "20:00",
    "15:30",
    "06:00",
    "18:00",
  ]);
});

test("a Zulu time falls on the airport's own day", () => {
  expect(read("0100", "2027-01-06", "zulu")).toBe("2027-01-07T01:00");
});

test.each(["", "25:00", "14:60", "13 pm", "soon", "1:5"])("%p is refused", (typed) => {
  expect(read(typed)).toMatch(/^Enter a time/);
});

test("a time that the clocks skip or repeat is named, not guessed", () => {
  expect(read("2:30", "2027-03-14")).toMatch(/skip/);
  expect(read("1:30", "2027-11-07")).toMatch(/twice/);
});

test("a time is shown in local and Zulu, with its day unless that is today", () => {
  const nowMs = Date.parse("2027-01-06T18:00Z");
  expect(localAndZuluText(Date.parse("2027-01-07T01:00Z"), "America/Chicago", nowMs)).toBe(
    "19:00 CST (01:00Z)",
  );
  expect(localAndZuluText(Date.parse("2027-01-07T15:00Z"), "America/Chicago", nowMs)).toBe(
    "Thu Jan 7, 09:00 CST (15:00Z)",
  );
});
