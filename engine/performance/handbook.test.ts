import { handbookDistances, withFigure } from "./handbook";

const line = (weightLb, pressureAltitudeFt, tempC, groundRollFt) => ({
  weightLb,
  pressureAltitudeFt,
  tempC,
  groundRollFt,
  over50FtFt: 2 * groundRollFt,
});
const TABLE = [
  line(2400, 0, 0, 800),
  line(2400, 0, 20, 900),
  line(2400, 2000, 0, 1000),
  line(2400, 2000, 20, 1200),
  line(2400, 4000, 0, 1300),
  line(2000, 0, 0, 500),
  line(2000, 0, 20, 600),
];
const read = (weightLb, pressureAltitudeFt, tempC) =>
  handbookDistances(TABLE, { weightLb, pressureAltitudeFt, tempC });

test.each([
  [2400, 4000, 0, 1300],
  [2400, 0, 10, 850],
  [2400, 1000, 10, 975],
  [2100, 0, 10, 625],
])("%d lb at %d ft and %d °C rolls %d ft", (weightLb, altitudeFt, tempC, groundRollFt) => {
  expect(read(weightLb, altitudeFt, tempC)).toEqual({ groundRollFt, over50FtFt: 2 * groundRollFt });
});

test.each([
  [2401, 0, 0, "weightLb", 2000, 2400],
  [1999, 0, 0, "weightLb", 2000, 2400],
  [2400, -100, 0, "pressureAltitudeFt", 0, 4000],
  [2400, 0, 21, "tempC", 0, 20],
  [2400, 3000, 10, "tempC", 0, 0],
  [2200, 1000, 10, "pressureAltitudeFt", 0, 0],
])(
  "%d lb at %d ft and %d °C is outside the table's %s",
  (weightLb, altitudeFt, tempC, outside, lowest, highest) => {
    expect(read(weightLb, altitudeFt, tempC)).toEqual({ outside, lowest, highest });
  },
);

test("an empty table gives nothing", () => {
  expect(handbookDistances([], line(2400, 0, 0, 0))).toBeNull();
});

test("a line for the same conditions replaces the old one", () => {
  expect(withFigure(TABLE, line(2400, 0, 0, 810))).toEqual([line(2400, 0, 0, 810), ...TABLE.slice(1)]);
});
