import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { Database } from "node-sqlite3-wasm";
import { PUSH_PLATFORMS } from "@/engine/core/storms";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { createPushService } from "@/server/alerts/pushService";
import { createAlertFeed } from "@/server/feeds/storms/alertFeed";
import { createApi } from "@/server/http/api";
import { pushRoutes } from "@/server/http/pushRoutes";
import { standInBackend } from "@/server/standin/standIn";
import { startLiveBackend } from "@/tests/support/liveBackend";
import { startPushReceivers } from "@/tests/support/pushReceivers";
import { SAMPLE_NOON } from "@/tests/support/sampleTime";

const AMES = { lat: 41.99, lon: -93.62, radiusMi: 10 };
const OMAHA = { lat: 41.3, lon: -95.89, radiusMi: 25 };

let receivers, scenario, nowMs, logged, cleanups;

beforeEach(async () => {
  receivers = await startPushReceivers();
  [scenario, nowMs, logged, cleanups] = [{ blank: true, warnings: [] }, Date.parse(SAMPLE_NOON), [], []];
});

afterEach(async () => {
  for (const cleanup of cleanups) await cleanup();
  receivers.close();
});

async function until(isMet) {
  for (let waits = 0; !isMet(); waits += 1)
    await (waits < 1500 ? pause(20) : Promise.reject(new Error("Gave up.")));
}

function newBackend(options = {}) {
  const stage = { scenario, nowMs: () => nowMs };
  const backend = standInBackend(stage, {
    settings: receivers.settings,
    sample: undefined,
    log: (line) => logged.push(line),
    ...options,
  });
  cleanups.push(backend.close);
  return backend;
}

function areaClient(request) {
  const send = (method, id, body, headers) =>
    request(`/push/areas/${id}`, { method, headers, body: JSON.stringify(body) });
  return {
    send,
    async register(platform, area = AMES, token = receivers.newToken(platform)) {
      const id = randomUUID();
      expect((await send("PUT", id, { platform, token, ...area })).status).toBe(204);
      return { id, platform, token };
    },
  };
}

/** The push routes alone, with `after` to move the clock and run a check. */
function startPush(options) {
  const backend = newBackend(options);
  const service = createPushService(backend, createAlertFeed(backend));
  return {
    ...areaClient(pushRoutes(backend, service).request),
    stop: backend.close,
    async after(waitMs, warnings = scenario.warnings) {
      nowMs += waitMs;
      scenario.warnings = warnings;
      await service.check();
      return receivers.received.splice(0);
    },
  };
}

const titles = (pushes) => pushes.map(({ message }) => message.title);

test("check 10: a warning in the stand-in reaches each protocol's receiver, and its id opens the text", async () => {
  const api = createApi(newBackend());
  const { register } = areaClient(api.request);
  const devices = [];
  for (const platform of PUSH_PLATFORMS) {
    devices.push(await register(platform));
    await register(platform, OMAHA);
  }

  scenario.warnings = ["ames-tornado"];
  nowMs += MINUTE_MS;
  await until(() => receivers.received.length + receivers.refused.length >= 3);

  expect(receivers.refused).toEqual([]);
  expect(receivers.received.map(({ token }) => token).sort()).toEqual(
    devices.map(({ token }) => token).sort(),
  );
  for (const { message } of receivers.received) {
    expect(message).toMatchObject({ title: "Tornado Warning", sample: false });
    const { data } = await (await api.request(`/storms/alerts/${message.id}`)).json();
    expect(data.advisories[0].text).toContain("capable of producing a tornado");
  }
});

test("the receivers refuse a push signed with other keys", async () => {
  const others = await startPushReceivers();
  cleanups.push(others.close);
  const { VAPID_PRIVATE_KEY, APNS_KEY_FILE, FCM_SERVICE_ACCOUNT_FILE } = others.settings;
  const push = startPush({
    settings: { ...receivers.settings, VAPID_PRIVATE_KEY, APNS_KEY_FILE, FCM_SERVICE_ACCOUNT_FILE },
  });
  for (const platform of PUSH_PLATFORMS) await push.register(platform);
  expect(await push.after(0, ["ames-tornado"])).toEqual([]);
  expect(receivers.refused.sort()).toEqual(["bad signature", "bad signature", "not signed in"]);
});

