/** Invented records for the tests of the board and the pilot's tools. */
export const AMES = {
  id: "KAMW",
  kind: "airport",
  icao: "KAMW",
  name: "Ames",
  lat: 41.99,
  lon: -93.62,
  order: 0,
};

export const TRAINER = {
  id: "trainer",
  tailNumber: "N0000X",
  typeCode: "C172",
  example: false,
  cruiseTasKt: 110,
  cruiseBurnGph: 10,
  usableFuelGal: 40,
  fuelLbPerGal: 6,
  icingApproved: false,
  emptyWeightLb: null,
  emptyArmIn: null,
  maxGrossLb: 2400,
  fuelArmIn: null,
  stations: [],
  envelope: [],
  takeoffFigures: [],
  landingFigures: [],
};

const stopAt = (ident, lat, lon) => ({ ident, lat, lon, kind: "airport", stop: true });

/** A saved day of flying as the last trip, with a crosswind limit of 10 kt. */
export const LAST_TRIP = {
  favorites: [AMES],
  aircraft: [TRAINER],
  minimums: [
    {
      id: "own",
      name: "Own",
      ceilingFt: 2000,
      visibilitySm: 5,
      maxCrosswindKt: 10,
      maxGustKt: 30,
      nightAllowed: false,
    },
  ],
  active: [{ id: "only", minimumsId: "own", routeId: "day" }],
  routes: [
    {
      id: "day",
      name: "Lunch in Iowa City",
      aircraftId: "trainer",
      leaveNow: true,
      departureTime: "2027-01-06T18:00:00Z",
      rules: "VFR",
      cruiseAltFt: 3500,
      fuelOnBoardGal: 40,
      waypoints: [
        stopAt("KAMW", 41.992, -93.622),
        stopAt("KIOW", 41.639, -91.548),
        stopAt("KALO", 42.557, -92.4),
      ],
    },
  ],
};
