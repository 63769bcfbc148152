import type { IsoTime } from "./time";

export const FEED_FAILURES = [
  /** The backend could not be reached. */
  "offline",
  "timeout",
  /** The backend or the provider behind it gave no usable answer. */
  "unavailable",
  /** The operator has not switched this feed on. */
  "not-configured",
  /** The provider has nothing for this part of the world. */
  "not-covered",
] as const;
export type FeedFailure = (typeof FEED_FAILURES)[number];

/**
 * One source of data, from the provider to the screen. An empty list is an answer; `data: null` is
 * the lack of one. With both `data` and `failure` set, `data` is the last good copy.
 */
export interface Feed<T> {
  data: T | null;
  /** When the backend got `data` from its provider. No cache along the way renews it. */
  fetchedAt: IsoTime | null;
  failure: FeedFailure | null;
}

export function failedFeed<T>(failure: FeedFailure): Feed<T> {
  return { data: null, fetchedAt: null, failure };
}

export function mapFeed<From, To>(feed: Feed<From>, change: (data: From) => To): Feed<To> {
  return { ...feed, data: feed.data === null ? null : change(feed.data) };
}

/** A failure never removes data: the earlier copy stays, with its own time. */
export function keepLastGood<T>(latest: Feed<T>, earlier: Feed<T> | undefined): Feed<T> {
  return latest.data === null && earlier ? { ...earlier, failure: latest.failure } : latest;
}

/** On every reply that is not live weather: how far its clock is ahead of the real one, in milliseconds. */
export const SAMPLE_HEADER = "X-Sample-Clock-Offset-Ms";
