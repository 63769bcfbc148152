import { getPosition, getTimes } from "suncalc";
import type { Forecast } from "@/engine/core/forecast";
import type { Position } from "@/engine/core/geometry";
import { DAY_MS, MINUTE_MS, toIso } from "@/engine/core/time";

const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4];

export function sunAround(
  { lat, lon }: Position,
  nowMs: number,
): Pick<Forecast, "sunEvents" | "sunUpAtStart"> {
  const todayMs = Math.floor(nowMs / DAY_MS) * DAY_MS + DAY_MS / 2;
  const sunEvents = DAYS_FROM_TODAY.flatMap((day) => {
    const times = getTimes(new Date(todayMs + day * DAY_MS), lat, lon);
    return (["sunrise", "sunset"] as const).flatMap((kind) => {
      const timeMs = times[kind]?.getTime();
      return timeMs ? [{ kind, time: toIso(Math.round(timeMs / MINUTE_MS) * MINUTE_MS) }] : [];
    });
  });
  const first = sunEvents[0];
  return {
    sunEvents,
    sunUpAtStart: first ? first.kind === "sunset" : getPosition(new Date(nowMs), lat, lon).altitude > 0,
  };
}
