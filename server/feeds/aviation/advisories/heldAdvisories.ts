import { createHash } from "node:crypto";
import type { Advisory, AdvisoryList } from "@/engine/core/advisories";

export const US_REGIONS = ["K", "P"];

export interface HeldAdvisories extends Omit<AdvisoryList, "unreadCount"> {
  /** For each unreadable record, the first letter of the ICAO region that issued it, if that is known. */
  unreadRegions: (string | null)[];
}

/** The id follows the content, so it holds across refreshes and exact duplicates fall together. */
export function identify(drafts: Omit<Advisory, "id">[]): Advisory[] {
  const byId = new Map<string, Advisory>();
  for (const draft of drafts) {
    const id = `${draft.kind}-${createHash("sha1").update(JSON.stringify(draft)).digest("hex").slice(0, 10)}`;
    byId.set(id, { id, ...draft });
  }
  return [...byId.values()];
}

/** An unreadable bulletin from the other side of the world does not make a list incomplete here. */
export function listFor(
  { unreadRegions, ...list }: HeldAdvisories,
  regions: readonly string[],
): AdvisoryList {
  return {
    ...list,
    unreadCount: unreadRegions.filter((region) => region === null || regions.includes(region)).length,
  };
}
