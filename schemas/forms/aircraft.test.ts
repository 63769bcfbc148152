import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { aircraftForm, toEntries, toProfile, withRowAdded, withRowRemoved } from "./aircraft";
import { routeFields } from "./route";

const figure = { weightLb: 2400, pressureAltitudeFt: 0, tempC: 15, groundRollFt: 900, over50FtFt: 1600 };
const earlier = { ...EXAMPLE_AIRCRAFT[1].profile, takeoffFigures: [figure] };
const entries = toEntries(earlier);
const save = (changes) => toProfile(aircraftForm.validateSync({ ...entries, ...changes }), earlier);

function refused(typed) {
  try {
    aircraftForm.validateSync(typed, { abortEarly: false });
    return [];
  } catch (error) {
    return [...new Set(error.inner.map(({ path }) => path))].sort();
  }
}

test("saving an untouched form changes nothing, the handbook figures included", () => {
  expect(save({})).toEqual(earlier);
});

test("only the tail, speed, burn and usable fuel are required", () => {
  expect(refused(toEntries(undefined))).toEqual([
    "cruiseBurnGph",
    "cruiseTasKt",
    "tailNumber",
    "usableFuelGal",
  ]);
  const typed = {
    tailNumber: " n 123ab",
    cruiseTasKt: "110 kt",
    cruiseBurnGph: "8,5",
    usableFuelGal: "40",
    fuelLbPerGal: "",
  };
  expect(
    toProfile(aircraftForm.validateSync({ ...toEntries(undefined), ...typed }), undefined),
  ).toMatchObject({
    tailNumber: "N123AB",
    cruiseBurnGph: 8.5,
    fuelLbPerGal: 6,
    emptyWeightLb: null,
    stations: [],
    example: false,
  });
});

test.each([
  ["envelope0weightLb", "2\u200b3O0"],
  ["envelope1weightLb", "1,500"],
  ["envelope1aftCgIn", "34"],
  ["stations1name", " front seats"],
  ["stations1armIn", ""],
  ["maxGrossLb", "1400"],
])("%s refuses %j", (name, typed) => {
  expect(refused({ ...entries, [name]: typed })).toEqual([name]);
});

test("a removed row and a blank one are left out", () => {
  const without = withRowRemoved(entries, "stations", "1");
  const { stations } = save(withRowAdded({ ...entries, ...without }, "stations"));
  expect(stations.map(({ name }) => name)).toEqual(["Front Seats", "Baggage"]);
});

test("an example stays marked until it has its own empty weight", () => {
  expect([save({ tailNumber: "N1" }).example, save({ emptyWeightLb: "1,512.4" }).example]).toEqual([
    true,
    false,
  ]);
});

test.each(["270/20", "270 20", " 27020KT", "270@20", "270° at 20 knots"])(
  "a wind typed as %j is 270/20",
  (typed) => {
    expect(routeFields.wind.validateSync(typed)).toEqual({ dirDeg: 270, kt: 20 });
  },
);

test.each(["27/20", "370/20", "270", "west"])("a wind typed as %j is refused", (typed) => {
  expect(() => routeFields.wind.validateSync(typed)).toThrow("as 270/20");
});
