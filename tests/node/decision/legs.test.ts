import { greatCirclePoints } from "@/engine/core/geometry";
import { courseBetween } from "@/engine/decision/route/course";
import { staysInLower48 } from "@/engine/decision/route/coverage";
import {
  ACROSS,
  advisory,
  advisoryFeed,
  against,
  airports,
  box,
  DOWN,
  fair,
  feed,
  findingOf,
  flight,
  inMin,
  judge,
  metar,
  stationNear,
  taf,
  TRAINER,
  windsFeed,
} from "./questions";

const IFR = { rules: "IFR", cruiseAltFt: 5000 };
const ENDS = fair("KAMW", "KALO");
const MIDDLE = greatCirclePoints(airports.find("KAMW"), airports.find("KALO"), 40)[1];
const offCourse = (offNm) => ({
  KXXA: { lat: MIDDLE.lat + offNm / 60 / Math.sin(1.01), lon: MIDDLE.lon, elevationFt: 950 },
});
const table = (rows) =>
  test.each(rows)("%s", (_, given, expected) => expect(against(flight(given))).toBe(expected));

describe("advisories", () => {
  const one = (kind, hazard, more, rest) => ({ advisories: [advisory(kind, hazard, more)], ...rest });
  table([
    [
      "a convective SIGMET crossed, at any height",
      one("SIGMET", "convective", { baseFt: 10_000 }),
      "fail advisory",
    ],
    [
      "one within 20 NM",
      one("SIGMET", "convective", { polygon: box(-92.1, 42.4, -91.8, 42.7) }),
      "caution advisory",
    ],
    ["one further away", one("SIGMET", "convective", { polygon: box(-91.9, 42.4, -91.6, 42.7) }), ""],
    [
      "one that ends before the flight comes near",
      one("SIGMET", "convective", { polygon: box(-92.5, 42.4, -92.3, 42.7), validTo: inMin(5) }),
      "",
    ],
    [
      "one that begins after the flight has gone by",
      one("SIGMET", "convective", { validFrom: inMin(35) }),
      "",
    ],
    [
      "one around the whole leg",
      one("SIGMET", "convective", { polygon: box(-100, 38, -88, 46) }),
      "fail advisory",
    ],
    ["another SIGMET at the cruise altitude", one("SIGMET", "turbulence", { baseFt: 3000 }), "fail advisory"],
    ["above it", one("SIGMET", "turbulence", { baseFt: 3100 }), ""],
    ["icing under IFR", one("AIRMET", "icing", {}, { trip: IFR }), "fail advisory"],
    [
      "in an approved aircraft",
      one("AIRMET", "icing", {}, { trip: IFR, aircraft: { ...TRAINER, icingApproved: true } }),
      "caution advisory",
    ],
    ["under VFR", one("AIRMET", "icing"), "caution advisory"],
    ["IFR conditions under VFR", one("AIRMET", "ifr"), "caution advisory"],
    ["but not under IFR", one("AIRMET", "mountain-obscuration", {}, { trip: IFR }), ""],
    ["a CWA", one("CWA", "convective"), "caution advisory"],
    ["a freezing level is no hazard", one("AIRMET", "freezing-level"), ""],
    [
      "past the last G-AIRMET",
      { feeds: { airmets: advisoryFeed([], { coveredUntil: inMin(20) }) } },
      "unknown advisory",
    ],
    [
      "a list with an unread record",
      { feeds: { sigmets: advisoryFeed([], { unreadCount: 1 }) } },
      "unknown advisory",
    ],
  ]);

  test("each distinct advisory is one finding, however many snapshots it has", () => {
    const advisories = [
      advisory("AIRMET", "ifr"),
      advisory("AIRMET", "ifr", { validFrom: inMin(-10) }),
      advisory("AIRMET", "turbulence"),
    ];
    expect(judge(flight({ advisories })).findings.filter(({ item }) => item === "advisory")).toHaveLength(2);
  });

  test("a local flight is checked against what is over its airport while it lasts", () => {
    const advisories = [
      advisory("SIGMET", "convective", { polygon: box(-93, 42, -92, 43), validFrom: inMin(30) }),
    ];
    expect(against({ advisories })).toBe("");
    expect(findingOf({ advisories, trip: { durationMin: 60 } }, "advisory")).toMatchObject({
      status: "fail",
      at: "KALO",
      time: inMin(30),
    });
  });

  test.each([
    ["PANC", "unknown advisory"],
    ["PHNL", "unknown advisory"],
    ["CYQG", "unknown advisory, unknown tfr"],
    ["EGLL", "unknown advisory, unknown tfr"],
  ])("%s is outside a feed's coverage until the pilot confirms", (ident, expected) => {
    const given = {
      route: [ident],
      reports: [metar(ident, "00000KT 10SM CLR")],
      minimums: { nightAllowed: true },
    };
    expect(against(given)).toBe(expected);
    expect(
      against({
        ...given,
        confirmations: ["notams", "advisories"].map((subject) => ({
          subject,
          confirmedAt: inMin(0),
          idents: [ident],
        })),
      }),
    ).toBe("");
  });

  test("every public airport in the lower 48 is within the G-AIRMETs' coverage", () => {
    const lower48 = airports
      .near({ lat: 39, lon: -97 }, 1600)
      .map(({ airport }) => airport)
      .filter(({ country, region }) => country === "US" && region !== "AK");
    const outside = lower48.filter(
      (field) => !staysInLower48({ course: courseBetween(field, field), fromStop: field, toStop: field }),
    );
    expect(lower48.length).toBeGreaterThan(3000);
    expect(outside.map(({ ident }) => ident)).toEqual([]);
  });
});

