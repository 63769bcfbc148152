import type { Feed, FeedFailure } from "@/engine/core/feed";
import type { Confirmation } from "@/engine/core/pilot";
import { HOUR_MS, MINUTE_MS, type IsoTime } from "@/engine/core/time";
import { ageText } from "@/engine/core/wording";

export const HAZARD_COPY_MS = 30 * MINUTE_MS;
export const REPORT_COPY_MS = 90 * MINUTE_MS;
export const MODEL_RUN_MS = 12 * HOUR_MS;
const CONFIRMATION_MS = 6 * HOUR_MS;
/** The screen's clock ticks by the minute, and no two clocks agree exactly. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export function isFreshMs(stampMs: number, nowMs: number, lifeMs: number): boolean {
  return nowMs - stampMs <= lifeMs && stampMs - nowMs <= CLOCK_SLACK_MS;
}

export function isFresh(stamp: IsoTime | null, nowMs: number, lifeMs: number): boolean {
  return stamp !== null && isFreshMs(Date.parse(stamp), nowMs, lifeMs);
}

const FAILURE_WORDS: Record<FeedFailure, string> = {
  offline: "could not be fetched while offline",
  timeout: "did not arrive in time",
  unavailable: "could not be fetched",
  "not-configured": "are not switched on for this server",
  "not-covered": "are not published for this area",
};

/** Why a feed cannot clear anything, to follow its plural name; null when it can. */
export function feedProblem(feed: Feed<unknown> | undefined, nowMs: number, lifeMs: number): string | null {
  if (!feed) return "have not been fetched";
  if (feed.data === null) return feed.failure ? FAILURE_WORDS[feed.failure] : "are still loading";
  const fetchedMs = Date.parse(feed.fetchedAt ?? "");
  if (isFreshMs(fetchedMs, nowMs, lifeMs)) return null;
  return fetchedMs < nowMs
    ? `are out of date, fetched ${ageText(fetchedMs, nowMs)}`
    : "carry a time that disagrees with this device's clock";
}

/** A confirmation that holds for one airport, or for the leg between two points in either direction. */
export function confirmationFor(
  question: { confirmations: readonly Confirmation[]; nowMs: number },
  subject: Confirmation["subject"],
  from: string,
  to = from,
): Confirmation | undefined {
  return question.confirmations.find(
    ({ subject: confirmed, confirmedAt, idents }) =>
      confirmed === subject &&
      idents.some(
        (ident, index) =>
          ident === from && (to === from || idents[index + 1] === to || idents[index - 1] === to),
      ) &&
      isFresh(confirmedAt, question.nowMs, CONFIRMATION_MS),
  );
}
