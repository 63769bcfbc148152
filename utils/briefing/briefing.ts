import type { Leg } from "@/engine/core/assessment";
import { zuluText } from "@/engine/core/wording";
import { SAMPLE_LABEL } from "@/utils/feedText";
import { dayText, localAndZuluText } from "@/utils/localTime";
import { isOutlook, tripTitle } from "@/utils/trips/tripText";
import { aircraft, notams, pilot, verdict } from "./planSections";
import { section, type Briefed, type BriefingSection } from "./section";
import {
  adverseConditions,
  belowMinimums,
  currentConditions,
  destinationForecast,
  enrouteForecast,
  windsAloft,
} from "./weatherSections";

export const BRIEFING_LABEL = "This briefing is supplementary, not an official briefing.";

export type BriefingKind = "route" | "full";

export interface Briefing {
  title: string;
  madeAtMs: number;
  /** The labels and times that go wherever the briefing goes. */
  heading: string[];
  sections: BriefingSection[];
  legs: Leg[];
}

const notHeld = (title: string) => (): BriefingSection =>
  section(title, [], ["The app has no source for this. Ask Flight Service."]);

/** In the order of a standard briefing (AIM 7-1-5). */
const WEATHER_SECTIONS = [
  adverseConditions,
  belowMinimums,
  notHeld("Synopsis"),
  currentConditions,
  enrouteForecast,
  destinationForecast,
  windsAloft,
];

const SECTIONS: Record<BriefingKind, ((briefed: Briefed) => BriefingSection)[]> = {
  route: WEATHER_SECTIONS,
  full: [
    ...WEATHER_SECTIONS,
    notams,
    notHeld("ATC Delays"),
    notHeld("Special Use Airspace"),
    pilot,
    aircraft,
    verdict,
  ],
};

export function makeBriefing(
  briefed: Briefed,
  { kind, sample }: { kind: BriefingKind; sample: boolean },
): Briefing {
  const { trip, nowMs } = briefed.question;
  const departureMs = Date.parse(trip.departureTime);
  const timeZone = briefed.assessment.movements[0]?.timeZone ?? "UTC";
  return {
    title: `${kind === "full" ? "Full" : "Route"} Briefing: ${tripTitle(trip)}`,
    madeAtMs: nowMs,
    heading: [
      ...(sample ? [`${SAMPLE_LABEL}.`] : []),
      BRIEFING_LABEL,
      `${trip.rules}, leaving ${localAndZuluText(departureMs, timeZone, nowMs)}. Made ${dayText(nowMs, "UTC")}, ${zuluText(nowMs)}.`,
      ...(isOutlook(briefed.question) ? ["An outlook only: brief again within 6 hours of leaving."] : []),
    ],
    sections: SECTIONS[kind].map((fill) => fill(briefed)),
    legs: briefed.assessment.legs,
  };
}

export function sectionTitle({ title, lines, gaps }: BriefingSection): string {
  return gaps.length === 0 ? title : `${title}: ${lines.length === 0 ? "Not Filled" : "Incomplete"}`;
}
