import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { reversedRoute } from "@/engine/navigation/routes/editing";
import { duplicateRoute, exportRoute } from "@/hooks/trips/routeActions";
import { changeRoute, GO_NO_GO_ROUTE_ID, removeRoute } from "@/hooks/trips/useRoutes";

export function RouteActions({ route }: { route: Saved<Route> }): ReactElement {
  const [exportFailed, setExportFailed] = useState(false);
  const isListed = route.id !== GO_NO_GO_ROUTE_ID;

  function duplicate(): void {
    const id = duplicateRoute(route, isListed ? " Copy" : "");
    showNotice(isListed ? "This is the copy." : "Saved to your routes.");
    router.dismissTo("/routes");
    router.push(`/routes/${id}`);
  }

  function exportAs(extension: "fpl" | "gpx"): void {
    setExportFailed(false);
    exportRoute(route, extension).catch(() => setExportFailed(true));
  }

  function remove(): void {
    router.dismissTo("/routes");
    removeRoute(route.id);
  }

  return (
    <Section>
      <TextAction title="Aircraft, Fuel and Load" onPress={() => router.push(`/routes/${route.id}/plan`)} />
      {route.waypoints.length > 1 ? (
        <TextAction title="Reverse" onPress={() => changeRoute(route.id, reversedRoute)} />
      ) : null}
      <TextAction title={isListed ? "Duplicate" : "Save as a Route"} onPress={duplicate} />
      <TextAction title="Export Garmin FPL" onPress={() => exportAs("fpl")} />
      <TextAction title="Export GPX" onPress={() => exportAs("gpx")} />
      {exportFailed ? <Note tone="bad" text="The file could not be exported. Try again." /> : null}
      {isListed ? (
        <ConfirmedAction title="Delete" question={`Delete ${route.name}?`} onConfirm={remove} />
      ) : null}
    </Section>
  );
}
