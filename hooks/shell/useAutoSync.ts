import { useEffect } from "react";
import { AppState } from "react-native";
import { MINUTE_MS } from "@/engine/core/time";
import { PORTABLE_COLLECTIONS } from "@/stores/records";
import { syncNow, syncStatus } from "@/stores/sync/syncing";
import { syncSettings } from "@/stores/sync/syncSettings";
import { useSingleton } from "@/hooks/useRecords";

const AFTER_EDIT_MS = 3_000;
const RETRY_MS = 30_000;
const IDLE_MS = 5 * MINUTE_MS;

/** Remembered across launches, so that an edit to the logbook is sent even if it is not opened again. */
function markChanged(name: string): void {
  const { [name]: wasSettled, ...settled } = syncSettings.get().settled;
  if (wasSettled) syncSettings.change({ settled });
}

function keepInSync(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function syncIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      // Servers lock out a client that keeps trying a wrong password.
      if (!syncStatus.getState().problems.includes("refused")) void syncNow();
    }, delayMs);
  }

  let editedMeanwhile = false;
  const stops = PORTABLE_COLLECTIONS.map(({ name, store }) =>
    store.subscribe(() => {
      markChanged(name);
      editedMeanwhile = true;
      syncIn(AFTER_EDIT_MS);
    }),
  );
  stops.push(
    syncStatus.subscribe(({ running, problems }) => {
      if (running) editedMeanwhile = false;
      else if (problems.includes("unreachable") || problems.includes("waiting")) syncIn(RETRY_MS);
      else syncIn(editedMeanwhile ? AFTER_EDIT_MS : IDLE_MS);
    }),
  );
  const appState = AppState.addEventListener("change", () => syncIn(0));
  syncIn(AFTER_EDIT_MS);

  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    appState.remove();
  };
}

/** Syncs after launch and after an edit, on leaving and returning to the app, and every few minutes. */
export function useAutoSync(): void {
  const on = useSingleton(syncSettings).cloud !== "off";
  useEffect(() => (on ? keepInSync() : undefined), [on]);
}
