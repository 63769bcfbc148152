/** Color is for meaning only, and never carries it alone: at night every role is red. */
const dark = {
  background: "#000000",
  ink: "#FFFFFF",
  muted: "#8A8A8A",
  good: "#3DDC84",
  caution: "#FFC233",
  bad: "#FF5A52",
  VFR: "#3DDC84",
  MVFR: "#5AA9FF",
  IFR: "#FF5A52",
  LIFR: "#FF6BFF",
};

export type Palette = typeof dark;
export type Tone = Exclude<keyof Palette, "background">;

const light: Palette = {
  background: "#FFFFFF",
  ink: "#000000",
  muted: "#666666",
  good: "#0B7A34",
  caution: "#8F5B00",
  bad: "#C8102E",
  VFR: "#0B7A34",
  MVFR: "#0B5FD0",
  IFR: "#C8102E",
  LIFR: "#A8139E",
};

const RED = "#FF0000";

const night: Palette = {
  background: "#000000",
  ink: RED,
  muted: "#EE0000",
  good: RED,
  caution: RED,
  bad: RED,
  VFR: RED,
  MVFR: RED,
  IFR: RED,
  LIFR: RED,
};

export const PALETTES = { dark, light, night };
export type PaletteName = keyof typeof PALETTES;
