import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TARGET } from "@/theme/sizes";
import { spoken } from "@/utils/speech";
import { tapFeedback } from "./haptics";

export interface PressProps {
  /** What a screen reader says. */
  label: string;
  role?: "button" | "link" | "radio" | "checkbox" | "switch" | "tab";
  /** The state of a radio, checkbox, switch or tab. */
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Press({
  label,
  role = "button",
  selected,
  expanded,
  onPress,
  style,
  ...pressable
}: PressProps): ReactElement {
  const checkable = role === "radio" || role === "checkbox" || role === "switch";
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={spoken(label)}
      aria-checked={checkable ? Boolean(selected) : undefined}
      aria-selected={role === "tab" ? Boolean(selected) : undefined}
      aria-expanded={expanded}
      android_disableSound
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.55 },
});
