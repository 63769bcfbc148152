import { alternateRangeNm, enduranceMin, legalReserveMin, requiredFuel } from "./fuel";

test.each([
  ["VFR", false, 30],
  ["VFR", true, 45],
  ["IFR", false, 45],
])("%s, night %s, needs %d minutes in reserve", (rules, night, reserveMin) => {
  expect(legalReserveMin({ rules, night })).toBe(reserveMin);
});

test("required fuel is trip, taxi and reserve", () => {
  expect(requiredFuel({ tripMin: 90, reserveMin: 45, taxiGal: 1.5, burnGph: 10 })).toEqual({
    tripGal: 15,
    taxiGal: 1.5,
    reserveGal: 7.5,
    totalGal: 24,
  });
  expect(requiredFuel({ tripMin: 45, reserveMin: 0, taxiGal: 3, burnGph: 6.8 }).totalGal).toBeCloseTo(8.1);
});

test("the range to an alternate leaves the reserve alone, and is never negative", () => {
  expect(enduranceMin(75, 45)).toBeCloseTo(100);
  expect(alternateRangeNm({ fuelGal: 75, reserveMin: 30, burnGph: 45, groundSpeedKt: 60 })).toBeCloseTo(70);
  expect(alternateRangeNm({ fuelGal: 4, reserveMin: 45, burnGph: 9, groundSpeedKt: 110 })).toBe(0);
});
