import { wrap360 } from "@/engine/core/angles";
import type { FlightRules } from "@/engine/core/trips";
import { directionText, durationText, numberText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { OXYGEN_TIMED_ABOVE_FT } from "@/engine/decision/plan/planTrip";
import type { Plan, PlannedLeg } from "@/engine/decision/plan/types";

export const CLASS_A_FT = 18_000;
export const CRUISING_RULE_ABOVE_FT = 3000;
const OXYGEN_ALWAYS_ABOVE_FT = 14_000;
const OXYGEN_AFTER_MIN = 30;

export function magneticCourseDeg({ question }: Plan, { course }: PlannedLeg): number {
  return wrap360(course.trueCourseDeg - course.variationDeg(question.nowMs));
}

/** What a cruising altitude leaves over when divided by 2,000 ft (14 CFR 91.159 and 91.179). */
export function cruisingRemainderFt(magneticDeg: number, rules: FlightRules): number {
  return (magneticDeg < 180 ? 1000 : 0) + (rules === "VFR" ? 500 : 0);
}

/** By the regulations alone; cloud at cruise is judged with the stations along the leg. */
export function altitudeCheck(plan: Plan, leg: PlannedLeg): Check {
  const { cruiseAltFt, rules } = leg;
  const check = (
    status: Check["status"],
    source: string,
    words: () => string,
    note: string,
    limit?: number,
  ): Check => ({
    item: "altitude",
    status,
    byHeight: true,
    value: cruiseAltFt,
    limit,
    unit: "ft",
    text: () => `${numberText(cruiseAltFt)} ft ${words()}`,
    receipt: () => ({ source, note }),
  });

  if (rules === "VFR" && cruiseAltFt >= CLASS_A_FT) {
    const note = "Class A airspace begins at 18,000 ft.";
    return check("fail", "14 CFR 91.135", () => "cannot be flown under VFR", note, CLASS_A_FT);
  }
  const always = cruiseAltFt > OXYGEN_ALWAYS_ABOVE_FT;
  const tooLong = cruiseAltFt > OXYGEN_TIMED_ABOVE_FT && leg.highMin > OXYGEN_AFTER_MIN;
  if ((always || tooLong) && !plan.question.trip.oxygenCarried) {
    return check(
      "fail",
      "14 CFR 91.211",
      () =>
        `${always ? "" : `for ${durationText(Math.ceil(leg.highMin))} `}needs oxygen, and none is carried`,
      "The crew needs oxygen after 30 minutes above 12,500 ft, and at all times above 14,000 ft.",
      always ? OXYGEN_ALWAYS_ABOVE_FT : OXYGEN_TIMED_ABOVE_FT,
    );
  }
  const note =
    "Over 3,000 ft above the surface, VFR cruise is at odd thousands plus 500 ft on a magnetic course of 0° to 179°, and at even thousands plus 500 ft otherwise.";
  if (
    rules === "VFR" &&
    leg.course.lengthNm > 0 &&
    cruiseAltFt > leg.higherAirportFt + CRUISING_RULE_ABOVE_FT
  ) {
    const courseDeg = magneticCourseDeg(plan, leg);
    const overFt = (cruiseAltFt + 2000 - cruisingRemainderFt(courseDeg, rules)) % 2000;
    if (overFt !== 0) {
      const words = (): string =>
        `is not a VFR cruising altitude for a magnetic course of ${directionText(Math.floor(courseDeg))}: fly ${numberText(cruiseAltFt - overFt)} or ${numberText(cruiseAltFt - overFt + 2000)}`;
      return check("caution", "14 CFR 91.159", words, note);
    }
  }
  return rules === "VFR"
    ? check("pass", "14 CFR 91.159 and 91.211", () => "meets the cruising altitude and oxygen rules", note)
    : check("pass", "14 CFR 91.211", () => "meets the oxygen rule", "Minimum IFR altitudes are not checked.");
}
