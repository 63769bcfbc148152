import type { Feed } from "@/engine/core/feed";
import { toIso } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";

/** When a model runs, and when a run is worth asking for. */
export interface RunSchedule {
  everyMs: number;
  postedAfterMs: number;
  tooOldMs: number;
}

/** Fills a path's `{date}`, `{hour}` and any other named parts. */
export function runPath(pattern: string, runAtMs: number, parts: Record<string, string>): string {
  const run = toIso(runAtMs);
  const all: Record<string, string> = {
    date: run.slice(0, 10).replaceAll("-", ""),
    hour: run.slice(11, 13),
    ...parts,
  };
  return pattern.replace(/\{(\w+)\}/g, (written, name: string) => all[name] ?? written);
}

/** NOMADS answers for a run that is not posted yet with 403, 404 or a web page. */
export async function askForRun(backend: Backend, ...request: Parameters<Backend["ask"]>): Promise<Buffer> {
  const body = await backend.ask(...request);
  if (/^\s*</.test(body.toString("latin1", 0, 64))) {
    throw new FeedError("unavailable", `${request[0]} sent a web page`, 404);
  }
  return body;
}

const isUnposted = (error: unknown): boolean =>
  error instanceof FeedError && (error.status === 403 || error.status === 404);

/** Steps back from the latest run that is due to the first that is posted. One already held is not read again. */
export async function newestRun<Run extends { runAtMs: number }>(
  { everyMs, postedAfterMs, tooOldMs }: RunSchedule,
  nowMs: number,
  held: Run | null,
  load: (runAtMs: number) => Promise<Run>,
): Promise<Run> {
  for (let runAtMs = Math.floor((nowMs - postedAfterMs) / everyMs) * everyMs; ; runAtMs -= everyMs) {
    if (held?.runAtMs === runAtMs) return held;
    try {
      return await load(runAtMs);
    } catch (error) {
      if (!isUnposted(error) || nowMs - (runAtMs - everyMs) >= tooOldMs) throw error;
    }
  }
}

/** One reply from several feeds: whatever data they hold, the oldest time, and the first failure. */
export function combineFeeds<Part, Whole>(
  feeds: Feed<Part>[],
  combine: (parts: Part[]) => Whole | null,
): Feed<Whole> {
  const parts = feeds.flatMap(({ data }) => (data === null ? [] : [data]));
  const failure = feeds.find((feed) => feed.failure)?.failure ?? null;
  const data = parts.length > 0 ? combine(parts) : null;
  if (data === null) return { data, fetchedAt: null, failure: failure ?? "unavailable" };
  return { data, fetchedAt: feeds.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()[0]!, failure };
}

/**
 * How long a reply with other things to say waits for a run that is still downloading. The sample's
 * runs take a moment and not a minute, so they get the usual wait.
 */
export function briefWaitMs(backend: Backend): number | undefined {
  return backend.sample ? undefined : 1000;
}
