import { FLIGHT_CATEGORIES, type FlightCategory, type Taf, type TafPeriod } from "@/engine/core/reports";
import { categoryAtBest, worseCategory } from "./category";

export interface TafForecast {
  prevailing: TafPeriod;
  /** TEMPO, INTER and PROB groups, and the other side of a BECMG that is under way. */
  alsoPossible: TafPeriod[];
}

interface TimedPeriod {
  period: TafPeriod;
  fromMs: number;
  /** For a prevailing period, when the next has fully replaced it. */
  toMs: number;
}

/** A trip asks the same TAF about many times, and parsing dates is slow on phones. */
const timelines = new WeakMap<TafPeriod[], TimedPeriod[]>();

export function isTemporary({ kind }: TafPeriod): boolean {
  return kind === "TEMPO" || kind === "INTER" || kind === "PROB";
}

function timelineOf({ periods, validTo }: Taf): TimedPeriod[] {
  let timeline = timelines.get(periods);
  if (timeline) return timeline;
  timeline = periods.map((period) => ({
    period,
    fromMs: Date.parse(period.from),
    toMs: Date.parse(period.to),
  }));
  const lasting = timeline.filter(({ period }) => !isTemporary(period));
  let nextFromMs = Date.parse(validTo ?? "");
  for (let index = lasting.length - 1; index > 0; index--) {
    const { period, fromMs } = lasting[index]!;
    if (period.becomesBy) lasting[index - 1]!.toMs = Math.min(Date.parse(period.becomesBy), nextFromMs);
    else nextFromMs = fromMs;
  }
  timelines.set(periods, timeline);
  return timeline;
}

const severity = (period: TafPeriod): number => FLIGHT_CATEGORIES.indexOf(categoryAtBest(period));

/**
 * Null outside the TAF's validity. While a BECMG is under way the worse side prevails, so a
 * deterioration counts from the start of its window and an improvement from the end.
 */
export function forecastAt(taf: Taf, timeMs: number): TafForecast | null {
  const holding: TafPeriod[] = [];
  let prevailing: TafPeriod | undefined;
  for (const { period, fromMs, toMs } of timelineOf(taf)) {
    if (!(timeMs >= fromMs && timeMs < toMs)) continue;
    holding.push(period);
    if (!isTemporary(period) && (!prevailing || severity(period) > severity(prevailing))) prevailing = period;
  }
  return prevailing ? { prevailing, alsoPossible: holding.filter((period) => period !== prevailing) } : null;
}

/** Over everything that may hold. */
export function worstForecastCategory({ prevailing, alsoPossible }: TafForecast): FlightCategory | null {
  return alsoPossible.reduce((worst, { category }) => worseCategory(worst, category), prevailing.category);
}
