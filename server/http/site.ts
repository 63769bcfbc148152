import { Hono } from "hono";
import { webAppRoutes } from "./webApp";

interface SiteParts {
  api: Hono;
  /** Called for each request, so that it may be made at the first. */
  sampleApi: () => Hono;
  /** The exported web app; without it only the API is served. */
  webDir?: string;
}

export function createSite({ api, sampleApi, webDir }: SiteParts): Hono {
  const site = new Hono()
    .route("/api", api)
    .mount("/sample/api", (request, env) => sampleApi().fetch(request, env));
  return webDir ? site.route("/", webAppRoutes(webDir)) : site;
}
