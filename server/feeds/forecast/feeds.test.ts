import * as v from "valibot";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { feedOf } from "@/schemas/replies/feed";
import { forecast } from "@/schemas/replies/forecast";
import { createApi } from "@/server/http/api";
import { backendOnStandIn } from "@/tests/support/modelsBackend";

const AMES = "lat=42.05&lon=-93.6";
const refused = (status) => new Response("", { status });

function start(scenario) {
  const rig = backendOnStandIn(scenario);
  const api = createApi(rig.backend);
  const ask = async (where = AMES) =>
    v.parse(feedOf(forecast), await (await api.request(`/forecast?${where}`)).json());
  const failedParts = async () =>
    Object.entries((await ask()).data.parts).flatMap(([name, { failure }]) => (failure ? [name] : []));
  return Object.assign(rig, { api, ask, failedParts });
}

test("a place gets every part, and a second user of it costs no request", async () => {
  const { ask, asked, failedParts } = start();
  const { timeZone, sunEvents, parts } = (await ask()).data;
  const requestCount = asked.length;
  expect(await failedParts()).toEqual([]);
  expect(asked).toHaveLength(requestCount);
  expect(timeZone).toBe("America/Chicago");
  expect(sunEvents).toContainEqual({ kind: "sunset", time: expect.stringMatching(/^2027-01-06T2(2:5|3:0)/) });
  expect(parts.days.data.map(({ date }) => date.slice(8))).toEqual([
    "06",
    "07",
    "08",
    "09",
    "10",
    "11",
    "12",
  ]);
  expect(parts.guidanceDays.data.map(({ date }) => date)).toContain("2027-01-15");
});

test.each([
  ["/forecast/hourly", ["hours"]],
  ["/observations", ["observed"]],
  ["/airnow/", ["airQuality"]],
  ["/epa/", ["uv"]],
  ["/nbm/", ["guidanceDays"]],
  ["/nws/", ["observed", "hours", "days", "uv"]],
])("with %s down, only %j fail", async (path, parts) => {
  const rig = start();
  rig.intercept = (url) => (url.includes(path) ? refused(503) : undefined);
  expect(await rig.failedParts()).toEqual(parts);
  expect(rig.logged.join()).not.toMatch(/42|93|KAMW/);
});

test("a passing 500 is tried again", async () => {
  const rig = start();
  let failuresLeft = 2;
  rig.intercept = (url) => (url.endsWith("/hourly") && failuresLeft-- > 0 ? refused(500) : undefined);
  expect(await rig.failedParts()).toEqual([]);
});

test("sources that go on sending the same reply have failed two days later", async () => {
  const rig = start();
  const firstReplies = new Map();
  rig.intercept = async (url, usual) => {
    const path = url.split("?")[0];
    if (!firstReplies.has(path)) firstReplies.set(path, await (await usual()).text());
    return new Response(firstReplies.get(path));
  };
  await rig.ask();
  rig.nowMs += 48 * HOUR_MS;
  expect(await rig.failedParts()).toEqual(["observed", "hours", "days", "airQuality"]);
});

test("later observations are added to those held", async () => {
  const rig = start();
  await rig.ask();
  rig.nowMs += 61 * MINUTE_MS;
  const { latest, pressures } = (await rig.ask()).data.parts.observed.data;
  expect(rig.asked.findLast((url) => url.includes("/observations"))).toContain("start=2027-01-06T18:00:00Z");
  expect([latest.time, pressures.length]).toEqual(["2027-01-06T19:00:00.000Z", 24]);
});

test("outside the US it says so", async () => {
  expect(await start().ask("lat=51.5&lon=-0.1")).toMatchObject({ data: null, failure: "not-covered" });
});

test("a fine position is rounded before it goes on, and a bad one is refused", async () => {
  const { api, ask, asked } = start();
  await ask("lat=42.03471&lon=-93.61994");
  expect(asked[0]).toMatch(/\/points\/42\.05,-93\.6$/);
  for (const path of [
    "/forecast",
    "/forecast?lat=&lon=",
    "/aloft?lat=91&lon=0",
    `/aloft/icing?${AMES}&hoursAhead=1`,
  ]) {
    expect((await api.request(path)).status).toBe(400);
  }
});

test("a run on forecasts leaves half of the provider's limit for warnings", async () => {
  const { ask, asked } = start();
  for (let step = 0; step < 60; step++) await ask(`lat=${35 + step / 10}&lon=-95`);
  expect(asked.filter((url) => url.includes("/nws/"))).toHaveLength(150);
});
