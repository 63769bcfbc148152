import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { PlaceWarnings } from "@/components/radar/PlaceWarnings";
import { Message } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { placeId } from "@/engine/airports/places";
import { pickNewFavorite } from "@/hooks/places/pickPlace";
import { useFavorites } from "@/hooks/places/useFavorites";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";

export default function WarningsScreen(): ReactElement {
  const focus = useFocusPlace();
  const others = useFavorites().filter((favorite) => !focus || placeId(favorite) !== placeId(focus));
  const places = focus ? [focus, ...others] : others;
  return (
    <Page title="Warnings and Watches">
      {places.length === 0 ? (
        <Message text="Save an airport or place to see its warnings and watches." />
      ) : null}
      {places.map((place, index) => (
        <PlaceWarnings key={placeId(place)} place={place} offersSample={index === 0} />
      ))}
      <Section>
        <TextAction size="row" title="Add an airport or place" onPress={() => void pickNewFavorite()} />
        <TextAction
          size="row"
          title="Notify Me of Warnings"
          onPress={() => router.push("/settings/alerts")}
        />
      </Section>
    </Page>
  );
}
