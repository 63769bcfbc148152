import { PIREP_INTENSITIES, type Pirep, type PirepIntensity } from "@/engine/core/reports";
import { MINUTE_MS } from "@/engine/core/time";
import { numberText, zuluText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { isFreshMs } from "@/engine/decision/freshness";
import { oncePerPair } from "@/engine/decision/memo";
import { timeAlong } from "@/engine/decision/plan/legTime";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { passingOf, toVector, type Course } from "@/engine/decision/route/course";
import { hazardLayerFt } from "@/engine/weather/pirep";

const WITHIN = { distanceNm: 25, heightFt: 3000, timeMs: 90 * MINUTE_MS };
const STRONG: Partial<Record<PirepIntensity, string>> = { MOD: "moderate", SEV: "severe", EXTRM: "extreme" };

const isStrong = ({ intensity }: Pirep): boolean =>
  intensity !== null && PIREP_INTENSITIES.indexOf(intensity) >= PIREP_INTENSITIES.indexOf("MOD");

const notableBeside = oncePerPair((course: Course, pireps: Pirep[]) =>
  pireps.flatMap((pirep) => {
    const passing =
      (pirep.urgent || isStrong(pirep)) &&
      passingOf(course, toVector(pirep.lat, pirep.lon), WITHIN.distanceNm);
    if (!passing) return [];
    return { pirep, passing, layer: hazardLayerFt(pirep.raw), observedMs: Date.parse(pirep.observedAt) };
  }),
);

function pirepWords(pirep: Pirep, altitudeFt: number | null): string {
  const hazard =
    isStrong(pirep) && pirep.type !== "other" ? ` of ${STRONG[pirep.intensity!]} ${pirep.type}` : "";
  const height = altitudeFt === null ? "" : ` at ${numberText(altitudeFt)} ft`;
  return `${pirep.urgent ? "Urgent pilot" : "Pilot"} report${hazard}${height}`;
}

export function pirepChecks({ question, sources }: Plan, leg: PlannedLeg): Check[] {
  const { data: pireps, fetchedAt } = question.weather.pireps;
  const checks: Check[] = [];
  for (const { pirep, passing, layer, observedMs } of pireps ? notableBeside(leg.course, pireps) : []) {
    const timeMs = timeAlong(leg, passing.abeamNm);
    const isNear = (heightFt: number | null): boolean =>
      heightFt === null || Math.abs(heightFt - leg.cruiseAltFt) <= WITHIN.heightFt;
    // A report made in a climb or descent may have met its hazard far from the level that it gives.
    const altitudeFt =
      layer && !isNear(pirep.altitudeFt)
        ? Math.min(Math.max(leg.cruiseAltFt, layer.baseFt), layer.topFt)
        : pirep.altitudeFt;
    if (!isNear(altitudeFt) || timeMs - observedMs > WITHIN.timeMs) continue;
    if (!isFreshMs(observedMs, question.nowMs, Infinity)) continue;
    checks.push({
      item: "pirep",
      status: "caution",
      byHeight: true,
      timeMs,
      text: () =>
        `${pirepWords(pirep, altitudeFt)}, ${numberText(passing.distanceNm)} NM off the course at ${zuluText(observedMs)}`,
      receipt: () => ({
        source: "PIREP",
        raw: pirep.raw,
        distanceNm: passing.distanceNm,
        reportedAt: pirep.observedAt,
      }),
    });
  }
  // No report made so far can bear on a later leg.
  if (leg.startMs - question.nowMs > WITHIN.timeMs) return checks;
  const problem = sources.problems.pireps;
  if (!problem && checks.length > 0) return checks;
  return checks.concat({
    item: "pirep",
    status: problem ? "unknown" : "pass",
    text: () => (problem ? `Pilot reports ${problem}` : "No urgent, moderate or worse pilot report"),
    receipt: () => ({
      source: "PIREPs",
      reportedAt: fetchedAt ?? undefined,
      note: "A report counts within 25 NM, 3,000 ft and 90 minutes of your passing.",
    }),
  });
}
