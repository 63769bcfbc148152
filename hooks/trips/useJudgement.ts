import { useMemo } from "react";
import type { Assessment, TripQuestion } from "@/engine/core/assessment";
import { cellsAround } from "@/engine/core/cells";
import { toIso } from "@/engine/core/time";
import { stopsOf, type Route, type Waypoint } from "@/engine/core/trips";
import { assessTrip } from "@/engine/decision/assessTrip";
import { tripCells } from "@/engine/weather/area";
import { confirmations as confirmationRecords, observations as observationRecords } from "@/stores/records";
import { useAircraft } from "./useAircraft";
import { useAirports } from "@/hooks/places/useAirports";
import { useActiveMinimums } from "@/hooks/pilot/useMinimums";
import { useNow } from "@/hooks/useNow";
import { useImsafe } from "@/hooks/pilot/usePilotChecks";
import { useRecords } from "@/hooks/useRecords";
import { useTripWeather, type TripWeatherState } from "./useTripWeather";

export interface Judgement extends Pick<TripWeatherState, "area" | "refresh"> {
  /** Both are null while the weather is being looked up, and without a route or minimums. */
  question: TripQuestion | null;
  assessment: Assessment | null;
  needsMinimums: boolean;
}

const NO_WAYPOINTS: Waypoint[] = [];

/** The airports landed at, and the alternates that the pilot named. */
function airportIdentsOf(waypoints: readonly Waypoint[]): string[] {
  return stopsOf(waypoints).flatMap(({ ident, kind, alternateIdent }) => [
    ...(kind === "airport" ? [ident] : []),
    ...(alternateIdent ? [alternateIdent] : []),
  ]);
}

/** The route's verdict, worked out again each minute and whenever the weather or a record changes. */
export function useJudgement(route: Route | null, aroundStopsNm?: number): Judgement {
  const waypoints = route?.waypoints ?? NO_WAYPOINTS;
  const airportIdents = airportIdentsOf(waypoints);
  const airports = useAirports(airportIdents);
  const cells = useMemo(() => {
    const toAlternates = waypoints.flatMap((waypoint) => {
      const alternate = waypoint.alternateIdent && airports?.find(waypoint.alternateIdent);
      return alternate ? tripCells([alternate]) : [];
    });
    const aroundStops = aroundStopsNm
      ? stopsOf(waypoints).flatMap((stop) => cellsAround([stop], aroundStopsNm))
      : [];
    return [...tripCells(waypoints), ...toAlternates, ...aroundStops];
  }, [waypoints, airports, aroundStopsNm]);
  const { weather, area, areaPending, notamsPending, refresh } = useTripWeather(cells, airportIdents);
  const nowMs = useNow();
  const minimums = useActiveMinimums();
  const aircraft = useAircraft(route?.aircraftId);
  const imsafe = useImsafe();
  const confirmations = useRecords(confirmationRecords);
  const observations = useRecords(observationRecords);

  const judged = useMemo(() => {
    if (!route || route.waypoints.length === 0 || !minimums || !airports || areaPending) return null;
    const trip = route.leaveNow ? { ...route, departureTime: toIso(nowMs) } : route;
    const question = {
      nowMs,
      trip,
      minimums,
      aircraft,
      imsafe,
      confirmations,
      observations,
      weather,
      airports,
    };
    return { question, assessment: assessTrip(question) };
  }, [route, nowMs, minimums, aircraft, imsafe, confirmations, observations, weather, airports, areaPending]);

  // A No-Go stands whatever the NOTAMs say; anything better waits for them, so that the word does not flicker.
  const shown = notamsPending && judged?.assessment.verdict !== "no-go" ? null : judged;
  return {
    question: shown?.question ?? null,
    assessment: shown?.assessment ?? null,
    needsMinimums: !minimums,
    area,
    refresh,
  };
}
