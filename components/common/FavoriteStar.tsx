import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/Icon";
import { airportPlace, type Place } from "@/engine/airports/places";
import type { Airport } from "@/engine/core/airports";
import { toggleFavorite, useIsFavorite } from "@/hooks/places/useFavorites";

/** For the title bar's right slot. */
export function FavoriteStar({ place: shown }: { place: Place | Airport }): ReactElement {
  const place = "ident" in shown ? airportPlace(shown) : shown;
  const saved = useIsFavorite(place);
  return (
    <IconButton
      name={saved ? "star" : "star-border"}
      label={saved ? "Remove from Favorites" : "Save to Favorites"}
      onPress={() => toggleFavorite(place)}
    />
  );
}
