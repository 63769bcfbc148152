import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import type { Feed } from "@/engine/core/feed";
import { useNow } from "@/hooks/useNow";
import { feedAgeText, feedProblemText } from "@/utils/feedText";
import { capitalized } from "@/utils/weather/reportText";

/** Says so when one source of the forecast has failed, or is shown from an earlier copy. */
export function PartProblem({ part, what }: { part: Feed<unknown>; what: string }): ReactElement | null {
  const nowMs = useNow();
  if (!part.failure) return null;
  const text =
    part.data === null ? feedProblemText(part, what) : `${capitalized(what)}: ${feedAgeText(part, nowMs)}`;
  return <Note tone={part.failure === "not-covered" ? "muted" : "caution"} text={text} />;
}
