import { join } from "node:path";
import type { Backend } from "@/server/backend";

/** Where the backend keeps files, or null for memory only. Samples never share a file with live weather. */
export function dataDir({ settings, sample }: Backend): string | null {
  if (!sample) return settings.DATA_DIR || "var";
  return settings.DATA_DIR ? join(settings.DATA_DIR, "sample") : null;
}
