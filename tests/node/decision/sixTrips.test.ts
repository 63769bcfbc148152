import { advisory, box, fair, inMin, judge, metar, stationNear, taf, TRAINER } from "./questions";

const failing = ({ findings }) =>
  findings.filter(({ status }) => status === "fail").map(({ item, at }) => `${item} ${at}`);
const STILL = { dirDeg: 0, kt: 0 };

test("a student's solo fails on Waterloo's crosswind and on landing after dark", () => {
  const stop = (ident) => ({ ident, stop: true, groundMin: 40 });
  const assessment = judge({
    route: ["KAMW", stop("KIOW"), stop("KALO"), "KAMW"],
    leaveInMin: 120,
    aircraft: { ...TRAINER, cruiseTasKt: 105, cruiseBurnGph: 8.5 },
    trip: { cruiseAltFt: 3000, fuelOnBoardGal: 40, windAloft: { dirDeg: 270, kt: 20 } },
    reports: [
      ...fair("KAMW", "KIOW"),
      metar("KALO"),
      taf("KALO", "25016KT P6SM SKC"),
      "!ALO 01/002 ALO RWY 06/24 CLSD 2701010000-PERM",
    ],
  });
  expect(failing(assessment)).toEqual(["crosswind KALO", "crosswind KALO", "night KAMW"]);
  expect(assessment.findings[0].text).toBe("Crosswind 14 kt on runway 30 forecast, your limit is 10");
  expect(assessment.movements.at(-1).time.slice(11, 15)).toBe("23:3");
});

test("Leadville fails on terrain and density altitude, and Eagle's TAF is not borrowed", () => {
  const given = {
    route: [{ ident: "KBJC", highestTerrainFt: 13_000 }, "KLXV"],
    aircraft: TRAINER,
    minimums: { maxDensityAltitudeFt: 9000 },
    trip: { cruiseAltFt: 10_500, fuelOnBoardGal: 40, windAloft: { dirDeg: 270, kt: 40 } },
    reports: [...fair("KBJC", "KEGE"), metar("KLXV", "17005KT 10SM CLR", { temps: "22/M02 A3040" })],
  };
  expect(failing(judge(given))).toEqual(["terrain KBJC-KLXV", "density-altitude KLXV"]);
  expect(judge({ ...given, leaveInMin: 60 }).movements[1]).toMatchObject({ complete: false });
});

test("Bar Harbor after dusk fails on night, or on the crosswind of the lit runway", () => {
  const arriving = (minimums) =>
    judge({
      route: ["KBED", "KBHB"],
      leaveInMin: 140,
      minimums,
      reports: [...fair("KBED", "KPWM", "KRKD"), metar("KBHB"), taf("KBHB", "33014KT P6SM SKC")],
    });
  expect(failing(arriving({ maxCrosswindKt: 15 }))).toEqual(["night KBHB"]);
  expect(failing(arriving({ nightAllowed: true }))).toEqual(["crosswind KBHB"]);
  expect(arriving({ nightAllowed: true }).movements[1]).toMatchObject({ night: true, favoredRunway: "04" });
});

test("a winter IFR trip fails on icing, and its fuel counts the alternate", () => {
  const grey = (id) => [
    metar(id, "27008KT 6SM OVC012", { temps: "M02/M08 A3010" }),
    taf(id, "27008KT 6SM OVC012"),
  ];
  const assessment = judge({
    route: ["KDPA", { ident: "KGRR", alternateIdent: "KLAN" }],
    aircraft: { ...TRAINER, cruiseTasKt: 120, cruiseBurnGph: 10 },
    minimums: { ceilingFt: 800, visibilitySm: 2 },
    trip: { rules: "IFR", cruiseAltFt: 5000, fuelOnBoardGal: 40, taxiGal: 1.5, windAloft: STILL },
    reports: ["KDPA", "KBEH", "KGRR", "KLAN"].flatMap(grey),
    advisories: [advisory("AIRMET", "icing", { topFt: 9000, polygon: box(-90, 41, -83, 44) })],
  });
  const landing = assessment.movements[1];
  expect(failing(assessment)).toEqual(["advisory KDPA-KGRR"]);
  expect(40 - landing.fuelGal + landing.fuelNeededGal).toBeCloseTo(23.7, 0);
  expect(JSON.stringify(assessment)).not.toMatch(/legal/i);
});

test("Wednesday's sunshine is only an outlook for Saturday", () => {
  const assessment = judge({ route: ["KAMW", "KALO"], leaveInMin: 3 * 24 * 60 });
  expect(assessment).toMatchObject({ verdict: "caution", complete: false });
  expect(assessment.movements.map(({ category }) => category)).toEqual([null, null]);
});

test("a grass strip is incomplete alone, a caution on borrowed weather and a Go on the pilot's own", () => {
  const strip = { route: ["6Y9"], stations: stationNear("KXXA", "6Y9", { awayNm: 22, higherFt: -300 }) };
  const observations = [
    {
      airportIdent: "6Y9",
      observedAt: inMin(0),
      windDirDeg: 280,
      windKt: 6,
      gustKt: null,
      visibilitySm: 10,
      ceilingFt: "none",
    },
  ];
  expect(judge({ ...strip, reports: [] })).toMatchObject({ verdict: "caution", complete: false });
  const borrowed = judge({ ...strip, reports: [metar("KXXA")] });
  expect(borrowed).toMatchObject({ verdict: "caution", complete: true });
  expect(borrowed.findings[0]).toMatchObject({
    remedy: "enter-observation",
    text: expect.stringContaining("KXXA (22 NM away and 300 ft lower)"),
  });
  expect(judge({ ...strip, reports: [metar("KXXA")], observations }).verdict).toBe("go");
});
