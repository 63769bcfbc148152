import type { Advisory, AdvisoryList, Hazard } from "@/engine/core/advisories";
import { numberText, zuluText } from "@/engine/core/wording";
import { SEVERITY, type Check } from "@/engine/decision/check";
import { confirmable } from "@/engine/decision/confirmable";
import { confirmationFor } from "@/engine/decision/freshness";
import { oncePer, oncePerPair } from "@/engine/decision/memo";
import { firstMeetingMs } from "@/engine/decision/plan/legTime";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";
import type { Course } from "@/engine/decision/route/course";
import { staysInLower48 } from "@/engine/decision/route/coverage";
import { crossingOf, NEAR_NM, type Crossing } from "@/engine/decision/route/crossings";

const FEEDS = [
  { feed: "sigmets", name: "SIGMETs" },
  { feed: "airmets", name: "G-AIRMETs" },
  { feed: "cwas", name: "Center weather advisories" },
] as const;

const ONLY_UNDER_VFR: Hazard[] = ["ifr", "mountain-obscuration"];

interface Encounter {
  advisory: Advisory;
  crossing: Crossing;
  fromMs: number;
  toMs: number;
  /** The snapshots of one G-AIRMET, and the areas of one SIGMET, are one advisory to the pilot. */
  identity: string;
}

/** The advisories that a course comes near, at whatever time. */
export const encountersOf = oncePerPair((course: Course, { advisories }: AdvisoryList): Encounter[] =>
  advisories.flatMap((advisory) => {
    const { kind, hazard, title, baseFt, topFt } = advisory;
    const crossing = hazard !== "freezing-level" && crossingOf(course, advisory.polygon);
    if (!crossing || crossing.near.length === 0) return [];
    return {
      advisory,
      crossing,
      // A time that cannot be read leaves the advisory in force.
      fromMs: Date.parse(advisory.validFrom) || -Infinity,
      toMs: Date.parse(advisory.validTo) || Infinity,
      identity: [kind, hazard, title, baseFt, topFt, kind === "AIRMET" ? "" : advisory.text].join(),
    };
  }),
);

export const coveredUntilMs = oncePer(
  ({ coveredUntil }: AdvisoryList) => Date.parse(coveredUntil ?? "") || -Infinity,
);

/** How an advisory counts when it is crossed, and the rule that says so. */
function ruleFor(
  { kind, hazard, baseFt }: Advisory,
  leg: PlannedLeg,
  plan: Plan,
): [Check["status"], string] | null {
  if (kind === "SIGMET" && hazard === "convective")
    return ["fail", "A convective SIGMET counts at any altitude."];
  if ((baseFt ?? -Infinity) > leg.cruiseAltFt) return null;
  if (kind === "SIGMET") return ["fail", "A SIGMET at or below the cruise altitude is a No-Go."];
  if (leg.rules === "IFR" && ONLY_UNDER_VFR.includes(hazard)) return null;
  if (
    kind === "AIRMET" &&
    hazard === "icing" &&
    leg.rules === "IFR" &&
    !plan.question.aircraft?.icingApproved
  ) {
    return ["fail", "Under IFR, icing at or below the cruise altitude needs an aircraft approved for it."];
  }
  return ["caution", "It lies at or below the cruise altitude."];
}

function heightsText({ baseFt, topFt }: Advisory): string {
  if (topFt === null) return baseFt ? ` above ${numberText(baseFt)} ft` : "";
  return baseFt ? ` from ${numberText(baseFt)} to ${numberText(topFt)} ft` : ` up to ${numberText(topFt)} ft`;
}

function encounterCheck(
  { advisory, crossing, fromMs, toMs }: Encounter,
  leg: PlannedLeg,
  plan: Plan,
): Check | null {
  const rule = fromMs <= leg.endMs && toMs >= leg.startMs && ruleFor(advisory, leg, plan);
  if (!rule) return null;
  const crossedMs = firstMeetingMs(leg, crossing.inside, fromMs, toMs);
  const convective = advisory.kind === "SIGMET" && advisory.hazard === "convective";
  const timeMs = crossedMs ?? (convective ? firstMeetingMs(leg, crossing.near, fromMs, toMs) : null);
  if (timeMs === null) return null;
  const crossed = crossedMs !== null;
  const where = crossed ? (leg.local ? "over the field" : "on the course") : `within ${NEAR_NM} NM`;
  return {
    item: "advisory",
    status: crossed ? rule[0] : "caution",
    byHeight: !convective,
    timeMs,
    text: () => `${advisory.title}${convective ? "" : heightsText(advisory)} ${where} at ${zuluText(timeMs)}`,
    receipt: () => ({
      source: advisory.title,
      raw: advisory.text,
      note: `${crossed ? rule[1] : `Thunderstorms call for ${NEAR_NM} NM of room.`}${toMs < Infinity ? ` It applies until ${zuluText(toMs)}.` : ""}`,
    }),
  };
}

/** Why the advisories held cannot show the leg to be clear. */
function doubtsAbout({ question, sources }: Plan, leg: PlannedLeg): string[] {
  const doubts: string[] = [];
  for (const { feed, name } of FEEDS) {
    const list = question.weather[feed].data;
    if (sources.problems[feed]) doubts.push(`${name} ${sources.problems[feed]}`);
    else if (list?.unreadCount) doubts.push(`${name} include ${list.unreadCount} that could not be read`);
    else if (list && feed === "airmets" && leg.endMs > coveredUntilMs(list)) {
      doubts.push(
        list.coveredUntil
          ? `G-AIRMETs are not known after ${zuluText(coveredUntilMs(list))}`
          : "No G-AIRMET forecast is held",
      );
    }
  }
  return doubts;
}

export function advisoryChecks(plan: Plan, leg: PlannedLeg): Check[] {
  const { question } = plan;
  const checks: Check[] = [];
  const identities: string[] = [];
  for (const { feed } of FEEDS) {
    const list = question.weather[feed].data;
    for (const encounter of list ? encountersOf(leg.course, list) : []) {
      const check = encounterCheck(encounter, leg, plan);
      if (!check) continue;
      const known = identities.indexOf(encounter.identity);
      if (known < 0) {
        identities.push(encounter.identity);
        checks.push(check);
      } else if (SEVERITY[check.status] > SEVERITY[checks[known]!.status]) checks[known] = check;
    }
  }

  const doubts = doubtsAbout(plan, leg);
  if (doubts.length > 0) {
    checks.push({
      item: "advisory",
      status: "unknown",
      text: () => doubts[0]!,
      receipt: () => ({
        source: "Advisories",
        note: `${doubts.join(". ")}. What is not known is never counted as clear.`,
      }),
    });
  }
  if (!staysInLower48(leg)) {
    const gap = {
      item: "advisory",
      subject: "advisories",
      name: "AIRMETs",
      problem: "are not covered outside the lower 48 states",
    } as const;
    checks.push(confirmable(gap, confirmationFor(question, "advisories", leg.from.ident, leg.to.ident)));
  }
  if (checks.length > 0) return checks;
  return [
    {
      item: "advisory",
      status: "pass",
      text: () => `No SIGMET, G-AIRMET or CWA applies up to ${numberText(leg.cruiseAltFt)} ft`,
      receipt: () => ({
        source: "Advisories",
        reportedAt: question.weather.sigmets.fetchedAt ?? undefined,
        note: "Each was held against the flight by position, height and time.",
      }),
    },
  ];
}
