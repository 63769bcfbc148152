import fc from "fast-check";
import { packSeries, unpackSeries } from "./packedSeries";
import { nodeName, packNode, toWindField } from "./windGrid";

const runAt = "2027-01-06T12:00:00.000Z";
const hoursOn = (hours) => Date.parse(runAt) + hours * 3_600_000;

/** One square degree, two hours and two altitudes. `air` gives [east, north, temperature]. */
function fieldOver(south, west, air, freezingLevelFt = [8000, 10_000]) {
  const nodes = [0, 1].flatMap((north) =>
    [0, 1].map((east) => {
      const altitudes = [0, 1].map((upper) => {
        const [eastKt, northKt, tempC] = [0, 1, 2].map((part) =>
          [0, 1].map((later) => air({ north, east, upper, later })[part]),
        );
        return { eastKt, northKt, tempC };
      });
      return [nodeName(south + north, west + east), packNode({ freezingLevelFt, altitudes })];
    }),
  );
  return toWindField({ runAt, hours: [6, 12], altitudesFt: [3000, 9000], nodes: Object.fromEntries(nodes) });
}

test("any series of whole numbers and gaps survives packing, as plain JSON text", () => {
  const series = fc.array(fc.oneof(fc.integer({ min: -99_999, max: 99_999 }), fc.constant(NaN)));
  fc.assert(
    fc.property(series, (values) => {
      const text = packSeries(values);
      expect(JSON.stringify(text)).toBe(`"${text}"`);
      expect(unpackSeries(text, values.length)).toEqual(values);
      expect(unpackSeries(text, values.length + 1)).toBeNull();
    }),
    { seed: 3 },
  );
});

test("winds either side of north average to north, not south", () => {
  const field = fieldOver(41, -94, ({ east }) => [east ? -5 : 5, -30, 0]);
  expect(field.at({ lat: 41.5, lon: -93.5 }, 6000, hoursOn(9))).toMatchObject({ dirDeg: 0, kt: 30 });
});

test("place, height and time each count by their share", () => {
  const field = fieldOver(41, -94, ({ north, east, upper, later }) => [
    4 * north + 8 * east + 12 * upper + 24 * later,
    0,
    10 - 12 * upper,
  ]);
  expect(field.at({ lat: 41.25, lon: -93.25 }, 4500, hoursOn(7.5))).toEqual({
    dirDeg: 270,
    kt: 1 + 6 + 3 + 6,
    tempC: 7,
    freezingLevelFt: 8500,
  });
});

test("the antimeridian is no edge", () => {
  const field = fieldOver(52, 179, ({ east }) => [10 + 10 * east, 0, 0]);
  expect(field.at({ lat: 52.5, lon: 179.5 }, 3000, hoursOn(6)).kt).toBe(15);
  expect(field.at({ lat: 52.5, lon: -180 }, 9000, hoursOn(12)).kt).toBe(20);
});

test.each([
  ["place", { lat: 42.1, lon: -93.5 }, 6000, 9],
  ["height", { lat: 41.5, lon: -93.5 }, 9001, 9],
  ["earlier time", { lat: 41.5, lon: -93.5 }, 6000, 5.9],
  ["later time", { lat: 41.5, lon: -93.5 }, 6000, 12.1],
  ["unreadable time", { lat: 41.5, lon: -93.5 }, 6000, NaN],
])("there is no wind at another %s", (_, point, altitudeFt, hours) => {
  expect(fieldOver(41, -94, () => [10, 0, 0]).at(point, altitudeFt, hoursOn(hours))).toBeNull();
});

test("a gap is never calm air or a freezing level of zero", () => {
  const ask = (field) => field.at({ lat: 41.5, lon: -93.5 }, 6000, hoursOn(9));
  expect(ask(fieldOver(41, -94, ({ east }) => [east ? NaN : 10, 0, 0]))).toBeNull();
  expect(ask(fieldOver(41, -94, () => [10, 0, 0], [NaN, NaN]))).toMatchObject({
    kt: 10,
    freezingLevelFt: null,
  });
});
