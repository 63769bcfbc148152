import type { Notam } from "@/engine/core/reports";
import { toIso, type IsoTime } from "@/engine/core/time";
import { readClosure, type Closure } from "./codes/notamClosure";
import { isScheduledAt, readSchedule, type WeeklySpan } from "./codes/notamSchedule";

export interface NotamEffect extends Closure {
  inEffect: boolean;
}

type NotamParts = Omit<Notam, "location" | "raw">;

const ICAO_NUMBER = /^\(?([A-Z]?\d{1,4}\/\d{2,4})\b/;
/** The items come once and in order, so a letter and bracket inside item E is only text. */
const ICAO_ITEM_E = /\bE\) ?(.*?)(?: F\) ?[^)]+ G\) ?[^)]+)?$/;
const DOMESTIC_HEADING = /^!(\S+ \d+\/\d+) \S+ /;
const DOMESTIC_TIMES = / ?\b(?:WEF )?(\d{10}) ?- ?(\d{10}|PERM) ?(EST)?\b\.?/;
const SCHEDULE_WORD = String.raw`(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|SR|SS|H24|\d{4})`;
const TRAILING_SCHEDULE = new RegExp(
  String.raw` ((?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|SR|SS|\d{4}(?=-\d{4}))(?:[-, ]+${SCHEDULE_WORD})+)\.?$`,
);
const EXCEPTION_WITH_HOURS = /\bEXC(?:EPT)?$/;
const KEYWORD = /^(?:NAV|APRON|OBST|COM|SVC|AIRSPACE|IAP|SID|STAR|ODP)$/;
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

/** Hours after an exception, as in "CLSD EXC MON-FRI 1200-2200", are those when it is open. */
function splitSchedule(body: string): Pick<Notam, "text" | "schedule"> {
  const schedule = TRAILING_SCHEDULE.exec(body);
  const text = body.slice(0, schedule?.index);
  return schedule && !EXCEPTION_WITH_HOURS.test(text)
    ? { text, schedule: schedule[1]! }
    : { text: body, schedule: null };
}

function readIcaoForm(notice: string): NotamParts | null {
  const itemE = notice.startsWith("!") ? null : ICAO_ITEM_E.exec(notice);
  const heading = notice.slice(0, itemE?.index ?? 0);
  if (!itemE || !/\b[QAB]\)/.test(heading)) return null;
  const text = itemE[1]!;
  const end = /\bC\) ?([^)]*)/.exec(heading)?.[1] ?? "";
  const schedule = /\bD\)(.*)/.exec(heading)?.[1]!.trim();
  return {
    id: ICAO_NUMBER.exec(notice)?.[1] ?? text,
    ...(schedule ? { text, schedule } : splitSchedule(text)),
    validFrom: timeOf(/\bB\) ?(\d+)/.exec(heading)?.[1]),
    validTo: timeOf(end),
    estimated: end.includes("EST"),
  };
}

function readDomesticForm(notice: string): NotamParts {
  const times = DOMESTIC_TIMES.exec(notice);
  const body = notice.replace(DOMESTIC_HEADING, "").replace(DOMESTIC_TIMES, "");
  return {
    id: DOMESTIC_HEADING.exec(notice)?.[1] ?? body,
    ...splitSchedule(body),
    validFrom: timeOf(times?.[1]),
    validTo: timeOf(times?.[2]),
    estimated: Boolean(times?.[3]),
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

/** What the two forms of one notice have in common: their wording, or the domestic number. */
function identitiesOf(notam: Notam): string[] {
  const { id, location, text, validFrom, validTo, schedule } = notam;
  const { airportClosed, closedRunways } = meaningOf(notam).effect;
  const bare = text
    .split(" ")
    .filter((word) => !KEYWORD.test(word) && !(word.length > 2 && location.endsWith(word)));
  const scope = [
    location,
    validFrom,
    validTo,
    schedule,
    isClosure(notam),
    airportClosed,
    closedRunways,
  ].join();
  return [scope + bare.join("").replace(/\W/g, ""), scope + (/\b\d\d\/\d{3,4}$/.exec(id)?.[0] ?? id + text)];
}

/** US airports publish most notices twice, in the domestic and the ICAO form. The first is kept. */
export function mergeNotams(notams: Notam[]): Notam[] {
  const seen = new Set<string>();
  return notams.filter((notam) => {
    const identities = identitiesOf(notam);
    const repeated = identities.some((identity) => seen.has(identity));
    identities.forEach((identity) => seen.add(identity));
    return !repeated;
  });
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
