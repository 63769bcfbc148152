import { charsIn, limitStorage, storedTexts } from "@/tests/support/deviceStorage";
import { quitApp } from "@/tests/support/phone";

const copies = () => require("./feedCopies");
const shareOfCache = (share) => "x".repeat(copies().MAX_CACHE_CHARS * share);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the cache stays within its bound across relaunches, and drops the oldest copies first", async () => {
  for (const name of "abcadefg") {
    if (name === "d") await quitApp();
    jest.advanceTimersByTime(1000);
    await copies().writeCached(name, shareOfCache(0.19));
    expect(charsIn(storedTexts())).toBeLessThanOrEqual(copies().MAX_CACHE_CHARS);
  }
  expect(Object.keys(storedTexts()).sort()).toEqual([..."adefg"].map((name) => `cache:${name}`));
});

test("copies written at once keep to the bound too", async () => {
  await Promise.all([..."abcdefgh"].map((name) => copies().writeCached(name, shareOfCache(0.3))));
  expect(Object.keys(storedTexts())).toEqual(["cache:f", "cache:g", "cache:h"]);
});

test.each([
  ["is too large", () => shareOfCache(0.6), Infinity],
  ["finds no room", () => "later weather", 0],
])("a copy that %s leaves no older copy to come back in its place", async (_case, copy, maxChars) => {
  await copies().writeCached("metar", "earlier weather");
  await copies().writeCached("taf", "other weather");
  limitStorage(maxChars);
  await copies().writeCached("metar", copy());
  expect(await Promise.all(["metar", "taf"].map(copies().readCached))).toEqual([undefined, "other weather"]);
});

test("one failed read of the cache does not stop later copies", async () => {
  require("@react-native-async-storage/async-storage").getAllKeys.mockRejectedValueOnce(new Error("busy"));
  await copies().writeCached("metar", "first");
  await copies().writeCached("metar", "second");
  expect(await copies().readCached("metar")).toBe("second");
});
