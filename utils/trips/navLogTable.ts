import type { Leg } from "@/engine/core/assessment";
import { DASH, directionText, numberText } from "@/engine/core/wording";
import { navLog } from "@/engine/decision/briefing/navLog";
import { legWindText } from "./tripText";
import { joinReadings } from "@/utils/unitText";

export const NAV_LOG_COLUMNS = [
  { code: "TC", name: "True course" },
  { code: "WCA", name: "Wind correction" },
  { code: "MH", name: "Magnetic heading" },
  { code: "NM", name: "Distance, NM" },
  { code: "GS", name: "Ground speed, kt" },
  { code: "Min", name: "Time en route, minutes" },
  { code: "Gal", name: "Fuel, gallons" },
];

export interface NavLogRow {
  title: string;
  detail: string;
  /** One for each of `NAV_LOG_COLUMNS`. */
  cells: string[];
}

function correctionText(correctionDeg: number | null): string {
  if (correctionDeg === null) return DASH;
  return `${Math.round(correctionDeg) > 0 ? "+" : ""}${numberText(correctionDeg)}°`;
}

/** The legs and then their total, for the screen, the shared text and the printout alike. */
export function navLogRows(exactLegs: readonly Leg[]): NavLogRow[] {
  const { legs, totals } = navLog(exactLegs);
  return [
    ...legs.map((leg) => ({
      title: `${leg.from}–${leg.to}`,
      detail: joinReadings(
        `${numberText(leg.cruiseAltFt)} ft`,
        legWindText(leg),
        leg.eteMin === null && "Cannot be flown in this wind",
      ),
      cells: [
        directionText(leg.trueCourseDeg),
        correctionText(leg.windCorrectionDeg),
        directionText(leg.magneticHeadingDeg),
        numberText(leg.distanceNm),
        numberText(leg.groundSpeedKt),
        numberText(leg.eteMin),
        numberText(leg.fuelGal, 1),
      ],
    })),
    {
      title: "Total",
      detail: "Without taxi, climb or reserve",
      cells: [
        "",
        "",
        "",
        numberText(totals.distanceNm),
        "",
        numberText(totals.eteMin),
        numberText(totals.fuelGal, 1),
      ],
    },
  ];
}
