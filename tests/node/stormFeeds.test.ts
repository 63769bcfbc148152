import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PNG } from "pngjs";
import * as v from "valibot";
import { cellOf } from "@/engine/core/cells";
import { MINUTE_MS } from "@/engine/core/time";
import { ECHO_LEVELS, hasRadarCoverage, nearestRadarRegion } from "@/engine/weather/radar";
import { warningsAtPlace } from "@/engine/weather/stormAlerts";
import { advisoryList } from "@/schemas/replies/advisories";
import { cellAlerts, stormMotions } from "@/schemas/replies/storms";
import { echoLevel } from "@/server/feeds/storms/nightTile";
import { createApi } from "@/server/http/api";
import { SAMPLE_AIRPORTS } from "@/server/standin/sampleAirports";
import { createStandIn, standInBackend } from "@/server/standin/standIn";
import { SAMPLE_NOON } from "@/tests/support/sampleTime";

const airport = (id) => SAMPLE_AIRPORTS.find((each) => each.id === id);
const OKLAHOMA_TILE = "6/14/25";
const FAULTS = ["empty", "truncated", "html", "429", "500", "reshaped", "frozen"];

function startApi(scenario = {}, settings = {}) {
  const clock = { nowMs: Date.parse(SAMPLE_NOON) + MINUTE_MS };
  const stage = { scenario, nowMs: () => clock.nowMs };
  const standIn = createStandIn(stage);
  const asked = [];
  const fetch = (url, init) => (asked.push(url), standIn.request(url, init));
  const api = createApi(standInBackend(stage, { fetch, settings, log: () => {} }));
  const feed = async (path) => (await api.request(`/storms/${path}`)).json();
  return {
    clock,
    feed,
    request: (path) => api.request(`/storms/${path}`),
    askedFor: (part) => asked.filter((url) => url.includes(part)).length,
    async warningsAt(place) {
      const { data } = await feed(`cell-alerts?cell=${cellOf(place)}`);
      return warningsAtPlace(v.parse(cellAlerts, data), place, clock.nowMs)?.alerts;
    },
    async tilePath(look = "day") {
      return `radar/conus/${Date.parse((await feed("radar/conus")).data.at(-1))}/${OKLAHOMA_TILE}/${look}.png`;
    },
  };
}

describe("warnings", () => {
  test("a place gets those with a polygon and those that name zones, and Iowa is clear", async () => {
    const { warningsAt } = startApi();
    expect(await warningsAt(airport("KOKC"))).toMatchObject([
      { title: "Severe Thunderstorm Warning", certain: true },
      { title: "Tornado Watch", certain: true },
    ]);
    expect(await warningsAt(airport("KAMW"))).toEqual([]);
  });

  test("a place outside the United States is not covered, rather than clear", async () => {
    expect(await startApi().warningsAt({ lat: 43.68, lon: -79.63 })).toBeUndefined();
  });

  test("a zone without an outline may apply across its county, until the outline arrives", async () => {
    const scenario = { faults: { "/zones/": "html" } };
    const { warningsAt, feed, clock } = startApi(scenario);
    expect(await warningsAt(airport("KDLH"))).toMatchObject([
      { title: "Winter Storm Warning", certain: false },
    ]);
    expect((await feed("advisories?kind=watch")).data.unreadCount).toBe(1);
    scenario.faults = {};
    clock.nowMs += 3 * MINUTE_MS;
    expect(await warningsAt(airport("KDLH"))).toMatchObject([{ certain: true }]);
  });

  test("outlines are kept on disk across a restart", async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), "zones-"));
    await startApi({}, { DATA_DIR }).feed("alerts");
    const restarted = startApi({}, { DATA_DIR });
    expect(await restarted.warningsAt(airport("KDLH"))).toMatchObject([{ certain: true }]);
    expect(restarted.askedFor("/zones/")).toBe(0);
    rmSync(DATA_DIR, { recursive: true });
  });

  test("an id leads to the update that replaced it, and to nothing once the event is over", async () => {
    const scenario = { warnings: ["ames-tornado"] };
    const { warningsAt, feed, clock } = startApi(scenario);
    const [{ id }] = await warningsAt(airport("KAMW"));
    const textsWith = async (warning) => {
      scenario.warnings = [warning];
      clock.nowMs += MINUTE_MS;
      return (await feed(`alerts/${id}`)).data.advisories.map(({ text }) => text);
    };
    expect(await textsWith("ames-tornado-update")).toEqual([expect.stringContaining("now over Ames")]);
    expect(await textsWith("ames-tornado-cancelled")).toEqual([]);
  });
});

test.each([
  ["warning", "Tornado Warning"],
  ["watch", "Tornado Watch"],
  ["MCD", "Mesoscale Discussion 42"],
  ["outlook", "Day 1 Outlook: Slight Risk"],
])("advisories of kind %s have the app's shape, and a blank sky has none", async (kind, title) => {
  const { advisories } = v.parse(advisoryList, (await startApi().feed(`advisories?kind=${kind}`)).data);
  expect(advisories.map((advisory) => advisory.title)).toContain(title);
  expect((await startApi({ blank: true }).feed(`advisories?kind=${kind}`)).data).toMatchObject({
    advisories: [],
    unreadCount: 0,
  });
});

