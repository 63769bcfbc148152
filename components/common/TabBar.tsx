import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, type IconName } from "@/components/ui/Icon";
import { READABLE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

export const TABS: { route: string; title: string; icon: IconName }[] = [
  { route: "index", title: "Board", icon: "dashboard" },
  { route: "search", title: "Search", icon: "search" },
  { route: "tools", title: "Tools", icon: "flight" },
  { route: "settings", title: "Settings", icon: "settings" },
];

interface TabBarProps {
  currentRoute: string | undefined;
  onOpen(route: string): void;
}

export function TabBar({ currentRoute, onOpen }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { background } = usePalette();
  return (
    <View role="navigation" style={{ backgroundColor: background, paddingBottom: bottom }}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, title, icon }) => (
          <IconButton
            key={route}
            role="tab"
            label={title}
            name={icon}
            size="tab"
            tone={route === currentRoute ? "ink" : "muted"}
            selected={route === currentRoute}
            onPress={() => onOpen(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    justifyContent: "space-between",
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
});
