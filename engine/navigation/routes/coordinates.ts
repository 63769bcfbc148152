import type { Position } from "@/engine/core/geometry";
import type { Waypoint } from "@/engine/core/trips";
import { twoDigits } from "@/engine/core/wording";

const DECIMAL = String.raw`\d{1,3}(?:\.\d{1,15})?`;
const POINTED = String.raw`\d{1,3}\.\d{1,15}`;
const ANGLE = String.raw`\d{1,7}(?:\.\d{1,15})?`;
const BETWEEN = String.raw` ?[/,]? ?`;
const END = "(?![A-Z0-9.]*[A-Z0-9])";

/** Each captures the latitude, then the longitude. */
const SPELLINGS = [
  `(-?${DECIMAL}) ?/ ?(-?${DECIMAL})`,
  `(-?${POINTED})(?: ?, ?| )(-?${POINTED})`,
  `(${ANGLE} ?[NS])${BETWEEN}(${ANGLE} ?[EW])`,
  // N42 and W92 are airports, so this order needs a slash, no gap, or more digits than an id has.
  `([NS]${ANGLE})/?([EW]${ANGLE})`,
  `([NS](?:\\d{1,6}\\.\\d{1,15}|\\d{4,6}))${BETWEEN}([EW]${ANGLE})`,
].map((spelling) => new RegExp(`^${spelling}${END}`));

/** "42.5N", "4230N" and "423000N" are the same latitude. NaN when the digits make no angle. */
function readAngle(text: string, degreeDigits: number): number {
  const sign = /[-SW]/.test(text) ? -1 : 1;
  const figure = text.replace(/[^\d.]/g, "");
  const wholeDigits = figure.split(".")[0]!.length;
  if (wholeDigits <= degreeDigits) return sign * Number(figure);
  const minutesAt = wholeDigits - (wholeDigits - degreeDigits > 2 ? 4 : 2);
  const hasSeconds = wholeDigits - minutesAt === 4;
  const minutes = Number(hasSeconds ? figure.slice(minutesAt, minutesAt + 2) : figure.slice(minutesAt));
  const seconds = hasSeconds ? Number(figure.slice(minutesAt + 2)) : 0;
  if (minutes >= 60 || seconds >= 60) return NaN;
  return sign * (Number(figure.slice(0, minutesAt)) + minutes / 60 + seconds / 3600);
}

export function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The coordinates that a text in capitals starts with, if any. They may be off the earth. */
export function leadingCoordinates(text: string): { written: string; position: Position } | null {
  for (const spelling of SPELLINGS) {
    const [written, lat, lon] = spelling.exec(text) ?? [];
    if (written) return { written, position: { lat: readAngle(lat!, 2), lon: readAngle(lon!, 3) } };
  }
  return null;
}

function angleText(angleDeg: number, degreeDigits: number, hemispheres: string): string {
  const minutes = Math.round(Math.abs(angleDeg) * 60);
  const degrees = String(Math.floor(minutes / 60)).padStart(degreeDigits, "0");
  return degrees + twoDigits(minutes % 60) + hemispheres[angleDeg < 0 ? 1 : 0];
}

/** Named as in an ICAO flight plan, "4230N09224W". It keeps its exact position. */
export function coordinatesWaypoint({ lat, lon }: Position): Waypoint {
  return { ident: angleText(lat, 2, "NS") + angleText(lon, 3, "EW"), kind: "coordinates", lat, lon };
}
