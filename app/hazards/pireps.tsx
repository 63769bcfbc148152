import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { OwnPireps } from "@/components/hazards/OwnPireps";
import { PirepList } from "@/components/hazards/PirepList";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Pirep } from "@/engine/core/reports";
import type { Near } from "@/engine/weather/nearby";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { PIREP_RADIUS_NM, useNearbyPireps } from "@/hooks/weather/useHazards";

const SHOWN_AT_FIRST = 15;

function Reports({ pireps }: { pireps: Near<Pirep>[] }): ReactElement {
  if (pireps.length === 0)
    return <Type>No pilot has reported from here lately. That does not mean the air is smooth.</Type>;
  return <PirepList pireps={pireps} shownAtFirst={SHOWN_AT_FIRST} />;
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
