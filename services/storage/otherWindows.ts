import type { StoredText } from "./recordStorage";

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onWriteElsewhere(_listener: (entry: StoredText) => void): void {}
