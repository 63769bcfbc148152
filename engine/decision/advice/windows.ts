import type { DepartureWindow, TripQuestion } from "@/engine/core/assessment";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { mainCheck, verdictOf, type Check } from "@/engine/decision/check";
import { allChecks, planOf, type Steps } from "./trial";

export const WINDOW_HOURS = 48;

const sameEveryHour = ({ item, remedy }: Check): boolean => item === "imsafe" || remedy === "confirm-notams";

/** The whole trip for each of the next 48 whole hours, leaving out IMSAFE and the NOTAM confirmation. */
export function* departureWindows(question: TripQuestion): Steps<DepartureWindow[]> {
  const firstMs = Math.ceil(question.nowMs / HOUR_MS) * HOUR_MS;
  const windows: DepartureWindow[] = [];
  for (let hour = 0; hour < WINDOW_HOURS; hour++) {
    const departureTime = toIso(firstMs + hour * HOUR_MS);
    const checks = allChecks(planOf(question, { ...question.trip, departureTime })).filter(
      (check) => !sameEveryHour(check),
    );
    const main = mainCheck(checks);
    windows.push({
      ...verdictOf(checks),
      departureTime,
      outlook: main?.status === "unknown",
      reason: main && main.text(),
    });
    yield;
  }
  return windows;
}
