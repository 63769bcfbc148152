import type { Airport } from "@/engine/core/airports";
import { distanceNm, type Position } from "@/engine/core/geometry";
import type { Located, Metar, Taf } from "@/engine/core/reports";
import { oncePerPair } from "@/engine/decision/memo";
import { toVector, type Vector } from "@/engine/decision/route/course";

/** A place whose weather is asked about: a reporting station, or a stop that may have none. */
export interface Site extends Position {
  stationId: string;
  elevationFt: number | null;
  metar: Metar | null;
  /** NaN without a METAR, or when its time cannot be read. */
  observedMs: number;
  tafs: Taf[];
}

export interface Station extends Site {
  vector: Vector;
}

export interface Neighbour {
  station: Station;
  distanceNm: number;
  /** The station's height above the site; null when either is not known. */
  heightFt: number | null;
}

export interface StationIndex {
  all: Station[];
  forecasting: Station[];
  byId: Map<string, Station>;
}

/** No report is borrowed from further away. */
export const BORROW_NM = 30;
const TAF_HEIGHT_FT = 1000;

export const indexStations = oncePerPair(
  (metars: readonly Located<Metar>[], tafs: readonly Located<Taf>[]): StationIndex => {
    const byId = new Map<string, Station>();
    function stationOf({ stationId, lat, lon, elevationFt }: Located<Metar | Taf>): Station {
      let station = byId.get(stationId);
      if (!station) {
        const vector = toVector(lat, lon);
        station = { stationId, lat, lon, elevationFt, metar: null, observedMs: NaN, tafs: [], vector };
        byId.set(stationId, station);
      }
      return station;
    }
    for (const metar of metars) {
      const station = stationOf(metar);
      const observedMs = Date.parse(metar.observedAt ?? "");
      if (observedMs > station.observedMs || Number.isNaN(station.observedMs)) {
        station.metar = metar;
        station.observedMs = observedMs;
      }
    }
    for (const taf of tafs) stationOf(taf).tafs.push(taf);
    const all = [...byId.values()];
    return { all, forecasting: all.filter((station) => station.tafs.length > 0), byId };
  },
);

/** An airport with its own reports, or a bare position. */
export const siteOf = oncePerPair((index: StationIndex, place: Airport | Position): Site => {
  const airport = "stationId" in place ? place : null;
  const own = airport && (index.byId.get(airport.stationId) ?? index.byId.get(airport.ident));
  return {
    stationId: own?.stationId ?? airport?.stationId ?? "",
    lat: place.lat,
    lon: place.lon,
    elevationFt: airport?.elevationFt ?? own?.elevationFt ?? null,
    metar: own?.metar ?? null,
    observedMs: own?.observedMs ?? NaN,
    tafs: own?.tafs ?? [],
  };
});

/** Nearest first, without the site's own station. */
export function neighboursAmong(stations: readonly Station[], site: Site, withinNm: number): Neighbour[] {
  const neighbours: Neighbour[] = [];
  const { x, y, z } = toVector(site.lat, site.lon);
  const leastCosine = Math.cos(((withinNm + 1) / 60 / 180) * Math.PI);
  for (let at = 0; at < stations.length; at++) {
    const station = stations[at]!;
    const { vector } = station;
    if (vector.x * x + vector.y * y + vector.z * z < leastCosine || station.stationId === site.stationId)
      continue;
    const awayNm = distanceNm(site, station);
    const heightFt =
      station.elevationFt === null || site.elevationFt === null
        ? null
        : station.elevationFt - site.elevationFt;
    if (awayNm <= withinNm) neighbours.push({ station, distanceNm: awayNm, heightFt });
  }
  return neighbours.sort((a, b) => a.distanceNm - b.distanceNm);
}

export const isWithinHeight = ({ heightFt }: Neighbour, mostFt: number): boolean =>
  heightFt !== null && Math.abs(heightFt) <= mostFt;

export const neighboursOf = oncePerPair((index: StationIndex, site: Site) =>
  neighboursAmong(index.all, site, BORROW_NM),
);

export const tafLendersOf = oncePerPair((index: StationIndex, site: Site) =>
  neighboursAmong(index.forecasting, site, BORROW_NM).filter((each) => isWithinHeight(each, TAF_HEIGHT_FT)),
);
