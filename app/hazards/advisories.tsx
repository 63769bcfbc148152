import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { AdvisoryRow } from "@/components/hazards/AdvisoryRow";
import { FoldedRows } from "@/components/hazards/FoldedRows";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { Headline } from "@/components/ui/Headline";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";

import { NEARBY_ADVISORY_NM, type NearAdvisory } from "@/engine/weather/nearby";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useNearbyAdvisories, type NearbyAdvisories } from "@/hooks/weather/useHazards";

const row = (near: NearAdvisory): ReactElement => <AdvisoryRow key={near.advisory.id} {...near} />;

function Advisories({ nearby, farther, gaps }: NearbyAdvisories): ReactElement {
  const count = `${nearby.length}${gaps.length > 0 ? "+" : ""}`;
  const unknown = nearby.length === 0 && gaps.length > 0;
  return (
    <>
      <Headline
        size={unknown ? "figure" : "headline"}
        value={unknown ? "Unknown" : count}
        lines={["AIRMETs, SIGMETs and CWAs", `within ${NEARBY_ADVISORY_NM} NM`]}
      />
      {gaps.map((gap) => (
        <Note key={gap} tone="caution" text={gap} />
      ))}
      {nearby.map(row)}
      {farther.length > 0 ? (
        <Section caption="Farther Away">
          <FoldedRows items={farther} title={(folded) => `Show ${folded} More`}>
            {row}
          </FoldedRows>
        </Section>
      ) : null}
    </>
  );
}

export default function AdvisoriesScreen(): ReactElement {
  const place = useFocusPlace();
  const feed = useNearbyAdvisories(place);
  return (
    <Page title="Advisories">
      <HazardTabs current="advisories" />
      <PlaceRow caption="Near" />
      {place ? (
        <FeedState feed={feed} what="advisories">
          {(advisories) => <Advisories {...advisories} />}
        </FeedState>
      ) : null}
      <SampleOffer feed={feed} />
    </Page>
  );
}
