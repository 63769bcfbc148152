import { createStore, type StoreApi } from "zustand/vanilla";
import { createAirportIndex } from "@/engine/airports/airportIndex";
import type { AirportPack } from "@/engine/airports/airportPack";
import { readAirportPack } from "@/services/airportPacks";

const RETRY_MS = 5_000;

/** Bundled data that is read when first needed. On the web that is a download, which can fail. */
export interface LazyPack<T> {
  store: StoreApi<{ value: T | null; failed: boolean }>;
  /** Null when it failed; it then keeps trying by itself. */
  load(): Promise<T | null>;
}

export function lazyPack<T>(read: () => Promise<T>): LazyPack<T> {
  const store = createStore<{ value: T | null; failed: boolean }>(() => ({ value: null, failed: false }));
  let loading: Promise<T | null> | undefined;
  async function attempt(): Promise<T | null> {
    const value = await read().catch(() => null);
    store.setState({ value, failed: value === null });
    if (value === null) {
      loading = undefined;
      setTimeout(load, RETRY_MS);
    }
    return value;
  }
  const load = (): Promise<T | null> => (loading ??= attempt());
  return { store, load };
}

/** Read once, so that an airport is the same object in both indexes. */
let usPublic: AirportPack | undefined;

async function readUsPublic(): Promise<AirportPack> {
  const pack = usPublic ?? (await readAirportPack("usPublic"));
  return (usPublic ??= pack);
}

export const publicAirports = lazyPack(async () => createAirportIndex(await readUsPublic()));

export const allAirports = lazyPack(async () => {
  const packs = await Promise.all([readUsPublic(), readAirportPack("usPrivate"), readAirportPack("world")]);
  return createAirportIndex(...packs);
});
