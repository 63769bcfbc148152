import { compassPoint } from "@/engine/core/angles";
import type { LocalDate, WeatherMoment } from "@/engine/core/forecast";
import type { Units } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { DASH } from "@/engine/core/wording";
import { wallClock } from "@/utils/localTime";
import { speedText } from "@/utils/unitText";

export const percentText = (percent: number | null | undefined): string =>
  typeof percent === "number" ? `${percent}%` : DASH;

export const localDateOf = (timeMs: number, timeZone: string): LocalDate =>
  toIso(wallClock(timeMs, timeZone).getTime()).slice(0, 10);

/** "NW 5 mph" or "Calm". */
export function breezeText({ windDirDeg, windKt }: WeatherMoment, unit: Units["forecastWind"]): string {
  if (windKt === 0) return "Calm";
  const from = windDirDeg === null ? "" : `${compassPoint(windDirDeg)} `;
  return from + speedText(windKt, unit);
}

/** The times at `count` even steps from the first to the last, for a chart's axis. */
export function evenTimesMs(times: { time: string }[], count: number): number[] {
  const [firstMs, lastMs] = [Date.parse(times[0]!.time), Date.parse(times.at(-1)!.time)];
  return Array.from({ length: count }, (_, step) => firstMs + ((lastMs - firstMs) * step) / (count - 1));
}
