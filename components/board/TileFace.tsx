import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Press } from "@/components/ui/Press";
import { Type } from "@/components/ui/Type";
import type { TileSize } from "@/engine/records/tiles";
import type { Tone } from "@/theme/palettes";
import { RULE_WIDTH, SPACE, type TypeSize } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { joinReadings } from "@/utils/unitText";
import type { Tool } from "./tools";

export interface TileProps {
  tool: Tool;
  size: TileSize;
  frame: ViewStyle & { width: number };
  onPress(): void;
  onLongPress(): void;
}

export interface Face {
  /** Whose reading it is, such as "KAMW". It follows the tool's title. */
  subject?: string;
  /** Without one, the tool's icon stands in its place. */
  value?: string;
  tone?: Tone;
  icon?: ReactNode;
  /** The most telling first: a small tile shows only what fits. */
  lines?: (string | null | undefined | false)[];
  /** The reading's age, or what is wrong with it. */
  status?: { text: string; tone: Tone };
}

export const TILE_PADDING = 12;
/** About how wide a letter is, for each size of a value, largest first. */
const LETTER_WIDTHS: [TypeSize, number][] = [
  ["headline", 42],
  ["figure", 23],
  ["action", 14],
  ["row", 0],
];

const TEXT_LETTER_WIDTHS = { caption: 7.2, body: 9 };

function valueSize({ value = "", icon }: Face, size: TileSize, width: number): TypeSize {
  const room = width - (icon ? 44 : 0);
  return LETTER_WIDTHS.slice(size === "2x2" ? 0 : 1).find(
    ([, letterWidth]) => value.length * letterWidth <= room,
  )![0];
}

const rowsOf = (text: string, letterWidth: number, width: number): number =>
  Math.ceil((text.length * letterWidth) / width);

/** The leading lines that fit whole. Half a line could say the opposite of the whole. */
function linesThatFit(lines: string[], rows: number, letterWidth: number, width: number): string[] {
  let rowsLeft = rows;
  return lines.filter((line) => (rowsLeft -= rowsOf(line, letterWidth, width)) >= 0);
}

/** A small caption over a large value, in a thin square outline. */
export function TileFace({ tile, ...face }: Face & { tile: TileProps }): ReactElement {
  const { tool, size, frame, onPress, onLongPress } = tile;
  const { subject, value, tone, icon, status } = face;
  const { muted } = usePalette();
  const lines = (face.lines ?? [tool.hint]).filter((line): line is string => Boolean(line));
  const large = size === "2x2";
  const narrow = size === "1x1";
  const caption = narrow ? tool.title : joinReadings(tool.title, subject);
  const footing = status && joinReadings(status.text, narrow && subject);
  const width = (frame.width - 2 * TILE_PADDING) / Math.max(1, useWindowDimensions().fontScale);
  const lineSize = large ? "body" : "caption";
  const captionRows = [caption, footing ?? ""].map((text) => rowsOf(text, TEXT_LETTER_WIDTHS.caption, width));
  const rowsLeft = (large ? 8 : 4) - captionRows[0]! - captionRows[1]!;
  const shownLines = linesThatFit(lines, rowsLeft, TEXT_LETTER_WIDTHS[lineSize], width);
  const said = [tool.title, subject, value, ...lines, status?.text].filter(Boolean).join(", ");
  return (
    <Press
      label={said}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, frame, { borderColor: muted }]}
    >
      <Type size="caption" style={styles.whole}>
        {caption}
      </Type>
      <View style={large ? styles.middle : styles.top}>
        <View style={styles.reading}>
          {value === undefined ? <Icon name={tool.icon} size={large ? "headline" : "tab"} /> : icon}
          {value === undefined ? null : (
            <Type size={valueSize(face, size, width)} tone={tone} numberOfLines={2}>
              {value}
            </Type>
          )}
        </View>
        <Type size={lineSize}>{shownLines.join("\n")}</Type>
      </View>
      {footing ? (
        <Type size="caption" tone={status.tone} style={styles.whole}>
          {footing}
        </Type>
      ) : null}
    </Press>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderWidth: RULE_WIDTH,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: TILE_PADDING - SPACE.hair,
    justifyContent: "flex-start",
  },
  whole: { flexShrink: 0 },
  top: { flex: 1 },
  middle: { flex: 1, justifyContent: "center" },
  reading: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, minHeight: 52 },
});
