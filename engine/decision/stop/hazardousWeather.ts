import type { Check } from "@/engine/decision/check";
import { isObservation, type Evidence } from "@/engine/decision/evidence/evidence";
import { phenomenonIn, type Phenomenon } from "@/engine/decision/evidence/phenomena";
import { gapIn, type PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText, guidanceStepOf } from "@/engine/decision/evidence/receipts";
import { worstEvidence } from "./worstEvidence";

/** The chance at which a TAF would carry a PROB group. */
const THUNDER_PERCENT = 30;

function hazardIn(evidence: Evidence): Phenomenon | null {
  const chance = guidanceStepOf(evidence)?.thunderPercent ?? 0;
  if (chance >= THUNDER_PERCENT) return { standing: "caution", name: `${chance}% chance of thunder` };
  return evidence.only ? null : phenomenonIn(evidence.conditions);
}

/** What keeps "no hazardous weather" from being known, when the other items have their evidence. */
function doubtAbout({ evidence, observations, sources }: PlaceWeather): Check | null {
  const garbled = evidence.find(({ report, current }) => current && report.unreadGroups.length > 0);
  if (garbled) {
    const { source, stationId, unreadGroups } = garbled.report;
    return {
      item: "weather",
      status: "unknown",
      text: () =>
        `Part of the ${garbled.lender ? `${stationId} ` : ""}${source} could not be read: ${unreadGroups.slice(0, 4).join(" ")}`,
      receipt: () => evidenceReceipt(garbled, "Read the report yourself: an unread group may name a hazard."),
    };
  }
  const problem = sources.problems.metars;
  if (!problem || observations.some(({ current, report }) => current && report.source !== "METAR"))
    return null;
  return {
    item: "weather",
    status: "unknown",
    remedy: "enter-observation",
    text: () => `Present weather not known: observations ${problem}`,
    receipt: () => ({ source: "METAR", note: "A feed that failed is not a feed with nothing to report." }),
  };
}

export function weatherChecks(weather: PlaceWeather): Check[] {
  const checks: Check[] = [];
  const worst = worstEvidence(weather.evidence, (evidence) => {
    const hazard = hazardIn(evidence);
    return (
      hazard && { standing: hazard.standing, badness: hazard.standing === "fail" ? 1 : 0, name: hazard.name }
    );
  });
  if (worst) {
    checks.push({
      item: "weather",
      status: worst.status,
      text: () => `${worst.rating.name}${evidenceText(worst.evidence) || " reported"}`,
      receipt: () => evidenceReceipt(worst.evidence),
    });
  }
  const doubt = doubtAbout(weather);
  if (doubt) checks.push(doubt);
  const basis = weather.evidence.find(({ current, canFail }) => current && canFail);
  if (checks.length > 0 || !basis || (gapIn(weather, "visibility")?.kind ?? "distant") !== "distant")
    return checks;
  return [
    {
      item: "weather",
      status: "pass",
      text: () =>
        basis.report.source === "Your observation"
          ? "Thunderstorms, freezing precipitation and wind shear are left to your own observation"
          : `No thunderstorm, freezing precipitation or wind shear ${isObservation(basis) ? "reported" : "forecast"}`,
      receipt: () => evidenceReceipt(basis),
    },
  ];
}
