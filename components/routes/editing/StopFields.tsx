import type { ReactElement } from "react";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextAction } from "@/components/ui/TextAction";
import type { Route, Waypoint } from "@/engine/core/trips";
import { celsiusToFahrenheit, fahrenheitToCelsius } from "@/engine/core/units";
import { loadsOnArrival } from "@/engine/navigation/routes/editing";
import { pickPlace } from "@/hooks/places/pickPlace";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { routeFields } from "@/schemas/forms/route";
import { LoadFields, withLoad } from "./LoadFields";
import { SavedField } from "./SavedField";

export interface PointFieldsProps {
  route: Route;
  index: number;
  point: Waypoint;
  /** A function gets the point as it is stored at that moment. */
  onChange(change: Partial<Waypoint> | ((stored: Waypoint) => Partial<Waypoint>)): void;
}

/** What happens on the ground between two legs. */
export function TurnaroundFields({ route, index, point, onChange }: PointFieldsProps): ReactElement {
  const aircraft = useAircraft(route.aircraftId);
  return (
    <>
      <Row>
        <Column>
          <SavedField
            caption="Ground Time"
            unit="min"
            stored={point.groundMin}
            schema={routeFields.groundMin}
            onSave={(groundMin) => onChange({ groundMin })}
          />
        </Column>
        <Column>
          <SavedField
            caption="Fuel Added"
            unit="gal"
            stored={point.addFuelGal}
            schema={routeFields.fuelGal}
            onSave={(addFuelGal) => onChange({ addFuelGal })}
          />
        </Column>
      </Row>
      {aircraft && (aircraft.stations.length > 0 || point.loadsLb) ? (
        <SwitchRow
          size="row"
          title="The Load Changes Here"
          on={point.loadsLb !== undefined}
          onChange={(on) => onChange({ loadsLb: on ? { ...loadsOnArrival(route, index) } : undefined })}
        />
      ) : null}
      {aircraft && point.loadsLb ? (
        <LoadFields
          aircraft={aircraft}
          loadsLb={point.loadsLb}
          onSave={(station, loadLb) =>
            onChange(({ loadsLb }) => ({ loadsLb: loadsLb && (withLoad(loadsLb, station, loadLb) ?? {}) }))
          }
        />
      ) : null}
    </>
  );
}

export function TemperatureField({ point: { tempC }, onChange }: PointFieldsProps): ReactElement {
  const unit = useChosenUnits().reportTemperature;
  return (
    <SavedField
      caption="Forecast Temperature"
      keypad="figures"
      unit={`°${unit}`}
      hint="For density altitude, where no forecast gives one."
      stored={unit === "F" && tempC !== undefined ? celsiusToFahrenheit(tempC) : tempC}
      schema={routeFields.temperature[unit]}
      onSave={(typed) =>
        onChange({ tempC: unit === "F" && typed !== undefined ? fahrenheitToCelsius(typed) : typed })
      }
    />
  );
}

export function AlternateRow({ point, onChange }: PointFieldsProps): ReactElement {
  async function choose(): Promise<void> {
    const place = await pickPlace({ title: `Alternate for ${point.ident}`, airportsOnly: true });
    if (place?.icao) onChange({ alternateIdent: place.icao });
  }
  return (
    <>
      <Reading caption="Alternate" size="row" value={point.alternateIdent ?? "None"} onPress={choose} />
      {point.alternateIdent ? (
        <TextAction
          size="body"
          title="Remove the Alternate"
          onPress={() => onChange({ alternateIdent: undefined })}
        />
      ) : null}
    </>
  );
}
