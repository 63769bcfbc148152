import { tileLayoutRecord } from "@/schemas/records/board";
import { logEntryRecord } from "@/schemas/records/logbook";
import {
  activeRecord,
  confirmationRecord,
  imsafeRecord,
  minimumsRecord,
  observationRecord,
} from "@/schemas/records/pilot";
import { appearanceRecord, favoriteRecord, unitsRecord } from "@/schemas/records/settings";
import { aircraftRecord, routeRecord } from "@/schemas/records/trips";
import { createCollection, type Collection } from "./collection";
import { createSingleton } from "./singleton";

export const favorites = createCollection("favorites", favoriteRecord);
export const minimumsSets = createCollection("minimums", minimumsRecord);
export const imsafeChecks = createCollection("imsafe", imsafeRecord);
export const confirmations = createCollection("confirmations", confirmationRecord);
export const observations = createCollection("observations", observationRecord);
export const aircraftProfiles = createCollection("aircraft", aircraftRecord);
export const routes = createCollection("routes", routeRecord);
export const logEntries = createCollection("log", logEntryRecord);

export const active = createSingleton("active", activeRecord, { minimumsId: null, routeId: null });
export const tileLayout = createSingleton("tiles", tileLayoutRecord, { tiles: null });
export const units = createSingleton("units", unitsRecord, {
  reportTemperature: "C",
  reportWind: "kt",
  forecastTemperature: "F",
  forecastWind: "mph",
  pressure: "inHg",
});
/** Stays on its device: the tablet in the cockpit should not turn the desktop red. */
export const appearance = createSingleton("appearance", appearanceRecord, {
  inverted: null,
  nightMode: false,
});

/** What a sync and a backup carry. */
export const PORTABLE_COLLECTIONS = [
  favorites,
  minimumsSets,
  imsafeChecks,
  confirmations,
  observations,
  aircraftProfiles,
  routes,
  logEntries,
  active.collection,
  tileLayout.collection,
  units.collection,
] as unknown as Collection<object>[];
