import type { AdvisoryList, Tfr } from "@/engine/core/advisories";
import type { TripWeather } from "@/engine/core/assessment";
import { cellsAround, type CellId } from "@/engine/core/cells";
import { keepLastGood, mapFeed, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { Pirep, StationReport } from "@/engine/core/reports";
import { toGuidanceSet, type GuidancePack } from "./guidance";
import { locateMetar, locateTaf } from "./stationReports";
import { toWindField, type WindGrid } from "./windGrid";

/** A point further than this from any report has unknown weather, so nothing beyond it is judged. */
const TRIP_MARGIN_NM = 50;

interface AreaData {
  metars: StationReport[];
  tafs: StationReport[];
  pireps: Pirep[];
  sigmets: AdvisoryList;
  airmets: AdvisoryList;
  cwas: AdvisoryList;
  tfrs: Tfr[];
  winds: WindGrid;
  guidance: GuidancePack;
}

/** All that the backend holds for some cells, as it travels and is cached. */
export type AreaWeather = { [Part in keyof AreaData]: Feed<AreaData[Part]> };

export function tripCells(waypoints: readonly Position[]): CellId[] {
  return cellsAround(waypoints, TRIP_MARGIN_NM);
}

export function keepAreaParts(latest: AreaWeather, earlier: AreaWeather): AreaWeather {
  const parts = Object.keys(latest) as (keyof AreaWeather)[];
  return Object.fromEntries(
    parts.map((part) => [part, keepLastGood<unknown>(latest[part], earlier[part])]),
  ) as AreaWeather;
}

function decodeArea({ data, failure }: Feed<AreaWeather>): Omit<TripWeather, "notams"> {
  /** When the whole request failed, so did the renewal of each part. */
  function part<Part extends keyof AreaData>(name: Part): Feed<AreaData[Part]> {
    if (!data) return { data: null, fetchedAt: null, failure };
    const feed: Feed<AreaData[Part]> = data[name];
    return { ...feed, failure: feed.failure ?? failure };
  }

  return {
    metars: mapFeed(part("metars"), (reports) => reports.map((report) => locateMetar(report))),
    tafs: mapFeed(part("tafs"), (reports) => reports.map((report) => locateTaf(report))),
    pireps: part("pireps"),
    sigmets: part("sigmets"),
    airmets: part("airmets"),
    cwas: part("cwas"),
    tfrs: part("tfrs"),
    winds: mapFeed(part("winds"), toWindField),
    guidance: mapFeed(part("guidance"), toGuidanceSet),
  };
}

const decodedAreas = new WeakMap<Feed<AreaWeather>, Omit<TripWeather, "notams">>();

/** An area is decoded once, however often its NOTAMs change. */
export function toTripWeather(area: Feed<AreaWeather>, notams: TripWeather["notams"]): TripWeather {
  const decoded = decodedAreas.get(area) ?? decodeArea(area);
  decodedAreas.set(area, decoded);
  return { ...decoded, notams };
}
