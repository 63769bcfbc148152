import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { LARGE_FONT_SCALE, SPACE, type TypeSize } from "@/theme/sizes";
import { spoken } from "@/utils/speech";
import { Press } from "./Press";
import { Span, Type } from "./Type";

interface ListRowProps {
  /** The left column: a time, a day or an id. */
  lead?: string;
  leadTone?: Tone;
  /** Room for a word such as "Caution". */
  wideLead?: boolean;
  /** An icon in place of the left column. */
  marker?: ReactNode;
  icon?: ReactNode;
  title: string;
  tone?: Tone;
  size?: TypeSize;
  /** Colored words on a line of their own, under the title. */
  status?: { word: string; tone: Tone }[];
  /** Small lines under the title; build each with `joinReadings`. */
  readings?: (string | null | undefined | false)[];
  /** Replaces what a screen reader says. */
  label?: string;
  expanded?: boolean;
  onPress?(): void;
}

/** A large first line over small readings, with an optional left column. */
export function ListRow({
  lead,
  leadTone,
  wideLead,
  status = [],
  marker,
  icon,
  title,
  tone,
  size = "row",
  readings = [],
  label,
  expanded,
  onPress,
}: ListRowProps): ReactElement {
  const stacked = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const shown = readings.filter((line): line is string => Boolean(line));
  const said = label ?? [lead, title, ...status.map(({ word }) => word), ...shown].filter(Boolean).join(", ");
  const columns = (
    <View style={!stacked && styles.columns}>
      {marker ? <View style={styles.marker}>{marker}</View> : null}
      {lead === undefined ? null : (
        <Type size={size} tone={leadTone} tabular style={[styles.lead, wideLead && styles.wideLead]}>
          {lead}
        </Type>
      )}
      <View style={!stacked && styles.main}>
        <View style={styles.title}>
          {icon}
          <Type size={size} tone={tone}>
            {title}
          </Type>
        </View>
        {status.length > 0 ? (
          <Type>
            {status.map(({ word, tone: wordTone }, index) => (
              <Span key={word} tone={wordTone}>
                {index > 0 ? `  ${word}` : word}
              </Span>
            ))}
          </Type>
        ) : null}
        {shown.map((line, index) => (
          <Type key={index} size="caption">
            {line}
          </Type>
        ))}
      </View>
    </View>
  );
  return onPress ? (
    <Press label={said} expanded={expanded} onPress={onPress} style={styles.row}>
      {columns}
    </Press>
  ) : (
    <View accessible role="group" aria-label={spoken(said)} style={styles.row}>
      {columns}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.tight + SPACE.hair },
  columns: { flexDirection: "row" },
  lead: { minWidth: 76, flexShrink: 0, paddingRight: SPACE.small },
  marker: { paddingRight: SPACE.small },
  wideLead: { minWidth: 100 },
  main: { flex: 1 },
  title: { flexDirection: "row", gap: SPACE.small },
});
