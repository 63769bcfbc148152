import * as yup from "yup";
import type { Units } from "@/engine/core/records";
import { HPA_PER_INHG } from "@/engine/core/units";
import { readHours } from "@/engine/records/logbook/entry";
import { readTypedNumber, REQUIRED, typedNumber } from "./typedNumber";

type Figure = yup.NumberSchema<number | undefined>;
type NeededFigure = yup.NumberSchema<number>;
type TemperatureUnit = Units["reportTemperature"];

const needed = (min: number, max: number, unit = ""): NeededFigure =>
  typedNumber(min, max, unit).required(REQUIRED);

/** A number with spellings of its own; `read` gives NaN for what it does not know. */
function spelled(read: (text: string) => number, message: string, min: number, max: number): Figure {
  return yup
    .number()
    .transform((_, typed: string) => (typed.trim() === "" ? undefined : read(typed.trim())))
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

const direction = needed(0, 360, "°");
const pressureAltitude = needed(-2_000, 36_000, "ft");
const airspeed = needed(1, 400, "kt");

/** In the unit given. */
function temperature(unit: TemperatureUnit): NeededFigure {
  return unit === "F" ? needed(-112, 140, "°F") : needed(-80, 60, "°C");
}

/** "90" or "1:30". */
const minutes = spelled(
  (text) => (/[:+]|h ?\d/.test(text) ? readHours(text) * 60 : readTypedNumber(text, "min")),
  "Enter minutes, as 90 or 1:30.",
  0,
  6_000,
);

/** 29.92, 2992, A2992, 1013 or Q1013: no two of these ranges overlap. */
const altimeterInHg = spelled(
  (text) => {
    const setting = readTypedNumber(text.replace(/^[aq] ?| ?(inhg|hpa|mb)$/gi, ""));
    return setting > 2_000 ? setting / 100 : setting > 100 ? setting / HPA_PER_INHG : setting;
  },
  "Enter a setting such as 29.92 or 1013.",
  25,
  33,
).required(REQUIRED);

/** Two digits could be a runway's number or a heading, and the crosswinds differ. */
const runwayHeadingDeg = spelled(
  (text) => {
    const headingDeg = readTypedNumber(text, "°");
    return headingDeg <= 36 && !/^\d{3}/.test(text) ? NaN : headingDeg;
  },
  "Enter three digits, such as 240 for runway 24.",
  0,
  360,
).required(REQUIRED);

export const VARIABLE = "VRB";

/** Speeds are in the unit on show. A null direction is variable. */
export const crosswindForm = yup.object({
  runwayHeadingDeg,
  windDirDeg: direction
    .nullable()
    .transform((value, typed: string) => (/^\s*(vrb|var)/i.test(typed) ? null : value)),
  wind: needed(0, 300),
  gust: typedNumber(0, 300).test(
    "above-wind",
    "A gust is at least the wind.",
    (gust, { parent }) => gust === undefined || !(gust < parent.wind),
  ),
});

const byUnit = <Schema>(make: (unit: TemperatureUnit) => Schema): Record<TemperatureUnit, Schema> => ({
  C: make("C"),
  F: make("F"),
});

export const densityAltitudeForms = byUnit((unit) =>
  yup.object({ elevationFt: needed(-1_500, 20_000, "ft"), altimeterInHg, temperature: temperature(unit) }),
);

export const timeForm = yup.object({
  amount: typedNumber(0, 20_000, "NM"),
  perHour: typedNumber(0, 1_000, "kt"),
  durationMin: minutes,
});

export const burnForm = yup.object({
  amount: typedNumber(0, 10_000, "gal"),
  perHour: typedNumber(0, 1_000, "gph"),
  durationMin: minutes,
});

export const headingForm = yup.object({
  courseDeg: direction,
  tasKt: airspeed,
  windDirDeg: direction,
  windKt: needed(0, 300, "kt"),
});

export const findWindForm = yup.object({
  headingDeg: direction,
  tasKt: airspeed,
  trackDeg: direction,
  groundSpeedKt: needed(0, 700, "kt"),
});

export const airspeedForms = byUnit((unit) =>
  yup.object({
    casKt: needed(1, 300, "kt"),
    pressureAltitudeFt: pressureAltitude,
    temperature: temperature(unit),
  }),
);

export const holdingForm = yup.object({ courseDeg: direction, headingDeg: direction });

export const fuelPlanForm = yup.object({
  distanceNm: needed(0, 20_000, "NM"),
  groundSpeedKt: needed(1, 700, "kt"),
  burnGph: needed(0.1, 1_000, "gph"),
  onBoardGal: typedNumber(0, 10_000, "gal"),
  taxiGal: typedNumber(0, 100, "gal"),
  reserveMin: minutes,
});

const weight = typedNumber(100, 100_000, "lb");

export const toldForms = byUnit((unit) =>
  yup.object({
    pressureAltitudeFt: pressureAltitude,
    temperature: temperature(unit),
    takeoffWeightLb: weight,
    landingWeightLb: weight,
    runwayFt: typedNumber(1, 20_000, "ft"),
    marginPercent: typedNumber(0, 200, "%"),
  }),
);

export const handbookLineForms = byUnit((unit) =>
  yup.object({
    weightLb: weight.required(REQUIRED),
    pressureAltitudeFt: pressureAltitude,
    groundRollFt: needed(1, 20_000, "ft"),
    over50FtFt: needed(1, 30_000, "ft").test(
      "beyond-roll",
      "This is at least the ground roll.",
      (distanceFt, { parent }) => !(distanceFt < parent.groundRollFt),
    ),
    temperature: temperature(unit),
  }),
);
