import type { CloudFolder } from "./cloudFolder";

/** Only iPhones and iPads have iCloud Drive. */
export const icloudFolder: CloudFolder | null = null;
