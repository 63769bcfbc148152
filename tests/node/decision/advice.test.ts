import { findAlternates } from "@/engine/decision/advice/alternates";
import { compareAltitudes } from "@/engine/decision/advice/altitudes";
import { findFixes, fixAirports } from "@/engine/decision/advice/fixes";
import { runToEnd } from "@/engine/decision/advice/trial";
import { departureWindows } from "@/engine/decision/advice/windows";
import { assessTrip } from "@/engine/decision/assessTrip";
import { ask, fair, flight, inMin, metar, taf, TRAINER } from "./questions";

const fixesFor = (given) => runToEnd(findFixes(ask(flight(given))));
const goes = (given) =>
  fixesFor(given)
    .filter(({ verdict }) => verdict === "go")
    .map(({ text }) => text);
const stop = (ident) => ({ ident, stop: true, groundMin: 30 });
const CLEARING = [
  ...fair("KAMW"),
  metar("KALO"),
  taf("KALO", "19006KT P6SM OVC008 FM061930 19006KT P6SM SKC"),
];
const windyAllDay = (id) => [metar(id, "19035KT 10SM CLR"), taf(id, "19035KT P6SM SKC")];

test("48 windows judge the whole trip, leaving out IMSAFE and the NOTAM confirmation", () => {
  const windows = runToEnd(
    departureWindows(ask(flight({ reports: CLEARING, imsafe: null, feeds: { notams: {} } }))),
  );
  const letters = windows.map(({ verdict, outlook }) => (outlook ? "o" : verdict[0])).join("");
  expect(letters).toMatch(/^ncgggn{14,15}o{9,10}n{14,15}o+$/);
  expect(windows).toHaveLength(48);
  expect(windows[0]).toMatchObject({
    departureTime: inMin(0),
    reason: "Ceiling 800 ft forecast, your limit is 2,000",
  });
  expect(windows[2].reason).toBeNull();
});

test.each([
  ["outlasting the TAF", { reports: [...fair("KAMW"), ...windyAllDay("KALO")] }],
  [
    "outlasting the observed temperature",
    {
      minimums: { maxDensityAltitudeFt: 500 },
      reports: [...fair("KAMW"), metar("KALO", undefined, { temps: "35/05 A3010" }), taf("KALO")],
    },
  ],
])("%s is no fix, since what failed is then only unknown", (_, given) => {
  expect(assessTrip(ask(flight(given))).verdict).toBe("no-go");
  expect(fixesFor(given).filter(({ trip }) => trip.departureTime !== inMin(0))).toEqual([]);
});

