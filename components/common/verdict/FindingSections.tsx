import { Fragment, type ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { ShortList } from "@/components/ui/ShortList";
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
  firstShown = Infinity,
}: FindingSectionProps): ReactElement | null {
  const all = assessment.findings.filter((finding) => finding.status === status);
  if (all.length === 0) return null;
  return (
    <Section caption={CAPTIONS[status]}>
      <ShortList items={all} first={all.slice(0, firstShown)} noun={CAPTIONS[status]}>
        {(shown) => {
          const steps = shown.map((finding) => remedyStep({ finding, assessment, route }));
          return shown.map((finding, index) => {
            const step = steps[index];
            const isLastOfItsKind = step && steps.findLastIndex((other) => other?.[0] === step[0]) === index;
            return (
              <Fragment key={`${index} ${finding.item} ${finding.at}`}>
                <FindingRow finding={finding} assessment={assessment} />
                {isLastOfItsKind ? <RemedyAction step={step} /> : null}
              </Fragment>
            );
          });
        }}
      </ShortList>
    </Section>
  );
}

/** Failing items first, then cautions, then all that is missing, since the pilot can settle much of that. */
export function Concerns(props: Omit<FindingSectionProps, "status">): ReactElement {
  return (
    <>
      <FindingSection {...props} status="fail" />
      <FindingSection {...props} status="caution" />
      <FindingSection {...props} status="unknown" firstShown={Infinity} />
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
