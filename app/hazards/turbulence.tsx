import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { HazardAdvisories, HazardPireps } from "@/components/hazards/aloft/HazardReports";
import { ModelLevels } from "@/components/hazards/aloft/ModelLevels";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";

export default function TurbulenceScreen(): ReactElement {
  const place = useFocusPlace();
  return (
    <Page title="Turbulence">
      <HazardTabs current="turbulence" />
      <PlaceRow caption="Over" />
      {place ? (
        <>
          <HazardAdvisories hazard="turbulence" place={place} />
          <ModelLevels hazard="turbulence" place={place} />
          <HazardPireps hazard="turbulence" place={place} />
        </>
      ) : null}
    </Page>
  );
}
