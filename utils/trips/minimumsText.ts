import type { Minimums } from "@/engine/core/pilot";
import { numberText } from "@/engine/core/wording";
import { joinReadings } from "@/utils/unitText";

export function minimumsText({
  ceilingFt,
  visibilitySm,
  maxCrosswindKt,
  maxGustKt,
  nightAllowed,
}: Minimums): string {
  return joinReadings(
    `${numberText(ceilingFt)} ft`,
    `${visibilitySm} SM`,
    `Crosswind ${maxCrosswindKt} kt`,
    `Gust ${maxGustKt} kt`,
    nightAllowed ? "Day and night" : "Day only",
  );
}
