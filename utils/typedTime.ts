import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { instantsOfWallClock, wallClock } from "./localTime";

export type ClockKind = "local" | "zulu";

const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h ]?(\d\d))? ?(?:([ap])\.?(?:m\.?)?)? ?(z|zulu|utc|l|lt|local)?$/;

/** Midnight of the zone's calendar day, on its wall clock. */
export function wallDayMs(timeMs: number, timeZone: string): number {
  return Math.floor(wallClock(timeMs, timeZone).getTime() / DAY_MS) * DAY_MS;
}

interface TimeContext {
  /** What the digits mean unless a Z or an L follows them. */
  clock: ClockKind;
  /** From `wallDayMs`. The day is the airport's own, also for a Zulu time. */
  dayMs: number;
  timeZone: string;
}

/** Reads "14:30", "1430", "2:30 pm", "9" and "2030Z". */
export function readTypedTime(
  typed: string,
  { clock, dayMs, timeZone }: TimeContext,
): { timeMs: number } | { error: string } {
  const [, hourText, minuteText = "0", half, suffix] =
    TYPED_TIME.exec(typed.trim().toLowerCase().replace(/\s+/g, " ")) ?? [];
  const minute = Number(minuteText);
  const typedHour = Number(hourText);
  if (hourText === undefined || minute > 59 || (half ? typedHour < 1 || typedHour > 12 : typedHour > 23)) {
    return { error: "Enter a time such as 14:30, 2:30 pm or 2030Z." };
  }
  const hour = half ? (typedHour % 12) + (half === "p" ? 12 : 0) : typedHour;
  const wallMs = dayMs + hour * HOUR_MS + minute * MINUTE_MS;
  const zulu = suffix ? !suffix.startsWith("l") : clock === "zulu";
  const [timeMs, repeatMs] = zulu
    ? [wallMs - DAY_MS, wallMs, wallMs + DAY_MS].filter(
        (candidateMs) => wallDayMs(candidateMs, timeZone) === dayMs,
      )
    : instantsOfWallClock(wallMs, timeZone);
  if (timeMs === undefined) return { error: "The clocks change that day and skip this time." };
  if (repeatMs !== undefined) {
    return {
      error: `The clocks change that day, so this time comes twice. Enter it in ${zulu ? "local time" : "Zulu"}.`,
    };
  }
  return { timeMs };
}
