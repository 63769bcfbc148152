import type * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isTombstone, type RecordStamp, type Saved, type Stored } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { checkRecord, FORMAT_VERSION } from "@/schemas/records/stamp";
import { inSlices } from "@/services/inSlices";
import { newId } from "@/services/newId";
import { onWriteElsewhere } from "@/services/storage/otherWindows";
import {
  collectionPrefix,
  readCollection,
  setAside,
  toStoredText,
  type StoredText,
} from "@/services/storage/recordStorage";
import { dropUnsaved, leaveAlone, persist, storageHealth } from "./storageHealth";

export interface CollectionState<T> {
  /** False until storage has been read: an empty list means nothing before then. */
  opened: boolean;
  /** The device failed to read it, so it may hold records that are not here. */
  unreadable?: boolean;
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

const RECORDS_AT_A_TIME = 100;
const GATHER_MS = 50;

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
    const held = store.getState();
    const byId = new Map(held.byId);
    for (const record of records) byId.set(record.id, record);
    const onlyAdded = byId.size === held.byId.size + records.length;
    const isLive = (record: Stored<T>): record is Saved<T> => !isTombstone(record);
    const live = onlyAdded ? held.live.concat(records.filter(isLive)) : [...byId.values()].filter(isLive);
    store.setState({ opened, byId, live });
  }

  /** If it cannot be moved it stays where it is, and is reported again at the next launch. */
  function reportDamaged(entry: StoredText): void {
    const id = entry[0].slice(collectionPrefix(name).length);
    storageHealth.setState(({ damaged }) => ({ damaged: [...damaged, name] }));
    setAside(entry, () => store.getState().byId.has(id)).catch(() => {});
  }

  function* readEntries(entries: readonly StoredText[]): Generator<void, Stored<T>[]> {
    const records: Stored<T>[] = [];
    const newerKeys: string[] = [];
    for (const [index, entry] of entries.entries()) {
      const record = checkRecord(schema, parseJson(entry[1]));
      if (record === "newer") newerKeys.push(entry[0]);
      else if (record === "damaged") reportDamaged(entry);
      else records.push(record);
      if ((index + 1) % RECORDS_AT_A_TIME === 0) yield;
    }
    leaveAlone(newerKeys);
    return records;
  }

  /** Whatever was saved while they were being read is later, and stands. */
  function holdRead(records: Stored<T>[], opened?: boolean): void {
    const { byId } = store.getState();
    const later = records.filter(
      ({ id, updatedAt }) => !byId.has(id) || Date.parse(updatedAt) > updatedAtMs(id),
    );
    dropUnsaved(later.filter(({ id }) => byId.has(id)).map(({ id }) => collectionPrefix(name) + id));
    hold(later, opened);
  }

  async function load(): Promise<void> {
    // Another tab's import arrives one record at a time, so what is heard is gathered first.
    const heard = new Map<string, StoredText>();
    async function holdHeard(): Promise<void> {
      const entries = [...heard.values()];
      heard.clear();
      holdRead(await inSlices(readEntries(entries)));
    }
    onWriteElsewhere((entry) => {
      if (!entry[0].startsWith(collectionPrefix(name))) return;
      if (heard.size === 0) setTimeout(holdHeard, GATHER_MS);
      heard.set(entry[0], entry);
    });
    try {
      holdRead(await inSlices(readEntries(await readCollection(name))), true);
    } catch {
      storageHealth.setState(({ unreadable }) => ({ unreadable: [...unreadable, name] }));
      store.setState({ opened: true, unreadable: true });
    }
  }

  function updatedAtMs(id: string): number {
    const held = store.getState().byId.get(id);
    return held ? Date.parse(held.updatedAt) : -Infinity;
  }

  /** Later than the version it replaces, so that an edit wins even on a slow clock. */
  function stamp(id: string = newId()): RecordStamp {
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
