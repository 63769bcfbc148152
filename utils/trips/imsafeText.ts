import { IMSAFE_ITEMS, type ImsafeCheck } from "@/engine/core/pilot";
import { isImsafeCurrent } from "@/engine/decision/readiness";

/** Expired answers are not shown as given, so that each is asked afresh. */
export function currentAnswers(check: ImsafeCheck | null, nowMs: number): ImsafeCheck["items"] {
  return check && isImsafeCurrent(check, nowMs) ? check.items : {};
}

export function imsafeSummary(
  check: ImsafeCheck | null,
  nowMs: number,
): { text: string; tone: "ink" | "caution" | "bad" } {
  const answers = currentAnswers(check, nowMs);
  const answeredCount = IMSAFE_ITEMS.filter((item) => answers[item] !== undefined).length;
  if (Object.values(answers).includes(true)) return { text: "Not fit", tone: "bad" };
  if (answeredCount === IMSAFE_ITEMS.length) return { text: "Fit to fly", tone: "ink" };
  return { text: answeredCount === 0 ? "Unanswered" : `${answeredCount} of 6 answered`, tone: "caution" };
}
