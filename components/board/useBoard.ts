import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { placeTiles, type PlacedTile, type Tile } from "@/engine/records/tiles";
import { useSavedTiles } from "@/hooks/shell/useTileLayout";
import { SPACE, WIDE_WIDTH } from "@/theme/sizes";
import type { TileProps } from "./TileFace";
import { DEFAULT_TILES, isToolId, type ToolId } from "./tools";

type BoardTile = PlacedTile & { toolId: ToolId };

export interface Grid {
  tiles: BoardTile[];
  /** From one cell to the next, in points. */
  columnStep: number;
  rowStep: number;
  height: number;
}

const GAP = 10;
const NARROWEST_CELL = 125;
const ROOMY_CELL = 160;
const CELL_HEIGHT = 148;

/** A tile of a tool that only a later version of the app has is left out. */
export function useTiles(): (Tile & { toolId: ToolId })[] {
  const saved = useSavedTiles();
  return useMemo(
    () => saved?.filter((tile): tile is Tile & { toolId: ToolId } => isToolId(tile.toolId)) ?? DEFAULT_TILES,
    [saved],
  );
}

/** Columns come in pairs, since tiles are up to two wide. Large text gets fewer and taller cells. */
export function useGrid(): Grid {
  const layout = useTiles();
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const span = Math.min(width - left - right, WIDE_WIDTH) - 2 * SPACE.gutter + GAP;
  return useMemo(() => {
    const scale = Math.max(1, fontScale);
    const fitting = (cellWidth: number): number => Math.floor(span / (cellWidth * scale + GAP));
    const columns =
      fitting(NARROWEST_CELL) < 2 ? 1 : Math.max(2, fitting(ROOMY_CELL) - (fitting(ROOMY_CELL) % 2));
    const tiles = placeTiles(layout, columns) as BoardTile[];
    const rowStep = CELL_HEIGHT * scale + GAP;
    const rows = Math.max(0, ...tiles.map(({ row, height }) => row + height));
    return { tiles, columnStep: span / columns, rowStep, height: rows * rowStep };
  }, [layout, span, fontScale]);
}

export function tileFrame(
  { column, row, width, height }: PlacedTile,
  { columnStep, rowStep }: Grid,
): TileProps["frame"] {
  const [left, right] = [Math.round(column * columnStep), Math.round((column + width) * columnStep)];
  return {
    position: "absolute",
    left,
    top: row * rowStep,
    width: right - left - GAP,
    height: height * rowStep - GAP,
  };
}
