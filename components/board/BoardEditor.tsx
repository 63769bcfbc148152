import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { tapFeedback } from "@/components/ui/haptics";
import { Icon, IconButton } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Message";
import { Press } from "@/components/ui/Press";
import { ScrollArea } from "@/components/ui/ScrollArea";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { moveItem } from "@/engine/core/lists";
import { nextTileSize, tileIndexAt } from "@/engine/records/tiles";
import { saveTiles } from "@/hooks/shell/useTileLayout";
import { RULE_WIDTH, SPACE, WIDE_WIDTH } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { TILE_PADDING } from "./TileFace";
import { TOOLS } from "./tools";
import { tileFrame, useGrid, type Grid } from "./useBoard";

const HOLD_TO_DRAG_MS = 150;
const DRAG_AFTER_POINTS = 6;
/** In a browser a finger on the tile scrolls the page, and one on the handle drags. */
const HANDLE_TOUCH = (Platform.OS === "web" ? { touchAction: "none", cursor: "grab" } : {}) as ViewStyle;

interface EditableTileProps {
  grid: Grid;
  index: number;
  /** A dragged tile would take this one's place. */
  targeted: boolean;
  onTarget(index: number | null): void;
}

function EditableTile({ grid, index, targeted, onTarget }: EditableTileProps): ReactElement {
  const { tiles, columnStep, rowStep } = grid;
  const tile = tiles[index]!;
  const { title } = TOOLS[tile.toolId];
  const sizeText = tile.size.replace("x", "×");
  const { ink, muted, background } = usePalette();
  const dragged = useSharedValue<{ x: number; y: number } | null>(null);
  const moveTo = (toIndex: number): void => saveTiles(moveItem(tiles, index, toIndex));
  const indexUnder = (x: number, y: number): number =>
    tileIndexAt(tiles, {
      column: tile.column + tile.width / 2 + x / columnStep,
      row: tile.row + tile.height / 2 + y / rowStep,
    });
  const hover = (x: number, y: number): void => onTarget(indexUnder(x, y));

  function drop(x: number, y: number): void {
    onTarget(null);
    if (indexUnder(x, y) !== index) moveTo(indexUnder(x, y));
  }

  const pan =
    Platform.OS === "web"
      ? Gesture.Pan().minDistance(DRAG_AFTER_POINTS)
      : Gesture.Pan().activateAfterLongPress(HOLD_TO_DRAG_MS);
  const drag = pan
    .withTestId(`drag-${tile.toolId}`)
    .onUpdate(({ translationX: x, translationY: y }) => {
      "worklet";
      dragged.set({ x, y });
      scheduleOnRN(hover, x, y);
    })
    .onEnd(({ translationX, translationY }, finished) => {
      "worklet";
      dragged.set(null);
      scheduleOnRN(drop, finished ? translationX : 0, finished ? translationY : 0);
    });
  const following = useAnimatedStyle(() => {
    const offset = dragged.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [{ translateX: offset?.x ?? 0 }, { translateY: offset?.y ?? 0 }],
    };
  });

  const outline = {
    backgroundColor: background,
    borderColor: targeted ? ink : muted,
    borderStyle: targeted ? "solid" : "dashed",
  } as const;
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        role="group"
        aria-label={`${title}, ${index + 1} of ${tiles.length}`}
        style={[styles.tile, tileFrame(tile, grid), outline, following]}
      >
        <View style={styles.controls}>
          <Type size="caption" style={styles.title}>
            {title}
          </Type>
          <IconButton
            name="close"
            label={`Remove ${title}`}
            onPress={() => saveTiles(tiles.filter((other) => other !== tile))}
          />
        </View>
        <View style={[styles.handle, HANDLE_TOUCH]}>
          <Icon name="open-with" tone="muted" />
        </View>
        <View style={styles.controls}>
          <IconButton
            name="chevron-left"
            label={`Move ${title} earlier`}
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <Press
            label={`Resize ${title}, now ${sizeText}`}
            onPress={() =>
              saveTiles(
                tiles.map((other) => (other === tile ? { ...tile, size: nextTileSize(tile.size) } : other)),
              )
            }
          >
            <Type centered>{sizeText}</Type>
          </Press>
          <IconButton
            name="chevron-right"
            label={`Move ${title} later`}
            disabled={index === tiles.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/** The only module that uses the gesture and animation packages, so that they stay out of the first screen. */
export function BoardEditor(): ReactElement {
  const grid = useGrid();
  const [targetIndex, setTargetIndex] = useState<number | null>(null);
  function target(index: number | null): void {
    if (index === targetIndex) return;
    tapFeedback();
    setTargetIndex(index);
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <ScrollArea maxWidth={WIDE_WIDTH}>
        <TextAction title="Add a Tile" onPress={() => router.push("/board/add")} />
        <Note text="Drag tiles, or press their arrows and sizes." />
        <View style={[styles.grid, { height: grid.height }]}>
          {grid.tiles.map(({ toolId }, index) => (
            <EditableTile
              key={toolId}
              grid={grid}
              index={index}
              targeted={index === targetIndex}
              onTarget={target}
            />
          ))}
        </View>
        <ConfirmedAction
          title="Reset the Board"
          question="Go back to the default tiles?"
          onConfirm={() => saveTiles(null)}
        />
      </ScrollArea>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  grid: { marginTop: SPACE.small },
  tile: { borderWidth: RULE_WIDTH },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { paddingLeft: TILE_PADDING },
  handle: { flex: 1, width: 72, alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
