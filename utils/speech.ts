const SPOKEN: [RegExp, string][] = [
  [/(^|\s)–(?=\s|$)/g, "$1not reported"],
  [/ [•·] /g, ", "],
  [/(\d\d:\d\d)Z\b/g, "$1 Zulu"],
  [/\bkt\b/g, "knots"],
  [/\bft\b/g, "feet"],
  [/\bNM\b/g, "nautical miles"],
  [/\bSM\b/g, "statute miles"],
  [/\bgal\b/g, "gallons"],
  [/\blb\b/g, "pounds"],
  [/(\d) min\b/g, "$1 minutes"],
  [/(\d) h\b/g, "$1 hours"],
  [/\binHg\b/g, "inches of mercury"],
];

/** Text as a screen reader should say it: units in full, and a dash as "not reported". */
export function spoken(text: string): string {
  return SPOKEN.reduce((said, [written, words]) => said.replace(written, words), text);
}
