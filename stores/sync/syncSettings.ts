import { syncSettingsRecord } from "@/schemas/records/sync";
import { createSingleton } from "@/stores/singleton";

/** Stays on its device. */
export const syncSettings = createSingleton("sync", syncSettingsRecord, {
  cloud: "off",
  address: "",
  username: "",
  deviceId: "",
  lastSyncAt: null,
  merged: {},
  settled: {},
});
