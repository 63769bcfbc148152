import type { Airport, AirportIndex } from "@/engine/core/airports";
import type { Place } from "./places";
import { CODE_MARK, NUMBER_WIDTH, numberAt, plainWords, type SearchPack } from "./searchPack";
import { lineAt, seekLine } from "./sortedText";

export type SearchMatch = Airport | Place;
export type PlaceSearch = (typed: string, options?: { airportsOnly?: boolean }) => SearchMatch[];

const MAX_MATCHES = 10;
export const SHORTEST_QUERY = 2;
/** Each word takes one bit of a byte. */
const MAX_WORDS = 5;
/** An entry that holds the typed words whole ranks as if it were this many times more prominent. */
const WHOLE_WORD_GAIN = 12;

const SPELLED_OUT = new Map([
  ["intl", "international"],
  ["rgnl", "regional"],
  ["fld", "field"],
  ["meml", "memorial"],
]);

function queryWords(typed: string): string[] {
  const words = plainWords(typed)
    .filter((word) => word.length >= SHORTEST_QUERY)
    // The names leave out "Airport".
    .filter((word, at) => at === 0 || !"airport".startsWith(word))
    .map((word) => SPELLED_OUT.get(word) ?? word);
  return [...new Set(words)].slice(0, MAX_WORDS);
}

/** For each entry, one bit for each typed word: whether it starts one of the entry's words, or is one. */
interface Marks {
  started: Uint8Array;
  whole: Uint8Array;
  /** The entries that the first word starts. */
  candidates: number[];
}

function markEntries({ words: text }: SearchPack, entryCount: number, words: string[]): Marks {
  const started = new Uint8Array(entryCount);
  const whole = new Uint8Array(entryCount);
  const candidates: number[] = [];
  words.forEach((word, index) => {
    const bit = 1 << index;
    const rangeEnd = seekLine(text, `${word}~`);
    for (let start = seekLine(text, word); start < rangeEnd;) {
      const space = text.indexOf(" ", start);
      const end = text.indexOf("\n", space);
      const isWhole = space - start === word.length;
      for (let at = space + 1; at < end; at += NUMBER_WIDTH) {
        const entry = numberAt(text, at);
        if (index === 0 && started[entry] === 0) candidates.push(entry);
        started[entry]! |= bit;
        if (isWhole) whole[entry]! |= bit;
      }
      start = end + 1;
    }
  });
  return { started, whole, candidates };
}

function markAreas(areas: string[], words: string[], ending: string): number[] {
  return areas.map((area) =>
    words.reduce(
      (bits, word, index) => (index > 0 && area.includes(` ${word}${ending}`) ? bits | (1 << index) : bits),
      0,
    ),
  );
}

export function createPlaceSearch(pack: SearchPack, airports: AirportIndex): PlaceSearch {
  const entries = pack.entries.split("\n");

  function matchOf(entry: number): SearchMatch | null {
    const [name = "", lat, lon] = entries[entry]!.split("|");
    return lat
      ? { kind: "place", icao: null, name, lat: Number(lat), lon: Number(lon) }
      : airports.find(name);
  }

  function byCode(code: string): (SearchMatch | null)[] {
    const key = `${CODE_MARK}${code} `;
    const line = lineAt(pack.words, seekLine(pack.words, key));
    return [airports.find(code), line.startsWith(key) ? matchOf(numberAt(line, key.length)) : null];
  }

  /** The first word is part of the name; the others may also name the state or the country. */
  function byWords(words: string[], airportsOnly: boolean): (SearchMatch | null)[] {
    const { started, whole, candidates } = markEntries(pack, entries.length, words);
    const startedAreas = markAreas(pack.areas, words, "");
    const wholeAreas = markAreas(pack.areas, words, " ");
    const allWords = (1 << words.length) - 1;
    const best: { entry: number; rank: number }[] = [];
    let worstRank = Infinity;
    for (const entry of candidates) {
      if (entry / WHOLE_WORD_GAIN >= worstRank) continue;
      const area = numberAt(pack.entryAreas, entry * NUMBER_WIDTH);
      if ((started[entry]! | startedAreas[area]!) !== allWords) continue;
      const rank = (whole[entry]! | wholeAreas[area]!) === allWords ? entry / WHOLE_WORD_GAIN : entry;
      if (rank >= worstRank || (airportsOnly && entries[entry]!.includes("|"))) continue;
      const after = best.findIndex((other) => other.rank > rank);
      best.splice(after < 0 ? best.length : after, 0, { entry, rank });
      if (best.length > MAX_MATCHES) worstRank = best.pop()!.rank;
    }
    return best.map(({ entry }) => matchOf(entry));
  }

  return (typed, { airportsOnly = false } = {}) => {
    const joined = plainWords(typed).join("");
    if (joined.length < SHORTEST_QUERY) return [];
    const named = byWords(queryWords(typed), airportsOnly);
    const matches = [...byCode(joined), ...(named.length > 0 ? named : byWords([joined], airportsOnly))];
    return [...new Set(matches)].filter((match) => match !== null).slice(0, MAX_MATCHES);
  };
}
