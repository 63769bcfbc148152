import { useEffect, useState } from "react";
import { runClock } from "@/stores/clock";
import { openStores } from "@/stores/launch";

/** True once stored state has been read. */
export function useLaunch(): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    void openStores().then(() => setOpened(true));
    return runClock();
  }, []);
  return opened;
}
