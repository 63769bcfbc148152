/** A phone scales its own text. */
export const BROWSER_TEXT_SCALE = 1;
