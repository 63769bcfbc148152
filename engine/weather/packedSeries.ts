/**
 * Whole numbers as text, about one character each: the change from the number before, five bits to a
 * character. Forecasts change slowly, so the text compresses well, and a string is cheap to validate.
 */
const LAST_DIGIT = "]".charCodeAt(0);
const EARLIER_DIGIT = "0".charCodeAt(0);
const MISSING = "~".charCodeAt(0);
const BASE = 32;

/** Values are rounded. NaN is missing. */
export function packSeries(values: Iterable<number>): string {
  let text = "";
  let previous = 0;
  for (const value of values) {
    if (!Number.isFinite(value)) {
      text += String.fromCharCode(MISSING);
      continue;
    }
    const change = Math.round(value) - previous;
    previous += change;
    let folded = change < 0 ? -2 * change - 1 : 2 * change;
    for (; folded >= BASE; folded = Math.floor(folded / BASE)) {
      text += String.fromCharCode(EARLIER_DIGIT + (folded % BASE));
    }
    text += String.fromCharCode(LAST_DIGIT + folded);
  }
  return text;
}

/** Null unless the text holds exactly `count` values. */
export function unpackSeries(text: string, count: number): number[] | null {
  const values: number[] = [];
  let previous = 0;
  let folded = 0;
  let place = 1;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === MISSING) {
      values.push(NaN);
    } else if (code < LAST_DIGIT) {
      folded += (code - EARLIER_DIGIT) * place;
      place *= BASE;
    } else {
      folded += (code - LAST_DIGIT) * place;
      previous += folded & 1 ? -(folded + 1) / 2 : folded / 2;
      values.push(previous);
      folded = 0;
      place = 1;
    }
  }
  return values.length === count ? values : null;
}
