import uuid from "react-native-uuid";
import type * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isTombstone, type RecordStamp, type Saved, type Stored } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { checkRecord, FORMAT_VERSION } from "@/schemas/records/stamp";
import { onWriteElsewhere } from "@/services/storage/otherWindows";
import {
  collectionPrefix,
  readCollection,
  setAside,
  toStoredText,
  type StoredText,
} from "@/services/storage/recordStorage";
import { persist, storageHealth } from "./storageHealth";

export interface CollectionState<T> {
  /** False until storage has been read: an empty list means nothing before then. */
  opened: boolean;
  /** Tombstones included. */
  byId: ReadonlyMap<string, Stored<T>>;
  live: Saved<T>[];
}

export interface Collection<T> {
  name: string;
  schema: v.GenericSchema<T>;
  store: StoreApi<CollectionState<T>>;
  open(): Promise<void>;
  get(id: string): Saved<T> | null;
  /** Applies at once and returns the id. A failed write is reported through `storageHealth`. */
  save(fields: T, id?: string): string;
  /** False when the device refused; the records are then held in memory and retried. */
  saveAll(list: (T & { id?: string })[]): Promise<boolean>;
  remove(id: string): void;
  /** Takes records as they are, stamps included: for a sync or a restore that has chosen the winners. */
  adopt(records: Stored<T>[]): Promise<boolean>;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}

export function createCollection<T extends object>(name: string, schema: v.GenericSchema<T>): Collection<T> {
  const store = createStore<CollectionState<T>>(() => ({ opened: false, byId: new Map(), live: [] }));
  let opening: Promise<void> | undefined;

  function hold(records: Stored<T>[], opened = store.getState().opened): void {
    const byId = new Map(store.getState().byId);
    for (const record of records) byId.set(record.id, record);
    store.setState({
      opened,
      byId,
      live: [...byId.values()].filter((record): record is Saved<T> => !isTombstone(record)),
    });
  }

  function readEntries(entries: readonly StoredText[]): Stored<T>[] {
    return entries.flatMap((entry) => {
      const record = checkRecord(schema, parseJson(entry[1]));
      if (record === "newer") storageHealth.setState(({ newerCount }) => ({ newerCount: newerCount + 1 }));
      else if (record === "damaged") {
        storageHealth.setState(({ damaged }) => ({ damaged: [...damaged, name] }));
        // If it cannot be moved it stays where it is, and is reported again at the next launch.
        setAside(entry).catch(() => {});
      } else if (Date.parse(record.updatedAt) > updatedAtMs(record.id)) return [record];
      return [];
    });
  }

  async function load(): Promise<void> {
    try {
      hold(readEntries(await readCollection(name)), true);
    } catch {
      storageHealth.setState(({ unreadable }) => ({ unreadable: [...unreadable, name] }));
      hold([], true);
    }
    onWriteElsewhere((entry) => {
      if (entry[0].startsWith(collectionPrefix(name))) hold(readEntries([entry]));
    });
  }

  function updatedAtMs(id: string): number {
    const held = store.getState().byId.get(id);
    return held ? Date.parse(held.updatedAt) : -Infinity;
  }

  /** Later than the version it replaces, so that an edit wins even on a slow clock. */
  function stamp(id: string = uuid.v4()): RecordStamp {
    return { id, updatedAt: toIso(Math.max(Date.now(), updatedAtMs(id) + 1)), formatVersion: FORMAT_VERSION };
  }

  function adopt(records: Stored<T>[]): Promise<boolean> {
    hold(records);
    return persist(records.map((record) => toStoredText(name, record)));
  }

  return {
    name,
    schema,
    store,
    adopt,
    open: () => (opening ??= load()),
    get(id) {
      const record = store.getState().byId.get(id);
      return record && !isTombstone(record) ? record : null;
    },
    save(fields, id) {
      const record = { ...fields, ...stamp(id) };
      void adopt([record]);
      return record.id;
    },
    saveAll: (list) => adopt(list.map((fields) => ({ ...fields, ...stamp(fields.id) }))),
    remove: (id) => void adopt([{ ...stamp(id), deleted: true }]),
  };
}
