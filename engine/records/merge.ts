import { isTombstone, type RecordStamp } from "@/engine/core/records";

/** The latest `updatedAt` wins. Every device must settle a tie alike, and an edit outlives a delete. */
function beats(challenger: RecordStamp, holder: RecordStamp): boolean {
  const leadMs = Date.parse(challenger.updatedAt) - Date.parse(holder.updatedAt);
  if (leadMs !== 0) return leadMs > 0;
  if (isTombstone(challenger) !== isTombstone(holder)) return isTombstone(holder);
  return JSON.stringify(challenger) > JSON.stringify(holder);
}

/** Those of the incoming records that should replace or join the ones held. */
export function winningRecords<Entry extends RecordStamp>(
  held: ReadonlyMap<string, RecordStamp>,
  incoming: Entry[],
): Entry[] {
  const winners = new Map<string, Entry>();
  for (const record of incoming) {
    const holder = winners.get(record.id) ?? held.get(record.id);
    if (!holder || beats(record, holder)) winners.set(record.id, record);
  }
  return [...winners.values()];
}
