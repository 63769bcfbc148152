import type { LogEntry } from "@/engine/records/logbook/entry";
import { newEntries, type IdentifiedEntry } from "@/engine/records/logbook/newEntries";
import { inSlices, letTouchesThrough } from "@/services/inSlices";
import { logEntries } from "./records";

const ENTRIES_PER_WRITE = 200;

export async function findNewEntries(fromFile: readonly LogEntry[]): Promise<IdentifiedEntry[]> {
  await logEntries.open();
  return inSlices(newEntries(fromFile, logEntries.store.getState().live));
}

/**
 * Stores the entries a batch at a time, and answers with how many the device took. Each entry is stored whole or
 * not at all, so after an interruption the same file brings in just the rest.
 */
export async function storeEntries(
  entries: IdentifiedEntry[],
  onProgress: (storedCount: number) => void,
): Promise<number> {
  for (let start = 0; start < entries.length; start += ENTRIES_PER_WRITE) {
    onProgress(start);
    await letTouchesThrough();
    if (!(await logEntries.saveAll(entries.slice(start, start + ENTRIES_PER_WRITE)))) return start;
  }
  return entries.length;
}
