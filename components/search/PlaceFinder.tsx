import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/Icon";
import { Message, Note } from "@/components/ui/Message";
import { ScrollList } from "@/components/ui/ScrollArea";
import { Section } from "@/components/ui/Section";
import { airportPlace, placeId, type Place } from "@/engine/airports/places";
import { SHORTEST_QUERY, type SearchMatch } from "@/engine/airports/search";
import { useAirportDataDate } from "@/hooks/places/useAirports";
import { useFavorites } from "@/hooks/places/useFavorites";
import { usePlaceSearch, useSurroundings } from "@/hooks/places/usePlaceSearch";
import { READABLE_WIDTH, SPACE } from "@/theme/sizes";
import { CurrentLocation } from "./CurrentLocation";
import { PlaceResult } from "./PlaceResult";

const WITHOUT_MATCHES = {
  loading: "Loading the airports and towns…",
  failed: "The list of airports and towns could not be loaded. Check your connection.",
  ready: "Nothing matches. Try an airport's id, or the nearest larger town.",
};

const placeOf = (match: SearchMatch): Place => ("ident" in match ? airportPlace(match) : match);

interface PlaceFinderProps {
  airportsOnly?: boolean;
  onChoose(place: Place): void;
}

/** The search field over its matches or, until something is typed, over the Favorites. */
export function PlaceFinder({ airportsOnly = false, onChoose }: PlaceFinderProps): ReactElement {
  const [typed, setTyped] = useState("");
  const favorites = useFavorites().filter(({ icao }) => icao || !airportsOnly);
  const { matches, state, bestMatch } = usePlaceSearch(typed, airportsOnly, favorites.length === 0);
  const { found, locate } = useSurroundings();
  const dataDate = useAirportDataDate();
  const searching = typed.trim().length >= SHORTEST_QUERY;
  const prompt = airportsOnly ? "Search for an airport" : "Search for an airport or town";

  async function chooseBest(): Promise<void> {
    const match = await bestMatch();
    if (match) onChoose(placeOf(match));
  }

  const overFavorites = (
    <>
      <CurrentLocation found={found} airportsOnly={airportsOnly} onLocate={locate} onChoose={onChoose} />
      {favorites.length > 0 ? <Section caption="Favorites">{null}</Section> : null}
    </>
  );

  return (
    <>
      <View style={styles.field}>
        <Field
          caption={prompt}
          captionHidden
          placeholder={prompt}
          returnKeyType="search"
          autoFocus={favorites.length === 0}
          value={typed}
          onChange={setTyped}
          onSubmit={chooseBest}
          trailing={typed ? <IconButton name="close" label="Clear" onPress={() => setTyped("")} /> : null}
        />
      </View>
      <ScrollList<SearchMatch>
        data={searching ? matches : favorites}
        // Matches are keyed by rank, so that a keystroke changes the rows' text and not the rows.
        keyExtractor={(match, rank) => (searching ? String(rank) : placeId(placeOf(match)))}
        renderItem={({ item }) => <PlaceResult match={item} onChoose={onChoose} />}
        ListHeaderComponent={searching ? null : overFavorites}
        ListEmptyComponent={searching ? <Message text={WITHOUT_MATCHES[state]} /> : null}
        ListFooterComponent={
          <Section>
            <Note
              text={`US airports are from FAA data of ${dataDate}. Check the Chart Supplement before flight.`}
            />
          </Section>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center", paddingHorizontal: SPACE.gutter },
});
