import { useEffect } from "react";
import { Platform } from "react-native";
import { currentSnapshot, glanceSubjects } from "./glance/currentSnapshot";
import { showSnapshot } from "./glance/surfaces";
import { useAirport } from "./useAirports";
import { useFavorites } from "./useFavorites";
import { useAppearance, useUnits, useWeatherSource } from "./useSettings";
import { useStationObservation } from "./useStation";

/** Keeps the widgets and the watch up to date while the app is open. */
export function useGlanceUpdates(): void {
  const airport = useAirport(useFavorites().find(({ icao }) => icao !== null)?.icao);
  const { metar } = useStationObservation(airport);
  const { sample } = useWeatherSource();
  const { nightMode } = useAppearance();
  const { reportWind } = useUnits();

  useEffect(() => {
    if (airport === undefined || Platform.isTV) return;
    glanceSubjects.change({ airport: airport && { ident: airport.ident, stationId: airport.stationId } });
    void showSnapshot(currentSnapshot(metar));
  }, [airport, metar, sample, nightMode, reportWind]);
}
