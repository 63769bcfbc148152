import { numberText, twoDigits } from "@/engine/core/wording";

/** In tenths, as logbooks are kept. */
export function hoursText(hours: number): string {
  return numberText(hours, 1);
}

/** "1:05:09". */
export function stopwatchText(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
