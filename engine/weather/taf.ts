import type { Taf, TafPeriod } from "@/engine/core/reports";
import { minuteToIso } from "./codes/dayTime";
import { readHeading } from "./codes/heading";
import { layOver, toConditions, type Stated } from "./codes/stated";
import { isLasting, readChangeGroups, readSpan, type ChangeGroup, type Span } from "./codes/tafGroups";

/** The prevailing weather from one lasting change to the next. */
interface Stretch extends Span {
  change: ChangeGroup;
  stated: Stated;
}

function toPeriod(change: ChangeGroup, stated: Stated, fromMs: number, toMs: number): TafPeriod {
  const { kind, span } = change;
  return Object.assign(toConditions(stated), {
    kind: span || kind === "PROB" ? kind : "TEMPO",
    from: minuteToIso(fromMs),
    to: minuteToIso(toMs),
    becomesBy: span && kind === "BECMG" ? minuteToIso(span.toMs) : null,
    probabilityPercent: change.probabilityPercent,
    windShearFt: stated.windShearFt ?? undefined,
    raw: change.raw,
  });
}

const startMs = ({ span }: ChangeGroup, validity: Span): number => Math.max(span!.fromMs, validity.fromMs);

function prevailingStretches(changes: ChangeGroup[], validity: Span): Stretch[] {
  const stretches: Stretch[] = [];
  let earlier: Stretch | undefined;
  for (const change of changes
    .filter(isLasting)
    .sort((a, b) => startMs(a, validity) - startMs(b, validity))) {
    const fromMs = startMs(change, validity);
    const stated =
      earlier && change.kind === "BECMG" ? layOver(earlier.stated, change.stated) : change.stated;
    if (earlier) earlier.toMs = fromMs;
    stretches.push((earlier = { change, stated, fromMs, toMs: validity.toMs }));
  }
  return stretches;
}

/**
 * Each prevailing period, then the temporary ones that lie over it. One that outlasts a change is
 * cut there, since it inherits something else afterwards. A line whose time cannot be read may
 * hold at any time.
 */
function toPeriods(changes: ChangeGroup[], validity: Span): TafPeriod[] {
  const temporary = changes.filter((change) => !isLasting(change));
  const periods: TafPeriod[] = [];
  for (const stretch of prevailingStretches(changes, validity)) {
    periods.push(toPeriod(stretch.change, stretch.stated, stretch.fromMs, stretch.toMs));
    for (const change of temporary) {
      const span = change.span ?? validity;
      const fromMs = Math.max(span.fromMs, stretch.fromMs);
      const toMs = Math.min(span.toMs, stretch.toMs);
      if (fromMs < toMs) periods.push(toPeriod(change, layOver(stretch.stated, change.stated), fromMs, toMs));
    }
  }
  return periods;
}

/** Never throws. `referenceMs` is any time near the issue's, to supply its month and year. */
export function decodeTaf(raw: string, referenceMs: number): Taf {
  const heading = readHeading(raw, referenceMs);
  const { groups, stationId, timeMs, bodyStart } = heading;
  const validity = readSpan(groups[bodyStart], timeMs ?? referenceMs);
  const firstGroup = groups[validity ? bodyStart + 1 : bodyStart];
  const withdrawn = firstGroup === "CNL" || firstGroup === "NIL";
  const unreadGroups = validity || withdrawn ? [] : groups.slice(bodyStart);
  return {
    stationId,
    issuedAt: timeMs === null ? null : minuteToIso(timeMs),
    validFrom: validity && minuteToIso(validity.fromMs),
    validTo: validity && minuteToIso(validity.toMs),
    raw,
    periods:
      validity && !withdrawn
        ? toPeriods(readChangeGroups(heading, bodyStart + 1, validity, unreadGroups), validity)
        : [],
    unreadGroups,
  };
}
