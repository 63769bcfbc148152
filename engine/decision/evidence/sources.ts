import type { TripWeather } from "@/engine/core/assessment";
import type { GuidanceSet } from "@/engine/core/models";
import {
  feedProblem,
  HAZARD_COPY_MS,
  isFresh,
  MODEL_RUN_MS,
  REPORT_COPY_MS,
} from "@/engine/decision/freshness";
import { indexStations, type StationIndex } from "./stations";

/** The weather as it stands at one moment. A problem is the reason why that feed cannot clear anything. */
export interface Sources {
  nowMs: number;
  stations: StationIndex;
  guidance: GuidanceSet | null;
  guidanceFresh: boolean;
  windsFresh: boolean;
  problems: Record<"metars" | "tafs" | "pireps" | "sigmets" | "airmets" | "cwas" | "tfrs", string | null>;
}

const NONE: never[] = [];
const latest = new WeakMap<TripWeather, Sources>();

export function sourcesOf(weather: TripWeather, nowMs: number): Sources {
  const known = latest.get(weather);
  if (known?.nowMs === nowMs) return known;
  const sources: Sources = {
    nowMs,
    stations: indexStations(weather.metars.data ?? NONE, weather.tafs.data ?? NONE),
    guidance: weather.guidance.data,
    guidanceFresh: isFresh(weather.guidance.data?.runAt ?? null, nowMs, MODEL_RUN_MS),
    windsFresh: isFresh(weather.winds.data?.runAt ?? null, nowMs, MODEL_RUN_MS),
    problems: {
      metars: feedProblem(weather.metars, nowMs, REPORT_COPY_MS),
      tafs: feedProblem(weather.tafs, nowMs, REPORT_COPY_MS),
      pireps: feedProblem(weather.pireps, nowMs, HAZARD_COPY_MS),
      sigmets: feedProblem(weather.sigmets, nowMs, HAZARD_COPY_MS),
      airmets: feedProblem(weather.airmets, nowMs, HAZARD_COPY_MS),
      cwas: feedProblem(weather.cwas, nowMs, HAZARD_COPY_MS),
      tfrs: feedProblem(weather.tfrs, nowMs, HAZARD_COPY_MS),
    },
  };
  latest.set(weather, sources);
  return sources;
}
