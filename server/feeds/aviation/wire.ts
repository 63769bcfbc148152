import * as v from "valibot";
import { MINUTE_MS } from "@/engine/core/time";
import { badReply, type AskOptions } from "@/server/backend";

/** For a reply made on request: an old date means that a cache in between has stuck. */
export const LIVE_REPLY: AskOptions = { freshness: { header: "Date", maxAgeMs: 30 * MINUTE_MS } };

/** The providers send figures as numbers or as text, by turns. */
export const figure = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.nonEmpty(), v.transform(Number))]),
  v.finite(),
);

/** From epoch seconds or ISO text. */
export const instantMs = v.pipe(
  v.union([
    v.pipe(
      v.number(),
      v.transform((seconds) => seconds * 1000),
    ),
    v.pipe(v.string(), v.regex(/^\d{4}-/), v.transform(Date.parse)),
  ]),
  v.check((timeMs) => !Number.isNaN(new Date(timeMs).getTime())),
);

/** Null for whatever stands for "no value": absence, null, "" or a placeholder. */
export function orNull<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T | null> {
  return v.fallback(v.nullable(schema), null);
}

export const label = orNull(v.pipe(v.string(), v.trim(), v.nonEmpty()));

/** The records of a JSON reply, where an empty body is the provider's way to say "none". */
export function jsonRecords(body: Buffer): unknown[] {
  return body.length === 0 ? [] : v.parse(v.array(v.unknown()), JSON.parse(body.toString()));
}

/** For a list that is never empty in truth. A few odd records are usual; many mean a new format. */
export function requireMostRead(readCount: number, recordCount: number): void {
  if (recordCount === 0) throw badReply("an empty list");
  if (readCount < recordCount / 2) throw badReply("in an unknown shape");
}

export function indexBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const index = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!index.get(key)?.push(item)) index.set(key, [item]);
  }
  return index;
}
