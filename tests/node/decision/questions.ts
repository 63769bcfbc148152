import { airportWaypoint } from "@/engine/airports/waypoints";
import { positionAlong } from "@/engine/core/geometry";
import { IMSAFE_ITEMS } from "@/engine/core/pilot";
import { assessTrip } from "@/engine/decision/assessTrip";
import { decodeMetar } from "@/engine/weather/metar";
import { readNotam } from "@/engine/weather/notam";
import { decodeTaf } from "@/engine/weather/taf";
import { loadAirports } from "@/server/airports";

/** Noon in Iowa. */
const NOW_MS = Date.parse("2027-01-06T18:00:00Z");
export const inMin = (minutes) => new Date(NOW_MS + minutes * 60_000).toISOString();
export const airports = loadAirports();

const stamp = (minutes) => `${inMin(minutes).replace(/^.{8}(..)T(..):(..).*/, "$1$2$3")}Z`;
const FAIR = "19006KT 10SM CLR";
export const metar = (id, body = FAIR, { ageMin = 7, temps = "05/M08 A3010" } = {}) =>
  `METAR ${id} ${stamp(-ageMin)} ${body} ${temps}`;
export const taf = (id, body = "19006KT P6SM SKC") => `TAF ${id} 061720Z 0618/0718 ${body}`;
export const fair = (...ids) => ids.flatMap((id) => [metar(id), taf(id)]);

/** An invented station at some distance from an airport. */
export function stationNear(id, ident, { awayNm, bearingDeg = 0, higherFt = 0 }) {
  const airport = airports.find(ident);
  return {
    [id]: { ...positionAlong(airport, bearingDeg, awayNm), elevationFt: airport.elevationFt + higherFt },
  };
}

export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
/** Across the middle of Ames to Waterloo. */
export const ACROSS = box(-93.1, 42, -92.9, 42.6);

export const advisory = (kind, hazard, more = {}) => ({
  id: `${kind} ${hazard}`,
  kind,
  hazard,
  title: `${hazard} ${kind}`,
  text: "",
  validFrom: inMin(-60),
  validTo: inMin(180),
  baseFt: null,
  topFt: 20_000,
  polygon: ACROSS,
  ...more,
});

export const TRAINER = {
  tailNumber: "N00000",
  typeCode: "C172",
  example: false,
  cruiseTasKt: 110,
  cruiseBurnGph: 9,
  usableFuelGal: 40,
  fuelLbPerGal: 6,
  icingApproved: false,
  emptyWeightLb: null,
  emptyArmIn: null,
  maxGrossLb: null,
  fuelArmIn: null,
  stations: [],
  envelope: [],
  takeoffFigures: [],
  landingFigures: [],
};

const MINIMUMS = {
  name: "Test",
  ceilingFt: 2000,
  visibilitySm: 5,
  maxCrosswindKt: 10,
  maxGustKt: 25,
  nightAllowed: false,
};
export const feed = (data, ageMin = 0) => ({ data, fetchedAt: inMin(-ageMin), failure: null });
export const DOWN = { data: null, fetchedAt: null, failure: "unavailable" };
export const advisoryFeed = (advisories = [], more = {}) =>
  feed({ advisories, coveredUntil: inMin(720), unreadCount: 0, ...more });

/** The same guidance for every hour of two days, at the stations named. */
export function guidanceFeed(ids, figures = {}, runAgeMin = 60) {
  const steps = Array.from({ length: 48 }, (_, hour) => ({
    timeMs: NOW_MS + hour * 3_600_000,
    ceilingFt: null,
    ceilingKnown: true,
    visibilitySm: 10,
    windDirDeg: 190,
    windKt: 5,
    gustKt: null,
    tempC: 5,
    dewpointC: -8,
    thunderPercent: 0,
    ...figures,
  }));
  return feed({ runAt: inMin(-runAgeMin), stepsFor: (id) => (ids.includes(id) ? steps : []) });
}

export const windsFeed = (at, runAgeMin = 300) =>
  feed({
    runAt: inMin(-runAgeMin),
    at: (...where) => ({ tempC: 10, freezingLevelFt: null, ...at(...where) }),
  });

function waypointOf(given) {
  const point = typeof given === "string" ? { ident: given } : given;
  return point.kind ? point : { ...airportWaypoint(airports.find(point.ident)), ...point };
}

/** A question in which every feed works and is empty, the pilot is fit and each airport is fair, apart from what is given. */
export function ask({
  route = ["KALO"],
  leaveInMin = 0,
  trip,
  minimums,
  reports,
  stations = {},
  advisories = [],
  feeds,
  ...rest
} = {}) {
  const waypoints = route.map(waypointOf);
  const raws =
    reports ?? fair(...new Set(waypoints.filter(({ kind }) => kind === "airport").map(({ ident }) => ident)));
  const located = (prefix, decode) =>
    raws
      .filter((raw) => raw.startsWith(prefix))
      .map((raw) => {
        const report = decode(raw, NOW_MS);
        const { lat, lon, elevationFt } = stations[report.stationId] ?? airports.find(report.stationId);
        return { ...report, lat, lon, elevationFt };
      });
  const notams = new Proxy(
    {},
    {
      get: (known, ident) =>
        (known[ident] ??= feed(
          raws
            .filter((raw) => raw.startsWith(`!${String(ident).slice(-3)} `))
            .map((raw) => readNotam(raw, ident)),
        )),
    },
  );
  const ofKind = (kind) => advisoryFeed(advisories.filter((each) => each.kind === kind));
  return {
    nowMs: NOW_MS,
    trip: { departureTime: inMin(leaveInMin), rules: "VFR", cruiseAltFt: null, waypoints, ...trip },
    minimums: { ...MINIMUMS, ...minimums },
    aircraft: null,
    imsafe: {
      createdAt: inMin(0),
      items: Object.fromEntries(IMSAFE_ITEMS.map((item) => [item, false])),
      notes: "",
    },
    confirmations: [],
    observations: [],
    airports,
    weather: {
      metars: feed(located("METAR", decodeMetar)),
      tafs: feed(located("TAF", decodeTaf)),
      pireps: feed([]),
      sigmets: ofKind("SIGMET"),
      airmets: ofKind("AIRMET"),
      cwas: ofKind("CWA"),
      tfrs: feed([]),
      winds: DOWN,
      guidance: DOWN,
      notams,
      ...feeds,
    },
    ...rest,
  };
}

/** Ames to Waterloo in a trainer with full tanks. */
export const flight = ({ trip, ...rest } = {}) => ({
  route: ["KAMW", "KALO"],
  aircraft: TRAINER,
  ...rest,
  trip: { cruiseAltFt: 3000, fuelOnBoardGal: 40, taxiGal: 1, windAloft: { dirDeg: 270, kt: 20 }, ...trip },
});

export const judge = (given) => assessTrip(ask(given));

/** What stands against the flight, as "fail ceiling, unknown gust"; empty for a Go. */
export function against(given) {
  const open = judge(given).findings.filter(({ status }) => status !== "pass");
  return [...new Set(open.map(({ status, item }) => `${status} ${item}`))].join(", ");
}

export const findingOf = (given, item) => judge(given).findings.find((finding) => finding.item === item);
