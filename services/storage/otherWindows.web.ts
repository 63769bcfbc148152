import type { StoredText } from "./recordStorage";

/** Hears what the app saves in the browser's other tabs. */
export function onWriteElsewhere(listener: (entry: StoredText) => void): void {
  window.addEventListener("storage", ({ key, newValue }) => {
    if (key && newValue) listener([key, newValue]);
  });
}
