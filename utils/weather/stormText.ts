import type { Advisory } from "@/engine/core/advisories";
import type { StormMotion } from "@/engine/core/storms";
import { countText, directionText, durationText } from "@/engine/core/wording";
import { MINUTE_MS } from "@/engine/core/time";
import { zuluDayText } from "./hazardText";

/** "Until 19:30Z, 45 min from now" or "From 22:00Z to Thu Jan 7 06:00Z". */
export function inForceText(
  { validFrom, validTo }: Pick<Advisory, "validFrom" | "validTo">,
  nowMs: number,
): string {
  const until = zuluDayText(validTo, nowMs);
  const inText = (time: string): string => durationText((Date.parse(time) - nowMs) / MINUTE_MS);
  if (Date.parse(validTo) <= nowMs) return `Ended ${until}`;
  if (Date.parse(validFrom) > nowMs)
    return `Starts in ${inText(validFrom)}, ${zuluDayText(validFrom, nowMs)} to ${until}`;
  return `Until ${until}, ${inText(validTo)} from now`;
}

/** "3 storms tracked in view, the fastest moving toward 060° at 24 kt." Empty for none. */
export function motionText(motions: readonly StormMotion[]): string {
  const [fastest] = [...motions].sort((a, b) => (b.speedKt ?? -1) - (a.speedKt ?? -1));
  if (!fastest) return "";
  const lead = `${countText(motions.length, "storm")} tracked in view`;
  if (fastest.speedKt === null) return `${lead}.`;
  return `${lead}, ${motions.length > 1 ? "the fastest " : ""}moving toward ${directionText(fastest.towardDeg)} at ${fastest.speedKt} kt.`;
}

/** Joins lines that a teletype format broke in mid-sentence, and keeps paragraphs and lists. */
export function unwrapped(text: string): string {
  return text.replace(/^(.{48,}|.*[a-z,])\n(?=[^\s*-])/gm, "$1 ");
}
