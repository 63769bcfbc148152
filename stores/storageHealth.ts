import { createStore } from "zustand/vanilla";
import { createQueue } from "@/engine/core/queue";
import { writeRecords } from "@/services/storage/recordStorage";

interface StorageHealth {
  /** Records held in memory that the device refused to store. */
  unsavedCount: number;
  /** Names of the collections where a record was set aside in this run, once for each record. */
  damaged: string[];
  /** Keys of the records written by a later version of the app. */
  newer: string[];
  /** Collections that the device failed to read at all. */
  unreadable: string[];
}

export const storageHealth = createStore<StorageHealth>(() => ({
  unsavedCount: 0,
  damaged: [],
  newer: [],
  unreadable: [],
}));

const unsaved = new Map<string, string>();
const newerKeys = new Set<string>();
// One write at a time, or a second try could land on top of a later edit.
const inTurn = createQueue();

/** Reports records of a later format. From now on nothing is written over them. */
export function leaveAlone(keys: string[]): void {
  for (const key of keys) newerKeys.add(key);
  if (keys.length > 0) storageHealth.setState({ newer: [...newerKeys] });
}

/** Another tab has stored later versions of these, which a retry must not overwrite. */
export function dropUnsaved(keys: string[]): void {
  const dropped = keys.filter((key) => unsaved.delete(key));
  if (dropped.length > 0) void persist();
}

async function writeUnsaved(): Promise<boolean> {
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

/** Stores the entries, along with any that failed before. False when the device refused. */
export function persist(entries: [key: string, text: string][] = []): Promise<boolean> {
  leaveAlone(entries.map(([key]) => key).filter((key) => newerKeys.has(key)));
  for (const [key, text] of entries) if (!newerKeys.has(key)) unsaved.set(key, text);
  return inTurn(writeUnsaved);
}
