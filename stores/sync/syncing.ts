import { createStore } from "zustand/vanilla";
import { createQueue } from "@/engine/core/queue";
import type { WebdavAccount } from "@/schemas/forms/webdav";
import { newId } from "@/services/newId";
import { SyncError, type SyncFailure } from "@/services/sync/cloudFolder";
import type { FileProblem } from "@/services/sync/exchange";
import { keepPassword } from "@/services/sync/password";
import { syncSettings } from "./syncSettings";

export type SyncProblem = SyncFailure | FileProblem;

export interface SyncStatus {
  running: boolean;
  /** From the last attempt. */
  problems: SyncProblem[];
}

export const syncStatus = createStore<SyncStatus>(() => ({ running: false, problems: [] }));

const inTurn = createQueue();
let queuedSync: Promise<boolean> | null = null;

/** Runs one thing at a time, and shows how it went. False when it failed. */
function attempt(work: () => Promise<FileProblem[]>): Promise<boolean> {
  return inTurn(async () => {
    syncStatus.setState({ running: true });
    try {
      syncStatus.setState({ problems: await work(), running: false });
      return true;
    } catch (error) {
      const failure = error instanceof SyncError ? error.failure : "unreachable";
      syncStatus.setState({ problems: [failure], running: false });
      return false;
    }
  });
}

export function syncNow(): Promise<boolean> {
  return (queuedSync ??= attempt(async () => {
    queuedSync = null;
    await syncSettings.collection.open();
    return syncSettings.get().cloud === "off" ? [] : (await import("./syncOnce")).syncOnce();
  }));
}

/** Turns sync on once the cloud has answered: iCloud Drive when there is no account. */
export async function connectCloud(account: WebdavAccount | null): Promise<boolean> {
  const connected = await attempt(async () => {
    await (await import("./syncOnce")).folderOf(account).list();
    await keepPassword(account?.password ?? null).catch(() => {
      throw new SyncError("device-storage");
    });
    syncSettings.change({
      cloud: account ? "webdav" : "icloud",
      address: account?.address ?? "",
      username: account?.username ?? "",
      deviceId: syncSettings.get().deviceId || newId().slice(0, 8),
      lastSyncAt: null,
      merged: {},
      settled: {},
    });
    return [];
  });
  if (connected) void syncNow();
  return connected;
}

/** The records stay, here and in the cloud. */
export function disconnectCloud(): void {
  syncSettings.change({ cloud: "off" });
  void attempt(() => keepPassword(null).then(() => []));
}
