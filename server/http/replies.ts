import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { LRUCache } from "lru-cache";
import * as v from "valibot";
import { mapFeed, SAMPLE_HEADER, type Feed } from "@/engine/core/feed";
import type { Backend } from "@/server/backend";

/** Browsers ask again every time, with the ETag. A cache in front may answer for half a minute. */
const SHARED_FOR_A_WHILE = "public, max-age=0, s-maxage=30";
const PREPARED_BYTES = 8_000_000;
const SMALLEST_PACKED_BYTES = 1_024;

/** On every reply, so that any page may call the API and can tell sample weather from live. */
export function sourceHeaders({ sample }: Backend): Record<string, string> {
  return {
    "Access-Control-Allow-Origin": "*",
    "X-Content-Type-Options": "nosniff",
    ...(sample && {
      [SAMPLE_HEADER]: String(sample.clockOffsetMs),
      "Access-Control-Expose-Headers": SAMPLE_HEADER,
    }),
  };
}

/** A failure may be over at the next request, so no cache may hold it. */
export function cachePolicy(feeds: Feed<unknown>[]): string {
  return feeds.some(({ failure }) => failure !== null) ? "no-cache" : SHARED_FOR_A_WHILE;
}

export function sendFeed(context: Context, feed: Feed<unknown>): Response {
  return context.json(feed, 200, { "Cache-Control": cachePolicy([feed]) });
}

/** Refuses with 400 and the schema's own message, which never quotes the request. */
export function checked<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (!success) throw new HTTPException(400, { message: issues[0].message });
  return output;
}

interface Prepared {
  /** Weak, so that a reply nobody asks for again does not keep an old national file in memory. */
  feed: WeakRef<Feed<unknown>>;
  etag: string;
  plain: string;
  packed: Buffer | null;
}

/**
 * For the busiest routes: each reply is decoded, serialized and compressed once for each refresh of
 * its feed. It is complete, so it must not pass through the middleware that does the same each time.
 */
export function preparedRoute<Held, Query>(
  backend: Backend,
  read: () => Promise<Feed<Held>>,
  queryOf: (context: Context) => Query,
  select: (held: Held, query: Query) => unknown,
): (context: Context) => Promise<Response> {
  const common = { ...sourceHeaders(backend), "Content-Type": "application/json", Vary: "Accept-Encoding" };
  const replies = new LRUCache<string, Prepared & { query: Query }>({
    maxSize: PREPARED_BYTES,
    sizeCalculation: ({ plain }, url) => 2 * (plain.length + url.length) + 500,
  });

  function prepare(feed: Feed<Held>, query: Query): Prepared {
    const plain = JSON.stringify(mapFeed(feed, (held) => select(held, query)));
    const etag = `W/"${createHash("sha1").update(plain).digest("base64url")}"`;
    return {
      feed: new WeakRef(feed),
      etag,
      plain,
      packed: plain.length < SMALLEST_PACKED_BYTES ? null : gzipSync(plain),
    };
  }

  return async (context) => {
    const { url } = context.req;
    let reply = replies.get(url);
    const query = reply?.query ?? queryOf(context);
    const feed = await read();
    if (reply?.feed.deref() !== feed) replies.set(url, (reply = { ...prepare(feed, query), query }));
    const headers: Record<string, string> = {
      ...common,
      ETag: reply.etag,
      "Cache-Control": cachePolicy([feed]),
    };
    if (context.req.header("If-None-Match")?.includes(reply.etag))
      return new Response(null, { status: 304, headers });
    if (
      !reply.packed ||
      !/\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(context.req.header("Accept-Encoding") ?? "")
    ) {
      return new Response(reply.plain, { headers });
    }
    headers["Content-Encoding"] = "gzip";
    return new Response(reply.packed, { headers });
  };
}
