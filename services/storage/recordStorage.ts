import AsyncStorage from "@react-native-async-storage/async-storage";
import type { RecordStamp } from "@/engine/core/records";
import { inPlaceOfCache } from "./feedCopies";

// One key for each record: a save is all or nothing, and touches no other record.
const RECORD_PREFIX = "r:";
const SET_ASIDE_PREFIX = "set-aside:";

export type StoredText = readonly [key: string, text: string | null];

export function collectionPrefix(collection: string): string {
  return `${RECORD_PREFIX}${collection}:`;
}

export function toStoredText(collection: string, record: RecordStamp): [key: string, text: string] {
  return [collectionPrefix(collection) + record.id, JSON.stringify(record)];
}

async function readAll(prefix: string): Promise<readonly StoredText[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
}

export function readCollection(collection: string): Promise<readonly StoredText[]> {
  return readAll(collectionPrefix(collection));
}

/** When storage is full, the cached weather gives way. Rejects if that is not enough. */
export function writeRecords(entries: [key: string, text: string][]): Promise<void> {
  const write = (): Promise<void> => AsyncStorage.multiSet(entries);
  return write().catch(() => inPlaceOfCache(write));
}

/** Keeps a damaged record's text under another key, where no later save can overwrite it. */
export async function setAside([key, text]: StoredText, isReplaced: () => boolean): Promise<void> {
  await writeRecords([[`${SET_ASIDE_PREFIX}${Date.now()}:${key}`, text ?? ""]]);
  if (!isReplaced()) await AsyncStorage.removeItem(key);
}

export function readSetAside(): Promise<readonly StoredText[]> {
  return readAll(SET_ASIDE_PREFIX);
}
