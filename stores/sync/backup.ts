import { isTombstone, type Stored } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { checkRecords, readRecordFile, recordFileText } from "@/schemas/records/recordFile";
import { readSetAside } from "@/services/storage/recordStorage";
import { PORTABLE_COLLECTIONS } from "@/stores/records";
import { adoptWinners, openWhole } from "./adopt";

/** Without tombstones, so that restoring a backup never deletes anything. */
export async function backupText(): Promise<string> {
  await Promise.all(PORTABLE_COLLECTIONS.map(openWhole));
  const collections = PORTABLE_COLLECTIONS.map(({ name, store }) => [name, store.getState().live] as const);
  const setAside = Object.fromEntries(await readSetAside());
  return recordFileText(Object.fromEntries(collections), { savedAt: toIso(Date.now()), setAside });
}

export interface Restored {
  restoredCount: number;
  /** Already here, as they are or changed since. */
  keptCount: number;
  damagedCount: number;
  newerCount: number;
  /** Deleted since the backup was made, by collection. They stay deleted until `bringBack`. */
  deleted: Map<string, Stored<object>[]>;
  stored: boolean;
}

/** Merges as a sync does, so a restore that was cut short can simply be run again. */
export async function restoreBackup(text: string): Promise<Restored | "damaged" | "newer"> {
  const file = readRecordFile(text);
  if (typeof file === "string") return file;
  await Promise.all(PORTABLE_COLLECTIONS.map(openWhole));

  const counts = { restoredCount: 0, keptCount: 0, damagedCount: 0, newerCount: 0 };
  const result: Restored = { ...counts, deleted: new Map(), stored: true };
  for (const [name, values] of Object.entries(file)) {
    const collection = PORTABLE_COLLECTIONS.find((each) => each.name === name);
    if (!collection) {
      result.newerCount += values.length;
      continue;
    }
    const { records, damagedCount, newerCount } = checkRecords(collection.schema, values);
    const live = records.filter((record) => !isTombstone(record));
    const { count, stored } = await adoptWinners(collection, live);
    const deleted = live.filter(({ id }) => collection.get(id) === null);
    result.deleted.set(name, deleted);
    result.restoredCount += count;
    result.keptCount += live.length - count - deleted.length;
    result.damagedCount += damagedCount;
    result.newerCount += newerCount;
    result.stored = stored;
  }
  return result;
}

/** Saves them as new edits, which beat their tombstones on every device. */
export function bringBack({ deleted }: Restored): void {
  for (const collection of PORTABLE_COLLECTIONS) {
    const records = deleted.get(collection.name)?.filter(({ id }) => collection.get(id) === null) ?? [];
    if (records.length > 0) void collection.saveAll(records);
  }
}
