import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { OrderedRow } from "@/components/common/OrderedRow";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { distanceNm } from "@/engine/core/geometry";
import { moveItem } from "@/engine/core/lists";
import type { Saved } from "@/engine/core/records";
import { isStop, type Route, type Waypoint } from "@/engine/core/trips";
import { durationText, numberText } from "@/engine/core/wording";
import { keepsEveryPoint, withWaypoints } from "@/engine/navigation/routes/editing";
import { changeRoute } from "@/hooks/trips/useRoutes";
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
export function rearrangePoints(id: string, rearrange: (waypoints: Waypoint[]) => Waypoint[]): void {
  changeRoute(id, (route) => {
    const waypoints = rearrange(route.waypoints);
    if (keepsEveryPoint(waypoints)) return withWaypoints(route, waypoints);
    showNotice("That would fly from a point to itself.");
    return route;
  });
}

interface PointRowProps {
  routeId: string;
  index: number;
  count: number;
  ident: string;
  role: string;
  leg: string | undefined;
}

/** Takes plain values, so that an edit to a long route redraws only the rows that it changes. */
const PointRow = memo(function PointRow({
  routeId,
  index,
  count,
  ident,
  role,
  leg,
}: PointRowProps): ReactElement {
  return (
    <OrderedRow
      name={ident}
      index={index}
      count={count}
      onMove={(toIndex) => rearrangePoints(routeId, (waypoints) => moveItem(waypoints, index, toIndex))}
    >
      <ListRow
        title={ident}
        readings={[role, leg]}
        onPress={() => router.push(`/routes/${routeId}/point?index=${index}`)}
      />
    </OrderedRow>
  );
});

export function PointList({ route: { id, waypoints } }: { route: Saved<Route> }): ReactElement {
  const offAirport = waypoints.find(({ kind }, index) => isStop(waypoints, index) && kind !== "airport");
  return (
    <>
      {waypoints.map((point, index) => {
        const next = waypoints[index + 1];
        const visit = waypoints.slice(0, index).filter(({ ident }) => ident === point.ident).length;
        return (
          <PointRow
            key={`${point.ident} ${visit}`}
            routeId={id}
            index={index}
            count={waypoints.length}
            ident={point.ident}
            role={joinReadings(point.name, roleText(waypoints, index))}
            leg={next && legText(point, next)}
          />
        );
      })}
      {offAirport ? (
        <Note
          tone="caution"
          text={`${offAirport.ident} is not an airport. Start and end the route at one.`}
        />
      ) : null}
    </>
  );
}
