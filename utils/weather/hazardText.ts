import type { Advisory, Hazard } from "@/engine/core/advisories";
import { compassPoint } from "@/engine/core/angles";
import type { Pirep, PirepIntensity } from "@/engine/core/reports";
import { DAY_MS } from "@/engine/core/time";
import { numberText, zuluText } from "@/engine/core/wording";
import { dayText } from "@/utils/localTime";
import { capitalized } from "./reportText";

export const INTENSITY_WORDS: Record<PirepIntensity, string> = {
  NEG: "no",
  TRACE: "trace",
  LGT: "light",
  MOD: "moderate",
  SEV: "severe",
  EXTRM: "extreme",
};

export const HAZARD_TITLES: Record<Hazard, string> = {
  convective: "Thunderstorms",
  icing: "Icing",
  turbulence: "Turbulence",
  ifr: "IFR conditions",
  "mountain-obscuration": "Mountains obscured",
  "wind-shear": "Wind shear",
  "surface-wind": "Strong surface wind",
  "volcanic-ash": "Volcanic ash",
  "freezing-level": "Freezing level",
  other: "Other hazard",
};

/** "23 NM NE", or "Here" within a mile. */
export function offsetText({ distanceNm, bearingDeg }: { distanceNm: number; bearingDeg: number }): string {
  return distanceNm < 1 ? "Here" : `${numberText(distanceNm)} NM ${compassPoint(bearingDeg)}`;
}

/** "Moderate icing, light turbulence". */
export function pirepTitle({
  type,
  turbulence,
  icing,
}: Pick<Pirep, "type" | "turbulence" | "icing">): string {
  const hazards = [
    turbulence && `${INTENSITY_WORDS[turbulence]} turbulence`,
    icing && `${INTENSITY_WORDS[icing]} icing`,
  ].filter(Boolean);
  if (type === "icing") hazards.reverse();
  return capitalized(hazards.join(", ") || (type === "other" ? "weather report" : type));
}

/** "14:05Z", led by its day unless that is today in UTC, and by its year when that is another. */
export function zuluDayText(time: string, nowMs: number): string {
  const timeMs = Date.parse(time);
  if (Math.floor(timeMs / DAY_MS) === Math.floor(nowMs / DAY_MS)) return zuluText(timeMs);
  const year = new Date(timeMs).getUTCFullYear();
  const otherYear = year === new Date(nowMs).getUTCFullYear() ? "" : ` ${year}`;
  return `${dayText(timeMs, "UTC")}${otherYear} ${zuluText(timeMs)}`;
}

/** "4,000 to 12,000 ft"; null when the advisory states no heights. */
export function heightsText({ baseFt, topFt }: Pick<Advisory, "baseFt" | "topFt">): string | null {
  if (topFt === null) return baseFt ? `Above ${numberText(baseFt)} ft` : null;
  return `${baseFt ? numberText(baseFt) : "Up"} to ${numberText(topFt)} ft`;
}
