import type { Feed } from "./feed";
import type { IsoTime } from "./time";

/** A day on the place's own calendar, as "2027-01-06". */
export type LocalDate = string;

/** The weather at one time, observed or forecast. Null is missing, and a calm has no direction. */
export interface WeatherMoment {
  time: IsoTime;
  /** Such as "Partly cloudy". */
  summary: string | null;
  tempC: number | null;
  humidityPercent: number | null;
  windDirDeg: number | null;
  windKt: number | null;
}

export interface ForecastHour extends WeatherMoment {
  precipitationPercent: number | null;
}

export interface ObservedWeather {
  stationName: string;
  latest: WeatherMoment;
  /** The altimeter setting over the last day, about hourly, oldest first. */
  pressures: { time: IsoTime; inHg: number }[];
}

/** A day and the night that follows it. */
export interface ForecastDay {
  date: LocalDate;
  summary: string | null;
  /** Set when the night is wetter than the day. */
  nightSummary: string | null;
  highC: number | null;
  lowC: number | null;
  precipitationPercent: number | null;
  windKt: number | null;
}

export interface AirQuality {
  aqi: number;
  category: string;
  pollutant: string;
  area: string;
  agency: string;
  /** As the agency gives it, such as "9:00 CDT". */
  localTime: string;
}

export interface UvForecast {
  date: LocalDate;
  /** By the hour on the place's own clock. */
  hours: { hour: number; index: number }[];
}

export interface ForecastParts {
  observed: Feed<ObservedWeather>;
  hours: Feed<ForecastHour[]>;
  /** The National Weather Service's seven days. */
  days: Feed<ForecastDay[]>;
  /** NBM guidance, for the days that those do not reach. */
  guidanceDays: Feed<ForecastDay[]>;
  airQuality: Feed<AirQuality>;
  uv: Feed<UvForecast>;
}

export interface Forecast {
  timeZone: string;
  /** In time order, from yesterday on. */
  sunEvents: { kind: "sunrise" | "sunset"; time: IsoTime }[];
  /** Whether the sun is up before the first event, or all along where there is none. */
  sunUpAtStart: boolean;
  parts: ForecastParts;
}
