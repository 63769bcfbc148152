import { router } from "expo-router";
import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { ListRow } from "@/components/ui/ListRow";
import { Message } from "@/components/ui/Message";
import type { Airport } from "@/engine/core/airports";
import type { Position } from "@/engine/core/geometry";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { NEARBY_STATION_NM, useNearbyStations, type NearbyStation } from "@/hooks/weather/useStation";
import { offsetText } from "@/utils/weather/hazardText";
import { conditionsText, metarLabel, observedText, weatherText } from "@/utils/weather/reportText";
import { joinReadings } from "@/utils/unitText";

const NONE_NEAR = `No airport within ${NEARBY_STATION_NM} NM is reporting its weather.`;

function StationRow({ station }: { station: NearbyStation }): ReactElement {
  const nowMs = useNow();
  const { reportWind } = useChosenUnits();
  const { ident, name } = station.airport;
  const { word, tone } = metarLabel(station, nowMs);
  return (
    <ListRow
      lead={ident}
      title={word}
      tone={tone}
      readings={[
        joinReadings(name, offsetText(station)),
        conditionsText(station, reportWind),
        joinReadings(weatherText(station), observedText(station, nowMs)),
      ]}
      onPress={() => router.push(`/station/${ident}`)}
    />
  );
}

interface NearbyStationsProps {
  place: Position;
  without?: Airport;
  mostShown: number;
}

export function NearbyStations({ place, without, mostShown }: NearbyStationsProps): ReactElement {
  const feed = useNearbyStations(place);
  if (!feed) return <Message text={NONE_NEAR} />;
  return (
    <>
      <FeedState feed={feed} what="nearby stations">
        {(stations) => {
          const shown = stations
            .filter(({ airport }) => airport.ident !== without?.ident)
            .slice(0, mostShown);
          if (shown.length === 0) return <Message text={NONE_NEAR} />;
          return shown.map((station) => <StationRow key={station.stationId} station={station} />);
        }}
      </FeedState>
      <SampleOffer feed={feed} />
    </>
  );
}
