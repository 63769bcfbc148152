import type { Airport } from "@/engine/core/airports";
import type { FindingItem, TripQuestion } from "@/engine/core/assessment";
import { cellsAround } from "@/engine/core/cells";
import { stopsOf, type Trip, type Waypoint } from "@/engine/core/trips";
import { airportWaypoint } from "@/engine/airports/waypoints";
import { SEVERITY, mainCheck, type Check } from "@/engine/decision/check";
import { hasFreshMetar } from "@/engine/decision/evidence/observations";
import { BORROW_NM, neighboursOf, siteOf } from "@/engine/decision/evidence/stations";
import { isLeg, judgeMovement } from "@/engine/decision/judgeStep";
import { oncePer } from "@/engine/decision/memo";
import { timeAlong } from "@/engine/decision/plan/legTime";
import { planTrip } from "@/engine/decision/plan/planTrip";
import type { Plan, PlannedLeg, PlannedMovement } from "@/engine/decision/plan/types";
import { airportsAlong } from "@/engine/decision/route/airportsAlong";
import { judgeField } from "@/engine/decision/stop/judgeField";
import { reverseTrip, withLegSettings } from "@/engine/navigation/reverseTrip";
import { tripCells } from "@/engine/weather/area";
import { MAX_WAYPOINTS } from "@/engine/core/trips";
import { numberText } from "@/engine/core/wording";
import { followedBy, type Change } from "./change";
import { fuelChange, shortfallGal } from "./fuelChange";
import { awaitsPilot, planOf, type Steps } from "./trial";

const MOST_FIELDS_TRIED = 6;
const MOST_OTHER_FIELDS = 2;
const MOST_STOPS_CHANGED = 3;
const FUEL_STOP_MIN = 30;
/** What stays the same at any field nearby. */
const NOT_THE_FIELDS: FindingItem[] = ["night", "fuel", "weight-balance"];

const heldCells = oncePer((waypoints: Waypoint[]) => new Set(tripCells(waypoints)));

/** A field can be proved only with the weather around it, and only the planned trip's is held. */
function canProve({ trip }: TripQuestion, airport: Airport): boolean {
  return cellsAround([airport], BORROW_NM).every((cell) => heldCells(trip.waypoints).has(cell));
}

type Visit = Pick<PlannedMovement, "timeMs" | "rules" | "night">;

/** Those with the least against them first, and otherwise in the order given. None that fails. */
function* bestFields<Field extends { airport: Airport; visit: Visit }>(
  question: TripQuestion,
  plan: Plan,
  fields: Field[],
): Steps<Field[]> {
  const rated: { field: Field; severity: number }[] = [];
  for (const field of fields) {
    if (rated.length === MOST_FIELDS_TRIED) break;
    const { airport, visit } = field;
    if (!airport.publicUse || !canProve(question, airport)) continue;
    const { checks } = judgeField(plan, {
      timeMs: visit.timeMs,
      rules: visit.rules,
      night: visit.night,
      waypoint: airport,
      airport,
    });
    rated.push({ field, severity: SEVERITY[mainCheck(checks)?.status ?? "pass"] });
    yield;
  }
  return rated
    .filter(({ severity }) => severity < SEVERITY.fail)
    .sort((a, b) => a.severity - b.severity)
    .map(({ field }) => field);
}

/** The same start and end, with the points between them in the other order. */
function reversed(trip: Trip): Change | null {
  const { waypoints } = trip;
  const [first, last] = [waypoints[0]!, waypoints[waypoints.length - 1]!];
  const stopsBetween = stopsOf(waypoints).length - 2;
  const round = first?.ident === last?.ident;
  if (waypoints.length < 4 || (!round && stopsBetween < 2)) return null;
  const back = reverseTrip(trip).waypoints;
  const between = back.slice(1, -1);
  if (between.every(({ ident }, index) => ident === waypoints[index + 1]!.ident)) return null;
  // Between different ends the first and last legs are new, so the settings of the old ones do not carry over.
  if (!round) between.push(withLegSettings(between.pop()!, undefined));
  const start = withLegSettings(first, round ? back[0] : undefined);
  return {
    kind: "reverse",
    words: ["fly the stops in reverse"],
    trip: { ...trip, waypoints: [start, ...between, last] },
  };
}

function landingAt(trip: Trip, index: number, airport: Airport, awayNm: number): Change {
  const { tempC: _tempC, addFuelGal, ...earlier } = trip.waypoints[index]!;
  const other: Waypoint = { ...earlier, ...airportWaypoint(airport) };
  if (addFuelGal && airport.fuelTypes.length > 0) other.addFuelGal = addFuelGal;
  return {
    kind: "other-airport",
    words: [`land at ${airport.ident} instead, ${numberText(awayNm)} NM from ${earlier.ident}`],
    trip: { ...trip, waypoints: trip.waypoints.map((point, at) => (at === index ? other : point)) },
  };
}

