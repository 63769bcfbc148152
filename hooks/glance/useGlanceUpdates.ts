import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { MINUTE_MS } from "@/engine/core/time";
import type { GlanceSubjects } from "@/schemas/records/glance";
import { mainReason, verdictTone, verdictWord } from "@/utils/trips/verdictText";
import { currentSnapshot, glanceSubjects } from "./currentSnapshot";
import { showSnapshot } from "./surfaces";
import { useAirport } from "@/hooks/places/useAirports";
import { useDeviceNow } from "@/hooks/useDeviceNow";
import { useFavorites } from "@/hooks/places/useFavorites";
import { useLastTrip } from "@/hooks/trips/useLastTrip";
import { useAppearance, useChosenUnits, useWeatherSource } from "@/hooks/shell/useSettings";
import { useStationObservation } from "@/hooks/weather/useStation";

/** A trip is judged every minute. Its time is rounded down, so that the widgets are not redrawn as often. */
const JUDGED_STEP_MS = 5 * MINUTE_MS;

function useTripSubject(): GlanceSubjects["trip"] {
  const last = useLastTrip();
  const { sample } = useWeatherSource();
  const nowMs = useDeviceNow();
  if (!last?.assessment) return null;
  const { route, assessment, href } = last;
  return {
    name: route.name || route.waypoints.map(({ ident }) => ident).join(" – "),
    word: verdictWord(assessment),
    tone: verdictTone(assessment),
    reason: mainReason(assessment),
    path: href,
    judgedAtMs: nowMs - (nowMs % JUDGED_STEP_MS),
    sample,
  };
}

/** Keeps the widgets and the watch up to date while the app is open. */
export function useGlanceUpdates(): void {
  const airport = useAirport(useFavorites().find(({ icao }) => icao !== null)?.icao);
  const { metar } = useStationObservation(airport);
  const trip = useTripSubject();
  const settings = [useWeatherSource().sample, useAppearance().nightMode, useChosenUnits().reportWind];
  const content = airport === undefined ? null : JSON.stringify([airport?.ident, metar?.raw, trip, settings]);

  const publish = useEffectEvent(() => {
    glanceSubjects.change({
      airport: airport ? { ident: airport.ident, stationId: airport.stationId } : null,
      trip,
    });
    void showSnapshot(currentSnapshot(metar));
  });
  useEffect(() => {
    if (content !== null && !Platform.isTV) publish();
  }, [content]);
}
