import fc from "fast-check";
import * as v from "valibot";
import { recordFileText } from "@/schemas/records/recordFile";
import { exchangeRecords } from "@/services/sync/exchange";
import { digestOf } from "@/services/sync/shards";

// Real collections over one map, in which each simulated device has its own keys.
const storage = { entries: new Map(), full: false };
jest.mock("@react-native-async-storage/async-storage", () => ({
  getAllKeys: async () => [...storage.entries.keys()],
  multiGet: async (keys) => keys.map((key) => [key, storage.entries.get(key)]),
  async multiSet(entries) {
    if (storage.full) throw new Error("full");
    for (const [key, text] of entries) storage.entries.set(key, text);
  },
}));
const { createCollection } = require("@/stores/collection");
const { replicaOf } = require("@/stores/sync/replica");
const { createShards } = require("@/services/sync/shards");

const START_MS = Date.parse("2027-01-06T18:00:00Z");

function createCloud() {
  const cloud = { files: new Map(), calls: [], callsLeft: Infinity, writeCount: 0 };
  const put = (name, text) => cloud.files.set(name, { text, tag: String(cloud.writeCount++) });
  function call(kind, whenCut = () => {}) {
    cloud.calls.push(kind);
    if (cloud.callsLeft-- > 0) return;
    whenCut();
    throw new Error("cut");
  }
  const folder = {
    list: async () => (call("list"), [...cloud.files].map(([name, { tag }]) => ({ name, tag }))),
    read: async (name) => (call("read"), cloud.files.get(name)?.text ?? null),
    write: async (name, text) => (call("write", () => put(name, text.slice(0, -9))), void put(name, text)),
    remove: async (name) => (call("remove"), void cloud.files.delete(name)),
  };
  return Object.assign(cloud, { folder, put });
}

function createDevice(cloud, deviceId, { name = "favorites", clockMs = START_MS } = {}) {
  const device = {
    ledger: { merged: {}, settled: {} },
    relaunch() {
      const collection = createCollection(deviceId, v.object({ text: v.string() }));
      const shards = createShards(name, () => collection.store.getState().byId);
      return Object.assign(device, { collection, replica: { ...replicaOf(collection), name, shards } });
    },
    async edit(change) {
      await device.collection.open();
      delete device.ledger.settled[name];
      jest.spyOn(Date, "now").mockReturnValue(clockMs);
      await change(device.collection);
    },
    save: (id, text) => device.edit((collection) => collection.saveAll([{ id, text }])),
    sync: () => exchangeRecords([device.replica], { folder: cloud.folder, deviceId, ledger: device.ledger }),
    async records() {
      await device.collection.open();
      return Object.fromEntries(device.collection.store.getState().byId);
    },
  };
  return device.relaunch();
}

function startAfresh(options) {
  Object.assign(storage, { entries: new Map(), full: false });
  const cloud = createCloud();
  return {
    cloud,
    phone: createDevice(cloud, "phone", options),
    tablet: createDevice(cloud, "tablet", options),
  };
}

afterEach(() => jest.restoreAllMocks());

const device = fc.nat(2);
const id = fc.constantFrom("a", "b", "c");
const step = fc.oneof(
  fc.record({ kind: fc.constant("save"), device, id, text: fc.string({ unit: "grapheme", maxLength: 3 }) }),
  fc.record({ kind: fc.constant("remove"), device, id }),
  fc.record({ kind: fc.constant("sync"), device, calls: fc.oneof(fc.constant(Infinity), fc.nat(4)) }),
  fc.record({ kind: fc.constant("syncTogether"), device }),
  fc.record({ kind: fc.constant("relaunch"), device }),
  fc.record({ kind: fc.constant("damage"), device, file: fc.nat() }),
);

