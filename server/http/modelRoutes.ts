import { Hono } from "hono";
import type { Backend } from "@/server/backend";
import type { ModelFeeds } from "@/server/feeds/models/feeds";

export function modelRoutes(_backend: Backend, _models: ModelFeeds): Hono {
  return new Hono();
}
