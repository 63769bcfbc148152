import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { SAMPLE_AIRPORTS } from "@/server/standin/sampleAirports";
import { SAMPLE_NOON } from "./sampleTime";

export const MINIMUMS = {
  name: "Mine",
  ceilingFt: 2000,
  visibilitySm: 5,
  maxCrosswindKt: 10,
  maxGustKt: 25,
  nightAllowed: false,
};

const FIT = {
  illness: false,
  medication: false,
  stress: false,
  alcohol: false,
  fatigue: false,
  emotion: false,
};

export function routeThrough(idents, changes = {}) {
  const waypoints = idents.split(" ").map((ident) => {
    const { lat, lon } = SAMPLE_AIRPORTS.find(({ id }) => id === ident);
    return { ident, kind: "airport", lat, lon, stop: true, groundMin: 20 };
  });
  return {
    name: "",
    aircraftId: null,
    leaveNow: true,
    departureTime: SAMPLE_NOON,
    rules: "VFR",
    cruiseAltFt: null,
    waypoints,
    ...changes,
  };
}

export const IN_THE_TRAINER = {
  aircraftId: "trainer",
  cruiseAltFt: 3000,
  fuelOnBoardGal: 40,
  loadsLb: { "Front Seats": 340 },
};

/** A fit pilot with minimums and an aircraft, and these routes by id, as records by collection name. */
export function pilotRecords(routes = {}) {
  return {
    minimums: [{ id: "mine", ...MINIMUMS }],
    active: [{ id: "only", minimumsId: "mine", routeId: Object.keys(routes)[0] ?? null }],
    imsafe: [{ id: "latest", createdAt: SAMPLE_NOON, items: FIT, notes: "" }],
    aircraft: [{ id: "trainer", ...EXAMPLE_AIRCRAFT[1].profile, example: false }],
    routes: Object.entries(routes).map(([id, route]) => ({ id, ...route })),
  };
}

/** The same records, as the `seed` of `launchApp`. */
export function seedPilot(routes) {
  const records = pilotRecords(routes);
  return ({ PORTABLE_COLLECTIONS }) =>
    Promise.all(PORTABLE_COLLECTIONS.map((each) => each.saveAll(records[each.name] ?? [])));
}
