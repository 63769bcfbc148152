import { router } from "expo-router";
import type { ReactElement } from "react";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { ASSUMED_TAXI_GAL } from "@/engine/decision/plan/planTrip";
import { changeRoute } from "@/hooks/trips/useRoutes";
import { routeFields } from "@/schemas/forms/route";
import { LoadFields, withLoad } from "./LoadFields";
import { SavedField } from "./SavedField";

interface FuelAndLoadProps {
  route: Saved<Route>;
  aircraft: Saved<AircraftProfile>;
  onChange(change: Partial<Route>): void;
}

export function FuelAndLoad({ route, aircraft, onChange }: FuelAndLoadProps): ReactElement {
  const { usableFuelGal, tailNumber } = aircraft;
  return (
    <>
      <Section>
        <SavedField
          caption="Fuel on Board"
          unit="gal"
          hint={`At the start. ${tailNumber} holds ${usableFuelGal} gal usable.`}
          warning={
            (route.fuelOnBoardGal ?? 0) > usableFuelGal &&
            `More than the ${usableFuelGal} gal that ${tailNumber} holds.`
          }
          trailing={
            <TextAction size="row" title="Full" onPress={() => onChange({ fuelOnBoardGal: usableFuelGal })} />
          }
          stored={route.fuelOnBoardGal}
          schema={routeFields.fuelGal}
          onSave={(fuelOnBoardGal) => onChange({ fuelOnBoardGal })}
        />
        <Row>
          <Column>
            <SavedField
              caption="Taxi Fuel"
              unit="gal"
              hint="For each takeoff."
              placeholder={String(ASSUMED_TAXI_GAL)}
              stored={route.taxiGal}
              schema={routeFields.taxiGal}
              onSave={(taxiGal) => onChange({ taxiGal })}
            />
          </Column>
          <Column>
            <SavedField
              caption="Reserve"
              unit="min"
              hint="If more than legal."
              stored={route.reserveMin}
              schema={routeFields.reserveMin}
              onSave={(reserveMin) => onChange({ reserveMin })}
            />
          </Column>
        </Row>
      </Section>
      <Section caption="Load at the Start">
        <LoadFields
          aircraft={aircraft}
          loadsLb={route.loadsLb}
          onSave={(station, loadLb) =>
            changeRoute(route.id, (latest) => ({
              ...latest,
              loadsLb: withLoad(latest.loadsLb, station, loadLb),
            }))
          }
        />
        {aircraft.stations.length === 0 ? (
          <TextAction
            size="row"
            title="Add Weights and Stations"
            detail={`Until ${tailNumber} has them, weight and balance is not checked.`}
            onPress={() => router.push(`/aircraft/${aircraft.id}`)}
          />
        ) : null}
      </Section>
    </>
  );
}
