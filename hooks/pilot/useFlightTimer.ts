import { useEffect, useState } from "react";
import { toIso } from "@/engine/core/time";
import { flightTimerRecord, type FlightTimer } from "@/schemas/records/logbook";
import { createSingleton } from "@/stores/singleton";
import { useIsOpened, useSingleton } from "@/hooks/useRecords";

const IDLE: FlightTimer = { startedAt: null, stoppedAt: null, legIndex: 0, startLegIndex: 0, flight: null };

/** Kept as instants, so it runs on while the app is closed. It is never synced. */
const timer = createSingleton("timer", flightTimerRecord, IDLE);

export const startTimer = (): void =>
  timer.change({ startedAt: toIso(Date.now()), startLegIndex: timer.get().legIndex });
export const stopTimer = (flight: FlightTimer["flight"]): void =>
  timer.change({ stoppedAt: toIso(Date.now()), flight });
/** The time stopped counts as flown: this is for a Stop pressed by mistake. */
export const resumeTimer = (): void => timer.change({ stoppedAt: null, flight: null });
export const clearTimer = (): void => timer.change(IDLE);
export const showLeg = (legIndex: number): void => timer.change({ legIndex });

/** Null until it has been read. */
export function useFlightTimer(): FlightTimer | null {
  const stored = useSingleton(timer);
  return useIsOpened(timer.collection) ? stored : null;
}

export function elapsedMs({ startedAt, stoppedAt }: FlightTimer, nowMs: number): number {
  return startedAt ? Math.max(0, (stoppedAt ? Date.parse(stoppedAt) : nowMs) - Date.parse(startedAt)) : 0;
}

/** The device's own clock, which a flight follows even on sample weather. */
export function useDeviceClock(everyMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = setTimeout(() => setNowMs(Date.now()), everyMs - (Date.now() % everyMs));
    return () => clearTimeout(tick);
  }, [everyMs, nowMs]);
  return nowMs;
}
