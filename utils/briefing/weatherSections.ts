import type { Movement } from "@/engine/core/assessment";
import { HOUR_MS } from "@/engine/core/time";
import { numberText, zuluText } from "@/engine/core/wording";
import { hazardsAround } from "@/engine/decision/briefing/hazardsAround";
import { HAZARD_COPY_MS, REPORT_COPY_MS } from "@/engine/decision/freshness";
import { isClosure } from "@/engine/weather/notam";
import { forecastAt } from "@/engine/weather/tafTimeline";
import { metarLabel, observedText } from "@/utils/weather/reportText";
import { legWindText, sourceText } from "@/utils/trips/tripText";
import { joinReadings } from "@/utils/unitText";
import { feedGaps, findingsOn, section, stopIdents, type Briefed, type BriefingSection } from "./section";

const CURRENT_MATTERS_MS = 2 * HOUR_MS;

export function adverseConditions({ question, assessment }: Briefed): BriefingSection {
  const { weather, nowMs } = question;
  const stops = stopIdents(assessment);
  const closures = stops.flatMap((ident) =>
    (weather.notams[ident]?.data ?? []).filter(isClosure).map(({ raw }) => `Closure at ${ident}: ${raw}`),
  );
  const found = findingsOn(assessment, [
    "notams",
    "runway",
    "tfr",
    "advisory",
    "weather",
    "pirep",
    "crosswind",
    "gust",
    "density-altitude",
  ]);
  const { hazards, uncheckedSources } = hazardsAround(question, assessment);
  return section(
    "Adverse Conditions",
    [...closures, ...found.lines, ...hazards.map(({ title, text }) => `Within 50 NM: ${title}. ${text}`)],
    [
      ...found.gaps,
      ...uncheckedSources.map((name) => `${name} could not be checked.`),
      ...stops.flatMap((ident) =>
        feedGaps(`Closures at ${ident} are not known: NOTAMs`, weather.notams[ident], nowMs, HAZARD_COPY_MS),
      ),
    ],
    "None found for this route and time.",
  );
}

export function belowMinimums({ question, assessment }: Briefed): BriefingSection {
  const { lines, gaps } = findingsOn(assessment, ["ceiling", "visibility", "enroute-ceiling", "taf-trend"]);
  const title = question.trip.rules === "VFR" ? "VFR Not Recommended" : "Ceiling and Visibility";
  return section(title, lines, gaps, "Does not apply: ceilings and visibilities are within your minimums.");
}

export function currentConditions({ question, assessment }: Briefed): BriefingSection {
  const { weather, airports, trip, nowMs } = question;
  const title = "Current Conditions";
  if (Date.parse(trip.departureTime) - nowMs > CURRENT_MATTERS_MS)
    return section(title, ["Left out, since the departure is over 2 hours away."], []);
  const stops = stopIdents(assessment).map((ident) => airports.find(ident)?.stationId ?? ident);
  const along = assessment.legs.flatMap(({ stations }) => stations.map(({ stationId }) => stationId));
  const metars = new Map(weather.metars.data?.map((metar) => [metar.stationId, metar]));
  return section(
    title,
    [...stops, ...along].flatMap((stationId) => {
      const metar = metars.get(stationId);
      return metar ? [`${metarLabel(metar, nowMs).word}, ${observedText(metar, nowMs)}: ${metar.raw}`] : [];
    }),
    [
      ...feedGaps("METARs", weather.metars, nowMs, REPORT_COPY_MS),
      ...stops.filter((id) => !metars.has(id)).map((id) => `No METAR from ${id}.`),
    ],
  );
}

export function enrouteForecast({ question, assessment }: Briefed): BriefingSection {
  const lines = assessment.legs.map(({ from, to, startTime, endTime, category, stations }) => {
    const lower = stations.filter((station) => station.category !== "VFR");
    return joinReadings(
      `${from}–${to}, ${zuluText(Date.parse(startTime))} to ${zuluText(Date.parse(endTime))}: ${category ? `${category} at worst` : "not known"}`,
      lower.map((station) => `${station.stationId} ${station.category ?? "unknown"}`).join(", "),
    );
  });
  const gaps = [
    ...feedGaps("TAFs", question.weather.tafs, question.nowMs, REPORT_COPY_MS),
    ...findingsOn(assessment, ["enroute-ceiling"]).gaps,
  ];
  return section("En-Route Forecast", lines, gaps, "A local flight has no legs.");
}

/** The field's own TAF for the time, or else the forecast that the verdict borrowed. */
function forecastFor({ question }: Briefed, landing: Movement): string | null {
  const stationId = question.airports.find(landing.at)?.stationId;
  const own = question.weather.tafs.data?.findLast(
    (taf) => taf.stationId === stationId && forecastAt(taf, Date.parse(landing.time)),
  );
  if (own) return own.raw;
  const borrowed = landing.findings.find(
    ({ receipt }) => receipt?.raw && /TAF|NBM/.test(receipt.source),
  )?.receipt;
  return borrowed ? `${sourceText(borrowed, question.nowMs)}: ${borrowed.raw}` : null;
}

export function destinationForecast(briefed: Briefed): BriefingSection {
  const landings = briefed.assessment.movements
    .filter(({ kind }) => kind === "landing")
    .map((landing) => ({
      when: `${landing.at} at ${zuluText(Date.parse(landing.time))}`,
      category: landing.category,
      forecast: forecastFor(briefed, landing),
    }));
  return section(
    "Destination Forecast",
    landings.flatMap(({ when, category, forecast }) =>
      forecast ? [`${when}, ${category ?? "category unknown"}: ${forecast}`] : [],
    ),
    landings.flatMap(({ when, forecast }) => (forecast ? [] : [`No TAF of its own for ${when}.`])),
    "No landing is planned.",
  );
}

export function windsAloft({ question, assessment }: Briefed): BriefingSection {
  const described = assessment.legs.map((leg, index) => {
    const air = question.weather.winds.data?.at(
      question.trip.waypoints[index]!,
      leg.cruiseAltFt,
      Date.parse(leg.startTime),
    );
    const text = joinReadings(
      `${leg.from}–${leg.to} at ${numberText(leg.cruiseAltFt)} ft: ${legWindText(leg)}`,
      air && `${numberText(air.tempC)} °C`,
      air &&
        air.freezingLevelFt !== null &&
        `Freezing level ${numberText(Math.round(air.freezingLevelFt / 100) * 100)} ft`,
    );
    return { text, known: leg.windSource !== "none" };
  });
  const texts = (known: boolean): string[] =>
    described.filter((leg) => leg.known === known).map(({ text }) => text);
  return section("Winds Aloft (True)", texts(true), texts(false), "A local flight has no legs.");
}
