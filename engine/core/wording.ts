import { MINUTE_MS } from "./time";

/** Stands for a missing value on screen. */
export const DASH = "–";

/** With thousands separators and never a negative zero. Written out because Hermes' `Intl` is slow. */
export function numberText(value: number | null | undefined, decimals = 0): string {
  if (value === null || value === undefined || !Number.isFinite(value)) return DASH;
  const [whole = "", fraction] = Math.abs(value).toFixed(decimals).split(".");
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ",") + (fraction ? `.${fraction}` : "");
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** "090°", with north as 360. */
export function directionText(directionDeg: number | null): string {
  return directionDeg === null ? DASH : `${String(Math.round(directionDeg) % 360 || 360).padStart(3, "0")}°`;
}

/** "14:05Z". */
export function zuluText(timeMs: number): string {
  const time = new Date(timeMs);
  return `${twoDigits(time.getUTCHours())}:${twoDigits(time.getUTCMinutes())}Z`;
}

/** "45 min", "2 h 05 min" or "3 days". */
export function durationText(durationMin: number | null): string {
  if (durationMin === null || !Number.isFinite(durationMin)) return DASH;
  const minutes = Math.round(durationMin);
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 72 * 60) return `${Math.floor(minutes / (24 * 60))} days`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${twoDigits(minutes % 60)} min` : ""}`;
}

export function ageText(timeMs: number, nowMs: number): string {
  const ageMin = Math.floor((nowMs - timeMs) / MINUTE_MS);
  return ageMin < 1 ? "just now" : `${durationText(ageMin)} ago`;
}

/** "1 leg", "2 legs". */
export function countText(count: number, singular: string, plural = `${singular}s`): string {
  return `${numberText(count)} ${count === 1 ? singular : plural}`;
}
