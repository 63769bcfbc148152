import { dayTimeMs, twoDigitsAt } from "./dayTime";
import { meaningOf } from "./groupShapes";
import { nothingStated } from "./stated";
import type { ChangeGroup, Span } from "./tafGroups";

const WIND_REMARK = /^WND (\S+) (AFT \d{4})$/;
const MOUNTAIN_REMARK = /^[-+]?(\S+) OMTNS(?: [NSEW-]+| ALQDS)*(?: (AFT \d{4}|TIL \d{4}|\d{4}-\d{4}))?$/;

/** A US military line may end with a remark: WND VRB05KT AFT 0702, or TS OMTNS NE TIL 0702. */
export const opensRemark = (groups: string[], index: number): boolean =>
  groups[index] === "WND" || groups[index + 1] === "OMTNS";

/** The part of a line's span that a remark's days and hours name. Null when they name none of it. */
function spanWithin(line: Span, times = ""): Span | null {
  const timeMs = (start: number): number =>
    dayTimeMs(twoDigitsAt(times, start), twoDigitsAt(times, start + 2), 0, line.fromMs) ?? NaN;
  const bounded = times.charAt(4) === "-";
  const fromMs = Math.max(line.fromMs, bounded ? timeMs(0) : times.startsWith("AFT") ? timeMs(4) : 0);
  const toMs = Math.min(line.toMs, bounded ? timeMs(5) : times.startsWith("TIL") ? timeMs(4) : Infinity);
  return fromMs < toMs ? { fromMs, toMs } : null;
}

/** A remark as a change of its own, on a line that prevails over `line`. Null when it cannot be read. */
export function readRemark(raw: string, line: Span): ChangeGroup | null {
  const [, group = "", times] = WIND_REMARK.exec(raw) ?? MOUNTAIN_REMARK.exec(raw) ?? [];
  const meaning = meaningOf(group);
  const span = spanWithin(line, times);
  if (!span) return null;
  const change = { probabilityPercent: null, stated: nothingStated(), raw };
  if (meaning.shape === "wind") {
    change.stated.wind = meaning.wind;
    return { ...change, kind: "BECMG", span: { fromMs: span.fromMs, toMs: span.fromMs } };
  }
  if (meaning.shape !== "weather") return null;
  // Over the mountains is near the field, not at it.
  change.stated.weather = [group.startsWith("VC") ? group : `VC${group}`];
  return { ...change, kind: "TEMPO", span };
}
