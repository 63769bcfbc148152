import { RADIANS_PER_DEGREE as RAD, wrap180, wrap360 } from "@/engine/core/angles";
import type { Position } from "@/engine/core/geometry";
import { requireGrib, signedAt } from "./bits";

/** Twice the largest grid that we read. */
const MAX_POINTS = 4_000_000;
const LAT_LON = 0;
const LAMBERT = 30;
const ROWS_NORTHWARD = 64;
/** NCEP's sphere. */
const EARTH_RADIUS_M = 6_371_229;

type Locate = (position: Position) => { column: number; row: number };

/** A field's values run row by row. */
export interface GribGrid {
  columns: number;
  rows: number;
  /** The nearest point, which may lie off the grid. */
  nearest: Locate;
}

const degreesAt = (section: Buffer, offset: number): number => signedAt(section, offset, 4) / 1e6;

function rowDirection(scanFlags: number): number {
  requireGrib(scanFlags === 0 || scanFlags === ROWS_NORTHWARD, `scan order ${scanFlags}`);
  return scanFlags === ROWS_NORTHWARD ? 1 : -1;
}

function locateOnLatLon(section: Buffer): Locate {
  const firstLat = degreesAt(section, 46);
  const firstLon = degreesAt(section, 50);
  const lonStep = degreesAt(section, 63);
  const latStep = degreesAt(section, 67) * rowDirection(section.readUInt8(71));
  return ({ lat, lon }) => ({
    column: Math.floor(wrap360(lon - firstLon + lonStep / 2) / lonStep),
    row: Math.round((lat - firstLat) / latStep),
  });
}

/** A northern cone that touches the sphere at one parallel, as HRRR's and DAFS's does. */
function locateOnLambert(section: Buffer): Locate {
  requireGrib(section.length >= 73, "grid cut short");
  const parallel = degreesAt(section, 65);
  requireGrib(parallel > 0 && parallel === degreesAt(section, 69), "unknown Lambert cone");
  const meridian = degreesAt(section, 51);
  const eastStepM = section.readUInt32BE(55) / 1000;
  const northStepM = (section.readUInt32BE(59) / 1000) * rowDirection(section.readUInt8(64));
  const cone = Math.sin(parallel * RAD);
  const spread = (lat: number): number => Math.tan((45 + lat / 2) * RAD) ** cone;
  const apexM = (EARTH_RADIUS_M * Math.cos(parallel * RAD) * spread(parallel)) / cone;

  function project({ lat, lon }: Position): { eastM: number; northM: number } {
    const radiusM = apexM / spread(lat);
    const angle = cone * wrap180(lon - meridian) * RAD;
    return { eastM: radiusM * Math.sin(angle), northM: -radiusM * Math.cos(angle) };
  }

  const first = project({ lat: degreesAt(section, 38), lon: degreesAt(section, 42) });
  return (position) => {
    const { eastM, northM } = project(position);
    return {
      column: Math.round((eastM - first.eastM) / eastStepM),
      row: Math.round((northM - first.northM) / northStepM),
    };
  };
}

/** Section 3. */
export function readGrid(section: Buffer): GribGrid {
  const template = section.readUInt16BE(12);
  requireGrib(template === LAT_LON || template === LAMBERT, `grid 3.${template}`);
  const columns = section.readUInt32BE(30);
  const rows = section.readUInt32BE(34);
  const pointCount = section.readUInt32BE(6);
  requireGrib(pointCount === columns * rows && pointCount <= MAX_POINTS, "bad grid size");
  return { columns, rows, nearest: (template === LAT_LON ? locateOnLatLon : locateOnLambert)(section) };
}

/** Where the point nearest to `position` is among a field's values, or -1 off the grid. */
export function pointIndex({ columns, rows, nearest }: GribGrid, position: Position): number {
  const { column, row } = nearest(position);
  return column >= 0 && column < columns && row >= 0 && row < rows ? row * columns + column : -1;
}
