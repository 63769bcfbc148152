import type { HttpBindings } from "@hono/node-server";
import type { Context, MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { MINUTE_MS } from "@/engine/core/time";
import type { Backend, Settings } from "@/server/backend";

export const MAX_BODY_BYTES = 16_384;
export const MAX_IDS = 500;
/** The lower 48 with a margin take about 300. */
export const MAX_CELLS = 600;
export const MAX_PIREP_RADIUS_NM = 1_000;
const DEFAULT_REQUESTS_PER_MINUTE = 1_200;

/** All that a sample backend takes from the operator's settings. */
export function limitSettings({ TRUSTED_PROXIES, REQUESTS_PER_MINUTE }: Settings): Settings {
  return { TRUSTED_PROXIES, REQUESTS_PER_MINUTE };
}

export function wholeNumberSetting(settings: Settings, name: string, usual: number): number {
  const text = settings[name]?.trim();
  if (text && !/^\d+$/.test(text)) throw new Error(`${name} must be a whole number, not "${text}".`);
  return text ? Number(text) : usual;
}

/** One subscriber has a whole IPv6 /64 to choose addresses from. */
function networkOf(address: string): string {
  if (address.includes(".")) return address;
  const [head = [], tail = []] = address.split("::").map((half) => half.split(":").filter(Boolean));
  return [...head, ...Array<string>(Math.max(0, 8 - head.length - tail.length)).fill("0"), ...tail]
    .slice(0, 4)
    .join(":");
}

/** Names the caller, for rate limits only. Each trusted proxy adds one address to X-Forwarded-For. */
export function callerKey(backend: Backend): (context: Context) => string {
  const proxyCount = wholeNumberSetting(backend.settings, "TRUSTED_PROXIES", 0);
  return (context) => {
    const forwarded =
      proxyCount > 0 ? context.req.header("X-Forwarded-For")?.split(",").at(-proxyCount) : undefined;
    const peer = (context.env as HttpBindings | undefined)?.incoming.socket.remoteAddress;
    return networkOf(forwarded?.trim() ?? peer ?? "");
  };
}

/** Callers are held in memory for two minutes at most. Calls from inside the process are not counted. */
export function limitRequests(backend: Backend, refuse: (context: Context) => Response): MiddlewareHandler {
  return rateLimiter({
    windowMs: MINUTE_MS,
    limit: wholeNumberSetting(backend.settings, "REQUESTS_PER_MINUTE", DEFAULT_REQUESTS_PER_MINUTE),
    standardHeaders: false,
    keyGenerator: callerKey(backend),
    skip: (context) => context.env === undefined,
    handler: refuse,
  });
}
