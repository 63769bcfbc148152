import type { Airport, AirportIndex } from "@/engine/core/airports";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { oncePerPair } from "@/engine/decision/memo";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { airportsAlong } from "@/engine/decision/route/airportsAlong";
import type { Course } from "@/engine/decision/route/course";

export const CLEARANCE_FT = 1000;

const higher = (a: Airport | null, b: Airport | null): Airport | null =>
  (b?.elevationFt ?? -Infinity) > (a?.elevationFt ?? -Infinity) ? b : a;

const highestAirport = oncePerPair((course: Course, airports: AirportIndex) =>
  airportsAlong(course, airports).reduce<Airport | null>((best, { airport }) => higher(best, airport), null),
);

/** The highest ground known along a leg. `airport` is null when that is the pilot's figure. */
export function highestGround(
  { question }: Plan,
  leg: PlannedLeg,
): { elevationFt: number; airport: Airport | null } {
  const airport = higher(higher(leg.fromStop, leg.toStop), highestAirport(leg.course, question.airports));
  const enteredFt = leg.from.highestTerrainFt;
  const airportFt = airport?.elevationFt ?? null;
  if (airportFt !== null && airportFt > (enteredFt ?? -Infinity)) return { elevationFt: airportFt, airport };
  return { elevationFt: enteredFt ?? 0, airport: null };
}

export function terrainChecks(plan: Plan, leg: PlannedLeg): Check[] {
  if (!leg.altitudeChosen) return [];
  const { elevationFt, airport } = highestGround(plan, leg);
  const aboveFt = leg.cruiseAltFt - elevationFt;
  const status = aboveFt < 0 ? "fail" : aboveFt < CLEARANCE_FT ? "caution" : "pass";
  const entered = leg.from.highestTerrainFt !== undefined;
  // Clearing the airports says nothing of the ground between them.
  if (status === "pass" && !entered) return [];
  return [
    {
      item: "terrain",
      status,
      byHeight: true,
      value: leg.cruiseAltFt,
      limit: elevationFt,
      unit: "ft",
      text() {
        const ground = airport
          ? `${airport.name} (${airport.ident})`
          : entered
            ? "the highest terrain"
            : "sea level";
        const gap =
          aboveFt < 0
            ? `${numberText(-aboveFt)} ft below`
            : `${status === "pass" ? "" : "only "}${numberText(aboveFt)} ft above`;
        return `Cruise at ${numberText(leg.cruiseAltFt)} ft is ${gap} ${ground}`;
      },
      receipt: () => ({
        source: airport ? "Airport data" : "Your terrain figure",
        stationId: airport?.ident,
        note: `${airport ? "This airport, within 10 NM of the course," : "The ground"} is at ${numberText(elevationFt)} ft. Less than 1,000 ft above it is a caution.`,
      }),
    },
  ];
}
