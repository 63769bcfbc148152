import { numberText } from "@/engine/core/wording";

/** As wide as one figure. */
const FIGURE_SPACE = "\u2007";

/** Padded, so that 9,000 stands under 12,000 in a row's left column. */
export const altitudeColumn = (altitudeFt: number): string =>
  numberText(altitudeFt).padStart(6, FIGURE_SPACE);
