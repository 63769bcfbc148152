import { createContext, use } from "react";
import { PALETTES, type Palette, type PaletteName } from "./palettes";

export const PaletteChoice = createContext<PaletteName>("dark");

export function usePaletteName(): PaletteName {
  return use(PaletteChoice);
}

export function usePalette(): Palette {
  return PALETTES[usePaletteName()];
}
