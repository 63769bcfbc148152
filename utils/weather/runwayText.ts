import type { WindComponents } from "@/engine/airports/runwayWinds";
import type { Runway } from "@/engine/core/airports";
import type { Units } from "@/engine/core/records";
import { numberText } from "@/engine/core/wording";
import { capitalized } from "./reportText";
import { joinReadings, speedText } from "@/utils/unitText";

/** "Headwind 17 kt" or "Tailwind 4 kt". */
export function alongText({ headwindKt }: WindComponents, unit: Units["reportWind"]): string {
  return `${headwindKt <= -0.5 ? "Tailwind" : "Headwind"} ${speedText(Math.abs(headwindKt), unit)}`;
}

/** "Crosswind 10 kt from the right". */
export function acrossText({ crosswindKt }: WindComponents, unit: Units["reportWind"]): string {
  const side = Math.abs(crosswindKt) < 0.5 ? "" : ` from the ${crosswindKt > 0 ? "right" : "left"}`;
  return `Crosswind ${speedText(Math.abs(crosswindKt), unit)}${side}`;
}

/** "Gusts: headwind 24 kt, crosswind 14 kt". */
export function gustText(gust: WindComponents, unit: Units["reportWind"]): string {
  const along = alongText(gust, unit).replace(/^./, (first) => first.toLowerCase());
  return `Gusts: ${along}, crosswind ${speedText(Math.abs(gust.crosswindKt), unit)}`;
}

/** "5,701 × 100 ft • Paved • Lit". */
export function runwayFactsText({ lengthFt, widthFt, surface, lit }: Runway): string {
  return joinReadings(
    lengthFt !== null && `${numberText(lengthFt)}${widthFt ? ` × ${numberText(widthFt)}` : ""} ft`,
    surface !== "unknown" && capitalized(surface),
    lit && "Lit",
  );
}
