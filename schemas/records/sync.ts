import * as v from "valibot";
import { isoTime } from "@/schemas/common";

export const syncSettingsRecord = v.object({
  cloud: v.picklist(["off", "webdav", "icloud"]),
  address: v.string(),
  username: v.string(),
  /** Marks this device's files. */
  deviceId: v.string(),
  lastSyncAt: v.nullable(isoTime),
  /** Files that were read whole and merged, each with the cloud's tag for it at the time. */
  merged: v.record(v.string(), v.string()),
  /** Collections that have not changed here since they last matched the cloud. */
  settled: v.record(v.string(), v.string()),
});
export type SyncSettings = v.InferOutput<typeof syncSettingsRecord>;
