import { Fragment, useState, type ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Assessment, FindingStatus } from "@/engine/core/assessment";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { FindingRow } from "./FindingRow";
import { RemedyAction, remedyStep } from "./RemedyAction";

const CAPTIONS: Record<FindingStatus, string> = {
  fail: "Failing",
  caution: "Cautions",
  unknown: "Missing",
  pass: "Passed",
};
const FIRST_SHOWN = 8;

interface FindingSectionProps {
  status: FindingStatus;
  assessment: Assessment;
  route: Saved<Route>;
  firstShown?: number;
}

/** The findings of one status. A remedy follows the last finding that it would settle. */
export function FindingSection({
  status,
  assessment,
  route,
  firstShown = FIRST_SHOWN,
}: FindingSectionProps): ReactElement | null {
  const [whole, setWhole] = useState(false);
  const all = assessment.findings.filter((finding) => finding.status === status);
  if (all.length === 0) return null;
  const shown = whole || all.length <= firstShown + 1 ? all : all.slice(0, firstShown);
  const steps = shown.map((finding) => remedyStep({ finding, assessment, route }));
  return (
    <Section caption={CAPTIONS[status]}>
      {shown.map((finding, index) => {
        const step = steps[index];
        const isLastOfItsKind = step && steps.findLastIndex((other) => other?.[0] === step[0]) === index;
        return (
          <Fragment key={`${index} ${finding.item} ${finding.at}`}>
            <FindingRow finding={finding} assessment={assessment} />
            {isLastOfItsKind ? <RemedyAction step={step} /> : null}
          </Fragment>
        );
      })}
      {shown === all ? null : (
        <TextAction
          size="row"
          title={`Show All ${all.length}`}
          label={`Show All ${all.length} ${CAPTIONS[status]}`}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

/** Failing items first, then cautions, then what is missing. */
export function Concerns(props: Omit<FindingSectionProps, "status">): ReactElement {
  return (
    <>
      <FindingSection {...props} status="fail" />
      <FindingSection {...props} status="caution" />
      <FindingSection {...props} status="unknown" />
    </>
  );
}

export function NotChecked({ assessment }: { assessment: Assessment }): ReactElement {
  return (
    <Section caption="Not Checked">
      {assessment.notChecked.map((line) => (
        <Note key={line} tone="ink" text={line} />
      ))}
      <Note text="This is supplementary, not an official briefing. The decision is yours." />
    </Section>
  );
}
