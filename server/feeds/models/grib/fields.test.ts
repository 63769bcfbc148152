import { readFileSync } from "node:fs";
import fc from "fast-check";
import { FeedError } from "@/server/backend";
import { latLonGrid, writeGrib } from "@/server/standin/models/gribWriter";
import { describeRecordings, recorded } from "@/tests/support/recordings";
import { PARAMETERS, readGribFields, SURFACES } from "./fields";
import { pointIndex } from "./grid";

/** An invented field, written by the stand-in's writer and packed again as 5.3 by ecCodes. */
const complexWithBitmap = readFileSync("tests/fixtures/grib/complex-with-bitmap.grib2");
const simple = writeGrib({
  grid: latLonGrid({ lat: 50, lon: 178 }, { lat: 51, lon: 181 }),
  parameter: PARAMETERS.eastMps,
  surface: SURFACES.pressurePa,
  level: 85_000,
  runAtMs: Date.parse("2027-01-06T12:00Z"),
  forecastHour: 6,
  values: Float32Array.of(-4, -3, -2, -1, 0, 1, NaN, 3),
});

const valueAt = (field, lat, lon) => field.values()[pointIndex(field.grid, { lat, lon })];

function summary(field) {
  const found = { least: Infinity, most: -Infinity, missing: 0 };
  for (const value of field.values()) {
    if (value < found.least) found.least = value;
    if (value > found.most) found.most = value;
    if (value !== value) found.missing++;
  }
  return found;
}

test("a field is found by position across the antimeridian, and a gap stays missing", () => {
  const [field] = readGribFields(simple);
  expect(field).toMatchObject({ level: 85_000, validAtMs: Date.parse("2027-01-06T18:00Z") });
  expect([valueAt(field, 50, 179), valueAt(field, 51, -179), valueAt(field, 51, 180)]).toEqual([-3, 3, NaN]);
  expect(pointIndex(field.grid, { lat: 50, lon: 177 })).toBe(-1);
});

test("complex packing with a bitmap, as DAFS uses, gives back every value", () => {
  const [field] = readGribFields(complexWithBitmap);
  expect(field.values()).toHaveLength(1200);
  field.values().forEach((value, point) => {
    if (point % 7 === 3 || point < 50) expect(value).toBeNaN();
    else expect(value).toBeCloseTo(0.3 + 0.25 * Math.sin(point / 17), 3);
  });
});

test("a file cut anywhere is refused", () => {
  for (let length = 0; length < simple.length; length++) {
    expect(() => readGribFields(simple.subarray(0, length))).toThrow(FeedError);
  }
});

test("a damaged file is read or refused, within the size of grid that it declares", () => {
  const edits = fc.array(fc.tuple(fc.nat(260), fc.oneof(fc.nat(255), fc.constantFrom(0, 255))), {
    maxLength: 5,
  });
  fc.assert(
    fc.property(fc.constantFrom(simple, complexWithBitmap), edits, fc.nat(), (original, changes, far) => {
      const file = Buffer.from(original);
      for (const [offset, byte] of [...changes, [far, far % 256]]) file[offset % file.length] = byte;
      try {
        return readGribFields(file).every((field) => field.values().length <= 1200);
      } catch (error) {
        return error instanceof FeedError;
      }
    }),
    { seed: 2, numRuns: 5000, interruptAfterTimeLimit: 30_000, markInterruptAsFailure: true },
  );
});

test("a small file cannot claim a huge grid", () => {
  const file = Buffer.from(simple);
  const grid = 16 + 21;
  [6, 30, 34].forEach((offset, index) => file.writeUInt32BE(index ? 60_000 : 60_000 ** 2, grid + offset));
  expect(() => readGribFields(file)).toThrow("bad grid size");
});

describeRecordings("real files give the values that ecCodes reads", () => {
  const fieldsOf = (name) => readGribFields(recorded(`general/grib2/${name}.grib2`));
  const near = (value, digits = 2) => expect.closeTo(value, digits);

  test("a reply of the NOMADS filter", () => {
    const [east, north] = fieldsOf("nomads_subset_f003");
    expect(east).toMatchObject({
      grid: { columns: 107, rows: 80 },
      validAtMs: Date.parse("2026-07-17T15:00Z"),
    });
    expect(summary(east)).toEqual({ least: near(-15.0169, 3), most: near(7.24309, 3), missing: 0 });
    expect([valueAt(east, 25.75, 279.75), valueAt(north, 25.75, 279.75)]).toEqual([near(2.033), near(2.559)]);
  });

  test("a whole-globe file, with several fields to a message", () => {
    const fields = fieldsOf("gfs.t12z.pgrbf120.2p5deg");
    const find = (parameter, surface, level) =>
      fields.find(
        (field) => field.parameter === parameter && field.surface === surface && field.level === level,
      );
    const { heightM, temperatureK, eastMps, northMps } = PARAMETERS;
    expect(fields).toHaveLength(343);
    expect(
      [heightM, temperatureK, "0/1/1", eastMps, northMps].map((parameter) =>
        valueAt(find(parameter, SURFACES.pressurePa, 70_000), 40, 255),
      ),
    ).toEqual([3058.9, 274.9, 36, 7.15, -1.98].map((value) => near(value)));
    expect(valueAt(find(heightM, SURFACES.freezingLevel, 0), 30, 270)).toBeCloseTo(2449.12);
    expect(fields.every((field) => field.values().length === 144 * 73)).toBe(true);
  });

  test("the Lambert grid", () => {
    const [field] = fieldsOf("hrrr.t06z.wrfsfcf01-TMP");
    expect(summary(field)).toEqual({ least: near(260.362), most: near(317.05), missing: 0 });
    expect(valueAt(field, 39.86, 255.33)).toBeCloseTo(288.362);
    expect(field.grid.nearest({ lat: 21.14055, lon: 287.71028 })).toEqual({ column: 1798, row: near(0) });
    expect(field.grid.nearest({ lat: 47.8422, lon: -60.91719 })).toEqual({ column: 1798, row: 1058 });
  });

  test("missing values inside the packing", () => {
    const [field] = fieldsOf("gfs.t12z.pgrb2.0p25.f023-PV-TMP-missing");
    expect(summary(field)).toEqual({ least: near(184.98), most: near(289.58), missing: 409_080 });
  });

  test("a constant field", () => {
    expect(summary(fieldsOf("gfs.t18z.pgrb2.0p25.f186-RH")[0])).toEqual({ least: 0, most: 0, missing: 0 });
  });
});
