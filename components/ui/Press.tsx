import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TARGET } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { spoken } from "@/utils/speech";
import { keyPresses } from "./focus/keyPresses";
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
  const { ink } = usePalette();
  // A browser draws its own focus ring, and a TV draws none.
  const [focusedOnTv, setFocusedOnTv] = useState(false);
  function press(): void {
    tapFeedback();
    onPress();
  }
  return (
    <Pressable
      {...pressable}
      {...(!pressable.disabled && keyPresses(role, press))}
      {...(Platform.isTV && { onFocus: () => setFocusedOnTv(true), onBlur: () => setFocusedOnTv(false) })}
      role={role}
      aria-label={spoken(label)}
      aria-checked={checkable ? Boolean(selected) : undefined}
      aria-selected={role === "tab" ? Boolean(selected) : undefined}
      aria-expanded={expanded}
      android_disableSound
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        focusedOnTv && [styles.focused, { outlineColor: ink }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, maxWidth: "100%", justifyContent: "center" },
  focused: { outlineWidth: 3, outlineOffset: 3 },
  pressed: { opacity: 0.55 },
});
