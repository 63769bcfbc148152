import { MINUTE_MS } from "@/engine/core/time";
import { numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { judgeLeg } from "@/engine/decision/leg/judgeLeg";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { legAltitudesFt, withAltitudes } from "./altitudes";
import { listText, type Change } from "./change";
import type { Steps } from "./trial";

/** One fail outweighs any number of cautions. */
const FAIL_WEIGHT = 100;

const troubleOf = (checks: Check[]): number =>
  checks.reduce(
    (sum, { byHeight, status }) =>
      sum + (!byHeight ? 0 : status === "fail" ? FAIL_WEIGHT : status === "caution" ? 1 : 0),
    0,
  );

export function altitudeChange({ question, legs }: Plan, altitudesFt: number[]): Change | null {
  const moved = legs.flatMap((leg, index) =>
    altitudesFt[index] === leg.cruiseAltFt ? [] : [{ leg, ft: altitudesFt[index]! }],
  );
  if (moved.length === 0) return null;
  const level = altitudesFt.every((ft) => ft === altitudesFt[0]);
  const eachLeg = moved.map(({ leg, ft }) => `${numberText(ft)} ft to ${leg.to.ident}`);
  const words = level
    ? `${numberText(altitudesFt[0])} ft`
    : listText(eachLeg.length > 5 ? [...eachLeg.slice(0, 4), "so on"] : eachLeg);
  return { kind: "altitude", words: [`cruise at ${words}`], trip: withAltitudes(question.trip, altitudesFt) };
}

function* calmestAltitudeFt(plan: Plan, leg: PlannedLeg): Steps<number> {
  const best = { altitudeFt: leg.cruiseAltFt, trouble: troubleOf(judgeLeg(plan, leg)) };
  const awayFt = (altitudeFt: number): number => Math.abs(altitudeFt - leg.cruiseAltFt);
  const highMin = Math.max(leg.highMin, (leg.endMs - leg.startMs) / MINUTE_MS);
  for (const cruiseAltFt of legAltitudesFt(plan, leg).sort((a, b) => awayFt(a) - awayFt(b))) {
    if (best.trouble === 0) break;
    yield;
    const trouble = troubleOf(judgeLeg(plan, { ...leg, cruiseAltFt, altitudeChosen: true, highMin }));
    if (trouble < best.trouble) Object.assign(best, { altitudeFt: cruiseAltFt, trouble });
  }
  return best.altitudeFt;
}

/** Moves each troubled leg to the nearest altitude with the least against it. Null when none helps. */
export function* calmerAltitudes(plan: Plan): Steps<Change | null> {
  const altitudesFt: number[] = [];
  for (const leg of plan.legs) altitudesFt.push(yield* calmestAltitudeFt(plan, leg));
  if (plan.legs.every((leg, index) => leg.cruiseAltFt === altitudesFt[index])) return null;
  // An altitude that was only assumed becomes a chosen one with the rest, so it has to be a proper one.
  const proper = plan.legs.map((leg, index) =>
    leg.altitudeChosen
      ? altitudesFt[index]!
      : (legAltitudesFt(plan, leg).find((ft) => ft >= altitudesFt[index]!) ?? altitudesFt[index]!),
  );
  return altitudeChange(plan, proper);
}
