import type { Airport } from "@/engine/core/airports";
import type { Receipt } from "@/engine/core/assessment";
import { numberText } from "@/engine/core/wording";
import { mainCheck, type Check } from "@/engine/decision/check";
import { ceilingHereFt, isObservation, type Evidence } from "@/engine/decision/evidence/evidence";
import { EITHER_SIDE_MS, guidanceAround, spellAt } from "@/engine/decision/evidence/forecasts";
import { evidenceInPassing, type PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, evidenceText } from "@/engine/decision/evidence/receipts";
import { visibilityStanding } from "@/engine/decision/evidence/skyLimits";
import { neighboursAmong, type Site, type StationIndex } from "@/engine/decision/evidence/stations";
import { oncePerPair } from "@/engine/decision/memo";
import type { Plan, PlannedMovement } from "@/engine/decision/plan/types";
import { arrivalMs, diversionTo, judgeDiversion, type Diversion } from "./diversion";

const NEEDS_NONE = { ceilingFt: 2000, visibilitySm: 3 };
/** The standard alternate minimums with a nonprecision approach. */
const STANDARD_ALTERNATE = { ceilingFt: 800, visibilitySm: 2 };
const SUGGEST_WITHIN_NM = 75;
const RULE =
  "An alternate is required unless 2,000 ft and 3 SM are forecast from an hour before to an hour after arrival.";
const NO_APPROACH_DATA =
  "The app holds no approach data: check the approaches and alternate minimums yourself.";

const forecastingNear = oncePerPair((index: StationIndex, site: Site) =>
  neighboursAmong(index.forecasting, site, SUGGEST_WITHIN_NM),
);

function firstBelow(evidence: readonly Evidence[], least: typeof NEEDS_NONE): Evidence | undefined {
  return evidence.find(
    (each) =>
      (ceilingHereFt(each) ?? Infinity) < least.ceilingFt ||
      visibilityStanding(each.conditions, { value: least.visibilitySm, name: "" }) === "fail",
  );
}

function forecastCovers({ sources, site, timeMs, forecasts, evidence }: PlaceWeather): boolean {
  const whole = evidence.some(
    (each) => each.current && !isObservation(each) && each.conditions.category !== null,
  );
  return (
    whole &&
    [Math.max(sources.nowMs, timeMs - EITHER_SIDE_MS), timeMs + EITHER_SIDE_MS].every(
      (edgeMs) =>
        spellAt(forecasts.tafSite ?? site, edgeMs) || guidanceAround(sources, site, edgeMs).length > 0,
    )
  );
}

/** Stands in for the fuel until the pilot names one. */
function nearestSuitable(
  plan: Plan,
  landing: PlannedMovement,
  { sources, site }: PlaceWeather,
): Diversion | null {
  for (const { station } of forecastingNear(sources.stations, site)) {
    const airport = plan.question.airports.find(station.stationId);
    if (!airport?.publicUse) continue;
    const diversion = diversionTo(plan, landing, airport);
    const timeMs = arrivalMs(landing, diversion);
    if (diversion.eteMin === Infinity || !spellAt(station, timeMs)) continue;
    if (!firstBelow(evidenceInPassing(sources, station, timeMs), STANDARD_ALTERNATE)) return diversion;
  }
  return null;
}

function namedChecks(plan: Plan, landing: PlannedMovement, diversion: Diversion): Check[] {
  const { ident } = diversion.airport;
  if (diversion.eteMin === Infinity) {
    return [
      {
        item: "alternate",
        status: "fail",
        text: () => `Alternate ${ident} cannot be reached against the wind`,
      },
    ];
  }
  const { checks, weather } = judgeDiversion(plan, landing, diversion);
  const asAlternate = (check: Check): Check => ({
    ...check,
    item: "alternate",
    remedy: undefined,
    text: () => `Alternate ${ident}: ${check.text()}`,
  });
  const main = mainCheck(checks);
  const unknown = checks.find(({ status }) => status === "unknown");
  if (main) return (unknown && unknown !== main ? [main, unknown] : [main]).map(asAlternate);
  const low = firstBelow(weather.evidence, STANDARD_ALTERNATE);
  return [
    {
      item: "alternate",
      status: low ? "caution" : "pass",
      text: () =>
        low
          ? `Alternate ${ident} is below 800 ft or 2 SM${evidenceText(low)}`
          : `Alternate ${ident}, ${numberText(diversion.distanceNm)} NM on, is within your minimums`,
      receipt: () => evidenceReceipt(low ?? weather.evidence[0]!, NO_APPROACH_DATA),
    },
  ];
}

/** Whether an IFR landing needs an alternate, and the diversion that its fuel must then cover. */
export function judgeAlternate(
  plan: Plan,
  landing: PlannedMovement,
  weather: PlaceWeather,
): { checks: Check[]; diversion: Diversion | null } {
  if (landing.kind !== "landing" || landing.rules !== "IFR") return { checks: [], diversion: null };
  const low = firstBelow(
    weather.evidence.filter((each) => each.canFail || !isObservation(each)),
    NEEDS_NONE,
  );
  const receipt = (): Receipt => {
    const note = `${RULE} ${NO_APPROACH_DATA}`;
    const basis = low ?? weather.evidence.find((each) => each.current && !isObservation(each));
    return basis ? evidenceReceipt(basis, note) : { source: "14 CFR 91.169", note };
  };
  const only = (status: Check["status"], text: () => string): Check[] => [
    { item: "alternate", status, text, receipt },
  ];
  if (!low && forecastCovers(weather)) {
    return {
      checks: only("pass", () => "The forecast calls for no alternate, if the field has an approach"),
      diversion: null,
    };
  }

  const typed = landing.waypoint.alternateIdent;
  const named: Airport | null = typed ? plan.question.airports.find(typed) : null;
  if (named && named !== landing.airport) {
    const diversion = diversionTo(plan, landing, named);
    return {
      checks: namedChecks(plan, landing, diversion),
      diversion: diversion.eteMin < Infinity ? diversion : null,
    };
  }
  if (typed && !named)
    return { checks: only("unknown", () => `Alternate ${typed} is not a known airport`), diversion: null };
  const diversion = nearestSuitable(plan, landing, weather);
  const text = (): string =>
    `An alternate is required: ${low ? `weather below 2,000 ft or 3 SM is${isObservation(low) ? " reported" : ""}${evidenceText(low)}` : "no forecast covers an hour either side of arrival"}${diversion ? `. Until you name one, fuel is counted to ${diversion.airport.ident}` : ""}`;
  return { checks: only(low ? "caution" : "unknown", text), diversion };
}
