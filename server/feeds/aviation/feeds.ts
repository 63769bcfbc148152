import type { Backend } from "@/server/backend";

export function createAviationFeeds(_backend: Backend) {
  return {};
}

export type AviationFeeds = ReturnType<typeof createAviationFeeds>;
