import type { Stored } from "@/engine/core/records";
import { winningRecords } from "@/engine/records/merge";
import { SyncError } from "@/services/sync/cloudFolder";
import type { Collection } from "@/stores/collection";
import { persist, storageHealth } from "@/stores/storageHealth";

/** A collection that could not be read looks empty, and older records would then overwrite it. */
export async function openWhole(collection: Collection<object>): Promise<void> {
  await collection.open();
  if (storageHealth.getState().unreadable.includes(collection.name)) throw new SyncError("device-storage");
}

/** Stores those that beat the records held. `stored` is false when the device refused. */
export async function adoptWinners(
  collection: Collection<object>,
  records: Stored<object>[],
): Promise<{ count: number; stored: boolean }> {
  const winners = winningRecords(collection.store.getState().byId, records);
  // With no winners, an earlier attempt may still have left them in memory only.
  return {
    count: winners.length,
    stored: await (winners.length > 0 ? collection.adopt(winners) : persist()),
  };
}
