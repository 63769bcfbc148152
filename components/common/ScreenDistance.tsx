import { useSegments } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { TV_CANVAS } from "@/theme/sizes";
import { DistantWindow } from "@/theme/usePageWindow";

/** On a TV, and on the TV layout in a browser, pages are laid out small and drawn large enough for a sofa. */
export function ScreenDistance({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const segments: string[] = useSegments();
  const scale = Math.min(width / TV_CANVAS.width, height / TV_CANVAS.height);
  const isDistant = Platform.isTV || (segments[0] === "tv" && scale >= 1);
  const canvas = useMemo(
    () => (isDistant ? { width: width / scale, height: height / scale } : null),
    [isDistant, width, height, scale],
  );
  return (
    <View style={canvas ? [styles.distant, canvas, { transform: [{ scale }] }] : styles.near}>
      <DistantWindow value={canvas}>{children}</DistantWindow>
    </View>
  );
}

const styles = StyleSheet.create({
  near: { flex: 1 },
  distant: { position: "absolute", paddingVertical: TV_CANVAS.overscan, transformOrigin: "top left" },
});
