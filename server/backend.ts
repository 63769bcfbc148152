import type { Feed, FeedFailure } from "@/engine/core/feed";
import { MINUTE_MS } from "@/engine/core/time";
import { UPSTREAMS, type UpstreamName } from "./upstreams";

export type Settings = Record<string, string | undefined>;

/** A failure whose kind is passed on to the app. Any other error reads as "unavailable". */
export class FeedError extends Error {
  constructor(
    readonly failure: FeedFailure,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** `fault` goes to the log, so it must not quote the reply or the request. */
export const badReply = (fault: string): FeedError => new FeedError("unavailable", `the reply is ${fault}`);

export function requireFresh(madeAtMs: number, maxAgeMs: number, nowMs: number): void {
  if (nowMs - madeAtMs > maxAgeMs) throw badReply("frozen");
}

export interface AskOptions extends Pick<RequestInit, "method" | "body"> {
  headers?: Record<string, string>;
  maxBytes?: number;
  timeoutMs?: number;
  /** A reply whose header is older than this is frozen. One without the header passes. */
  freshness?: { header: "Last-Modified" | "Date"; maxAgeMs: number };
  /** Users choose what is asked, so it may spend only half the budget: the shared files need the rest. */
  userDriven?: boolean;
}

export interface BackendOptions {
  settings: Settings;
  /** Set when the upstreams are the stand-in: how far its clock is from the real one. */
  sample?: { clockOffsetMs: number };
  nowMs?: () => number;
  fetch?: (url: string, init: RequestInit) => Response | Promise<Response>;
  /** Takes feed names and causes only: never a position, a route or an address. */
  log?: (line: string) => void;
}

export interface FeedHealth extends Omit<Feed<unknown>, "data"> {
  loading?: boolean;
}

/** What every feed and route is built on. */
export interface Backend
  extends Required<Omit<BackendOptions, "fetch" | "sample">>, Pick<BackendOptions, "sample"> {
  /** The body of a 2xx reply, empty for a 204. Anything else throws. */
  ask(upstream: UpstreamName, path: string, options?: AskOptions): Promise<Buffer>;
  /** The state of each shared feed, by name, for the health route. */
  health: Map<string, () => FeedHealth>;
  /** Aborted at shutdown; timers and open files listen to it. */
  closed: AbortSignal;
  close(): void;
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw badReply(`over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createBackend(options: BackendOptions): Backend {
  const { settings, sample, log = console.error, fetch: send = fetch } = options;
  const nowMs = options.nowMs ?? (() => Date.now() + (sample?.clockOffsetMs ?? 0));
  const lifetime = new AbortController();
  const askedAtMs = new Map<UpstreamName, number[]>();

  function spendRequest(upstream: UpstreamName, budgetShare: number): void {
    const recent = (askedAtMs.get(upstream) ?? []).filter((timeMs) => nowMs() - timeMs < MINUTE_MS);
    if (recent.length >= budgetShare * UPSTREAMS[upstream].requestsPerMinute) {
      throw new FeedError("unavailable", `${upstream}: request budget spent`);
    }
    askedAtMs.set(upstream, [...recent, nowMs()]);
  }

  async function ask(upstream: UpstreamName, path: string, askOptions: AskOptions = {}): Promise<Buffer> {
    const { maxBytes = 16_000_000, timeoutMs = 20_000, headers, freshness, userDriven, ...init } = askOptions;
    const base = settings[UPSTREAMS[upstream].setting] || UPSTREAMS[upstream].url;
    if (!base) throw new FeedError("not-configured", `${UPSTREAMS[upstream].setting} is not set`);
    spendRequest(upstream, userDriven ? 0.5 : 1);
    const response = await send(base.replace(/\/$/, "") + path, {
      ...init,
      headers: { "User-Agent": `ga-weather (${settings.CONTACT ?? "no contact set"})`, ...headers },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new FeedError("unavailable", `${upstream} answered ${response.status}`, response.status);
    }
    const body = await readBody(response, maxBytes);
    if (body.length === 0 && response.status === 200 && init.method !== "HEAD") throw badReply("empty");
    if (freshness)
      requireFresh(Date.parse(response.headers.get(freshness.header) ?? ""), freshness.maxAgeMs, nowMs());
    return body;
  }

  return {
    settings,
    sample,
    nowMs,
    log,
    ask,
    health: new Map(),
    closed: lifetime.signal,
    close: () => lifetime.abort(),
  };
}
