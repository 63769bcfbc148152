import type { AdvisoryList } from "@/engine/core/advisories";
import type { Conditions, Metar } from "@/engine/core/reports";
import { MINUTE_MS } from "@/engine/core/time";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import type { Evidence } from "@/engine/decision/evidence/evidence";
import { spellsAround } from "@/engine/decision/evidence/forecasts";
import { hasFreshMetar, LINGERS_MS, metarEvidence } from "@/engine/decision/evidence/observations";
import { codesOf } from "@/engine/decision/evidence/phenomena";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import { evidenceReceipt, neighbourText } from "@/engine/decision/evidence/receipts";
import {
  ceilingStanding,
  limitText,
  visibilityStanding,
  type SkyLimits,
} from "@/engine/decision/evidence/skyLimits";
import {
  isWithinHeight,
  neighboursAmong,
  type Site,
  type StationIndex,
} from "@/engine/decision/evidence/stations";
import { encountersOf } from "@/engine/decision/leg/advisories";
import { shortText } from "@/engine/decision/limits";
import { oncePerPair } from "@/engine/decision/memo";
import { courseBetween } from "@/engine/decision/route/course";
import { sunHeightDeg } from "@/engine/navigation/sun";

/** Sooner than this, the observation speaks for itself. */
const SIGNS_FROM_MS = 30 * MINUTE_MS;
/** About as far as low cloud drifts in three hours, over ground of much the same height. */
const AROUND = { distanceNm: 40, heightFt: 1000 };
const WIDESPREAD_SHARE = 1 / 4;
/** Degrees Celsius between temperature and dew point. */
const SPREAD_C = { saturated: 1, damp: 2, moist: 5 };
/** The ground cools until the sun is about this high; fog then starts to burn off, and a thin one is soon gone. */
const SUN_DEG = { cooling: 5, burningOff: 10, burnedOff: 15 };
const LOW_CEILING_SHARE = 1.25;
const MIST_MARGIN_SM = 2;

interface Scene {
  weather: PlaceWeather;
  limits: SkyLimits;
  airmets: AdvisoryList | null;
  /** The observation that stands for the field. */
  here: Evidence | undefined;
  spreadC: number;
  /** The lower of its heights now and at the planned time. */
  sunDeg: number;
}

const aroundOf = oncePerPair((index: StationIndex, site: Site) =>
  neighboursAmong(index.all, site, AROUND.distanceNm).filter((each) => isWithinHeight(each, AROUND.heightFt)),
);

function sign(
  item: "ceiling" | "visibility",
  { limits }: Scene,
  text: () => string,
  evidence: Evidence,
  why: string,
): Check {
  const receipt: Check["receipt"] = () =>
    evidenceReceipt({ ...evidence, canFail: true }, `An early sign. ${why}`);
  return {
    item,
    status: "caution",
    limit: limits[item].value,
    unit: item === "ceiling" ? "ft" : "SM",
    text,
    receipt,
  };
}

const spreadText = ({ spreadC }: Scene): string =>
  spreadC < 0.05
    ? "the temperature is at the dew point"
    : `the dew point is within ${shortText(spreadC, 1)} °C`;

const isFoggy = ({ weather }: Conditions): boolean => weather.some((group) => codesOf(group).includes("FG"));
const isWet = ({ weather }: Conditions): boolean =>
  weather.some((group) => codesOf(group).some((code) => code === "RA" || code === "DZ" || code === "SN"));

function limitBroken(conditions: Conditions, { limits, sunDeg }: Scene): "ceiling" | "visibility" | null {
  if (ceilingStanding(conditions.ceilingFt, limits.ceiling) === "fail") return "ceiling";
  if (visibilityStanding(conditions, limits.visibility) !== "fail") return null;
  return sunDeg < SUN_DEG.burningOff || isWet(conditions) ? "visibility" : null;
}

function lowAllAround(scene: Scene): Check | null {
  const { sources, site } = scene.weather;
  const reporting = aroundOf(sources.stations, site).filter(({ station }) =>
    hasFreshMetar(station, sources.nowMs),
  );
  const low = reporting.filter(({ station }) => limitBroken(station.metar!, scene));
  const nearest = low[0];
  if (!nearest || low.length < reporting.length * WIDESPREAD_SHARE) return null;
  if (low.length === 1 && scene.spreadC > SPREAD_C.damp) return null;
  const text = (): string =>
    low.length === 1
      ? `${neighbourText(nearest)} is below your limits, and here ${spreadText(scene)}`
      : `${low.length} of ${reporting.length} stations within ${AROUND.distanceNm} NM are below your limits, the nearest ${neighbourText(nearest)}`;
  const evidence = { ...metarEvidence(nearest.station, sources.nowMs, true)!, lender: nearest };
  const why = `Low cloud and fog spread and drift. Below your limits: ${low.map(({ station }) => station.stationId).join(", ")}.`;
  return sign(limitBroken(nearest.station.metar!, scene)!, scene, text, evidence, why);
}

