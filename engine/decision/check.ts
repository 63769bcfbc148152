import type { Finding, FindingItem, FindingStatus, Judged, Receipt, Remedy } from "@/engine/core/assessment";

/** A finding whose words are written only if somebody reads them: advice judges a trip hundreds of times. */
export interface Check {
  item: FindingItem;
  status: FindingStatus;
  text: () => string;
  receipt?: () => Receipt;
  /** When it differs from the time of its takeoff, landing or leg. */
  timeMs?: number;
  value?: number | null;
  limit?: number | null;
  unit?: Finding["unit"];
  remedy?: Remedy;
  /** Another cruise altitude might lift it. */
  byHeight?: boolean;
}

/** Also the order in which findings are listed, highest first. */
export const SEVERITY: Record<FindingStatus, number> = { pass: 0, unknown: 1, caution: 2, fail: 3 };

export function verdictOf(checks: readonly { status: FindingStatus }[]): Judged {
  let worst = SEVERITY.pass;
  let complete = true;
  for (const { status } of checks) {
    worst = Math.max(worst, SEVERITY[status]);
    if (status === "unknown") complete = false;
  }
  return {
    verdict: worst === SEVERITY.fail ? "no-go" : worst === SEVERITY.pass ? "go" : "caution",
    complete,
  };
}

/** The first of the most severe; null when all pass. */
export function mainCheck(checks: readonly Check[]): Check | null {
  let main: Check | null = null;
  for (const check of checks) if (SEVERITY[check.status] > SEVERITY[main?.status ?? "pass"]) main = check;
  return main;
}
