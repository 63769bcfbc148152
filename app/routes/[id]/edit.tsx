import type { ReactElement } from "react";
import { PointList, rearrangePoints } from "@/components/routes/editing/PointList";
import { RouteActions } from "@/components/routes/editing/RouteActions";
import { RoutePage } from "@/components/routes/RoutePage";
import { RouteTextField } from "@/components/routes/editing/RouteTextField";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Saved } from "@/engine/core/records";
import { MAX_WAYPOINTS, type Route } from "@/engine/core/trips";
import { withWaypoints } from "@/engine/navigation/routes/editing";
import { TOO_MANY_POINTS } from "@/engine/navigation/routes/routeText";
import { pickPlace } from "@/hooks/places/pickPlace";
import { changeRoute } from "@/hooks/trips/useRoutes";
import { useRouteEntry } from "@/hooks/trips/useRouteEntry";

function RouteText({ route: { id, waypoints } }: { route: Saved<Route> }): ReactElement {
  const entry = useRouteEntry(id, waypoints, (points) =>
    changeRoute(id, (route) => withWaypoints(route, points)),
  );
  const hint = entry.dirty
    ? "Not applied yet. The points that stay keep their settings."
    : "Type here to add navaids, fixes or coordinates.";
  return <RouteTextField entry={entry} hint={hint} submitTitle="Apply" />;
}

async function addAirport(id: string): Promise<void> {
  const place = await pickPlace({ title: "Next Airport", airportsOnly: true });
  if (!place?.icao) return;
  const { icao: ident, name, lat, lon } = place;
  rearrangePoints(id, (waypoints) => [...waypoints, { ident, kind: "airport", name, lat, lon }]);
}

export default function EditRouteScreen(): ReactElement {
  return (
    <RoutePage title="Edit Route">
      {(route) => (
        <>
          <RouteText route={route} />
          <Section caption="Points">
            <PointList route={route} />
            {route.waypoints.length < MAX_WAYPOINTS ? (
              <TextAction size="row" title="Add an Airport" onPress={() => addAirport(route.id)} />
            ) : (
              <Note text={TOO_MANY_POINTS} />
            )}
          </Section>
          <RouteActions route={route} />
        </>
      )}
    </RoutePage>
  );
}
