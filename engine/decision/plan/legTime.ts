import type { Stretch } from "@/engine/decision/route/crossings";
import type { PlannedLeg } from "./types";

export function timeAlong({ course, startMs, endMs }: PlannedLeg, alongNm: number): number {
  return course.lengthNm > 0 ? startMs + ((endMs - startMs) * alongNm) / course.lengthNm : startMs;
}

/** The first moment between two times at which the flight is in one of the stretches; null if it never is. */
export function firstMeetingMs(
  leg: PlannedLeg,
  stretches: readonly Stretch[],
  fromMs: number,
  toMs: number,
): number | null {
  for (const { fromNm, toNm } of stretches) {
    const enterMs = timeAlong(leg, fromNm);
    const leaveMs = leg.local ? leg.endMs : timeAlong(leg, toNm);
    if (enterMs <= toMs && leaveMs >= fromMs) return Math.max(enterMs, fromMs);
  }
  return null;
}
