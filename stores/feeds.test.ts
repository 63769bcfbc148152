import * as v from "valibot";
import { SAMPLE_HEADER } from "@/engine/core/feed";
import { quitApp } from "@/tests/support/phone";

const FETCHED_AT = "2027-01-06T17:55:00.000Z";
const query = { path: "/words", schema: v.string(), refreshMs: 60_000 };
const good = (data) => ({ data, fetchedAt: FETCHED_AT, failure: null });
const failed = (failure) => ({ data: null, fetchedAt: null, failure });

function answer(feed, headers = {}) {
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    status: 200,
    headers: { get: (name) => headers[name] ?? null },
    json: async () => feed,
  }));
}

function goOffline() {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
}

function neverAnswer() {
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
}

async function relaunch() {
  await jest.advanceTimersByTimeAsync(0);
  await quitApp();
  await require("./launch").openStores();
  const feeds = require("./feeds");
  return {
    ...feeds,
    ...require("@/services/backend/connection"),
    onShow: () => feeds.heldFeeds.getState().get(query.path),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("offline, a relaunch gives the cached copy with its own time", async () => {
  answer(good("clear"));
  await (await relaunch()).refreshFeed(query);
  goOffline();
  expect(await (await relaunch()).refreshFeed(query)).toEqual({ ...good("clear"), failure: "offline" });
});

test("the cached copy shows at once, and a silent backend is given up after 10 s", async () => {
  answer(good("clear"));
  await (await relaunch()).refreshFeed(query);
  neverAnswer();
  const app = await relaunch();
  void app.refreshFeed(query);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(app.onShow()).toEqual(good("clear"));
  await jest.advanceTimersByTimeAsync(1);
  expect(app.onShow()).toEqual({ ...good("clear"), failure: "timeout" });
});

test("a reply of the wrong shape is a failure, and the last good copy stays", async () => {
  const app = await relaunch();
  answer(good(42));
  expect(await app.refreshFeed(query)).toEqual(failed("unavailable"));
  answer(good("clear"));
  await app.refreshFeed(query);
  answer({ version: 2 });
  expect(await app.refreshFeed(query)).toEqual({ ...good("clear"), failure: "unavailable" });
});

test.each(["", "0000000000000{not json", `0000000000000${JSON.stringify(good(42))}`])(
  "a damaged cached copy counts as none: %j",
  async (text) => {
    await require("@react-native-async-storage/async-storage").setItem("cache:live/words", text);
    goOffline();
    expect(await (await relaunch()).refreshFeed(query)).toEqual(failed("offline"));
  },
);

test.each([
  ["a good reply", good({ winds: good("calm") }), 60],
  ["a failed reply", failed("unavailable"), 10],
  ["a reply with a failed part", good({ winds: failed("unavailable") }), 10],
  ["a feed that is not configured", failed("not-configured"), 60],
  ["a part that does not cover the place", good({ winds: failed("not-covered") }), 60],
])("%s is asked for again in good time", async (_case, reply, seconds) => {
  const inParts = { ...query, schema: v.any(), partsOf: Object.values };
  const app = await relaunch();
  answer(reply);
  await app.refreshFeed(inParts);
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  app.refreshIfDue(inParts);
  expect(fetch).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  app.refreshIfDue(inParts);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test("sample weather and live weather never stand in for each other", async () => {
  let app = await relaunch();
  app.connection.setState({ sampleChosen: true });
  answer(good("sample"), { [SAMPLE_HEADER]: "0" });
  await app.refreshFeed(query);

  app.connection.setState({ sampleChosen: false, sampleClockOffsetMs: null });
  expect(app.onShow()).toBeUndefined();
  goOffline();
  expect(await app.refreshFeed(query)).toEqual(failed("offline"));
  app = await relaunch();
  expect(await app.refreshFeed(query)).toEqual(failed("offline"));

  answer(good("live"));
  await app.refreshFeed(query);
  app.connection.setState({ sampleChosen: true });
  goOffline();
  expect((await app.refreshFeed(query)).data).not.toBe("live");
});

test("a demo and a live backend that take turns at one address keep their weather apart", async () => {
  let app = await relaunch();
  answer(good("sample"), { [SAMPLE_HEADER]: "0" });
  await app.refreshFeed(query);

  app = await relaunch();
  expect(app.isSample(app.connection.getState())).toBe(true);
  answer(failed("unavailable"));
  expect(await app.refreshFeed(query)).toEqual(failed("unavailable"));
  expect(app.isSample(app.connection.getState())).toBe(false);
});

test("a reply that arrives after the user has left the sample weather is dropped", async () => {
  const app = await relaunch();
  app.connection.setState({ sampleChosen: true });
  answer(good("sample"), { [SAMPLE_HEADER]: "0" });
  const asking = app.refreshFeed(query);
  app.connection.setState({ sampleChosen: false });
  goOffline();
  expect(await asking).toEqual(failed("offline"));
  expect(app.isSample(app.connection.getState())).toBe(false);
});
