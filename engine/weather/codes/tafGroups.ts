import type { TafPeriod } from "@/engine/core/reports";
import { DAY_MS } from "@/engine/core/time";
import { doubtGarbledGroup, readConditionGroup } from "./conditionGroups";
import { dayTimeMs, stampMs, twoDigitsAt } from "./dayTime";
import type { Heading } from "./heading";
import { nothingStated, type Stated } from "./stated";

const SPAN = /^\d{4}\/\d{4}$/;
const CHANGE = /^(?:FM\d|FM$|BEC|TEMP|INTER$|PROB)/;
const FROM = /^FM\d{6}Z?$/;
const CLOSING_REMARK = /^(?:RMK|(?:AMD|COR|LAST|NXT|LIMITED|AUTOMATED|F[NS]\d{5})$)/;
/** Temperatures, pressure, and the military's coded icing and turbulence layers. */
const NOT_NEEDED = /^(?:T[XN]?M?\d\d\/\d{2,4}Z|QNH\d{4}(?:INS)?|[56][\dX]\d{4})$/;
const LONGEST_SPAN_MS = 2 * DAY_MS;

export interface Span {
  fromMs: number;
  toMs: number;
}

/** One line of a TAF, as written. */
export interface ChangeGroup {
  kind: TafPeriod["kind"];
  /** Null when its time cannot be read. An FM group's span is its one instant. */
  span: Span | null;
  probabilityPercent: number | null;
  stated: Stated;
  raw: string;
}

/** Such as 0612/0712. */
export function readSpan(group: string | undefined, referenceMs: number): Span | null {
  if (!group || !SPAN.test(group)) return null;
  const fromMs = dayTimeMs(twoDigitsAt(group, 0), twoDigitsAt(group, 2), 0, referenceMs);
  if (fromMs === null) return null;
  const toMs = dayTimeMs(twoDigitsAt(group, 5), twoDigitsAt(group, 7), 0, fromMs);
  return toMs !== null && toMs >= fromMs && toMs - fromMs <= LONGEST_SPAN_MS ? { fromMs, toMs } : null;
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
  let next = start + 1;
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
  // An amendment may keep a group that has passed, but one far outside the validity is mistyped.
  change.span = span && span.fromMs <= validity.toMs && span.toMs > validity.fromMs - DAY_MS ? span : null;
  return next;
}

/** The lines of a TAF from `start` to its closing remarks. What cannot be read goes to `unreadGroups`. */
export function readChangeGroups(
  { groups, knotsAssumed }: Heading,
  start: number,
  validity: Span,
  unreadGroups: string[],
): ChangeGroup[] {
  const changes: ChangeGroup[] = [];
  let index = start;
  do {
    const first = index;
    const stated = nothingStated();
    const change: ChangeGroup = { kind: "BASE", span: validity, probabilityPercent: null, stated, raw: "" };
    if (changes.length > 0) index = readOpening(change, groups, index, validity);
    if (!change.span) unreadGroups.push(groups.slice(first, index).join(" "));

    // A military line may end with a remark such as WND VRB05KT AFT 0702.
    let inRemark = false;
    while (index < groups.length && !CHANGE.test(groups[index]!) && !CLOSING_REMARK.test(groups[index]!)) {
      const group = groups[index]!;
      inRemark ||= group === "WND";
      const taken = inRemark ? 0 : readConditionGroup(stated, groups, index, knotsAssumed);
      if (taken === 0 && !NOT_NEEDED.test(group)) {
        if (!inRemark) doubtGarbledGroup(stated, group);
        unreadGroups.push(group);
      }
      index += taken || 1;
    }
    change.raw = groups.slice(first, index).join(" ");
    changes.push(change);
  } while (index < groups.length && CHANGE.test(groups[index]!));
  return changes;
}
