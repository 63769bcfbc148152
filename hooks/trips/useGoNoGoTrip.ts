import type { Saved } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { LOCAL_FLIGHT_MIN, type Route, type Waypoint } from "@/engine/core/trips";
import { pickPlace } from "@/hooks/places/pickPlace";
import { weatherNowMs } from "@/hooks/useNow";
import { GO_NO_GO_ROUTE_ID, saveRoute, useRoute } from "./useRoutes";

export function useGoNoGoTrip(): Saved<Route> | null {
  return useRoute(GO_NO_GO_ROUTE_ID);
}

export function saveGoNoGoTrip(route: Route): void {
  saveRoute(route, GO_NO_GO_ROUTE_ID);
}

async function pickAirport(title: string): Promise<Waypoint | null> {
  const place = await pickPlace({ title, airportsOnly: true });
  return place?.icao
    ? { ident: place.icao, kind: "airport", name: place.name, lat: place.lat, lon: place.lon }
    : null;
}

/** An altitude and a typed wind suit one pair of airports, so they do not follow to the next. */
function saveBetween(route: Route | null, from: Waypoint, to: Waypoint | null): void {
  const local = to === null || to.ident === from.ident;
  saveGoNoGoTrip({
    ...(route ?? {
      name: "",
      aircraftId: null,
      rules: "VFR",
      leaveNow: true,
      departureTime: toIso(weatherNowMs()),
    }),
    cruiseAltFt: null,
    windAloft: undefined,
    waypoints: (local ? [from] : [from, to]).map(({ ident, kind, name, lat, lon }) => ({
      ident,
      kind,
      name,
      lat,
      lon,
    })),
    durationMin: local ? (route?.durationMin ?? LOCAL_FLIGHT_MIN) : undefined,
  });
}

/** Asks for both airports in turn. Going back from the second leaves a local flight. */
export async function startNewTrip(earlier: Route | null): Promise<void> {
  const from = await pickAirport("Departure");
  if (!from) return;
  const to = await pickAirport("Destination");
  saveBetween(
    earlier && { ...earlier, leaveNow: true, fuelOnBoardGal: undefined, loadsLb: undefined },
    from,
    to,
  );
}

export async function changeDeparture(route: Route): Promise<void> {
  const from = await pickAirport("Departure");
  if (from) saveBetween(route, from, route.waypoints.length > 1 ? route.waypoints.at(-1)! : null);
}

export async function changeDestination(route: Route): Promise<void> {
  const to = await pickAirport("Destination");
  if (to) saveBetween(route, route.waypoints[0] ?? to, to);
}

export function makeLocalFlight(route: Route): void {
  if (route.waypoints[0]) saveBetween(route, route.waypoints[0], null);
}
