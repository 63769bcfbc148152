import { XMLParser, XMLValidator } from "fast-xml-parser";
import type { AirportIndex } from "@/engine/core/airports";
import { distanceNm, type Position } from "@/engine/core/geometry";
import { toIso, type IsoTime } from "@/engine/core/time";
import { MAX_WAYPOINTS, type Waypoint } from "@/engine/core/trips";
import { coordinatesWaypoint, isOnEarth } from "./coordinates";
import { quoted, TOO_MANY_POINTS, type Refusal } from "./routeText";

const MAX_ROUTES_IN_FILE = 50;
const MAX_NAME_CHARS = 80;
const HIGHEST_CRUISE_FT = 60_000;
/** Within this of the bundled airport with its id, a point is that airport. */
const SAME_FIELD_NM = 5;

const KINDS = new Map<string, Waypoint["kind"]>([
  ["AIRPORT", "airport"],
  ["VOR", "navaid"],
  ["NDB", "navaid"],
  ["INT", "fix"],
  ["INT-VRP", "fix"],
  ["USER WAYPOINT", "coordinates"],
]);

export interface ImportedRoute {
  name: string;
  waypoints: Waypoint[];
  cruiseAltFt?: number;
  departureTime?: IsoTime;
  tailNumber?: string;
}

class RouteFileError extends Error {}

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: () => true,
  stopNodes: ["gpx.trk"],
});

/** An element's children or attributes of one name. */
function all(element: unknown, name: string): unknown[] {
  const found = (element as Record<string, unknown> | undefined)?.[name];
  return Array.isArray(found) ? found : [];
}

function textOf(element: unknown, ...path: string[]): string {
  const found = path.reduce((parent, name) => all(parent, name)[0], element);
  const text = typeof found === "object" ? (found as { "#text"?: unknown })["#text"] : found;
  return typeof text === "string" ? text.replace(/\s+/g, " ").trim().slice(0, MAX_NAME_CHARS) : "";
}

function positionOf(label: string, latText: string, lonText: string): Position {
  const angle = (text: string): number =>
    /^[-+]?[\d.,]+(e-\d+)?$/i.test(text) ? Number(text.replace(",", ".")) : NaN;
  const position = { lat: angle(latText), lon: angle(lonText) };
  if (!isOnEarth(position)) throw new RouteFileError(`${quoted(label)} has no valid latitude and longitude.`);
  return position;
}

/** The file's coordinates stand, whatever the bundled data says of the same id. */
function toWaypoint(label: string, type: string, position: Position, airports: AirportIndex): Waypoint {
  const ident = label.toUpperCase();
  const kind = KINDS.get(type.toUpperCase());
  const namesake = kind === undefined || kind === "airport" ? airports.find(ident) : null;
  if (namesake && distanceNm(namesake, position) < SAME_FIELD_NM)
    return { ...position, ident: namesake.ident, kind: "airport", name: namesake.name };
  // Under the id of an airport elsewhere, it would be given that airport's weather.
  if (!namesake && /^[A-Z0-9]{1,12}$/.test(ident)) return { ...position, ident, kind: kind ?? "coordinates" };
  return { ...coordinatesWaypoint(position), kind: kind ?? "coordinates", ...(label ? { name: label } : {}) };
}

function pointsOf(route: unknown, name: string): unknown[] {
  const points = all(route, name);
  if (points.length > MAX_WAYPOINTS) throw new RouteFileError(TOO_MANY_POINTS);
  return points;
}

function findInTable(table: unknown[], routePoint: unknown): unknown {
  const ident = textOf(routePoint, "waypoint-identifier");
  // Each further field narrows the choice, but some apps leave them empty on one side.
  const matches = ["type", "country-code"].reduce(
    (rows, field) => {
      const wanted = textOf(routePoint, `waypoint-${field}`);
      const same = rows.filter((row) => textOf(row, field) === wanted);
      return same.length > 0 ? same : rows.filter((row) => !wanted || !textOf(row, field));
    },
    table.filter((row) => textOf(row, "identifier") === ident),
  );
  const places = new Set(matches.map((row) => `${textOf(row, "lat")} ${textOf(row, "lon")}`));
  if (places.size === 1) return matches[0];
  const fault = places.size === 0 ? "is missing from" : "has several positions in";
  throw new RouteFileError(`${quoted(ident) || "A point"} ${fault} the file's table of waypoints.`);
}

