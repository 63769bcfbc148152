import * as v from "valibot";
import type { AirColumn, HazardColumn } from "@/engine/core/models";
import type { GuidancePack } from "@/engine/weather/guidance";
import type { WindGrid } from "@/engine/weather/windGrid";
import { finite, isoTime } from "@/schemas/common";

const rising = v.pipe(
  v.array(finite),
  v.check((values) => values.every((value, index) => index === 0 || value > values[index - 1]!)),
);
const packedByName = v.record(v.string(), v.string());

export const windGrid: v.GenericSchema<unknown, WindGrid> = v.object({
  runAt: isoTime,
  hours: rising,
  altitudesFt: rising,
  nodes: packedByName,
});

export const guidancePack: v.GenericSchema<unknown, GuidancePack> = v.object({
  runAt: isoTime,
  hours: rising,
  stations: packedByName,
});

const pressureLevel = v.object({
  pressureHpa: finite,
  heightFt: finite,
  dirDeg: finite,
  kt: finite,
  tempC: finite,
});

export const airColumn: v.GenericSchema<unknown, AirColumn> = v.object({
  runAt: isoTime,
  groundFt: finite,
  times: v.array(v.object({ time: isoTime, freezingLevelFt: finite, levels: v.array(pressureLevel) })),
});

export const hazardColumn: v.GenericSchema<unknown, HazardColumn> = v.object({
  runAt: isoTime,
  validAt: isoTime,
  levels: v.array(v.object({ altitudeFt: finite, value: v.nullable(finite) })),
});
