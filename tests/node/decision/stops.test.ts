import {
  advisory,
  against,
  box,
  DOWN,
  fair,
  feed,
  findingOf,
  guidanceFeed,
  inMin,
  judge,
  metar,
  stationNear,
  taf,
  ask,
} from "./questions";

const LOW = "19006KT 10SM OVC008";
const NOTHING_KNOWN = "unknown ceiling, unknown visibility, unknown crosswind, unknown gust";
const BORROWED = "caution ceiling, caution visibility, caution crosswind, caution gust";
const near = (awayNm, higherFt = 0) => stationNear("KXXA", "KALO", { awayNm, higherFt });
const observed = (body, more) => ({ reports: [metar("KALO", body, more), taf("KALO")] });
const forecast = (body, leaveInMin = 180) => ({ leaveInMin, reports: [metar("KALO"), taf("KALO", body)] });
const seen = (more) => [
  {
    airportIdent: "KALO",
    observedAt: inMin(-5),
    windDirDeg: 180,
    windKt: 5,
    gustKt: null,
    visibilitySm: 10,
    ceilingFt: "none",
    ...more,
  },
];

describe("what each kind of evidence can fail and pass", () => {
  test.each([
    ["an observation fails up to 1 h ahead", { ...observed(LOW), leaveInMin: 60 }, "fail ceiling"],
    ["then it is a caution beside a forecast", { ...observed(LOW), leaveInMin: 61 }, "caution ceiling"],
    ["and after 3 h it is nothing", { ...observed(LOW), leaveInMin: 181 }, ""],
    [
      "with no forecast it fails up to 3 h",
      { reports: [metar("KALO", LOW)], leaveInMin: 170 },
      `fail ceiling, ${NOTHING_KNOWN}`,
    ],
    ["alone it passes up to 1 h", { reports: [metar("KALO")], leaveInMin: 60 }, ""],
    ["but no later", { reports: [metar("KALO")], leaveInMin: 61 }, NOTHING_KNOWN],
    ["90 minutes old is fresh", observed(undefined, { ageMin: 90 }), ""],
    ["a stale one never passes", observed(undefined, { ageMin: 91 }), NOTHING_KNOWN],
    ["a stale one still fails", observed(LOW, { ageMin: 170 }), `fail ceiling, ${NOTHING_KNOWN}`],
    ["until it is 3 h old", observed(LOW, { ageMin: 181 }), NOTHING_KNOWN],
    ["a stamp 5 minutes ahead is fresh", observed(undefined, { ageMin: -5 }), ""],
    ["one further ahead is not evidence", observed(LOW, { ageMin: -6 }), NOTHING_KNOWN],
    ["a TAF does not pass within 1 h", { reports: [taf("KALO")], leaveInMin: 30 }, NOTHING_KNOWN],
    ["a TAF passes beyond 1 h", { reports: [taf("KALO")], leaveInMin: 90 }, ""],
    ["a TAF fails at once", forecast("19006KT P6SM OVC008", 0), "fail ceiling"],
    [
      "a nearby TAF passes with an observation",
      { reports: [metar("KALO"), taf("KXXA")], stations: near(29, 1000), leaveInMin: 120 },
      "",
    ],
    ["not without one", { reports: [taf("KXXA")], stations: near(29), leaveInMin: 120 }, NOTHING_KNOWN],
    [
      "not from over 30 NM",
      { reports: [metar("KALO"), taf("KXXA")], stations: near(31), leaveInMin: 120 },
      NOTHING_KNOWN,
    ],
    [
      "not from over 1,000 ft higher",
      { reports: [metar("KALO"), taf("KXXA")], stations: near(5, 1001), leaveInMin: 120 },
      NOTHING_KNOWN,
    ],
    [
      "not beyond 6 h",
      {
        reports: [metar("KALO"), taf("KXXA")],
        stations: near(5),
        leaveInMin: 361,
        minimums: { nightAllowed: true },
      },
      NOTHING_KNOWN,
    ],
    [
      "a nearby TAF fails",
      { reports: [metar("KALO"), taf("KXXA", "19006KT P6SM OVC008")], stations: near(20), leaveInMin: 120 },
      "fail ceiling",
    ],
    [
      "guidance passes",
      { reports: [metar("KALO")], feeds: { guidance: guidanceFeed(["KALO"]) }, leaveInMin: 150 },
      "",
    ],
    [
      "guidance fails beside a fair TAF nearby",
      {
        reports: [metar("KALO"), taf("KXXA")],
        stations: near(20),
        feeds: { guidance: guidanceFeed(["KALO"], { visibilitySm: 2 }) },
        leaveInMin: 150,
      },
      "fail visibility",
    ],
    [
      "guidance yields to the airport's own TAF",
      { feeds: { guidance: guidanceFeed(["KALO"], { visibilitySm: 2 }) }, leaveInMin: 150 },
      "",
    ],
    [
      "guidance over 12 h old does not pass",
      { reports: [metar("KALO")], feeds: { guidance: guidanceFeed(["KALO"], {}, 721) }, leaveInMin: 150 },
      NOTHING_KNOWN,
    ],
    ["a station within 10 NM and 500 ft passes", { reports: [metar("KXXA")], stations: near(9, 500) }, ""],
    ["one higher than that is a caution", { reports: [metar("KXXA")], stations: near(9, 501) }, BORROWED],
    ["as is one within 30 NM", { reports: [metar("KXXA")], stations: near(29) }, BORROWED],
    [
      "which can fail",
      { reports: [metar("KXXA", LOW)], stations: near(29) },
      "fail ceiling, caution visibility, caution crosswind, caution gust",
    ],
    ["one further away is nothing", { reports: [metar("KXXA")], stations: near(31) }, NOTHING_KNOWN],
    [
      "a neighbour fills only the gap in a partial report",
      { reports: [metar("KALO", "19006KT 10SM"), metar("KXXA", "27030KT 10SM CLR")], stations: near(5) },
      "",
    ],
    ["the pilot's observation passes", { reports: [], observations: seen() }, ""],
    ["and fails, also beside a fair METAR", { observations: seen({ ceilingFt: 900 }) }, "fail ceiling"],
    [
      "what the pilot left out is unknown",
      { reports: [], observations: seen({ ceilingFt: null }) },
      "unknown ceiling",
    ],
    ["it goes stale", { reports: [], observations: seen({ observedAt: inMin(-91) }) }, NOTHING_KNOWN],
    ["a group that cannot be read is not ignored", observed("19006KT 10SM CLR ZZZZZZZ"), "unknown weather"],
  ])("%s", (_, given, expected) => expect(against(given)).toBe(expected));

  test("borrowed cloud is converted through sea level, and the lower reading kept", () => {
    const from = (higherFt) =>
      findingOf({ reports: [metar("KXXA", "19006KT 10SM OVC025")], stations: near(20, higherFt) }, "ceiling");
    expect(from(-900)).toMatchObject({
      status: "fail",
      value: 1600,
      text: "Ceiling 1,600 ft at KXXA (20 NM away and 900 ft lower), your limit is 2,000",
      receipt: { stationId: "KXXA", heightDifferenceFt: -900, reportedAt: inMin(-7) },
    });
    expect(from(900).value).toBe(2500);
  });
});

