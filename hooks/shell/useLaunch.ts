import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { callBackend } from "@/services/backend/request";
import { afterLaunch, afterNextFrame } from "@/services/idle";
import { runClock } from "@/stores/clock";
import { openStores, storesAreOpen } from "@/stores/launch";
import { publicAirports } from "@/stores/packs";

export { afterLaunch };

/** True once stored state has been read. */
export function useLaunch(): boolean {
  const [opened, setOpened] = useState(storesAreOpen);
  useEffect(() => {
    void openStores().then(() => {
      setOpened(true);
      // Any reply says whether the weather is a sample, which every screen must show, with or without weather.
      void callBackend("/health");
    });
    return runClock();
  }, []);
  return opened;
}

let hasSettled = Platform.OS !== "web";

/** False in a browser until what is in view has had its turn. What is out of view can wait for this. */
export function useIsSettled(): boolean {
  const [settled, setSettled] = useState(hasSettled);
  useEffect(() => {
    if (settled) return;
    void Promise.race([publicAirports.load().then(afterNextFrame), afterLaunch()]).then(() => {
      hasSettled = true;
      setSettled(true);
    });
  }, [settled]);
  return settled;
}
