import * as v from "valibot";
import type { Atis } from "@/engine/core/aviation";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { FeedError, requireFresh, type Backend } from "@/server/backend";
import { instantMs, LIVE_REPLY, orNull } from "./wire";

/** A broadcast is renewed with each hourly observation. */
const FROZEN_AFTER_MS = 3 * HOUR_MS;
const KINDS = { combined: "combined", arr: "arrival", dep: "departure" } as const;

const broadcast = v.object({
  type: v.picklist(["combined", "arr", "dep"]),
  code: v.string(),
  datis: v.pipe(v.string(), v.nonEmpty()),
  updatedAt: orNull(instantMs),
});
const reply = v.union([v.pipe(v.array(broadcast), v.nonEmpty()), v.object({ error: v.string() })]);

export async function loadDatis(backend: Backend, icao: string): Promise<Atis[]> {
  const noService = new FeedError("not-covered", "the airport has no D-ATIS");
  const body = await backend
    .ask("datis", `/${icao}`, { ...LIVE_REPLY, maxBytes: 100_000 })
    .catch((error: unknown) => {
      throw error instanceof FeedError && error.status === 404 ? noService : error;
    });
  const broadcasts = v.parse(reply, JSON.parse(body.toString()));
  if ("error" in broadcasts) throw noService;
  return broadcasts.map(({ type, code, datis, updatedAt }) => {
    if (updatedAt !== null) requireFresh(updatedAt, FROZEN_AFTER_MS, backend.nowMs());
    return {
      kind: KINDS[type],
      letter: code,
      text: datis,
      issuedAt: updatedAt === null ? null : toIso(updatedAt),
    };
  });
}
