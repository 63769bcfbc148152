import type { ReactElement } from "react";
import { View } from "react-native";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import type { Saved } from "@/engine/core/records";
import {
  encodePirep,
  isTooOldToFile,
  type FilingOutcome,
  type OwnPirep,
} from "@/engine/weather/pirepEncoding";
import { useNow } from "@/hooks/useNow";
import { removeOwnPirep, useOwnPireps } from "@/hooks/pilot/useOwnPireps";
import { useWeatherSource } from "@/hooks/shell/useSettings";
import type { Tone } from "@/theme/palettes";
import { pirepReadOut } from "@/utils/weather/pirepText";

type Status = [title: string, tone: Tone, reason: string];

const QUEUED: Status = ["Queued", "caution", "It is sent when the app is open and has a connection."];
const HELD: Status = [
  "Queued",
  "caution",
  "It is a real report, so it waits until the app is on live weather.",
];
const PRACTICE: Status = ["Submitted to the Sample", "ink", "Practice only. Nothing went to Flight Service."];
const STATUSES: Record<FilingOutcome, Status> = {
  submitted: ["Submitted", "good", "Flight Service accepted it."],
  "no-account": ["Not Filed", "bad", "This server has no working Flight Service account."],
  "too-old": ["Not Filed", "bad", "It is more than an hour old."],
  refused: [
    "Not Filed",
    "bad",
    "It was not accepted. Check the location, the aircraft type and this device's clock.",
  ],
  unconfirmed: ["Not Confirmed", "bad", "Flight Service gave no clear answer, so it may not be filed."],
};

function OwnPirepRow({ report }: { report: Saved<OwnPirep> }): ReactElement {
  const nowMs = useNow();
  const { id, sample, content, observedAt } = report;
  const held = useWeatherSource().sample && !sample;
  const outcome = report.outcome ?? (!held && isTooOldToFile(observedAt, nowMs) ? "too-old" : null);
  const waiting = held ? HELD : QUEUED;
  const [title, tone, reason] = !outcome
    ? waiting
    : sample && outcome === "submitted"
      ? PRACTICE
      : STATUSES[outcome];
  return (
    <View aria-live="polite">
      <ListRow title={title} tone={tone} readings={[encodePirep(content, observedAt), reason]} />
      {outcome && outcome !== "submitted" ? (
        <>
          <Note tone="ink" text="Read it to ATC, or to Flight Service on 122.2 or 1-800-WX-BRIEF:" />
          <Type selectable>{pirepReadOut(report)}</Type>
        </>
      ) : null}
      {report.outcome ? null : (
        <ConfirmedAction
          title="Withdraw"
          question="Stop trying to send this report?"
          onConfirm={() => removeOwnPirep(id)}
        />
      )}
    </View>
  );
}

/** What became of the reports made on this device. */
export function OwnPireps(): ReactElement | null {
  const reports = useOwnPireps();
  if (reports.length === 0) return null;
  return (
    <Section caption="Your Reports">
      {reports.map((report) => (
        <OwnPirepRow key={report.id} report={report} />
      ))}
    </Section>
  );
}
