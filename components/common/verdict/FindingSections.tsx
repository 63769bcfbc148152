import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { ShortList } from "@/components/ui/ShortList";
import type { Assessment, Finding, FindingStatus } from "@/engine/core/assessment";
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
  const found = assessment.findings.filter((finding) => finding.status === status);
  // An objection in the same words at the same airport is listed once, with its other times.
  const alike = (finding: Finding): Finding[] =>
    status === "pass"
      ? [finding]
      : found.filter(({ at, text }) => at === finding.at && text === finding.text);
  const all = found.filter((finding) => alike(finding)[0] === finding);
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
                <FindingRow finding={finding} repeats={alike(finding).slice(1)} assessment={assessment} />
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

export function NotChecked({
  assessment,
  route,
}: Pick<FindingSectionProps, "assessment" | "route">): ReactElement {
  const withoutTerrain = assessment.legs.findIndex(
    (_, index) => route.waypoints[index]?.highestTerrainFt === undefined,
  );
  const leg = assessment.legs[withoutTerrain];
  return (
    <Section caption="Not Checked">
      {assessment.notChecked.map((line) => (
        <Note key={line} tone="ink" text={line} />
      ))}
      {leg ? (
        <RemedyAction
          step={[
            `Enter the Terrain for ${leg.from}–${leg.to}`,
            () => router.push(`/routes/${route.id}/point?index=${withoutTerrain}`),
          ]}
        />
      ) : null}
      <Note text="This is supplementary, not an official briefing. The decision is yours." />
    </Section>
  );
}
