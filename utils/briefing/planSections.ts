import type { Finding } from "@/engine/core/assessment";
import { HAZARD_COPY_MS } from "@/engine/decision/freshness";
import { orderNotams } from "@/engine/weather/notam";
import { mainReason, verdictWord } from "@/utils/trips/verdictText";
import { feedGaps, findingLine, section, stopIdents, type Briefed, type BriefingSection } from "./section";

const PILOT_ITEMS: Finding["item"][] = ["imsafe", "night", "departure-time"];
const AIRCRAFT_ITEMS: Finding["item"][] = ["fuel", "weight-balance", "alternate", "altitude", "terrain"];

export function notams({ question, assessment }: Briefed): BriefingSection {
  const { weather, nowMs } = question;
  const stops = stopIdents(assessment).map((ident) => ({
    ident,
    list: weather.notams[ident]?.data,
    gaps: feedGaps(`NOTAMs for ${ident}`, weather.notams[ident], nowMs, HAZARD_COPY_MS),
  }));
  const lines = stops.flatMap(({ ident, list, gaps }) =>
    list?.length === 0 && gaps.length === 0
      ? [`${ident}: none published.`]
      : orderNotams(list ?? [], nowMs).map(({ raw }) => `${ident}: ${raw}`),
  );
  return section(
    "NOTAMs",
    lines,
    stops.flatMap(({ gaps }) => gaps),
  );
}

function everyFinding(
  title: string,
  items: Finding["item"][],
  { assessment }: Briefed,
  gaps: string[] = [],
): BriefingSection {
  const linesOf = (unknown: boolean): string[] =>
    assessment.findings
      .filter(({ item, status }) => items.includes(item) && (status === "unknown") === unknown)
      .map((finding) => findingLine(finding, assessment));
  return section(title, linesOf(false), [...linesOf(true), ...gaps]);
}

export function pilot(briefed: Briefed): BriefingSection {
  return everyFinding("Pilot and Daylight", PILOT_ITEMS, briefed);
}

export function aircraft(briefed: Briefed): BriefingSection {
  const gaps = briefed.question.aircraft
    ? []
    : ["No aircraft is chosen, so fuel and weight are not checked."];
  return everyFinding("Fuel, Weight and Altitude", AIRCRAFT_ITEMS, briefed, gaps);
}

export function verdict({ question, assessment }: Briefed): BriefingSection {
  const lines = [
    `${verdictWord(assessment)}, against "${question.minimums.name}". ${mainReason(assessment)}.`,
    ...assessment.assumptions.map((line) => `Assumed: ${line}`),
    ...assessment.notChecked.map((line) => `Not checked: ${line}`),
  ];
  return section("Verdict", lines, []);
}
