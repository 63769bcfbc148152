import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goBack } from "@/components/common/Page";
import { LegFields } from "@/components/routes/editing/LegFields";
import { RoutePage } from "@/components/routes/RoutePage";
import {
  AlternateRow,
  TemperatureField,
  TurnaroundFields,
  type PointFieldsProps,
} from "@/components/routes/editing/StopFields";
import { Choices } from "@/components/ui/Choices";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Message } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import type { Saved } from "@/engine/core/records";
import { isStop, type Route, type Waypoint } from "@/engine/core/trips";
import { DEFAULT_GROUND_MIN, withPointChanged, withWaypoints } from "@/engine/navigation/routes/editing";
import { changeRoute } from "@/hooks/trips/useRoutes";

const VISITS = [
  { value: true, title: "Land" },
  { value: false, title: "Fly Over" },
];

function PointForm({
  route,
  index,
  point,
}: {
  route: Saved<Route>;
  index: number;
  point: Waypoint;
}): ReactElement {
  const { id, waypoints } = route;
  const next = waypoints[index + 1];
  const between = index > 0 && next !== undefined;
  const landing = isStop(waypoints, index);

  const onChange: PointFieldsProps["onChange"] = (change) =>
    changeRoute(id, (latest) => {
      const stored = latest.waypoints[index];
      // A field saves as its page closes, when another point may have taken this place.
      if (stored?.ident !== point.ident) return latest;
      return withPointChanged(latest, index, typeof change === "function" ? change(stored) : change);
    });
  const fields = { route, index, point, onChange };

  function remove(): void {
    goBack();
    changeRoute(id, (latest) =>
      withWaypoints(
        latest,
        latest.waypoints.filter((_, at) => at !== index),
      ),
    );
  }

  return (
    <>
      {between && point.kind === "airport" ? (
        <Choices
          caption="At This Airport"
          options={VISITS}
          value={landing}
          onChange={(stop) => onChange({ stop, groundMin: point.groundMin ?? DEFAULT_GROUND_MIN })}
        />
      ) : null}
      {between && landing ? <TurnaroundFields {...fields} /> : null}
      {landing && (index > 0 || !next) ? <AlternateRow {...fields} /> : null}
      {landing ? <TemperatureField {...fields} /> : null}
      {next ? (
        <Section caption={`Leg to ${next.ident}`}>
          <LegFields {...fields} />
        </Section>
      ) : null}
      {waypoints.length > 1 ? (
        <Section>
          <ConfirmedAction
            title="Remove"
            question={`Remove ${point.ident} from the route?`}
            onConfirm={remove}
          />
        </Section>
      ) : null}
    </>
  );
}

export default function RoutePointScreen(): ReactElement {
  const index = Number(useLocalSearchParams<{ index?: string }>().index ?? 0);
  const title = ({ waypoints }: Route): string =>
    [waypoints[index]?.ident ?? "Point", waypoints[index]?.name].filter(Boolean).join(" ");
  return (
    <RoutePage title={title}>
      {(route) => {
        const point = route.waypoints[index];
        if (!point)
          return <Message text="This point is no longer on the route. Go back and choose another." />;
        return <PointForm key={`${index} ${point.ident}`} route={route} index={index} point={point} />;
      }}
    </RoutePage>
  );
}
