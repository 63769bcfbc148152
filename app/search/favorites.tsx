import type { ReactElement } from "react";
import { PageFrame } from "@/components/common/Page";
import { OrderedRow } from "@/components/common/OrderedRow";
import { IconButton } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Message, Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { ScrollList } from "@/components/ui/ScrollArea";
import type { Place } from "@/engine/airports/places";
import { moveFavorite, toggleFavorite, useFavorites } from "@/hooks/places/useFavorites";

function remove(place: Place): void {
  toggleFavorite(place);
  showNotice(`Removed ${place.icao ?? place.name}`);
}

export default function FavoritesScreen(): ReactElement {
  const favorites = useFavorites();
  return (
    <PageFrame title="Favorites">
      <ScrollList
        data={favorites}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <Message text="No Favorites yet. Search for an airport or town, and press its star." />
        }
        ListFooterComponent={
          favorites.length > 0 ? (
            <Note text="The board and the nearby lists start from the first one." />
          ) : null
        }
        renderItem={({ item, index }) => {
          const name = item.icao ?? item.name;
          return (
            <OrderedRow
              name={name}
              index={index}
              count={favorites.length}
              onMove={(toIndex) => moveFavorite(index, toIndex)}
              trailing={<IconButton name="close" label={`Remove ${name}`} onPress={() => remove(item)} />}
            >
              <ListRow title={name} readings={[item.icao && item.name]} />
            </OrderedRow>
          );
        }}
      />
    </PageFrame>
  );
}
