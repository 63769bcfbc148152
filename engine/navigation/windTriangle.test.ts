import fc from "fast-check";
import { findWind, solveWindTriangle } from "./windTriangle";

const solve = (trueCourseDeg, tasKt, dirDeg, kt) =>
  solveWindTriangle({ trueCourseDeg, tasKt, wind: { dirDeg, kt } });

test("the Pilot's Handbook's dead reckoning example", () => {
  const { groundSpeedKt, trueHeadingDeg, windCorrectionDeg } = solve(90, 120, 45, 40);
  expect([groundSpeedKt, trueHeadingDeg, windCorrectionDeg].map(Math.round)).toEqual([88, 76, -14]);
});

test("a pure crosswind lowers the ground speed too", () => {
  expect(solve(90, 110, 90, 30).groundSpeedKt).toBe(80);
  expect(solve(360, 110, 90, 30).groundSpeedKt).toBeCloseTo(105.8, 1);
});

test("75 kt on heading 045 in a wind of 135/20 drifts 15° left", () => {
  expect(solve(30, 75, 135, 20).trueHeadingDeg).toBeCloseTo(45, 0);
});

test.each([
  [50, 0, 80],
  [50, 0, 50],
  [50, 90, 50],
  [50, 90, 51],
  [0, 180, 10],
])("%d kt north in a wind of %d/%d cannot be flown", (tasKt, dirDeg, kt) => {
  expect(solve(0, tasKt, dirDeg, kt)).toBeNull();
});

test("finding the wind in flight", () => {
  const { dirDeg, kt } = findWind({ trackDeg: 94, headingDeg: 104, tasKt: 165, groundSpeedKt: 146 });
  expect([dirDeg, kt].map(Math.round)).toEqual([154, 33]);
});

test("the wind found is the wind that was flown in", () => {
  const within = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      within(0, 359),
      within(70, 200),
      within(1, 359),
      within(1, 69),
      (trackDeg, tasKt, dirDeg, kt) => {
        const { trueHeadingDeg, groundSpeedKt } = solve(trackDeg, tasKt, dirDeg, kt);
        const found = findWind({ headingDeg: trueHeadingDeg, tasKt, trackDeg, groundSpeedKt });
        expect(found).toEqual({ dirDeg: expect.closeTo(dirDeg, 6), kt: expect.closeTo(kt, 6) });
      },
    ),
    { seed: 1 },
  );
});
