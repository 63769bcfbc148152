import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { etag } from "hono/etag";
import { secureHeaders } from "hono/secure-headers";

const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}[.@]/;
const FILE_PATH = /\.(js|css|json|pack|map|webmanifest|png|ico|svg|ttf)$/;

function inlineScriptHashes(webDir: string): string[] {
  const page = readFileSync(join(webDir, "index.html"), "utf8");
  return [...page.matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)]
    .filter(([, code]) => code)
    .map(([, code]) => `'sha256-${createHash("sha256").update(code!).digest("base64")}'`);
}

/** The exported app, with its one page answering for every deep link. */
export function webAppRoutes(webDir: string): Hono {
  const files = serveStatic({ root: webDir, precompressed: true });
  const page = serveStatic({ root: webDir, path: "index.html", precompressed: true });
  const revalidate = etag();

  return new Hono()
    .use(
      secureHeaders({
        // HTTPS, and so this promise, is the business of the proxy in front.
        strictTransportSecurity: false,
        xFrameOptions: "DENY",
        contentSecurityPolicy: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'", ...inlineScriptHashes(webDir)],
          styleSrc: ["'self'", "'unsafe-inline'"],
          // The user may name another backend, and their own WebDAV server.
          connectSrc: ["*", "blob:", "data:"],
          imgSrc: ["*", "blob:", "data:"],
          frameSrc: ["'self'", "blob:"],
          objectSrc: ["'none'"],
          baseUri: ["'self'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(async (context, next) => {
      const { path } = context.req;
      const isLasting = FILE_PATH.test(path) && NAMED_BY_CONTENT.test(path);
      await (isLasting ? next() : revalidate(context, next));
      context.header(
        "Cache-Control",
        isLasting && context.res.ok ? "public, max-age=31536000, immutable" : "no-cache",
      );
      context.header("Vary", "Accept-Encoding");
    })
    .get("*", files, (context, next) => (FILE_PATH.test(context.req.path) ? next() : page(context, next)));
}
