import { readdirSync } from "node:fs";

const airport = (ident: string, name: string, lat: number, lon: number) => ({
  ident,
  kind: "airport",
  name,
  lat,
  lon,
});
const WAYPOINTS = [
  airport("KAMW", "Ames Municipal", 41.992, -93.622),
  { ...airport("KALO", "Waterloo Regional", 42.557, -92.4), stop: true },
  airport("KDSM", "Des Moines International", 41.534, -93.663),
];
const handbook = [
  { weightLb: 2400, pressureAltitudeFt: 2000, tempC: 20, groundRollFt: 950, over50FtFt: 1700 },
];
const trip = { departureTime: "2027-01-06T18:30:00Z", leaveNow: true, rules: "VFR", cruiseAltFt: 3500 };

/** Enough for every screen to show its real content. */
export const SWEEP_RECORDS = {
  favorites: WAYPOINTS.map(({ ident, name, lat, lon }, order) => ({
    id: ident,
    kind: "airport",
    icao: ident,
    name,
    lat,
    lon,
    order,
  })),
  minimums: [
    {
      id: "sweep",
      name: "Solo",
      ceilingFt: 2000,
      visibilitySm: 5,
      maxCrosswindKt: 10,
      maxGustKt: 20,
      nightAllowed: false,
    },
  ],
  active: [{ id: "only", minimumsId: "sweep", routeId: "sweep" }],
  aircraft: [
    {
      id: "sweep",
      tailNumber: "N12345",
      typeCode: "C172",
      example: false,
      cruiseTasKt: 110,
      cruiseBurnGph: 8,
      usableFuelGal: 40,
      fuelLbPerGal: 6,
      icingApproved: false,
      emptyWeightLb: 1500,
      emptyArmIn: 39,
      maxGrossLb: 2400,
      fuelArmIn: 48,
      stations: [{ name: "Front Seats", armIn: 37, maxLb: null }],
      envelope: [1500, 2400].map((weightLb) => ({ weightLb, fwdCgIn: 35, aftCgIn: 47 })),
      takeoffFigures: handbook,
      landingFigures: handbook,
    },
  ],
  routes: [
    { ...trip, id: "sweep", name: "Around Iowa", aircraftId: "sweep", waypoints: WAYPOINTS },
    { ...trip, id: "go-no-go", name: "", aircraftId: null, waypoints: [WAYPOINTS[0], WAYPOINTS[2]] },
  ],
  log: [
    {
      id: "sweep",
      date: "2027-01-02",
      aircraftId: "sweep",
      from: "KAMW",
      to: "KDSM",
      totalHr: 1.2,
      picHr: 1.2,
      nightHr: 0,
      ifrHr: 0,
      landingsDay: 1,
      landingsNight: 0,
      remarks: "",
    },
  ],
};

/** A path for each screen in app/, so that a new screen is checked without being listed. */
export function everyRoute(advisoryId = "ended") {
  const ids: Record<string, string> = { station: "KDSM", weather: encodeURIComponent(advisoryId) };
  return readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\(\w+\)\/|\+|\/?(index)?\.tsx$/g, ""))
    .map((path) => `/${path.replace("[id]", ids[path.split("/")[0]!] ?? "sweep")}`)
    .sort();
}