describe("the TAF", () => {
  test.each([
    ["TEMPO fails", "TEMPO 0620/0622 2SM", "fail visibility, caution taf-trend"],
    ["INTER fails", "INTER 0620/0622 2SM", "fail visibility, caution taf-trend"],
    ["PROB is a caution, thunder too", "PROB30 0620/0622 TSRA", "caution weather"],
    ["a BECMG fails from its start", "BECMG 0620/0623 28020KT", "fail crosswind"],
    ["a limit broken within the hour after is a caution", "FM062150 19028KT P6SM SKC", "caution gust"],
    ["later than that it is nothing", "FM062201 19028KT P6SM SKC", ""],
    [
      "a fall in category in the hour before is a caution",
      "FM062030 19006KT P6SM OVC028",
      "caution taf-trend",
    ],
    ["an earlier fall is not", "FM061930 19006KT P6SM OVC028", ""],
  ])("%s", (_, change, expected) => {
    const reports = [metar("KTIW"), taf("KTIW", `19006KT P6SM SKC ${change}`)];
    expect(against({ route: ["KTIW"], leaveInMin: 180, reports })).toBe(expected);
  });

  test("the old side of a BECMG fails until its end", () => {
    expect(against(forecast("19006KT P6SM OVC008 BECMG 0620/0622 SKC"))).toBe("fail ceiling");
  });

  test("a rise in category is no caution", () => {
    expect(against(forecast("19006KT P6SM OVC028 FM062040 19006KT P6SM SKC"))).toBe("");
  });

  test("what ended before now does not count", () => {
    const reports = [
      metar("KALO"),
      "TAF KALO 061120Z 0612/0712 19006KT 1SM OVC003 FM061745 19006KT P6SM SKC",
    ];
    expect(against({ reports })).toBe("");
  });

  test("the previous issue holds until the new one starts", () => {
    const reports = [
      metar("KALO"),
      "TAF KALO 061120Z 0612/0712 19006KT P6SM OVC008",
      "TAF KALO 061750Z 0620/0720 19006KT P6SM SKC",
    ];
    expect(against({ reports, leaveInMin: 90 })).toBe("fail ceiling");
    expect(against({ reports, leaveInMin: 200 })).toBe("");
  });
});

