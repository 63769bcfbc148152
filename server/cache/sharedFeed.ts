import { LRUCache } from "lru-cache";
import { failedFeed, keepLastGood, type Feed } from "@/engine/core/feed";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import { FeedError, type Backend, type FeedHealth } from "@/server/backend";

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
/** Under the app's 10 s, so that one slow provider does not take the others down with it. */
const LONGEST_WAIT_MS = 6_000;

interface FeedOptions<T> {
  name: string;
  refreshMs: number;
  /** Throws unless the reply is whole and current. */
  load: (lastGood: T | null) => Promise<T>;
}

export type SharedFeed<T> = (longestWaitMs?: number) => Promise<Feed<T>>;

const CAUSES: Record<string, string> = {
  TimeoutError: "no answer in time",
  SyntaxError: "the reply is not whole JSON",
  ValiError: "the reply is in an unknown shape",
};

/** A network failure carries a code, such as ENOTFOUND. */
function causeOf({ name, cause }: Error): string {
  return CAUSES[name] ?? (cause as NodeJS.ErrnoException | undefined)?.code ?? name;
}

function cachedLoader<T>(
  backend: Backend,
  { name, refreshMs, load }: FeedOptions<T>,
): { read: SharedFeed<T>; state: () => FeedHealth } {
  let held: Feed<T> | undefined;
  let refreshing: Promise<void> | undefined;
  let dueAtMs = -Infinity;
  let retryMs = FIRST_RETRY_MS;

  async function refresh(): Promise<void> {
    const startedAtMs = backend.nowMs();
    try {
      held = { data: await load(held?.data ?? null), fetchedAt: toIso(startedAtMs), failure: null };
      dueAtMs = startedAtMs + refreshMs;
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      const failure = error instanceof FeedError ? error.failure : "unavailable";
      // Other errors can quote a URL or a reply, and so what somebody asked about.
      const cause = error instanceof FeedError ? error.message : causeOf(error as Error);
      if (failure === "unavailable") backend.log(`${name} failed: ${cause}`);
      held = keepLastGood(failedFeed(failure), held);
      dueAtMs = backend.nowMs() + retryMs;
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    }
  }

  const read: SharedFeed<T> = async (longestWaitMs = LONGEST_WAIT_MS) => {
    const overdueMs = backend.nowMs() - dueAtMs;
    if (held && overdueMs < 0) return held;
    refreshing ??= refresh().finally(() => (refreshing = undefined));
    if (held && !held.failure && overdueMs < refreshMs) return held;
    let timer: NodeJS.Timeout | undefined;
    await Promise.race([refreshing, new Promise((resolve) => (timer = setTimeout(resolve, longestWaitMs)))]);
    clearTimeout(timer);
    return held && !refreshing ? held : keepLastGood(failedFeed("timeout"), held);
  };

  return {
    read,
    state: () => ({
      fetchedAt: held?.fetchedAt ?? null,
      failure: held?.failure ?? null,
      loading: !!refreshing,
    }),
  };
}

/**
 * One copy for all users: fetched on demand, one refresh at a time, backing off after a failure.
 * The same `Feed` object is returned until the next refresh, so replies can be cached on it.
 */
export function sharedFeed<T>(backend: Backend, options: FeedOptions<T>): SharedFeed<T> {
  const { read, state } = cachedLoader(backend, options);
  backend.health.set(options.name, state);
  return read;
}

interface KeyedOptions<T> extends Omit<FeedOptions<T>, "load"> {
  maxKeys: number;
  load: (key: string, lastGood: T | null) => Promise<T>;
}

/** A shared feed for each airport, cell or frame. Keys stay in memory and are never logged. */
export function keyedFeed<T>(
  backend: Backend,
  options: KeyedOptions<T>,
): (key: string, longestWaitMs?: number) => Promise<Feed<T>> {
  const feeds = new LRUCache<string, SharedFeed<T>>({
    max: options.maxKeys,
    memoMethod: (key) => {
      const { read, state } = cachedLoader<T>(backend, {
        ...options,
        load: (lastGood) => options.load(key, lastGood),
      });
      backend.health.set(options.name, state);
      return read;
    },
  });
  return (key, longestWaitMs) => feeds.memo(key)(longestWaitMs);
}
