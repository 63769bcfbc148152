import { useEffect, useState } from "react";
import type { Saved } from "@/engine/core/records";
import { DAY_MS, toIso } from "@/engine/core/time";
import type { OwnPirep, PirepContent } from "@/engine/weather/pirepEncoding";
import { callBackend } from "@/services/backend/request";
import { newId } from "@/services/newId";
import { ownPireps } from "@/stores/pirepQueue";
import { useNow } from "@/hooks/useNow";
import { useRecords } from "@/hooks/useRecords";
import { useWeatherSource } from "@/hooks/shell/useSettings";

export const removeOwnPirep = ownPireps.remove;

/** Those of the last day, and any still queued, newest first. Sample reports show only with sample weather. */
export function useOwnPireps(): Saved<OwnPirep>[] {
  const nowMs = useNow();
  const { sample } = useWeatherSource();
  return useRecords(ownPireps)
    .filter(
      (report) =>
        (sample || !report.sample) && (!report.outcome || nowMs - Date.parse(report.observedAt) < DAY_MS),
    )
    .sort((a, b) => Date.parse(b.observedAt) - Date.parse(a.observedAt));
}

/** Queues the form's report. A second press of the same form adds nothing. */
export function useQueuePirep(): (content: PirepContent, observedAtMs: number) => void {
  const [id] = useState(() => newId());
  const { sample } = useWeatherSource();
  // On a first run only the backend can say that it is a demo, and the report has to know.
  useEffect(() => void callBackend("/health"), []);
  return (content, observedAtMs) => {
    if (!ownPireps.get(id))
      ownPireps.save({ content, observedAt: toIso(observedAtMs), sample, outcome: null }, id);
  };
}
