import type { Units } from "@/engine/core/records";
import { celsiusToFahrenheit, HPA_PER_INHG, M_PER_NM, SM_PER_NM } from "@/engine/core/units";
import { DASH, numberText } from "@/engine/core/wording";

export const SPEED_UNITS = {
  kt: { label: "kt", perKt: 1 },
  mph: { label: "mph", perKt: SM_PER_NM },
  kmh: { label: "km/h", perKt: M_PER_NM / 1000 },
};

/** "8°"; add the unit's letter where it is not plain from the page. */
export function temperatureText(tempC: number | null, unit: Units["reportTemperature"]): string {
  return tempC === null ? DASH : `${numberText(unit === "F" ? celsiusToFahrenheit(tempC) : tempC)}°`;
}

export function speedText(speedKt: number | null, unit: Units["reportWind"]): string {
  return speedKt === null
    ? DASH
    : `${numberText(speedKt * SPEED_UNITS[unit].perKt)} ${SPEED_UNITS[unit].label}`;
}

export function pressureText(pressureInHg: number | null, unit: Units["pressure"]): string {
  if (pressureInHg === null) return DASH;
  return unit === "hPa"
    ? `${Math.round(pressureInHg * HPA_PER_INHG)} hPa`
    : `${pressureInHg.toFixed(2)} inHg`;
}

/** The small line of a row; parts that do not apply are left out. */
export function joinReadings(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" • ");
}
