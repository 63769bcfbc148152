import type { Assessment, Finding, Leg, Receipt, TripQuestion } from "@/engine/core/assessment";
import { HOUR_MS } from "@/engine/core/time";
import type { Route } from "@/engine/core/trips";
import { ageText, countText, durationText, numberText, zuluText } from "@/engine/core/wording";
import { navLog } from "@/engine/decision/briefing/navLog";
import { windText } from "@/utils/weather/reportText";
import { joinReadings } from "@/utils/unitText";

/** "KAMW–KIOW–KALO", or "KAMW local". */
export function tripTitle({ waypoints }: Pick<Route, "waypoints">): string {
  const idents = waypoints.map(({ ident }) => ident);
  if (idents.length === 1) return `${idents[0]} local`;
  return (idents.length > 6 ? [...idents.slice(0, 3), "…", ...idents.slice(-2)] : idents).join("–");
}

/** Where in the day a finding belongs, and the zone that its time is told in. */
export function placeOfFinding(
  finding: Finding,
  { movements }: Assessment,
): { place: string; timeZone: string } {
  const own = movements.find(({ findings }) => findings.includes(finding));
  const lastBefore = own ?? movements.findLast(({ time }) => time <= finding.time) ?? movements[0];
  const place = own ? `${own.at} ${own.kind}` : finding.at.replace("-", "–");
  return { place, timeZone: lastBefore?.timeZone ?? "UTC" };
}

export function sourceText(
  { source, stationId, distanceNm, heightDifferenceFt, reportedAt }: Receipt,
  nowMs: number,
): string {
  const reportedMs = reportedAt ? Date.parse(reportedAt) : null;
  return joinReadings(
    stationId ? `${source}, ${stationId}` : source,
    distanceNm ? `${numberText(distanceNm)} NM away` : null,
    heightDifferenceFt
      ? `${numberText(Math.abs(heightDifferenceFt))} ft ${heightDifferenceFt > 0 ? "higher" : "lower"}`
      : null,
    reportedMs === null ? null : `${zuluText(reportedMs)}, ${ageText(reportedMs, nowMs)}`,
  );
}

/** The value beside its limit, with enough digits that a near miss shows. */
export function measureText({ value, limit, unit }: Finding): string {
  const figure = (amount: number): string =>
    `${numberText(amount, 2).replace(/\.?0+$/, "")} ${unit ?? ""}`.trim();
  return joinReadings(
    value !== null && Number.isFinite(value) && `Found ${figure(value)}`,
    limit !== null && `Limit ${figure(limit)}`,
  );
}

/** From 6 hours ahead, a briefing is an outlook (AIM 7-1-5). */
export function isOutlook({ trip, nowMs }: TripQuestion): boolean {
  return Date.parse(trip.departureTime) - nowMs >= 6 * HOUR_MS;
}

export function legWindText({ windDirDeg, windKt, windSource }: Leg): string {
  if (windSource === "none") return "No wind aloft known: timed in still air";
  return `Wind ${windText({ windDirDeg, windKt, gustKt: null }).toLowerCase()}, ${windSource === "pilot" ? "typed by you" : "GFS model"}`;
}

export function totalsText({ legs }: Assessment): string {
  const { distanceNm, eteMin, fuelGal } = navLog(legs).totals;
  if (legs.length === 0) return "Local flight";
  return joinReadings(
    countText(legs.length, "leg"),
    `${numberText(distanceNm)} NM`,
    eteMin !== null && `${durationText(eteMin)} flying`,
    fuelGal !== null && `${numberText(fuelGal, 1)} gal`,
  );
}
