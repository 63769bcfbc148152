import { router } from "expo-router";
import type { ReactElement } from "react";
import { PageFrame } from "@/components/common/Page";
import { PlaceFinder } from "@/components/search/PlaceFinder";
import { IconButton } from "@/components/ui/Icon";
import type { Place } from "@/engine/airports/places";
import { useFavorites } from "@/hooks/places/useFavorites";
import { placeParams } from "@/hooks/places/useFocusPlace";

function openPlace(place: Place): void {
  if (place.icao) router.push(`/station/${place.icao}`);
  else router.push({ pathname: "/weather/forecast", params: placeParams(place) });
}

export default function SearchScreen(): ReactElement {
  const editAction = useFavorites().length > 0 && (
    <IconButton name="tune" label="Edit Favorites" onPress={() => router.push("/search/favorites")} />
  );
  return (
    <PageFrame title="Search" action={editAction}>
      <PlaceFinder onChoose={openPlace} />
    </PageFrame>
  );
}