describe("limits", () => {
  test.each([
    ["at the limit", observed("19006KT 5SM CLR"), "caution visibility"],
    ["exactly 10% above it", observed("19006KT 10SM OVC022"), "caution ceiling"],
    [
      "M1/4SM is less than a quarter",
      { ...observed("19006KT M1/4SM CLR"), trip: { rules: "IFR" }, minimums: { visibilitySm: 0.25 } },
      "fail visibility",
    ],
    ["CAVOK passes any visibility", { ...observed("19006KT CAVOK"), minimums: { visibilitySm: 20 } }, ""],
    ["VFR needs 3 SM", { ...observed("19006KT 2SM CLR"), minimums: { visibilitySm: 1 } }, "fail visibility"],
    [
      "IFR does not",
      { ...observed("19006KT 2SM CLR"), minimums: { visibilitySm: 1 }, trip: { rules: "IFR" } },
      "",
    ],
    ["the steady wind is the peak", observed("31026KT 10SM CLR"), "fail gust"],
    ["gust spread", { ...observed("31008G20KT 10SM CLR"), minimums: { maxGustSpreadKt: 10 } }, "fail gust"],
    [
      "a range at its worst angle",
      { route: ["KTIW"], reports: [metar("KTIW", "21012KT 180V260 10SM CLR")] },
      "fail crosswind",
    ],
    ...["TSRA", "-FZRA", "FZDZ", "PL", "GR", "SQ", "FC", "VA"].map((code) => [
      code,
      observed(`19006KT 10SM ${code} CLR`),
      "fail weather",
    ]),
    ...["VCTS CLR", "FEW050CB"].map((code) => [code, observed(`19006KT 10SM ${code}`), "caution weather"]),
    ...["SGRA", "FZFG", "-SN"].map((code) => [code, observed(`19006KT 10SM ${code} CLR`), ""]),
    ["wind shear", forecast("19006KT P6SM SKC WS015/24045KT"), "caution weather"],
  ])("%s", (_, given, expected) => expect(against(given)).toBe(expected));

  test("a finding reads in a pilot's words, and a failing value never looks equal to its limit", () => {
    const textFor = (wind) =>
      findingOf({ route: ["KTIW"], reports: [metar("KTIW", `${wind} 10SM CLR`)] }, "crosswind").text;
    expect(textFor("27015KT")).toBe("Crosswind 15 kt on runway 17, your limit is 10");
    expect(textFor("14014KT")).toMatch(/^Crosswind 10\.\d kt on runway 17, your limit is 10$/);
  });
});

