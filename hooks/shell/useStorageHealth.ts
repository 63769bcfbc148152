import { useStore } from "zustand";
import { persist, storageHealth } from "@/stores/storageHealth";

export function useStorageHealth(): ReturnType<typeof storageHealth.getState> {
  return useStore(storageHealth);
}

export function retrySaving(): void {
  void persist();
}

export function dismissReadProblems(): void {
  storageHealth.setState({ damaged: [], newer: [], unreadable: [] });
}
