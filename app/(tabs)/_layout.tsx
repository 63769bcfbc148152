import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar, TABS } from "@/components/common/TabBar";
import { ScreenFocus } from "@/components/ui/focus/ScreenFocus";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, animation: "none" }}
      screenLayout={({ children }) => <ScreenFocus>{children}</ScreenFocus>}
      tabBar={({ state, navigation }) => (
        <TabBar
          currentRoute={state.routes[state.index]?.name}
          onOpen={(route) => navigation.navigate(route)}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
