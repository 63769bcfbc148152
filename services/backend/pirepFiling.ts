import * as v from "valibot";
import { FILING_OUTCOMES, type FilingOutcome, type PirepFiling } from "@/engine/weather/pirepEncoding";
import { callBackend } from "./request";

const filingReply = v.object({ outcome: v.picklist(FILING_OUTCOMES) });

/** Null when there is no outcome yet. Sending it again is safe: the backend files each id once. */
export async function submitPirep({
  id,
  observedAt,
  sample,
  content,
}: PirepFiling): Promise<FilingOutcome | null> {
  const answer = await callBackend("/pireps", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ id, observedAt, sample, content }),
  });
  if ("failure" in answer) return null;
  if (answer.status === 400) return "refused";
  return answer.status === 200 && v.is(filingReply, answer.body) ? answer.body.outcome : null;
}
