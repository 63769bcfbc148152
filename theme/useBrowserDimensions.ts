import { useWindowDimensions, type ScaledSize } from "react-native";
import { BROWSER_TEXT_SCALE } from "./browserTextScale";

/** On the web, metro.config.js puts this in place of `useWindowDimensions`, whose `fontScale` is always 1. */
export default function useBrowserDimensions(): ScaledSize {
  return { ...useWindowDimensions(), fontScale: BROWSER_TEXT_SCALE };
}
