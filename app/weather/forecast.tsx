import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FavoriteStar } from "@/components/common/FavoriteStar";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { DayList } from "@/components/forecast/DayList";
import { HourList } from "@/components/forecast/HourList";
import { PresentDetails } from "@/components/forecast/PresentDetails";
import { PresentHeadline } from "@/components/forecast/PresentHeadline";
import { Message } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { placeParams, useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useForecast } from "@/hooks/weather/useForecast";

export default function ForecastScreen(): ReactElement {
  const place = useFocusPlace();
  const feed = useForecast(place);
  if (!place) {
    return (
      <Page title="Forecast">
        <PlaceRow />
      </Page>
    );
  }

  const params = placeParams(place);
  const links = (
    <Row style={styles.links}>
      <TextAction
        size="row"
        title="Radar"
        onPress={() => router.push({ pathname: "/weather/radar", params })}
      />
      <TextAction
        size="row"
        title="Warnings"
        onPress={() => router.push({ pathname: "/weather/warnings", params })}
      />
    </Row>
  );

  return (
    <Page title={place.name} action={<FavoriteStar place={place} />}>
      {feed.failure === "not-covered" ? (
        <Message text="Forecasts cover the United States and its territories. Choose a place there." />
      ) : (
        <FeedState feed={feed} what="the forecast">
          {(forecast) => (
            <>
              <PresentHeadline forecast={forecast} />
              {links}
              <HourList forecast={forecast} />
              <DayList forecast={forecast} />
              <PresentDetails forecast={forecast} />
            </>
          )}
        </FeedState>
      )}
      <SampleOffer feed={feed} />
      {feed.data || !feed.failure || feed.failure === "not-covered" ? null : links}
      <PlaceRow />
    </Page>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: "center" } });
