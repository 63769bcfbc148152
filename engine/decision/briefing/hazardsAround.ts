import type { Assessment, TripQuestion } from "@/engine/core/assessment";
import { greatCirclePoints, type LonLat, type Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import { feedProblem, HAZARD_COPY_MS } from "@/engine/decision/freshness";

const AROUND_NM = 50;
const PATH_STEP_NM = 25;

export interface Hazard {
  id: string;
  title: string;
  text: string;
  polygon: LonLat[];
  /** A SIGMET or a TFR. */
  severe: boolean;
}

function pathPoints(waypoints: readonly Position[]): Position[] {
  return waypoints.flatMap((to, index) => greatCirclePoints(waypoints[index - 1] ?? to, to, PATH_STEP_NM));
}

/** What is in force near the route at some time during the trip, whatever its height: for the map and the briefing. */
export function hazardsAround(
  { trip, weather, nowMs }: TripQuestion,
  { movements }: Assessment,
): { hazards: Hazard[]; uncheckedSources: string[] } {
  const startMs = Date.parse(trip.departureTime);
  const endMs = Date.parse(movements.at(-1)?.time ?? trip.departureTime);
  const during = (from: string, to: string | null): boolean =>
    Date.parse(from) <= endMs && (to === null || Date.parse(to) >= startMs);
  const path = pathPoints(trip.waypoints);
  const feeds = { SIGMETs: weather.sigmets, "G-AIRMETs": weather.airmets, CWAs: weather.cwas };

  const advisories = Object.values(feeds)
    .flatMap(({ data }) => data?.advisories ?? [])
    .filter(({ hazard, validFrom, validTo }) => hazard !== "freezing-level" && during(validFrom, validTo))
    .map((advisory) => ({ ...advisory, severe: advisory.kind === "SIGMET" }));
  const tfrs = (weather.tfrs.data ?? [])
    .filter(({ activePeriods }) => activePeriods?.some(({ from, to }) => during(from, to)) ?? true)
    .map((tfr) => ({ ...tfr, title: `TFR ${tfr.title}`, severe: true }));

  return {
    hazards: [...tfrs, ...advisories].filter(({ polygon }) =>
      path.some((point) => distanceToRingNm(point, polygon) <= AROUND_NM),
    ),
    uncheckedSources: Object.entries({ ...feeds, TFRs: weather.tfrs }).flatMap(([name, feed]) =>
      feedProblem(feed, nowMs, HAZARD_COPY_MS) ? [name] : [],
    ),
  };
}
