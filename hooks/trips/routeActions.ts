import { toIso } from "@/engine/core/time";
import type { Route, Waypoint } from "@/engine/core/trips";
import { automaticName, withWaypoints } from "@/engine/navigation/routes/editing";
import type { ImportedRoute } from "@/engine/navigation/routes/readRouteFile";
import { weatherNowMs } from "@/services/backend/connection";
import { allAirports } from "@/stores/packs";
import { active, aircraftProfiles, routes } from "@/stores/records";
import { bytesToText, pickFile, saveFile } from "@/hooks/files";
import { AIRPORTS_FAILED } from "./useRouteEntry";

const MAX_ROUTE_FILE_BYTES = 1_000_000;

const loadRouteFiles = async () => (await import("@/services/routeFiles")).routeFiles;

/** That of the trip last judged, else of the route last changed, else the pilot's only one. */
function lastAircraftId(): string | null {
  const latestFirst = [...routes.store.getState().live].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  const used = [routes.get(active.get().routeId ?? ""), ...latestFirst].map(
    (route) => route?.aircraftId ?? "",
  );
  const [only, another] = aircraftProfiles.store.getState().live;
  return used.find((id) => aircraftProfiles.get(id)) ?? (only && !another ? only.id : null);
}

/** Leaving now, VFR, in the aircraft last used, unless `given` says otherwise. Returns the id. */
export function createRoute(waypoints: Waypoint[], given: Partial<Route> = {}): string {
  const blank: Route = {
    name: "",
    aircraftId: lastAircraftId(),
    leaveNow: true,
    departureTime: toIso(weatherNowMs()),
    rules: "VFR",
    cruiseAltFt: null,
    waypoints: [],
  };
  return routes.save(withWaypoints({ ...blank, ...given }, waypoints));
}

export function duplicateRoute(route: Route, suffix: string): string {
  return routes.save({ ...route, name: `${route.name || automaticName(route.waypoints)}${suffix}` });
}

function saveImported({ name, waypoints, cruiseAltFt, departureTime, tailNumber }: ImportedRoute): string {
  const aircraft = aircraftProfiles.store
    .getState()
    .live.find((profile) => profile.tailNumber === tailNumber);
  const isAhead = departureTime !== undefined && Date.parse(departureTime) > weatherNowMs();
  return createRoute(waypoints, {
    name,
    cruiseAltFt: cruiseAltFt ?? null,
    ...(isAhead ? { departureTime, leaveNow: false } : {}),
    ...(aircraft ? { aircraftId: aircraft.id } : {}),
  });
}

/** The new routes' ids: none when the user cancels. Rejects with a message for the user. */
export async function importRoutes(): Promise<string[]> {
  const file = await pickFile({ maxBytes: MAX_ROUTE_FILE_BYTES });
  if (!file) return [];
  const [routeFiles, airports] = await Promise.all([loadRouteFiles(), allAirports.load()]);
  if (!airports) throw new Error(AIRPORTS_FAILED);
  const read = routeFiles.read(bytesToText(file.bytes), airports);
  if ("problem" in read) throw new Error(`${file.name} was not imported. ${read.problem}`);
  return read.routes.map(saveImported);
}

export async function exportRoute(route: Route, extension: "fpl" | "gpx"): Promise<void> {
  const { write, mimeType } = (await loadRouteFiles()).formats[extension];
  const name = route.name || automaticName(route.waypoints);
  await saveFile(`${name}.${extension}`, write({ ...route, name }), mimeType);
}
