import type { FindingItem, Receipt } from "@/engine/core/assessment";
import type { ReportElement } from "@/engine/core/reports";
import { DAY_MS } from "@/engine/core/time";
import { ageText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { hasFreshMetar } from "@/engine/decision/evidence/observations";
import { gapIn, type Gap, type PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, neighbourText } from "@/engine/decision/evidence/receipts";

function observationCause({ site, sources }: PlaceWeather): string {
  const { metar, observedMs } = site;
  if (sources.problems.metars) return `observations ${sources.problems.metars}`;
  if (!metar) return "no current observation within 30 NM";
  if (hasFreshMetar(site, sources.nowMs)) return "the observation leaves it out";
  return observedMs < sources.nowMs
    ? `the last observation was ${ageText(observedMs, sources.nowMs)}`
    : "the observation's time cannot be trusted";
}

function causeOf(gap: Gap, weather: PlaceWeather): string {
  if (gap.kind === "no-observation") return observationCause(weather);
  if (gap.kind === "outlook") return "with no TAF here, over 6 hours ahead is only an outlook";
  if (weather.sources.problems.tafs) return `TAFs ${weather.sources.problems.tafs}`;
  if (weather.forecasts.covered) return "no current forecast gives it";
  return weather.site.tafs.length > 0 && weather.aheadMs > DAY_MS
    ? "a TAF will cover this time about a day before"
    : "no forecast covers this time";
}

function gapReceipt(gap: Gap, { site, evidence }: PlaceWeather): Receipt {
  if (gap.kind === "no-observation") {
    return {
      source: "METAR",
      raw: site.metar?.raw,
      stationId: site.metar?.stationId,
      reportedAt: site.metar?.observedAt ?? undefined,
      note: "An observation at most 90 minutes old is needed within an hour of the flight, and beside any forecast that is not the airport's own TAF.",
    };
  }
  const note =
    "More than an hour ahead, it takes the airport's own TAF, or guidance or a nearby TAF up to 6 hours.";
  const outlook = gap.kind === "outlook" && evidence.find(({ current }) => current);
  return outlook ? evidenceReceipt(outlook, note) : { source: "TAF", raw: site.tafs[0]?.raw, note };
}

/** A value that counts against the flight always stands. One that passes stands only on the evidence required. */
export function withEvidenceRequired(
  measured: Check | null,
  weather: PlaceWeather,
  of: { item: FindingItem; element: ReportElement; name: string; limit: number; unit: Check["unit"] },
): Check[] {
  const { item, limit, unit } = of;
  const gap = gapIn(weather, of.element);
  const against = measured && measured.status !== "pass" ? [measured] : [];
  if (!gap) return measured ? [measured] : [];
  if (gap.kind !== "distant") {
    const remedy = gap.kind === "no-observation" ? "enter-observation" : undefined;
    const text = (): string => `${of.name} not known: ${causeOf(gap, weather)}`;
    return against.concat({
      item,
      status: "unknown",
      limit,
      unit,
      remedy,
      text,
      receipt: () => gapReceipt(gap, weather),
    });
  }
  if (against.length > 0) return against;
  const { observation } = gap;
  return [
    {
      item,
      status: "caution",
      value: measured?.value,
      limit,
      unit,
      remedy: "enter-observation",
      text: () => `${of.name} within limits, but observed only at ${neighbourText(observation.lender!)}`,
      receipt: () =>
        evidenceReceipt(observation, "From over 10 NM or 500 ft away, an observation is at best a caution."),
    },
  ];
}
