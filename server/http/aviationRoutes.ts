import { Hono } from "hono";
import type { Backend } from "@/server/backend";
import type { AviationFeeds } from "@/server/feeds/aviation/feeds";
import type { ModelFeeds } from "@/server/feeds/models/feeds";

export function aviationRoutes(_backend: Backend, _aviation: AviationFeeds, _models: ModelFeeds): Hono {
  return new Hono();
}
