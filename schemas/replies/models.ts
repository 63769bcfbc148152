import * as v from "valibot";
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
