import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const TAG = "in-flight";

/** Keeps the screen on while this page is in view. False when the device refuses, as a browser on plain HTTP does. */
export function useScreenAwake(): boolean {
  const focused = useIsFocused();
  const [granted, setGranted] = useState(true);
  useEffect(() => {
    if (!focused) return;
    const ask = (): void =>
      void activateKeepAwakeAsync(TAG).then(
        () => setGranted(true),
        () => setGranted(false),
      );
    ask();
    // A browser drops the lock whenever the page is hidden.
    const returning = AppState.addEventListener("change", (state) => state === "active" && ask());
    return () => {
      returning.remove();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, [focused]);
  return granted;
}
