import type { AircraftProfile } from "@/engine/core/aircraft";

export const AVGAS_LB_PER_GAL = 6;

const COMMON = {
  typeCode: "",
  example: true,
  fuelLbPerGal: AVGAS_LB_PER_GAL,
  icingApproved: false,
  takeoffFigures: [],
  landingFigures: [],
};

/** Invented figures, typical of each class of aircraft and true of none. */
export const EXAMPLE_AIRCRAFT: { title: string; profile: AircraftProfile }[] = [
  {
    title: "Two-Seat Trainer",
    profile: {
      ...COMMON,
      tailNumber: "EXAMPLE-1",
      cruiseTasKt: 95,
      cruiseBurnGph: 6,
      usableFuelGal: 24,
      emptyWeightLb: 1_130,
      emptyArmIn: 30.2,
      maxGrossLb: 1_670,
      fuelArmIn: 42,
      stations: [
        { name: "Seats", armIn: 39, maxLb: null },
        { name: "Baggage", armIn: 64, maxLb: 120 },
      ],
      envelope: [
        { weightLb: 1_100, fwdCgIn: 31, aftCgIn: 36.5 },
        { weightLb: 1_350, fwdCgIn: 31, aftCgIn: 36.5 },
        { weightLb: 1_670, fwdCgIn: 32.7, aftCgIn: 36.5 },
      ],
    },
  },
  {
    title: "Four-Seat Trainer",
    profile: {
      ...COMMON,
      tailNumber: "EXAMPLE-2",
      cruiseTasKt: 110,
      cruiseBurnGph: 8.5,
      usableFuelGal: 40,
      emptyWeightLb: 1_480,
      emptyArmIn: 39,
      maxGrossLb: 2_400,
      fuelArmIn: 48,
      stations: [
        { name: "Front Seats", armIn: 37, maxLb: null },
        { name: "Rear Seats", armIn: 73, maxLb: null },
        { name: "Baggage", armIn: 95, maxLb: 120 },
      ],
      envelope: [
        { weightLb: 1_500, fwdCgIn: 35, aftCgIn: 47.3 },
        { weightLb: 1_950, fwdCgIn: 35, aftCgIn: 47.3 },
        { weightLb: 2_400, fwdCgIn: 39.5, aftCgIn: 47.3 },
      ],
    },
  },
  {
    title: "Four-Seat Tourer",
    profile: {
      ...COMMON,
      tailNumber: "EXAMPLE-3",
      cruiseTasKt: 140,
      cruiseBurnGph: 13,
      usableFuelGal: 87,
      emptyWeightLb: 1_980,
      emptyArmIn: 38.5,
      maxGrossLb: 3_100,
      fuelArmIn: 46.5,
      stations: [
        { name: "Front Seats", armIn: 37, maxLb: null },
        { name: "Rear Seats", armIn: 74, maxLb: null },
        { name: "Baggage", armIn: 97, maxLb: 200 },
      ],
      envelope: [
        { weightLb: 1_900, fwdCgIn: 33, aftCgIn: 46 },
        { weightLb: 2_250, fwdCgIn: 33, aftCgIn: 46 },
        { weightLb: 2_700, fwdCgIn: 35.5, aftCgIn: 46 },
        { weightLb: 3_100, fwdCgIn: 40.9, aftCgIn: 46 },
      ],
    },
  },
];
