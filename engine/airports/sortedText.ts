/** The first position below `count` that is not before the one sought, or `count`. */
export function bisect(count: number, isBefore: (position: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** In a text of sorted lines, each ended by a line break: where the first line not below `key` starts. */
export function seekLine(text: string, key: string): number {
  return bisect(text.length, (position) => {
    const start = position === 0 ? 0 : text.lastIndexOf("\n", position - 1) + 1;
    return text.slice(start, start + key.length) < key;
  });
}

export function lineAt(text: string, start: number): string {
  return text.slice(start, text.indexOf("\n", start));
}

export function sortedText(lines: string[]): string {
  return [...lines]
    .sort()
    .map((line) => `${line}\n`)
    .join("");
}