describe("runways, NOTAMs and night", () => {
  const closed = (text, wind = "19006KT") => ({
    reports: [metar("KALO", `${wind} 10SM CLR`), `!ALO 01/001 ALO ${text}`],
  });
  const confirmed = (ageMin, idents = ["KALO"]) => ({
    feeds: { notams: {}, tfrs: DOWN },
    confirmations: [{ subject: "notams", confirmedAt: inMin(-ageMin), idents }],
  });
  test.each([
    ["too short", { minimums: { minRunwayFt: 9000 } }, "fail runway"],
    [
      "nearly too short",
      { minimums: { minRunwayFt: 8000 }, reports: [metar("KALO", "00000KT 10SM CLR")] },
      "caution runway",
    ],
    [
      "a short runway is left out of the crosswind",
      { minimums: { minRunwayFt: 7000 }, reports: [metar("KALO", "19015KT 10SM CLR")] },
      "fail crosswind",
    ],
    [
      "only a marginal one is into the wind",
      { minimums: { minRunwayFt: 5900 }, reports: [metar("KALO", "19015KT 10SM CLR")] },
      "caution runway",
    ],
    [
      "turf, when paved only",
      { route: ["6Y9"], minimums: { pavedOnly: true }, reports: [] },
      `fail runway, ${NOTHING_KNOWN}`,
    ],
    ["a closed airport", closed("AD AP CLSD 2701060000-2701080000"), "fail notams, fail runway"],
    [
      "a closed runway one number from a listed one",
      closed("RWY 01/19 CLSD 2701060000-2701080000"),
      "caution runway",
    ],
    ["one that is like none of them", closed("RWY 06/24 CLSD 2701060000-2701080000"), ""],
    ["a closure that starts later", closed("AD AP CLSD 2701070000-2701080000"), ""],
    [
      "a closure that cannot be read",
      closed("RWY 18/36 N 2000FT CLSD 2701060000-2701080000"),
      "caution notams",
    ],
    ["a confirmation", confirmed(359), ""],
    ["one over 6 h old", confirmed(361), "unknown notams, unknown tfr"],
    ["one for another airport", confirmed(5, ["KAMW"]), "unknown notams, unknown tfr"],
    ["31 minutes before night", { leaveInMin: 290 }, ""],
    ["the last 30 minutes", { leaveInMin: 310 }, "caution night"],
    ["night", { leaveInMin: 330 }, "fail night"],
    ["night when allowed", { leaveInMin: 330, minimums: { nightAllowed: true } }, ""],
    [
      "night limits",
      { ...forecast("19006KT P6SM OVC035", 330), minimums: { nightAllowed: true, nightCeilingFt: 4000 } },
      "fail ceiling",
    ],
    ["a local flight that lands after dark", { leaveInMin: 280, trip: { durationMin: 60 } }, "fail night"],
  ])("%s", (_, given, expected) => expect(against(given)).toBe(expected));

  const findingsOn = (runways) => {
    const airports = { ...ask().airports, find: () => field };
    const field = { ...ask().airports.find("KALO"), runways };
    return judge({ airports, reports: [metar("KALO", "20020KT 10SM CLR")] }).findings;
  };
  const runway = (surface, headingEstimated) => ({
    id: "18/36",
    lengthFt: 3000,
    surface,
    helipad: false,
    lit: false,
    ends: [180, 360].map((trueHeadingDeg) => ({
      id: `${trueHeadingDeg / 10}`,
      trueHeadingDeg,
      headingEstimated,
    })),
  });
  test.each([
    ["a surveyed heading", [runway("paved", false)], 6.84],
    ["an estimated one, at its worst within 10°", [runway("unpaved", true)], 10],
    ["the surveyed one of two parallel runways", [runway("unpaved", true), runway("paved", false)], 6.84],
    ["no runway data, as fully across", [], 20],
  ])("the crosswind takes %s", (_, runways, crosswindKt) => {
    expect(findingsOn(runways).find(({ item }) => item === "crosswind").value).toBeCloseTo(crosswindKt);
  });

  test("water is no runway", () => {
    expect(findingsOn([runway("water", false)])).toContainEqual(
      expect.objectContaining({ status: "fail", text: "No usable runway: only water or a helipad" }),
    );
  });

  test("an unlit strip is a caution at night", () => {
    const strip = { route: ["6Y9"], reports: [], minimums: { nightAllowed: true } };

    expect(findingOf({ ...strip, leaveInMin: 400 }, "runway")).toMatchObject({
      status: "caution",
      text: "No usable runway is known to be lit",
    });
  });

  test.each([
    ["2027-06-21T10:00:00Z", false],
    ["2027-12-21T22:30:00Z", false],
    ["2027-12-21T18:00:00Z", true],
  ])("at Utqiagvik, with no sunset or no sunrise, %s is night: %s", (departureTime, night) => {
    expect(judge({ route: ["PABR"], trip: { departureTime } }).movements[0].night).toBe(night);
  });
});

