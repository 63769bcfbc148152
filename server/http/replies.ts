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
const TAKES_GZIP = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/;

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

interface Variant {
  body: Buffer;
  headers: Record<string, string>;
}

interface Prepared {
  etag: string;
  plain: Variant;
  packed: Variant;
}

function prepare(feed: Feed<unknown>, common: Record<string, string>): Prepared {
  const json = Buffer.from(JSON.stringify(feed));
  const etag = `W/"${createHash("sha1").update(json).digest("base64url")}"`;
  const variant = (body: Buffer, more?: Record<string, string>): Variant => ({
    body,
    headers: {
      ...common,
      "Content-Type": "application/json",
      "Content-Length": String(body.length),
      "Cache-Control": cachePolicy([feed]),
      Vary: "Accept-Encoding",
      ETag: etag,
      ...more,
    },
  });
  const plain = variant(json);
  // Copied, since zlib's result would keep its whole 16 kB working buffer.
  const packed =
    json.length < SMALLEST_PACKED_BYTES
      ? plain
      : variant(Buffer.from(gzipSync(json)), { "Content-Encoding": "gzip" });
  return { etag, plain, packed };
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
  const common = sourceHeaders(backend);
  const replies = new LRUCache<string, Prepared>({
    maxSize: PREPARED_BYTES,
    sizeCalculation: ({ plain, packed }, url) => plain.body.length + packed.body.length + url.length + 1_000,
  });
  let preparedFrom: Feed<Held> | undefined;

  return async (context) => {
    const { url } = context.req;
    // A bad request is refused before any provider is asked.
    if (!replies.has(url)) queryOf(context);
    const feed = await read();
    if (feed !== preparedFrom) replies.clear();
    preparedFrom = feed;
    let reply = replies.get(url);
    if (!reply) {
      reply = prepare(
        mapFeed(feed, (held) => select(held, queryOf(context))),
        common,
      );
      replies.set(url, reply);
    }
    const { body, headers } = TAKES_GZIP.test(context.req.header("accept-encoding") ?? "")
      ? reply.packed
      : reply.plain;
    const isUnchanged = context.req.header("if-none-match")?.includes(reply.etag);
    return isUnchanged ? new Response(null, { status: 304, headers }) : new Response(body, { headers });
  };
}
