import type { Receipt } from "@/engine/core/assessment";
import { directionText, numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";

export function windsAloftChecks({ question, sources, tasKt }: Plan, leg: PlannedLeg): Check[] {
  const { wind, windSource, triangle } = leg;
  if (leg.course.lengthNm === 0) return [];
  const windWords = (): string =>
    wind ? `Wind aloft ${directionText(wind.dirDeg)} at ${numberText(wind.kt)} kt` : "Still air";
  const receipt = (): Receipt => ({
    source: windSource === "pilot" ? "Your wind" : "GFS winds aloft",
    reportedAt: windSource === "pilot" ? undefined : question.weather.winds.data?.runAt,
    note: `${windWords()} at ${numberText(leg.cruiseAltFt)} ft, on a true course of ${directionText(leg.course.trueCourseDeg)} at ${numberText(tasKt)} kt.`,
  });
  if (!triangle) {
    const text = (): string => `${windWords()}: this leg cannot be flown at ${numberText(tasKt)} kt`;
    return [
      { item: "winds-aloft", status: "fail", value: wind?.kt, limit: tasKt, unit: "kt", text, receipt },
    ];
  }
  if (windSource === "pilot" || (windSource === "model" && sources.windsFresh)) {
    const text = (): string => `${windWords()}, ground speed ${numberText(triangle.groundSpeedKt)} kt`;
    return [{ item: "winds-aloft", status: "pass", value: wind?.kt, unit: "kt", text, receipt }];
  }
  if (!question.aircraft) return [];
  const text = (): string =>
    wind
      ? "Winds aloft are from a model run over 12 hours old"
      : "Winds aloft are not known, so time and fuel are for still air";
  return [{ item: "winds-aloft", status: "unknown", remedy: "enter-wind", text, receipt }];
}
