import { solveRate, trueAirspeedKt } from "./flightComputer";

test.each([
  [{ amount: 210, perHour: 140 }, { durationMin: 90 }],
  [{ durationMin: 105, perHour: 120 }, { amount: 210 }],
  [{ amount: 270, durationMin: 180 }, { perHour: 90 }],
  [{ amount: 15, durationMin: 20 }, { perHour: 45 }],
])("%j gives %j", (given, found) => {
  expect(solveRate(given)).toEqual({ ...given, ...found });
});

test.each([{ amount: 1 }, { amount: 1, perHour: 0 }, { amount: 1, perHour: 1, durationMin: 1 }])(
  "%j has no answer",
  (given) => {
    expect(solveRate(given)).toBeNull();
  },
);

test("true airspeed", () => {
  expect(trueAirspeedKt({ casKt: 110, pressureAltitudeFt: 7000, tempC: 16 })).toBeCloseTo(125.3, 1);
  expect(trueAirspeedKt({ casKt: 110, pressureAltitudeFt: 0, tempC: 15 })).toBeCloseTo(110, 6);
});
