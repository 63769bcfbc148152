import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import type { Assessment, TripQuestion } from "@/engine/core/assessment";
import type { Trip } from "@/engine/core/trips";
import { useFixes } from "@/hooks/trips/useAdvice";
import { localAndZuluText } from "@/utils/localTime";
import { joinReadings } from "@/utils/unitText";
import { incompleteText, VERDICT_WORDS, verdictTone } from "@/utils/trips/verdictText";

export interface AdviceProps {
  question: TripQuestion;
  assessment: Assessment;
  onReplan(trip: Trip): void;
}

/** The smallest changes that improve the verdict, each judged before it is offered. */
export function FixList({ question, assessment, onReplan }: AdviceProps): ReactElement | null {
  const fixes = useFixes(assessment.verdict === "go" ? null : question);
  const hasObjection = assessment.findings.some(({ status }) => status === "fail" || status === "caution");
  if (assessment.verdict === "go" || (!hasObjection && !fixes?.length)) return null;
  const timeZone = assessment.movements[0]?.timeZone ?? "UTC";
  return (
    <Section caption="What Would Help">
      {fixes === null ? <Note text="Trying other times, altitudes and stops…" /> : null}
      {fixes?.length === 0 ? (
        <Note tone="ink" text="No change of time, altitude, fuel or stops improves this verdict." />
      ) : null}
      {fixes?.map((fix) => (
        <ListRow
          key={fix.text}
          lead={VERDICT_WORDS[fix.verdict]}
          leadTone={verdictTone(fix)}
          wideLead
          title={fix.text}
          readings={[
            fix.trip.departureTime !== question.trip.departureTime &&
              localAndZuluText(Date.parse(fix.trip.departureTime), timeZone, question.nowMs),
            joinReadings(incompleteText(fix), fix.reason && `Still: ${fix.reason}`),
          ]}
          onPress={() => onReplan(fix.trip)}
        />
      ))}
    </Section>
  );
}
