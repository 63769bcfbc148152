import * as v from "valibot";
import type { Forecast } from "@/engine/core/forecast";
import { finite, isoTime } from "@/schemas/common";
import { feedOf } from "./feed";

const figure = v.nullable(finite);
const words = v.nullable(v.string());
const localDate = v.pipe(v.string(), v.isoDate());

const moment = {
  time: isoTime,
  summary: words,
  tempC: figure,
  humidityPercent: figure,
  windDirDeg: figure,
  windKt: figure,
};

const days = v.array(
  v.object({
    date: localDate,
    summary: words,
    nightSummary: words,
    highC: figure,
    lowC: figure,
    precipitationPercent: figure,
    windKt: figure,
  }),
);

export const forecast: v.GenericSchema<unknown, Forecast> = v.object({
  timeZone: v.string(),
  sunEvents: v.array(v.object({ kind: v.picklist(["sunrise", "sunset"]), time: isoTime })),
  sunUpAtStart: v.boolean(),
  parts: v.object({
    observed: feedOf(
      v.object({
        stationName: v.string(),
        latest: v.object(moment),
        pressures: v.array(v.object({ time: isoTime, inHg: finite })),
      }),
    ),
    hours: feedOf(v.array(v.object({ ...moment, precipitationPercent: figure }))),
    days: feedOf(days),
    guidanceDays: feedOf(days),
    airQuality: feedOf(
      v.object({
        aqi: finite,
        category: v.string(),
        pollutant: v.string(),
        area: v.string(),
        agency: v.string(),
        localTime: v.string(),
      }),
    ),
    uv: feedOf(v.object({ date: localDate, hours: v.array(v.object({ hour: finite, index: finite })) })),
  }),
});
