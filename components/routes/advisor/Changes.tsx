import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import type { Assessment } from "@/engine/core/assessment";
import type { RecordStamp } from "@/engine/core/records";
import { ageText } from "@/engine/core/wording";
import { useChanges } from "@/hooks/trips/useChanges";
import { useNow } from "@/hooks/useNow";
import { placedText, STATUS_TONES, verdictWord } from "@/utils/trips/verdictText";

const LEADS = { new: "New", changed: "Now", cleared: "Gone" };
const MOST_SHOWN = 6;

export function Changes({
  route,
  assessment,
}: {
  route: RecordStamp;
  assessment: Assessment;
}): ReactElement | null {
  const nowMs = useNow();
  const since = useChanges(route, assessment);
  if (!since) return null;
  const { earlier, changes } = since;
  return (
    <Section caption={`Changed Since You Looked, ${ageText(Date.parse(earlier.lookedAt), nowMs)}`}>
      {verdictWord(earlier) === verdictWord(assessment) ? null : (
        <Note tone="ink" text={`It was ${verdictWord(earlier)}.`} />
      )}
      {changes.slice(0, MOST_SHOWN).map((change, index) => (
        <ListRow
          key={index}
          size="body"
          lead={LEADS[change.kind]}
          leadTone={change.kind === "cleared" ? "good" : STATUS_TONES[change.status]}
          title={placedText(change)}
          readings={[change.before && `Was: ${change.before}`]}
        />
      ))}
      {changes.length > MOST_SHOWN ? <Note text={`And ${changes.length - MOST_SHOWN} more.`} /> : null}
    </Section>
  );
}
