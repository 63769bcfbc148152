import { router } from "expo-router";
import type { ReactElement } from "react";
import { TileFace, type Face, type TileProps } from "@/components/board/TileFace";
import { ADD_A_PLACE } from "@/components/board/useOpenTool";
import { stopsOf, type Waypoint } from "@/engine/core/trips";
import { ageText, countText, DASH, numberText } from "@/engine/core/wording";
import { routeLengthNm } from "@/engine/navigation/routes/editing";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useImsafe } from "@/hooks/pilot/usePilotChecks";
import { imsafeSummary } from "@/utils/trips/imsafeText";
import { useLastTrip } from "@/hooks/trips/useLastTrip";
import { useNow } from "@/hooks/useNow";
import { useRoutes } from "@/hooks/trips/useRoutes";
import { localAndZuluText } from "@/utils/localTime";
import { joinReadings } from "@/utils/unitText";
import { incompleteText, mainReason, VERDICT_WORDS, verdictTone } from "@/utils/trips/verdictText";
import { CHECKING } from "./faces";

const MOST_STOPS_NAMED = 4;

/** "KAMW to KIOW", or each stop of a longer day. */
function stopsText(waypoints: Waypoint[]): string {
  const stops = stopsOf(waypoints).map(({ ident }) => ident);
  if (stops.length > MOST_STOPS_NAMED) return `${stops[0]} … ${stops.at(-1)}`;
  return stops.join(stops.length === 2 ? " to " : " ");
}

function useInvitation(value: string, hint: string): Face {
  return { value, lines: [useFocusPlace() ? hint : ADD_A_PLACE] };
}

/** The last trip's verdict, judged again as the weather arrives and as time passes. */
export function GoNoGoTile(tile: TileProps): ReactElement {
  const trip = useLastTrip();
  const invitation = useInvitation(
    tile.size === "1x1" ? "Fly?" : "Should I Fly?",
    "Check a trip against your minimums",
  );
  const nowMs = useNow();
  if (!trip) return <TileFace tile={tile} {...invitation} />;
  const { route, assessment, needsMinimums, href } = trip;
  const opening = { ...tile, onPress: () => router.push(href) };
  const subject = stopsText(route.waypoints);
  if (route.waypoints.length === 0) return <TileFace tile={opening} {...invitation} />;
  if (needsMinimums) {
    return (
      <TileFace
        tile={opening}
        subject={subject}
        value={DASH}
        tone="muted"
        lines={["Set your minimums to get a verdict"]}
      />
    );
  }
  if (!assessment) return <TileFace tile={opening} subject={subject} {...CHECKING} />;
  const takeoff = assessment.movements[0];
  const observedAt = takeoff?.findings.find(({ receipt }) => receipt?.source === "METAR")?.receipt
    ?.reportedAt;
  const leaving =
    route.leaveNow || !takeoff
      ? "Leaving now"
      : localAndZuluText(Date.parse(takeoff.time), takeoff.timeZone, nowMs);
  return (
    <TileFace
      tile={opening}
      subject={subject}
      value={VERDICT_WORDS[assessment.verdict]}
      tone={verdictTone(assessment)}
      lines={[incompleteText(assessment), mainReason(assessment)]}
      status={{
        text: joinReadings(leaving, observedAt && `METAR ${ageText(Date.parse(observedAt), nowMs)}`),
        tone: "muted",
      }}
    />
  );
}

export function AdvisorTile(tile: TileProps): ReactElement {
  const routes = useRoutes();
  const invitation = useInvitation("Plan a Trip", tile.tool.hint);
  const latest = routes[0];
  if (!latest) return <TileFace tile={tile} {...invitation} />;
  const { name, waypoints } = latest;
  return (
    <TileFace
      tile={tile}
      value={name || stopsText(waypoints)}
      lines={[
        waypoints.length > 1
          ? joinReadings(`${numberText(routeLengthNm(waypoints))} NM`, countText(waypoints.length - 1, "leg"))
          : "Local flight",
      ]}
      status={{ text: countText(routes.length, "saved route"), tone: "muted" }}
    />
  );
}

export function ImsafeTile(tile: TileProps): ReactElement {
  const { text, tone } = imsafeSummary(useImsafe(), useNow());
  return <TileFace tile={tile} value={text} tone={tone} lines={["Answers last 12 hours"]} />;
}
