import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type TypeSize } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { Press } from "./Press";
import { Type } from "./Type";

interface SwitchRowProps {
  title: string;
  on: boolean;
  disabled?: boolean;
  size?: TypeSize;
  onChange(on: boolean): void;
}

export function SwitchRow({ title, on, disabled, size = "action", onChange }: SwitchRowProps): ReactElement {
  const tone = disabled ? "muted" : "ink";
  const color = usePalette()[tone];
  return (
    <Press
      role="switch"
      label={title}
      selected={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={[styles.glyph, on && styles.glyphOn]}>
        <View style={[styles.knob, { borderColor: color }, on && { backgroundColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
      <Type size={size} tone={tone}>
        {title}
      </Type>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  glyph: { flexDirection: "row", alignItems: "center" },
  glyphOn: { flexDirection: "row-reverse" },
  knob: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  stem: { width: 14, height: 2 },
});
