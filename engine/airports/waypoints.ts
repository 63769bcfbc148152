import type { Airport } from "@/engine/core/airports";
import type { Waypoint } from "@/engine/core/trips";

export function airportWaypoint({ ident, name, lat, lon }: Airport): Waypoint {
  return { ident, kind: "airport", name, lat, lon };
}
