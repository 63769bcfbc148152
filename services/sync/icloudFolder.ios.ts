import { Platform } from "react-native";
import { CloudStorage, CloudStorageScope } from "react-native-cloud-storage";
import { SyncError, type CloudFile, type CloudFolder } from "./cloudFolder";

/** The app's own folder in iCloud Drive, which the user sees in Files. */
const SCOPE = CloudStorageScope.Documents;
const FOLDER = "/Sync";
/** What iCloud lists in place of a file that it has not downloaded. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const pathOf = (name: string): string => `${FOLDER}/${name}`;
const exists = (name: string): Promise<boolean> => CloudStorage.exists(pathOf(name), SCOPE);

async function describe(listed: string): Promise<CloudFile> {
  const name = PLACEHOLDER.exec(listed)?.[1] ?? listed;
  if (name !== listed) return { name, tag: "not downloaded" };
  const { size, mtimeMs } = await CloudStorage.stat(pathOf(name), SCOPE);
  return { name, tag: `${size} ${mtimeMs}` };
}

async function withICloud<T>(work: () => Promise<T>): Promise<T> {
  if (!(await CloudStorage.isCloudAvailable())) throw new SyncError("no-icloud");
  return work().catch(() => {
    throw new SyncError("cloud-error");
  });
}

const folder: CloudFolder = {
  list: () =>
    withICloud(async () => {
      await CloudStorage.mkdir(FOLDER, SCOPE);
      return Promise.all((await CloudStorage.readdir(FOLDER, SCOPE)).map(describe));
    }),
  read: (name) =>
    withICloud(async () => {
      if (await exists(name)) return CloudStorage.readFile(pathOf(name), SCOPE);
      // This fails for a file that its owner has just removed, which the next listing will leave out.
      await CloudStorage.triggerSync(pathOf(name), SCOPE).catch(() => {});
      return null;
    }),
  write: (name, text) => withICloud(() => CloudStorage.writeFile(pathOf(name), text, SCOPE)),
  remove: (name) =>
    withICloud(async () => {
      if (await exists(name)) await CloudStorage.unlink(pathOf(name), SCOPE);
    }),
};

export const icloudFolder: CloudFolder | null = Platform.isTV ? null : folder;
