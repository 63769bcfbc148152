import type { ReactElement } from "react";
import { WeatherIcon } from "@/components/common/WeatherIcon";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import type { Forecast } from "@/engine/core/forecast";
import { DASH } from "@/engine/core/wording";
import { tenDays, type OutlookDay } from "@/engine/weather/everyday/tenDays";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { weekdayText } from "@/utils/localTime";
import { joinReadings, speedText, temperatureText } from "@/utils/unitText";
import { localDateOf, percentText } from "./forecastText";
import { PartProblem } from "./PartProblem";
import { summaryIcon } from "./summaryIcon";

function DayRow({
  day: { date, forecast, guidance },
  today,
}: {
  day: OutlookDay;
  today: boolean;
}): ReactElement {
  const { forecastTemperature, forecastWind } = useChosenUnits();
  const lead = today ? "Today" : weekdayText(Date.parse(date), "UTC");
  if (!forecast) return <ListRow lead={lead} title={DASH} />;
  const { summary, nightSummary, highC, lowC, precipitationPercent, windKt } = forecast;
  const onlyNightLeft = today && highC === null;
  const low = temperatureText(lowC, forecastTemperature);
  return (
    <ListRow
      lead={lead}
      icon={<WeatherIcon name={summaryIcon(summary)} night={onlyNightLeft} />}
      title={summary ?? DASH}
      readings={[
        joinReadings(
          onlyNightLeft ? `Low ${low}` : `${low} to ${temperatureText(highC, forecastTemperature)}`,
          `Precip ${percentText(precipitationPercent)}`,
          speedText(windKt, forecastWind),
        ),
        joinReadings(nightSummary && `Night: ${nightSummary}`, guidance && "Model guidance"),
      ]}
    />
  );
}

export function DayList({ forecast: { parts, timeZone } }: { forecast: Forecast }): ReactElement {
  const days = tenDays(parts, localDateOf(useNow(), timeZone));
  return (
    <Section caption="10-Day Forecast">
      <PartProblem part={parts.days} what="the 7-day forecast" />
      {days.map((day, index) => (
        <DayRow key={day.date} day={day} today={index === 0} />
      ))}
      <PartProblem part={parts.guidanceDays} what="the guidance for days 8 to 10" />
      {days.some(({ guidance }) => guidance) ? (
        <Note text="Model guidance is NOAA's National Blend of Models, which no forecaster has reviewed." />
      ) : null}
    </Section>
  );
}
