import { createContext, use, useSyncExternalStore } from "react";
import { Dimensions, type ScaledSize } from "react-native";
import { BROWSER_TEXT_SCALE } from "./browserTextScale";

/** The size that pages are laid out at, where they are then magnified for a distant screen. */
export const DistantWindow = createContext<{ width: number; height: number } | null>(null);

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

/**
 * On the web and on TVs, metro.config.js puts this in place of `useWindowDimensions`, which knows
 * neither the browser's font size nor the magnification. So screens need no code for either.
 */
export default function usePageWindow(): ScaledSize {
  const window = useSyncExternalStore(onResize, () => Dimensions.get("window"));
  return { ...window, ...use(DistantWindow), fontScale: window.fontScale * BROWSER_TEXT_SCALE };
}
