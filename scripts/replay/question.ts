import { airportWaypoint } from "@/engine/airports/waypoints";
import type { TripQuestion } from "@/engine/core/assessment";
import type { Confirmation } from "@/engine/core/pilot";
import { isStop, type Trip, type Waypoint } from "@/engine/core/trips";
import { fixRoutes } from "@/engine/decision/advice/fixes";
import { airportOf } from "@/engine/decision/plan/planTrip";
import { loadAirports } from "@/server/airports";
import type { TripRequest } from "./request";
import type { StagedWeather } from "./weather";

/** The id stays as the request spelled it. */
function locate(given: TripRequest["trip"]["waypoints"][number]): Waypoint {
  const { ident, kind, lat, lon } = given;
  const airport = (kind ?? "airport") === "airport" ? loadAirports().find(ident) : null;
  if (airport) return { ...given, ...airportWaypoint(airport), ident };
  if (lat === undefined || lon === undefined)
    throw new Error(`${ident} is not a known airport. Give its lat and lon.`);
  return { ...given, kind: kind ?? "coordinates", lat, lon };
}

function confirmationsFor(request: TripRequest, routes: string[][]): Confirmation[] {
  const subjects: Confirmation["subject"][] = [];
  if (request.notamsConfirmed) subjects.push("notams");
  if (request.advisoriesConfirmed) subjects.push("advisories");
  return subjects.flatMap((subject) =>
    routes.map((idents) => ({ subject, confirmedAt: request.now, idents })),
  );
}

export async function questionFor(request: TripRequest, staged: StagedWeather): Promise<TripQuestion> {
  const airports = loadAirports();
  const trip: Trip = { ...request.trip, waypoints: request.trip.waypoints.map(locate) };
  const route = trip.waypoints.map(({ ident }) => ident);
  const landedAt = trip.waypoints.flatMap((point, index) =>
    isStop(trip.waypoints, index)
      ? [airportOf(point, airports), airports.find(point.alternateIdent ?? "")].flatMap(
          (airport) => airport?.ident ?? [],
        )
      : [],
  );
  const question: TripQuestion = {
    nowMs: Date.parse(request.now),
    trip,
    minimums: request.minimums,
    aircraft: request.aircraft,
    imsafe: request.imsafe && { createdAt: request.now, items: request.imsafe, notes: "" },
    confirmations: confirmationsFor(request, [route]),
    observations: request.observations,
    weather: await staged.tripWeather(trip.waypoints, landedAt),
    airports,
  };
  if (!request.advice) return question;

  // A fix is sent again with the same request, whose confirmations then hold for the fix's route.
  const others = fixRoutes(question);
  return {
    ...question,
    confirmations: confirmationsFor(request, [route, ...others]),
    weather: await staged.tripWeather(trip.waypoints, [
      ...landedAt,
      ...others.flat().filter((ident) => !route.includes(ident)),
    ]),
  };
}
