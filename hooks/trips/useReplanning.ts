import { useCallback, useState } from "react";
import type { Saved } from "@/engine/core/records";
import type { IsoTime } from "@/engine/core/time";
import type { Route, Trip } from "@/engine/core/trips";
import { routes } from "@/stores/records";
import { useRoute } from "./useRoutes";

interface Replanning {
  /** Takes a piece of advice, which was worked out from the trip `judged`. */
  replan(advised: Trip, judged: Trip): void;
  leaveAt(departureTime: IsoTime): void;
  /** Null once the route has changed in any other way. */
  undo: (() => void) | null;
}

export function useReplanning(routeId: string, onReplanned: () => void): Replanning {
  const current = useRoute(routeId);
  const [last, setLast] = useState<{ before: Route; after: Saved<Route> | null } | null>(null);

  const change = useCallback(
    (changed: (before: Route) => Route) => {
      const before = routes.get(routeId);
      if (!before) return;
      routes.save(changed(before), routeId);
      setLast({ before, after: routes.get(routeId) });
      onReplanned();
    },
    [routeId, onReplanned],
  );

  const replan = useCallback(
    (advised: Trip, judged: Trip) =>
      change(({ name, aircraftId, leaveNow }) => ({
        ...advised,
        name,
        aircraftId,
        leaveNow: leaveNow && advised.departureTime === judged.departureTime,
      })),
    [change],
  );
  const leaveAt = useCallback(
    (departureTime: IsoTime) => change((before) => ({ ...before, departureTime, leaveNow: false })),
    [change],
  );

  return {
    replan,
    leaveAt,
    undo: last && last.after === current ? () => void routes.save(last.before, routeId) : null,
  };
}
