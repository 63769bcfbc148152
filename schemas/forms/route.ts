import * as yup from "yup";
import type { Wind } from "@/engine/core/models";
import { typedNumber } from "./typedNumber";

const STRONGEST_WIND_KT = 250;
const WIND = /^(?:(\d{1,3})°? ?(?:[/@ ]|at) ?(\d{1,3})|(\d{3})(\d{2,3})) ?(?:kts?|knots)?$/;

function readWind(typed: string): Wind | null {
  const text = typed.trim().toLowerCase().replace(/\s+/g, " ");
  if (/^(calm|0+)$/.test(text)) return { dirDeg: 0, kt: 0 };
  const parts = WIND.exec(text);
  const wind = { dirDeg: Number(parts?.[1] ?? parts?.[3]), kt: Number(parts?.[2] ?? parts?.[4]) };
  // "27/20" is how a winds aloft forecast writes 270°, so two digits could be either.
  const couldBeTens = (parts?.[1]?.length ?? 3) < 3 && wind.dirDeg <= 36 && wind.kt > 0;
  return wind.dirDeg <= 360 && wind.kt <= STRONGEST_WIND_KT && !couldBeTens ? wind : null;
}

export function windEntryText(wind: Wind | undefined): string {
  if (!wind) return "";
  return wind.kt === 0
    ? "Calm"
    : `${String(Math.round(wind.dirDeg)).padStart(3, "0")}/${Math.round(wind.kt)}`;
}

/** The single fields of a route's pages. Each reads a blank as undefined. */
export const routeFields = {
  name: yup.string().trim().default(""),
  altitudeFt: typedNumber(100, 45_000, "ft"),
  terrainFt: typedNumber(-1_500, 30_000, "ft"),
  speedKt: typedNumber(30, 500, "kt"),
  fuelGal: typedNumber(0, 2_000, "gal"),
  taxiGal: typedNumber(0, 50, "gal"),
  reserveMin: typedNumber(0, 300, "min"),
  groundMin: typedNumber(0, 4_320, "min"),
  durationMin: typedNumber(1, 1_440, "min"),
  loadLb: typedNumber(0, 5_000, "lb"),
  temperature: { C: typedNumber(-70, 60, "°C"), F: typedNumber(-94, 140, "°F") },
  wind: yup
    .mixed((value): value is Wind => typeof value === "object")
    .transform((typed: string) => (typed.trim() === "" ? undefined : (readWind(typed) ?? typed)))
    .typeError("Enter three digits of direction, then knots, as 270/20 or 030/15."),
};
