import type { Face } from "@/components/board/TileFace";
import type { Feed, FeedFailure } from "@/engine/core/feed";
import { ageText, DASH } from "@/engine/core/wording";
import { isOldCopy } from "@/utils/feedText";

const CAUSES: Record<FeedFailure, string> = {
  offline: "Offline",
  timeout: "No answer",
  unavailable: "No answer",
  "not-configured": "Not set up",
  "not-covered": "Not covered",
};

export const CHECKING: Face = {
  value: DASH,
  tone: "muted",
  lines: [],
  status: { text: "Checking…", tone: "muted" },
};

/** For a feed without data: a dash, never a zero or a word of comfort. */
export function missingFace({ failure }: Feed<unknown>): Face {
  return failure
    ? {
        value: DASH,
        tone: "muted",
        lines: ["Could not check"],
        status: { text: CAUSES[failure], tone: "caution" },
      }
    : CHECKING;
}

export function oldFace(face: Face, timeMs: number, nowMs: number): Face {
  const was = face.value !== DASH && `Was ${face.value}`;
  return {
    value: "Stale",
    tone: "caution",
    lines: [was],
    status: { text: ageText(timeMs, nowMs), tone: "caution" },
  };
}

/** A feed's reading with its age. An old copy gives up its place and its color. */
export function feedFace<T>(feed: Feed<T>, nowMs: number, read: (data: T) => Face): Face {
  if (feed.data === null || feed.fetchedAt === null) return missingFace(feed);
  const fetchedAtMs = Date.parse(feed.fetchedAt);
  const face = read(feed.data);
  if (isOldCopy(feed, nowMs)) return oldFace(face, fetchedAtMs, nowMs);
  return { status: { text: ageText(fetchedAtMs, nowMs), tone: "muted" }, ...face };
}

export const NO_AIRPORT: Face = { value: DASH, tone: "muted", lines: ["No airport is near this place"] };

/** A count of hazards. When some could not be checked it is "at least", and never 0. */
export function countFace(count: number, complete: boolean, lines: Face["lines"]): Face {
  if (complete) return { value: String(count), tone: count > 0 ? "caution" : "ink", lines };
  return {
    value: count > 0 ? `${count}+` : DASH,
    tone: "caution",
    lines: ["Not all could be checked", ...(count > 0 ? (lines ?? []) : [])],
  };
}
