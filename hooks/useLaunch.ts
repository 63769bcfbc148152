import { useEffect, useState } from "react";
import { callBackend } from "@/services/backend/request";
import { Platform } from "react-native";
import { afterLaunch, whenIdle } from "@/services/idle";
import { runClock } from "@/stores/clock";
import { openStores } from "@/stores/launch";
import { publicAirports } from "@/stores/packs";

export { afterLaunch };

/** True once stored state has been read. */
export function useLaunch(): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    // A download on the web, and every verdict waits for it.
    if (Platform.OS === "web") void publicAirports.load();
    void openStores().then(() => {
      setOpened(true);
      // Any reply says whether the weather is a sample, which every screen must show, with or without weather.
      void callBackend("/health");
    });
    return runClock();
  }, []);
  return opened;
}

/** False in a browser until what is in view has had its turn. What is out of view can wait for this. */
export function useIsSettled(): boolean {
  const [settled, setSettled] = useState(
    () => Platform.OS !== "web" || publicAirports.store.getState().value !== null,
  );
  useEffect(() => {
    if (!settled)
      void Promise.race([publicAirports.load().then(whenIdle), afterLaunch()]).then(() => setSettled(true));
  }, [settled]);
  return settled;
}
