import * as yup from "yup";
import type { Minimums } from "@/engine/core/pilot";
import { REQUIRED, typedNumber, WHOLE } from "./typedNumber";

// The floors catch a limit typed in the wrong unit, such as a ceiling of 3 for 3,000 ft.
const ceilingFt = typedNumber(100, 20_000, "ft").integer(WHOLE);
const visibilitySm = typedNumber(0.25, 10, "SM");
const windKt = typedNumber(0, 99, "kt").integer(WHOLE);

export const minimumsForm = yup.object({
  name: yup.string().trim().required(REQUIRED).max(40, "Use at most 40 characters."),
  ceilingFt: ceilingFt.required(REQUIRED),
  visibilitySm: visibilitySm.required(REQUIRED),
  maxCrosswindKt: windKt.required(REQUIRED),
  maxGustKt: windKt.required(REQUIRED),
  nightAllowed: yup.boolean().required(),
  nightCeilingFt: ceilingFt,
  nightVisibilitySm: visibilitySm,
  enrouteCeilingFt: ceilingFt,
  maxGustSpreadKt: windKt,
  minRunwayFt: typedNumber(100, 15_000, "ft").integer(WHOLE),
  pavedOnly: yup.boolean(),
  maxDensityAltitudeFt: typedNumber(100, 20_000, "ft").integer(WHOLE),
  fuelReserveMin: typedNumber(30, 240, "min").integer(WHOLE),
});

/** Offered to be edited, never assumed. */
export const STARTING_POINTS: Minimums[] = [
  {
    name: "Student",
    ceilingFt: 3000,
    visibilitySm: 7,
    maxCrosswindKt: 7,
    maxGustKt: 15,
    nightAllowed: false,
    fuelReserveMin: 60,
  },
  {
    name: "Private VFR",
    ceilingFt: 2500,
    visibilitySm: 5,
    maxCrosswindKt: 12,
    maxGustKt: 22,
    nightAllowed: false,
    fuelReserveMin: 60,
  },
  {
    name: "Instrument",
    ceilingFt: 800,
    visibilitySm: 2,
    maxCrosswindKt: 15,
    maxGustKt: 28,
    nightAllowed: true,
    fuelReserveMin: 60,
  },
];
