import type { Notam } from "@/engine/core/reports";
import { toIso, type IsoTime } from "@/engine/core/time";
import { readClosure, type Closure } from "./codes/notamClosure";
import { isScheduledAt, readSchedule, type WeeklySpan } from "./codes/notamSchedule";

export interface NotamEffect extends Closure {
  inEffect: boolean;
}

type NotamParts = Omit<Notam, "location" | "raw">;

const ICAO_NUMBER = /\b[A-Z]?\d{1,4}\/\d{2,4}\b/;
/** The items come once and in order, so a letter and bracket inside item E is only text. */
const ICAO_ITEMS = /\bB\) ?(\S*) ?(?:C\) ?(.*?) ?)?(?:\bD\) ?(.*?) ?)?\bE\) ?(.*?)(?: F\) ?\S.* G\) ?\S.*)?$/;
const DOMESTIC_HEADING = /^!(\S+ \d+\/\d+) \S+ /;
const DOMESTIC_TIMES = / ?\b(\d{10}) ?- ?(\d{10}|PERM) ?(EST)?\b\.?/;
const SCHEDULE_WORD = String.raw`(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|SR|SS|H24|\d{4})`;
const TRAILING_SCHEDULE = new RegExp(
  String.raw` ((?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|\d{4}(?=-\d{4}))(?:[-, ]+${SCHEDULE_WORD})+)\.?$`,
);
const NO_EFFECT: NotamEffect = {
  inEffect: false,
  airportClosed: false,
  closedRunways: [],
  unreadableClosure: false,
};

/** From YYMMDDhhmm, in UTC. */
function timeOf(digits: string | undefined): IsoTime | null {
  const match = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?!\d)/.exec(digits ?? "");
  const timeMs = match
    ? Date.parse(`20${match[1]}-${match[2]}-${match[3]}T${match[4]}:${match[5]}:00Z`)
    : NaN;
  return Number.isNaN(timeMs) ? null : toIso(timeMs);
}

function readIcaoForm(notice: string): NotamParts | null {
  const items = notice.startsWith("!") ? null : ICAO_ITEMS.exec(notice);
  if (!items) return null;
  return {
    id: ICAO_NUMBER.exec(notice.slice(0, items.index))?.[0] ?? items[4]!,
    text: items[4]!,
    validFrom: timeOf(items[1]),
    validTo: timeOf(items[2]),
    estimated: /EST/.test(items[2] ?? ""),
    schedule: items[3] || null,
  };
}

function readDomesticForm(notice: string): NotamParts {
  const times = DOMESTIC_TIMES.exec(notice);
  const body = notice.replace(DOMESTIC_HEADING, "").replace(DOMESTIC_TIMES, "");
  const schedule = TRAILING_SCHEDULE.exec(body);
  // "CLSD EXC MON-FRI 1200-2200" names the hours when it is open.
  const scheduled = schedule && !/\bEXC(?:EPT)?$/.test(body.slice(0, schedule.index));
  return {
    id: DOMESTIC_HEADING.exec(notice)?.[1] ?? body,
    text: scheduled ? body.slice(0, schedule.index) : body,
    validFrom: timeOf(times?.[1]),
    validTo: timeOf(times?.[2]),
    estimated: Boolean(times?.[3]),
    schedule: scheduled ? schedule[1]! : null,
  };
}

/** Reads the ICAO or the US domestic form. Never throws: any other text is a notice with no known times. */
export function readNotam(raw: string, location: string): Notam {
  const notice = raw.toUpperCase().replace(/\s+/g, " ").trim();
  return { location, raw, ...(readIcaoForm(notice) ?? readDomesticForm(notice)) };
}

interface Meaning {
  fromMs: number;
  toMs: number;
  spans: WeeklySpan[] | null;
  effect: NotamEffect;
}

/** A trip asks the same notice about many times. */
const meanings = new WeakMap<Notam, Meaning>();

function meaningOf(notam: Notam): Meaning {
  let meaning = meanings.get(notam);
  if (!meaning) {
    const cancellation = /\bNOTAMC\b/.test(notam.raw);
    meaning = {
      fromMs: notam.validFrom ? Date.parse(notam.validFrom) : -Infinity,
      toMs: notam.validTo && !notam.estimated ? Date.parse(notam.validTo) : Infinity,
      spans: notam.schedule ? readSchedule(notam.schedule) : null,
      effect: cancellation ? NO_EFFECT : { inEffect: true, ...readClosure(notam.text) },
    };
    meanings.set(notam, meaning);
  }
  return meaning;
}

/** An estimated end, and times or a schedule that cannot be read, leave the notice in effect. */
export function notamEffectAt(notam: Notam, timeMs: number): NotamEffect {
  const { fromMs, toMs, spans, effect } = meaningOf(notam);
  return timeMs < fromMs || timeMs > toMs || (spans && !isScheduledAt(spans, timeMs)) ? NO_EFFECT : effect;
}

/** It closes the airport or some of a runway, now or at another time. */
export function isClosure(notam: Notam): boolean {
  const { airportClosed, closedRunways, unreadableClosure } = meaningOf(notam).effect;
  return airportClosed || closedRunways.length > 0 || unreadableClosure;
}

/** US airports publish many notices twice, in the domestic and the ICAO form. The first is kept. */
export function mergeNotams(notams: Notam[]): Notam[] {
  const distinct = new Map<string, Notam>();
  for (const notam of notams) {
    const words = notam.text.replace(new RegExp(`^.?${notam.location.slice(-3).replace(/\W/g, "")} `), "");
    const key = [
      notam.location,
      words.replace(/\W/g, ""),
      notam.validFrom,
      notam.validTo,
      notam.schedule,
    ].join();
    if (!distinct.has(key)) distinct.set(key, notam);
  }
  return [...distinct.values()];
}

/** Merged, without those that have ended: closures first, then what is in effect, then the newest. */
export function orderNotams(notams: Notam[], nowMs: number): Notam[] {
  const rank = (notam: Notam): number =>
    (isClosure(notam) ? 0 : 4) +
    (notamEffectAt(notam, nowMs).inEffect ? 0 : 2) +
    (meaningOf(notam).effect.airportClosed ? 0 : 1);
  return mergeNotams(notams)
    .filter((notam) => !(nowMs > meaningOf(notam).toMs))
    .sort((a, b) => rank(a) - rank(b) || meaningOf(b).fromMs - meaningOf(a).fromMs || 0);
}
