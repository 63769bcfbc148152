import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import { twoDigits, zuluText } from "@/engine/core/wording";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
/** No zone changes its offset within a quarter hour, and asking `Intl` is slow on phones. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

interface ZoneState {
  offsetMs: number;
  abbreviation: string;
}

const zones = new Map<string, { format: Intl.DateTimeFormat; states: Map<number, ZoneState> }>();

function zoneAt(timeMs: number, timeZone: string): ZoneState {
  let zone = zones.get(timeZone);
  if (!zone) {
    const numeric = "numeric";
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      timeZoneName: "short",
      hourCycle: "h23",
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
    zones.set(timeZone, (zone = { format, states: new Map() }));
  }
  const stepMs = Math.floor(timeMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  let state = zone.states.get(stepMs);
  if (!state) {
    const parts = zone.format.formatToParts(stepMs);
    const text = (type: string): string => parts.find((part) => part.type === type)?.value ?? "";
    const part = (type: string): number => Number(text(type));
    const wallMs = Date.UTC(part("year"), part("month") - 1, part("day"), part("hour") % 24, part("minute"));
    zone.states.set(stepMs, (state = { offsetMs: wallMs - stepMs, abbreviation: text("timeZoneName") }));
  }
  return state;
}

/** The zone's wall clock, to be read with the UTC getters. */
export function wallClock(timeMs: number, timeZone: string): Date {
  return new Date(timeMs + zoneAt(timeMs, timeZone).offsetMs);
}

/** The instants at which the zone's clock reads `wallMs`: none or two when the clocks change. */
export function instantsOfWallClock(wallMs: number, timeZone: string): number[] {
  const candidates = [wallMs - DAY_MS, wallMs + DAY_MS].map(
    (nearMs) => wallMs - zoneAt(nearMs, timeZone).offsetMs,
  );
  return [...new Set(candidates)].filter((timeMs) => wallClock(timeMs, timeZone).getTime() === wallMs);
}

/** "14:05". */
export function clockText(timeMs: number, timeZone: string): string {
  const wall = wallClock(timeMs, timeZone);
  return `${twoDigits(wall.getUTCHours())}:${twoDigits(wall.getUTCMinutes())}`;
}

/** "CST". */
export function zoneText(timeMs: number, timeZone: string): string {
  return zoneAt(timeMs, timeZone).abbreviation;
}

/** "Wed". */
export function weekdayText(timeMs: number, timeZone: string): string {
  return WEEKDAYS[wallClock(timeMs, timeZone).getUTCDay()]!;
}

/** "Wed Jan 6". */
export function dayText(timeMs: number, timeZone: string): string {
  const wall = wallClock(timeMs, timeZone);
  return `${weekdayText(timeMs, timeZone)} ${MONTHS[wall.getUTCMonth()]} ${wall.getUTCDate()}`;
}

/** "12:05 CST (18:05Z)", led by the day when that is not today. */
export function localAndZuluText(timeMs: number, timeZone: string, nowMs: number): string {
  const day = dayText(timeMs, timeZone);
  const lead = day === dayText(nowMs, timeZone) ? "" : `${day}, `;
  return `${lead}${clockText(timeMs, timeZone)} ${zoneText(timeMs, timeZone)} (${zuluText(timeMs)})`;
}
