import { connectionRecord } from "@/schemas/records/settings";
import { connection } from "@/services/backend/connection";
import { appearance, logEntries, PORTABLE_COLLECTIONS } from "./records";
import { createSingleton } from "./singleton";

const storedConnection = createSingleton("connection", connectionRecord, connection.getState());

async function open(): Promise<void> {
  // The logbook can be large, so it is read when a screen first asks for it.
  const needed = PORTABLE_COLLECTIONS.filter(({ name }) => name !== logEntries.name);
  await Promise.all(
    [...needed, appearance.collection, storedConnection.collection].map((each) => each.open()),
  );
  connection.setState(storedConnection.get());
  connection.subscribe(storedConnection.change);
}

let opened = false;
let opening: Promise<void> | undefined;

/** The one wait for stored state before the first frame. */
export function openStores(): Promise<void> {
  return (opening ??= open().then(() => void (opened = true)));
}

export function storesAreOpen(): boolean {
  return opened;
}
