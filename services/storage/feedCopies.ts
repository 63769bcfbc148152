import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "cache:";
/** About a quarter of a browser's storage, and under Android's limit for one row. */
export const MAX_CACHE_CHARS = 1_200_000;
const TIME_DIGITS = 13;

/** Each entry's size, oldest first. An entry is the time of its saving followed by JSON. */
let sizes: Promise<Map<string, number>> | undefined;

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

export async function writeCached(name: string, value: unknown): Promise<void> {
  const key = PREFIX + name;
  const text = String(Date.now()).padStart(TIME_DIGITS, "0") + JSON.stringify(value);
  try {
    // An older copy left behind would come back after a relaunch in place of this one.
    await AsyncStorage.removeItem(key);
    const held = await (sizes ??= measure());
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
    held.set(key, text.length);
    if (evicted.length > 0) await AsyncStorage.multiRemove(evicted);
    await AsyncStorage.setItem(key, text);
  } catch {
    // With storage full, the copy lives in memory only.
  }
}

export async function clearWeatherCache(): Promise<void> {
  sizes = undefined;
  const keys = await cacheKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
