import type { TafPeriod } from "@/engine/core/reports";
import { DAY_MS } from "@/engine/core/time";
import { readConditionGroup, readOddGroup } from "./conditionGroups";
import { dayTimeMs, stampMs, twoDigitsAt } from "./dayTime";
import { meaningOf } from "./groupShapes";
import type { Heading } from "./heading";
import { nothingStated, type Stated } from "./stated";
import { opensRemark, readRemark } from "./tafRemarks";

const SPAN = /^\d{4}\/\d{4}$/;
const CHANGE = /^(?:FM\d|FM$|BEC|TEMP|INTER$|PROB)/;
const FROM = /^FM\d{6}Z?$/;
const CLOSING_REMARK = /^(?:RMK|(?:AMD|COR|LAST|NXT|LIMITED|AUTOMATED|F[NS]\d{5})$)/;
/** Temperatures, pressure, and the military's coded icing and turbulence layers. */
const NOT_NEEDED = /^(?:T[XN]?M?\d\d\/\d{2,4}Z?|QNH\d{4}(?:INS)?|[56][\dX]\d{4})$/;
const LONGEST_SPAN_MS = 3 * DAY_MS;

export interface Span {
  fromMs: number;
  toMs: number;
}

/** One line of a TAF, as written. */
export interface ChangeGroup {
  kind: TafPeriod["kind"];
  /** Null when its time is unreadable or mistyped. An FM group's span is its one instant. */
  span: Span | null;
  probabilityPercent: number | null;
  stated: Stated;
  raw: string;
}

export function isLasting({ kind, span }: ChangeGroup): boolean {
  return span !== null && (kind === "BASE" || kind === "FM" || kind === "BECMG");
}

/** Such as 0612/0712. */
export function readSpan(group: string | undefined, referenceMs: number): Span | null {
  if (!group || !SPAN.test(group)) return null;
  const fromMs = dayTimeMs(twoDigitsAt(group, 0), twoDigitsAt(group, 2), 0, referenceMs);
  if (fromMs === null) return null;
  const toMs = dayTimeMs(twoDigitsAt(group, 5), twoDigitsAt(group, 7), 0, fromMs);
  return toMs !== null && toMs >= fromMs && toMs - fromMs <= LONGEST_SPAN_MS ? { fromMs, toMs } : null;
}

const overlaps = (span: Span, validity: Span): boolean =>
  span.fromMs <= validity.toMs && span.toMs >= validity.fromMs;

/** An amendment may keep a line that has just passed, but not after one that has yet to. */
function isMistyped(span: Span, validity: Span, earlier: ChangeGroup[]): boolean {
  if (overlaps(span, validity)) return false;
  const justPassed = span.toMs < validity.fromMs && span.toMs > validity.fromMs - DAY_MS / 2;
  return !justPassed || earlier.slice(1).some((change) => change.span && change.span.fromMs > span.toMs);
}

function kindOf(word: string): ChangeGroup["kind"] {
  if (word.startsWith("FM")) return "FM";
  if (word.startsWith("BEC")) return "BECMG";
  if (word.startsWith("PROB")) return "PROB";
  return word === "INTER" ? "INTER" : "TEMPO";
}

/** Reads the words and time that open a change group into `change`, and returns the index after them. */
function readOpening(change: ChangeGroup, groups: string[], start: number, validity: Span): number {
  const word = groups[start]!;
  let next = SPAN.test(word) ? start : start + 1;
  change.kind = kindOf(word);
  if (change.kind === "PROB") {
    change.probabilityPercent = parseInt(word.slice(4), 10) || null;
    if (groups[next] === "TEMPO" || groups[next] === "INTER") next++;
  }
  let span: Span | null;
  if (change.kind === "FM") {
    const fromMs = FROM.test(word) ? stampMs(word, 2, validity.fromMs) : null;
    span = fromMs === null ? null : { fromMs, toMs: fromMs };
  } else {
    span = readSpan(groups[next], validity.fromMs);
    if (span) next++;
  }
  change.span = span;
  return next;
}

/** A span with no word before it follows a mistyped one, such as TENPO, and opens a line too. */
function opensLine(group: string, validity: Span): boolean {
  if (group.charAt(4) !== "/") return CHANGE.test(group);
  const span = readSpan(group, validity.fromMs);
  return span !== null && overlaps(span, validity);
}

/** A line prevails until the next lasting change begins. Null for a temporary one. */
function prevailingSpan(line: ChangeGroup, changes: ChangeGroup[], validity: Span): Span | null {
  if (!isLasting(line)) return null;
  const next = changes.slice(changes.indexOf(line) + 1).find(isLasting);
  return { fromMs: line.span!.fromMs, toMs: next?.span!.fromMs ?? validity.toMs };
}

/** The lines of a TAF from `start` to its closing remarks. What cannot be read goes to `unreadGroups`. */
export function readChangeGroups(
  { groups, knotsAssumed }: Heading,
  start: number,
  validity: Span,
  unreadGroups: string[],
): ChangeGroup[] {
  const changes: ChangeGroup[] = [];
  const remarks: [line: ChangeGroup, remark: string][] = [];
  let index = start;
  do {
    const first = index;
    const stated = nothingStated();
    const change: ChangeGroup = { kind: "BASE", span: validity, probabilityPercent: null, stated, raw: "" };
    if (changes.length > 0) {
      index = readOpening(change, groups, index, validity);
      if (change.span && isMistyped(change.span, validity, changes)) change.span = null;
    }
    if (!change.span) unreadGroups.push(groups.slice(first, index).join(" "));

    let remark = "";
    for (; index < groups.length; index++) {
      const group = groups[index]!;
      // WND 240V340 is the range of the line's own wind.
      if (group === "WND" && !remark && meaningOf(groups[index + 1] ?? "").shape === "wind-range") continue;
      const remarking = remark !== "" || opensRemark(groups, index);
      const taken = remarking ? 0 : readConditionGroup(stated, groups, index, knotsAssumed);
      if (taken > 0) index += taken - 1;
      else if (NOT_NEEDED.test(group)) continue;
      else if (opensLine(group, validity) || CLOSING_REMARK.test(group)) break;
      else if (remarking) remark += ` ${group}`;
      else if (!readOddGroup(stated, group)) unreadGroups.push(group);
    }
    if (remark) remarks.push([change, remark.trim()]);
    change.raw = groups.slice(first, index).join(" ");
    changes.push(change);
  } while (index < groups.length && !CLOSING_REMARK.test(groups[index]!));

  const remarked = remarks.flatMap(([line, remark]) => {
    const span = prevailingSpan(line, changes, validity);
    const change = span && readRemark(remark, span);
    if (!change) unreadGroups.push(remark);
    return change ?? [];
  });
  return changes.concat(remarked);
}
