import type { Advisory, AdvisoryList, Tfr } from "@/engine/core/advisories";
import { CELL_DEG, cellCorner, cellOf, type CellId } from "@/engine/core/cells";
import { failedFeed, mapFeed } from "@/engine/core/feed";
import { distanceNm, type Position } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import type { Pirep } from "@/engine/core/reports";
import type { AreaWeather } from "@/engine/weather/area";
import { loadAirports } from "@/server/airports";
import type { ModelFeeds } from "@/server/feeds/models/feeds";
import { listFor, US_REGIONS, type HeldAdvisories } from "./advisories/heldAdvisories";
import type { AviationFeeds } from "./feeds";
import { reportsIn } from "./reports/stations";
import { tafReport } from "./reports/tafs";

/** No corner of a cell is further than this from its centre. */
const CELL_RADIUS_NM = CELL_DEG * 43;
/** A notice runs to many pages, nearly all of them about who is exempt. */
const TFR_TEXT_CHARS = 1_200;

function cellCenter(cell: CellId): Position {
  const { lat, lon } = cellCorner(cell);
  return { lat: lat + CELL_DEG / 2, lon: lon + CELL_DEG / 2 };
}

const airportIdsByCell = new Map<CellId, string[]>();

/** An airport has guidance even while its own station is silent. */
function airportStationIds(cell: CellId): string[] {
  if (!airportIdsByCell.has(cell)) {
    const near = loadAirports().near(cellCenter(cell), CELL_RADIUS_NM);
    airportIdsByCell.set(
      cell,
      near.flatMap(({ airport }) => (cellOf(airport) === cell ? airport.stationId : [])),
    );
  }
  return airportIdsByCell.get(cell)!;
}

function touches({ polygon }: Advisory | Tfr, centers: Position[]): boolean {
  const lats = polygon.map(([, lat]) => lat);
  const south = Math.min(...lats) - CELL_DEG;
  const north = Math.max(...lats) + CELL_DEG;
  return centers.some(
    (center) =>
      center.lat >= south && center.lat <= north && distanceToRingNm(center, polygon) <= CELL_RADIUS_NM,
  );
}

function abridged(tfr: Tfr): Tfr {
  return tfr.text.length > TFR_TEXT_CHARS ? { ...tfr, text: `${tfr.text.slice(0, TFR_TEXT_CHARS)}…` } : tfr;
}

/** Those within `radiusNm` of any point of the cell. */
export function pirepsNear(pireps: Pirep[], cell: CellId, radiusNm: number): Pirep[] {
  const center = cellCenter(cell);
  return pireps.filter((pirep) => distanceNm(center, pirep) <= radiusNm + CELL_RADIUS_NM);
}

/** Each part has its own state, and all are waited for side by side. */
export async function gatherArea(
  aviation: AviationFeeds,
  models: ModelFeeds,
  cells: readonly CellId[],
): Promise<AreaWeather> {
  const [metars, tafs, pireps, sigmets, airmets, cwas, tfrs, winds, guidanceState] = await Promise.all([
    aviation.metars(),
    aviation.tafs(),
    aviation.pireps(),
    aviation.sigmets(),
    aviation.airmets(),
    aviation.cwas(),
    aviation.tfrs(),
    models.winds(cells),
    // Starts the download now; which stations are wanted is known only afterwards.
    models.guidance([]),
  ]);
  const observed = mapFeed(metars, ({ byCell }) => reportsIn(byCell, cells));
  const forecast = mapFeed(tafs, ({ byCell }) => reportsIn(byCell, cells).map(tafReport));
  const reportingIds = [...(observed.data ?? []), ...(forecast.data ?? [])].map(({ stationId }) => stationId);
  const stationIds = [...new Set([...reportingIds, ...cells.flatMap(airportStationIds)])];

  const centers = cells.map(cellCenter);
  const regions = [...US_REGIONS, ...reportingIds.map((id) => id[0]!)];
  const hazardsHere = (held: HeldAdvisories): AdvisoryList => ({
    ...listFor(held, regions),
    advisories: held.advisories.filter(
      (advisory) => advisory.hazard !== "freezing-level" && touches(advisory, centers),
    ),
  });

  return {
    metars: observed,
    tafs: forecast,
    pireps: mapFeed(pireps, (all) => all.filter((pirep) => cells.includes(cellOf(pirep)))),
    sigmets: mapFeed(sigmets, hazardsHere),
    airmets: mapFeed(airmets, hazardsHere),
    cwas: mapFeed(cwas, hazardsHere),
    tfrs: mapFeed(tfrs, (all) =>
      all.filter((tfr) => tfr.polygon.length === 0 || touches(tfr, centers)).map(abridged),
    ),
    winds,
    guidance: guidanceState.failure === "timeout" ? failedFeed("timeout") : await models.guidance(stationIds),
  };
}
