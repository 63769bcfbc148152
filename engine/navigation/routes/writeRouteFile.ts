import { XMLBuilder } from "fast-xml-parser";
import type { Route, Waypoint } from "@/engine/core/trips";

type Named = Pick<Route, "name" | "waypoints">;

/** A point's record does not say whether a navaid is a VOR or an NDB. */
const GARMIN_TYPES: Record<Waypoint["kind"], string> = {
  airport: "AIRPORT",
  navaid: "VOR",
  fix: "INT",
  coordinates: "USER WAYPOINT",
};

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });
const xml = (root: object): string => `<?xml version="1.0" encoding="utf-8"?>\n${builder.build(root)}`;
const degrees = (angleDeg: number): string => angleDeg.toFixed(6);

interface TableRow {
  identifier: string;
  type: string;
  "country-code": string;
  lat: string;
  lon: string;
  comment: string;
}

/** Lists the point once. A second place with the same id and type becomes a user waypoint. */
function rowFor(point: Waypoint, table: Map<string, TableRow>): TableRow {
  const [lat, lon] = [degrees(point.lat), degrees(point.lon)];
  const key = [point.ident, point.kind, lat, lon].join();
  const listed = table.get(key);
  if (listed) return listed;
  const own = {
    identifier: point.ident.replace(/[^A-Z0-9]/g, "").slice(0, 12),
    type: GARMIN_TYPES[point.kind],
  };
  const taken = [...table.values()].some(
    ({ identifier, type }) => identifier === own.identifier && type === own.type,
  );
  const substitute = { identifier: own.identifier.slice(0, 9) + table.size, type: GARMIN_TYPES.coordinates };
  const row = { ...(taken ? substitute : own), "country-code": "", lat, lon, comment: "" };
  table.set(key, row);
  return row;
}

export function writeFlightPlan({ name, waypoints }: Named): string {
  const table = new Map<string, TableRow>();
  const flown = waypoints.map((point) => rowFor(point, table));
  return xml({
    "flight-plan": {
      "@_xmlns": "http://www8.garmin.com/xmlschemas/FlightPlan/v1",
      "waypoint-table": { waypoint: [...table.values()] },
      route: {
        // Garmin's units take 25 capitals, digits, spaces and slashes.
        "route-name": name
          .toUpperCase()
          .replace(/[^A-Z0-9/]+/g, " ")
          .slice(0, 25)
          .trim(),
        "flight-plan-index": 1,
        "route-point": flown.map(({ identifier, type }) => ({
          "waypoint-identifier": identifier,
          "waypoint-type": type,
          "waypoint-country-code": "",
        })),
      },
    },
  });
}

export function writeGpx({ name, waypoints }: Named): string {
  return xml({
    gpx: {
      "@_version": "1.1",
      "@_creator": "ga-weather",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      rte: {
        name,
        rtept: waypoints.map(({ ident, kind, lat, lon }) => ({
          "@_lat": degrees(lat),
          "@_lon": degrees(lon),
          name: ident,
          type: GARMIN_TYPES[kind],
        })),
      },
    },
  });
}