describe("the smallest change that reaches Go", () => {
  test.each([
    ["later", { reports: CLEARING }, "Leave at 20:00Z (2 h later)"],
    ["earlier", { leaveInMin: 320 }, "Leave by 22:20Z (1 h earlier)"],
    ["from a time that has passed", { leaveInMin: -120 }, "Leave at 18:00Z (2 h later)"],
    ["another altitude", { trip: { cruiseAltFt: 6400 } }, "Cruise at 5,500 ft"],
    [
      "another altitude on one leg",
      { route: ["KAMW", stop("KALO"), "KAMW"], trip: { cruiseAltFt: 5500 } },
      "Cruise at 4,500 ft to KAMW",
    ],
    ["more fuel", { trip: { fuelOnBoardGal: 9 } }, "Leave with 11 gal"],
    ["less fuel", { trip: { fuelOnBoardGal: 50 } }, "Leave with 40 gal"],
    [
      "fuel at a stop",
      {
        route: ["KAMW", stop("KALO"), "KAMW"],
        aircraft: { ...TRAINER, usableFuelGal: 14 },
        trip: { fuelOnBoardGal: 14 },
      },
      "Add 4 gal at KALO",
    ],
    [
      "another airport",
      { route: ["KALO", "KAMW"], reports: [...fair("KALO", "KBNW"), ...windyAllDay("KAMW")] },
      "Land at KBNW instead, 11 NM from KAMW",
    ],
    [
      "fuel, altitude and time together",
      { reports: CLEARING, trip: { fuelOnBoardGal: 9, cruiseAltFt: 6400 } },
      "Cruise at 5,500 ft, leave at 20:00Z (2 h later) and leave with 11 gal",
    ],
  ])("%s", (_, given, text) => expect(goes(given)).toContain(text));

  test("a later time at the altitude that the weather then calls for", () => {
    const reports = [
      ...fair("KAMW"),
      metar("KALO"),
      taf("KALO", "19006KT P6SM OVC008 FM061930 19006KT P6SM OVC040"),
    ];
    expect(goes({ reports, trip: { cruiseAltFt: 5500 } })).toEqual([
      "Cruise at 3,500 ft and leave at 20:00Z (2 h later)",
    ]);
  });

  test("the stops in reverse", () => {
    const reports = [
      ...fair("KAMW", "KIOW"),
      metar("KALO"),
      taf("KALO", "19006KT P6SM SKC FM062030 19035KT P6SM SKC"),
    ];
    expect(goes({ route: ["KAMW", stop("KIOW"), stop("KALO"), "KAMW"], reports })).toEqual([
      "Fly the stops in reverse",
    ]);
  });

  test("a fuel stop, whose NOTAMs are asked for", () => {
    const given = {
      route: ["KDSM", "KDBQ"],
      reports: fair("KDSM", "KDBQ", "KTNU", "KGGI", "KVTI", "KCID"),
      aircraft: { ...TRAINER, usableFuelGal: 14 },
      trip: { fuelOnBoardGal: 14 },
    };
    const fix = fixesFor(given).find(({ kind }) => kind === "fuel-stop");
    expect(fix).toMatchObject({
      verdict: "go",
      text: expect.stringMatching(/^Stop for fuel at K\w+ and add \d+ gal at K\w+$/),
    });
    expect(fixAirports(ask(flight(given)))).toEqual([fix.trip.waypoints[1].ident]);
  });

  test("is still found while IMSAFE is open, and says what is left", () => {
    expect(fixesFor({ reports: CLEARING, imsafe: null })).toMatchObject([
      { text: "Leave at 20:00Z (2 h later)", verdict: "caution", reason: "IMSAFE is not answered" },
    ]);
  });

  test("is not offered for a Go, or to an unfit pilot", () => {
    expect(fixesFor()).toEqual([]);
    expect(fixesFor({ reports: CLEARING, imsafe: { ...ask().imsafe, items: { alcohol: true } } })).toEqual(
      [],
    );
  });
});

test("altitudes are compared at the right level for each course", () => {
  const question = ask(flight({ route: ["KAMW", stop("KALO"), "KAMW"] }));
  const options = runToEnd(compareAltitudes(question));
  expect(options.map(({ altitudesFt }) => altitudesFt)).toEqual(
    expect.arrayContaining([
      [3000, 3000],
      [5500, 4500],
      [5500, 6500],
    ]),
  );
  for (const { trip, verdict, eteMin } of options) {
    const assessment = assessTrip({ ...question, trip });
    expect([verdict, assessment.verdict]).toEqual(["go", "go"]);
    expect(eteMin).toBeCloseTo(assessment.legs[0].eteMin + assessment.legs[1].eteMin);
  }
});

test("alternates lie within the fuel left, the best forecast first", () => {
  const reports = [...fair("KAMW", "KALO", "KVTI"), metar("KIIB", "19006KT 10SM OVC005")];
  const question = ask(flight({ reports, trip: { fuelOnBoardGal: 13 } }));
  const assessment = assessTrip(question);
  const { rangeNm, alternates } = findAlternates(question, assessment, 1);
  expect(rangeNm).toBeCloseTo(
    ((assessment.movements[1].fuelGal - 4.5) / 9) * assessment.legs[0].groundSpeedKt,
  );
  expect(alternates[0]).toMatchObject({ ident: "KVTI", verdict: "go", category: "VFR" });
  expect(alternates.find(({ ident }) => ident === "KIIB")).toMatchObject({
    verdict: "no-go",
    category: "IFR",
  });
  expect(Math.max(...alternates.map(({ fuelGal }) => fuelGal))).toBeLessThanOrEqual(
    assessment.movements[1].fuelGal - 4.5,
  );
});
