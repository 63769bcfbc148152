import { useEffect } from "react";
import { useStore } from "zustand";
import type { Saved } from "@/engine/core/records";
import type { Collection, CollectionState } from "@/stores/collection";
import type { Singleton } from "@/stores/singleton";

function useOpened<T, Slice>(collection: Collection<T>, select: (state: CollectionState<T>) => Slice): Slice {
  useEffect(() => void collection.open(), [collection]);
  return useStore(collection.store, select);
}

export function useRecords<T>(collection: Collection<T>): Saved<T>[] {
  return useOpened(collection, (state) => state.live);
}

export function useRecord<T>(collection: Collection<T>, id: string | null | undefined): Saved<T> | null {
  return useOpened(collection, () => (id ? collection.get(id) : null));
}

export function useSingleton<T>(singleton: Singleton<T>): T {
  return useOpened(singleton.collection, singleton.get);
}

/** Only collections that are not read at launch can be unopened. */
export function useIsOpened<T>(collection: Collection<T>): boolean {
  return useOpened(collection, (state) => state.opened);
}
