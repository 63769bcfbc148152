import type { Receipt } from "@/engine/core/assessment";
import type { Metar } from "@/engine/core/reports";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import type { Evidence } from "@/engine/decision/evidence/evidence";
import { guidanceAround } from "@/engine/decision/evidence/forecasts";
import { isClose, OBSERVED_AHEAD_MS, tempHigherUpC } from "@/engine/decision/evidence/observations";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText } from "@/engine/decision/evidence/receipts";
import { againstMaximum, shortText, textBeside } from "@/engine/decision/limits";
import { densityAltitude, STANDARD_INHG } from "@/engine/performance/densityAltitude";

interface Temperature {
  tempC: number;
  /** The best that it can give. */
  atBest: "pass" | "caution" | "unknown";
  words: () => string;
  receipt: (note: string) => Receipt;
}

const metarOf = ({ report, conditions }: Evidence): Metar | null =>
  report.source === "METAR" ? (conditions as Metar) : null;

function temperaturesAt(weather: PlaceWeather, typedC: number | undefined): Temperature[] {
  const { sources, site, timeMs } = weather;
  const found: Temperature[] = [];
  if (typedC !== undefined) {
    const receipt = (note: string): Receipt => ({ source: "Your temperature", note });
    found.push({ tempC: typedC, atBest: "pass", words: () => " at your temperature", receipt });
  }
  for (const observation of weather.aheadMs <= OBSERVED_AHEAD_MS ? weather.observations : []) {
    const reportedC = metarOf(observation)?.tempC ?? null;
    if (reportedC === null) continue;
    found.push({
      tempC: tempHigherUpC(reportedC, -(observation.lender?.heightFt ?? 0)),
      atBest: !observation.current ? "unknown" : isClose(observation.lender) ? "pass" : "caution",
      words: () =>
        observation.lender ? ` from the temperature${evidenceText(observation)}` : evidenceText(observation),
      receipt: (note) => evidenceReceipt(observation, note),
    });
  }
  if (weather.aheadMs <= OBSERVED_AHEAD_MS) return found;
  for (const { tempC } of guidanceAround(sources, site, timeMs)) {
    if (tempC === null) continue;
    found.push({
      tempC,
      atBest: sources.guidanceFresh ? "pass" : "unknown",
      words: () => " in model guidance",
      receipt: (note) => ({
        source: "NBM guidance",
        stationId: site.stationId,
        reportedAt: sources.guidance?.runAt,
        note,
      }),
    });
  }
  return found;
}

export function densityChecks(
  weather: PlaceWeather,
  limit: number | undefined,
  typedC: number | undefined,
): Check[] {
  if (limit === undefined) return [];
  const { elevationFt } = weather.site;
  const unknown: Check = {
    item: "density-altitude",
    status: "unknown",
    limit,
    unit: "ft",
    remedy: elevationFt === null ? undefined : "enter-temperature",
    text: () =>
      `Density altitude not known: no ${elevationFt === null ? "field elevation" : "temperature for this time"}`,
    receipt: () => ({
      source: "Your limit",
      note: "It takes an observed temperature within an hour of the flight, and later NBM guidance or one that you type.",
    }),
  };
  const temperatures = temperaturesAt(weather, typedC).sort((a, b) => b.tempC - a.tempC);
  const warmest = temperatures[0];
  if (!warmest || elevationFt === null) return [unknown];

  const reportedInHg = weather.observations.map((each) => metarOf(each)?.altimeterInHg).find(Boolean);
  const altimeterInHg = reportedInHg ?? STANDARD_INHG;
  const { densityAltitudeFt, pressureAltitudeFt } = densityAltitude({
    elevationFt,
    altimeterInHg,
    tempC: warmest.tempC,
  });
  const standing = againstMaximum(densityAltitudeFt, limit);
  const clears = temperatures.some(({ atBest }) => atBest === "pass");
  const measured: Check = {
    item: "density-altitude",
    status: standing === "pass" && !clears ? "caution" : standing,
    value: densityAltitudeFt,
    limit,
    unit: "ft",
    text: () =>
      `Density altitude ${textBeside(densityAltitudeFt, limit)} ft${warmest.words()}, your limit is ${shortText(limit)}`,
    receipt: () =>
      warmest.receipt(
        `${shortText(warmest.tempC, 1)} °C and ${altimeterInHg.toFixed(2)} inHg${reportedInHg ? "" : " (assumed)"} at ${numberText(elevationFt)} ft, a pressure altitude of ${numberText(pressureAltitudeFt)} ft.`,
      ),
  };
  if (temperatures.some(({ atBest }) => atBest !== "unknown")) return [measured];
  return standing === "pass" ? [unknown] : [measured, unknown];
}
