import type { Minimums } from "@/engine/core/pilot";
import type { Saved } from "@/engine/core/records";
import { active, minimumsSets } from "@/stores/records";
import { useRecord, useRecords, useSingleton } from "@/hooks/useRecords";

export const removeMinimums = minimumsSets.remove;

export function useMinimumsSets(): Saved<Minimums>[] {
  return useRecords(minimumsSets);
}

/** Null once the active set is gone: another, perhaps looser, set never takes its place unasked. */
export function useActiveMinimums(): Saved<Minimums> | null {
  return useRecord(minimumsSets, useSingleton(active).minimumsId);
}

export function activateMinimums(minimumsId: string): void {
  active.change({ minimumsId });
}

/** The set becomes the active one if there is none. */
export function saveMinimums(minimums: Minimums, id?: string): void {
  const savedId = minimumsSets.save(minimums, id);
  if (!minimumsSets.get(active.get().minimumsId ?? "")) activateMinimums(savedId);
}