test("an event is pushed once across updates, gaps and restarts, and again when it is upgraded", async () => {
  let push = startPush();
  await push.register("ios");
  const [first] = await push.after(0, ["ames-tornado"]);
  expect(await push.after(MINUTE_MS, ["ames-tornado-update"])).toEqual([]);
  await push.after(MINUTE_MS, []);
  push.stop();

  push = startPush();
  expect(await push.after(HOUR_MS, ["ames-tornado-update"])).toEqual([]);
  const upgrades = await push.after(MINUTE_MS, ["ames-tornado-upgrade"]);
  expect(upgrades.map(({ collapseKey }) => collapseKey)).toEqual([first.collapseKey]);
  expect(await push.after(MINUTE_MS, ["ames-tornado-update"])).toEqual([]);
  expect(await push.after(MINUTE_MS, ["ames-tornado-upgrade"])).toEqual([]);
});

test("an event number that comes round again is a new event", async () => {
  const push = startPush();
  await push.register("ios");
  await push.after(0, ["ames-tornado"]);
  await push.after(4 * HOUR_MS, []);
  expect(await push.after(MINUTE_MS, ["ames-tornado"])).toHaveLength(1);
});

test("messages without an event code are linked by their references", async () => {
  const push = startPush();
  await push.register("android");
  expect(titles(await push.after(0, ["ames-emergency"]))).toEqual(["Civil Emergency Message"]);
  expect(await push.after(MINUTE_MS, ["ames-emergency-update"])).toEqual([]);
});

test("a test and a cancellation are never pushed", async () => {
  const push = startPush();
  await push.register("web");
  expect(await push.after(0, ["ames-tornado-test", "ames-tornado-cancelled"])).toEqual([]);
});

test("an area set during a warning gets it, and the others do not get it again", async () => {
  const push = startPush();
  await push.register("ios");
  await push.after(0, ["ames-blizzard"]);
  const { token } = await push.register("web");
  expect((await push.after(0)).map((each) => each.token)).toEqual([token]);
});

test("a warning whose zone outline cannot be fetched goes to its county", async () => {
  scenario.faults = { "/zones/": "500" };
  const push = startPush();
  const { token } = await push.register("ios");
  await push.register("ios", OMAHA);
  expect((await push.after(0, ["ames-blizzard"])).map((each) => each.token)).toEqual([token]);
});

describe.each(PUSH_PLATFORMS)("%s", (platform) => {
  test("a failed send is retried, also while the list cannot be fetched", async () => {
    const push = startPush();
    await push.register(platform);
    receivers.decide = () => "busy";
    await push.after(0, ["ames-tornado"]);
    receivers.decide = () => "accept";
    scenario.faults = { "/alerts/": "500" };
    expect(await push.after(1_000)).toEqual([]);
    expect(await push.after(MINUTE_MS)).toHaveLength(1);
    expect(await push.after(10 * MINUTE_MS)).toEqual([]);
  });

  test("a dead token loses all its areas", async () => {
    const push = startPush();
    const { token } = await push.register(platform);
    await push.register(platform, OMAHA, token);
    receivers.decide = () => "dead";
    await push.after(0, ["ames-tornado"]);
    push.stop();
    expect(readDatabase()).toMatchObject({ areas: [], deliveries: [] });
  });
});

test.each([
  ["is cancelled", MINUTE_MS, {}],
  ["runs out while the list cannot be fetched", 2 * HOUR_MS, { "/alerts/": "500" }],
])("retries stop when the warning %s", async (_name, waitMs, faults) => {
  const push = startPush();
  await push.register("ios");
  receivers.decide = () => "busy";
  await push.after(0, ["ames-tornado"]);
  receivers.decide = () => "accept";
  scenario.faults = faults;
  expect(await push.after(waitMs, ["ames-tornado-cancelled"])).toEqual([]);
});

test("an area can be changed or removed only with its own token, and never read", async () => {
  const push = startPush();
  const { id, token } = await push.register("ios");
  const stranger = { platform: "ios", token: receivers.newToken("ios") };
  await push.send("PUT", id, { ...stranger, ...OMAHA });
  await push.send("POST", `${id}/removal`, stranger);
  expect((await push.send("GET", id)).status).toBe(404);
  expect((await push.after(0, ["ames-tornado"])).map((each) => each.token)).toEqual([token]);

  await push.send("POST", `${id}/removal`, { platform: "ios", token });
  expect(await push.after(MINUTE_MS, ["ames-blizzard"])).toEqual([]);
});

test("a moved area is matched where it now is", async () => {
  const push = startPush();
  const { id, platform, token } = await push.register("ios");
  await push.send("PUT", id, { platform, token, ...OMAHA });
  expect(await push.after(0, ["ames-tornado"])).toEqual([]);
  await push.send("PUT", id, { platform, token, ...AMES });
  expect(await push.after(0)).toHaveLength(1);
});

