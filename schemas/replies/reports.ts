import * as v from "valibot";
import {
  FLIGHT_CATEGORIES,
  PIREP_INTENSITIES,
  type Located,
  type Metar,
  type Notam,
  type Pirep,
  type StationReport,
  type Taf,
} from "@/engine/core/reports";
import { isoTime, position } from "@/schemas/common";

const figure = v.nullable(v.number());
const time = v.nullable(isoTime);
const category = v.nullable(v.picklist(FLIGHT_CATEGORIES));
const intensity = v.nullable(v.picklist(PIREP_INTENSITIES));
const station = { stationId: v.string(), ...position, elevationFt: figure, raw: v.string() };

const conditions = {
  windDirDeg: figure,
  windKt: figure,
  gustKt: figure,
  windRangeDeg: v.nullable(v.tuple([v.number(), v.number()])),
  windShear: v.boolean(),
  visibilitySm: figure,
  visibilityBound: v.nullable(v.picklist(["at-least", "less-than"])),
  ceilingFt: figure,
  clouds: v.array(
    v.object({
      cover: v.picklist(["FEW", "SCT", "BKN", "OVC", "VV"]),
      baseFt: figure,
      type: v.nullable(v.picklist(["CB", "TCU"])),
    }),
  ),
  weather: v.array(v.string()),
  missing: v.array(v.picklist(["wind", "visibility", "sky"])),
  category,
};

export const stationReport: v.GenericSchema<unknown, StationReport> = v.object({
  ...station,
  reportedAt: isoTime,
  feedCategory: category,
});

export const metar: v.GenericSchema<unknown, Located<Metar>> = v.object({
  ...station,
  ...conditions,
  observedAt: time,
  tempC: figure,
  dewpointC: figure,
  altimeterInHg: figure,
  unreadGroups: v.array(v.string()),
});

export const taf: v.GenericSchema<unknown, Located<Taf>> = v.object({
  ...station,
  issuedAt: time,
  validFrom: time,
  validTo: time,
  periods: v.array(
    v.object({
      ...conditions,
      kind: v.picklist(["BASE", "FM", "BECMG", "TEMPO", "INTER", "PROB"]),
      from: isoTime,
      to: isoTime,
      becomesBy: time,
      probabilityPercent: figure,
      raw: v.string(),
    }),
  ),
  unreadGroups: v.array(v.string()),
});

export const pirep: v.GenericSchema<unknown, Pirep> = v.object({
  id: v.string(),
  ...position,
  altitudeFt: figure,
  type: v.picklist(["turbulence", "icing", "other"]),
  intensity,
  turbulence: intensity,
  icing: intensity,
  urgent: v.boolean(),
  aircraftType: v.nullable(v.string()),
  raw: v.string(),
  observedAt: isoTime,
  userSubmitted: v.boolean(),
});

export const notam: v.GenericSchema<unknown, Notam> = v.object({
  id: v.string(),
  location: v.string(),
  text: v.string(),
  raw: v.string(),
  validFrom: time,
  validTo: time,
  estimated: v.boolean(),
  schedule: v.nullable(v.string()),
});
