import { router } from "expo-router";
import type { ReactElement } from "react";
import { DepartureTime } from "@/components/common/DepartureTime";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import type { Assessment } from "@/engine/core/assessment";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { numberText } from "@/engine/core/wording";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { saveRoute } from "@/hooks/trips/useRoutes";
import { altitudesText } from "./Altitudes";

export function PlanReadings({
  route,
  assessment,
}: {
  route: Saved<Route>;
  assessment: Assessment | null;
}): ReactElement {
  const aircraft = useAircraft(route.aircraftId);
  const openPlan = (): void => router.push(`/routes/${route.id}/plan`);
  const altitudesFt = assessment?.legs.map(({ cruiseAltFt }) => cruiseAltFt) ?? [];
  const fuel =
    route.fuelOnBoardGal === undefined
      ? "Fuel not entered"
      : `${numberText(route.fuelOnBoardGal, 1)} gal on board`;
  return (
    <>
      <DepartureTime route={route} onChange={(changed) => saveRoute(changed, route.id)} />
      <Row>
        <Column>
          <Reading
            caption="Aircraft"
            size="row"
            value={aircraft?.tailNumber ?? "Choose"}
            detail={aircraft ? fuel : "For fuel and weight"}
            onPress={openPlan}
          />
        </Column>
        <Column>
          <Reading
            caption="Altitude"
            size="row"
            value={
              route.cruiseAltFt === null || altitudesFt.length === 0 ? "Choose" : altitudesText(altitudesFt)
            }
            detail={route.rules}
            onPress={openPlan}
          />
        </Column>
      </Row>
      {aircraft?.example ? (
        <Note
          tone="caution"
          text="This aircraft still has example figures. Enter your own before you rely on fuel or weight."
        />
      ) : null}
    </>
  );
}
