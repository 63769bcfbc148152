import type { WeatherIconName } from "@/components/common/WeatherIcon";

/** The first that matches is drawn, so the worst comes first. */
const BY_WORDS: [RegExp, WeatherIconName][] = [
  [/tornado|funnel/i, "tornado"],
  [/thunder|t-storm/i, "thunderstorm"],
  [/freezing (rain|drizzle)|sleet|ice pellets|wintry|hail/i, "sleet"],
  [/snow|flurries|blizzard/i, "snow"],
  [/shower/i, "showers"],
  [/rain|precipitation/i, "rain"],
  [/drizzle/i, "drizzle"],
  [/hurricane|tropical storm|windy|breezy/i, "wind"],
  [/fog|mist/i, "fog"],
  [/haze|smoke|dust|sand|\bash/i, "haze"],
  [/mostly cloudy/i, "cloudy"],
  [/partly|few clouds/i, "partly-cloudy"],
  [/cloudy|overcast/i, "overcast"],
  [/sunny|clear|fair/i, "clear"],
];

/** Words that are missing or unknown get no icon, and never the sun. */
export function summaryIcon(summary: string | null | undefined): WeatherIconName | null {
  return BY_WORDS.find(([words]) => words.test(summary ?? ""))?.[1] ?? null;
}
