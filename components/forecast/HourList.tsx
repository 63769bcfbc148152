import { memo, useState, type ReactElement } from "react";
import { WeatherIcon } from "@/components/common/WeatherIcon";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { Forecast, ForecastHour } from "@/engine/core/forecast";
import { HOUR_MS } from "@/engine/core/time";
import { DASH } from "@/engine/core/wording";
import { comingHours, isSunDown } from "@/engine/weather/everyday/present";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { clockText, dayText, zoneText } from "@/utils/localTime";
import { joinReadings, temperatureText } from "@/utils/unitText";
import { breezeText, percentText } from "./forecastText";
import { HourChart } from "./HourChart";
import { PartProblem } from "./PartProblem";
import { summaryIcon } from "./summaryIcon";
import { SunEventRow } from "./SunEventRow";

const HOURS_AT_FIRST = 6;
const HOURS_AT_A_TIME = 14;
/** The forecast calls every hour until 18:00 daytime, whenever the sun sets. */
const NIGHT_WORDS: Record<string, string> = {
  Sunny: "Clear",
  "Mostly sunny": "Mostly clear",
  "Partly sunny": "Mostly cloudy",
};

/** An hour's row, led by the date at midnight and followed by any sunrise or sunset within it. */
const HourRows = memo(function HourRows({
  forecast,
  hour,
}: {
  forecast: Forecast;
  hour: ForecastHour;
}): ReactElement {
  const { forecastTemperature, forecastWind } = useChosenUnits();
  const { timeZone } = forecast;
  const startMs = Date.parse(hour.time);
  const clock = clockText(startMs, timeZone);
  const sunEvents = forecast.sunEvents.filter(
    ({ time }) => Math.floor((Date.parse(time) - startMs) / HOUR_MS) === 0,
  );
  const night = isSunDown(forecast, startMs);
  const summary = night ? (NIGHT_WORDS[hour.summary ?? ""] ?? hour.summary) : hour.summary;
  return (
    <>
      {clock === "00:00" ? <Note tone="ink" text={dayText(startMs, timeZone)} /> : null}
      <ListRow
        lead={clock}
        icon={<WeatherIcon name={summaryIcon(hour.summary)} night={night} />}
        title={summary ?? DASH}
        readings={[
          joinReadings(
            temperatureText(hour.tempC, forecastTemperature),
            `Precip ${percentText(hour.precipitationPercent)}`,
            breezeText(hour, forecastWind),
          ),
        ]}
      />
      {sunEvents.map((event) => (
        <SunEventRow key={event.time} {...event} timeZone={timeZone} />
      ))}
    </>
  );
});

export function HourList({ forecast }: { forecast: Forecast }): ReactElement {
  const nowMs = useNow();
  const [shownCount, setShownCount] = useState(HOURS_AT_FIRST);
  const { timeZone, parts } = forecast;
  const hours = comingHours(parts.hours.data ?? [], nowMs);
  return (
    <Section caption={`Hourly Forecast (${zoneText(nowMs, timeZone)})`}>
      <PartProblem part={parts.hours} what="the hourly forecast" />
      {hours.slice(0, shownCount).map((hour) => (
        <HourRows key={hour.time} forecast={forecast} hour={hour} />
      ))}
      {hours.length > shownCount ? (
        <TextAction
          size="row"
          title="More Hours"
          onPress={() => setShownCount(shownCount + HOURS_AT_A_TIME)}
        />
      ) : null}
      {hours.length > 0 ? <HourChart hours={hours} timeZone={timeZone} /> : null}
    </Section>
  );
}
