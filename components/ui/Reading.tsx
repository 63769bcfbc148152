import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { SPACE, type TypeSize } from "@/theme/sizes";
import { spoken } from "@/utils/speech";
import { Press } from "./Press";
import { Type } from "./Type";

interface ReadingProps {
  caption: string;
  value: string;
  detail?: string;
  size?: TypeSize;
  tone?: Tone;
  /** Makes it a setting row, which opens the page where the value is changed. */
  onPress?(): void;
}

/** A small caption over a large value. */
export function Reading({
  caption,
  value,
  detail,
  size = "action",
  tone,
  onPress,
}: ReadingProps): ReactElement {
  const label = [`${caption}: ${value}`, detail].filter(Boolean).join(", ");
  const lines = (
    <>
      <Type size="caption">{caption}</Type>
      <Type size={size} tone={tone}>
        {value}
      </Type>
      {detail ? (
        <Type size="caption" tone="muted">
          {detail}
        </Type>
      ) : null}
    </>
  );
  return onPress ? (
    <Press label={label} onPress={onPress} style={styles.reading}>
      {lines}
    </Press>
  ) : (
    <View accessible role="group" aria-label={spoken(label)} style={styles.reading}>
      {lines}
    </View>
  );
}

const styles = StyleSheet.create({ reading: { paddingVertical: SPACE.small } });
