import { useMemo } from "react";
import type { AltitudeOption, DepartureWindow, Fix, TripQuestion } from "@/engine/core/assessment";
import { compareAltitudes } from "@/engine/decision/advice/altitudes";
import { findFixes, fixAirports } from "@/engine/decision/advice/fixes";
import { departureWindows } from "@/engine/decision/advice/windows";
import { useGradually } from "@/hooks/useGradually";
import { useNotamsAt } from "./useTripWeather";

/** Advice outlives a new minute or a new report for the moment it takes to redo, but never a change of plan. */
function planName(question: TripQuestion | null, ...leftOut: string[]): string {
  if (!question) return "";
  const { trip, minimums, aircraft } = question;
  return JSON.stringify([trip, minimums, aircraft], (key, value: unknown) =>
    leftOut.includes(key) ? undefined : value,
  );
}

/** Each is null while it is being worked out. */
export function useDepartureWindows(question: TripQuestion | null): DepartureWindow[] | null {
  return useGradually(
    departureWindows,
    question,
    planName(question, "departureTime", "leaveNow", "updatedAt"),
  );
}

export function useAltitudeOptions(question: TripQuestion | null): AltitudeOption[] | null {
  return useGradually(compareAltitudes, question, planName(question, "departureTime"));
}

function* candidateAirports(question: TripQuestion): Generator<void, string[]> {
  yield;
  return fixAirports(question);
}

export function useFixes(question: TripQuestion | null): Fix[] | null {
  const plan = planName(question, "departureTime");
  const moreNotams = useNotamsAt(useGradually(candidateAirports, question, plan) ?? []);
  const informed = useMemo(
    () =>
      question && {
        ...question,
        weather: { ...question.weather, notams: { ...moreNotams, ...question.weather.notams } },
      },
    [question, moreNotams],
  );
  return useGradually(findFixes, informed, plan);
}
