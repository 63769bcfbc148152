import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { charsIn, interceptWrites, limitStorage, storedTexts } from "@/tests/support/deviceStorage";
import { quitApp } from "@/tests/support/phone";

const stored = (id, fields = {}) => [
  `r:notes:${id}`,
  JSON.stringify({ id, text: "old", updatedAt: "2026-01-01T00:00:00Z", formatVersion: 1, ...fields }),
];
const settle = () => new Promise((resume) => setTimeout(resume));
const newNotes = () => require("./collection").createCollection("notes", v.object({ text: v.string() }));
const health = () => require("./storageHealth").storageHealth.getState();
const textsOf = (notes) => Object.fromEntries(notes.store.getState().live.map(({ id, text }) => [id, text]));

async function relaunch() {
  await settle();
  await quitApp();
  const notes = newNotes();
  await notes.open();
  return notes;
}

test("what is saved or removed while a large collection is being read stands", async () => {
  await AsyncStorage.multiSet(Array.from({ length: 300 }, (_, index) => stored(String(index))));
  let clockMs = Date.parse("2027-01-01");
  const slowDevice = jest.spyOn(Date, "now").mockImplementation(() => (clockMs += 20));
  const notes = newNotes();

  const opening = notes.open();
  await settle();
  expect(notes.store.getState().opened).toBe(false);
  notes.save({ text: "new" }, "0");
  notes.remove("299");
  await opening;
  slowDevice.mockRestore();

  expect(notes.store.getState().live).toHaveLength(299);
  expect([notes.get("0").text, notes.get("1").text, notes.get("299")]).toEqual(["new", "old", null]);
});

test("a removal is stored as a tombstone, later than the record even on a slow clock", async () => {
  await AsyncStorage.multiSet([stored("a", { updatedAt: "2099-01-01T00:00:00.000Z" })]);
  (await relaunch()).remove("a");
  expect((await relaunch()).store.getState().byId.get("a")).toEqual({
    id: "a",
    updatedAt: "2099-01-01T00:00:00.001Z",
    formatVersion: 1,
    deleted: true,
  });
});

describe("a damaged record", () => {
  test.each([
    ["cut short", stored("b")[1].slice(0, 30)],
    ["not an object", "null"],
    ["with a field of the wrong type", stored("b", { text: 7 })[1]],
    ["without a time", stored("b", { updatedAt: "yesterday" })[1]],
  ])("%s is set aside and reported once, and the rest open", async (_damage, text) => {
    await AsyncStorage.multiSet([stored("a"), ["r:notes:b", text], stored("c")]);
    expect(textsOf(await relaunch())).toEqual({ a: "old", c: "old" });
    expect(health().damaged).toEqual(["notes"]);

    expect(textsOf(await relaunch())).toEqual({ a: "old", c: "old" });
    expect(health().damaged).toEqual([]);
    expect(await require("@/services/storage/recordStorage").readSetAside()).toEqual([
      [expect.stringContaining("r:notes:b"), text],
    ]);
  });

  test("stays where it is while there is no room to set it aside", async () => {
    await AsyncStorage.multiSet([stored("a"), ["r:notes:b", "{"]]);
    limitStorage(charsIn(storedTexts()));
    await relaunch();
    expect(textsOf(await relaunch())).toEqual({ a: "old" });
    expect([health().damaged, storedTexts()["r:notes:b"]]).toEqual([["notes"], "{"]);
  });

  test("does not take with it a record saved in its place meanwhile", async () => {
    await AsyncStorage.setItem("r:notes:a", "{");
    interceptWrites(([[key]]) => key.startsWith("set-aside:") && settle());
    (await relaunch()).save({ text: "new" }, "a");
    expect(textsOf(await relaunch())).toEqual({ a: "new" });
  });
});

