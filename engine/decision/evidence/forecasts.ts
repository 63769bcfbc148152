import type { GuidanceStep } from "@/engine/core/models";
import type { Conditions, ReportElement, Taf, TafPeriod } from "@/engine/core/reports";
import { HOUR_MS } from "@/engine/core/time";
import { isFreshMs } from "@/engine/decision/freshness";
import { oncePer } from "@/engine/decision/memo";
import { flightCategory } from "@/engine/weather/category";
import { forecastAt } from "@/engine/weather/tafTimeline";
import type { Evidence, Report } from "./evidence";
import type { Sources } from "./sources";
import { tafLendersOf, type Neighbour, type Site } from "./stations";

/** A span in which the same groups of one TAF hold, the prevailing one first. */
export interface Spell {
  fromMs: number;
  toMs: number;
  report: Report;
  periods: TafPeriod[];
}

export const EITHER_SIDE_MS = HOUR_MS;
const LONGEST_STEP_MS = 3 * HOUR_MS;
const GREATEST_GUIDANCE_SM = 10;

function reportOf({ stationId, raw, issuedAt, validFrom, unreadGroups }: Taf): Report {
  return { source: "TAF", stationId, raw, reportedMs: Date.parse(issuedAt ?? validFrom ?? ""), unreadGroups };
}

/** A station's TAFs as one line of time. Where issues overlap the newest governs, even if it is a cancellation. */
const spellsOf = oncePer((tafs: Taf[]): Spell[] => {
  const stamps = new Set<string | null>();
  const issues = tafs.map((taf) => {
    stamps.add(taf.validFrom).add(taf.validTo);
    for (const { from, to, becomesBy } of taf.periods) stamps.add(from).add(to).add(becomesBy);
    return {
      taf,
      report: reportOf(taf),
      fromMs: Date.parse(taf.validFrom ?? ""),
      toMs: Date.parse(taf.validTo ?? ""),
    };
  });
  issues.sort((a, b) => b.report.reportedMs - a.report.reportedMs);
  stamps.delete(null);
  const edgesMs = [...stamps].map((stamp) => Date.parse(stamp!)).sort((a, b) => a - b);
  const spells: Spell[] = [];
  for (let edge = 1; edge < edgesMs.length; edge++) {
    const fromMs = edgesMs[edge - 1]!;
    const issue = issues.find((each) => each.fromMs <= fromMs && fromMs < each.toMs);
    const forecast = issue && forecastAt(issue.taf, fromMs);
    if (!forecast) continue;
    const periods = [forecast.prevailing].concat(forecast.alsoPossible);
    spells.push({ fromMs, toMs: edgesMs[edge]!, report: issue.report, periods });
  }
  return spells;
});

export function spellAt({ tafs }: Site, timeMs: number): Spell | undefined {
  if (tafs.length === 0) return undefined;
  const spells = spellsOf(tafs);
  for (let at = 0; at < spells.length; at++) {
    if (timeMs < spells[at]!.toMs) return timeMs >= spells[at]!.fromMs ? spells[at] : undefined;
  }
  return undefined;
}

/** Within an hour either side, but not before now. */
export function spellsAround({ tafs }: Site, timeMs: number, nowMs: number): Spell[] {
  if (tafs.length === 0) return [];
  const earliestMs = Math.min(timeMs, Math.max(nowMs, timeMs - EITHER_SIDE_MS));
  return spellsOf(tafs).filter(({ fromMs, toMs }) => toMs > earliestMs && fromMs <= timeMs + EITHER_SIDE_MS);
}

function addTaf(
  found: Evidence[],
  sources: Sources,
  site: Site,
  lender: Neighbour | null,
  timeMs: number,
): void {
  for (const { fromMs, toMs, report, periods } of spellsAround(
    lender?.station ?? site,
    timeMs,
    sources.nowMs,
  )) {
    const holds = fromMs <= timeMs && timeMs < toMs;
    const trusted = holds && !sources.problems.tafs && isFreshMs(report.reportedMs, sources.nowMs, Infinity);
    for (const period of periods) {
      found.push({
        report,
        conditions: period,
        lender,
        canFail: holds && period.kind !== "PROB",
        current: trusted && period === periods[0],
        untilMs: toMs <= timeMs ? toMs : undefined,
        fromMs: fromMs > timeMs ? fromMs : undefined,
      });
    }
  }
}

export interface GuidedConditions extends Conditions {
  step: GuidanceStep;
}

const conditionsOf = oncePer((step: GuidanceStep): GuidedConditions => {
  const { ceilingFt, visibilitySm, windKt } = step;
  const missing: ReportElement[] = [];
  if (windKt === null) missing.push("wind");
  if (visibilitySm === null) missing.push("visibility");
  if (!step.ceilingKnown) missing.push("sky");
  return {
    step,
    windDirDeg: step.windDirDeg,
    windKt,
    gustKt: step.gustKt,
    windRangeDeg: null,
    windShear: false,
    visibilitySm,
    visibilityBound: (visibilitySm ?? 0) >= GREATEST_GUIDANCE_SM ? "at-least" : null,
    ceilingFt,
    clouds: [],
    weather: [],
    missing,
    category: flightCategory({ ceilingFt, visibilitySm, missing }),
  };
});

/** The steps on either side of a time, the nearer first. A run's first step also speaks for the hour before it. */
export function guidanceAround({ guidance }: Sources, { stationId }: Site, timeMs: number): GuidanceStep[] {
  const steps = guidance?.stepsFor(stationId) ?? [];
  let next = 0;
  while (next < steps.length && steps[next]!.timeMs < timeMs) next++;
  const after = steps[next];
  const before = steps[next - 1];
  if (!after) return [];
  if (!before || after.timeMs === timeMs) return after.timeMs - timeMs <= HOUR_MS ? [after] : [];
  if (after.timeMs - before.timeMs > LONGEST_STEP_MS) return [];
  return timeMs - before.timeMs < after.timeMs - timeMs ? [before, after] : [after, before];
}

const guidanceRunMs = oncePer(({ runAt }: { runAt: string }) => Date.parse(runAt));

function addGuidance(found: Evidence[], sources: Sources, site: Site, timeMs: number): boolean {
  const steps = guidanceAround(sources, site, timeMs);
  if (steps.length === 0) return false;
  const reportedMs = guidanceRunMs(sources.guidance!);
  const report: Report = {
    source: "NBM guidance",
    stationId: site.stationId,
    raw: "",
    reportedMs,
    unreadGroups: [],
  };
  for (const step of steps) {
    const nearer = step === steps[0];
    const current = nearer && sources.guidanceFresh;
    found.push({ report, conditions: conditionsOf(step), lender: null, canFail: nearer, current });
  }
  return true;
}

export interface Forecasts {
  /** Whose TAF is read: the site itself, a neighbour, or nobody. */
  tafSite: Site | null;
  ownTaf: boolean;
  /** Some forecast covers the time. */
  covered: boolean;
}

/** The site's own TAF or, where that says nothing, guidance and the nearest TAF. */
export function addForecasts(found: Evidence[], sources: Sources, site: Site, timeMs: number): Forecasts {
  addTaf(found, sources, site, null, timeMs);
  if (spellAt(site, timeMs)) return { tafSite: site, ownTaf: true, covered: true };
  const lender = tafLendersOf(sources.stations, site).find(({ station }) => spellAt(station, timeMs));
  if (lender) addTaf(found, sources, site, lender, timeMs);
  const guided = addGuidance(found, sources, site, timeMs);
  return { tafSite: lender?.station ?? null, ownTaf: false, covered: guided || lender !== undefined };
}
