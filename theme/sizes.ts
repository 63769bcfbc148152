export const FONT_FAMILY = "PublicSans";

/** In points. Captions are smaller than the values under them, which is much of the look. */
export const TYPE_SIZES = {
  headline: { fontSize: 75, lineHeight: 84 },
  figure: { fontSize: 40, lineHeight: 47 },
  action: { fontSize: 25.5, lineHeight: 30 },
  row: { fontSize: 22, lineHeight: 26 },
  entry: { fontSize: 20.5, lineHeight: 24 },
  body: { fontSize: 17, lineHeight: 22 },
  caption: { fontSize: 13.5, lineHeight: 18 },
};
export type TypeSize = keyof typeof TYPE_SIZES;

export const ICON_SIZES = { headline: 85, tab: 40, row: 27, bar: 24, small: 14 };

export const SPACE = { hair: 2, tight: 4, small: 8, medium: 16, section: 26, gutter: 28 };

export const RULE_WIDTH = 1;
export const MIN_TARGET = 48;
export const READABLE_WIDTH = 640;
export const WIDE_WIDTH = 1280;
/** From here a window has room for two columns. */
export const TWO_COLUMN_WIDTH = 900;
/** From here two-column rows stack. */
export const LARGE_FONT_SCALE = 1.4;
/** A TV's whole picture in points, and the edge of it that some sets cut off. */
export const TV_CANVAS = { width: 960, height: 540, overscan: 16 };