describe("TFRs and PIREPs", () => {
  const heights = (topFt, aboveGround = false) => ({ baseFt: 0, topFt, aboveGround });
  const tfr = (more, rest) => ({
    feeds: {
      tfrs: feed([
        {
          id: "7/0001",
          title: "Air show",
          polygon: ACROSS,
          state: "IA",
          text: "",
          activePeriods: [{ from: inMin(-60), to: null }],
          heights: heights(9000),
          ...more,
        },
      ]),
    },
    ...rest,
  });
  const pirep = (more, offNm = 5) => ({
    feeds: {
      pireps: feed([
        {
          ...offCourse(offNm).KXXA,
          id: "1",
          raw: "UA",
          altitudeFt: 4000,
          type: "icing",
          intensity: "MOD",
          urgent: false,
          observedAt: inMin(-20),
          ...more,
        },
      ]),
    },
  });
  table([
    ["a TFR crossed while active", tfr(), "fail tfr"],
    ["before it is active", tfr({ activePeriods: [{ from: inMin(60), to: inMin(120) }] }), ""],
    ["with unknown times", tfr({ activePeriods: null }), "caution tfr"],
    ["with unknown heights", tfr({ heights: null }), "caution tfr"],
    ["overflown", tfr({ heights: heights(2500) }), ""],
    ["with a top above the ground", tfr({ heights: heights(2500, true) }), "fail tfr"],
    [
      "descended through",
      tfr({ heights: heights(2500), polygon: box(-92.5, 42.5, -92.3, 42.6) }),
      "fail tfr",
    ],
    ["with no shape, in this state", tfr({ polygon: [] }), "unknown tfr"],
    ["in another", tfr({ polygon: [], state: "TX" }), ""],
    ["a moderate PIREP", pirep(), "caution pirep"],
    ["a light one", pirep({ intensity: "LGT" }), ""],
    ["an urgent one", pirep({ intensity: null, urgent: true }), "caution pirep"],
    ["over 25 NM away", pirep({}, 27), ""],
    ["over 3,000 ft away", pirep({ altitudeFt: 6100 }), ""],
    [
      "higher, but met in a layer near the cruise",
      pirep({ altitudeFt: 12_000, raw: "UA /FL120/IC MOD RIME 050-080" }),
      "caution pirep",
    ],
    [
      "met in a layer that is also higher",
      pirep({ altitudeFt: 12_000, raw: "UA /FL120/IC MOD RIME 070-090" }),
      "",
    ],
    ["met below a level", pirep({ altitudeFt: 12_000, raw: "UA /FL120/TB MOD BLO 100" }), "caution pirep"],
    ["over 90 minutes old when passed", pirep({ observedAt: inMin(-85) }), ""],
    ["PIREPs down", { feeds: { pireps: DOWN } }, "unknown pirep"],
  ]);
});

