import { IMSAFE_ITEMS } from "@/engine/core/pilot";
import { airportWaypoint } from "@/engine/airports/waypoints";
import { assessTrip } from "@/engine/decision/assessTrip";
import { loadAirports } from "@/server/airports";
import { PROBES } from "@/server/doctor";
import { FAULTS } from "@/server/standin/scenario";
import { airportsOf, NO_MODELS, relayOn, tripWeatherFrom } from "@/tests/support/relay";

const AIRPORTS = airportsOf("KAMW KIOW KALO KAMW");
/** The part of a trip's weather that each upstream address feeds. */
const PARTS = {
  "metars.cache": "metars",
  "tafs.cache": "tafs",
  "aircraftreports.cache": "pireps",
  "sigmets.cache": "sigmets",
  "gairmets.cache": "airmets",
  "/api/data/cwa": "cwas",
  getTfrList: "tfrs",
  "/geoserver/TFR": "tfrs",
  "/nmsapi/": "notams",
};

/** Lists that do not change by the day, and readings that carry their own times, by which they are dropped. */
const UNDATED = /Navaids|NWS (points|stations|observations)|UV|radar sites/;

async function judge(rig) {
  const weather = await tripWeatherFrom(rig, AIRPORTS);
  const now = new Date(rig.nowMs).toISOString();
  const { verdict, complete } = assessTrip({
    nowMs: rig.nowMs,
    trip: {
      departureTime: now,
      rules: "VFR",
      cruiseAltFt: 3000,
      waypoints: AIRPORTS.map((airport) => ({ ...airportWaypoint(airport), stop: true, groundMin: 10 })),
    },
    minimums: {
      name: "",
      ceilingFt: 2000,
      visibilitySm: 5,
      maxCrosswindKt: 10,
      maxGustKt: 25,
      nightAllowed: false,
    },
    aircraft: null,
    imsafe: {
      createdAt: now,
      items: Object.fromEntries(IMSAFE_ITEMS.map((item) => [item, false])),
      notes: "",
    },
    confirmations: [],
    observations: [],
    weather,
    airports: loadAirports(),
  });
  return { verdict, complete, parts: { ...weather, notams: weather.notams.KIOW } };
}

test("with every feed working, the Iowa trip is a Go", async () => {
  expect(await judge(relayOn({ faults: NO_MODELS }))).toMatchObject({ verdict: "go", complete: true });
});

describe.each(FAULTS)("a provider that is %s", (fault) => {
  test.concurrent.each(Object.entries(PARTS))(
    "at %s fails that part alone, and the trip is not a Go",
    async (path, part) => {
      const rig = relayOn({ faults: { ...NO_MODELS, [path]: fault } });
      const { verdict, complete, parts } = await judge(rig);
      expect(parts[part]).toEqual({
        data: null,
        fetchedAt: null,
        failure: fault === "slow" ? "timeout" : "unavailable",
      });
      expect(Object.values(PARTS).filter((other) => other !== part && parts[other].failure)).toEqual([]);
      expect({ verdict, complete }).toEqual({ verdict: "caution", complete: false });
    },
  );

  test.concurrent("everywhere leaves the backend up, with no feed claiming to work", async () => {
    const rig = relayOn({ faults: { "": fault } });
    const replies = await Promise.all(PROBES.map((path) => rig.api.request(path)));
    expect(replies.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
    const { feeds } = await rig.get("/health");
    const working = Object.keys(feeds).filter((name) => feeds[name].fetchedAt !== null);
    expect(working.filter((name) => fault !== "frozen" || !UNDATED.test(name))).toEqual([]);
  });
});

test("a copy kept through an outage stops giving a Go once it is old, and recovery restores it", async () => {
  const scenario = { faults: NO_MODELS };
  const rig = relayOn(scenario);
  await judge(rig);
  scenario.faults = { ...NO_MODELS, "sigmets.cache": "500" };
  rig.wait(31);
  const during = await judge(rig);
  expect(during.parts.sigmets).toMatchObject({
    fetchedAt: "2027-01-06T18:00:00.000Z",
    failure: "unavailable",
  });
  expect(during.verdict).toBe("caution");
  scenario.faults = NO_MODELS;
  rig.wait(1);
  expect((await judge(rig)).verdict).toBe("go");
});

test("a failing provider is asked less and less often, however many users wait", async () => {
  const rig = relayOn({ faults: { "metars.cache": "429" } });
  const askedAtS = [];
  for (let second = 0; second < 1_200; second += 5, rig.nowMs += 5_000) {
    const before = rig.asked.length;
    await Promise.all(["KAMW", "KDEN", "KSEA"].map((id) => rig.get(`/metar?ids=${id}`)));
    askedAtS.push(...rig.asked.slice(before).map(() => second));
  }
  expect(askedAtS).toEqual([0, 15, 45, 105, 225, 465, 765, 1065]);
});

test("the log and the health route hold nothing about a user, whatever fails", async () => {
  const SECRETS = /KPAO|PAO|GUMBO|36_-124|37\.|122\.|203\.0\.113/;
  const paths = [
    "/area?cells=36_-124",
    "/metar?ids=KPAO",
    "/taf?ids=KPAO",
    "/notams?id=KPAO",
    "/datis?id=KPAO",
    "/navpoints?ids=GUMBO,PAO",
    "/pireps?cell=36_-124&radiusNm=50",
    "/forecast?lat=37.46&lon=-122.11",
    "/aloft?lat=37.46&lon=-122.11",
    "/metar?ids=KPAO!",
    "/KPAO",
  ];
  const printed = ["log", "warn", "error"].map((method) => jest.spyOn(console, method));
  const quoting = (url) => [
    new Error(`cannot reach ${url}`),
    new Response(`<h1>${url}</h1>`),
    new Response(url, { status: 500 }),
  ];
  for (const index of [0, 1, 2]) {
    const rig = relayOn({}, { settings: { TRUSTED_PROXIES: "1" } });
    rig.intercept = (url) => {
      if (url.includes("/auth/")) return undefined;
      if (index === 0) throw quoting(url)[0];
      return quoting(url)[index];
    };
    await Promise.all(
      paths.map((path) => rig.api.request(path, { headers: { "X-Forwarded-For": "203.0.113.9" } })),
    );
    expect(rig.logged.length).toBeGreaterThan(10);
    expect(rig.logged.join("\n") + JSON.stringify(await rig.get("/health"))).not.toMatch(SECRETS);
  }
  expect(printed.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
