import type { Feed, FeedFailure } from "@/engine/core/feed";
import { minutesSince } from "@/engine/core/time";
import { ageText, zuluText } from "@/engine/core/wording";

export const SAMPLE_LABEL = "Sample weather, not for flight";

const OLD_COPY_MIN = 90;

const CAUSES: Record<FeedFailure, string> = {
  offline: "there is no connection to the server",
  timeout: "the server took too long",
  unavailable: "the source is not answering properly",
  "not-configured": "this server is not set up for it",
  "not-covered": "the source does not cover this place",
};

/** For a feed without data. */
export function feedProblemText({ failure }: Feed<unknown>, what: string): string {
  return failure ? `Could not check ${what}: ${CAUSES[failure]}.` : `Checking ${what}…`;
}

export function isOldCopy({ failure, fetchedAt }: Feed<unknown>, nowMs: number): boolean {
  return failure !== null || (fetchedAt !== null && minutesSince(fetchedAt, nowMs) > OLD_COPY_MIN);
}

/** For a feed with data. */
export function feedAgeText(feed: Feed<unknown>, nowMs: number): string {
  if (feed.fetchedAt === null) return "";
  const fetchedAtMs = Date.parse(feed.fetchedAt);
  const when = `${zuluText(fetchedAtMs)}, ${ageText(fetchedAtMs, nowMs)}`;
  if (!isOldCopy(feed, nowMs)) return `Updated ${when}`;
  const lead = feed.failure === "offline" ? "Offline. " : feed.failure ? "Could not update. " : "";
  return `${lead}Cached copy from ${when}`;
}
