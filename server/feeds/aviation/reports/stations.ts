import * as v from "valibot";
import { cellOf, type CellId } from "@/engine/core/cells";
import type { StationReport } from "@/engine/core/reports";
import { FT_PER_M } from "@/engine/core/units";
import { figure, indexBy, orNull } from "@/server/feeds/aviation/wire";

const UNKNOWN_ELEVATION_M = 9999;

export const stationFields = {
  raw_text: v.pipe(v.string(), v.nonEmpty()),
  station_id: v.string(),
  latitude: figure,
  longitude: figure,
  elevation_m: orNull(figure),
};

type StationRecord = v.InferOutput<v.ObjectSchema<typeof stationFields, undefined>>;

export interface StationIndex<T> {
  byId: Map<string, T[]>;
  byCell: Map<CellId, T[]>;
}

/** Stations that the provider cannot place are sent at latitude -99.99. */
export const isPlaced = ({ latitude, longitude }: Pick<StationRecord, "latitude" | "longitude">): boolean =>
  Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;

export function stationOf(record: StationRecord): Omit<StationReport, "reportedAt" | "feedCategory"> {
  const elevationM = record.elevation_m;
  return {
    stationId: record.station_id,
    lat: record.latitude,
    lon: record.longitude,
    elevationFt:
      elevationM === null || elevationM === UNKNOWN_ELEVATION_M ? null : Math.round(elevationM * FT_PER_M),
    raw: record.raw_text,
  };
}

export function indexStations<T extends StationReport>(reports: T[]): StationIndex<T> {
  return { byId: indexBy(reports, (report) => report.stationId), byCell: indexBy(reports, cellOf) };
}

export function reportsIn<T>(index: Map<string, T[]>, keys: readonly string[]): T[] {
  return keys.flatMap((key) => index.get(key) ?? []);
}