describe("stations on the way", () => {
  const passing = (body, offNm, rest) => ({
    stations: offCourse(offNm),
    reports: [...ENDS, metar("KXXA", body)],
    ...rest,
  });
  const LOW = "19006KT 10SM OVC008";
  const STORM = "19006KT 10SM TSRA SCT050";
  table([
    ["below the limits within 10 NM", passing(LOW, 9), "fail enroute-ceiling"],
    ["within 25 NM", passing(LOW, 24), "caution enroute-ceiling"],
    ["further off", passing(LOW, 27), ""],
    ["under IFR", passing(LOW, 5, { trip: { rules: "IFR", cruiseAltFt: 3000 } }), ""],
    ["low visibility", passing("19006KT 2SM CLR", 5), "fail enroute-ceiling"],
    [
      "the en-route limit",
      passing("19006KT 10SM OVC035", 5, { minimums: { enrouteCeilingFt: 4000 } }),
      "fail enroute-ceiling",
    ],
    [
      "a ceiling less than 500 ft above the cruise",
      passing("19006KT 10SM OVC025", 5),
      "caution enroute-ceiling",
    ],
    [
      "unless the altitude is only assumed",
      passing("19006KT 10SM OVC025", 5, { trip: { cruiseAltFt: null } }),
      "",
    ],
    ["a thunderstorm within 10 NM, under IFR too", passing(STORM, 9, { trip: IFR }), "fail weather"],
    ["within 25 NM", passing(STORM, 24), "caution weather"],
    ["a partial report is not unknown by itself", passing("19006KT", 5), ""],
    [
      "forecast for the time it is passed",
      {
        stations: offCourse(5),
        leaveInMin: 120,
        reports: [...ENDS, taf("KXXA", "19006KT P6SM SKC FM062010 19006KT P6SM OVC008")],
      },
      "fail enroute-ceiling",
    ],
    ["a point over 50 NM from any report", { route: ["KAMW", "KMSP"] }, "unknown enroute-ceiling"],
    [
      "with a station between",
      {
        route: ["KAMW", "KMSP"],
        stations: stationNear("KXXA", "KAMW", { awayNm: 88 }),
        reports: [...fair("KAMW", "KMSP"), metar("KXXA")],
      },
      "",
    ],
    ["cloud below freezing under IFR", passing("19006KT 10SM OVC030", 5, { trip: IFR }), "caution altitude"],
    [
      "but not when the model has it warm",
      passing("19006KT 10SM OVC030", 5, {
        trip: IFR,
        feeds: { winds: windsFeed(() => ({ dirDeg: 0, kt: 0, tempC: 4 })) },
      }),
      "",
    ],
  ]);
});

