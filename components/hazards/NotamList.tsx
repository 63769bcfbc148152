import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { ListRow } from "@/components/ui/ListRow";
import { Message, Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import type { Notam } from "@/engine/core/reports";
import { countText } from "@/engine/core/wording";
import { isClosure, notamEffectAt, orderNotams } from "@/engine/weather/notam";
import { useNow } from "@/hooks/useNow";
import { useNotams } from "@/hooks/weather/useStation";
import { zuluDayText } from "@/utils/weather/hazardText";
import { joinReadings } from "@/utils/unitText";
import { FoldedRows } from "./FoldedRows";

function validityText({ validFrom, validTo, estimated }: Notam, nowMs: number): string {
  const start = validFrom ? `From ${zuluDayText(validFrom, nowMs)}` : "Start unknown";
  if (!validTo) return `${start}, no end given`;
  return `${start} to ${estimated ? "about " : ""}${zuluDayText(validTo, nowMs)}`;
}

function NotamRow({ notam }: { notam: Notam }): ReactElement {
  const nowMs = useNow();
  const { inEffect, airportClosed, closedRunways } = notamEffectAt(notam, nowMs);
  const closure = isClosure(notam);
  return (
    <ListRow
      size={closure ? "row" : "body"}
      title={notam.text}
      tone={airportClosed || closedRunways.length > 0 ? "bad" : closure ? "caution" : "ink"}
      readings={[
        joinReadings(
          inEffect ? "In effect" : "Not in effect now",
          notam.schedule,
          notam.id !== notam.text && notam.id,
        ),
        validityText(notam, nowMs),
      ]}
    />
  );
}

function Notices({ notams, ident }: { notams: Notam[]; ident: string }): ReactElement {
  const standing = orderNotams(notams, useNow());
  if (standing.length === 0) return <Message text={`The FAA lists no NOTAMs for ${ident}.`} />;
  const closures = standing.filter(isClosure);
  const others = standing.filter((notam) => !isClosure(notam));
  const row = (notam: Notam): ReactElement => <NotamRow key={notam.id + notam.text} notam={notam} />;
  return (
    <>
      <Section caption="Closures">
        {closures.length > 0 ? closures.map(row) : <Type>No airport or runway closure is listed.</Type>}
      </Section>
      {others.length > 0 ? (
        <Section caption="Other Notices">
          <FoldedRows items={others} title={(count) => `Show ${countText(count, "More NOTAM")}`}>
            {row}
          </FoldedRows>
        </Section>
      ) : null}
    </>
  );
}

/** An airport's NOTAMs: closures first, and the rest one tap away. */
export function NotamList({ airport }: { airport: Airport }): ReactElement {
  const feed = useNotams(airport);
  return (
    <>
      <FeedState feed={feed} what="NOTAMs">
        {(notams) => <Notices key={airport.ident} notams={notams} ident={airport.ident} />}
      </FeedState>
      {feed.failure ? (
        <Note tone="ink" text="Check them at notams.aim.faa.gov or with Flight Service, 1-800-WX-BRIEF." />
      ) : null}
      <SampleOffer feed={feed} />
    </>
  );
}
