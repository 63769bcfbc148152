import { sortedText } from "./sortedText";

/** An inverted index of airports and towns, built ahead so that the first keystroke is as quick as the rest. */
export interface SearchPack {
  /** One line for each entry, most prominent first: an airport's ident, or a town's "Ames, IA|42.03|-93.62". */
  entries: string;
  /** Sorted lines: a word, a space, then the numbers of the entries that hold it. */
  words: string;
  /** Each state's or country's words, between spaces. */
  areas: string[];
  /** The number of each entry's area. */
  entryAreas: string;
}

export interface SearchEntry {
  line: string;
  /** Its ids, name and town. */
  text: string;
  iataCode?: string;
  /** The codes and names of its state and country. */
  area: string;
  prominence: number;
}

/** Numbers are packed as three characters of six bits. */
export const NUMBER_WIDTH = 3;
const ZERO = 48;
/** Sets an IATA code apart from a word with the same letters. */
export const CODE_MARK = "=";

const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};
const OTHER_SPELLINGS = new Map([
  ["st", "saint"],
  ["saint", "st"],
  ["ft", "fort"],
  ["fort", "ft"],
  ["mt", "mount"],
  ["mount", "mt"],
]);

function packNumber(value: number): string {
  return String.fromCharCode(ZERO + (value >> 12), ZERO + ((value >> 6) & 63), ZERO + (value & 63));
}

export function numberAt(text: string, at: number): number {
  return (text.charCodeAt(at) << 12) + (text.charCodeAt(at + 1) << 6) + text.charCodeAt(at + 2) - ZERO * 4161;
}

/** Lower case, without accents or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\u200b'’‘ʻ`]/g, "")
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter]!);
  return plain.match(/[a-z0-9]+/g) ?? [];
}

function indexedWords({ text, iataCode }: SearchEntry): Set<string> {
  const words = plainWords(text);
  return new Set([
    ...words,
    // "O'Hare" is also "O Hare", and "La Crosse" is also "LaCrosse".
    ...plainWords(text.replace(/\b([A-Z])'/g, "$1 ")),
    ...words.flatMap((word, at) => (/^(la|le|de|el|mc)$/.test(word) ? [word + (words[at + 1] ?? "")] : [])),
    ...words.flatMap((word) => OTHER_SPELLINGS.get(word) ?? []),
    ...(iataCode ? [CODE_MARK + iataCode.toLowerCase()] : []),
  ]);
}

export function packSearch(unranked: SearchEntry[]): SearchPack {
  const entries = [...unranked].sort((a, b) => b.prominence - a.prominence);
  const areas = [...new Set(entries.map(({ area }) => area))];
  const holders = new Map<string, string>();
  entries.forEach((entry, rank) => {
    for (const word of indexedWords(entry))
      if (word.length > 1) holders.set(word, (holders.get(word) ?? "") + packNumber(rank));
  });
  return {
    entries: entries.map(({ line }) => line).join("\n"),
    words: sortedText([...holders].map(([word, numbers]) => `${word} ${numbers}`)),
    areas: areas.map((area) => ` ${plainWords(area).join(" ")} `),
    entryAreas: entries.map(({ area }) => packNumber(areas.indexOf(area))).join(""),
  };
}
