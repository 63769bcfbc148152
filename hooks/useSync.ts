import { useStore } from "zustand";
import type { SyncSettings } from "@/schemas/records/sync";
import { connection } from "@/services/backend/connection";
import { icloudFolder } from "@/services/sync/icloudFolder";
import { syncStatus, type SyncStatus } from "@/stores/sync/syncing";
import { syncSettings } from "@/stores/sync/syncSettings";
import { useNow } from "./useNow";
import { useIsOpened, useSingleton } from "./useRecords";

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

/** Syncs happen in real time, whatever the sample weather's clock says. */
export function useDeviceNow(): number {
  return useNow() - useStore(connection, (state) => state.sampleClockOffsetMs ?? 0);
}
