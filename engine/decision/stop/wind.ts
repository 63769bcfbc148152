import type { RunwayEnd } from "@/engine/core/airports";
import type { Minimums } from "@/engine/core/pilot";
import type { Conditions } from "@/engine/core/reports";
import { directionText, numberText } from "@/engine/core/wording";
import { runwayWinds, type RunwayWinds, type SurfaceWind } from "@/engine/airports/runwayWinds";
import { SEVERITY, type Check } from "@/engine/decision/check";
import { speaksOf, type Evidence } from "@/engine/decision/evidence/evidence";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText } from "@/engine/decision/evidence/receipts";
import { againstMaximum, shortText, textBeside, type Standing } from "@/engine/decision/limits";
import { oncePerPair } from "@/engine/decision/memo";
import { withEvidenceRequired } from "./gaps";
import { worstEvidence } from "./worstEvidence";

/** A strip whose heading is only estimated does not count against a surveyed runway that serves as well. */
const windsOn = oncePerPair((ends: readonly RunwayEnd[], conditions: Conditions): RunwayWinds => {
  const onAny = runwayWinds(conditions as SurfaceWind, ends);
  if (!onAny.favored?.end.headingEstimated) return onAny;
  const onSurveyed = runwayWinds(
    conditions as SurfaceWind,
    ends.filter((end) => !end.headingEstimated),
  );
  return onSurveyed.worstCrosswind.peakKt < onAny.worstCrosswind.peakKt ? onSurveyed : onAny;
});

export function worstCrosswind(
  weather: PlaceWeather,
  ends: readonly RunwayEnd[],
  limitKt: number,
): { evidence: Evidence; rating: { winds: RunwayWinds }; status: Standing } | null {
  return worstEvidence(weather.evidence, (evidence) => {
    if (!speaksOf(evidence, "wind")) return null;
    const winds = windsOn(ends, evidence.conditions);
    const { peakKt } = winds.worstCrosswind;
    return { standing: peakKt === 0 ? "pass" : againstMaximum(peakKt, limitKt), badness: peakKt, winds };
  });
}

function crosswindWords(
  { favored, worstCrosswind: { steadyKt, peakKt, basis } }: RunwayWinds,
  limitKt: number,
): string {
  if (basis === "calm") return "Wind calm";
  const amount = `${textBeside(peakKt, limitKt)} kt${peakKt > steadyKt ? " in gusts" : ""}`;
  if (!favored)
    return `Crosswind up to ${amount} ${basis === "variable" ? "in a variable wind" : "with no runway known"}`;
  return `Crosswind ${basis === "reported" ? "" : "up to "}${amount} on runway ${favored.end.id}`;
}

function crosswindNote(
  { favored, worstCrosswind: { steadyKt, peakKt, basis } }: RunwayWinds,
  wind: Conditions,
): string {
  if (basis === "calm") return "A calm wind has no crosswind.";
  if (!favored) return "With no direction or no runway to hold it against, the whole wind counts as across.";
  const gust = peakKt > steadyKt ? ` and ${shortText(peakKt, 1)} kt in gusts` : "";
  const angle =
    basis === "range"
      ? " The wind's range is taken at its worst angle."
      : basis === "estimated-heading"
        ? " The heading is estimated, so it is taken at its worst within 10°."
        : "";
  return `Wind from ${directionText(wind.windDirDeg)} true, and runway ${favored.end.id} points ${directionText(favored.end.trueHeadingDeg)} true: ${shortText(steadyKt, 1)} kt across when steady${gust}.${angle}`;
}

export function crosswindChecks(weather: PlaceWeather, ends: readonly RunwayEnd[], limit: number): Check[] {
  const worst = worstCrosswind(weather, ends, limit);
  const measured: Check | null = worst && {
    item: "crosswind",
    status: worst.status,
    value: worst.rating.winds.worstCrosswind.peakKt,
    limit,
    unit: "kt",
    text: () =>
      `${crosswindWords(worst.rating.winds, limit)}${evidenceText(worst.evidence)}, your ${worst.evidence.conditions.windKt ? "" : "crosswind "}limit is ${shortText(limit)}`,
    receipt: () =>
      evidenceReceipt(worst.evidence, crosswindNote(worst.rating.winds, worst.evidence.conditions)),
  };
  return withEvidenceRequired(measured, weather, {
    item: "crosswind",
    element: "wind",
    name: "Crosswind",
    limit,
    unit: "kt",
  });
}

/** The peak against its limit, or the spread when that is the worse of the two. */
export function gustChecks(weather: PlaceWeather, { maxGustKt, maxGustSpreadKt }: Minimums): Check[] {
  const worst = worstEvidence(weather.evidence, (evidence) => {
    if (!speaksOf(evidence, "wind")) return null;
    const steadyKt = evidence.conditions.windKt ?? 0;
    const peakKt = Math.max(steadyKt, evidence.conditions.gustKt ?? 0);
    const ofPeak = peakKt === 0 ? "pass" : againstMaximum(peakKt, maxGustKt);
    const ofSpread =
      maxGustSpreadKt === undefined || peakKt === steadyKt
        ? "pass"
        : againstMaximum(peakKt - steadyKt, maxGustSpreadKt);
    return SEVERITY[ofSpread] > SEVERITY[ofPeak]
      ? {
          standing: ofSpread,
          badness: peakKt,
          name: "Gust spread",
          value: peakKt - steadyKt,
          limit: maxGustSpreadKt!,
        }
      : {
          standing: ofPeak,
          badness: peakKt,
          name: peakKt > steadyKt ? "Gusts to" : "Peak wind",
          value: peakKt,
          limit: maxGustKt,
        };
  });
  const measured: Check | null = worst && {
    item: "gust",
    status: worst.status,
    value: worst.rating.value,
    limit: worst.rating.limit,
    unit: "kt",
    text() {
      const { name, value, limit } = worst.rating;
      return `${name} ${textBeside(value, limit)} kt${evidenceText(worst.evidence)}, your limit is ${shortText(limit)}`;
    },
    receipt() {
      const { windKt, gustKt } = worst.evidence.conditions;
      const note = gustKt
        ? `${numberText(windKt)} kt, gusting ${numberText(gustKt)}.`
        : "With no gust, the steady wind is the peak.";
      return evidenceReceipt(worst.evidence, note);
    },
  };
  return withEvidenceRequired(measured, weather, {
    item: "gust",
    element: "wind",
    name: "Peak wind",
    limit: maxGustKt,
    unit: "kt",
  });
}
