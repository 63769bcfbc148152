import { ownPirepRecord } from "@/schemas/records/pireps";
import { connection, isSample } from "@/services/backend/connection";
import { submitPirep } from "@/services/backend/pirepFiling";
import { createCollection } from "./collection";

/** Stays on its device: a synced queue would be sent by every device that holds it. */
export const ownPireps = createCollection("pireps", ownPirepRecord);

const sending = new Set<string>();

async function send(id: string): Promise<void> {
  const report = ownPireps.get(id);
  if (!report || report.outcome || report.sample !== isSample(connection.getState()) || sending.has(id))
    return;
  sending.add(id);
  const outcome = await submitPirep(report);
  sending.delete(id);
  // It may have been removed meanwhile, or settled in another tab.
  if (outcome && ownPireps.get(id)?.outcome === null) ownPireps.save({ ...report, outcome }, id);
}

/** Reports made on sample weather wait for the sample, and live ones for the live backend. */
export async function sendQueuedPireps(): Promise<void> {
  await Promise.all(ownPireps.store.getState().live.map(({ id }) => send(id)));
}
