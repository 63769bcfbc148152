import type { TripQuestion } from "@/engine/core/assessment";
import { IMSAFE_ITEMS, type ImsafeCheck } from "@/engine/core/pilot";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { durationText } from "@/engine/core/wording";
import type { Check } from "./check";
import { isFresh } from "./freshness";

const IMSAFE_LIFE_MS = 12 * HOUR_MS;
const LATE_GRACE_MS = 15 * MINUTE_MS;

export function isImsafeCurrent({ createdAt }: ImsafeCheck, nowMs: number): boolean {
  return isFresh(createdAt, nowMs, IMSAFE_LIFE_MS);
}

function imsafeCheck({ imsafe, nowMs }: TripQuestion): Check {
  const receipt: Check["receipt"] = () => ({
    source: "IMSAFE",
    reportedAt: imsafe?.createdAt,
    note: imsafe?.notes || "Any yes is a No-Go. Answers hold for 12 hours.",
  });
  const open = (text: string): Check => ({
    item: "imsafe",
    status: "unknown",
    remedy: "answer-imsafe",
    text: () => text,
    receipt,
  });
  if (!imsafe) return open("IMSAFE is not answered");
  if (!isImsafeCurrent(imsafe, nowMs)) return open("IMSAFE was not answered in the last 12 hours");
  const yeses = IMSAFE_ITEMS.filter((item) => imsafe.items[item] === true);
  if (yeses.length > 0) {
    const text = (): string => `IMSAFE: you answered yes to ${yeses.join(", ")}`;
    return { item: "imsafe", status: "fail", remedy: "answer-imsafe", text, receipt };
  }
  const blanks = IMSAFE_ITEMS.filter((item) => imsafe.items[item] !== false);
  if (blanks.length > 0) return open(`IMSAFE is not answered for ${blanks.join(", ")}`);
  return { item: "imsafe", status: "pass", text: () => "IMSAFE: no to all six", receipt };
}

function departureProblem({ trip, nowMs }: TripQuestion): string | null {
  const lateMs = nowMs - Date.parse(trip.departureTime);
  if (Number.isNaN(lateMs)) return "The departure time cannot be read";
  return lateMs > LATE_GRACE_MS ? `The departure time passed ${durationText(lateMs / MINUTE_MS)} ago` : null;
}

/** What holds for the whole trip: the pilot, and a plan that can still be flown. */
export function readinessChecks(question: TripQuestion): Check[] {
  const checks = [imsafeCheck(question)];
  const problem = departureProblem(question);
  if (problem) {
    checks.push({
      item: "departure-time",
      status: "unknown",
      remedy: "choose-time",
      text: () => problem,
      receipt: () => ({ source: "Your plan", note: "Only a departure that is still ahead can be a Go." }),
    });
  }
  if (question.trip.waypoints.length === 0) {
    checks.push({ item: "runway", status: "unknown", text: () => "The trip has no airport yet" });
  }
  return checks;
}
