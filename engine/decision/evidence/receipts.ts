import type { Receipt } from "@/engine/core/assessment";
import type { GuidanceStep } from "@/engine/core/models";
import type { Conditions, TafPeriod } from "@/engine/core/reports";
import { toIso } from "@/engine/core/time";
import { directionText, numberText, zuluText } from "@/engine/core/wording";
import { shortText } from "@/engine/decision/limits";
import { isObservation, type Evidence } from "./evidence";
import type { GuidedConditions } from "./forecasts";
import type { Neighbour } from "./stations";

const periodOf = ({ report, conditions }: Evidence): TafPeriod | null =>
  report.source === "TAF" ? (conditions as TafPeriod) : null;

export const guidanceStepOf = ({ report, conditions }: Evidence): GuidanceStep | null =>
  report.source === "NBM guidance" ? (conditions as GuidedConditions).step : null;

export function neighbourText({ station, distanceNm, heightFt }: Neighbour): string {
  const height =
    heightFt === null || Math.abs(heightFt) < 1
      ? ""
      : ` and ${numberText(Math.abs(heightFt))} ft ${heightFt > 0 ? "higher" : "lower"}`;
  return `${station.stationId} (${numberText(distanceNm)} NM away${height})`;
}

function forecastWords(evidence: Evidence, { kind, probabilityPercent }: TafPeriod): string {
  const { fromMs, untilMs } = evidence;
  const how =
    kind === "PROB"
      ? `possible (${probabilityPercent ?? 30}%)`
      : kind === "TEMPO" || kind === "INTER"
        ? "forecast at times"
        : "forecast";
  if (fromMs !== undefined) return ` ${how} from ${zuluText(fromMs)}`;
  return untilMs === undefined ? ` ${how}` : ` ${how} until ${zuluText(untilMs)}`;
}

/** Follows a value: " forecast at times", " at KAMW (18 NM away)". Empty for the field's own current report. */
export function evidenceText(evidence: Evidence): string {
  const { report, lender, canFail, current } = evidence;
  const period = periodOf(evidence);
  const step = guidanceStepOf(evidence);
  const where = lender ? ` at ${neighbourText(lender)}` : "";
  if (period) return forecastWords(evidence, period) + where;
  if (step) return ` in model guidance for ${zuluText(step.timeMs)}`;
  const when = current && canFail ? "" : ` as of ${zuluText(report.reportedMs)}`;
  return (report.source === "METAR" ? where : " by your observation") + when;
}

/** Stands in for the raw text of a report that has none. */
function figuresText({ windDirDeg, windKt, gustKt, visibilitySm, ceilingFt, missing }: Conditions): string {
  const direction = windDirDeg === null ? "variable" : directionText(windDirDeg);
  const wind = windKt
    ? `${direction} ${numberText(windKt)} kt${gustKt ? ` gusting ${numberText(gustKt)}` : ""}`
    : "calm";
  return [
    windKt !== null && `wind ${wind}`,
    visibilitySm !== null && `visibility ${shortText(visibilitySm)} SM`,
    !missing.includes("sky") && (ceilingFt === null ? "no ceiling" : `ceiling ${numberText(ceilingFt)} ft`),
  ]
    .filter(Boolean)
    .join(", ");
}

function weightNote(evidence: Evidence): string | false {
  const period = periodOf(evidence);
  if (isObservation(evidence)) {
    if (!evidence.current) return "Over 90 minutes old: it can count against the flight, but never clear it.";
    return (
      !evidence.canFail &&
      "More than an hour ahead the forecast decides, and an observation is at most a caution."
    );
  }
  if (!period) return "Model guidance, not a forecaster's TAF.";
  if (evidence.canFail) return `From the group ${period.raw}.`;
  const aside = evidence.fromMs !== undefined || evidence.untilMs !== undefined;
  return `From the group ${period.raw}. ${aside ? "Within an hour of your time" : "As a chance"} it is at most a caution.`;
}

export function evidenceReceipt(evidence: Evidence, note?: string): Receipt {
  const { report, conditions, lender } = evidence;
  const kind = periodOf(evidence)?.kind ?? "BASE";
  return {
    source: kind === "BASE" ? report.source : `TAF ${kind}`,
    raw: report.raw || figuresText(conditions),
    stationId: report.stationId,
    distanceNm: lender?.distanceNm,
    heightDifferenceFt: lender?.heightFt ?? undefined,
    reportedAt: Number.isNaN(report.reportedMs) ? undefined : toIso(report.reportedMs),
    note: [note, weightNote(evidence)].filter(Boolean).join(" ") || undefined,
  };
}
