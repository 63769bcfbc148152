import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import { zuluText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { nightReceipt } from "@/engine/decision/stop/night";
import { isNight } from "@/engine/navigation/sun";
import { advisoryChecks } from "./advisories";
import { altitudeCheck } from "./altitude";
import { enrouteChecks } from "./enrouteWeather";
import { pirepChecks } from "./pireps";
import { terrainChecks } from "./terrain";
import { tfrChecks } from "./tfrs";
import { windsAloftChecks } from "./windsAloft";

const NIGHT_STEP_MS = 45 * MINUTE_MS;

/** A flight can take off and land by day and still cross a night, as in a short northern one. */
function nightOnTheWay({ question }: Plan, leg: PlannedLeg): Check[] {
  if (question.minimums.nightAllowed || !leg.betweenDayStops) return [];
  const { startMs, endMs, course } = leg;
  const firstMs = leg.sinceTakeoffNm > 0 ? startMs : startMs + NIGHT_STEP_MS;
  for (let timeMs = firstMs; timeMs < Math.min(endMs, startMs + 2 * DAY_MS); timeMs += NIGHT_STEP_MS) {
    if (!isNight(course.pointAt((course.lengthNm * (timeMs - startMs)) / (endMs - startMs)), timeMs))
      continue;
    const nightMs = timeMs;
    const text = (): string => `Night on the way at ${zuluText(nightMs)}; your minimums are for day only`;
    return [{ item: "night", status: "fail", timeMs, text, receipt: nightReceipt }];
  }
  return [];
}

export function judgeLeg(plan: Plan, leg: PlannedLeg): Check[] {
  const enRoute = enrouteChecks(plan, leg);
  const altitude = leg.altitudeChosen ? altitudeCheck(plan, leg) : null;
  const outranked = altitude?.status === "pass" && enRoute.some(({ item }) => item === "altitude");
  return advisoryChecks(plan, leg).concat(
    tfrChecks(plan, leg),
    enRoute,
    leg.local ? [] : pirepChecks(plan, leg),
    altitude && !outranked ? altitude : [],
    terrainChecks(plan, leg),
    windsAloftChecks(plan, leg),
    nightOnTheWay(plan, leg),
  );
}
