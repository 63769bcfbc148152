import type { ReactElement } from "react";
import { JudgedPage, type JudgedRoute } from "@/components/routes/advisor/JudgedPage";
import { NavLogTable } from "@/components/routes/advisor/NavLogTable";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { HOUR_MS } from "@/engine/core/time";
import { printHtml, shareText } from "@/hooks/files";
import { useBriefing } from "@/hooks/trips/useBriefing";
import { BRIEFING_LABEL, sectionTitle, type Briefing } from "@/utils/briefing/briefing";
import { briefingHtml, briefingText } from "@/utils/briefing/documents";

function share(briefing: Briefing): void {
  shareText(briefing.title, briefingText(briefing)).then(
    (how) => how === "copied" && showNotice("The briefing is on the clipboard."),
    () => showNotice("The briefing could not be shared. Try Print."),
  );
}

function print(briefing: Briefing): void {
  printHtml(briefingHtml(briefing)).catch(() => showNotice("The briefing was not printed."));
}

function BriefingSections({ briefing, nowMs }: { briefing: Briefing; nowMs: number }): ReactElement {
  return (
    <Section>
      <Type size="row" role="heading" aria-level={2}>
        {briefing.title}
      </Type>
      {briefing.heading.map((line) => (
        <Note key={line} tone="ink" text={line} />
      ))}
      {nowMs - briefing.madeAtMs > HOUR_MS ? (
        <Note tone="caution" text="This briefing is over an hour old. Make a new one." />
      ) : null}
      <Row>
        <TextAction size="row" title="Share" onPress={() => share(briefing)} />
        <TextAction size="row" title="Print" onPress={() => print(briefing)} />
      </Row>
      {briefing.sections.map((section) => (
        <Section key={section.title}>
          <Type size="row" role="heading" aria-level={3}>
            {sectionTitle(section)}
          </Type>
          {section.lines.map((line) => (
            <Note key={line} tone="ink" text={line} />
          ))}
          {section.gaps.map((gap) => (
            <Note key={gap} tone="caution" text={gap} />
          ))}
        </Section>
      ))}
      {briefing.legs.length > 0 ? (
        <Section caption="Nav Log">
          <NavLogTable legs={briefing.legs} />
        </Section>
      ) : null}
    </Section>
  );
}

function BriefingDesk(judged: JudgedRoute): ReactElement {
  const { briefing, fetching, generate } = useBriefing(judged);
  const unreachable = judged.area.failure !== null;
  const disabled = unreachable || fetching;
  return (
    <>
      <TextAction
        title="Route Briefing"
        detail="The weather, in the standard order"
        disabled={disabled}
        onPress={() => void generate("route")}
      />
      <TextAction
        title="Full Briefing"
        detail="With NOTAMs, fuel, weight and the verdict"
        disabled={disabled}
        onPress={() => void generate("full")}
      />
      {unreachable ? (
        <Note
          tone="caution"
          text="A briefing needs fresh weather, so it is off until the server can be reached."
        />
      ) : null}
      {fetching ? <Note text="Fetching the latest weather…" /> : null}
      {briefing ? (
        <BriefingSections briefing={briefing} nowMs={judged.question.nowMs} />
      ) : (
        <Note text={BRIEFING_LABEL} />
      )}
    </>
  );
}

export default function BriefingScreen(): ReactElement {
  return <JudgedPage title="Briefing">{(judged) => <BriefingDesk {...judged} />}</JudgedPage>;
}
