export const TILE_SIZES = ["1x1", "2x1", "2x2"] as const;
export type TileSize = (typeof TILE_SIZES)[number];

export interface Tile {
  toolId: string;
  size: TileSize;
}

/** In cells, from the top left. */
export interface PlacedTile extends Tile {
  column: number;
  row: number;
  width: number;
  height: number;
}

/** Each tile goes in the first free place after the one before it, so the board always reads in its order. */
export function placeTiles(tiles: readonly Tile[], columns: number): PlacedTile[] {
  const firstFreeRow = new Array<number>(columns).fill(0);
  let row = 0;
  let column = 0;
  return tiles.map((tile) => {
    const width = Math.min(columns, tile.size === "1x1" ? 1 : 2);
    const height = tile.size === "2x2" ? 2 : 1;
    while (column + width > columns || Math.max(...firstFreeRow.slice(column, column + width)) > row) {
      column = (column + 1) % (columns + 1);
      if (column === 0) row += 1;
    }
    firstFreeRow.fill(row + height, column, column + width);
    return { ...tile, column, row, width, height };
  });
}

/** The index of the tile under a point given in cells, or else of the nearest. */
export function tileIndexAt(placed: readonly PlacedTile[], point: { column: number; row: number }): number {
  const gaps = placed.map(({ column, row, width, height }) =>
    Math.hypot(
      Math.max(0, column - point.column, point.column - column - width),
      Math.max(0, row - point.row, point.row - row - height),
    ),
  );
  return gaps.indexOf(Math.min(...gaps));
}

export function nextTileSize(size: TileSize): TileSize {
  return TILE_SIZES[(TILE_SIZES.indexOf(size) + 1) % TILE_SIZES.length]!;
}
