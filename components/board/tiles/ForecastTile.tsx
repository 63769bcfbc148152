import type { ReactElement } from "react";
import { TileFace, type Face, type TileProps } from "@/components/board/TileFace";
import { WeatherIcon } from "@/components/common/WeatherIcon";
import { localDateOf } from "@/components/forecast/forecastText";
import { summaryIcon } from "@/components/forecast/summaryIcon";
import type { Forecast } from "@/engine/core/forecast";
import { ageText } from "@/engine/core/wording";
import { isSunDown, presentWeather } from "@/engine/weather/everyday/present";
import { tenDays } from "@/engine/weather/everyday/tenDays";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useForecast } from "@/hooks/weather/useForecast";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { joinReadings, temperatureText } from "@/utils/unitText";
import { feedFace, missingFace } from "./faces";

export function ForecastTile(tile: TileProps): ReactElement {
  const place = useFocusPlace();
  const feed = useForecast(place);
  const nowMs = useNow();
  const { forecastTemperature } = useChosenUnits();
  const degrees = (tempC: number | null | undefined): string =>
    temperatureText(tempC ?? null, forecastTemperature);

  function read(forecast: Forecast): Face {
    const present = presentWeather(forecast.parts, nowMs);
    if (!present) return missingFace({ ...feed, failure: "unavailable" });
    const today = tenDays(forecast.parts, localDateOf(nowMs, forecast.timeZone))[0]?.forecast;
    const range = joinReadings(
      typeof today?.lowC === "number" && `Low ${degrees(today.lowC)}`,
      typeof today?.highC === "number" && `High ${degrees(today.highC)}`,
    );
    return {
      value: degrees(present.tempC),
      icon: <WeatherIcon size="tab" name={summaryIcon(present.summary)} night={isSunDown(forecast, nowMs)} />,
      lines: [present.summary, range],
      status: {
        text: present.stationName ? ageText(Date.parse(present.time), nowMs) : "Forecast for this hour",
        tone: "muted",
      },
    };
  }

  const subject = tile.size === "1x1" ? undefined : place?.name;
  return <TileFace tile={tile} subject={subject} {...feedFace(feed, nowMs, read)} />;
}
