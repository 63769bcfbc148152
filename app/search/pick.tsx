import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { goBack, PageFrame } from "@/components/common/Page";
import { PlaceFinder } from "@/components/search/PlaceFinder";
import type { Place } from "@/engine/airports/places";
import { answerPick } from "@/hooks/places/pickPlace";
import { addFavorite } from "@/hooks/places/useFavorites";

export default function PickPlaceScreen(): ReactElement {
  const { title = "Add an Airport or Place", only } = useLocalSearchParams<{
    title?: string;
    only?: string;
  }>();
  const picked = useRef<Place | null>(null);

  // The caller hears only once this page has closed, so that it can navigate or set its own params.
  useEffect(() => () => answerPick(picked.current), []);

  function choose(place: Place): void {
    if (picked.current) return;
    picked.current = place;
    addFavorite(place);
    goBack();
  }

  return (
    <PageFrame title={title}>
      <PlaceFinder airportsOnly={only === "airports"} onChoose={choose} />
    </PageFrame>
  );
}
