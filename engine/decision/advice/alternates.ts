import type { Alternate, Assessment, TripQuestion } from "@/engine/core/assessment";
import { FLIGHT_CATEGORIES } from "@/engine/core/reports";
import { diversionTo, judgeDiversion, legInto } from "@/engine/decision/aircraft/diversion";
import { mainCheck, verdictOf } from "@/engine/decision/check";
import { categoryOf } from "@/engine/decision/evidence/placeWeather";
import { siteOf } from "@/engine/decision/evidence/stations";
import { planTrip } from "@/engine/decision/plan/planTrip";
import { alternateRangeNm, fuelBurnedGal } from "@/engine/navigation/fuel";

/** Beyond this the trip's weather is not held, so a field could only be listed as unknown. */
export const FURTHEST_ALTERNATE_NM = 100;
const MOST_NEAREST = 15;
const MOST_REPORTING = 25;

function rankOf({ verdict, complete, category }: Alternate): number {
  const byVerdict = verdict === "go" ? 0 : verdict === "no-go" ? 3 : complete ? 1 : 2;
  return byVerdict * 10 + (category ? FLIGHT_CATEGORIES.indexOf(category) : FLIGHT_CATEGORIES.length);
}

/**
 * Public fields within the fuel left at a landing, ranked by their forecast at arrival and then by distance.
 * The range is null when the fuel is not known; the nearest fields are then listed all the same.
 */
export function findAlternates(
  question: TripQuestion,
  assessment: Assessment,
  waypointIndex: number,
): { rangeNm: number | null; alternates: Alternate[] } {
  const { aircraft, airports } = question;
  const plan = planTrip(question);
  const here = plan.movements.filter((movement) => movement.waypointIndex === waypointIndex);
  const from = here.find(({ kind }) => kind === "landing") ?? here[0];
  if (!from) return { rangeNm: null, alternates: [] };

  const fuelGal = assessment.movements[plan.movements.indexOf(from)]?.fuelGal ?? null;
  const { reserveMin } = from;
  const groundSpeedKt = legInto(plan, from).triangle?.groundSpeedKt ?? 0;
  const known = aircraft && fuelGal !== null && aircraft.cruiseBurnGph > 0;
  const rangeNm = known
    ? alternateRangeNm({ fuelGal, reserveMin, burnGph: aircraft.cruiseBurnGph, groundSpeedKt })
    : null;
  // The range takes the last leg's ground speed; each field is also held to its own, on its own course.
  const spareGal = known ? fuelGal - fuelBurnedGal(reserveMin, aircraft.cruiseBurnGph) : Infinity;

  const alternates: Alternate[] = [];
  for (const { airport } of airports.near(
    from.waypoint,
    Math.min(rangeNm ?? Infinity, FURTHEST_ALTERNATE_NM),
  )) {
    if (alternates.length === MOST_NEAREST + MOST_REPORTING) break;
    const { metar, tafs } = siteOf(plan.sources.stations, airport);
    if (
      airport.ident === from.airport?.ident ||
      (alternates.length >= MOST_NEAREST && !metar && tafs.length === 0)
    )
      continue;
    const diversion = diversionTo(plan, from, airport);
    if (diversion.eteMin === Infinity || diversion.fuelGal > spareGal) continue;
    const { checks, weather } = judgeDiversion(plan, from, diversion);
    alternates.push({
      ...verdictOf(checks),
      ident: airport.ident,
      name: airport.name,
      distanceNm: diversion.distanceNm,
      trueCourseDeg: diversion.trueCourseDeg,
      eteMin: diversion.eteMin,
      fuelGal: diversion.fuelGal,
      category: categoryOf(weather.evidence),
      reason: mainCheck(checks)?.text() ?? null,
    });
  }
  return { rangeNm, alternates: alternates.sort((a, b) => rankOf(a) - rankOf(b)) };
}
