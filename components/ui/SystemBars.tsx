import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { usePalette, usePaletteName } from "@/theme/usePalette";

/** The platforms draw their bars' icons only in white or black, so at night the bars are hidden. */
export function SystemBars(): ReactElement {
  const { background } = usePalette();
  const paletteName = usePaletteName();
  const bar = { style: paletteName === "light" ? "dark" : "light", hidden: paletteName === "night" } as const;
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return (
    <>
      <StatusBar {...bar} />
      <NavigationBar {...bar} />
    </>
  );
}
