import type { Confirmation, ImsafeCheck, PilotObservation } from "@/engine/core/pilot";
import { toIso } from "@/engine/core/time";
import type { Waypoint } from "@/engine/core/trips";
import { confirmations, imsafeChecks, observations } from "@/stores/records";
import { weatherNowMs } from "@/hooks/useNow";
import { useRecord } from "@/hooks/useRecords";

// Each of these says how things stand now, so a new one replaces the old under a fixed id.
const IMSAFE_ID = "latest";

export function useImsafe(): ImsafeCheck | null {
  return useRecord(imsafeChecks, IMSAFE_ID);
}

export function saveImsafe(check: ImsafeCheck): void {
  imsafeChecks.save(check, IMSAFE_ID);
}

export function confirmChecked(
  subject: Confirmation["subject"],
  waypoints: readonly Waypoint[],
  routeId: string,
): void {
  const idents = waypoints.map(({ ident }) => ident);
  confirmations.save({ subject, idents, confirmedAt: toIso(weatherNowMs()) }, `${subject}:${routeId}`);
}

export function useObservation(airportIdent: string): PilotObservation | null {
  return useRecord(observations, airportIdent);
}

export function saveObservation(observation: PilotObservation): void {
  observations.save(observation, observation.airportIdent);
}

export const removeObservation = observations.remove;
