import fc from "fast-check";
import { runwayWinds, windComponents } from "./runwayWinds";

const ends = (headings, headingEstimated = false) =>
  Object.entries(headings).map(([id, trueHeadingDeg]) => ({ id, trueHeadingDeg, headingEstimated }));

test.each([
  [60, 20, 30, 17.3205, 10],
  [140, 25, 170, 21.6506, -12.5],
  [210, 25, 250, 19.1511, -16.0697],
  [255, 20.7532, 200, 11.9035, 17],
])("wind %d/%d on heading %d is %d ahead and %d from the right", (dirDeg, kt, headingDeg, ahead, across) => {
  const { headwindKt, crosswindKt } = windComponents({ dirDeg, kt }, headingDeg);
  expect(headwindKt).toBeCloseTo(ahead, 3);
  expect(crosswindKt).toBeCloseTo(across, 3);
});

test("the greatest headwind wins, across north too", () => {
  const { favored, worstCrosswind } = runwayWinds(
    { windDirDeg: 20, windKt: 22 },
    ends({ 35: 350, 17: 170, 10: 100, 28: 280 }),
  );
  expect(favored.end.id).toBe("35");
  expect(favored.steady.headwindKt).toBeCloseTo(19.1, 1);
  expect(worstCrosswind).toEqual({ steadyKt: 11, peakKt: 11, basis: "reported" });
});

test("the true heading counts, not the runway's number", () => {
  const { favored, worstCrosswind } = runwayWinds(
    { windDirDeg: 140, windKt: 20 },
    ends({ 16: 176, 34: 356 }),
  );
  expect(favored.end.id).toBe("16");
  expect(worstCrosswind.peakKt).toBeCloseTo(11.8, 1);
});

test("a missing heading is not north", () => {
  const winds = runwayWinds({ windDirDeg: 360, windKt: 10 }, ends({ H1: null, "09": 90, 27: 270 }));
  expect(winds.ends.map(({ end }) => end.id).sort()).toEqual(["09", "27"]);
  expect(winds.worstCrosswind.peakKt).toBe(10);
});

test.each([
  ["variable", { windDirDeg: null, windKt: 12, gustKt: 22 }, ends({ 13: 130, 31: 310 }), 12, 22],
  ["calm", { windDirDeg: null, windKt: 0 }, ends({ 13: 130 }), 0, 0],
  ["no-runway", { windDirDeg: 130, windKt: 9 }, [], 9, 9],
])("%s favors no runway and counts as fully across", (basis, wind, usable, steadyKt, peakKt) => {
  expect(runwayWinds(wind, usable)).toEqual({
    ends: [],
    favored: null,
    worstCrosswind: { steadyKt, peakKt, basis },
  });
});

test("a gust is worked out apart from the steady wind", () => {
  const { worstCrosswind } = runwayWinds({ windDirDeg: 60, windKt: 10, gustKt: 20 }, ends({ 36: 360 }));
  expect([worstCrosswind.steadyKt, worstCrosswind.peakKt].map((kt) => kt.toFixed(1))).toEqual([
    "8.7",
    "17.3",
  ]);
});

test("a range and an estimated heading give the worst of every angle they allow", () => {
  const degrees = (max) => fc.integer({ min: 0, max });
  fc.assert(
    fc.property(
      degrees(359),
      degrees(180),
      degrees(359),
      fc.boolean(),
      (fromDeg, spanDeg, headingDeg, estimated) => {
        const errorDeg = estimated ? 10 : 0;
        const everyAngle = Array.from({ length: spanDeg + 2 * errorDeg + 1 }, (_, step) =>
          Math.abs(windComponents({ dirDeg: fromDeg - errorDeg + step, kt: 20 }, headingDeg).crosswindKt),
        );
        const wind = { windDirDeg: fromDeg, windKt: 20, windRangeDeg: [fromDeg, (fromDeg + spanDeg) % 360] };
        expect(runwayWinds(wind, ends({ X: headingDeg }, estimated)).worstCrosswind.peakKt).toBeCloseTo(
          Math.max(...everyAngle),
          6,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
