import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { NearbyStations } from "@/components/station/NearbyStations";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";

const MOST_SHOWN = 20;

export default function NearbyScreen(): ReactElement {
  const place = useFocusPlace();
  return (
    <Page title="Nearby Stations">
      <PlaceRow caption="Near" />
      {place ? <NearbyStations place={place} mostShown={MOST_SHOWN} /> : null}
    </Page>
  );
}
