import { useStore } from "zustand";
import { clock } from "@/stores/clock";

export { weatherNowMs } from "@/services/backend/connection";

/** The weather's clock, renewed each minute. Use `weatherNowMs()` to stamp something. */
export function useNow(): number {
  return useStore(clock, (state) => state.nowMs);
}
