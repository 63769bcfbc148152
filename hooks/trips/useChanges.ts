import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import type { Assessment } from "@/engine/core/assessment";
import type { RecordStamp } from "@/engine/core/records";
import { toIso } from "@/engine/core/time";
import { changesBetween, concernsOf, type Change, type Look } from "@/engine/decision/changes";
import { connection, sourceName, weatherNowMs } from "@/services/backend/connection";
import { looks } from "@/stores/looks";
import { useActiveMinimums } from "@/hooks/pilot/useMinimums";

/** What is different since the pilot last had this same plan on screen; null when nothing is. */
export function useChanges(
  route: RecordStamp,
  assessment: Assessment,
): { earlier: Look; changes: Change[] } | null {
  const focused = useIsFocused();
  const source = useStore(connection, sourceName);
  const plan = [route.updatedAt, useActiveMinimums()?.updatedAt, source].join();
  const { verdict, complete } = assessment;
  const concerns = useMemo(() => concernsOf(assessment), [assessment]);
  const [earlier, setEarlier] = useState<Look | null>(null);

  useEffect(() => {
    if (!focused) return;
    void looks.open().then(() => {
      const stored = looks.get(route.id);
      const look = { plan, verdict, complete, concerns, lookedAt: toIso(weatherNowMs()) };
      setEarlier((held) => [held, stored].find((each) => each?.plan === plan) ?? look);
      looks.save(look, route.id);
    });
  }, [focused, route.id, plan, verdict, complete, concerns]);

  if (earlier?.plan !== plan) return null;
  const changes = changesBetween(earlier.concerns, concerns);
  return changes.length > 0 ? { earlier, changes } : null;
}
