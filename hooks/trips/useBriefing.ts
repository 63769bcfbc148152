import { useEffect, useEffectEvent, useState } from "react";
import { makeBriefing, type Briefing, type BriefingKind } from "@/utils/briefing/briefing";
import type { Briefed } from "@/utils/briefing/section";
import type { Judgement } from "./useJudgement";
import { useWeatherSource } from "@/hooks/shell/useSettings";

interface BriefingState {
  /** It stays as it was made, with its time, while the weather moves on. */
  briefing: Briefing | null;
  fetching: boolean;
  generate(kind: BriefingKind): Promise<void>;
}

/** A briefing is made only from weather that the backend has just confirmed, never from a cached copy. */
export function useBriefing({ refresh, ...briefed }: Briefed & Pick<Judgement, "refresh">): BriefingState {
  const { sample } = useWeatherSource();
  const [briefing, setBriefing] = useState<Briefing | null>(null);
  const [stage, setStage] = useState<"idle" | "fetching" | BriefingKind>("idle");

  // Finds out at once whether the backend can be reached.
  const checkConnection = useEffectEvent(() => void refresh());
  useEffect(() => checkConnection(), []);

  // The render after the refresh is the first to hold the new weather's judgement.
  if (stage === "route" || stage === "full") {
    setBriefing(makeBriefing(briefed, { kind: stage, sample }));
    setStage("idle");
  }

  async function generate(kind: BriefingKind): Promise<void> {
    setStage("fetching");
    setStage((await refresh()) ? kind : "idle");
  }

  return { briefing, fetching: stage === "fetching", generate };
}
