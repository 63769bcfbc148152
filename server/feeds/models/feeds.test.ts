import { cellsAround } from "@/engine/core/cells";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { toGuidanceSet } from "@/engine/weather/guidance";
import { toWindField } from "@/engine/weather/windGrid";
import { FAULTS } from "@/server/standin/scenario";
import { backendOnStandIn } from "@/tests/support/modelsBackend";
import { describeRecordings, recorded } from "@/tests/support/recordings";
import { recordRange } from "./dafs";
import { createModelFeeds } from "./feeds";
import { readGfsStep } from "./gfs";

const AMES = { lat: 42, lon: -93.5 };
const DENVER = { lat: 39.75, lon: -104.75 };
const around = (...path) => cellsAround(path, 50);
const settled = () => new Promise((resolve) => setTimeout(resolve, 50));

function start(scenario, options) {
  const rig = backendOnStandIn(scenario, options);
  return Object.assign(rig, { models: createModelFeeds(rig.backend) });
}

describe("winds", () => {
  test("the sample blows about 270 at 20 over Iowa, for 54 hours and up to 30,000 ft", async () => {
    const { models, nowMs } = start();
    const field = toWindField((await models.winds(around(AMES))).data);
    const { dirDeg, kt } = field.at(AMES, 5000, nowMs);
    expect(Math.abs(dirDeg - 270)).toBeLessThan(5);
    expect(Math.abs(kt - 20)).toBeLessThan(2);
    expect(field.at(AMES, 30_000, nowMs + 54 * HOUR_MS).tempC).toBeLessThan(-30);
    expect(field.at(DENVER, 9000, nowMs)).toBeNull();
  });

  test.each([
    ["the Aleutians", { lat: 52.7, lon: 174.1 }, { lat: 51.9, lon: -176.6 }],
    ["Seattle to Juneau", { lat: 47.4, lon: -122.3 }, { lat: 58.4, lon: -134.6 }],
    ["Hawaii", { lat: 22, lon: -159.3 }, { lat: 19.7, lon: -155 }],
    ["the Caribbean", { lat: 18.4, lon: -66 }, { lat: 12, lon: -61.8 }],
  ])("they cover %s", async (_, from, to) => {
    const { models, nowMs } = start({ windAloft: { dirDeg: 45, kt: 34 } });
    const field = toWindField((await models.winds(around(from, to))).data);
    for (const end of [from, to]) {
      expect(field.at(end, 7500, nowMs)).toMatchObject({
        dirDeg: expect.closeTo(45),
        kt: expect.closeTo(34, 0),
      });
    }
  });

  test("elsewhere they are not covered, and nothing is asked", async () => {
    const { models, asked } = start();
    expect(await models.winds(around({ lat: 51.5, lon: 0 }))).toMatchObject({
      data: null,
      failure: "not-covered",
    });
    expect(asked).toEqual([]);
  });

  test("many users cost one request for each forecast hour, once a run", async () => {
    const rig = start();
    await Promise.all([AMES, DENVER, AMES].map((place) => rig.models.winds(around(place))));
    rig.nowMs += 3 * HOUR_MS;
    await rig.models.airColumn(DENVER);
    expect(rig.asked).toHaveLength(18);
  });

  test.each([
    ["403", () => new Response("", { status: 403 })],
    ["a web page", () => new Response("<html>Data file is not present</html>")],
  ])("a run that answers with %s gives way to the one before", async (_, refusal) => {
    const rig = start();
    rig.nowMs -= HOUR_MS;
    rig.intercept = (url) => (url.includes("gfs.t12z") ? refusal() : undefined);
    expect(await rig.models.winds(around(AMES))).toMatchObject({
      data: { runAt: "2027-01-06T06:00:00.000Z" },
      failure: null,
    });
  });

  test("a load that breaks off goes on from where it stopped", async () => {
    const rig = start();
    rig.intercept = (url) => (url.includes(".f066") ? new Response("", { status: 500 }) : undefined);
    expect((await rig.models.winds(around(AMES))).failure).toBe("unavailable");
    await settled();
    rig.intercept = () => undefined;
    rig.nowMs += MINUTE_MS;
    expect((await rig.models.winds(around(AMES))).failure).toBeNull();
    expect(rig.asked).toHaveLength(19);
  });

  test("an old run served under a new name is a failure, and the last good copy keeps its time", async () => {
    const rig = start();
    let firstReply;
    rig.intercept = async (_, usual) => void (firstReply ??= await (await usual()).arrayBuffer());
    const good = await rig.models.winds(around(AMES));
    rig.intercept = () => new Response(firstReply);
    rig.nowMs += 7 * HOUR_MS;
    expect(await rig.models.winds(around(AMES))).toMatchObject({
      data: { runAt: good.data.runAt },
      fetchedAt: good.fetchedAt,
      failure: "unavailable",
    });
  });

  test("a cold backend answers timeout and goes on loading", async () => {
    const rig = start({}, { sample: undefined });
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    rig.intercept = () => gate;
    expect(await rig.models.winds(around(AMES))).toMatchObject({ data: null, failure: "timeout" });
    release();
    expect((await rig.models.airColumn(AMES)).failure).toBeNull();
    expect(rig.asked).toHaveLength(18);
  });
});

