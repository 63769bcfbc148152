import type { ReactElement } from "react";
import { LineChart } from "@/components/charts/LineChart";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Forecast } from "@/engine/core/forecast";
import { minutesSince } from "@/engine/core/time";
import { DASH, durationText, numberText } from "@/engine/core/wording";
import { presentWeather, pressureTrend } from "@/engine/weather/everyday/present";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { clockText, wallClock } from "@/utils/localTime";
import { pressureText } from "@/utils/unitText";
import { breezeText, evenTimesMs, localDateOf, percentText } from "./forecastText";
import { PartProblem } from "./PartProblem";

const LEAST_SPAN_INHG = 0.2;
const UNHEALTHY_AQI = { forSome: 101, forAll: 151 };
/** By the least index. */
const UV_WORDS: [number, string][] = [
  [11, "Extreme"],
  [8, "Very high"],
  [6, "High"],
  [3, "Moderate"],
  [0, "Low"],
];

function AirQualityReading({ forecast }: { forecast: Forecast }): ReactElement {
  const air = forecast.parts.airQuality.data;
  const aqi = air?.aqi ?? 0;
  const tone = aqi >= UNHEALTHY_AQI.forAll ? "bad" : aqi >= UNHEALTHY_AQI.forSome ? "caution" : "ink";
  return <Reading caption="Air Quality" value={numberText(air?.aqi)} tone={tone} detail={air?.category} />;
}

function UvReading({ forecast: { parts, timeZone } }: { forecast: Forecast }): ReactElement {
  const nowMs = useNow();
  const hours = parts.uv.data?.date === localDateOf(nowMs, timeZone) ? parts.uv.data.hours : [];
  const index = hours.find(({ hour }) => hour === wallClock(nowMs, timeZone).getUTCHours())?.index;
  const word = UV_WORDS.find(([least]) => index !== undefined && index >= least)?.[1];
  const peak =
    hours.length > 0
      ? `${word ? `${word}, peak` : "Peak"} ${Math.max(...hours.map((hour) => hour.index))} today`
      : undefined;
  return <Reading caption="UV Index" value={numberText(index)} detail={peak} />;
}

function Pressure({ forecast: { parts, timeZone } }: { forecast: Forecast }): ReactElement {
  const unit = useChosenUnits().pressure;
  const pressures = parts.observed.data?.pressures ?? [];
  const [first, last] = [pressures[0], pressures.at(-1)];
  if (!first || !last) return <Reading caption="Pressure" value={DASH} />;
  const clock = (timeMs: number): string => clockText(timeMs, timeZone);
  const span = durationText(minutesSince(first.time, Date.parse(last.time)));
  return (
    <>
      <Reading
        caption="Pressure"
        value={pressureText(last.inHg, unit)}
        detail={pressureTrend(pressures) ?? undefined}
      />
      <LineChart
        summary={`From ${pressureText(first.inHg, unit)} to ${pressureText(last.inHg, unit)} in the ${span} up to ${clock(Date.parse(last.time))}.`}
        points={pressures.map(({ time, inHg }) => ({ x: Date.parse(time), y: inHg }))}
        leastSpan={LEAST_SPAN_INHG}
        yText={(inHg) => pressureText(inHg, unit).split(" ")[0]!}
        xLabels={evenTimesMs(pressures, 3).map(clock)}
      />
    </>
  );
}

export function PresentDetails({ forecast }: { forecast: Forecast }): ReactElement {
  const { parts, timeZone } = forecast;
  const { forecastWind } = useChosenUnits();
  const present = presentWeather(parts, useNow());
  const air = parts.airQuality.data;
  return (
    <Section>
      <Row>
        <Column>
          <AirQualityReading forecast={forecast} />
        </Column>
        <Column>
          <UvReading forecast={forecast} />
        </Column>
      </Row>
      <Row>
        <Column>
          <Reading caption="Humidity" value={percentText(present?.humidityPercent)} />
        </Column>
        <Column>
          <Reading caption="Wind" value={present ? breezeText(present, forecastWind) : DASH} />
        </Column>
      </Row>
      <Pressure forecast={forecast} />
      <PartProblem part={parts.observed} what="the observations" />
      <PartProblem part={parts.airQuality} what="air quality" />
      <PartProblem part={parts.uv} what="the UV index" />
      {present ? (
        <Note
          text={
            present.stationName
              ? `Observed at ${present.stationName}, ${clockText(Date.parse(present.time), timeZone)}.`
              : "With no recent observation, the present weather is this hour's forecast."
          }
        />
      ) : null}
      {air ? (
        <Note
          text={`Air quality (${air.pollutant}, ${air.area}, ${air.localTime}) is preliminary data from AirNow and ${air.agency}.`}
        />
      ) : null}
    </Section>
  );
}
