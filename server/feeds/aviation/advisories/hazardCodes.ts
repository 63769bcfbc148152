import type { Hazard } from "@/engine/core/advisories";

/** Each product spells its hazards its own way. Where a text names several, the first here stands. */
const HAZARD_WORDS: [Hazard, RegExp][] = [
  ["convective", /\b(CONV|CONVECTIVE|TS(GR|RA|TMS?)?|TC|CB)\b/],
  ["volcanic-ash", /\b(VA|ASH)\b/],
  ["icing", /\b(ICE|ICING|ICG|FZRA|FZDZ)\b/],
  ["wind-shear", /\bLLWS\b/],
  ["turbulence", /\b(TURB|TURBC|MTW)\b/],
  ["surface-wind", /\bSFC WI?NDS?\b/],
  ["mountain-obscuration", /\bMTN? OBSCN?\b/],
  ["ifr", /\bL?IFR\b/],
  ["freezing-level", /^(M )?FZLVL$/],
];

export const HAZARD_NAMES: Record<Hazard, string> = {
  convective: "Convective",
  icing: "Icing",
  turbulence: "Turbulence",
  ifr: "IFR",
  "mountain-obscuration": "Mountain obscuration",
  "wind-shear": "Wind shear",
  "surface-wind": "Surface wind",
  "volcanic-ash": "Volcanic ash",
  "freezing-level": "Freezing level",
  other: "",
};

/** From a hazard code or a bulletin's text. */
export function hazardIn(text: string): Hazard {
  const words = text.toUpperCase().replace(/[-_\s]+/g, " ");
  return HAZARD_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? "other";
}
