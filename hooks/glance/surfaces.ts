import type { Snapshot } from "@/widgets/snapshot";

// A browser has no widgets and no watch.

export async function showSnapshot(_snapshot: Snapshot): Promise<void> {}

export function registerGlanceTasks(): void {}
