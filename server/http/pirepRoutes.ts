import { Hono } from "hono";
import { rateLimiter } from "hono-rate-limiter";

import { LRUCache } from "lru-cache";
import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import type { PirepFiling } from "@/engine/weather/pirepEncoding";
import { pirepFilingRules } from "@/schemas/forms/pirep";
import type { Backend } from "@/server/backend";
import { fileWithFlightService, type FilingResult } from "@/server/feeds/flightService";
import { callerKey } from "./limits";

const FILINGS_PER_CLIENT = { limit: 10, windowMs: 15 * MINUTE_MS };

type Filing = { Variables: { filing: PirepFiling } };

/** POST /pireps. A report sent again, after a lost reply or from a second tab, gets its first outcome. */
export function pirepRoutes(backend: Backend): Hono {
  // Only ids and outcomes are kept, and only in memory.
  const results = new LRUCache<string, Promise<FilingResult>>({ max: 20_000, ttl: DAY_MS });

  const filing = new Hono<Filing>().post(
    "/pireps",
    async (context, next) => {
      try {
        context.set(
          "filing",
          await pirepFilingRules.validate(await context.req.json(), { stripUnknown: true }),
        );
      } catch {
        return context.json({ error: "This is not a complete pilot report." }, 400);
      }
      if (context.var.filing.sample === Boolean(backend.sample)) return next();
      return context.json({ error: "Sample and live reports never cross." }, 409);
    },
    rateLimiter<Filing>({
      ...FILINGS_PER_CLIENT,
      skipFailedRequests: true,
      skip: (context) => results.has(context.var.filing.id),
      keyGenerator: callerKey(backend),
      message: { error: "Too many reports. Try again later." },
    }),
    async (context) => {
      const { id } = context.var.filing;
      if (!results.has(id)) results.set(id, fileWithFlightService(backend, context.var.filing));
      const outcome = await results.get(id);
      if (outcome !== "later") return context.json({ outcome });
      results.delete(id);
      return context.json({ error: "Flight Service cannot be reached." }, 503);
    },
  );
  return new Hono().route("/", filing);
}
