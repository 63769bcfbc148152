import { endsNamed, runwayOutlines } from "./runwayLayout";

const end = (id, trueHeadingDeg, position = null) => ({ id, trueHeadingDeg, position });
const airport = {
  lat: 42,
  lon: -93,
  runways: [
    {
      id: "18L/36R",
      ends: [end("18L", 180, { lat: 42.01, lon: -93 }), end("36R", 0, { lat: 42, lon: -93 })],
    },
    { id: "9/27", lengthFt: 3000, ends: [end("9", 90), end("27", 270)] },
    { id: "ALL", ends: [end("ALL", null)] },
    { id: "H1", helipad: true, ends: [end("H1", 0)] },
  ],
};

test("a runway is drawn between its surveyed ends, or else sketched from its heading and length", () => {
  const near = (feet) => expect.closeTo(feet, -1);
  expect(runwayOutlines(airport)).toMatchObject([
    { surveyed: true, thresholds: [{ eastFt: near(0), northFt: near(3648) }, { northFt: near(0) }] },
    { surveyed: false, thresholds: [{ eastFt: near(-1500), northFt: near(0) }, { eastFt: near(1500) }] },
  ]);
});

test("a notice finds its ends with or without the zero and the side", () => {
  expect(endsNamed(airport, ["09", "18", "04"]).map(({ id }) => id)).toEqual(["9", "18L"]);
});
