import * as v from "valibot";
import type { ForecastDay, ForecastHour, WeatherMoment } from "@/engine/core/forecast";
import type { Position } from "@/engine/core/geometry";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { fahrenheitToCelsius, HPA_PER_INHG, M_PER_NM, SM_PER_NM } from "@/engine/core/units";
import { isoTime } from "@/schemas/common";
import { FeedError } from "@/server/backend";

/** An office renews its forecast at least twice a day, but the API can serve one that is days old. */
const STALE_FORECAST_MS = 36 * HOUR_MS;
/** The screen's 48, and room for a cached copy to age. */
const HOURS_KEPT = 60;
const WET_NIGHT_PERCENT = 30;
const COMPASS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

const quantity = v.pipe(
  v.nullish(v.object({ value: v.nullable(v.number()) }), { value: null }),
  v.transform(({ value }) => value),
);

/** Only the path of a link is followed, so requests never leave the configured host. */
const gridPath = v.nullable(
  v.pipe(
    v.string(),
    v.transform((url) => url.slice(url.indexOf("/gridpoints/"))),
    v.regex(/^\/gridpoints\/\w+\/\d+,\d+[a-z/]*$/),
  ),
);

const pointReply = v.object({
  properties: v.object({
    forecast: gridPath,
    forecastHourly: gridPath,
    observationStations: gridPath,
    timeZone: v.nullish(v.string()),
    relativeLocation: v.nullish(
      v.object({ properties: v.object({ city: v.nullable(v.string()), state: v.nullable(v.string()) }) }),
    ),
  }),
});

export type NwsPoint = v.InferOutput<typeof pointReply>["properties"];

export const readPoint = (reply: unknown): NwsPoint => v.parse(pointReply, reply).properties;

const period = v.object({
  startTime: isoTime,
  endTime: isoTime,
  isDaytime: v.boolean(),
  temperature: v.nullable(v.number()),
  temperatureUnit: v.literal("F"),
  probabilityOfPrecipitation: quantity,
  relativeHumidity: quantity,
  windSpeed: v.nullish(v.string()),
  windDirection: v.nullish(v.string()),
  shortForecast: v.nullish(v.string()),
});
type Period = v.InferOutput<typeof period>;

const forecastReply = v.object({ properties: v.object({ updateTime: isoTime, periods: v.array(period) }) });

function periodsAhead(reply: unknown, nowMs: number): Period[] {
  const { updateTime, periods } = v.parse(forecastReply, reply).properties;
  const ahead = periods.filter(({ endTime }) => Date.parse(endTime) > nowMs);
  if (ahead.length === 0 || nowMs - Date.parse(updateTime) > STALE_FORECAST_MS) {
    throw new FeedError("unavailable", "the forecast is out of date");
  }
  return ahead;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;
const sentence = (words: string | null | undefined): string | null =>
  words ? words[0]! + words.slice(1).toLowerCase() : null;

function temperatureOf(of: Period | undefined): number | null {
  return typeof of?.temperature === "number" ? tenths(fahrenheitToCelsius(of.temperature)) : null;
}

/** The top of "0 to 5 mph". */
function windOf(of: Period | undefined): number | null {
  const mph = /(\d+) mph$/.exec(of?.windSpeed ?? "")?.[1];
  return mph === undefined ? null : tenths(Number(mph) / SM_PER_NM);
}

export function readHours(reply: unknown, nowMs: number): ForecastHour[] {
  return periodsAhead(reply, nowMs)
    .slice(0, HOURS_KEPT)
    .map((hour) => {
      const point = COMPASS.indexOf(hour.windDirection ?? "");
      return {
        time: toIso(Date.parse(hour.startTime)),
        summary: sentence(hour.shortForecast),
        tempC: temperatureOf(hour),
        humidityPercent: hour.relativeHumidity,
        windDirDeg: point < 0 || !windOf(hour) ? null : point * 22.5,
        windKt: windOf(hour),
        precipitationPercent: hour.probabilityOfPrecipitation,
      };
    });
}

/** A day from its halves, either of which may be absent. */
export function joinHalves(
  date: string,
  ...halves: [day: HalfDay | undefined, night: HalfDay | undefined]
): ForecastDay {
  const [day, night] = halves;
  const chances = halves.flatMap((half) => half?.precipitationPercent ?? []);
  const nightChance = night?.precipitationPercent ?? 0;
  const wetNight = day && nightChance >= WET_NIGHT_PERCENT && nightChance > (day.precipitationPercent ?? 0);
  return {
    date,
    summary: (day ?? night)?.summary ?? null,
    nightSummary: wetNight ? (night?.summary ?? null) : null,
    highC: day?.tempC ?? null,
    lowC: night?.tempC ?? null,
    precipitationPercent: chances.length > 0 ? Math.max(...chances) : null,
    windKt: (day ?? night)?.windKt ?? null,
  };
}

export type HalfDay = Pick<ForecastHour, "summary" | "tempC" | "precipitationPercent" | "windKt">;

export function readDays(reply: unknown, nowMs: number): ForecastDay[] {
  // Times carry the place's own offset. A night that starts after midnight is the end of yesterday's.
  const periods = periodsAhead(reply, nowMs).filter(
    ({ isDaytime, startTime }) => isDaytime || Number(startTime.slice(11, 13)) >= 12,
  );
  function halfOf(date: string, daytime: boolean): HalfDay | undefined {
    const half = periods.find(
      ({ isDaytime, startTime }) => isDaytime === daytime && startTime.startsWith(date),
    );
    return (
      half && {
        summary: sentence(half.shortForecast),
        tempC: temperatureOf(half),
        precipitationPercent: half.probabilityOfPrecipitation,
        windKt: windOf(half),
      }
    );
  }
  const dates = new Set(periods.map(({ startTime }) => startTime.slice(0, 10)));
  return [...dates].map((date) => joinHalves(date, halfOf(date, true), halfOf(date, false)));
}

const stationsReply = v.object({
  features: v.array(
    v.object({
      geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
      properties: v.object({ stationIdentifier: v.string(), name: v.string() }),
    }),
  ),
});

export interface NwsStation extends Position {
  id: string;
  name: string;
}

/** Nearest first. */
export function readStations(reply: unknown): NwsStation[] {
  return v.parse(stationsReply, reply).features.map(({ geometry, properties }) => ({
    id: properties.stationIdentifier,
    name: properties.name,
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
  }));
}

const observationsReply = v.object({
  features: v.array(
    v.object({
      properties: v.object({
        timestamp: isoTime,
        textDescription: v.nullish(v.string()),
        temperature: quantity,
        relativeHumidity: quantity,
        windDirection: quantity,
        windSpeed: quantity,
        barometricPressure: quantity,
      }),
    }),
  ),
});

export type Observation = WeatherMoment & { pressureInHg: number | null };

/** Oldest first. */
export function readObservations(reply: unknown): Observation[] {
  return v
    .parse(observationsReply, reply)
    .features.map(({ properties: seen }) => ({
      time: toIso(Date.parse(seen.timestamp)),
      summary: sentence(seen.textDescription),
      tempC: seen.temperature,
      humidityPercent: seen.relativeHumidity === null ? null : Math.round(seen.relativeHumidity),
      windDirDeg: seen.windSpeed ? seen.windDirection : null,
      windKt: seen.windSpeed === null ? null : tenths((seen.windSpeed * 1000) / M_PER_NM),
      pressureInHg: seen.barometricPressure ? Math.round(seen.barometricPressure / HPA_PER_INHG) / 100 : null,
    }))
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}
