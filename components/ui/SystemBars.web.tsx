import type { ReactElement } from "react";
import { usePalette, usePaletteName } from "@/theme/usePalette";

/** The browser's own parts: its bar, the focus ring, the caret and the selection. */
export function SystemBars(): ReactElement {
  const { background, ink } = usePalette();
  const scheme = usePaletteName() === "light" ? "light" : "dark";
  return (
    <>
      <meta name="theme-color" content={background} />
      <style>{`
        html, body { background: ${background}; color-scheme: ${scheme}; caret-color: ${ink}; }
        :focus-visible { outline: 2px solid ${ink}; outline-offset: 2px; }
        input:focus-visible, textarea:focus-visible { outline: none; box-shadow: 0 2px ${ink}; }
        ::selection { background: ${ink}; color: ${background}; }
      `}</style>
    </>
  );
}
