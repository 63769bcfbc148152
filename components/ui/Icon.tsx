import createIconSet from "@expo/vector-icons/createIconSet";
import materialFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { ICON_SIZES } from "@/theme/sizes";
import { usePalette, usePaletteName } from "@/theme/usePalette";
import { GLYPHS } from "./glyphs";
import { Press, type PressProps } from "./Press";

const MaterialIcons = createIconSet(GLYPHS, "material", materialFont);
// Or else each icon of the first screen is drawn twice. An icon asks again after a failure.
MaterialIcons.loadFont().catch(() => {});

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

export function Icon({ name, size = "bar", tone = "ink" }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={ICON_SIZES[size]} color={usePalette()[tone]} />;
}

export function IconButton({
  name,
  size,
  tone,
  ...press
}: IconProps & Omit<PressProps, "children">): ReactElement {
  // At night the chosen one cannot be told by its shade.
  const underlined = usePaletteName() === "night" && press.selected;
  const { ink } = usePalette();
  return (
    <Press {...press} style={styles.button}>
      <Icon name={name} size={size} tone={press.disabled ? "muted" : tone} />
      {underlined ? <View style={[styles.underline, { backgroundColor: ink }]} /> : null}
    </Press>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  underline: { position: "absolute", bottom: 0, width: ICON_SIZES.bar, height: 2 },
});
