import { useStore } from "zustand";
import type { SyncSettings } from "@/schemas/records/sync";
import { icloudFolder } from "@/services/sync/icloudFolder";
import { syncStatus, type SyncStatus } from "@/stores/sync/syncing";
import { syncSettings } from "@/stores/sync/syncSettings";
import { useIsOpened, useSingleton } from "@/hooks/useRecords";

export { PASSWORD_PLACE } from "@/services/sync/password";
export { backupText, bringBack, restoreBackup, type Restored } from "@/stores/sync/backup";
export { connectCloud, disconnectCloud, syncNow, type SyncProblem } from "@/stores/sync/syncing";

export const HAS_ICLOUD = icloudFolder !== null;

export type Sync = SyncSettings & SyncStatus;

/** Null until the settings have been read. */
export function useSync(): Sync | null {
  const sync = { ...useSingleton(syncSettings), ...useStore(syncStatus) };
  return useIsOpened(syncSettings.collection) ? sync : null;
}
