import { runwayWinds, type SurfaceWind } from "@/engine/airports/runwayWinds";
import { directionText, numberText } from "@/engine/core/wording";
import type { AnswerText } from "./Answer";

/** The wind's speeds may be in any unit, which the answer then shares. */
export function crosswindAnswer(wind: SurfaceWind, headingDeg: number, unit: string): AnswerText {
  const speed = (value: number): string => `${numberText(Math.abs(value))} ${unit}`;
  const { favored, worstCrosswind } = runwayWinds(wind, [
    { id: "", trueHeadingDeg: headingDeg, headingEstimated: false },
  ]);
  if (worstCrosswind.basis === "calm") return { value: "Calm", lines: ["No crosswind"] };
  if (!favored) {
    return {
      value: speed(worstCrosswind.peakKt),
      lines: ["Calm/variable", "A variable wind may blow fully across."],
    };
  }
  const { steady, gust } = favored;
  const side =
    Math.abs(steady.crosswindKt) < 0.5 ? "" : ` from the ${steady.crosswindKt > 0 ? "right" : "left"}`;
  const inGusts = (value: number | undefined): string =>
    value === undefined ? "" : `, ${speed(value)} in gusts`;
  const tailwind = steady.headwindKt <= -0.5;
  return {
    value: speed(steady.crosswindKt),
    tone: tailwind ? "caution" : "ink",
    lines: [
      `Crosswind${side}${inGusts(gust?.crosswindKt)}`,
      `${tailwind ? "Tailwind" : "Headwind"} ${speed(steady.headwindKt)}${inGusts(gust?.headwindKt)}`,
      worstCrosswind.basis === "range" &&
        `Up to ${speed(worstCrosswind.peakKt)} across, from ${wind.windRangeDeg?.map(directionText).join(" to ")}`,
    ],
  };
}
