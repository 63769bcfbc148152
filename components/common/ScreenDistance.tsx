import { useSegments } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { TV_CANVAS } from "@/theme/sizes";

/** On a TV, and on the TV layout in a browser, pages are laid out small and drawn large enough for a sofa. */
export function ScreenDistance({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const segments: string[] = useSegments();
  const scale = Math.min(width / TV_CANVAS.width, height / TV_CANVAS.height);
  const distant: ViewStyle = {
    position: "absolute",
    width: width / scale,
    height: height / scale,
    paddingHorizontal: TV_CANVAS.overscan * 2,
    paddingVertical: TV_CANVAS.overscan,
    transform: [{ scale }],
    transformOrigin: "top left",
  };
  const isDistant = Platform.isTV || (segments[0] === "tv" && scale >= 1);
  return <View style={isDistant ? distant : styles.near}>{children}</View>;
}

const styles = StyleSheet.create({ near: { flex: 1 } });
