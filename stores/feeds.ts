import { createStore } from "zustand/vanilla";
import { keepLastGood, type Feed } from "@/engine/core/feed";
import { apiUrl, connection, sourceName } from "@/services/backend/connection";
import { checkFeed, fetchFeed, type FeedQuery } from "@/services/backend/request";
import { readCached, writeCached } from "@/services/storage/feedCopies";

const MAX_HELD_FEEDS = 80;
const RETRY_MS = 10_000;

/** With neither data nor a failure, it is still being looked up. */
export const PENDING_FEED: Feed<never> = { data: null, fetchedAt: null, failure: null };

/** By the query's path, least lately changed first. */
export const heldFeeds = createStore<ReadonlyMap<string, Feed<unknown>>>(() => new Map());

const refreshing = new Map<string, Promise<unknown>>();
const askedAtMs = new Map<string, number>();

connection.subscribe((now, before) => {
  if (sourceName(now) === sourceName(before) && now.address === before.address) return;
  askedAtMs.clear();
  heldFeeds.setState(new Map(), true);
});

function held<T>(query: FeedQuery<T>): Feed<T> | undefined {
  return heldFeeds.getState().get(query.path) as Feed<T> | undefined;
}

function hold(path: string, feed: Feed<unknown>): void {
  const others = [...heldFeeds.getState()].filter(([key]) => key !== path).slice(1 - MAX_HELD_FEEDS);
  heldFeeds.setState(new Map([...others, [path, feed]]), true);
}

async function restore<T>(query: FeedQuery<T>): Promise<void> {
  if (held(query)) return;
  const source = sourceName();
  const cached = checkFeed(query, await readCached(source + query.path));
  if (cached && source === sourceName() && !held(query)) hold(query.path, { ...cached, failure: null });
}

async function refresh<T>(query: FeedQuery<T>): Promise<Feed<T>> {
  const url = apiUrl(query.path);
  const [reply] = await Promise.all([fetchFeed(query), restore(query)]);
  if (url !== apiUrl(query.path)) return refreshFeed(query);
  const earlier = held(query);
  const latest =
    query.keepParts && reply.data && earlier?.data
      ? { ...reply, data: query.keepParts(reply.data, earlier.data) }
      : keepLastGood(reply, earlier);
  askedAtMs.set(query.path, Date.now());
  hold(query.path, latest);
  if (reply.data !== null) void writeCached(sourceName() + query.path, latest);
  return latest;
}

/** Asks now. After a failure or 10 s it answers with the last good copy and that copy's time. */
export function refreshFeed<T>(query: FeedQuery<T>): Promise<Feed<T>> {
  const url = apiUrl(query.path);
  if (!refreshing.has(url))
    refreshing.set(
      url,
      refresh(query).finally(() => refreshing.delete(url)),
    );
  return refreshing.get(url) as Promise<Feed<T>>;
}

/** A feed that is not configured, or does not cover the place, will not mend by being asked again. */
function isWorthRetrying({ failure }: Feed<unknown>): boolean {
  return failure !== null && failure !== "not-configured" && failure !== "not-covered";
}

export function refreshIfDue<T>(query: FeedQuery<T>): void {
  const feed = held(query);
  const parts = feed?.data && query.partsOf ? query.partsOf(feed.data) : [];
  const failing = feed && [feed, ...parts].some(isWorthRetrying);
  const waitedMs = Math.abs(Date.now() - (askedAtMs.get(query.path) ?? 0));
  if (!feed || waitedMs >= (failing ? RETRY_MS : query.refreshMs)) void refreshFeed(query);
}