describe("density altitude", () => {
  const limited = (more) => ({ minimums: { maxDensityAltitudeFt: 3000 }, leaveInMin: 120, ...more });
  test.each([
    [
      "is observed within the hour",
      limited({ leaveInMin: 0, ...observed(undefined, { temps: "40/10 A2992" }) }),
      "fail density-altitude",
    ],
    [
      "takes a borrowed temperature to the field's height",
      limited({
        leaveInMin: 0,
        stations: near(20, -4000),
        reports: [metar("KXXA", undefined, { temps: "34/10 A2992" })],
      }),
      `${BORROWED}, caution density-altitude`,
    ],
    ["is unknown later", limited(), "unknown density-altitude"],
    ["takes the pilot's temperature", limited({ route: [{ ident: "KALO", tempC: 10 }] }), ""],
    [
      "or the guidance's",
      limited({ feeds: { guidance: guidanceFeed(["KALO"], { tempC: 40 }) } }),
      "fail density-altitude",
    ],
  ])("%s", (_, given, expected) => expect(against(given)).toBe(expected));
});

describe("early signs", () => {
  const moist = (body, temps = "05/04 A3010") => ({
    leaveInMin: 120,
    reports: [metar("KALO", body, { temps }), taf("KALO")],
  });
  const atNight = (given) => ({
    ...given,
    route: ["KALO"],
    leaveInMin: 175,
    nowMs: Date.parse(inMin(120)),
    trip: { departureTime: inMin(290) },
    minimums: { nightAllowed: true },
  });
  const evening = (body, temps = "05/04 A3010", ...more) =>
    atNight({ reports: [metar("KALO", body, { temps, ageMin: -115 }), taf("KALO"), ...more] });
  const refreshed = (given) => {
    const { weather } = ask(given);
    const feeds = Object.fromEntries(
      ["metars", "tafs", "airmets"].map((name) => [name, feed(weather[name].data, -120)]),
    );
    return judge({ ...given, feeds }).findings.filter(
      ({ item, status }) => /ceiling|visibility/.test(item) && status !== "pass",
    );
  };
  const around = {
    ...stationNear("KXXA", "KALO", { awayNm: 20 }),
    ...stationNear("KXXB", "KALO", { awayNm: 35, bearingDeg: 90 }),
  };

  test("stations all around below the limits", () => {
    const given = {
      leaveInMin: 120,
      stations: around,
      reports: [...fair("KALO"), metar("KXXA", LOW), metar("KXXB", LOW)],
    };
    expect(findingOf(given, "ceiling")).toMatchObject({
      status: "caution",
      text: "2 of 2 stations within 40 NM are below your limits, the nearest KXXA (20 NM away)",
      receipt: { stationId: "KXXA" },
    });
    expect(against({ ...given, leaveInMin: 0 })).toBe("");
    expect(against({ ...given, reports: given.reports.slice(0, 3) })).toBe("");
  });

  test("low cloud counts in moist air only", () => {
    expect(against(moist("19006KT 10SM SCT012"))).toBe("caution ceiling");
    expect(against(moist("19006KT 10SM OVC024"))).toBe("caution ceiling");
    expect(against(moist("19006KT 10SM SCT012", "05/M08 A3010"))).toBe("");
  });

  test("mist near the limit, or patches of fog, count while the ground cools", () => {
    const thickening = [{ text: expect.stringContaining("Mist may thicken") }];
    expect(refreshed(evening("00000KT 6SM BR CLR"))).toMatchObject(thickening);
    expect(refreshed(evening("00000KT 10SM BCFG CLR"))).toMatchObject(thickening);
    const roomy = { ...evening("00000KT 6SM BR CLR"), minimums: { nightAllowed: true, visibilitySm: 3 } };
    expect(refreshed(roomy)).toEqual([]);
    expect(refreshed(evening("00000KT 10SM CLR"))).toEqual([]);
    expect(against(moist("00000KT 6SM BR CLR"))).toBe("");
  });

  test("a low forecast nearby counts at night with haze or an IFR G-AIRMET at the field", () => {
    const advisories = [advisory("AIRMET", "ifr", { polygon: box(-93, 42, -92, 43), validTo: inMin(400) })];
    const besideFog = (body) => ({
      ...evening(body, undefined, taf("KXXB", "00000KT 1SM BR SKC")),
      stations: around,
    });
    expect(refreshed(besideFog("00000KT 9SM CLR"))).toMatchObject([{ item: "visibility" }]);
    expect(refreshed({ ...besideFog("00000KT 10SM CLR"), advisories })).toMatchObject([
      { text: expect.stringContaining("under an IFR G-AIRMET") },
    ]);
    expect(refreshed(besideFog("00000KT 10SM CLR"))).toEqual([]);
    expect(refreshed({ ...evening("00000KT 10SM CLR"), advisories })).toEqual([]);
  });
});

