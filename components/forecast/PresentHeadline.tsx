import type { ReactElement } from "react";
import { WeatherIcon } from "@/components/common/WeatherIcon";
import { Headline } from "@/components/ui/Headline";
import type { Forecast } from "@/engine/core/forecast";
import { feelsLikeC, isSunDown, presentWeather } from "@/engine/weather/everyday/present";
import { tenDays } from "@/engine/weather/everyday/tenDays";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { temperatureText } from "@/utils/unitText";
import { localDateOf } from "./forecastText";
import { summaryIcon } from "./summaryIcon";

export function PresentHeadline({ forecast }: { forecast: Forecast }): ReactElement {
  const nowMs = useNow();
  const { forecastTemperature } = useChosenUnits();
  const degrees = (tempC: number | null | undefined): string =>
    temperatureText(tempC ?? null, forecastTemperature);
  const present = presentWeather(forecast.parts, nowMs);
  const today = tenDays(forecast.parts, localDateOf(nowMs, forecast.timeZone))[0]?.forecast;
  const high = today && today.highC === null ? "" : `, high ${degrees(today?.highC)}`;
  return (
    <Headline
      value={degrees(present?.tempC)}
      icon={
        <WeatherIcon
          size="headline"
          name={summaryIcon(present?.summary)}
          night={isSunDown(forecast, nowMs)}
        />
      }
      lines={[
        present?.summary,
        `Feels like ${degrees(present && feelsLikeC(present))}, low ${degrees(today?.lowC)}${high}`,
      ]}
    />
  );
}
