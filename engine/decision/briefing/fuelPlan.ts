import type { Assessment, Finding, TripQuestion } from "@/engine/core/assessment";
import { ASSUMED_TAXI_GAL } from "@/engine/decision/plan/planTrip";

/** From one takeoff to the next landing. Null is not known. */
export interface FlightFuel {
  from: string;
  to: string;
  taxiGal: number;
  tripGal: number | null;
  /** With the flight to any required alternate. */
  reserveGal: number | null;
  requiredGal: number | null;
  startGal: number | null;
  leftGal: number | null;
  blocked: boolean;
  findings: Finding[];
}

const plus = (a: number | null, b: number | null): number | null => (a === null || b === null ? null : a + b);

export function fuelPlan({ trip, aircraft }: TripQuestion, { movements, legs }: Assessment): FlightFuel[] {
  const taxiGal = trip.taxiGal ?? ASSUMED_TAXI_GAL;
  const localGal = aircraft && ((trip.durationMin ?? 0) / 60) * aircraft.cruiseBurnGph;
  return movements.flatMap((takeoff, index) => {
    const landing = movements[index + 1];
    if (takeoff.kind !== "takeoff" || !landing) return [];
    const flown = legs.slice(takeoff.waypointIndex, landing.waypointIndex);
    const tripGal = legs.length === 0 ? localGal : flown.map(({ fuelGal }) => fuelGal).reduce(plus, 0);
    const findings = [...takeoff.findings, ...landing.findings].filter(({ item }) => item === "fuel");
    return {
      from: takeoff.at,
      to: landing.at,
      taxiGal,
      tripGal,
      reserveGal: landing.fuelNeededGal,
      requiredGal: [tripGal, landing.fuelNeededGal].reduce(plus, taxiGal),
      startGal: plus(takeoff.fuelGal, taxiGal),
      leftGal: tripGal === null ? null : landing.fuelGal,
      blocked:
        findings.some(({ status }) => status === "fail") || flown.some(({ eteMin }) => eteMin === null),
      findings,
    };
  });
}
