import * as v from "valibot";
import { AVIATION_KINDS, type AdvisoryKind, type AdvisoryList } from "@/engine/core/advisories";
import type { Atis, ChartChoice, ChartImage, NavPoint } from "@/engine/core/aviation";
import { cellOf, type CellId } from "@/engine/core/cells";
import type { Located, Metar, Notam, Pirep, Taf } from "@/engine/core/reports";
import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import { keepAreaParts, type AreaWeather } from "@/engine/weather/area";
import { keepQuietStations } from "@/engine/weather/staleness";
import { advisoryList } from "@/schemas/replies/advisories";
import { areaWeather } from "@/schemas/replies/area";
import { atis, chartImage, navPoint } from "@/schemas/replies/aviation";
import { metar, notam, pirep, taf } from "@/schemas/replies/reports";
import { apiUrl } from "./connection";
import type { FeedQuery } from "./request";

/** Sorted, so that the same places share one cached copy and their order gives no route away. */
function listed(ids: readonly string[]): string {
  return [...new Set(ids.map((id) => encodeURIComponent(id.trim().toUpperCase())))].sort().join();
}

/** By `Airport.stationId`. A station that has never reported is left out of the answer. */
export function getMetar(ids: readonly string[]): FeedQuery<Located<Metar>[]> {
  return {
    path: `/metar?ids=${listed(ids)}`,
    schema: v.array(metar),
    refreshMs: MINUTE_MS,
    keepParts: keepQuietStations,
  };
}

/** A station has two, oldest first, while its newest issue has yet to start. */
export function getTaf(ids: readonly string[]): FeedQuery<Located<Taf>[]> {
  return { path: `/taf?ids=${listed(ids)}`, schema: v.array(taf), refreshMs: 5 * MINUTE_MS };
}

/** Only the position's cell is sent, so the answer also holds reports beyond the radius. */
export function getPireps(lat: number, lon: number, radiusNm: number): FeedQuery<Pirep[]> {
  return {
    path: `/pireps?cell=${cellOf({ lat, lon })}&radiusNm=${Math.ceil(radiusNm)}`,
    schema: v.array(pirep),
    refreshMs: 2 * MINUTE_MS,
  };
}

export function getAdvisories(kind: AdvisoryKind): FeedQuery<AdvisoryList> {
  return {
    path: `${AVIATION_KINDS.includes(kind) ? "" : "/storms"}/advisories?kind=${kind}`,
    schema: advisoryList,
    refreshMs: (kind === "warning" ? 1 : 2) * MINUTE_MS,
  };
}

/** By `Airport.ident`: closures first, with duplicates merged. */
export function getNotams(icao: string): FeedQuery<Notam[]> {
  return { path: `/notams?id=${listed([icao])}`, schema: v.array(notam), refreshMs: 5 * MINUTE_MS };
}

/** Fails as "not-covered" for an airport without D-ATIS. */
export function getDatis(icao: string): FeedQuery<Atis[]> {
  return { path: `/datis?id=${listed([icao])}`, schema: v.array(atis), refreshMs: MINUTE_MS };
}

export function getArea(cells: readonly CellId[]): FeedQuery<AreaWeather> {
  return {
    path: `/area?cells=${listed(cells)}`,
    schema: areaWeather,
    refreshMs: MINUTE_MS,
    keepParts: keepAreaParts,
    partsOf: Object.values,
  };
}

/** Every navaid and fix with one of these ids. An id that is left out of the answer does not exist. */
export function getNavPoints(idents: readonly string[]): FeedQuery<NavPoint[]> {
  return { path: `/navpoints?ids=${listed(idents)}`, schema: v.array(navPoint), refreshMs: DAY_MS };
}

const chartPath = ({ product, region, hour }: ChartChoice): string => `/charts/${product}/${region}/${hour}`;

/** Whether the picture is there, and how old it is. Show it from `graphicalForecastUrl`. */
export function getGraphicalForecast(choice: ChartChoice): FeedQuery<ChartImage> {
  return { path: chartPath(choice), schema: chartImage, refreshMs: 10 * MINUTE_MS };
}

export function graphicalForecastUrl(choice: ChartChoice, image: ChartImage): string {
  return apiUrl(`${chartPath(choice)}/image.png?version=${image.version}`);
}
