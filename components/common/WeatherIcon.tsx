import type { ReactElement } from "react";
import { View } from "react-native";
import Cloud from "weather-icons2/svg/wi-cloud.svg";
import Clouds from "weather-icons2/svg/wi-cloudy.svg";
import SunAndCloud from "weather-icons2/svg/wi-day-cloudy.svg";
import Sun from "weather-icons2/svg/wi-day-sunny.svg";
import Haze from "weather-icons2/svg/wi-dust.svg";
import Fog from "weather-icons2/svg/wi-fog.svg";
import MoonAndCloud from "weather-icons2/svg/wi-night-alt-cloudy.svg";
import Moon from "weather-icons2/svg/wi-night-clear.svg";
import Rain from "weather-icons2/svg/wi-rain.svg";
import Showers from "weather-icons2/svg/wi-showers.svg";
import Sleet from "weather-icons2/svg/wi-sleet.svg";
import Snow from "weather-icons2/svg/wi-snow.svg";
import Drizzle from "weather-icons2/svg/wi-sprinkle.svg";
import Wind from "weather-icons2/svg/wi-strong-wind.svg";
import Thunderstorm from "weather-icons2/svg/wi-thunderstorm.svg";
import Tornado from "weather-icons2/svg/wi-tornado.svg";
import type { Conditions } from "@/engine/core/reports";
import type { Tone } from "@/theme/palettes";
import { ICON_SIZES } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";

const DRAWINGS = {
  clear: Sun,
  "partly-cloudy": SunAndCloud,
  cloudy: Cloud,
  overcast: Clouds,
  fog: Fog,
  haze: Haze,
  drizzle: Drizzle,
  rain: Rain,
  showers: Showers,
  thunderstorm: Thunderstorm,
  snow: Snow,
  sleet: Sleet,
  wind: Wind,
  tornado: Tornado,
};
const NIGHT_DRAWINGS: Partial<typeof DRAWINGS> = { clear: Moon, "partly-cloudy": MoonAndCloud };

export type WeatherIconName = keyof typeof DRAWINGS;

/** The first that matches is drawn, so the worst comes first. */
const BY_WEATHER: [RegExp, WeatherIconName][] = [
  [/FC/, "tornado"],
  [/TS/, "thunderstorm"],
  [/FZ(RA|DZ)|PL|GR|GS/, "sleet"],
  [/SN|SG/, "snow"],
  [/SH/, "showers"],
  [/RA|UP/, "rain"],
  [/DZ/, "drizzle"],
  [/FG|BR/, "fog"],
  [/HZ|FU|DU|SA|VA|SS|DS/, "haze"],
  [/SQ/, "wind"],
];
const BY_COVER: [RegExp, WeatherIconName][] = [
  [/VV/, "fog"],
  [/OVC/, "overcast"],
  [/BKN/, "cloudy"],
  [/SCT|FEW/, "partly-cloudy"],
];

/** The icon for a METAR or a TAF period. Null when it reports neither weather nor sky. */
export function conditionsIconName({ weather, clouds, missing }: Conditions): WeatherIconName | null {
  const covers = clouds.map(({ cover }) => cover).join();
  const match =
    BY_WEATHER.find(([code]) => code.test(weather.join())) ?? BY_COVER.find(([code]) => code.test(covers));
  return match?.[1] ?? (missing.includes("sky") ? null : "clear");
}

interface WeatherIconProps {
  /** Null draws nothing. */
  name: WeatherIconName | null;
  night?: boolean;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

/** Decoration only: the condition is always given in words beside it. */
export function WeatherIcon({
  name,
  night,
  size = "row",
  tone = "ink",
}: WeatherIconProps): ReactElement | null {
  const fill = usePalette()[tone];
  if (!name) return null;
  const Drawing = (night && NIGHT_DRAWINGS[name]) || DRAWINGS[name];
  return (
    <View aria-hidden>
      <Drawing width={ICON_SIZES[size]} height={ICON_SIZES[size]} fill={fill} />
    </View>
  );
}
