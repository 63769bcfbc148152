import * as v from "valibot";
import { failedFeed, SAMPLE_HEADER, type Feed, type FeedFailure } from "@/engine/core/feed";
import { feedOf } from "@/schemas/replies/feed";
import { apiUrl, connection } from "./connection";

export const TIMEOUT_MS = 10_000;

/** One thing to ask the backend. Its path is also its name in the cache. */
export interface FeedQuery<T> {
  path: string;
  schema: v.GenericSchema<unknown, T>;
  refreshMs: number;
  /** For a reply made of several feeds: keeps the earlier copy of each part that has failed since. */
  keepParts?: (latest: T, earlier: T) => T;
  /** The feeds inside such a reply, so that a failed one is soon asked for again. */
  partsOf?: (data: T) => Feed<unknown>[];
}

export type Answer = { status: number; body: unknown } | { failure: FeedFailure };

/** The one way to the backend. It never throws. */
export async function callBackend(path: string, init?: RequestInit): Promise<Answer> {
  const url = apiUrl(path);
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: deadline.signal });
    const body: unknown = response.status === 204 ? null : await response.json();
    // The user chose another source meanwhile, and this answer belongs to the old one.
    if (url !== apiUrl(path)) return { failure: "unavailable" };
    if (response.ok) noteSource(response.headers.get(SAMPLE_HEADER));
    return { status: response.status, body };
  } catch (error) {
    if (deadline.signal.aborted) return { failure: "timeout" };
    return { failure: (error as Error).name === "SyntaxError" ? "unavailable" : "offline" };
  } finally {
    clearTimeout(timer);
  }
}

function noteSource(sampleHeader: string | null): void {
  const sampleClockOffsetMs = sampleHeader === null ? null : Number(sampleHeader) || 0;
  if (sampleClockOffsetMs !== connection.getState().sampleClockOffsetMs)
    connection.setState({ sampleClockOffsetMs });
}

export function checkFeed<T>(query: FeedQuery<T>, value: unknown): Feed<T> | undefined {
  const checked = v.safeParse(feedOf(query.schema), value, { abortEarly: true });
  return checked.success ? checked.output : undefined;
}

export async function fetchFeed<T>(query: FeedQuery<T>): Promise<Feed<T>> {
  const answer = await callBackend(query.path);
  if ("failure" in answer) return failedFeed(answer.failure);
  return checkFeed(query, answer.body) ?? failedFeed("unavailable");
}
