import { useEffect, useState } from "react";
import { callBackend } from "@/services/backend/request";
import { runClock } from "@/stores/clock";
import { openStores } from "@/stores/launch";

/** True once stored state has been read. */
export function useLaunch(): boolean {
  const [opened, setOpened] = useState(false);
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