describe("the pilot and the feeds", () => {
  const answered = (ageMin, items) => ({
    imsafe: { createdAt: inMin(-ageMin), items: { ...ask().imsafe.items, ...items }, notes: "" },
  });
  const aged = (name, ageMin) => ({ feeds: { [name]: feed(ask().weather[name].data, ageMin) } });
  test.each([
    ["IMSAFE holds for 12 h", answered(719), ""],
    ["and no longer", answered(721), "unknown imsafe"],
    ["one item unanswered", answered(0, { stress: undefined }), "unknown imsafe"],
    ["15 minutes late", { leaveInMin: -15 }, ""],
    ["a departure that has passed", { leaveInMin: -16 }, "unknown departure-time"],
    ["SIGMETs 30 minutes old", aged("sigmets", 30), ""],
    ["and older", aged("sigmets", 31), "unknown advisory"],
    ["or from the future", aged("cwas", -6), "unknown advisory"],
    ["old TFRs", aged("tfrs", 31), "unknown tfr"],
    ["TAFs 90 minutes old", aged("tafs", 90), ""],
    ["and older", aged("tafs", 91), "unknown taf-trend"],
    [
      "a feed still loading",
      { feeds: { airmets: { data: null, fetchedAt: null, failure: null } } },
      "unknown advisory",
    ],
    [
      "METARs down, though a TAF covers the time",
      { feeds: { metars: DOWN }, leaveInMin: 120 },
      "unknown weather",
    ],
  ])("%s", (_, given, expected) => expect(against(given)).toBe(expected));

  test("old data can still show No-Go", () => {
    const given = forecast("19006KT P6SM OVC008");
    expect(judge({ ...given, feeds: { tafs: feed(ask(given).weather.tafs.data, 200) } })).toMatchObject({
      verdict: "no-go",
      complete: false,
    });
  });
});
