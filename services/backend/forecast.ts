import { keepLastGood } from "@/engine/core/feed";
import type { Forecast } from "@/engine/core/forecast";
import type { Position } from "@/engine/core/geometry";
import type { AirColumn, HazardColumn, ModelHazard } from "@/engine/core/models";
import { ALOFT_STEPS_PER_DEG, FORECAST_STEPS_PER_DEG, roundedPosition } from "@/engine/core/roundedPosition";
import { MINUTE_MS } from "@/engine/core/time";
import { forecast } from "@/schemas/replies/forecast";
import { airColumn, hazardColumn } from "@/schemas/replies/models";
import type { FeedQuery } from "./request";

function near(position: Position, stepsPerDeg: number): string {
  const { lat, lon } = roundedPosition(position, stepsPerDeg);
  return `lat=${lat}&lon=${lon}`;
}

export function getForecast(lat: number, lon: number): FeedQuery<Forecast> {
  return {
    path: `/forecast?${near({ lat, lon }, FORECAST_STEPS_PER_DEG)}`,
    schema: forecast,
    refreshMs: MINUTE_MS,
    partsOf: ({ parts }) => Object.values(parts),
    keepParts: (latest, { parts: earlier }) => ({
      ...latest,
      parts: {
        observed: keepLastGood(latest.parts.observed, earlier.observed),
        hours: keepLastGood(latest.parts.hours, earlier.hours),
        days: keepLastGood(latest.parts.days, earlier.days),
        guidanceDays: keepLastGood(latest.parts.guidanceDays, earlier.guidanceDays),
        airQuality: keepLastGood(latest.parts.airQuality, earlier.airQuality),
        uv: keepLastGood(latest.parts.uv, earlier.uv),
      },
    }),
  };
}

export function getAirColumn(position: Position): FeedQuery<AirColumn> {
  return {
    path: `/aloft?${near(position, ALOFT_STEPS_PER_DEG)}`,
    schema: airColumn,
    refreshMs: 10 * MINUTE_MS,
  };
}

export function getHazardColumn(
  hazard: ModelHazard,
  position: Position,
  hoursAhead: number,
): FeedQuery<HazardColumn> {
  return {
    path: `/aloft/${hazard}?${near(position, ALOFT_STEPS_PER_DEG)}&hoursAhead=${hoursAhead}`,
    schema: hazardColumn,
    refreshMs: 10 * MINUTE_MS,
  };
}
