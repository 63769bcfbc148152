import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { PageFrame } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { DayList } from "@/components/forecast/DayList";
import { PresentHeadline } from "@/components/forecast/PresentHeadline";
import type { MapWindow } from "@/components/map/camera";
import { toAreas } from "@/components/radar/overlays";
import { RadarLegend } from "@/components/radar/RadarLegend";
import { RadarMap } from "@/components/radar/RadarMap";
import { MetarReadings } from "@/components/station/MetarReadings";
import { StationHeadline } from "@/components/station/StationHeadline";
import { TvBoard } from "@/components/tv/TvBoard";
import { Choices } from "@/components/ui/Choices";
import { Column, Row } from "@/components/ui/Row";
import { ScrollArea } from "@/components/ui/ScrollArea";
import { TextAction } from "@/components/ui/TextAction";
import type { Airport } from "@/engine/core/airports";
import { positionAlong } from "@/engine/core/geometry";
import type { Favorite } from "@/engine/core/records";
import { pickNewFavorite } from "@/hooks/places/pickPlace";
import { refocusScreen, useFocusAirport, useFocusPlace, type Place } from "@/hooks/places/useFocusPlace";
import { useForecast } from "@/hooks/weather/useForecast";
import { useRadarItems } from "@/hooks/weather/useRadar";
import { useStationObservation } from "@/hooks/weather/useStation";
import { SPACE, WIDE_WIDTH } from "@/theme/sizes";

const PANES = ["Board", "Station", "Forecast", "Radar"].map((title) => ({ title, value: title }));
const RADAR_RADIUS_NM = 60;

function Station({ airport }: { airport: Airport }): ReactElement {
  const observation = useStationObservation(airport);
  const { metar, metarFeed } = observation;
  return (
    <Row>
      <Column style={styles.half}>
        <StationHeadline airport={airport} observation={observation} />
      </Column>
      <Column style={styles.half}>
        <FeedState feed={metarFeed} what="the METAR">
          {() => metar && <MetarReadings metar={metar} />}
        </FeedState>
        <SampleOffer feed={metarFeed} />
      </Column>
    </Row>
  );
}

function Forecast({ place }: { place: Place }): ReactElement {
  return (
    <FeedState feed={useForecast(place)} what="the forecast">
      {(forecast) => (
        <Row>
          <Column style={styles.half}>
            <PresentHeadline forecast={forecast} />
          </Column>
          <Column style={styles.half}>
            <DayList forecast={forecast} />
          </Column>
        </Row>
      )}
    </FeedState>
  );
}

function Radar({ place }: { place: Place }): ReactElement {
  const [view, setView] = useState<MapWindow | null>(null);
  const { items, gaps } = useRadarItems();
  const areas = useMemo(() => toAreas(items), [items]);
  const around = useMemo(
    () => ({
      fit: [0, 180].map((courseDeg) => positionAlong(place, courseDeg, RADAR_RADIUS_NM)),
      markers: [{ ...place, id: "place", tone: "ink" as const, label: place.icao ?? place.name }],
    }),
    [place],
  );
  const summary = `Radar around ${place.name}.${gaps.length > 0 ? " Some outlines may be missing." : ""}`;
  return (
    <>
      <RadarMap {...around} areas={areas} view={view} onViewChange={setView} summary={summary} />
      <RadarLegend />
    </>
  );
}

export default function TvScreen(): ReactElement {
  const [pane, setPane] = useState("Board");
  const place = useFocusPlace();
  const airport = useFocusAirport();

  function open(favorite: Favorite): void {
    refocusScreen(favorite);
    setPane(favorite.icao ? "Station" : "Forecast");
  }

  return (
    <PageFrame title={pane === "Board" || !place ? "Weather" : (place.icao ?? place.name)}>
      <View style={styles.menu}>
        <Choices tabs caption="View" size="action" options={PANES} value={pane} onChange={setPane} />
      </View>
      <ScrollArea key={pane} maxWidth={WIDE_WIDTH}>
        {pane === "Station" && airport ? <Station airport={airport} /> : null}
        {pane === "Forecast" && place ? <Forecast place={place} /> : null}
        {pane === "Radar" && place ? <Radar place={place} /> : null}
        {pane === "Board" ? (
          <>
            <TvBoard onOpen={open} />
            <Row style={styles.links}>
              <TextAction size="row" title="Add a Place" onPress={() => void pickNewFavorite()} />
              <TextAction size="row" title="Go/No-Go" onPress={() => router.push("/preflight/go-no-go")} />
              <TextAction size="row" title="Settings" onPress={() => router.push("/settings")} />
            </Row>
          </>
        ) : (
          <PlaceRow airportsOnly={pane === "Station"} />
        )}
      </ScrollArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  menu: { alignItems: "center", paddingHorizontal: SPACE.gutter },
  half: { flexBasis: 300 },
  links: { paddingTop: SPACE.medium },
});
