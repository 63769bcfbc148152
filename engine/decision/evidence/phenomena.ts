import type { Conditions } from "@/engine/core/reports";
import { oncePer } from "@/engine/decision/memo";

export interface Phenomenon {
  standing: "fail" | "caution";
  name: string;
}

const FAILING: Record<string, string> = {
  FC: "Funnel cloud",
  TS: "Thunderstorm",
  VA: "Volcanic ash",
  SQ: "Squall",
  GR: "Hail",
  GS: "Small hail or snow pellets",
  PL: "Ice pellets",
};
const FREEZING: Record<string, string> = {
  RA: "Freezing rain",
  DZ: "Freezing drizzle",
  UP: "Freezing precipitation",
};

/** Groups are read two letters at a time: SGRA holds no GR. */
export const codesOf = (group: string): string[] => group.replace(/^[+-]/, "").match(/../g) ?? [];

function inGroup(group: string): Phenomenon | null {
  const codes = codesOf(group);
  const freezing = codes.includes("FZ");
  const name = codes.map((code) => FAILING[code] ?? (freezing ? FREEZING[code] : undefined)).find(Boolean);
  if (!name || codes[0] === "RE") return null;
  return codes[0] === "VC"
    ? { standing: "caution", name: `${name} in the vicinity` }
    : { standing: "fail", name };
}

/** The worst weather in a report that counts against a flight. */
export const phenomenonIn = oncePer(({ weather, clouds, windShear }: Conditions): Phenomenon | null => {
  const found = weather.map(inGroup);
  const worst = found.find((each) => each?.standing === "fail") ?? found.find(Boolean);
  if (worst) return worst;
  if (clouds.some(({ type }) => type === "CB")) return { standing: "caution", name: "Cumulonimbus" };
  return windShear ? { standing: "caution", name: "Wind shear" } : null;
});