test("a record of a newer format is reported, and no save or removal writes over it", async () => {
  const [key, text] = stored("b", { formatVersion: 2, text: { parts: ["new shape"] } });
  await AsyncStorage.multiSet([stored("a"), [key, text]]);
  const notes = await relaunch();
  expect(textsOf(notes)).toEqual({ a: "old" });
  expect(health()).toMatchObject({ newer: [key], damaged: [] });

  require("@/hooks/shell/useStorageHealth").dismissReadProblems();
  await notes.saveAll(["a", "b"].map((id) => ({ id, text: "edited" })));
  notes.remove("b");
  expect(health().newer).toEqual([key]);
  expect(textsOf(await relaunch())).toEqual({ a: "edited" });
  expect(storedTexts()[key]).toBe(text);
});

test("a collection that the device cannot read is reported, and opens at the next launch", async () => {
  await AsyncStorage.multiSet([stored("a")]);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("disk I/O error"));
  expect(textsOf(await relaunch())).toEqual({});
  expect(health().unreadable).toEqual(["notes"]);
  expect(textsOf(await relaunch())).toEqual({ a: "old" });
});

describe("with storage full", () => {
  test("the cached weather gives way to a record", async () => {
    const notes = await relaunch();
    await require("@/services/storage/feedCopies").writeCached("live/metar", "x".repeat(1000));
    limitStorage(charsIn(storedTexts()));
    expect(await notes.saveAll([{ id: "a", text: "kept" }])).toBe(true);
    expect(Object.keys(storedTexts())).toEqual(["r:notes:a"]);
  });

  test("a refused save is counted, stays on show, and is stored with the next save", async () => {
    const notes = await relaunch();
    limitStorage(0);
    expect(await notes.saveAll([{ id: "a", text: "first" }])).toBe(false);
    expect([health().unsavedCount, textsOf(notes)]).toEqual([1, { a: "first" }]);

    limitStorage(Infinity);
    await notes.saveAll([{ id: "b", text: "second" }]);
    expect(health().unsavedCount).toBe(0);
    expect(textsOf(await relaunch())).toEqual({ a: "first", b: "second" });
  });

  test("the second try of a save never lands on top of a later edit", async () => {
    const notes = await relaunch();
    let edited;
    interceptWrites(() => {
      if (edited) return;
      edited = Promise.resolve().then(() => notes.saveAll([{ id: "a", text: "short" }]));
      throw new Error("database or disk is full");
    });
    await notes.saveAll([{ id: "a", text: "too long to fit" }]);
    await edited;
    expect(textsOf(await relaunch())).toEqual({ a: "short" });
  });
});

test("closed in the middle of a save, the records of one tap are stored together or not at all", async () => {
  await AsyncStorage.multiSet([stored("a"), stored("b")]);
  const notes = await relaunch();
  let writeCount = 0;
  interceptWrites(() => ++writeCount > 1 && new Promise(() => {}));
  for (const text of ["first tap", "second tap"]) {
    for (const id of ["a", "b"]) notes.save({ text }, id);
    await settle();
  }
  expect(textsOf(await relaunch())).toEqual({ a: "first tap", b: "first tap" });
});

test("a retried save does not overwrite what another tab stored later", async () => {
  await quitApp();
  const hear = jest.spyOn(require("@/services/storage/otherWindows"), "onWriteElsewhere");
  const notes = newNotes();
  await notes.open();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("full")).mockRejectedValueOnce(new Error("full"));
  expect(await notes.saveAll([{ id: "a", text: "here" }])).toBe(false);

  const later = stored("a", { text: "there", updatedAt: "2099-01-01T00:00:00Z" });
  await AsyncStorage.multiSet([later]);
  hear.mock.calls[0][0](later);
  await new Promise((resume) => notes.store.subscribe(resume));
  await require("./storageHealth").persist();
  expect(textsOf(await relaunch())).toEqual({ a: "there" });
});

test("settings that could not be read are not overwritten with their defaults", async () => {
  await AsyncStorage.multiSet([stored("only")]);
  await quitApp();
  const settings = require("./singleton").createSingleton("notes", v.object({ text: v.string() }), {
    text: "default",
  });
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("disk"));
  await settings.collection.open();
  settings.change({ other: 1 });
  expect(textsOf(await relaunch())).toEqual({ only: "old" });
});
