import type { ReactElement } from "react";
import { LineChart } from "@/components/charts/LineChart";
import { Section } from "@/components/ui/Section";
import type { ForecastHour } from "@/engine/core/forecast";
import { HOUR_MS } from "@/engine/core/time";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { clockText, weekdayText } from "@/utils/localTime";
import { temperatureText } from "@/utils/unitText";
import { evenTimesMs } from "./forecastText";

const LEAST_SPAN_C = 5;

/** The first hour with the greatest value, among those that have one. */
function peakOf(
  hours: ForecastHour[],
  valueOf: (hour: ForecastHour) => number | null,
): ForecastHour | undefined {
  const most = Math.max(...hours.flatMap((hour) => valueOf(hour) ?? []));
  return hours.find((hour) => valueOf(hour) === most);
}

export function HourChart({ hours, timeZone }: { hours: ForecastHour[]; timeZone: string }): ReactElement {
  const { forecastTemperature } = useChosenUnits();
  const degrees = (tempC: number | null): string => temperatureText(tempC, forecastTemperature);
  const dayAndHour = (timeMs: number): string =>
    `${weekdayText(timeMs, timeZone)} ${clockText(timeMs, timeZone)}`;
  const when = ({ time }: ForecastHour): string => dayAndHour(Date.parse(time));

  const warmest = peakOf(hours, ({ tempC }) => tempC);
  const coldest = peakOf(hours, ({ tempC }) => (tempC === null ? null : -tempC));
  const wettest = peakOf(hours, ({ precipitationPercent }) => precipitationPercent);
  const temperatures =
    warmest && coldest
      ? `High ${degrees(warmest.tempC)} on ${when(warmest)}, low ${degrees(coldest.tempC)} on ${when(coldest)}.`
      : "No temperatures are given.";
  const precipitation = !wettest
    ? "The chance of precipitation is not given."
    : wettest.precipitationPercent === 0
      ? "No precipitation is expected."
      : `The chance of precipitation, drawn as bars, peaks at ${wettest.precipitationPercent}% on ${when(wettest)}.`;

  return (
    <Section caption={`Next ${hours.length} Hours`}>
      <LineChart
        summary={`${temperatures} ${precipitation}`}
        points={hours.map(({ time, tempC, precipitationPercent }) => ({
          x: Date.parse(time),
          y: tempC,
          barShare: (precipitationPercent ?? 0) / 100,
        }))}
        leastSpan={LEAST_SPAN_C}
        yText={degrees}
        xLabels={evenTimesMs(hours, 3).map((timeMs) => dayAndHour(Math.round(timeMs / HOUR_MS) * HOUR_MS))}
      />
    </Section>
  );
}
