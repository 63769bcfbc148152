import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/sizes";

/** Children side by side, wrapping when they do not fit. */
export function Row({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.row, style]} />;
}

/** One of a `Row`'s equal columns. */
export function Column({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.section },
  column: { flexGrow: 1, flexBasis: 110 },
});
