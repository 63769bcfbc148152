import { cgLimitsAt, fuelToShedGal, weightAndBalance } from "./balance";
import { EXAMPLE_AIRCRAFT } from "./exampleAircraft";

const trainer = EXAMPLE_AIRCRAFT[1].profile;
const kinds = (balance) => balance.problems.map(({ kind }) => kind);
const aircraft = (emptyWeightLb, emptyArmIn, arms, more = {}) => ({
  ...trainer,
  emptyWeightLb,
  emptyArmIn,
  maxGrossLb: 10_000,
  envelope: [],
  stations: Object.entries(arms).map(([name, armIn]) => ({ name, armIn, maxLb: null })),
  ...more,
});

describe("published answers", () => {
  test("the FAA's knowledge test: CG 94.01", () => {
    const balance = weightAndBalance(
      aircraft(1495, 101.4, { Seats: 64 }, { fuelArmIn: 96 }),
      { Seats: 380 },
      30,
    );
    expect([balance.weightLb, balance.cgIn]).toEqual([2055, expect.closeTo(94.01, 2)]);
  });

  test("110 lb over means draining 18.4 gal, rounded up", () => {
    expect([fuelToShedGal(110, 6), fuelToShedGal(108, 6)]).toEqual([18.4, 18]);
  });

  test("the Pilot's Handbook: moving 100 lb from 30 to 150 takes the CG from 77 to 78.5", () => {
    const freighter = aircraft(7900, (616_000 - 3_000) / 7900, { Nose: 30, Tail: 150 });
    expect(weightAndBalance(freighter, { Nose: 100 }, 0).cgIn).toBeCloseTo(77, 2);
    expect(weightAndBalance(freighter, { Tail: 100 }, 0).cgIn).toBeCloseTo(78.5, 2);
  });

  test("57.16 lb of ballast is what brings the CG to its forward limit", () => {
    const envelope = [{ weightLb: 6000, fwdCgIn: 32, aftCgIn: 42 }];
    const twin = aircraft(4954, 30.5, { Ballast: 162 }, { envelope });
    expect(kinds(weightAndBalance(twin, { Ballast: 57.15 }, 0))).toEqual(["forward-cg"]);
    expect(kinds(weightAndBalance(twin, { Ballast: 57.17 }, 0))).toEqual([]);
  });
});

test("limits are interpolated, hold below the envelope and end at its top", () => {
  expect(cgLimitsAt([...trainer.envelope].reverse(), 2175)).toEqual({ fwdCgIn: 37.25, aftCgIn: 47.3 });
  expect(cgLimitsAt(trainer.envelope, 1000)).toEqual({ fwdCgIn: 35, aftCgIn: 47.3 });
  expect(cgLimitsAt(trainer.envelope, 2401)).toBeNull();
});

test.each([
  [{ "Front Seats": 400, "Rear Seats": 280 }, 40, []],
  [{ "Front Seats": 400, "Rear Seats": 280.1 }, 40, ["gross-weight"]],
  [{ "Front Seats": 170, Baggage: 121 }, 40, ["station"]],
  [{ "Front Seats": 100, "Rear Seats": 450, Baggage: 120 }, 10, ["aft-cg"]],
  [{ "Front Seats": 900 }, 0, ["forward-cg"]],
])("%j with %d gal has the problems %j", (loadsLb, fuelGal, expected) => {
  const balance = weightAndBalance(trainer, loadsLb, fuelGal);
  expect([kinds(balance), balance.withinLimits]).toEqual([expected, expected.length === 0]);
});

test("a weight above the envelope fails even under the gross weight", () => {
  const balance = weightAndBalance(
    { ...trainer, maxGrossLb: 2550 },
    { "Front Seats": 400, "Rear Seats": 300 },
    40,
  );
  expect(kinds(balance)).toEqual(["envelope-weight"]);
});

test("a load at a station that the profile lacks is weighed, and never passes", () => {
  expect(weightAndBalance(trainer, { Copilot: 200 }, 0)).toMatchObject({
    weightLb: 1680,
    withinLimits: false,
    unplaced: ["Copilot"],
  });
});

test("a profile without its fuel arm gives no answer", () => {
  expect(weightAndBalance({ ...trainer, fuelArmIn: null }, {}, 40)).toBeNull();
});

test.each(EXAMPLE_AIRCRAFT)(
  "the $title carries two people on full tanks and on empty ones",
  ({ profile }) => {
    const fits = (fuelGal) =>
      weightAndBalance(profile, { [profile.stations[0].name]: 340 }, fuelGal).withinLimits;
    expect([fits(profile.usableFuelGal), fits(0)]).toEqual([true, true]);
  },
);
