import { magvar } from "magvar";
import type { Runway, RunwayEnd } from "@/engine/core/airports";
import { wrap180, wrap360 } from "@/engine/core/angles";
import { distanceNm, trueCourseDeg, type Position } from "@/engine/core/geometry";

/** Further than this from the runway's number, a figure is a mistake in the data, such as swapped ends. */
const PLAUSIBLE_DEG = 35;
const SHORTEST_BASELINE_NM = 0.03;
const FARTHEST_END_NM = 10;

export interface ListedEnd {
  id: string;
  position: Position | null;
  trueHeadingDeg: number | null;
}

function headingFromNumber(id: string, field: Position): number | null {
  const numbered = /^(\d\d?)[A-Z]?$/.exec(id);
  const tens = Number(numbered?.[1]);
  if (!(tens >= 1 && tens <= 36)) return null;
  return tens * 10 + (id.endsWith("T") ? 0 : magvar(field.lat, field.lon));
}

function resolveEnd(end: ListedEnd, opposite: ListedEnd | undefined, field: Position): RunwayEnd {
  const numberedDeg = headingFromNumber(end.id, field);
  const surveyedDeg =
    end.position && opposite?.position && distanceNm(end.position, opposite.position) > SHORTEST_BASELINE_NM
      ? trueCourseDeg(end.position, opposite.position)
      : null;
  const reciprocalDeg = typeof opposite?.trueHeadingDeg === "number" ? opposite.trueHeadingDeg + 180 : null;
  const knownDeg = [surveyedDeg, end.trueHeadingDeg, reciprocalDeg].find(
    (headingDeg) =>
      headingDeg !== null &&
      (numberedDeg === null || Math.abs(wrap180(headingDeg - numberedDeg)) <= PLAUSIBLE_DEG),
  );
  const headingDeg = knownDeg ?? numberedDeg;
  return {
    id: end.id,
    trueHeadingDeg: headingDeg === null ? null : wrap360(Math.round(headingDeg)),
    headingEstimated: knownDeg === undefined && numberedDeg !== null,
    position: surveyedDeg === null || surveyedDeg === knownDeg ? end.position : null,
  };
}

/** True headings from the ends' coordinates, else as published, else estimated from the runway's number. */
export function resolveEnds(listed: ListedEnd[], field: Position): RunwayEnd[] {
  const ends = listed.map((end) => ({
    ...end,
    id: end.id.toUpperCase().replace(/[^A-Z0-9-]/g, ""),
    position: end.position && distanceNm(end.position, field) < FARTHEST_END_NM ? end.position : null,
  }));
  return ends.map((end, index) => resolveEnd(end, ends[1 - index], field));
}

/** A strip that is partly turf or gravel is not paved. */
export function surfaceOf(listed: string | undefined): Runway["surface"] {
  const text = listed?.toUpperCase() ?? "";
  if (/^WAT/.test(text)) return "water";
  if (/TURF|DIRT|GR[AVSE]|GVL|SAND|SOD|CLAY|EARTH|SOIL|CORAL|CALICHE|ICE|SNO|UNPAVED|LAT|MUR/.test(text))
    return "unpaved";
  return /ASP|ASF|CON|PEM|BIT|PAVED|TAR|MAC/.test(text) ? "paved" : "unknown";
}

export const isHelipad = (endId: string): boolean => /^(H|B\d)/i.test(endId);

/** Helipads are kept only where there is nothing else, so that a heliport is not a field without data. */
export function withoutHelipads(runways: Runway[]): Runway[] {
  const strips = runways.filter(({ helipad }) => !helipad);
  return strips.length > 0 ? strips : runways;
}
