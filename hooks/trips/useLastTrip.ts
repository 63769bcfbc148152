import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { Assessment } from "@/engine/core/assessment";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { active } from "@/stores/records";
import { useJudgement } from "./useJudgement";
import { useSingleton } from "@/hooks/useRecords";
import { GO_NO_GO_ROUTE_ID, useRoute } from "./useRoutes";

export interface LastTrip {
  route: Saved<Route>;
  /** Null while the weather is being looked up, and without minimums. */
  assessment: Assessment | null;
  needsMinimums: boolean;
  href: string;
}

function verdictHref(routeId: string): string {
  return routeId === GO_NO_GO_ROUTE_ID ? "/preflight/go-no-go" : `/routes/${routeId}`;
}

/** The trip last looked at, on either screen, judged now. */
export function useLastTrip(): LastTrip | null {
  const route = useRoute(useSingleton(active).routeId);
  const { assessment, needsMinimums } = useJudgement(route);
  return route && { route, assessment, needsMinimums, href: verdictHref(route.id) };
}

export function useRememberAsLastTrip(routeId: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && routeId && active.get().routeId !== routeId) active.change({ routeId });
  }, [focused, routeId]);
}