describe("guidance", () => {
  test("it covers the present hour and two days more, for the stations that it has", async () => {
    const { models, nowMs } = start();
    const guidance = toGuidanceSet((await models.guidance(["KAMW", "XXXX"])).data);
    const steps = guidance.stepsFor("KAMW");
    expect(steps[0].timeMs).toBeLessThanOrEqual(nowMs);
    expect(steps.at(-1).timeMs).toBeGreaterThan(nowMs + 54 * HOUR_MS);
    expect(steps[0]).toMatchObject({ ceilingFt: null, ceilingKnown: true, visibilitySm: 10 });
    expect(guidance.stepsFor("XXXX")).toEqual([]);
  });

  test("it follows the sample's TAF", async () => {
    const steps = toGuidanceSet((await start().models.guidance(["KDBQ"])).data).stepsFor("KDBQ");
    const ceilingAt = (time) => steps.find(({ timeMs }) => timeMs === Date.parse(time)).ceilingFt;
    expect(["2027-01-06T20:00Z", "2027-01-06T21:00Z"].map(ceilingAt)).toEqual([700, null]);
  });

  test("a large bulletin is read to its end by ranges", async () => {
    const rig = start();
    rig.intercept = async (url, usual, { headers }) => {
      if (!url.includes("nbh")) return undefined;
      const text = await (await usual()).text();
      const [first, last] = headers.Range.match(/\d+/g).map(Number);
      return new Response((text.repeat(60) + text.replace("KAMW", "KEND")).slice(first, last + 1), {
        status: 206,
      });
    };
    expect(Object.keys((await rig.models.guidance(["KEND"])).data.stations)).toEqual(["KEND"]);
    expect(rig.asked.filter((url) => url.includes("nbh"))).toHaveLength(2);
  });

  test("with one product down, the other stands and the feed says that it failed", async () => {
    const rig = start();
    rig.intercept = (url) => (url.includes("nbh") ? new Response("", { status: 500 }) : undefined);
    const { data, failure } = await rig.models.guidance(["KAMW"]);
    expect([Object.keys(data.stations), failure]).toEqual([["KAMW"], "unavailable"]);
  });

  test("a scenario's own reports and a blank sky get no invented model data", async () => {
    const stationsIn = async (scenario) =>
      (await start(scenario).models.guidance(["KAMW", "KIOW"])).data?.stations;
    expect(Object.keys(await stationsIn({ reports: ["METAR KAMW 061753Z 00000KT 1SM OVC002"] }))).toEqual([
      "KIOW",
    ]);
    expect(await stationsIn({ blank: true })).toEqual({});
    expect((await start({ blank: true }).models.winds(around(AMES))).data).toBeNull();
  });
});

describe("icing and turbulence", () => {
  test("a level under the ground is missing, not smooth", async () => {
    const { data } = await start().models.hazards.turbulence(DENVER, 3);
    expect(data.validAt).toBe("2027-01-06T21:00:00.000Z");
    expect(data.levels.slice(0, 3).map(({ value }) => value)).toEqual([null, 0.26, 0.24]);
  });

  test("icing is found under the index's unnamed parameter, once for all places", async () => {
    const { models, asked } = start();
    const severities = async (place) =>
      (await models.hazards.icing(place, 0)).data.levels.map(({ value }) => value);
    expect(await severities({ lat: 46.75, lon: -92.25 })).toEqual([2, 3, 3, 2, 1, 0, 0]);
    expect(await severities(AMES)).toEqual([0, 0, 0, 0, 0, 0, 0]);
    expect(asked).toHaveLength(8);
  });

  test("Alaska is not covered", async () => {
    expect((await start().models.hazards.icing({ lat: 61, lon: -150 }, 0)).failure).toBe("not-covered");
  });
});

test.each(FAULTS.filter((fault) => fault !== "slow"))(
  "with the providers %s, no model feed has data",
  async (fault) => {
    const { models } = start({ faults: { "/nomads/": fault, "/nbm/": fault } });
    const feeds = [
      await models.winds(around(AMES)),
      await models.guidance(["KAMW"]),
      await models.hazards.icing(AMES, 0),
    ];
    expect(feeds).toEqual(Array(3).fill({ data: null, fetchedAt: null, failure: "unavailable" }));
  },
);

describeRecordings("real model files", () => {
  test("a GFS file gives heights in feet, winds in knots and degrees Celsius", () => {
    const file = recorded("general/grib2/gfs.t12z.pgrbf120.2p5deg.grib2");
    const nodes = [
      { lat: 40, lon: 255 },
      { lat: 30, lon: 270 },
    ];
    const step = readGfsStep(file, nodes, Date.parse("2011-01-10T12:00Z"), Date.parse("2011-01-15T12:00Z"));
    const { heightFt, eastKt, northKt, tempC } = step.levels.find(({ pressureHpa }) => pressureHpa === 700);
    expect([heightFt[0], eastKt[0], northKt[0], tempC[0], step.freezingLevelFt[1]]).toEqual(
      [10_035.76, 13.9, -3.85, 1.75, 8035.17].map((value) => expect.closeTo(value, 1)),
    );
  });

  test("an index gives a record's bytes", () => {
    const index = recorded("general/grib2/gfswave.t18z.atlocn.0p16.f001.grib2.idx").toString();
    expect(recordRange(index, (name) => name === "WDIR")).toBe("bytes=41723-100526");
    expect(recordRange(index, (name, level) => name === "SWDIR" && level.startsWith("3"))).toMatch(
      /^bytes=\d+-$/,
    );
  });
});
