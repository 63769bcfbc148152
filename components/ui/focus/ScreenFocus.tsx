import { useIsFocused } from "expo-router";
import { createContext, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

export const WithinTab = createContext(false);

/** A browser keeps the tabs that are out of sight in the page, where they would still take the focus. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View {...(hidden && { inert: true })} style={[styles.screen, hidden && styles.hidden]}>
      <WithinTab value>{children}</WithinTab>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, hidden: { opacity: 0 } });
