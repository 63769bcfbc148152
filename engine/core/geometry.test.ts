import { distanceNm, greatCirclePoints, positionAlong, trueCourseDeg } from "./geometry";

// The worked examples of Ed Williams' Aviation Formulary.
const LAX = { lat: 33.95, lon: -118.4 };
const JFK = { lat: 40.633333, lon: -73.783333 };

test("Los Angeles to New York is 2,144 NM, leaving on 066", () => {
  expect(Math.abs(distanceNm(LAX, JFK) - 2144)).toBeLessThan(3);
  expect(trueCourseDeg(LAX, JFK)).toBeCloseTo(66, 0);
});

test("100 NM out, the course is at 34°37'N 116°33'W", () => {
  const { lat, lon } = positionAlong(LAX, 65.892, 100);
  expect([lat, lon]).toEqual([expect.closeTo(34.6167, 2), expect.closeTo(-116.55, 2)]);
});

test("it crosses 111°W at 36°24'N", () => {
  const crossing = greatCirclePoints(LAX, JFK, 0.2).find(({ lon }) => lon >= -111);
  expect(Math.abs(crossing.lat - 36.4)).toBeLessThan(0.01);
});

test("four tenths of the way is 38.669°N 101.626°W", () => {
  const { lat, lon } = positionAlong(LAX, trueCourseDeg(LAX, JFK), 0.4 * distanceNm(LAX, JFK));
  expect([lat, lon]).toEqual([expect.closeTo(38.66945, 3), expect.closeTo(-101.62617, 3)]);
});

test("34°30'N 116°30'W is 7.45 NM right of the course, 99.6 NM along it", () => {
  const point = { lat: 34.5, lon: -116.5 };
  const abeam = greatCirclePoints(LAX, JFK, 0.05).reduce((a, b) =>
    distanceNm(b, point) < distanceNm(a, point) ? b : a,
  );
  expect(distanceNm(abeam, point)).toBeCloseTo(7.4512, 1);
  expect(Math.abs(distanceNm(LAX, abeam) - 99.588)).toBeLessThan(0.15);
  expect(trueCourseDeg(LAX, point)).toBeGreaterThan(trueCourseDeg(LAX, JFK));
});

test("the short way crosses the antimeridian", () => {
  const [west, east] = [
    { lat: 52, lon: 179 },
    { lat: 52, lon: -179 },
  ];
  expect(distanceNm(west, east)).toBeCloseTo(73.9, 1);
  expect(trueCourseDeg(west, east)).toBeCloseTo(89.2, 1);
  expect(greatCirclePoints(west, east, 10).every(({ lon }) => Math.abs(lon) >= 178.999)).toBe(true);
});
