import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";
import { MINUTE_MS } from "@/engine/core/time";
import { decodeMetar } from "@/engine/weather/metar";
import { androidWidget } from "./AndroidWidget";
import { AppleWidget } from "./AppleWidget";
import { frameAt, makeSnapshot } from "./snapshot";

const NOW_MS = Date.parse("2027-01-06T18:00:00Z");
const metar = (sky = "10SM CLR", time = "1753") =>
  decodeMetar(`KAMW 06${time}Z 27012KT ${sky} 10/02 A3001`, NOW_MS);
const trip = {
  name: "KAMW – KDSM",
  word: "Go",
  tone: "good",
  reason: "Within your minimums",
  path: "/routes/a",
  judgedAtMs: NOW_MS,
};
const snapshot = (changes) =>
  makeSnapshot({
    ...{ ident: "KAMW", metar: metar(), trip, nowMs: NOW_MS, weatherClockOffsetMs: 0 },
    ...{ sample: false, nightMode: false, windUnit: "kt", ...changes },
  });
const wordsAfter = (frames, minutes, fromMs = NOW_MS) => {
  const { station, trip } = frameAt(frames, fromMs + minutes * MINUTE_MS);
  return [station.word, trip.word];
};

test("a verdict turns stale after 30 minutes, and a category 90 minutes after its report", () => {
  expect([0, 29, 30, 83, 84, 1e6].map((minutes) => wordsAfter(snapshot(), minutes))).toEqual([
    ["VFR", "Go"],
    ["VFR", "Go"],
    ["VFR", "Stale"],
    ["VFR", "Stale"],
    ["Stale", "Stale"],
    ["Stale", "Stale"],
  ]);
  expect(snapshot().at(-1).station).toMatchObject({ color: "#FFC233", detail: "Open the app" });
});

test("nothing old, missing or from a clock set back reads as VFR or Go", () => {
  const old = { metar: metar("10SM CLR", "1553"), trip: { ...trip, judgedAtMs: NOW_MS - 31 * MINUTE_MS } };
  expect(wordsAfter(snapshot(old), 0)).toEqual(["Stale", "Stale"]);
  expect(wordsAfter(snapshot({ metar: null, trip: null }), 0)).toEqual(["–", "–"]);
  expect(wordsAfter(snapshot({ metar: metar("CLR") }), 0)[0]).toBe("Unknown");
  expect(wordsAfter(snapshot(), -5)).toEqual(["Stale", "Stale"]);
});

test("sample weather is labelled in every frame, and expires by the device's clock", () => {
  const deviceMs = NOW_MS + 1000 * MINUTE_MS;
  const frames = snapshot({
    sample: true,
    trip: null,
    nowMs: deviceMs,
    weatherClockOffsetMs: NOW_MS - deviceMs,
  });
  expect(frames.map(({ sampleLabel }) => sampleLabel)).toEqual(Array(2).fill("Sample, not for flight"));
  expect([83, 84].map((minutes) => wordsAfter(frames, minutes, deviceMs)[0])).toEqual(["VFR", "Stale"]);
});

test("at night every color is red or black, and no frame holds a null", () => {
  const text = JSON.stringify(snapshot({ nightMode: true, trip: null }));
  expect(new Set(text.match(/#\w{6}/g))).toEqual(new Set(["#FF0000", "#000000"]));
  expect(text).not.toContain("null");
});

/** Runs the layout's text as the widget does: alone, with SwiftUI's parts as its only globals. */
function appleLines(frame, widgetFamily) {
  const element = (type, { children }) => [children].flat(Infinity).filter(Boolean);
  const parts =
    "HStack VStack Spacer Text containerBackground font foregroundStyle frame lineLimit minimumScaleFactor widgetURL";
  const globals = {
    _jsx: element,
    _jsxs: element,
    ...Object.fromEntries(parts.split(" ").map((name) => [name, () => {}])),
  };
  return require("node:vm").runInNewContext(`(${AppleWidget})`, globals)(frame, { widgetFamily }).join("|");
}

function androidLines(frame, name) {
  const lines = ({ props, children = [] }) => [props.text ?? [], children.map(lines)].flat(Infinity);
  return lines(buildWidgetTree(androidWidget(name, frame))).join("|");
}

describe.each([
  ["Apple", (frame, size) => appleLines(frame, `system${size}`)],
  ["Android", androidLines],
])("the %s widget", (_, lines) => {
  const [first, , last] = snapshot({ sample: true, metar: metar("10SM OVC012") });

  test.each(["Small", "Medium", "Large"])(
    "%s shows category, wind and time, and larger ones the verdict",
    (size) => {
      expect(lines(first, size)).toMatch(/KAMW\|MVFR\|270°[^|]*12 kt\|(.*\|)?17:53Z/);
      expect(lines(first, size)).toContain("Sample, not for flight");
      expect(lines(first, size).includes("|Go|Within your minimums|As of 18:00Z")).toBe(size !== "Small");
      expect(lines(first, size).includes("Ceiling 1,200 ft")).toBe(size === "Large");
      expect(lines(last, size)).not.toMatch(/VFR|Go|270/);
    },
  );
});

test("the Apple widget draws in the gallery, before any snapshot", () => {
  expect(appleLines({}, "systemSmall")).toBe("GA Weather");
});
