import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "@/engine/core/queue";

const PREFIX = "cache:";
/** About a quarter of a browser's storage, and under Android's limit for one row. */
export const MAX_CACHE_CHARS = 1_200_000;
const TIME_DIGITS = 13;

/** Each entry's size, oldest first. An entry is the time of its saving followed by JSON. */
let sizes: Map<string, number> | undefined;
const inTurn = createQueue();

async function cacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

async function measure(): Promise<Map<string, number>> {
  const entries = await AsyncStorage.multiGet(await cacheKeys());
  const savedAtMs = (text: string | null): number => Number(text?.slice(0, TIME_DIGITS));
  const oldestFirst = [...entries].sort(([, a], [, b]) => savedAtMs(a) - savedAtMs(b));
  return new Map(oldestFirst.map(([key, text]) => [key, text?.length ?? 0]));
}

/** Undefined when absent or damaged: the weather can always be fetched again. */
export async function readCached(name: string): Promise<unknown> {
  try {
    const text = await AsyncStorage.getItem(PREFIX + name);
    return text ? JSON.parse(text.slice(TIME_DIGITS)) : undefined;
  } catch {
    return undefined;
  }
}

async function replace(key: string, text: string): Promise<void> {
  // An older copy left behind would come back after a relaunch in place of this one.
  await AsyncStorage.removeItem(key);
  const held = (sizes ??= await measure());
  held.delete(key);
  if (text.length > MAX_CACHE_CHARS / 2) return;
  let excessChars = [...held.values()].reduce((sum, size) => sum + size, text.length) - MAX_CACHE_CHARS;
  const evicted: string[] = [];
  for (const [oldKey, size] of held) {
    if (excessChars <= 0) break;
    excessChars -= size;
    held.delete(oldKey);
    evicted.push(oldKey);
  }
  if (evicted.length > 0) await AsyncStorage.multiRemove(evicted);
  await AsyncStorage.setItem(key, text);
  held.set(key, text.length);
}

/** Never rejects: with storage full, the copy lives in memory only. */
export function writeCached(name: string, value: unknown): Promise<void> {
  const text = String(Date.now()).padStart(TIME_DIGITS, "0") + JSON.stringify(value);
  return inTurn(() => replace(PREFIX + name, text)).catch(() => {});
}

/** Empties the cache, and lets no new copy take the room before `write` has had it. */
export function inPlaceOfCache(write: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    sizes = undefined;
    const keys = await cacheKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    await write();
  });
}
