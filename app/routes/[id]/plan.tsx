import { router } from "expo-router";
import type { ReactElement } from "react";
import { FuelAndLoad } from "@/components/routes/editing/FuelAndLoad";
import { RULES } from "@/components/routes/editing/LegFields";
import { RoutePage } from "@/components/routes/RoutePage";
import { SavedField } from "@/components/routes/editing/SavedField";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { Saved } from "@/engine/core/records";
import type { Route, Waypoint } from "@/engine/core/trips";
import { ASSUMED_TAS_KT } from "@/engine/decision/plan/planTrip";
import { automaticName } from "@/engine/navigation/routes/editing";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { changeRoute, GO_NO_GO_ROUTE_ID } from "@/hooks/trips/useRoutes";
import { routeFields, windEntryText } from "@/schemas/forms/route";
import { aircraftFiguresText } from "@/utils/trips/aircraftText";

/** Names the legs that a change here will not reach. */
function overridesText({ waypoints }: Route, setting: keyof Waypoint): string {
  const idents = waypoints.slice(0, -1).flatMap((point) => (point[setting] === undefined ? [] : point.ident));
  if (idents.length === 0) return "";
  return idents.length === 1
    ? `The leg from ${idents[0]} has its own.`
    : `${idents.length} legs have their own.`;
}

function PlanForm({ route }: { route: Saved<Route> }): ReactElement {
  const aircraft = useAircraft(route.aircraftId);
  const onChange = (change: Partial<Route>): void =>
    changeRoute(route.id, (latest) => ({ ...latest, ...change }));
  const rulesNote = overridesText(route, "rules");
  return (
    <>
      <Reading
        caption="Aircraft"
        value={aircraft?.tailNumber ?? "None"}
        detail={aircraft ? aircraftFiguresText(aircraft) : "Choose one to have fuel and weight checked."}
        onPress={() => router.push(`/aircraft?route=${route.id}`)}
      />
      {aircraft ? null : (
        <SavedField
          caption="Cruise Speed"
          unit="kt"
          placeholder={String(ASSUMED_TAS_KT)}
          stored={route.cruiseTasKt}
          schema={routeFields.speedKt}
          onSave={(cruiseTasKt) => onChange({ cruiseTasKt })}
        />
      )}
      <Choices
        caption="Flight Rules"
        options={RULES}
        value={route.rules}
        onChange={(rules) => onChange({ rules })}
      />
      {rulesNote ? <Note text={rulesNote} /> : null}
      <SavedField
        caption="Cruise Altitude"
        unit="ft"
        hint={`Above sea level. ${overridesText(route, "cruiseAltFt")}`.trim()}
        stored={route.cruiseAltFt}
        schema={routeFields.altitudeFt}
        onSave={(altitudeFt) => onChange({ cruiseAltFt: altitudeFt ?? null })}
      />
      {route.waypoints.length === 1 ? (
        <SavedField
          caption="Duration"
          unit="min"
          stored={route.durationMin}
          schema={routeFields.durationMin}
          onSave={(durationMin) => onChange({ durationMin })}
        />
      ) : null}
      {aircraft ? <FuelAndLoad route={route} aircraft={aircraft} onChange={onChange} /> : null}
      <Section>
        <SavedField
          caption="Wind Aloft"
          keypad="figures"
          placeholder="Forecast"
          hint={`True direction and knots, as 270/20. ${overridesText(route, "windAloft")}`.trim()}
          stored={windEntryText(route.windAloft)}
          schema={routeFields.wind}
          onSave={(windAloft) => onChange({ windAloft })}
        />
        <SwitchRow
          size="row"
          title="Oxygen Carried"
          on={route.oxygenCarried ?? false}
          onChange={(oxygenCarried) => onChange({ oxygenCarried })}
        />
        {route.id === GO_NO_GO_ROUTE_ID ? null : (
          <SavedField
            caption="Name"
            keypad="text"
            stored={route.name}
            schema={routeFields.name}
            onSave={(name) => onChange({ name: name || automaticName(route.waypoints) })}
          />
        )}
        <Note text="Changes are saved as you make them." />
      </Section>
    </>
  );
}

export default function TripPlanScreen(): ReactElement {
  return <RoutePage title="Aircraft, Fuel and Load">{(route) => <PlanForm route={route} />}</RoutePage>;
}
