import { LRUCache } from "lru-cache";
import { findFixes } from "@/engine/decision/advice/fixes";
import { runToEnd } from "@/engine/decision/advice/trial";
import { departureWindows } from "@/engine/decision/advice/windows";
import { assessTrip } from "@/engine/decision/assessTrip";
import type { TripQuestion } from "@/engine/core/assessment";
import { decodeMetar } from "@/engine/weather/metar";
import { decodeTaf } from "@/engine/weather/taf";
import { forecastAt, worstForecastCategory } from "@/engine/weather/tafTimeline";
import { feedsDown, type Scenario } from "@/server/standin/scenario";
import { questionFor } from "./question";
import { decodeRequest, readRequest, tripRequest, type DecodeRequest, type TripRequest } from "./request";
import { stageWeather, type StagedWeather } from "./weather";

const NO_FORECAST = {
  windDirDeg: null,
  windKt: null,
  gustKt: null,
  visibilitySm: null,
  ceilingFt: null,
  category: null,
  worstCategory: null,
};

function decoded({ now, decode, at }: DecodeRequest): object {
  if (!at && !/^\s*TAF\b/i.test(decode)) return decodeMetar(decode, Date.parse(now));
  const forecast = forecastAt(decodeTaf(decode, Date.parse(now)), Date.parse(at ?? now));
  return forecast ? { ...forecast.prevailing, worstCategory: worstForecastCategory(forecast) } : NO_FORECAST;
}

function judged(question: TripQuestion, withAdvice: boolean): object {
  const { legs, movements, ...assessment } = assessTrip(question);
  const withoutFindings = ({ findings: _findings, ...rest }: { findings: unknown }): object => rest;
  return {
    ...assessment,
    legs: legs.map(withoutFindings),
    movements: movements.map(withoutFindings),
    ...(withAdvice && {
      windows: runToEnd(departureWindows(question)),
      fixes: runToEnd(findFixes(question)),
    }),
  };
}

/** Answers one line of JSON at a time. Requests that bring the same weather share one reading of it. */
export function createReplay(recordingDir?: string): (line: string) => Promise<object> {
  const stages = new LRUCache<string, StagedWeather>({ max: 4, dispose: (staged) => staged.close() });

  function stageFor({ now, reports, advisories, feedsDown: down }: TripRequest): StagedWeather {
    const scenario: Scenario = {
      at: now,
      blank: !recordingDir,
      recordingDir,
      reports,
      advisories,
      faults: feedsDown(down),
    };
    const key = JSON.stringify(scenario);
    if (!stages.has(key)) stages.set(key, stageWeather(scenario, Date.parse(now)));
    return stages.get(key)!;
  }

  return async (line) => {
    try {
      const json: unknown = JSON.parse(line);
      if (json instanceof Object && "decode" in json) return decoded(readRequest(decodeRequest, json));
      const request = readRequest(tripRequest, json);
      return judged(await questionFor(request, stageFor(request)), request.advice);
    } catch (error) {
      return { error: (error as Error).message };
    }
  };
}
