import AsyncStorage from "@react-native-async-storage/async-storage";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { isTombstone } from "@/engine/core/records";
import { quitApp } from "@/tests/support/phone";

// The fixtures stand for what is on users' devices. If one stops opening, the code must change, not the fixture.
const FIXTURES = "tests/fixtures/stored/v1";
const textOf = (...path) => readFileSync(join(FIXTURES, ...path), "utf8");
const recordsOf = (name) => JSON.parse(textOf(`${name}.json`));
const byId = (records) => new Map(records.map((record) => [record.id, record]));
const NAMES = readdirSync(FIXTURES)
  .filter((file) => file.endsWith(".json"))
  .map((file) => basename(file, ".json"));

/** Loads each module that makes a collection, wherever it is, so that a new one needs no listing here. */
function everyCollection() {
  const made = jest.spyOn(require("./collection"), "createCollection");
  for (const folder of ["hooks", "stores"]) {
    for (const file of readdirSync(folder, { recursive: true })) {
      const isSource = /(?<!\.test|\.web)\.tsx?$/.test(file);
      if (isSource && /create(Collection|Singleton)/.test(readFileSync(join(folder, file), "utf8")))
        require(`@/${folder}/${file}`);
    }
  }
  return made.mock.results.map(({ value }) => value);
}

beforeEach(quitApp);

test("every collection has a fixture, and every fixture opens whole", async () => {
  for (const name of NAMES)
    await AsyncStorage.multiSet(
      recordsOf(name).map((each) => [`r:${name}:${each.id}`, JSON.stringify(each)]),
    );
  const collections = everyCollection();
  expect(collections.map(({ name }) => name).sort()).toEqual([...NAMES].sort());

  for (const { name, open, store } of collections) {
    await open();
    expect(recordsOf(name)).not.toEqual([]);
    expect([name, store.getState().byId]).toEqual([name, byId(recordsOf(name))]);
  }
});

test("a backup restores every record", async () => {
  const restored = await require("./sync/backup").restoreBackup(textOf("files/backup.json"));
  expect(restored).toMatchObject({ damagedCount: 0, newerCount: 0, stored: true });
  for (const { name, store } of require("./records").PORTABLE_COLLECTIONS)
    expect(store.getState().byId).toEqual(byId(recordsOf(name).filter((record) => !isTombstone(record))));
});

test("a sync folder gives every record, and is already as this version would write it", async () => {
  const { PORTABLE_COLLECTIONS } = require("./records");
  const folder = {
    list: async () => readdirSync(join(FIXTURES, "files/sync")).map((name) => ({ name, tag: "1" })),
    read: async (name) => textOf("files/sync", name),
    write: jest.fn(),
  };
  const problems = await require("@/services/sync/exchange").exchangeRecords(
    PORTABLE_COLLECTIONS.map(require("./sync/replica").replicaOf),
    { folder, deviceId: "another", ledger: { merged: {}, settled: {} } },
  );
  expect([problems, folder.write.mock.calls]).toEqual([[], []]);
  for (const { name, store } of PORTABLE_COLLECTIONS)
    expect(store.getState().byId).toEqual(byId(recordsOf(name)));
});

describe("beside the records", () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(JSON.parse(textOf("files/deviceStorage.json")))));

  test("a cached report opens offline", async () => {
    globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
    const query = require("@/services/backend/weather").getMetar(["KAMW"]);
    expect(await require("./feeds").refreshFeed(query)).toMatchObject({
      data: [{ stationId: "KAMW", category: "MVFR" }],
      fetchedAt: expect.stringMatching(/^2027-01-06T18:00/),
    });
  });

  test("a record that was set aside, a local alert area and a browser's password open", async () => {
    expect(await require("@/services/storage/recordStorage").readSetAside()).toHaveLength(1);
    const { localChannel } = require("@/services/push/localChannel");
    expect(await localChannel.issue({}, { lat: 42, lon: -93.6 })).toBe(true);
    expect(await require("@/services/sync/password.web").readPassword()).toBe("invented-password");
  });
});