describe("altitude, terrain and wind", () => {
  const over = (highestTerrainFt) => ({ route: [{ ident: "KAMW", highestTerrainFt }, "KALO"] });
  const modelled = (runAgeMin) => ({
    trip: { windAloft: undefined },
    feeds: { winds: windsFeed(() => ({ dirDeg: 270, kt: 20 }), runAgeMin) },
  });
  table([
    ["eastbound at odd thousands plus 500", { trip: { cruiseAltFt: 5500 } }, ""],
    ["westbound at the same", { route: ["KALO", "KAMW"], trip: { cruiseAltFt: 5500 } }, "caution altitude"],
    ["within 3,000 ft of the higher airport", { trip: { cruiseAltFt: 3900 } }, ""],
    [
      "over 12,500 ft for under 30 minutes",
      { trip: { cruiseAltFt: 13_500, windAloft: { dirDeg: 240, kt: 40 } } },
      "",
    ],
    ["for longer", { trip: { cruiseAltFt: 13_500, windAloft: { dirDeg: 0, kt: 0 } } }, "fail altitude"],
    ["over 14,000 ft with oxygen", { trip: { cruiseAltFt: 15_500, oxygenCarried: true } }, ""],
    ["VFR at 18,000 ft", { trip: { cruiseAltFt: 19_500, oxygenCarried: true } }, "fail altitude"],
    ["below the terrain", over(3001), "fail terrain"],
    ["under 1,000 ft above it", over(2001), "caution terrain"],
    ["1,000 ft above it", over(2000), ""],
    ["below an airport beside the course", { trip: { cruiseAltFt: 1000 } }, "fail terrain"],
    ["no winds aloft", { trip: { windAloft: undefined } }, "unknown winds-aloft"],
    ["and no aircraft", { trip: { windAloft: undefined }, aircraft: null }, ""],
    ["the model's wind", modelled(719), ""],
    ["from a run over 12 h old", modelled(721), "unknown winds-aloft"],
  ]);

  test("the model's wind times the leg as the pilot's does", () => {
    expect(judge(flight(modelled(60))).legs[0]).toMatchObject({
      windSource: "model",
      eteMin: expect.closeTo(judge(flight()).legs[0].eteMin),
    });
  });
});

describe("the aircraft", () => {
  const fuel = (fuelOnBoardGal, more, rest) => ({ trip: { fuelOnBoardGal, ...more }, ...rest });
  const WEIGHED = {
    ...TRAINER,
    emptyWeightLb: 1500,
    emptyArmIn: 39,
    maxGrossLb: 2450,
    fuelArmIn: 48,
    stations: [
      { name: "Front", armIn: 37, maxLb: null },
      { name: "Rear", armIn: 73, maxLb: null },
      { name: "Bags", armIn: 95, maxLb: 120 },
    ],
    envelope: [
      { weightLb: 1500, fwdCgIn: 35, aftCgIn: 45 },
      { weightLb: 2450, fwdCgIn: 37, aftCgIn: 45 },
    ],
  };
  const loaded = (loadsLb) => ({ aircraft: WEIGHED, trip: { loadsLb } });
  const refuelled = (addFuelGal) =>
    fuel(12, {}, { route: ["KAMW", { ident: "KALO", stop: true, addFuelGal }, "KAMW"] });
  const lowArrival = (alternateIdent, fuelOnBoardGal = 40, atAlternate = taf("KCID")) => ({
    route: ["KAMW", { ident: "KALO", alternateIdent }],
    minimums: { ceilingFt: 500 },
    trip: { rules: "IFR", fuelOnBoardGal },
    reports: [...fair("KAMW"), metar("KALO"), taf("KALO", "19006KT P6SM OVC015"), metar("KCID"), atAlternate],
  });
  table([
    ["30 minutes in reserve by day", fuel(10.6), ""],
    ["within 10% of it", fuel(10.3), "caution fuel"],
    ["45 under IFR", fuel(11, { rules: "IFR" }), "fail fuel"],
    ["45 at night", fuel(11, {}, { leaveInMin: 330, minimums: { nightAllowed: true } }), "fail fuel"],
    ["the pilot's own if larger", fuel(13, {}, { minimums: { fuelReserveMin: 60 } }), "fail fuel"],
    ["never less than the legal one", fuel(9, { reserveMin: 5 }), "fail fuel"],
    ["more than the tanks hold", fuel(41), "fail fuel"],
    ["no figure", fuel(undefined), "unknown fuel"],
    ["a day without refuelling", refuelled(0), "fail fuel"],
    ["with it", refuelled(10), ""],
    ["with more than fits", refuelled(39), "fail fuel"],
    ["a light load", loaded({ Front: 340 }), ""],
    ["no load entered", loaded(undefined), "unknown weight-balance"],
    ["over gross", loaded({ Front: 500, Rear: 250 }), "fail weight-balance"],
    ["over a station's limit", loaded({ Front: 200, Bags: 121 }), "fail weight-balance"],
    ["out of the envelope", loaded({ Front: 100, Rear: 300, Bags: 60 }), "fail weight-balance"],
    ["an alternate that is required and not named", lowArrival(undefined), "caution alternate"],
    ["named", lowArrival("KCID"), ""],
    ["beyond the fuel", lowArrival("KCID", 14), "fail fuel"],
    ["below the limits", lowArrival("KCID", 40, taf("KCID", "19006KT P6SM OVC003")), "fail alternate"],
    ["that does not exist", lowArrival("ZZZ9"), "unknown alternate"],
  ]);

  test("a load taken on at a stop counts from that takeoff on", () => {
    const route = ["KAMW", { ident: "KALO", stop: true, loadsLb: { Front: 500, Rear: 300 } }, "KAMW"];
    expect(
      judge(flight({ ...loaded({ Front: 200 }), route })).movements.map(
        ({ balance }) => balance.withinLimits,
      ),
    ).toEqual([true, true, false, false]);
  });
});

