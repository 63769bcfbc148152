import type { ReactElement } from "react";
import { Choices } from "@/components/ui/Choices";
import { Column, Row } from "@/components/ui/Row";
import type { FlightRules } from "@/engine/core/trips";
import { routeFields, windEntryText } from "@/schemas/forms/route";
import { SavedField } from "./SavedField";
import type { PointFieldsProps } from "./StopFields";

export const RULES = (["VFR", "IFR"] satisfies FlightRules[]).map((rules) => ({
  value: rules,
  title: rules,
}));

/** For the leg that leaves the point. A blank follows the trip, whose figure shows in its place. */
export function LegFields({ route, point, onChange }: PointFieldsProps): ReactElement {
  return (
    <>
      <Row>
        <Column>
          <SavedField
            caption="Leg Altitude"
            unit="ft"
            placeholder={route.cruiseAltFt === null ? undefined : String(route.cruiseAltFt)}
            stored={point.cruiseAltFt}
            schema={routeFields.altitudeFt}
            onSave={(cruiseAltFt) => onChange({ cruiseAltFt })}
          />
        </Column>
        <Column>
          <SavedField
            caption="Highest Terrain"
            unit="ft"
            hint="From the chart, MSL."
            stored={point.highestTerrainFt}
            schema={routeFields.terrainFt}
            onSave={(highestTerrainFt) => onChange({ highestTerrainFt })}
          />
        </Column>
      </Row>
      <SavedField
        caption="Leg Wind"
        keypad="figures"
        placeholder={windEntryText(route.windAloft) || "Forecast"}
        hint="True direction and knots, as 270/20."
        stored={windEntryText(point.windAloft)}
        schema={routeFields.wind}
        onSave={(windAloft) => onChange({ windAloft })}
      />
      <Choices<FlightRules | undefined>
        caption="Leg Rules"
        options={[{ value: undefined, title: `As the Trip (${route.rules})` }, ...RULES]}
        value={point.rules}
        onChange={(rules) => onChange({ rules })}
      />
    </>
  );
}
