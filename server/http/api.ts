import { Hono, type Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import { etag } from "hono/etag";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import type { Backend } from "@/server/backend";
import { createAviationFeeds } from "@/server/feeds/aviation/feeds";
import { createModelFeeds } from "@/server/feeds/models/feeds";
import { aviationRoutes, stationRoutes } from "./aviationRoutes";
import { forecastRoutes } from "./forecastRoutes";
import { limitRequests, MAX_BODY_BYTES } from "./limits";
import { modelRoutes } from "./modelRoutes";
import { pirepRoutes } from "./pirepRoutes";
import { sourceHeaders } from "./replies";
import { stormRoutes } from "./stormRoutes";

export function createApi(backend: Backend): Hono {
  const models = createModelFeeds(backend);
  const aviation = createAviationFeeds(backend);
  const headers = sourceHeaders(backend);

  function refusal(status: number, error: string, more?: Record<string, string>): Response {
    return Response.json(
      { error },
      { status, headers: { ...headers, "Cache-Control": "no-store", ...more } },
    );
  }

  function answerError(error: Error, context: Context): Response {
    if (error instanceof HTTPException) return error.res ?? refusal(error.status, error.message);
    // The route's pattern and the error's name only: its message may quote the request.
    backend.log(`${routePath(context)} failed: ${error.name}`);
    return refusal(500, "The server failed.");
  }

  return new Hono()
    .onError(answerError)
    .use(
      limitRequests(backend, () =>
        refusal(429, "Too many requests. Try again in a minute.", { "Retry-After": "60" }),
      ),
    )
    .route("/", stationRoutes(backend, aviation))
    .options("*", cors({ maxAge: 86_400 }))
    .use(async (context, next) => {
      await next();
      for (const [name, value] of Object.entries(headers)) context.header(name, value);
      if (!context.res.headers.has("Cache-Control")) context.header("Cache-Control", "no-cache");
    })
    .use(compress(), etag())
    .use(
      bodyLimit({
        maxSize: MAX_BODY_BYTES,
        onError: () => refusal(413, `A body takes at most ${MAX_BODY_BYTES} bytes.`),
      }),
    )
    .get("/health", (context) =>
      context.json({
        feeds: Object.fromEntries([...backend.health].map(([name, state]) => [name, state()])),
      }),
    )
    .route("/", aviationRoutes(backend, aviation, models))
    .route("/", modelRoutes(models))
    .route("/", forecastRoutes(backend))
    .route("/", pirepRoutes(backend))
    .route("/", stormRoutes(backend))
    .all("*", () => refusal(404, "There is no such route."));
}
