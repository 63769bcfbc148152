import type { Position } from "./geometry";
import type { IsoTime } from "./time";

/** What every stored record carries beside its own fields. */
export interface RecordStamp {
  id: string;
  updatedAt: IsoTime;
  formatVersion: number;
}

export type Saved<T> = T & RecordStamp;

export interface Tombstone extends RecordStamp {
  deleted: true;
}

export type Stored<T> = Saved<T> | Tombstone;

export function isTombstone(record: RecordStamp): record is Tombstone {
  return "deleted" in record && record.deleted === true;
}

export interface Favorite extends Position {
  kind: "airport" | "place";
  /** An airport's `ident`, which is its FAA id where it has no ICAO one. */
  icao: string | null;
  name: string;
  order: number;
}

export interface Units {
  /** In METARs and the pilot's tools. */
  reportTemperature: "C" | "F";
  reportWind: "kt" | "mph" | "kmh";
  /** In the everyday forecast. */
  forecastTemperature: "C" | "F";
  forecastWind: "kt" | "mph" | "kmh";
  pressure: "inHg" | "hPa";
}