function* otherFields(plan: Plan): Steps<Change[]> {
  const { question, sources } = plan;
  const ofTheField = (check: Check): boolean =>
    check.status !== "pass" && !awaitsPilot(check) && !NOT_THE_FIELDS.includes(check.item);
  const troubled: PlannedMovement[] = [];
  for (const movement of plan.movements) {
    if (troubled.length > MOST_STOPS_CHANGED) return [];
    if (movement.waypointIndex === 0 || troubled[troubled.length - 1]?.waypoint === movement.waypoint)
      continue;
    if (judgeMovement(plan, movement).checks.some(ofTheField)) troubled.push(movement);
    yield;
  }
  const singles: Change[] = [];
  let together: Change | null = null;
  for (const visit of troubled) {
    const near = neighboursOf(
      sources.stations,
      siteOf(sources.stations, visit.airport ?? visit.waypoint),
    ).flatMap(({ station, distanceNm }) => {
      const airport = question.airports.find(station.stationId);
      const planned = question.trip.waypoints.some(({ ident }) => airport === question.airports.find(ident));
      return airport && !planned ? [{ airport, visit, distanceNm }] : [];
    });
    const best = (yield* bestFields(question, plan, near)).slice(
      0,
      troubled.length > 1 ? 1 : MOST_OTHER_FIELDS,
    );
    singles.push(
      ...best.map(({ airport, distanceNm }) =>
        landingAt(question.trip, visit.waypointIndex, airport, distanceNm),
      ),
    );
    if (best[0])
      together = followedBy(
        together,
        landingAt(together?.trip ?? question.trip, visit.waypointIndex, best[0].airport, best[0].distanceNm),
      );
  }
  return together?.kind === "several" ? [...singles, together] : singles;
}

/** A stop that sells fuel, as near as may be to the middle of the flight that ends in `landing`. */
function* fuelStopBefore(question: TripQuestion, plan: Plan, landing: PlannedMovement): Steps<Change | null> {
  const { trip, airports, nowMs } = plan.question;
  const takeoff = plan.movements[plan.movements.indexOf(landing) - 1]!;
  const legs = plan.steps.slice(plan.steps.indexOf(takeoff), plan.steps.indexOf(landing)).filter(isLeg);
  const offCentreMs = ({ visit }: { visit: Visit }): number =>
    Math.abs(visit.timeMs - (takeoff.timeMs + landing.timeMs) / 2);
  const selling = legs.flatMap((leg: PlannedLeg) =>
    airportsAlong(leg.course, airports).flatMap(({ airport, passing }) => {
      const between =
        passing.alongNm > BORROW_NM / 3 && passing.alongNm < leg.course.lengthNm - BORROW_NM / 3;
      if (
        !between ||
        airport.fuelTypes.length === 0 ||
        !hasFreshMetar(siteOf(plan.sources.stations, airport), nowMs)
      )
        return [];
      return {
        airport,
        leg,
        visit: { timeMs: timeAlong(leg, passing.abeamNm), rules: leg.rules, night: landing.night },
      };
    }),
  );
  const [best] = yield* bestFields(
    question,
    plan,
    selling.sort((a, b) => offCentreMs(a) - offCentreMs(b)),
  );
  if (!best) return null;
  const after = plan.legs.indexOf(best.leg) + 1;
  const stop = withLegSettings(
    { ...airportWaypoint(best.airport), stop: true, groundMin: FUEL_STOP_MIN },
    best.leg.from,
  );
  const waypoints = [...trip.waypoints.slice(0, after), stop, ...trip.waypoints.slice(after)];
  return { kind: "fuel-stop", words: [`stop for fuel at ${stop.ident}`], trip: { ...trip, waypoints } };
}

/** As many stops as it takes, where no amount of fuel at the planned ones will do. */
function* fuelStops(question: TripQuestion): Steps<Change | null> {
  let change: Change | null = null;
  if (question.trip.fuelOnBoardGal === undefined) return null;
  for (let added = 0; added < MOST_STOPS_CHANGED; added++) {
    const trip: Trip = change?.trip ?? question.trip;
    const fuelled = planOf(question, fuelChange(question, trip)?.trip ?? trip);
    const short = fuelled.movements.findIndex((movement) => shortfallGal(fuelled, movement) > 0);
    if (short < 1 || trip.waypoints.length >= MAX_WAYPOINTS) break;
    yield;
    const plan = planOf(question, trip);
    const stop: Change | null = yield* fuelStopBefore(question, plan, plan.movements[short]!);
    if (!stop) break;
    change = { ...followedBy(change, stop)!, kind: "fuel-stop" };
  }
  return change;
}

/** The few other routes worth trying: reversed, with fuel stops, or with another field for a troubled stop. */
export function* reroutes(question: TripQuestion): Steps<Change[]> {
  const changes = [
    reversed(question.trip),
    yield* fuelStops(question),
    ...(yield* otherFields(planTrip(question))),
  ];
  return changes.filter((change): change is Change => change !== null);
}
