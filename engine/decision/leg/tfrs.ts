import type { Tfr } from "@/engine/core/advisories";
import { countText, numberText, zuluText } from "@/engine/core/wording";
import { SEVERITY, type Check } from "@/engine/decision/check";
import { confirmable } from "@/engine/decision/confirmable";
import { confirmationFor } from "@/engine/decision/freshness";
import { oncePer, oncePerPair } from "@/engine/decision/memo";
import { firstMeetingMs } from "@/engine/decision/plan/legTime";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import { airportsAlong } from "@/engine/decision/route/airportsAlong";
import type { Course } from "@/engine/decision/route/course";
import { staysInUs } from "@/engine/decision/route/coverage";
import { crossingOf, type Stretch } from "@/engine/decision/route/crossings";
import { highestGround } from "./terrain";

/** A light airplane's climb and descent, within which it is below its cruise altitude. */
const FT_PER_NM = 300;
/** Over a top given above the ground, whose height the app does not know. */
const GROUND_DOUBT_FT = 1000;
const ALWAYS = [{ fromMs: -Infinity, toMs: Infinity }];

const periodsOf = oncePer(
  ({ activePeriods }: Tfr) =>
    activePeriods?.map(({ from, to }) => ({
      fromMs: Date.parse(from) || -Infinity,
      toMs: Date.parse(to ?? "") || Infinity,
    })) ?? ALWAYS,
);

const crossedBy = oncePerPair((course: Course, tfrs: Tfr[]) =>
  tfrs.filter(({ polygon }) => crossingOf(course, polygon).inside.length > 0),
);
const shapeless = oncePer((tfrs: Tfr[]) => tfrs.filter(({ polygon }) => polygon.length === 0));

function meetsHeights(
  { heights }: Tfr,
  stretch: Stretch,
  leg: PlannedLeg,
  plan: Plan,
): "yes" | "maybe" | "no" {
  if (!heights) return "maybe";
  const fromGroundNm = Math.min(
    leg.sinceTakeoffNm + stretch.fromNm,
    leg.untilLandingNm + leg.course.lengthNm - stretch.toNm,
  );
  const fieldFt = Math.min(
    leg.fromStop?.elevationFt ?? leg.higherAirportFt,
    leg.toStop?.elevationFt ?? leg.higherAirportFt,
  );
  const lowestFt = Math.min(leg.cruiseAltFt, fieldFt + fromGroundNm * FT_PER_NM);
  const topFt = heights.topFt + (heights.aboveGround ? highestGround(plan, leg).elevationFt : 0);
  if (lowestFt <= topFt && leg.cruiseAltFt >= heights.baseFt) return "yes";
  const barelyOver = heights.aboveGround && lowestFt > topFt && lowestFt <= topFt + GROUND_DOUBT_FT;
  return barelyOver || !leg.altitudeChosen ? "maybe" : "no";
}

function crossingCheck(tfr: Tfr, stretch: Stretch, leg: PlannedLeg, plan: Plan): Check | null {
  const meetings = periodsOf(tfr).map(({ fromMs, toMs }) => firstMeetingMs(leg, [stretch], fromMs, toMs));
  const timeMs = meetings.find((each) => each !== null) ?? null;
  const within = timeMs === null ? "no" : meetsHeights(tfr, stretch, leg, plan);
  if (timeMs === null || within === "no") return null;
  const { heights, activePeriods } = tfr;
  const doubt = !activePeriods
    ? "its times are not known"
    : !heights
      ? "its heights are not known"
      : within === "maybe" && "you may not be clear of its heights";
  return {
    item: "tfr",
    status: doubt ? "caution" : "fail",
    byHeight: heights !== null,
    timeMs,
    text: () =>
      `TFR ${leg.local ? "over the field" : "on the course"} at ${zuluText(timeMs)}${doubt ? `, and ${doubt}` : ""}: ${tfr.title}`,
    receipt: () => ({
      source: `TFR ${tfr.id}`,
      raw: tfr.text || tfr.title,
      note: heights
        ? `From ${numberText(heights.baseFt)} to ${numberText(heights.topFt)} ft above ${heights.aboveGround ? "the ground" : "sea level"}. The climb and descent count too.`
        : undefined,
    }),
  };
}

function unplacedProblem(tfrs: Tfr[], leg: PlannedLeg, plan: Plan): string | null {
  const active = shapeless(tfrs).filter((tfr) =>
    periodsOf(tfr).some(({ fromMs, toMs }) => fromMs <= leg.endMs && toMs >= leg.startMs),
  );
  if (active.length === 0) return null;
  const beside = airportsAlong(leg.course, plan.question.airports).map(({ airport }) => airport.region);
  const states = [leg.fromStop?.region, leg.toStop?.region, ...beside];
  const here = active.filter(({ state }) => state === null || states.includes(state));
  if (here.length === 0) return null;
  return `include ${countText(here.length, "notice")} with no published shape: ${here[0]!.title}`;
}

export function tfrChecks(plan: Plan, leg: PlannedLeg): Check[] {
  const { question, sources } = plan;
  const { data: tfrs, fetchedAt } = question.weather.tfrs;
  const worstByTitle = new Map<string, Check>();
  for (const tfr of tfrs ? crossedBy(leg.course, tfrs) : []) {
    for (const stretch of crossingOf(leg.course, tfr.polygon).inside) {
      const check = crossingCheck(tfr, stretch, leg, plan);
      const key = tfr.title + tfr.text;
      if (check && SEVERITY[check.status] > SEVERITY[worstByTitle.get(key)?.status ?? "pass"])
        worstByTitle.set(key, check);
    }
  }
  const checks = worstByTitle.size > 0 ? [...worstByTitle.values()] : [];

  const problem = staysInUs(leg)
    ? (sources.problems.tfrs ?? unplacedProblem(tfrs!, leg, plan))
    : "are not covered outside the US";
  const closing: Check = problem
    ? confirmable(
        { item: "tfr", subject: "notams", name: "TFRs", problem },
        confirmationFor(question, "notams", leg.from.ident, leg.to.ident),
      )
    : {
        item: "tfr",
        status: "pass",
        text: () => `No active TFR ${leg.local ? "over the field" : "on the course"}`,
        receipt: () => ({
          source: "FAA TFR list",
          reportedAt: fetchedAt ?? undefined,
          note: "The list leaves out stadium restrictions and special-use airspace.",
        }),
      };
  return checks.length > 0 && closing.status === "pass" ? checks : checks.concat(closing);
}
