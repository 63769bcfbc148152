import { Hono } from "hono";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import { etag } from "hono/etag";
import { SAMPLE_HEADER } from "@/engine/core/feed";
import type { Backend } from "@/server/backend";
import { createAviationFeeds } from "@/server/feeds/aviation/feeds";
import { createModelFeeds } from "@/server/feeds/models/feeds";
import { aviationRoutes } from "./aviationRoutes";
import { forecastRoutes } from "./forecastRoutes";
import { modelRoutes } from "./modelRoutes";
import { stormRoutes } from "./stormRoutes";

export function createApi(backend: Backend): Hono {
  const models = createModelFeeds(backend);
  const aviation = createAviationFeeds(backend);

  return new Hono()
    .use(cors({ exposeHeaders: [SAMPLE_HEADER] }), compress(), etag())
    .use(async (context, next) => {
      if (backend.sample) context.header(SAMPLE_HEADER, String(backend.sample.clockOffsetMs));
      await next();
    })
    .get("/health", (context) =>
      context.json({
        feeds: Object.fromEntries([...backend.health].map(([name, state]) => [name, state()])),
      }),
    )
    .route("/", aviationRoutes(backend, aviation, models))
    .route("/", modelRoutes(backend, models))
    .route("/", forecastRoutes(backend, models))
    .route("/", stormRoutes(backend));
}
