import { numberText } from "@/engine/core/wording";

export type Standing = "pass" | "caution" | "fail";

export const NEAR_SHARE = 0.1;
/** Absorbs floating-point error, so that a value at a limit is not past it. */
const TOLERANCE = 1e-7;

function byMargin(margin: number, limit: number): Standing {
  if (margin < -TOLERANCE) return "fail";
  return margin <= Math.abs(limit) * NEAR_SHARE + TOLERANCE ? "caution" : "pass";
}

export const againstMinimum = (value: number, limit: number): Standing => byMargin(value - limit, limit);
export const againstMaximum = (value: number, limit: number): Standing => byMargin(limit - value, limit);

/** With no trailing zeros: "2,000", "2.5". */
export function shortText(value: number, decimals = 2): string {
  return decimals === 0 ? numberText(value) : numberText(value, decimals).replace(/\.?0+$/, "");
}

/** With as many more decimals as it takes not to look equal to a figure that it differs from. */
export function textBeside(value: number, other: number, decimals = 0): string {
  const differs = Math.abs(value - other) > TOLERANCE;
  const onItsSide = (shown: number): boolean =>
    Math.sign(Number(value.toFixed(shown)) - Number(other.toFixed(Math.max(shown, 2)))) ===
      Math.sign(value - other) && value.toFixed(shown) !== other.toFixed(shown);
  let shown = decimals;
  while (differs && shown < 7 && !onItsSide(shown)) shown++;
  return shortText(value, shown);
}
