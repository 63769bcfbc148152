import type {
  Assessment,
  Finding,
  FindingItem,
  FindingStatus,
  Judged,
  Verdict,
} from "@/engine/core/assessment";

type VerdictTone = "good" | "caution" | "bad";

export const VERDICT_WORDS: Record<Verdict, string> = { go: "Go", caution: "Caution", "no-go": "No-Go" };

export const STATUS_WORDS: Record<FindingStatus, string> = {
  fail: "Fails",
  caution: "Caution",
  unknown: "Missing",
  pass: "Passes",
};

export const STATUS_TONES: Record<FindingStatus, VerdictTone> = {
  fail: "bad",
  caution: "caution",
  unknown: "caution",
  pass: "good",
};

const ITEM_NAMES: Record<FindingItem, string> = {
  ceiling: "ceiling",
  visibility: "visibility",
  crosswind: "wind",
  gust: "wind",
  "taf-trend": "forecast",
  weather: "weather",
  night: "daylight",
  runway: "runways",
  "density-altitude": "density altitude",
  notams: "NOTAMs",
  imsafe: "IMSAFE",
  advisory: "advisories",
  tfr: "TFRs",
  pirep: "PIREPs",
  "enroute-ceiling": "weather en route",
  altitude: "altitude",
  terrain: "terrain",
  "winds-aloft": "winds aloft",
  fuel: "fuel",
  "weight-balance": "weight and balance",
  alternate: "alternate",
  "departure-time": "departure time",
};

export function verdictWord({ verdict, complete }: Judged): string {
  return verdict === "caution" && !complete ? "Caution · Incomplete" : VERDICT_WORDS[verdict];
}

/** For a row whose lead has room for the verdict's one word only. */
export function incompleteText({ verdict, complete }: Judged): string | false {
  return verdict === "caution" && !complete && "Incomplete";
}

export function verdictTone({ verdict }: Judged): VerdictTone {
  return verdict === "go" ? "good" : verdict === "caution" ? "caution" : "bad";
}

export function placedText({ at, text }: Pick<Finding, "at" | "text">): string {
  return at ? `${at}: ${text}` : text;
}

/** "NOTAMs, TFRs, IMSAFE"; empty when nothing is missing. */
export function missingItemsText(findings: readonly Finding[]): string {
  return [
    ...new Set(findings.filter(({ status }) => status === "unknown").map(({ item }) => ITEM_NAMES[item])),
  ].join(", ");
}

/** The one line that explains a verdict. */
export function mainReason({ findings }: Pick<Assessment, "findings">): string {
  const worst =
    findings.find(({ status }) => status === "fail") ?? findings.find(({ status }) => status === "caution");
  if (worst) return placedText(worst);
  const missing = missingItemsText(findings);
  return missing ? `Missing: ${missing}` : "Within your minimums for the items checked";
}
