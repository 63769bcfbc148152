import { BROWSER_TEXT_SCALE } from "./browserTextScale";
import { TYPE_SIZES, type TypeSize } from "./sizes";

/** These are large already, and would no longer fit a phone. */
export const LARGEST_SCALE: Partial<Record<TypeSize, number>> = { headline: 1, figure: 1.4 };

export const TYPE_STYLES = Object.fromEntries(
  Object.entries(TYPE_SIZES).map(([size, { fontSize, lineHeight }]) => {
    const scale = Math.min(BROWSER_TEXT_SCALE, LARGEST_SCALE[size as TypeSize] ?? Infinity);
    return [size, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
  }),
) as typeof TYPE_SIZES;
