import type { ForecastDay } from "@/engine/core/forecast";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { fahrenheitToCelsius } from "@/engine/core/units";
import type { NbmStep } from "@/server/feeds/models/nbmText";
import { joinHalves, type HalfDay } from "./nwsReplies";

export const DAY_ROWS = ["TXN", "SKY", "WSP", "P12", "T12", "PRA", "PSN", "PZR", "PPL"] as const;
type Step = NbmStep<(typeof DAY_ROWS)[number]>;

const HALF_DAY_MS = 12 * HOUR_MS;
const LIKELY_PERCENT = 55;
const CHANCE_PERCENT = 25;
/** By the least cover, in percent. */
const SKIES: [number, string][] = [
  [88, "Cloudy"],
  [63, "Mostly cloudy"],
  [26, "Partly cloudy"],
  [6, "Mostly clear"],
  [0, "Clear"],
];

/** The guidance has figures only. Its four kinds of precipitation can be compared only with each other. */
function wordsFor({ SKY, P12, T12, PRA, PSN, PZR, PPL }: Step): string | null {
  if (!(P12 >= CHANCE_PERCENT)) return SKIES.find(([leastCover]) => SKY >= leastCover)?.[1] ?? null;
  const kinds = {
    [T12 >= CHANCE_PERCENT ? "thunderstorms" : "rain"]: PRA,
    snow: PSN,
    "freezing rain": PZR,
    sleet: PPL,
  };
  const [kind = "precipitation"] =
    Object.entries(kinds)
      .filter(([, share]) => share > 0)
      .sort(([, a], [, b]) => b - a)[0] ?? [];
  return P12 >= LIKELY_PERCENT ? `${kind[0]!.toUpperCase()}${kind.slice(1)} likely` : `Chance ${kind}`;
}

const orNull = (value: number): number | null => (Number.isNaN(value) ? null : Math.round(value * 10) / 10);

function halfDayOf(step: Step | undefined): HalfDay | undefined {
  return (
    step && {
      summary: wordsFor(step),
      tempC: orNull(fahrenheitToCelsius(step.TXN)),
      precipitationPercent: orNull(step.P12),
      windKt: orNull(step.WSP),
    }
  );
}

/** A step sums up the 12 hours before it. Daytime ends at 00Z in the Americas, and at 12Z in Guam. */
export function guidanceDays(steps: Step[], lon: number): ForecastDay[] {
  const dayEndsUtcHour = lon < 0 ? 0 : 12;
  return steps
    .filter(({ timeMs, TXN }) => new Date(timeMs).getUTCHours() === dayEndsUtcHour && !Number.isNaN(TXN))
    .map((day) => {
      const night = steps.find(({ timeMs }) => timeMs === day.timeMs + HALF_DAY_MS);
      return joinHalves(toIso(day.timeMs - HALF_DAY_MS).slice(0, 10), halfDayOf(day), halfDayOf(night));
    });
}