function lowCloudForming(scene: Scene): Check | null {
  const { here, limits, spreadC } = scene;
  if (!here || spreadC > SPREAD_C.moist) return null;
  const { clouds, ceilingFt } = here.conditions;
  const scattered = clouds.find(
    ({ cover, baseFt }) => cover === "SCT" && baseFt !== null && baseFt < limits.ceiling.value,
  );
  if (scattered) {
    const text = (): string =>
      `Scattered cloud at ${numberText(scattered.baseFt)} ft may close to a ceiling, ${limitText(limits.ceiling)}`;
    return sign(
      "ceiling",
      scene,
      text,
      here,
      "In moist air a scattered layer often fills in, and one more eighth can make it a ceiling.",
    );
  }
  if (ceilingFt === null || ceilingFt > limits.ceiling.value * LOW_CEILING_SHARE) return null;
  const text = (): string =>
    `Ceiling ${numberText(ceilingFt)} ft may lower in moist air, ${limitText(limits.ceiling)}`;
  return sign(
    "ceiling",
    scene,
    text,
    here,
    "Over moist air a low layer's base wanders by hundreds of feet in an hour.",
  );
}

function mistThickening(scene: Scene, here: Evidence): Check | null {
  const { visibilitySm, visibilityBound } = here.conditions;
  const nearLimit =
    visibilityBound !== "at-least" &&
    (visibilitySm ?? Infinity) <= scene.limits.visibility.value + MIST_MARGIN_SM;
  if (!nearLimit && !isFoggy(here.conditions)) return null;
  const text = (): string => `Mist may thicken to fog: ${spreadText(scene)} and the ground is cooling`;
  return sign("visibility", scene, text, here, "Saturated air goes on cooling until after sunrise.");
}

function isUnderIfrAirmet({ weather: { site, timeMs }, airmets }: Scene): boolean {
  return (airmets ? encountersOf(courseBetween(site, site), airmets) : []).some(
    ({ advisory, crossing, fromMs, toMs }) =>
      advisory.hazard === "ifr" && crossing.inside.length > 0 && fromMs <= timeMs && timeMs <= toMs,
  );
}

/** Saturated air is common on any calm night, so a neighbour's forecast counts only with a second sign here. */
function lowForecastNearby(scene: Scene, here: Evidence): Check | null {
  const { sources, site, timeMs } = scene.weather;
  const { visibilitySm, visibilityBound } = here.conditions;
  const hazy = visibilitySm !== null && visibilityBound !== "at-least";
  if (!hazy && !isUnderIfrAirmet(scene)) return null;
  for (const lender of aroundOf(sources.stations, site)) {
    for (const { report, periods } of spellsAround(lender.station, timeMs, sources.nowMs)) {
      const conditions = periods.find((period) => limitBroken(period, scene));
      if (!conditions) continue;
      const text = (): string =>
        `${neighbourText(lender)} is forecast below your limits, and here ${spreadText(scene)} ${hazy ? `with ${shortText(visibilitySm)} SM visibility` : "under an IFR G-AIRMET"}`;
      const evidence = { report, conditions, lender, canFail: true, current: true };
      return sign(
        limitBroken(conditions, scene)!,
        scene,
        text,
        evidence,
        "The same night's cooling acts on the same air here.",
      );
    }
  }
  return null;
}

function spreadOf({ report, conditions }: Evidence): number | null {
  const { tempC, dewpointC } = conditions as Metar;
  return report.source === "METAR" && tempC !== null && dewpointC !== null
    ? Math.max(0, tempC - dewpointC)
    : null;
}

/** A reason to doubt a ceiling and visibility that the reports and forecasts pass. */
export function earlySign(
  weather: PlaceWeather,
  limits: SkyLimits,
  airmets: AdvisoryList | null,
): Check | null {
  const { site, timeMs, aheadMs, observations, sources } = weather;
  if (aheadMs < SIGNS_FROM_MS || aheadMs > LINGERS_MS) return null;
  const here = observations.find((each) => each.current && spreadOf(each) !== null);
  const spreadC = (here && spreadOf(here)) ?? Infinity;
  const sunThenDeg = sunHeightDeg(site, timeMs);
  const sunDeg = Math.min(sunHeightDeg(site, sources.nowMs), sunThenDeg);
  const scene = { weather, limits, airmets, here, spreadC, sunDeg };
  const atAnyHour = lowAllAround(scene) ?? lowCloudForming(scene);
  const fogMayForm =
    spreadC <= SPREAD_C.saturated && sunDeg < SUN_DEG.cooling && sunThenDeg < SUN_DEG.burnedOff;
  if (atAnyHour || !here || !fogMayForm) return atAnyHour;
  return mistThickening(scene, here) ?? lowForecastNearby(scene, here);
}
