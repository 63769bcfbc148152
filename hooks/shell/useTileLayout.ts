import { useMemo } from "react";
import type { Tile } from "@/engine/records/tiles";
import { tileLayout } from "@/stores/records";
import { useSingleton } from "@/hooks/useRecords";

/** In order. Null until the user changes the default layout. */
export function useSavedTiles(): Tile[] | null {
  const { tiles } = useSingleton(tileLayout);
  return useMemo(() => tiles && [...tiles].sort((a, b) => a.order - b.order), [tiles]);
}

/** With null, the board returns to the default layout. */
export function saveTiles(tiles: readonly Tile[] | null): void {
  tileLayout.change({ tiles: tiles && tiles.map(({ toolId, size }, order) => ({ toolId, size, order })) });
}
