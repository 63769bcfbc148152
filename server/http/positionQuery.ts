import * as v from "valibot";
import type { Position } from "@/engine/core/geometry";
import { roundedPosition } from "@/engine/core/roundedPosition";

const USAGE = 'Give "lat" and "lon" in decimal degrees.';

const degreesUpTo = (most: number): v.GenericSchema<unknown, number> =>
  v.pipe(
    v.string(USAGE),
    v.decimal(USAGE),
    v.transform(Number),
    v.check((angleDeg) => Math.abs(angleDeg) <= most, USAGE),
  );

/** Rounded again here, so that a finer position is never held or passed on. */
export function positionQuery(stepsPerDeg: number): v.GenericSchema<unknown, Position> {
  return v.pipe(
    v.object({ lat: degreesUpTo(90), lon: degreesUpTo(180) }, USAGE),
    v.transform((position) => roundedPosition(position, stepsPerDeg)),
  );
}
