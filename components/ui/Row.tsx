import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/sizes";

const NARROWEST_COLUMN = 110;

/** Children side by side, wrapping when they do not fit. */
export function Row({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.row, style]} />;
}

/** One of a `Row`'s equal columns. */
export function Column({ style, ...view }: ViewProps): ReactElement {
  const flexBasis = NARROWEST_COLUMN * useWindowDimensions().fontScale;
  return <View {...view} style={[styles.column, { flexBasis }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.section },
  column: { flexGrow: 1, maxWidth: "100%" },
});
