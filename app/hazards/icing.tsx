import type { ReactElement } from "react";
import { FeedState } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { FreezingLevel } from "@/components/hazards/aloft/FreezingLevel";
import { HazardAdvisories, HazardPireps } from "@/components/hazards/aloft/HazardReports";
import { ModelLevels } from "@/components/hazards/aloft/ModelLevels";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useWindsAloft } from "@/hooks/weather/useWindsAloft";

export default function IcingScreen(): ReactElement {
  const place = useFocusPlace();
  const feed = useWindsAloft(place);
  return (
    <Page title="Icing">
      <HazardTabs current="icing" />
      <PlaceRow caption="Over" />
      {place ? (
        <>
          <FeedState feed={feed} what="the freezing level">
            {(column) => <FreezingLevel column={column} />}
          </FeedState>
          <HazardAdvisories hazard="icing" place={place} />
          <ModelLevels hazard="icing" place={place} />
          <HazardPireps hazard="icing" place={place} />
        </>
      ) : null}
    </Page>
  );
}
