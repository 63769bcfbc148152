import { useMemo } from "react";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import { aircraftProfiles } from "@/stores/records";
import { useRecord, useRecords } from "@/hooks/useRecords";

export const saveAircraft = aircraftProfiles.save;
export const removeAircraft = aircraftProfiles.remove;

/** By tail number. */
export function useAircraftProfiles(): Saved<AircraftProfile>[] {
  const profiles = useRecords(aircraftProfiles);
  return useMemo(() => [...profiles].sort((a, b) => (a.tailNumber < b.tailNumber ? -1 : 1)), [profiles]);
}

export function useAircraft(id: string | null | undefined): Saved<AircraftProfile> | null {
  return useRecord(aircraftProfiles, id);
}
