import type { AdvisoryList, Tfr } from "@/engine/core/advisories";
import { cellsAround, type CellId } from "@/engine/core/cells";
import { keepLastGood, type Feed } from "@/engine/core/feed";
import type { Position } from "@/engine/core/geometry";
import type { Pirep, StationReport } from "@/engine/core/reports";
import { type GuidancePack } from "./guidance";
import { type WindGrid } from "./windGrid";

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