test("registration is validated and limited", async () => {
  const push = startPush({
    settings: { ...receivers.settings, MAX_ALERT_AREAS: "21", FCM_SERVICE_ACCOUNT_FILE: "" },
  });
  const good = { platform: "ios", token: receivers.newToken("ios"), ...AMES };
  const status = async (change, id = randomUUID()) =>
    (await push.send("PUT", id, { ...good, ...change })).status;
  const faults = [
    { lat: 91 },
    { lon: "west" },
    { radiusMi: 0 },
    { radiusMi: 51 },
    { token: "../x" },
    { platform: "pager" },
    { platform: "web" },
  ];
  for (const fault of faults) expect(await status(fault)).toBe(400);
  expect(await status({}, "my-home-address")).toBe(400);
  expect(await status({ platform: "android" })).toBe(501);

  for (let count = 0; count < 20; count += 1) expect(await status({})).toBe(204);
  expect(await status({})).toBe(409);
  expect(await status({ token: receivers.newToken("ios") })).toBe(204);
  expect(await status({ token: receivers.newToken("ios") })).toBe(507);
  for (let count = 0; count < 100; count += 1) await status({});
  expect(await status({})).toBe(429);
});

test("sample warnings are labelled, and never reach a live backend's areas in the same folder", async () => {
  const live = startPush();
  await live.register("ios");
  live.stop();
  const sample = startPush({ sample: { clockOffsetMs: 0 } });
  const { token } = await sample.register("ios");
  expect(await sample.after(0, ["ames-tornado"])).toMatchObject([
    { token, message: { title: "Sample, not real: Tornado Warning", sample: true } },
  ]);
});

function readDatabase() {
  const database = new Database(join(receivers.settings.DATA_DIR, "alerts.sqlite"));
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  const tables = database.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const contents = Object.fromEntries(
    tables.map(({ name }) => [name, database.all(`SELECT * FROM ${name}`)]),
  );
  database.close();
  return contents;
}

test("the database and the logs hold nothing about a user but area and token", async () => {
  const push = startPush();
  const [id, token] = [randomUUID(), receivers.newToken("web")];
  const body = { platform: "web", token, lat: 41.99217, lon: -93.62184, radiusMi: 10, name: "PRIVATE-NAME" };
  await push.send("PUT", id, body, { "User-Agent": "PRIVATE-AGENT", "X-Forwarded-For": "PRIVATE-ADDRESS" });
  const gone = await push.register("ios");
  await push.send("POST", `${gone.id}/removal`, gone);
  receivers.decide = () => "busy";
  await push.after(0, ["ames-tornado"]);
  push.stop();

  const { areas, deliveries, ...aboutWeather } = readDatabase();
  expect(areas).toEqual([
    { id: 1, areaId: id, platform: "web", token, lat: 41.99, lon: -93.62, radiusMi: 10 },
  ]);
  expect(Object.keys(deliveries[0])).toEqual([
    "event",
    "area",
    "platform",
    "sentRank",
    "message",
    "attempts",
    "dueMs",
  ]);
  expect(Object.keys(aboutWeather)).toEqual(["events", "messages"]);
  const folder = receivers.settings.DATA_DIR;
  const everyByte = readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), "latin1"))
    .join();
  expect(everyByte).not.toMatch(new RegExp(`PRIVATE|${gone.token}`));
  expect(logged).toEqual(["web push failed: status 429 (1 to retry)"]);
});

test("killing the backend in the middle of delivery loses no area and no warning", async () => {
  const start = async (warnings) => {
    const backend = await startLiveBackend({ blank: true, warnings }, receivers.settings);
    cleanups.push(backend.kill);
    return backend;
  };
  const first = await start([]);
  const { register } = areaClient((path, init) => fetch(`${first.origin}/api${path}`, init));
  const tokens = [];
  for (let count = 0; count < 90; count += 1) tokens.push((await register(PUSH_PLATFORMS[count % 3])).token);
  const rival = await start([]);
  const refusal = await areaClient((path, init) => fetch(`${rival.origin}/api${path}`, init)).send(
    "PUT",
    randomUUID(),
    { platform: "ios", token: receivers.newToken("ios"), ...AMES },
  );
  expect(refusal.status).toBe(500);
  await rival.kill();
  await first.kill();

  let askedCount = 0;
  receivers.decide = () => ((askedCount += 1) <= 30 ? "accept" : new Promise(() => {}));
  const second = await start(["ames-tornado"]);
  await until(() => askedCount >= 60);
  await second.kill();
  expect(receivers.received).toHaveLength(30);

  receivers.decide = () => "accept";
  await start(["ames-tornado"]);
  const reached = () => new Set(receivers.received.map(({ token }) => token));
  await until(() => reached().size === tokens.length);
  expect(reached()).toEqual(new Set(tokens));
  expect(new Set(receivers.received.map(({ collapseKey }) => collapseKey)).size).toBe(1);
});
