import { router } from "expo-router";
import type { ReactElement } from "react";
import { OrderedRow } from "@/components/common/OrderedRow";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { distanceNm } from "@/engine/core/geometry";
import { moveItem } from "@/engine/core/lists";
import type { Saved } from "@/engine/core/records";
import type { Route, Waypoint } from "@/engine/core/trips";
import { durationText, numberText } from "@/engine/core/wording";
import { isLanding, keepsEveryPoint, withWaypoints } from "@/engine/navigation/routes/editing";
import { changeRoute } from "@/hooks/useRoutes";
import { windEntryText } from "@/schemas/forms/route";
import { joinReadings } from "@/utils/unitText";

function roleText(waypoints: Waypoint[], index: number): string {
  const { kind, stop, groundMin, addFuelGal, loadsLb, alternateIdent } = waypoints[index]!;
  const alternate = alternateIdent && `Alternate ${alternateIdent}`;
  if (waypoints.length === 1) return "Local flight";
  if (index === 0) return "Departure";
  if (index === waypoints.length - 1) return joinReadings("Destination", alternate);
  if (!stop)
    return kind === "airport" ? "Fly over" : `Fly over the ${kind === "coordinates" ? "point" : kind}`;
  return joinReadings(
    groundMin === undefined ? "Stop" : `Stop ${durationText(groundMin)}`,
    Boolean(addFuelGal) && `Add ${numberText(addFuelGal, addFuelGal! % 1 ? 1 : 0)} gal`,
    loadsLb && "New load",
    alternate,
  );
}

function legText(from: Waypoint, to: Waypoint): string {
  return joinReadings(
    `${numberText(distanceNm(from, to))} NM to ${to.ident}`,
    from.cruiseAltFt !== undefined && `${numberText(from.cruiseAltFt)} ft`,
    from.rules,
    from.windAloft && `Wind ${windEntryText(from.windAloft)}`,
    from.highestTerrainFt !== undefined && `Terrain ${numberText(from.highestTerrainFt)} ft`,
  );
}

/** Applies a new order of points, unless that would join two visits to one point into one. */
export function rearrangePoints(id: string, waypoints: Waypoint[]): void {
  if (keepsEveryPoint(waypoints)) changeRoute(id, (route) => withWaypoints(route, waypoints));
  else showNotice("That would fly from a point to itself.");
}

export function PointList({ route: { id, waypoints } }: { route: Saved<Route> }): ReactElement {
  const offAirport = waypoints.filter(({ kind }, index) => isLanding(waypoints, index) && kind !== "airport");
  return (
    <>
      {waypoints.map((point, index) => {
        const next = waypoints[index + 1];
        const visit = waypoints.slice(0, index).filter(({ ident }) => ident === point.ident).length;
        return (
          <OrderedRow
            key={`${point.ident} ${visit}`}
            name={point.ident}
            index={index}
            count={waypoints.length}
            onMove={(toIndex) => rearrangePoints(id, moveItem(waypoints, index, toIndex))}
          >
            <ListRow
              title={point.ident}
              readings={[joinReadings(point.name, roleText(waypoints, index)), next && legText(point, next)]}
              onPress={() => router.push(`/routes/${id}/point?index=${index}`)}
            />
          </OrderedRow>
        );
      })}
      {offAirport.length > 0 ? (
        <Note
          tone="caution"
          text={`${offAirport[0]!.ident} is not an airport. Start and end the route at one.`}
        />
      ) : null}
    </>
  );
}
