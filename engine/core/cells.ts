import { RADIANS_PER_DEGREE, wrap180 } from "./angles";
import { greatCirclePoints, type Position } from "./geometry";

/** The backend is asked about squares of this size, so that it is not told a position or a path. */
export const CELL_DEG = 2;

/** A square's south-west corner, as "40_-94". */
export type CellId = string;

const corner = (angleDeg: number): number => Math.floor(angleDeg / CELL_DEG) * CELL_DEG + 0;

export function cellOf({ lat, lon }: Position): CellId {
  return `${corner(lat)}_${corner(wrap180(lon))}`;
}

export function cellCorner(cell: CellId): Position {
  const [lat, lon] = cell.split("_");
  return { lat: Number(lat), lon: Number(lon) };
}

/** Every cell within `marginNm` of the path, sorted so that the order gives no direction away. */
export function cellsAround(path: readonly Position[], marginNm: number): CellId[] {
  const stepNm = 10;
  const latSpan = (marginNm + stepNm / 2) / 60;
  const cells = new Set<CellId>();
  for (const { lat, lon } of path.flatMap((to, index) =>
    greatCirclePoints(path[index - 1] ?? to, to, stepNm),
  )) {
    const lonSpan = Math.min(
      180,
      latSpan / Math.cos(Math.min(89, Math.abs(lat) + latSpan) * RADIANS_PER_DEGREE),
    );
    for (
      let south = corner(Math.max(-90, lat - latSpan));
      south <= Math.min(89, lat + latSpan);
      south += CELL_DEG
    ) {
      for (let west = corner(lon - lonSpan); west <= lon + lonSpan; west += CELL_DEG) {
        cells.add(cellOf({ lat: south, lon: west }));
      }
    }
  }
  return [...cells].sort();
}
