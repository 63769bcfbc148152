import type { Airport, AirportIndex } from "@/engine/core/airports";
import { RADIANS_PER_DEGREE } from "@/engine/core/angles";
import { distanceNm, type Position } from "@/engine/core/geometry";
import { COARSE_PER_DEG, unpackRow, type AirportPack } from "./airportPack";
import { bisect, lineAt, seekLine } from "./sortedText";

type Nearby = ReturnType<AirportIndex["near"]>;

const FULL_CIRCLE = 360 * COARSE_PER_DEG;

/** By where the row starts. Shared between indexes, so that an airport is always the same object. */
const unpacked = new WeakMap<AirportPack, Map<number, Airport>>();

function airportAt(pack: AirportPack, start: number): Airport {
  let airports = unpacked.get(pack);
  if (!airports) unpacked.set(pack, (airports = new Map()));
  let airport = airports.get(start);
  if (!airport) airports.set(start, (airport = unpackRow(lineAt(pack.rows, start))));
  return airport;
}

function startOfLine(text: string, ident: string): number | null {
  const key = `${ident}|`;
  const start = seekLine(text, key);
  return text.startsWith(key, start) ? start : null;
}

function findIn(pack: AirportPack, ident: string): Airport | null {
  const start = startOfLine(pack.rows, ident);
  if (start !== null) return airportAt(pack, start);
  const alias = startOfLine(pack.aliases, ident);
  if (alias !== null) return findIn(pack, lineAt(pack.aliases, alias).slice(ident.length + 1));
  // Pilots and weather reports put a K before an FAA id.
  const bare = ident.length === 4 && ident[0] === "K" ? findIn(pack, ident.slice(1)) : null;
  return bare?.stationId === ident ? bare : null;
}

function nearIn(pack: AirportPack, point: Position, radiusNm: number): Nearby {
  const { lats, lons, starts } = pack.landable;
  const spanDeg = radiusNm / 60;
  const polewardDeg = Math.min(90, Math.abs(point.lat) + spanDeg);
  const lonSpan = (spanDeg * COARSE_PER_DEG) / Math.cos(polewardDeg * RADIANS_PER_DEGREE) + 1;
  const south = (point.lat - spanDeg) * COARSE_PER_DEG - 1;
  const north = (point.lat + spanDeg) * COARSE_PER_DEG + 1;
  const lon = point.lon * COARSE_PER_DEG;
  const found: Nearby = [];
  for (let at = bisect(lats.length, (each) => lats[each]! < south); lats[at]! <= north; at++) {
    const apart = Math.abs(lons[at]! - lon);
    if (apart > lonSpan && FULL_CIRCLE - apart > lonSpan) continue;
    const airport = airportAt(pack, starts[at]!);
    const awayNm = distanceNm(point, airport);
    if (awayNm <= radiusNm) found.push({ airport, distanceNm: awayNm });
  }
  return found;
}

export function createAirportIndex(...packs: AirportPack[]): AirportIndex {
  const byIdent = new Map<string, Airport>();
  return {
    find(typed) {
      const known = byIdent.get(typed);
      if (known) return known;
      const ident = typed.trim().toUpperCase();
      if (!/^[A-Z0-9-]+$/.test(ident)) return null;
      for (const pack of packs) {
        const airport = findIn(pack, ident);
        if (!airport) continue;
        byIdent.set(ident, airport);
        return airport;
      }
      return null;
    },
    near: (point, radiusNm) =>
      packs.flatMap((pack) => nearIn(pack, point, radiusNm)).sort((a, b) => a.distanceNm - b.distanceNm),
  };
}
