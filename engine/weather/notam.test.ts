import { mergeNotams, notamEffectAt, orderNotams, readNotam } from "./notam";

/** A Wednesday. */
const NOW = Date.parse("2027-01-06T15:00:00Z");
const notam = (text, times = "2701010000-2702010000", number = "01/001") =>
  readNotam(`!AMW ${number} AMW ${text} ${times}`, "KAMW");

function closure(text, timeMs = NOW) {
  const { airportClosed, closedRunways, unreadableClosure } = notamEffectAt(notam(text), timeMs);
  return [airportClosed && "airport", ...closedRunways, unreadableClosure && "unreadable"]
    .filter(Boolean)
    .join();
}

test.each([
  ["RWY 1/19 CLSD", "01,19"],
  ["RWY 17L/35R CLSD EXC TAX 30MIN PPR", "17L,35R"],
  ["RWY 01/19 AND RWY 13/31 CLOSED DUE TO WIP.", "01,19,13,31"],
  ["rwy 13 clsd", "13"],
  ["AD AP CLSD", "airport"],
  ["AD AP CLSD EXC MEDEVAC", "airport"],
  ["AD ALL RWY CLSD", "airport"],
  ["AD AP CLSD TO TRANSIENT ACFT", "unreadable"],
  ["RWY 13/31 NW 1000FT CLSD", "unreadable"],
  ["RWY 13/31 CLSD TO ACFT WINGSPAN MORE THAN 118FT", "unreadable"],
  ["RWY 13/31 CLSD EXC ACFT WINGSPAN LESS THAN 79FT", "unreadable"],
  ["RWY 13/31 CLSD EXC MON-FRI 2000-2200", "unreadable"],
  ["RWY 13/31 NOT AVBL", "13,31"],
  ["RWY 13/31 PAPI U/S", ""],
  ["AD AP 100LL FUEL NOT AVBL", ""],
  ["SVC TWR CLSD CLASS D SER NOT AVBL", ""],
  ["APRON RAMP ADJ RWY 13 CLSD", ""],
  ["RWY 13/31 CLSD MON-FRI 1400-1600", "13,31"],
  ["RWY 13/31 CLSD SAT SUN 1400-1600", ""],
  ["RWY 13/31 CLSD TUE 2200-1600", "13,31"],
  ["RWY 13/31 CLSD MON 1400-1600, WED 0100-0300 1800-2000", ""],
  ["RWY 13/31 CLSD DLY SS-SR", "13,31"],
])("%s closes: %s", (text, expected) => expect(closure(text)).toBe(expected));

test("a closure holds only within its times, and always when they cannot be read", () => {
  expect(closure("AD AP CLSD", Date.parse("2026-12-31T23:59:00Z"))).toBe("");
  expect(closure("AD AP CLSD", Date.parse("2027-02-01T00:01:00Z"))).toBe("");
  expect(notamEffectAt(notam("AD AP CLSD", "2713450000-2713460000"), NOW).airportClosed).toBe(true);
});

test("a cancellation closes nothing", () => {
  const raw = "A0102/27 NOTAMC A0101/27 A) KAMW B) 2701040300 E) RWY 13/31 CLSD";
  expect(notamEffectAt(readNotam(raw, "KAMW"), NOW).closedRunways).toEqual([]);
});

test("the two forms of a notice are merged, and different notices are not", () => {
  const icao = readNotam(
    "A0007/27 NOTAMN\nA) KAMW B) 2701010000 C) 2702010000\nE) AMW ILS RWY 01 U/S",
    "KAMW",
  );
  const notams = [notam("NAV ILS RWY 01 U/S"), icao, notam("NAV ILS RWY 19 U/S", undefined, "01/002")];
  expect(mergeNotams(notams).map(({ id }) => id)).toEqual(["AMW 01/001", "AMW 01/002"]);
});

test("closures come first, those in effect before those to come, and ended notices go", () => {
  const notams = [
    notam("TWY A CLSD", undefined, "01/001"),
    notam("RWY 13/31 CLSD", "2701090000-2701100000", "01/002"),
    notam("RWY 01/19 CLSD", undefined, "01/003"),
    notam("AD AP CLSD", "2701010000-2701020000", "01/004"),
  ];
  expect(orderNotams(notams, NOW).map(({ text }) => text)).toEqual([
    "RWY 01/19 CLSD",
    "RWY 13/31 CLSD",
    "TWY A CLSD",
  ]);
});
