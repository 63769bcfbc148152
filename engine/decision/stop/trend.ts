import { FLIGHT_CATEGORIES, type TafPeriod } from "@/engine/core/reports";
import type { Check } from "@/engine/decision/check";
import { spellsAround } from "@/engine/decision/evidence/forecasts";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText } from "@/engine/decision/evidence/receipts";
import { categoryAtBest } from "@/engine/weather/category";
import { isTemporary } from "@/engine/weather/tafTimeline";

const rankOf = (period: TafPeriod): number => FLIGHT_CATEGORIES.indexOf(categoryAtBest(period));

/** The lowest group that is worse than something that prevailed before it or prevails beside it. */
function deepestFall(weather: PlaceWeather): { from: TafPeriod; to: TafPeriod } | null {
  let best: TafPeriod | undefined;
  let fall = null;
  const seen: TafPeriod[] = [];
  for (const { periods } of spellsAround(
    weather.forecasts.tafSite ?? weather.site,
    weather.timeMs,
    weather.sources.nowMs,
  )) {
    const lasting = periods.filter((period) => !isTemporary(period));
    if (lasting.length > 1) lasting.sort((a, b) => (a.from < b.from ? -1 : 1));
    for (const period of lasting.concat(periods.filter(isTemporary))) {
      if (seen.includes(period)) continue;
      seen.push(period);
      if (best && rankOf(period) > rankOf(fall?.to ?? best)) fall = { from: best, to: period };
      if (!isTemporary(period) && (!best || rankOf(period) < rankOf(best))) best = period;
    }
  }
  return fall;
}

export function trendChecks(weather: PlaceWeather): Check[] {
  const checks: Check[] = [];
  const fall = deepestFall(weather);
  const showing = fall ? weather.evidence.filter(({ conditions }) => conditions === fall.to) : [];
  const evidence =
    showing.find(({ fromMs, untilMs }) => fromMs === undefined && untilMs === undefined) ?? showing[0];
  if (fall && evidence) {
    checks.push({
      item: "taf-trend",
      status: "caution",
      text: () =>
        `A fall from ${categoryAtBest(fall.from)} to ${categoryAtBest(fall.to)} is${evidenceText(evidence)}`,
      receipt: () => evidenceReceipt(evidence, "The flight category falls within an hour of your time."),
    });
  }
  const problem = weather.sources.problems.tafs;
  if (problem) {
    return checks.concat({
      item: "taf-trend",
      status: "unknown",
      text: () => `Trend not known: TAFs ${problem}`,
      receipt: () => ({
        source: "TAF",
        note: "A TAF can count against a flight at any time that it covers.",
      }),
    });
  }
  const steady = !fall && weather.evidence.find(({ report, current }) => current && report.source === "TAF");
  if (!steady) return checks;
  return [
    {
      item: "taf-trend",
      status: "pass",
      text: () => "No fall in flight category is forecast within an hour",
      receipt: () => evidenceReceipt(steady),
    },
  ];
}
