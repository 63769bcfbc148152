import type {
  Forecast,
  ForecastHour,
  ForecastParts,
  ObservedWeather,
  WeatherMoment,
} from "@/engine/core/forecast";
import { HOUR_MS, minutesSince } from "@/engine/core/time";
import { celsiusToFahrenheit, fahrenheitToCelsius, SM_PER_NM } from "@/engine/core/units";

const FRESH_OBSERVATION_MIN = 90;
const TREND_HOURS = 3;
const STEADY_INHG = 0.02;

export interface PresentWeather extends WeatherMoment {
  /** Null when the figures are this hour's forecast and not an observation. */
  stationName: string | null;
}

/** A fresh observation, with its gaps filled from this hour's forecast; or else that forecast. */
export function presentWeather({ observed, hours }: ForecastParts, nowMs: number): PresentWeather | null {
  const forecast = comingHours(hours.data ?? [], nowMs).find(({ time }) => Date.parse(time) <= nowMs);
  if (!observed.data || minutesSince(observed.data.latest.time, nowMs) > FRESH_OBSERVATION_MIN) {
    return forecast ? { ...forecast, stationName: null } : null;
  }
  const { latest, stationName } = observed.data;
  return {
    ...latest,
    stationName,
    summary: latest.summary ?? forecast?.summary ?? null,
    humidityPercent: latest.humidityPercent ?? forecast?.humidityPercent ?? null,
  };
}

/** The 48 hours from the one now running. */
export function comingHours(hours: ForecastHour[], nowMs: number): ForecastHour[] {
  return hours.filter(({ time }) => {
    const aheadMs = Date.parse(time) - nowMs;
    return aheadMs > -HOUR_MS && aheadMs <= 47 * HOUR_MS;
  });
}

/** The National Weather Service's wind chill and heat index. Null when what it needs is missing. */
export function feelsLikeC({ tempC, windKt, humidityPercent: rh }: WeatherMoment): number | null {
  if (tempC === null) return null;
  const tempF = celsiusToFahrenheit(tempC);
  if (tempF <= 50) {
    if (windKt === null) return null;
    if (windKt * SM_PER_NM <= 3) return tempC;
    const chill = (windKt * SM_PER_NM) ** 0.16;
    return fahrenheitToCelsius(35.74 + 0.6215 * tempF - 35.75 * chill + 0.4275 * tempF * chill);
  }
  if (tempF < 80) return tempC;
  if (rh === null) return null;
  const constant = -42.379 + 10.14333127 * rh - 0.05481717 * rh * rh;
  const linear = 2.04901523 - 0.22475541 * rh + 0.00085282 * rh * rh;
  const square = -0.00683783 + 0.00122874 * rh - 0.00000199 * rh * rh;
  return fahrenheitToCelsius(constant + linear * tempF + square * tempF * tempF);
}

export function isSunDown({ sunEvents, sunUpAtStart }: Forecast, timeMs: number): boolean {
  const last = sunEvents.findLast(({ time }) => Date.parse(time) <= timeMs);
  return last ? last.kind === "sunset" : !sunUpAtStart;
}

/** Over the last three hours; null without a reading from about then. */
export function pressureTrend(
  pressures: ObservedWeather["pressures"],
): "Rising" | "Falling" | "Steady" | null {
  const latest = pressures.at(-1);
  const hoursBefore = (time: string): number => minutesSince(time, Date.parse(latest!.time)) / 60;
  const earlier = pressures.findLast(({ time }) => Math.abs(hoursBefore(time) - TREND_HOURS - 0.5) <= 1);
  if (!latest || !earlier) return null;
  const changeInHg = Number((latest.inHg - earlier.inHg).toFixed(2));
  return Math.abs(changeInHg) < STEADY_INHG ? "Steady" : changeInHg > 0 ? "Rising" : "Falling";
}
