import { stampMs } from "./dayTime";

const PREFIXES = new Set(["METAR", "SPECI", "TAF", "AMD", "COR", "CCA", "CCB", "RTD", "AUTO"]);
const STATION = /^[A-Z][A-Z\d]{2,3}$|^\d[A-Z\d]*[A-Z][A-Z\d]?$/;
const STAMP = /^\d{6}Z?$/;
const US_STATION = /^(?:K|P[AFGHOP]|T[IJ])/;

/** Groups that a stray space has cut in two. */
const CUT_GROUP = /\b(FEW|SCT|BKN|OVC|VV|PROB|FM) (?=\d)|(\d) (?=(?:KT|MPS|SM)\b)/g;

/** Whatever `tidied` might change. Most reports have none of it. */
const UNTIDY = /[^ -<>-Z]|  |(?:FEW|SCT|BKN|OVC|VV|PROB|FM) | (?:KT|MPS|SM)\b/;

function tidied(raw: string): string {
  return raw
    .toUpperCase()
    .replace(/[\s=]+/g, " ")
    .replace(CUT_GROUP, "$1$2");
}

export interface Heading {
  groups: string[];
  stationId: string;
  /** When it was observed or issued. */
  timeMs: number | null;
  /** The index of the first group after the station and time. */
  bodyStart: number;
  /** US winds are always in knots, so there a wind without its unit can be read. */
  knotsAssumed: boolean;
}

function afterPrefixes(groups: string[], start: number): number {
  let next = start;
  while (PREFIXES.has(groups[next]!)) next++;
  return next;
}

/** Splits a METAR or TAF into groups and reads its station and time. */
export function readHeading(raw: string, referenceMs: number): Heading {
  const text = (UNTIDY.test(raw) ? tidied(raw) : raw).trim();
  const groups = text ? text.split(" ") : [];
  let next = afterPrefixes(groups, 0);
  const stationId = STATION.test(groups[next] ?? "") ? groups[next]! : "";
  if (stationId) next = afterPrefixes(groups, next + 1);
  const timeMs = STAMP.test(groups[next] ?? "") ? stampMs(groups[next]!, 0, referenceMs) : null;
  if (timeMs !== null) next = afterPrefixes(groups, next + 1);
  return { groups, stationId, timeMs, bodyStart: next, knotsAssumed: US_STATION.test(stationId) };
}
