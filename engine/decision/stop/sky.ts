import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { ceilingHereFt, speaksOf } from "@/engine/decision/evidence/evidence";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText } from "@/engine/decision/evidence/receipts";
import {
  ceilingStanding,
  ceilingWords,
  limitText,
  visibilityStanding,
  visibilityWords,
  type Limit,
} from "@/engine/decision/evidence/skyLimits";
import { withEvidenceRequired } from "./gaps";
import { worstEvidence } from "./worstEvidence";

const ABOVE_ANY_CLOUD_FT = 1e6;

export function ceilingChecks(weather: PlaceWeather, limit: Limit): Check[] {
  const worst = worstEvidence(weather.evidence, (evidence) => {
    const ceilingFt = ceilingHereFt(evidence);
    // A known low layer still counts when the height of another is missing.
    if (ceilingFt === null ? !speaksOf(evidence, "sky") : evidence.only?.includes("sky") === false)
      return null;
    return {
      standing: ceilingStanding(ceilingFt, limit),
      badness: -(ceilingFt ?? ABOVE_ANY_CLOUD_FT),
      ceilingFt,
    };
  });
  const measured: Check | null = worst && {
    item: "ceiling",
    status: worst.status,
    value: worst.rating.ceilingFt,
    limit: limit.value,
    unit: "ft",
    text: () =>
      `${ceilingWords(worst.rating.ceilingFt, limit)}${evidenceText(worst.evidence)}, ${limitText(limit)}`,
    receipt() {
      const { ceilingFt } = worst.evidence.conditions;
      const converted = `Reported as ${numberText(ceilingFt)} ft, and converted through sea level to this field's height.`;
      return evidenceReceipt(worst.evidence, ceilingFt === worst.rating.ceilingFt ? undefined : converted);
    },
  };
  return withEvidenceRequired(measured, weather, {
    item: "ceiling",
    element: "sky",
    name: "Ceiling",
    limit: limit.value,
    unit: "ft",
  });
}

export function visibilityChecks(weather: PlaceWeather, limit: Limit): Check[] {
  const worst = worstEvidence(weather.evidence, (evidence) => {
    const { conditions } = evidence;
    if (!speaksOf(evidence, "visibility")) return null;
    const badness = conditions.visibilityBound === "at-least" ? -100 : -(conditions.visibilitySm ?? 0);
    return { standing: visibilityStanding(conditions, limit), badness };
  });
  const measured: Check | null = worst && {
    item: "visibility",
    status: worst.status,
    value: worst.evidence.conditions.visibilitySm,
    limit: limit.value,
    unit: "SM",
    text: () =>
      `${visibilityWords(worst.evidence.conditions, limit)}${evidenceText(worst.evidence)}, ${limitText(limit)}`,
    receipt: () => evidenceReceipt(worst.evidence),
  };
  return withEvidenceRequired(measured, weather, {
    item: "visibility",
    element: "visibility",
    name: "Visibility",
    limit: limit.value,
    unit: "SM",
  });
}
