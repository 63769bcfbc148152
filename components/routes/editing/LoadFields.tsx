import type { ReactElement } from "react";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Loads } from "@/engine/core/trips";
import { numberText } from "@/engine/core/wording";
import { loadAt } from "@/engine/performance/balance";
import { routeFields } from "@/schemas/forms/route";
import { SavedField } from "./SavedField";

/** Undefined once every station is blank: no load entered is not the same as an empty aircraft. */
export function withLoad(
  loadsLb: Loads | undefined,
  station: string,
  loadLb: number | undefined,
): Loads | undefined {
  const others = Object.entries(loadsLb ?? {}).filter(([name]) => name !== station);
  const entries = loadLb === undefined ? others : [...others, [station, loadLb] as const];
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

interface LoadFieldsProps {
  aircraft: AircraftProfile;
  loadsLb: Loads | undefined;
  onSave(station: string, loadLb: number | undefined): void;
}

/** One field for each station, and for each load that was entered for another aircraft's stations. */
export function LoadFields({ aircraft, loadsLb = {}, onSave }: LoadFieldsProps): ReactElement {
  const entered = Object.keys(loadsLb);
  const names = new Set([
    ...aircraft.stations.map(({ name }) => name),
    ...entered.filter((name) => loadAt(loadsLb, name) > 0),
  ]);

  function warningFor(name: string): string | false {
    const station = aircraft.stations.find((each) => each.name === name);
    if (!station)
      return `${aircraft.tailNumber} has no such station. Enter this load above, and clear it here.`;
    return (
      loadAt(loadsLb, name) > (station.maxLb ?? Infinity) &&
      `Over this station's ${numberText(station.maxLb)} lb.`
    );
  }

  return (
    <>
      {[...names].map((name) => (
        <SavedField
          key={name}
          caption={name}
          unit="lb"
          stored={entered.includes(name) ? loadsLb[name] : undefined}
          schema={routeFields.loadLb}
          warning={warningFor(name)}
          onSave={(loadLb) => onSave(name, loadLb)}
        />
      ))}
    </>
  );
}
