import type { LogEntry } from "./entry";

export type IdentifiedEntry = LogEntry & { id: string };

const ENTRIES_AT_A_TIME = 100;
const IMPORTED_ID = /^(\d{8}\.\w+)\.\d+$/;

/** The same for the same flight, whichever app wrote it: the date, then a 32-bit FNV-1a hash of the rest. */
function fingerprint(entry: LogEntry): string {
  const minutes = [entry.totalHr, entry.picHr, entry.nightHr, entry.ifrHr].map((hours) =>
    Math.round(hours * 60),
  );
  const text = [
    entry.aircraftId,
    entry.from,
    entry.to,
    minutes,
    entry.landingsDay,
    entry.landingsNight,
    entry.remarks,
  ].join("\n");
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return `${entry.date.replace(/-/g, "")}.${(hash >>> 0).toString(36)}`;
}

/**
 * The flights of a file that the logbook lacks. Two alike in the file are two flights. An id is made from the
 * fingerprint, so a flight edited since its import is still known, and two devices that import one file agree.
 */
export function* newEntries(
  fromFile: readonly LogEntry[],
  held: readonly IdentifiedEntry[],
): Generator<void, IdentifiedEntry[]> {
  const unmatched = new Map<string, number>();
  const takenIds = new Set<string>();
  for (const [index, entry] of held.entries()) {
    if (index % ENTRIES_AT_A_TIME === 0) yield;
    takenIds.add(entry.id);
    const now = fingerprint(entry);
    for (const print of new Set([now, IMPORTED_ID.exec(entry.id)?.[1] ?? now])) {
      unmatched.set(print, (unmatched.get(print) ?? 0) + 1);
    }
  }
  const nextCopy = new Map<string, number>();
  const added: IdentifiedEntry[] = [];
  for (const [index, entry] of fromFile.entries()) {
    if (index % ENTRIES_AT_A_TIME === 0) yield;
    const print = fingerprint(entry);
    const heldCopies = unmatched.get(print) ?? 0;
    if (heldCopies > 0) {
      unmatched.set(print, heldCopies - 1);
      continue;
    }
    let copy = nextCopy.get(print) ?? 0;
    while (takenIds.has(`${print}.${copy}`)) copy += 1;
    nextCopy.set(print, copy + 1);
    added.push({ ...entry, id: `${print}.${copy}` });
  }
  return added;
}