describe("trips as people type them", () => {
  const point = (lat, lon, more) => ({ ident: `${lat}/${lon}`, kind: "coordinates", lat, lon, ...more });
  const isSound = (assessment) => {
    expect(
      JSON.stringify(assessment, (_, value) =>
        typeof value === "number" && !Number.isFinite(value) ? "NaN" : value,
      ),
    ).not.toMatch(/NaN|undefined|Infinity/);
    for (const part of [...assessment.legs, ...assessment.movements])
      for (const finding of part.findings) expect(assessment.findings).toContain(finding);
    return assessment.verdict;
  };
  test.each([
    ["a leg of no length", { route: ["KALO", "KALO"] }, "go"],
    ["a stop that is no airport", { route: ["KALO", point(42.6, -92.4)] }, "caution"],
    [
      "an airport that the data lacks",
      { route: [point(42.6, -92.4, { kind: "airport" })], reports: fair("KALO") },
      "caution",
    ],
    ["no waypoint", { route: [] }, "caution"],
    [
      "100 waypoints",
      {
        route: [
          "KAMW",
          ...Array.from({ length: 98 }, (_, at) => point(42 + at / 180, -93.6 + at / 82)),
          "KALO",
        ],
      },
      "go",
    ],
    ["over the pole", { route: [point(90, 0), point(-90, 0)] }, "no-go"],
    ["an unreadable time", { trip: { departureTime: "soon" } }, "caution"],
    [
      "an absurd ground time",
      {
        route: ["KAMW", { ident: "KALO", stop: true, groundMin: 1e20 }, "KAMW"],
        minimums: { nightAllowed: true },
      },
      "caution",
    ],
    ["no airspeed", { aircraft: { ...TRAINER, cruiseTasKt: 0 } }, "no-go"],
  ])("%s", (_, given, verdict) => expect(isSound(judge(flight(given)))).toBe(verdict));

  test("a SIGMET across the antimeridian is met, and its mirror across the world is not", () => {
    const crossing = (polygon) =>
      judge({ route: ["PADK", "PASY"], advisories: [advisory("SIGMET", "volcanic-ash", { polygon })] });
    const met = ({ findings }) =>
      findings.some(({ item, status }) => item === "advisory" && status === "fail");
    expect(met(crossing(box(179, 51, -179, 54)))).toBe(true);
    expect(met(crossing(box(-1, 51, 1, 54)))).toBe(false);
    expect(crossing([]).legs[0].distanceNm).toBeCloseTo(342, -1);
  });
});
