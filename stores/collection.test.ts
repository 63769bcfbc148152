import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { createCollection } from "./collection";

const stored = (id) => [
  `r:notes:${id}`,
  JSON.stringify({ id, text: "old", updatedAt: "2026-01-01T00:00:00Z", formatVersion: 1 }),
];

test("what is saved or removed while a large collection is being read stands", async () => {
  await AsyncStorage.multiSet(Array.from({ length: 300 }, (_, index) => stored(String(index))));
  let clockMs = Date.parse("2027-01-01");
  const slowDevice = jest.spyOn(Date, "now").mockImplementation(() => (clockMs += 20));
  const notes = createCollection("notes", v.object({ text: v.string() }));

  const opening = notes.open();
  await new Promise((resume) => setTimeout(resume));
  expect(notes.store.getState().opened).toBe(false);
  notes.save({ text: "new" }, "0");
  notes.remove("299");
  await opening;
  slowDevice.mockRestore();

  expect(notes.store.getState().live).toHaveLength(299);
  expect([notes.get("0").text, notes.get("1").text, notes.get("299")]).toEqual(["new", "old", null]);
});
