import { useState, type ReactElement } from "react";
import { FavoriteStar } from "@/components/common/FavoriteStar";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { AirportPage } from "@/components/station/AirportPage";
import { AtisBroadcasts } from "@/components/station/AtisBroadcasts";
import { MetarReadings } from "@/components/station/MetarReadings";
import { NearbyStations } from "@/components/station/NearbyStations";
import { StationHeadline } from "@/components/station/StationHeadline";
import { StationLinks } from "@/components/station/StationLinks";
import { TafRows } from "@/components/station/TafRows";
import { Choices } from "@/components/ui/Choices";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import { useStationWeather, type StationWeather } from "@/hooks/weather/useStation";

const TABS = [
  { value: "reports", title: "Reports" },
  { value: "atis", title: "D-ATIS" },
] as const;
const NEAREST_SHOWN = 3;

function Reports({ airport, weather }: { airport: Airport; weather: StationWeather }): ReactElement {
  const { metar, metarFeed, stale, tafs, tafFeed } = weather;
  return (
    <>
      <FeedState feed={metarFeed} what="the METAR">
        {() => (metar ? <MetarReadings metar={metar} /> : null)}
      </FeedState>
      <SampleOffer feed={metarFeed} />
      {metarFeed.data && !metarFeed.failure && (!metar || stale) ? (
        <Section caption="Nearest Stations">
          <NearbyStations place={airport} without={airport} mostShown={NEAREST_SHOWN} />
        </Section>
      ) : null}
      <Section caption="TAF">
        <FeedState feed={tafFeed} what="the TAF">
          {() =>
            tafs.length > 0 ? (
              tafs.map((taf) => <TafRows key={taf.raw} taf={taf} airport={airport} />)
            ) : (
              <Type>{`${airport.ident} has no current TAF.`}</Type>
            )
          }
        </FeedState>
      </Section>
    </>
  );
}

function Station({ airport }: { airport: Airport }): ReactElement {
  const weather = useStationWeather(airport);
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("reports");
  return (
    <>
      <StationHeadline airport={airport} observation={weather} />
      <Choices tabs caption="Station" size="body" options={TABS} value={tab} onChange={setTab} />
      {tab === "atis" ? (
        <AtisBroadcasts airport={airport} />
      ) : (
        <Reports airport={airport} weather={weather} />
      )}
      <StationLinks airport={airport} />
    </>
  );
}

export default function StationScreen(): ReactElement {
  return (
    <AirportPage action={(airport) => <FavoriteStar place={airport} />}>
      {(airport) => <Station airport={airport} />}
    </AirportPage>
  );
}
