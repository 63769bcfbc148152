import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { FoldedRows } from "@/components/hazards/FoldedRows";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { OwnPireps } from "@/components/hazards/OwnPireps";
import { PirepRow } from "@/components/hazards/PirepRow";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Pirep } from "@/engine/core/reports";
import { countText } from "@/engine/core/wording";
import type { Near } from "@/engine/weather/nearby";
import { useFocusPlace } from "@/hooks/useFocusPlace";
import { PIREP_RADIUS_NM, useNearbyPireps } from "@/hooks/useHazards";

const SHOWN_AT_FIRST = 15;

function Reports({ pireps }: { pireps: Near<Pirep>[] }): ReactElement {
  if (pireps.length === 0)
    return <Type>No pilot has reported from here lately. That does not mean the air is smooth.</Type>;
  // An urgent report is never folded away.
  const shownAtFirst = Math.max(SHOWN_AT_FIRST, pireps.findLastIndex(({ urgent }) => urgent) + 1);
  return (
    <FoldedRows
      key={shownAtFirst}
      items={pireps}
      shownAtFirst={shownAtFirst}
      title={(count) => `Show ${countText(count, "More Report")}`}
    >
      {(pirep) => <PirepRow key={pirep.id} pirep={pirep} />}
    </FoldedRows>
  );
}

export default function PirepsScreen(): ReactElement {
  const params = useLocalSearchParams();
  const place = useFocusPlace();
  const feed = useNearbyPireps(place);
  return (
    <Page title="PIREPs">
      <HazardTabs current="pireps" />
      <PlaceRow caption="Near" />
      <TextAction title="Submit PIREP" onPress={() => router.push({ pathname: "/hazards/submit", params })} />
      <OwnPireps />
      {place ? (
        <Section caption={`Within ${PIREP_RADIUS_NM} NM, Nearest First`}>
          <FeedState feed={feed} what="PIREPs">
            {(pireps) => <Reports pireps={pireps} />}
          </FeedState>
          <SampleOffer feed={feed} />
        </Section>
      ) : null}
    </Page>
  );
}