test("storm cells move toward the northeast", async () => {
  const cells = v.parse(stormMotions, (await startApi().feed("tracks?cell=34_-98")).data);
  expect(cells.length).toBeGreaterThan(3);
  expect(new Set(cells.map(({ towardDeg }) => towardDeg))).toEqual(new Set([60]));
});

describe.each([
  ["alerts", "/alerts/active", FAULTS],
  ["advisories?kind=outlook", "/spc/", FAULTS],
  ["advisories?kind=MCD", "/nwsMaps/", FAULTS],
  ["tracks?cell=34_-98", "/stormTracks/", FAULTS],
  // Reshaping renames nothing that the list of frames is read from.
  ["radar/conus", "/geoserver/", FAULTS.filter((fault) => fault !== "reshaped")],
])("%s", (path, upstream, faults) => {
  test.each(faults)("fails when its source is %s", async (fault) => {
    expect(await startApi({ faults: { [upstream]: fault } }).feed(path)).toMatchObject({
      data: null,
      failure: "unavailable",
    });
  });
});

describe("radar", () => {
  test("the loop spans about an hour and keeps its earlier frames as new ones come", async () => {
    const { feed, clock } = startApi();
    const { data: before } = await feed("radar/conus");
    clock.nowMs += 4 * MINUTE_MS;
    const { data: after } = await feed("radar/conus");
    expect(Date.parse(before.at(-1)) - Date.parse(before[0])).toBeGreaterThanOrEqual(50 * MINUTE_MS);
    expect(after.filter((time) => before.includes(time)).length).toBeGreaterThanOrEqual(5);
  });

  test("many users cost the source one request for a picture, by day and night together", async () => {
    const { request, tilePath, askedFor } = startApi();
    const paths = [await tilePath("day"), await tilePath("night")];
    const replies = await Promise.all(Array.from({ length: 200 }, (_, user) => request(paths[user % 2])));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
    expect([askedFor("GetMap"), askedFor("GetCapabilities")]).toEqual([1, 1]);
  });

  test("only listed times and the region's own tiles are asked for", async () => {
    const { request, tilePath, askedFor } = startApi();
    const path = await tilePath();
    const others = [
      path.replace(/\d{13}/, (time) => Number(time) + 1),
      path.replace(OKLAHOMA_TILE, "6/40/25"),
      path.replace(OKLAHOMA_TILE, "7/29/50"),
    ];
    for (const other of others) expect((await request(other)).status).toBe(404);
    expect(askedFor("GetMap")).toBe(0);
  });

  test.each(["empty", "truncated", "html", "500"])(
    "a picture that is %s is an error, and is not asked for again at once",
    async (fault) => {
      const { request, tilePath, askedFor } = startApi({ faults: { GetMap: fault } });
      for (const look of ["day", "night", "day"])
        expect((await request(await tilePath(look))).status).toBe(502);
      expect(askedFor("GetMap")).toBe(1);
    },
  );

  test("at night a picture is red alone, with each level its own brightness", async () => {
    const { request, tilePath } = startApi();
    const { data } = PNG.sync.read(Buffer.from(await (await request(await tilePath("night"))).arrayBuffer()));
    const colors = new Set();
    for (let offset = 0; offset < data.length; offset += 4) colors.add(data.readUIntBE(offset, 3));
    expect(colors).toEqual(new Set([0, ...ECHO_LEVELS.map(({ nightRed }) => nightRed << 16)]));
  });

  test("the weather service's colors keep their order at night, dark ones too", () => {
    const scale = [
      [
        [204, 207, 180],
        [150, 145, 83],
        [65, 91, 158],
        [106, 208, 228],
      ],
      [
        [53, 213, 91],
        [9, 94, 9],
      ],
      [
        [234, 210, 4],
        [255, 128, 0],
      ],
      [
        [255, 0, 0],
        [113, 0, 0],
      ],
      [
        [255, 255, 255],
        [255, 146, 255],
        [178, 0, 255],
        [99, 0, 214],
      ],
    ];
    scale.forEach((colors, level) =>
      colors.forEach((color) => expect([color, echoLevel(...color)]).toEqual([color, level])),
    );
  });

  test("coverage holds every sample airport, and not the rest of the world", () => {
    expect(SAMPLE_AIRPORTS.filter((each) => !hasRadarCoverage(each))).toEqual([]);
    expect(["PANC", "PHNL", "KMIA"].map((id) => nearestRadarRegion(airport(id)))).toEqual([
      "alaska",
      "hawaii",
      "conus",
    ]);
    const beyond = [
      [51.5, -0.1],
      [53.5, -113.5],
      [71.3, -156.8],
      [40, 85],
      [32, -65],
    ];
    expect(beyond.filter(([lat, lon]) => hasRadarCoverage({ lat, lon }))).toEqual([]);
  });
});
