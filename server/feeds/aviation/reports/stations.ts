import * as v from "valibot";
import { cellOf, type CellId } from "@/engine/core/cells";
import type { Position } from "@/engine/core/geometry";
import type { StationReport } from "@/engine/core/reports";
import { FT_PER_M } from "@/engine/core/units";
import { loadAirports } from "@/server/airports";
import { figure, indexBy, orNull } from "@/server/feeds/aviation/wire";

const UNKNOWN_ELEVATION_M = 9999;

export const stationFields = {
  raw_text: v.pipe(v.string(), v.nonEmpty()),
  station_id: v.string(),
  latitude: orNull(figure),
  longitude: orNull(figure),
  elevation_m: orNull(figure),
};

type StationRecord = v.InferOutput<v.ObjectSchema<typeof stationFields, undefined>>;

export interface StationIndex<T> {
  byId: Map<string, T[]>;
  byCell: Map<CellId, T[]>;
}

/** What the provider cannot place, it sends at latitude -99.99 or without a position. */
export function positionOf({
  latitude,
  longitude,
}: Pick<StationRecord, "latitude" | "longitude">): Position | null {
  const isPlaced =
    latitude !== null && longitude !== null && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isPlaced ? { lat: latitude, lon: longitude } : null;
}

/** A station without a position takes its airport's. Null when there is no such airport either. */
export function stationOf(record: StationRecord): Omit<StationReport, "reportedAt" | "feedCategory"> | null {
  const { station_id: stationId, raw_text: raw, elevation_m: elevationM } = record;
  const position = positionOf(record);
  if (position) {
    const isKnown = elevationM !== null && elevationM !== UNKNOWN_ELEVATION_M;
    return { stationId, ...position, elevationFt: isKnown ? Math.round(elevationM * FT_PER_M) : null, raw };
  }
  const airport = loadAirports().find(stationId);
  return airport && { stationId, lat: airport.lat, lon: airport.lon, elevationFt: airport.elevationFt, raw };
}

export function indexStations<T extends StationReport>(reports: T[]): StationIndex<T> {
  return { byId: indexBy(reports, (report) => report.stationId), byCell: indexBy(reports, cellOf) };
}

export function reportsIn<T>(index: Map<string, T[]>, keys: readonly string[]): T[] {
  return keys.flatMap((key) => index.get(key) ?? []);
}
