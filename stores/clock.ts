import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { MINUTE_MS } from "@/engine/core/time";
import { connection, weatherNowMs } from "@/services/backend/connection";

export const clock = createStore(() => ({ nowMs: weatherNowMs() }));

/** Ticks on each minute, on return to the foreground and when the weather's source changes. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    const nowMs = weatherNowMs();
    clock.setState({ nowMs });
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (nowMs % MINUTE_MS));
  }
  tick();
  const stopWatchingSource = connection.subscribe(tick);
  const foreground = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    stopWatchingSource();
    foreground.remove();
  };
}
