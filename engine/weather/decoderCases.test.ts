import cases from "@/tests/fixtures/cases/decoders.json";
import { categoryAtBest } from "./category";
import { decodeMetar } from "./metar";
import { notamEffectAt, readNotam } from "./notam";
import { decodePirep } from "./pirep";
import { decodeTaf } from "./taf";
import { forecastAt, worstForecastCategory } from "./tafTimeline";

function described(conditions) {
  return {
    ...conditions,
    categoryAtBest: categoryAtBest(conditions),
    visibilityLessThan: conditions.visibilityBound === "less-than",
    visibilityAtLeastSm:
      conditions.visibilityBound === "at-least" ? Math.floor(conditions.visibilitySm) : null,
    thunderstorm: conditions.weather.some((group) => group.includes("TS")),
    missing: conditions.missing.map((element) =>
      element === "sky" && conditions.clouds.length > 0 ? "ceiling" : element,
    ),
  };
}

const ANSWERS = {
  metar: (input, referenceMs) => described(decodeMetar(input, referenceMs)),
  pirep: decodePirep,
  taf(input, referenceMs, atMs) {
    const taf = decodeTaf(input, referenceMs);
    const forecast = forecastAt(taf, atMs);
    if (!forecast) return { noForecast: true };
    return { ...taf, ...described(forecast.prevailing), worstCategory: worstForecastCategory(forecast) };
  },
  notam(input, _referenceMs, atMs) {
    const notam = readNotam(input, "KXYZ");
    return { ...notam, ...notamEffectAt(notam, atMs) };
  },
};

function matcher(value) {
  if (typeof value === "number") return expect.closeTo(value, 1.5);
  return /^\d{4}-.*Z$/.test(value) ? new Date(value).toISOString() : value;
}

test.each(cases)("$id", ({ kind, input, referenceTime, at, expect: wanted }) => {
  const answer = ANSWERS[kind](input, Date.parse(referenceTime), Date.parse(at));
  expect(answer).toMatchObject(
    Object.fromEntries(Object.entries(wanted).map(([name, value]) => [name, matcher(value)])),
  );
});
