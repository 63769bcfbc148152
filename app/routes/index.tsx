import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { PageFrame } from "@/components/common/Page";
import { RouteTextField } from "@/components/routes/editing/RouteTextField";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { ScrollList } from "@/components/ui/ScrollArea";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Saved } from "@/engine/core/records";
import type { Route, Waypoint } from "@/engine/core/trips";
import { countText, numberText } from "@/engine/core/wording";
import { routeLengthNm } from "@/engine/navigation/routes/editing";
import { routeText } from "@/engine/navigation/routes/routeText";
import { pickPlace } from "@/hooks/places/pickPlace";
import { createRoute, importRoutes } from "@/hooks/trips/routeActions";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { useRouteEntry } from "@/hooks/trips/useRouteEntry";
import { useRoutes } from "@/hooks/trips/useRoutes";
import { joinReadings } from "@/utils/unitText";

const NO_POINTS: Waypoint[] = [];
const MOST_POINTS_LISTED = 8;

function SavedRoute({ route: { id, name, waypoints, aircraftId } }: { route: Saved<Route> }): ReactElement {
  const aircraft = useAircraft(aircraftId);
  const points = routeText(waypoints);
  const legs = waypoints.length - 1;
  const figures =
    legs > 0 ? [`${numberText(routeLengthNm(waypoints))} NM`, countText(legs, "leg")] : ["Local flight"];
  const showPoints =
    (name.replace(" to ", " ") || points) !== points && waypoints.length <= MOST_POINTS_LISTED && legs > 0;
  return (
    <ListRow
      title={name || points}
      readings={[showPoints && points, joinReadings(...figures, aircraft?.tailNumber)]}
      onPress={() => router.push(`/routes/${id}`)}
    />
  );
}

function NewRoute(): ReactElement {
  const entry = useRouteEntry("new", NO_POINTS, (waypoints) =>
    router.push(`/routes/${createRoute(waypoints)}`),
  );
  const [importProblem, setImportProblem] = useState<string | null>(null);

  async function addAirport(): Promise<void> {
    const place = await pickPlace({ title: entry.dirty ? "Next Airport" : "Departure", airportsOnly: true });
    if (place) entry.change(`${entry.text.trim()} ${place.icao}`.trim());
  }

  async function importFile(): Promise<void> {
    setImportProblem(null);
    const ids = await importRoutes();
    if (ids.length === 1) router.push(`/routes/${ids[0]}`);
    if (ids.length > 1) showNotice(`Imported ${ids.length} routes.`);
  }

  return (
    <>
      <RouteTextField
        entry={entry}
        hint="Each airport is a stop. Navaids, fixes and coordinates are flown over."
        submitTitle="Check This Trip"
      />
      <TextAction size="row" title="Pick an Airport" onPress={addAirport} />
      <TextAction
        size="row"
        title="Import FPL or GPX"
        onPress={() => importFile().catch((error: Error) => setImportProblem(error.message))}
      />
      {importProblem ? <Note tone="bad" text={importProblem} /> : null}
    </>
  );
}

export default function RoutesScreen(): ReactElement {
  const routes = useRoutes();
  return (
    <PageFrame title="Cross-Country Advisor">
      <ScrollList
        data={routes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedRoute route={item} />}
        ListHeaderComponent={
          <>
            <NewRoute />
            {routes.length > 0 ? <Section caption="Saved Routes">{null}</Section> : null}
          </>
        }
      />
    </PageFrame>
  );
}
