import { useStore } from "zustand";
import { connection } from "@/services/backend/connection";
import { useNow } from "./useNow";

/** The real time, renewed each minute, whatever the sample weather's clock says. */
export function useDeviceNow(): number {
  return useNow() - useStore(connection, (state) => state.sampleClockOffsetMs ?? 0);
}
