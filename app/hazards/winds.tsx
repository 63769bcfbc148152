import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { WindLevels } from "@/components/hazards/aloft/WindLevels";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useWindsAloft } from "@/hooks/weather/useWindsAloft";

export default function WindsScreen(): ReactElement {
  const place = useFocusPlace();
  const feed = useWindsAloft(place);
  return (
    <Page title="Winds Aloft">
      <HazardTabs current="winds" />
      <PlaceRow caption="Over" />
      {place ? (
        <FeedState feed={feed} what="winds aloft">
          {(column) => <WindLevels column={column} />}
        </FeedState>
      ) : null}
      <SampleOffer feed={feed} />
    </Page>
  );
}
