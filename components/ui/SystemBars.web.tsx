import { useLayoutEffect } from "react";
import { usePalette, usePaletteName } from "@/theme/usePalette";

/** The browser's own parts: its bar and, through public/index.html, the focus ring, caret and selection. */
export function SystemBars(): null {
  const { background } = usePalette();
  const paletteName = usePaletteName();
  useLayoutEffect(() => {
    document.documentElement.dataset.palette = paletteName;
    document.querySelector('meta[name="theme-color"]')?.setAttribute("content", background);
  }, [paletteName, background]);
  return null;
}
