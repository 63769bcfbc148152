import type { ReactElement } from "react";
import { create } from "zustand";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import { useAircraftProfiles } from "@/hooks/trips/useAircraft";

const useChoice = create<{ id: string | null }>(() => ({ id: null }));

/** The aircraft that the calculators work with: the one chosen, else the first of the pilot's own. */
export function useChosenAircraft(): Saved<AircraftProfile> | null {
  const profiles = useAircraftProfiles();
  const chosenId = useChoice((choice) => choice.id);
  return (
    profiles.find(({ id }) => id === chosenId) ??
    profiles.find(({ example }) => !example) ??
    profiles[0] ??
    null
  );
}

export function AircraftChoice(): ReactElement | null {
  const options = useAircraftProfiles().map(({ id, tailNumber }) => ({ value: id, title: tailNumber }));
  const chosen = useChosenAircraft();
  if (!chosen) return null;
  return (
    <>
      <Choices
        caption="Aircraft"
        options={options}
        value={chosen.id}
        onChange={(id) => useChoice.setState({ id })}
      />
      {chosen.example ? (
        <Note tone="caution" text="This profile holds example figures, not your aircraft's." />
      ) : null}
    </>
  );
}
