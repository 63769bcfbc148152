import { useEffect } from "react";
import { ownPireps, sendQueuedPireps } from "@/stores/pirepQueue";
import { useRecords } from "@/hooks/useRecords";

const RETRY_MS = 5_000;

/** Keeps trying for as long as any report is queued, whichever screen is open. */
export function usePirepDelivery(): void {
  const queuedIds = useRecords(ownPireps)
    .flatMap(({ id, outcome }) => (outcome ? [] : id))
    .join();
  useEffect(() => {
    if (!queuedIds) return;
    void sendQueuedPireps();
    const timer = setInterval(sendQueuedPireps, RETRY_MS);
    return () => clearInterval(timer);
  }, [queuedIds]);
}