/** ForeFlight writes times without dashes, as in 20270107T16:30:00Z. */
function departureOf(text: string): IsoTime | undefined {
  const parts = /^(\d{4})-?(\d\d)-?(\d\d)T(\d\d):?(\d\d)[\d:.]*Z$/.exec(text);
  const timeMs = parts ? Date.parse(`${parts[1]}-${parts[2]}-${parts[3]}T${parts[4]}:${parts[5]}:00Z`) : NaN;
  return Number.isNaN(timeMs) ? undefined : toIso(timeMs);
}

function readFlightPlan(plan: unknown, airports: AirportIndex): ImportedRoute[] {
  const table = all(plan, "waypoint-table").flatMap((rows) => all(rows, "waypoint"));
  const altitudeFt = Number(textOf(plan, "flight-data", "altitude-ft"));
  return all(plan, "route")
    .slice(0, 1)
    .map((route) => ({
      name: textOf(route, "route-name"),
      cruiseAltFt: altitudeFt > 0 && altitudeFt <= HIGHEST_CRUISE_FT ? altitudeFt : undefined,
      departureTime: departureOf(textOf(plan, "flight-data", "etd-zulu")),
      tailNumber: textOf(plan, "aircraft", "aircraft-tailnumber").toUpperCase() || undefined,
      waypoints: pointsOf(route, "route-point").map((routePoint) => {
        const row = findInTable(table, routePoint);
        const ident = textOf(row, "identifier");
        const position = positionOf(ident, textOf(row, "lat"), textOf(row, "lon"));
        return toWaypoint(ident, textOf(row, "type"), position, airports);
      }),
    }));
}

function readGpx(gpx: unknown, airports: AirportIndex): ImportedRoute[] {
  const routes = all(gpx, "rte");
  if (routes.length > MAX_ROUTES_IN_FILE)
    throw new RouteFileError(`A file can hold up to ${MAX_ROUTES_IN_FILE} routes. Export fewer at a time.`);
  if (routes.length === 0 && all(gpx, "trk").length + all(gpx, "wpt").length > 0)
    throw new RouteFileError("This file holds a track or loose points. Export it as a route instead.");
  return routes.map((route) => ({
    name: textOf(route, "name"),
    waypoints: pointsOf(route, "rtept").map((point, index) => {
      const label = textOf(point, "name");
      const position = positionOf(
        label || `Point ${index + 1}`,
        textOf(point, "@_lat"),
        textOf(point, "@_lon"),
      );
      return toWaypoint(label, textOf(point, "type"), position, airports);
    }),
  }));
}

function parseXml(text: string): unknown {
  // Neither format has a DTD, and one can define entities that swell without bound.
  if (/<!(DOCTYPE|ENTITY)/i.test(text))
    throw new RouteFileError("This file has a DOCTYPE, which a route file does not.");
  const validity = XMLValidator.validate(text);
  if (validity !== true)
    throw new RouteFileError(`This file is damaged or cut short, near line ${validity.err.line}.`);
  try {
    return parser.parse(text);
  } catch {
    throw new RouteFileError("This file's XML could not be read.");
  }
}

/** Reads Garmin .fpl, in ForeFlight's dialect too, and GPX. One bad point refuses the whole file. */
export function readRouteFile(text: string, airports: AirportIndex): { routes: ImportedRoute[] } | Refusal {
  if (text.trim() === "") return { problem: "This file is empty." };
  if (!/<(\w+:)?(flight-plan|gpx)\b/.test(text)) return { problem: "This is not a Garmin .fpl or GPX file." };
  try {
    const root = parseXml(text.trim());
    const [plan] = all(root, "flight-plan");
    const read = plan === undefined ? readGpx(all(root, "gpx")[0], airports) : readFlightPlan(plan, airports);
    const routes = read.filter(({ waypoints }) => waypoints.length > 0);
    return routes.length > 0 ? { routes } : { problem: "This file holds no route." };
  } catch (error) {
    if (error instanceof RouteFileError) return { problem: error.message };
    throw error;
  }
}
