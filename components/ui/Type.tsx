import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import type { Tone } from "@/theme/palettes";
import { FONT_FAMILY, type TypeSize } from "@/theme/sizes";
import { LARGEST_SCALE, TYPE_STYLES } from "@/theme/typeStyles";
import { usePalette } from "@/theme/usePalette";

interface TypeProps extends TextProps {
  size?: TypeSize;
  tone?: Tone;
  centered?: boolean;
  underlined?: boolean;
  /** Figures of equal width, for clocks and tables. */
  tabular?: boolean;
}

const colorStyles: Record<string, TextStyle> = {};

/** A registered style, since a browser would work an inline one out again for each text. */
function useToneStyle(tone: Tone): TextStyle {
  return colorStyle(usePalette()[tone]);
}

function colorStyle(color: string): TextStyle {
  return (colorStyles[color] ??= StyleSheet.create({ text: { color } }).text);
}

export function Type({
  size = "body",
  tone = "ink",
  centered,
  underlined,
  tabular,
  style,
  ...text
}: TypeProps): ReactElement {
  const color = useToneStyle(tone);
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[size]}
      {...text}
      style={[
        styles.base,
        styles[size],
        color,
        centered && styles.centered,
        underlined && styles.underlined,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

/** A colored span inside a `Type`. */
export function Span({ tone, ...text }: TextProps & { tone: Tone }): ReactElement {
  return <Text {...text} style={useToneStyle(tone)} />;
}

const styles = StyleSheet.create({
  ...TYPE_STYLES,
  base: { fontFamily: FONT_FAMILY, flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
  underlined: { textDecorationLine: "underline" },
  tabular: { fontVariant: ["tabular-nums"] },
});
