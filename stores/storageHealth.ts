import { createStore } from "zustand/vanilla";
import { writeRecords } from "@/services/storage/recordStorage";

interface StorageHealth {
  /** Records held in memory that the device refused to store. */
  unsavedCount: number;
  /** Names of the collections where a record was set aside in this run, once for each record. */
  damaged: string[];
  /** Records written by a later version of the app, and left alone. */
  newerCount: number;
  /** Collections that the device failed to read at all. */
  unreadable: string[];
}

export const storageHealth = createStore<StorageHealth>(() => ({
  unsavedCount: 0,
  damaged: [],
  newerCount: 0,
  unreadable: [],
}));

const unsaved = new Map<string, string>();

/** Stores the entries, along with any that failed before. False when the device refused. */
export async function persist(entries: [key: string, text: string][] = []): Promise<boolean> {
  for (const [key, text] of entries) unsaved.set(key, text);
  const batch = [...unsaved];
  try {
    if (batch.length > 0) await writeRecords(batch);
    for (const [key, text] of batch) if (unsaved.get(key) === text) unsaved.delete(key);
    if (storageHealth.getState().unsavedCount > 0) storageHealth.setState({ unsavedCount: 0 });
    return true;
  } catch {
    storageHealth.setState({ unsavedCount: unsaved.size });
    return false;
  }
}
