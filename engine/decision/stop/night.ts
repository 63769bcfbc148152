import type { Movement, Receipt } from "@/engine/core/assessment";
import type { Position } from "@/engine/core/geometry";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { durationText, zuluText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { firstNightMs, isNight } from "@/engine/navigation/sun";
import type { FieldVisit } from "./judgeField";

const DUSK_MARGIN_MIN = 30;
const RECENT_MS = 6 * HOUR_MS;

export const nightReceipt = (): Receipt => ({
  source: "14 CFR 1.1",
  note: "Night runs from the end of evening civil twilight to the start of morning civil twilight, while the sun is over 6° below the horizon.",
});

function sinceText(place: Position, timeMs: number): string {
  if (isNight(place, timeMs - RECENT_MS)) return "";
  return `, which begins at ${zuluText(firstNightMs(place, timeMs - RECENT_MS, timeMs) ?? timeMs)}`;
}

export function nightCheck(
  { kind, waypoint, timeMs, night }: FieldVisit & Pick<Movement, "kind">,
  nightAllowed: boolean,
): Check {
  const name = kind === "takeoff" ? "Takeoff" : "Landing";
  if (night) {
    return {
      item: "night",
      status: nightAllowed ? "pass" : "fail",
      text: () =>
        `${name} at night${sinceText(waypoint, timeMs)}; your minimums ${nightAllowed ? "allow it" : "are for day only"}`,
      receipt: nightReceipt,
    };
  }
  const duskMs = nightAllowed ? null : firstNightMs(waypoint, timeMs, timeMs + DUSK_MARGIN_MIN * MINUTE_MS);
  if (duskMs === null)
    return { item: "night", status: "pass", text: () => `${name} by day`, receipt: nightReceipt };
  const leftMin = (duskMs - timeMs) / MINUTE_MS;
  return {
    item: "night",
    status: "caution",
    value: leftMin,
    limit: DUSK_MARGIN_MIN,
    unit: "min",
    text: () => `${name} only ${durationText(leftMin)} before night begins at ${zuluText(duskMs)}`,
    receipt: nightReceipt,
  };
}
