import type { Units } from "@/engine/core/records";
import type { CloudLayer, Conditions, FlightCategory, Metar } from "@/engine/core/reports";
import { ageText, DASH, directionText, numberText, zuluText } from "@/engine/core/wording";
import { categoryAtBest } from "@/engine/weather/category";
import { isStale } from "@/engine/weather/staleness";
import { spoken } from "@/utils/speech";
import { joinReadings, pressureText, SPEED_UNITS, speedText, temperatureText } from "@/utils/unitText";
import { weatherGroupWords } from "./weatherWords";

type WindUnit = Units["reportWind"];
type ReportedWind = Pick<Conditions, "windDirDeg" | "windKt" | "gustKt">;

/** A word and the palette role that goes with it. */
export interface CategoryLabel {
  word: string;
  tone: FlightCategory | "caution";
}

const COVERS = { FEW: "few", SCT: "scattered", BKN: "broken", OVC: "overcast", VV: "vertical visibility" };
const CLOUD_TYPES = { CB: "cumulonimbus", TCU: "towering cumulus" };
const SKY_SUMMARIES = [
  ["VV", "Sky obscured"],
  ["OVC", "Overcast"],
  ["BKN", "Broken clouds"],
  ["SCT", "Scattered clouds"],
  ["FEW", "Few clouds"],
] as const;

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "270° 20 kt, gusts 28", "Variable 4 kt" or "Calm". */
export function windText({ windDirDeg, windKt, gustKt }: ReportedWind, unit: WindUnit = "kt"): string {
  if (windKt === null) return DASH;
  if (windKt === 0 && !gustKt) return "Calm";
  const gusts = gustKt ? `, gusts ${numberText(gustKt * SPEED_UNITS[unit].perKt)}` : "";
  return `${windDirDeg === null ? "Variable" : directionText(windDirDeg)} ${speedText(windKt, unit)}${gusts}`;
}

/** In decimals, since "1 1/2" looks like 11/2. Cut, never rounded up, so 2.98 is not 3. */
function milesText(distanceSm: number): string {
  const scale = distanceSm < 1 || Number.isInteger(distanceSm * 4) ? 100 : 10;
  return String(Math.floor(distanceSm * scale + 1e-9) / scale);
}

/** "10+ SM", "2.5 SM" or "Under 0.25 SM". */
export function visibilityText(conditions: Pick<Conditions, "visibilitySm" | "visibilityBound">): string {
  const { visibilitySm, visibilityBound } = conditions;
  if (visibilitySm === null) return DASH;
  if (visibilityBound === "at-least") return `${Math.floor(visibilitySm)}+ SM`;
  return `${visibilityBound === "less-than" ? "Under " : ""}${milesText(visibilitySm)} SM`;
}

/** "1,200 ft" or "None"; a dash when the sky was not reported. */
export function ceilingText({ ceilingFt, missing }: Pick<Conditions, "ceilingFt" | "missing">): string {
  const unsure = missing.includes("sky");
  if (ceilingFt === null) return unsure ? DASH : "None";
  return `${numberText(ceilingFt)} ft${unsure ? " or lower" : ""}`;
}

function layerWords({ cover, baseFt, type }: CloudLayer): string {
  const height = baseFt === null ? "at an unknown height" : `${numberText(baseFt)} ft`;
  return [COVERS[cover], type && CLOUD_TYPES[type], height].filter(Boolean).join(" ");
}

/** "Scattered 800 ft, overcast 1,200 ft" or "Clear". */
export function skyText({ clouds, missing }: Pick<Conditions, "clouds" | "missing">): string {
  if (clouds.length === 0) return missing.includes("sky") ? DASH : "Clear";
  return capitalized(clouds.map(layerWords).join(", "));
}

/** "Light rain, mist"; empty when none is reported. */
export function weatherText({ weather }: Pick<Conditions, "weather">): string {
  return capitalized(weather.map(weatherGroupWords).join(", "));
}

/** The weather if there is any, else the sky in a word or two. */
export function summaryText(conditions: Pick<Conditions, "weather" | "clouds" | "missing">): string {
  if (conditions.weather.length > 0) return weatherText(conditions);
  const fullest = SKY_SUMMARIES.find(([cover]) => conditions.clouds.some((layer) => layer.cover === cover));
  return fullest?.[1] ?? (conditions.missing.includes("sky") ? "Sky not reported" : "Clear");
}

/** The small line of a row: wind, visibility and ceiling. */
export function conditionsText(conditions: Conditions, unit: WindUnit = "kt"): string {
  const ceiling = ceilingText(conditions);
  return joinReadings(
    conditions.windKt === null ? `Wind ${DASH}` : windText(conditions, unit),
    conditions.visibilitySm === null ? `Visibility ${DASH}` : visibilityText(conditions),
    ceiling === "None" ? "No ceiling" : `Ceiling ${ceiling}`,
    conditions.windShear && "Wind shear",
  );
}

/** With an element missing it is "IFR or worse" or "Unknown", never VFR. */
export function categoryLabel(conditions: Conditions): CategoryLabel {
  if (conditions.category) return { word: conditions.category, tone: conditions.category };
  const atBest = categoryAtBest(conditions);
  return atBest === "VFR"
    ? { word: "Unknown", tone: "caution" }
    : { word: `${atBest} or worse`, tone: atBest };
}

/** A stale report gives up its category's word and color. */
export function metarLabel(metar: Metar, nowMs: number): CategoryLabel {
  return isStale(metar, nowMs) ? { word: "Stale", tone: "caution" } : categoryLabel(metar);
}

/** "14:53Z, 7 min ago". */
export function observedText({ observedAt }: { observedAt: string | null }, nowMs: number): string {
  if (observedAt === null) return "time unknown";
  const timeMs = Date.parse(observedAt);
  return `${zuluText(timeMs)}, ${ageText(timeMs, nowMs)}`;
}

/** The whole report as a screen reader should say it. */
export function spokenMetar(metar: Metar, nowMs: number, units: Units): string {
  const degrees = (tempC: number | null): string =>
    temperatureText(tempC, units.reportTemperature).replace(
      "°",
      units.reportTemperature === "C" ? " Celsius" : " Fahrenheit",
    );
  const sentences = [
    `${[...metar.stationId].join(" ")}, observed ${observedText(metar, nowMs)}`,
    `${isStale(metar, nowMs) ? "Stale. It was " : ""}${categoryLabel(metar).word}`,
    `Wind ${windText(metar, units.reportWind).replace("°", " degrees at")}`,
    metar.windShear && "Wind shear",
    `Visibility ${visibilityText(metar).replace("+", " or more")}`,
    weatherText(metar),
    `Sky ${skyText(metar)}`,
    `Temperature ${degrees(metar.tempC)}`,
    `Dew point ${degrees(metar.dewpointC)}`,
    `Altimeter ${pressureText(metar.altimeterInHg, units.pressure)}`,
    metar.unreadGroups.length > 0 && `Not decoded: ${metar.unreadGroups.join(" ")}`,
  ];
  return sentences.flatMap((sentence) => (sentence ? `${spoken(sentence)}.` : [])).join(" ");
}
