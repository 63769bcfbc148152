import * as v from "valibot";
import { CHART_HOURS, CHART_PRODUCTS, CHART_REGIONS } from "@/engine/core/aviation";
import { cellCorner, cellOf } from "@/engine/core/cells";
import { MAX_WAYPOINTS } from "@/engine/core/trips";
import { MAX_CELLS, MAX_IDS, MAX_PIREP_RADIUS_NM } from "./limits";

const ID = /^[A-Z0-9][A-Z0-9-]{1,11}$/;

function isCell(text: string): boolean {
  const corner = cellCorner(text);
  return corner.lat >= -90 && corner.lat <= 90 && Number.isFinite(corner.lon) && cellOf(corner) === text;
}

/** In any case and order, with commas or spaces between. */
function listOf(
  name: string,
  most: number,
  isValid: (item: string) => boolean,
  example: string,
): v.GenericSchema<unknown, string[]> {
  const usage = `Give "${name}" as a list such as ${example}.`;
  return v.pipe(
    v.string(usage),
    v.transform((text) =>
      [
        ...new Set(
          text
            .toUpperCase()
            .split(/[,\s]+/)
            .filter(Boolean),
        ),
      ].sort(),
    ),
    v.maxLength(most, `"${name}" takes at most ${most}.`),
    v.check((items) => items.length > 0 && items.every(isValid), usage),
  );
}

export const stationIds = listOf("ids", MAX_IDS, (id) => ID.test(id), "KAMW,KIOW");
export const pointIds = listOf("ids", MAX_WAYPOINTS, (id) => ID.test(id), "DSM,GUMBO");
export const cells = listOf("cells", MAX_CELLS, isCell, "40_-94,42_-94");

const AIRPORT_USAGE = 'Give "id" as one airport, such as KAMW.';
export const airportId = v.pipe(
  v.string(AIRPORT_USAGE),
  v.trim(),
  v.toUpperCase(),
  v.regex(ID, AIRPORT_USAGE),
);

const CELL_USAGE = 'Give "cell" as one cell, such as 40_-94.';
export const cell = v.pipe(v.string(CELL_USAGE), v.check(isCell, CELL_USAGE));

const RADIUS_USAGE = `Give "radiusNm" as a whole number up to ${MAX_PIREP_RADIUS_NM}.`;
export const radiusNm = v.pipe(
  v.string(RADIUS_USAGE),
  v.digits(RADIUS_USAGE),
  v.transform(Number),
  v.maxValue(MAX_PIREP_RADIUS_NM, RADIUS_USAGE),
);

export const advisoryKind = v.picklist(["AIRMET", "SIGMET", "CWA"], 'Give "kind" as AIRMET, SIGMET or CWA.');

export const chartChoice = v.object({
  product: v.picklist(CHART_PRODUCTS, `The product is one of ${CHART_PRODUCTS.join(", ")}.`),
  region: v.picklist(CHART_REGIONS, `The region is one of ${CHART_REGIONS.join(", ")}.`),
  hour: v.pipe(
    v.string(),
    v.transform(Number),
    v.picklist(CHART_HOURS, `The hour is one of ${CHART_HOURS.join(", ")}.`),
  ),
});
