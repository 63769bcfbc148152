import type { Minimums } from "@/engine/core/pilot";
import { HOUR_MS } from "@/engine/core/time";
import { numberText } from "@/engine/core/wording";
import { hasWeights } from "./aircraft/balance";
import { ASSUMED_TAS_KT, ASSUMED_TAXI_GAL } from "./plan/planTrip";
import type { Plan } from "./plan/types";

/** Convective SIGMETs and CWAs run for two hours and are renewed hourly. */
const SHORT_ADVISORIES_REACH_MS = HOUR_MS;

const OPTIONAL_LIMITS: [keyof Minimums, string][] = [
  ["maxGustSpreadKt", "gust spread"],
  ["minRunwayFt", "runway length"],
  ["pavedOnly", "runway surface"],
  ["maxDensityAltitudeFt", "density altitude"],
];

const present = (lines: (string | false | null | undefined)[]): string[] =>
  lines.filter((line): line is string => Boolean(line));

export function assumptionsOf({ question: { trip, aircraft }, legs }: Plan): string[] {
  const flown = legs.filter(({ local }) => !local);
  const assumedFt = [
    ...new Set(legs.filter((leg) => !leg.altitudeChosen).map((leg) => numberText(leg.cruiseAltFt))),
  ];
  return present([
    !aircraft && trip.cruiseTasKt === undefined && flown.length > 0 && `Cruise at ${ASSUMED_TAS_KT} kt`,
    assumedFt.length > 0 &&
      `Cruise at ${assumedFt.join(" and ")} ft, used only to select advisories and winds`,
    flown.some(({ windSource }) => windSource === "none") && "Still air where winds aloft are not known",
    aircraft && trip.taxiGal === undefined && `${ASSUMED_TAXI_GAL} gal to taxi at each takeoff`,
    aircraft?.example && "The aircraft's figures are an example, not from your handbook",
  ]);
}

export function notCheckedIn({
  question: { minimums, aircraft, nowMs, weather },
  legs,
  movements,
}: Plan): string[] {
  const blank = OPTIONAL_LIMITS.filter(
    ([limit]) => minimums[limit] === undefined || minimums[limit] === false,
  );
  const unchosen = legs.some(({ altitudeChosen }) => !altitudeChosen);
  return present([
    "Airspace",
    "Takeoff and landing distances",
    movements.some(({ night }) => night) && "Your night currency to carry passengers",
    movements.some(
      ({ airport }) =>
        airport?.runways.length && airport.runways.every(({ surface }) => surface === "unpaved"),
    ) && "The condition of an unpaved runway",
    legs.some(({ local }) => local) && "Pilot reports, on a local flight",
    unchosen && "Cruising altitude, oxygen, terrain and cloud at cruise, until you choose an altitude",
    legs.some((leg) => leg.altitudeChosen && leg.from.highestTerrainFt === undefined) &&
      "Terrain, until you enter the highest elevation of each leg",
    blank.length > 0 && `Limits left blank: ${blank.map(([, name]) => name).join(", ")}`,
    !aircraft && "Fuel, weight and balance, without an aircraft profile",
    aircraft && !hasWeights(aircraft) && "Weight and balance, as the profile has no weights",
    aircraft &&
      hasWeights(aircraft) &&
      aircraft.envelope.length === 0 &&
      "Center of gravity, as the profile has no envelope",
    movements.some(({ airport }) => airport?.runways.length === 0) &&
      "Runways, where the airport data lists none",
    legs.some(({ rules }) => rules === "IFR") && "Approaches, their minimums and minimum IFR altitudes",
    movements.some(
      ({ waypoint: { alternateIdent } }) => alternateIdent && !weather.notams[alternateIdent]?.data,
    ) && "NOTAMs at the alternate",
    legs.some(({ endMs }) => endMs - nowMs > SHORT_ADVISORIES_REACH_MS) && "SIGMETs and CWAs not yet issued",
  ]);
}
