import { crosswindForm, densityAltitudeForms, timeForm } from "./calculators";

test.each(["29.38", "29,38", "2938", "A2938", "29.38 inHg", "995", "Q0995", "995 hPa"])(
  "%s is an altimeter setting",
  (typed) => {
    expect(densityAltitudeForms.C.validateSyncAt("altimeterInHg", { altimeterInHg: typed })).toBeCloseTo(
      29.38,
    );
  },
);

test.each([
  ["90", 90],
  ["1:30", 90],
  ["1h30", 90],
  ["90 min", 90],
  [" ", undefined],
])("%j is %s minutes", (typed, durationMin) => {
  expect(timeForm.validateSync({ durationMin: typed }).durationMin).toBe(durationMin);
});

test("a runway's number is not taken for its heading", () => {
  const wind = { windDirDeg: "vrb", wind: "5", gust: "" };
  expect(crosswindForm.validateSync({ ...wind, runwayHeadingDeg: "024" })).toEqual({
    runwayHeadingDeg: 24,
    windDirDeg: null,
    wind: 5,
  });
  expect(() => crosswindForm.validateSync({ ...wind, runwayHeadingDeg: "24" })).toThrow(/three digits/);
});
