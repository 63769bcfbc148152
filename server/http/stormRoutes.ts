import { Hono } from "hono";
import type { Backend } from "@/server/backend";

export function stormRoutes(_backend: Backend): Hono {
  return new Hono();
}
