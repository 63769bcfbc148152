import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Place } from "@/engine/airports/places";
import type { Locating } from "@/hooks/places/usePlaceSearch";
import { PlaceResult } from "./PlaceResult";

const PROBLEMS = {
  refused: "Location is not allowed. Search above instead; nearby lists use your first Favorite.",
  unavailable: "Your location could not be found. Try again, or search above.",
};

interface CurrentLocationProps {
  found: Locating;
  airportsOnly: boolean;
  onLocate(): void;
  onChoose(place: Place): void;
}

export function CurrentLocation({
  found,
  airportsOnly,
  onLocate,
  onChoose,
}: CurrentLocationProps): ReactElement {
  const here = typeof found === "object" ? found : null;
  return (
    <>
      <TextAction
        size="row"
        title={found === "locating" ? "Finding Your Location…" : "Use Current Location"}
        disabled={found === "locating"}
        onPress={onLocate}
      />
      {found === "refused" || found === "unavailable" ? <Note tone="caution" text={PROBLEMS[found]} /> : null}
      {here ? (
        <Section caption="Near You">
          {airportsOnly ? null : <PlaceResult match={here.place} onChoose={onChoose} />}
          {here.airports.map(({ airport, distanceNm }) => (
            <PlaceResult key={airport.ident} match={airport} distanceNm={distanceNm} onChoose={onChoose} />
          ))}
          {here.airports.length === 0 ? <Note text="No public airport is near you. Search above." /> : null}
        </Section>
      ) : null}
    </>
  );
}
