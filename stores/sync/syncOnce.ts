import { toIso } from "@/engine/core/time";
import type { WebdavAccount } from "@/schemas/forms/webdav";
import { SyncError, type CloudFolder } from "@/services/sync/cloudFolder";
import { exchangeRecords, type FileProblem } from "@/services/sync/exchange";
import { icloudFolder } from "@/services/sync/icloudFolder";
import { readPassword } from "@/services/sync/password";
import { webdavFolder } from "@/services/sync/webdavFolder";
import { PORTABLE_COLLECTIONS } from "@/stores/records";
import { replicaOf } from "./replica";
import { syncSettings } from "./syncSettings";

// Reached only through import(), which keeps the WebDAV client out of the first screen's code.

const replicas = PORTABLE_COLLECTIONS.map(replicaOf);

/** iCloud Drive when there is no account. */
export function folderOf(account: WebdavAccount | null): CloudFolder {
  const folder = account ? webdavFolder(account) : icloudFolder;
  if (!folder) throw new SyncError("no-icloud");
  return folder;
}

async function savedAccount(): Promise<WebdavAccount | null> {
  const { cloud, address, username } = syncSettings.get();
  if (cloud === "icloud") return null;
  const password = await readPassword();
  if (password === null) throw new SyncError("no-password");
  return { address, username, password };
}

export async function syncOnce(): Promise<FileProblem[]> {
  const folder = folderOf(await savedAccount());
  const { deviceId, merged, settled } = syncSettings.get();
  const ledger = { merged: { ...merged }, settled: { ...settled } };
  const unwatch = PORTABLE_COLLECTIONS.map(({ name, store }) =>
    store.subscribe(() => delete ledger.settled[name]),
  );
  try {
    const problems = await exchangeRecords(replicas, { folder, deviceId, ledger });
    syncSettings.change({ lastSyncAt: toIso(Date.now()) });
    return problems;
  } finally {
    unwatch.forEach((stop) => stop());
    syncSettings.change(ledger);
  }
}
