import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Receipt } from "@/engine/core/assessment";
import { durationText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { againstMaximum, againstMinimum, shortText, textBeside } from "@/engine/decision/limits";
import type { Plan, PlannedMovement } from "@/engine/decision/plan/types";
import { fuelBurnedGal } from "@/engine/navigation/fuel";
import type { Diversion } from "./diversion";

export function fuelNeededGal(
  aircraft: AircraftProfile,
  { reserveMin }: PlannedMovement,
  diversion: Diversion | null,
): number {
  return fuelBurnedGal(reserveMin, aircraft.cruiseBurnGph) + (diversion?.fuelGal ?? 0);
}

function loadingChecks({ question }: Plan, aircraft: AircraftProfile, takeoff: PlannedMovement): Check[] {
  const limit = aircraft.usableFuelGal;
  const value = takeoff.loadedGal!;
  const receipt = (): Receipt => ({
    source: "Your plan",
    note: "Fuel starts at what is on board, not at the size of the tanks, and rises only where you refuel.",
  });
  if (question.trip.fuelOnBoardGal === undefined) {
    if (takeoff.waypointIndex > 0) return [];
    return [
      {
        item: "fuel",
        status: "unknown",
        remedy: "enter-fuel",
        text: () => "Fuel on board is not entered",
        receipt,
      },
    ];
  }
  if (againstMaximum(value, limit) !== "fail") return [];
  const text = (): string =>
    `${textBeside(value, limit, 1)} gal will not fit, the tanks hold ${shortText(limit)} usable`;
  return [{ item: "fuel", status: "fail", value, limit, unit: "gal", remedy: "enter-fuel", text, receipt }];
}

export function fuelChecks(plan: Plan, movement: PlannedMovement, diversion: Diversion | null): Check[] {
  const { aircraft, trip } = plan.question;
  if (!aircraft) return [];
  const landing = movement.kind === "landing";
  const loading = landing ? [] : loadingChecks(plan, aircraft, movement);
  // A local flight with no duration has only its takeoff at which to hold the reserve.
  if (!landing && (plan.movements.length > 1 || loading.length > 0)) return loading;

  const value = movement.fuelGal!;
  const limit = fuelNeededGal(aircraft, movement, diversion);
  const status = againstMinimum(value, limit);
  const entered = trip.fuelOnBoardGal !== undefined;
  if (!entered && status !== "fail") return [];
  return [
    {
      item: "fuel",
      status,
      value,
      limit,
      unit: "gal",
      remedy: status === "pass" ? undefined : "enter-fuel",
      text() {
        const left =
          value < 0
            ? `runs out ${shortText(Math.max(0.1, -value), 1)} gal short`
            : `${textBeside(value, limit, 1)} gal at ${movement.kind}`;
        const purpose = diversion
          ? `${diversion.airport.ident} and the reserve`
          : `the ${durationText(movement.reserveMin)} reserve`;
        return `Fuel ${left}${entered ? "" : " even from full tanks"}, you need ${textBeside(limit, value, 1)} for ${purpose}`;
      },
      receipt: () => ({
        source: movement.rules === "IFR" ? "14 CFR 91.167" : "14 CFR 91.151",
        note: `${durationText(movement.reserveMin)} at ${shortText(aircraft.cruiseBurnGph)} gal an hour${diversion ? `, after ${shortText(diversion.fuelGal, 1)} gal to ${diversion.airport.ident}` : ""}. Taxi fuel is counted at every takeoff; extra fuel for the climb is not.`,
      }),
    },
  ];
}
