import type { Backend } from "@/server/backend";

export function createModelFeeds(_backend: Backend) {
  return {};
}

export type ModelFeeds = ReturnType<typeof createModelFeeds>;
