import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { NotamList } from "@/components/hazards/NotamList";
import { Message, Note } from "@/components/ui/Message";
import { useFocusAirport, useFocusPlace } from "@/hooks/places/useFocusPlace";

export default function NotamsScreen(): ReactElement {
  const place = useFocusPlace();
  const airport = useFocusAirport();
  return (
    <Page title="NOTAMs">
      <HazardTabs current="notams" />
      <PlaceRow airportsOnly caption="Departure" />
      {airport && !place?.icao ? (
        <Note tone="ink" text={`Nearest airport: ${airport.ident} ${airport.name}`} />
      ) : null}
      {airport ? <NotamList airport={airport} /> : null}
      {place && airport === null ? <Message text="No airport is near this place. Choose one above." /> : null}
    </Page>
  );
}