test("three devices converge on the latest version of every record, in any order", async () => {
  const clockSkewsMs = fc.array(fc.constantFrom(0, 1, -86_400_000), { minLength: 3, maxLength: 3 });
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  const converges = fc.asyncProperty(clockSkewsMs, steps, order, async (skews, steps, order) => {
    const { cloud } = startAfresh();
    const devices = skews.map((skew, index) =>
      createDevice(cloud, `d${index}`, { clockMs: START_MS + skew }),
    );
    const latest = {};
    for (const { kind, device: index, id, text, calls, file } of steps) {
      const device = devices[index];
      cloud.callsLeft = calls ?? Infinity;
      if (kind === "save") await device.save(id, text);
      if (kind === "remove") await device.edit((collection) => collection.remove(id));
      if (kind === "sync") await device.sync().catch((error) => expect(error.message).toBe("cut"));
      if (kind === "syncTogether") await Promise.all(devices.map((each) => each.sync()));
      if (kind === "relaunch") device.relaunch();
      if (kind === "damage" && cloud.files.size > 0) {
        const [name, { text }] = [...cloud.files][file % cloud.files.size];
        cloud.put(name, text.replace("2027", "2099"));
      }
      if (id) latest[id] = [latest[id] ?? "", (await device.records())[id].updatedAt].sort()[1];
    }

    cloud.callsLeft = Infinity;
    for (const index of [...order, ...order]) await devices[index].sync();
    devices.push(createDevice(cloud, "newcomer"));
    expect(await devices[3].sync()).toEqual([]);

    const [first, ...others] = await Promise.all(devices.map((each) => each.relaunch().records()));
    expect(others).toEqual([first, first, first]);
    expect(Object.fromEntries(Object.values(first).map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
      latest,
    );
  });
  await fc.assert(converges, { seed: 6, numRuns: 300 });
});

test("an edit made after seeing a record beats it, on a clock that is a year slow", async () => {
  const { cloud, phone } = startAfresh();
  const slow = createDevice(cloud, "slow", { clockMs: START_MS - 365 * 86_400_000 });
  await phone.save("a", "first");
  await phone.sync();
  await slow.sync();
  await slow.save("a", "corrected");
  await slow.sync();
  await phone.sync();
  expect((await phone.records()).a.text).toBe("corrected");
});

test("a device writes and removes only its own files", async () => {
  const { cloud, phone, tablet } = startAfresh();
  cloud.put("notes.txt", "the user's own");
  await phone.save("a", "phone's");
  await phone.sync();
  const before = new Map(cloud.files);
  for (const text of ["one", "two"]) {
    await tablet.save("a", text);
    await tablet.sync();
  }
  expect([...cloud.files].filter(([name]) => !name.includes(".tablet."))).toEqual([...before]);
  expect(cloud.files.size).toBe(3);
});

const laterRecord = { id: "a", text: "later", updatedAt: "2099-01-01T00:00:00.000Z", formatVersion: 2 };
test.each([
  ["a newer file", JSON.stringify({ format: "ga-weather-records", version: 2 }), "newer"],
  ["a newer record", recordFileText({ favorites: [laterRecord] }), "newer"],
  ["an empty file", "", "damaged"],
  ["a sign-in page", "<html>Sign in</html>", "damaged"],
])("%s is reported and left alone, and changes nothing", async (_, text, problem) => {
  const { cloud, phone } = startAfresh();
  const name = `favorites.0.other.${digestOf(text)}.json`;
  cloud.put(name, text);
  await phone.save("a", "mine");
  expect([await phone.sync(), await phone.sync()]).toEqual([[problem], [problem]]);
  expect((await phone.records()).a.text).toBe("mine");
  expect(cloud.files.get(name).text).toBe(text);
});

test("a record that this device's storage lost comes back from its own file", async () => {
  const { phone } = startAfresh();
  await phone.save("a", "lost");
  await phone.save("b", "kept");
  await phone.sync();
  await phone.sync();
  storage.entries.delete("r:phone:a");
  await phone.relaunch().save("c", "new");
  await phone.sync();
  expect(Object.keys(await phone.records()).sort()).toEqual(["a", "b", "c"]);
});

test("records that a full device could not store are fetched again", async () => {
  const { phone, tablet } = startAfresh();
  await phone.save("a", "sent");
  await phone.sync();
  storage.full = true;
  await expect(tablet.sync()).rejects.toThrow("device-storage");
  await expect(tablet.sync()).rejects.toThrow("device-storage");
  storage.full = false;
  expect(tablet.ledger.merged).toEqual({});
  await tablet.relaunch().sync();
  expect((await tablet.records()).a.text).toBe("sent");
});

test("with 10,000 log entries, an edit moves one small file and an idle sync opens nothing", async () => {
  const { cloud, phone, tablet } = startAfresh({ name: "log" });
  const entries = Array.from({ length: 10_000 }, (_, index) => ({ id: `entry-${index}`, text: "flight" }));
  await phone.edit((collection) => collection.saveAll(entries));
  for (const each of [phone, phone, tablet, tablet]) await each.sync();
  expect(Object.keys(await tablet.records())).toHaveLength(10_000);

  cloud.calls = [];
  await phone.relaunch().sync();
  expect(cloud.calls).toEqual(["list"]);
  expect(phone.replica.isOpen()).toBe(false);

  await phone.save("entry-7", "corrected");
  await phone.sync();
  await tablet.sync();
  expect(cloud.calls.slice(1)).toEqual(["list", "read", "write", "remove", "list", "read"]);
  expect(JSON.parse([...cloud.files.values()].at(-1).text).collections.log.length).toBeLessThan(400);
  expect((await tablet.records())["entry-7"].text).toBe("corrected");
});
