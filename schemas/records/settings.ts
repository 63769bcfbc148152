import * as v from "valibot";
import type { Favorite, Units } from "@/engine/core/records";
import { finite, position } from "@/schemas/common";

const temperatureUnit = v.picklist(["C", "F"]);
const windUnit = v.picklist(["kt", "mph", "kmh"]);

export const unitsRecord: v.GenericSchema<Units> = v.object({
  reportTemperature: temperatureUnit,
  reportWind: windUnit,
  forecastTemperature: temperatureUnit,
  forecastWind: windUnit,
  pressure: v.picklist(["inHg", "hPa"]),
});

export const appearanceRecord = v.object({
  /** Null follows the system. */
  inverted: v.nullable(v.boolean()),
  nightMode: v.boolean(),
});

export const connectionRecord = v.object({
  /** The backend's origin; empty for the build's own. */
  address: v.string(),
  sampleChosen: v.boolean(),
  /** From the last reply; null when it was live weather. */
  sampleClockOffsetMs: v.nullable(finite),
});
export type Connection = v.InferOutput<typeof connectionRecord>;

export const favoriteRecord: v.GenericSchema<Favorite> = v.object({
  ...position,
  kind: v.picklist(["airport", "place"]),
  icao: v.nullable(v.string()),
  name: v.string(),
  order: finite,
});
