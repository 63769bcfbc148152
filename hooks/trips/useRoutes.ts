import { useMemo } from "react";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { routes } from "@/stores/records";
import { useRecord, useRecords } from "@/hooks/useRecords";

/** The Go/No-Go screen's own trip, which is left out of the list. */
export const GO_NO_GO_ROUTE_ID = "go-no-go";

export const saveRoute = routes.save;
export const removeRoute = routes.remove;

/** Changes the route as it is now stored, so that edits from two pages never undo each other. */
export function changeRoute(id: string, change: (route: Route) => Route): void {
  const route = routes.get(id);
  if (route) routes.save(change(route), id);
}

export function useRoute(id: string | null | undefined): Saved<Route> | null {
  return useRecord(routes, id);
}

/** Last changed first. */
export function useRoutes(): Saved<Route>[] {
  const saved = useRecords(routes);
  return useMemo(
    () =>
      saved.filter(({ id }) => id !== GO_NO_GO_ROUTE_ID).sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
    [saved],
  );
}
