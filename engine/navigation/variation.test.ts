import { variationDeg } from "./variation";

test.each([
  ["2025-07-02T12:00Z", 44, 33, -118, 11.1],
  ["2027-01-01T00:00Z", 61, 59, -77, -16.48],
  ["2027-01-01T00:00Z", 38, 27, -169, 8.48],
  ["2025-01-01T00:00Z", 65, 43, 93, 0.5],
])(
  "the World Magnetic Model's test value for %s at %d km over %d, %d",
  (time, heightKm, lat, lon, eastDeg) => {
    expect(variationDeg({ lat, lon }, Date.parse(time), heightKm)).toBeCloseTo(eastDeg, 2);
  },
);
