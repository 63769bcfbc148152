import type { HandbookFigure } from "@/engine/core/aircraft";

const AXES = ["weightLb", "pressureAltitudeFt", "tempC"] as const;
type HandbookAxis = (typeof AXES)[number];
export type HandbookConditions = Pick<HandbookFigure, HandbookAxis>;
export type Distances = Pick<HandbookFigure, "groundRollFt" | "over50FtFt">;

/** The figure that the table does not reach, and the span that it does cover there. */
export interface OutsideTable {
  outside: HandbookAxis;
  lowest: number;
  highest: number;
}

/** Absorbs the rounding of a temperature that was typed in Fahrenheit. */
const SAME_WITHIN = 1e-6;

function interpolate(
  figures: readonly HandbookFigure[],
  conditions: HandbookConditions,
  [axis, ...laterAxes]: readonly HandbookAxis[],
): Distances | OutsideTable {
  if (!axis) return { groundRollFt: figures[0]!.groundRollFt, over50FtFt: figures[0]!.over50FtFt };
  const wanted = conditions[axis];
  const listed = figures.map((figure) => figure[axis]);
  const below = Math.max(...listed.filter((value) => value <= wanted + SAME_WITHIN));
  const above = Math.min(...listed.filter((value) => value >= wanted - SAME_WITHIN));
  if (!Number.isFinite(below) || !Number.isFinite(above)) {
    return { outside: axis, lowest: Math.min(...listed), highest: Math.max(...listed) };
  }
  const at = (value: number): Distances | OutsideTable =>
    interpolate(
      figures.filter((figure) => figure[axis] === value),
      conditions,
      laterAxes,
    );
  const low = at(below);
  if ("outside" in low || above <= below) return low;
  const high = at(above);
  if ("outside" in high) return high;
  const share = (wanted - below) / (above - below);
  return {
    groundRollFt: low.groundRollFt + share * (high.groundRollFt - low.groundRollFt),
    over50FtFt: low.over50FtFt + share * (high.over50FtFt - low.over50FtFt),
  };
}

/** Reads between the lines of the pilot's table, and never beyond them. Null for an empty table. */
export function handbookDistances(
  figures: readonly HandbookFigure[],
  conditions: HandbookConditions,
): Distances | OutsideTable | null {
  return figures.length > 0 ? interpolate(figures, conditions, AXES) : null;
}

/** The table in order, with the line added or put in place of one for the same conditions. */
export function withFigure(figures: readonly HandbookFigure[], added: HandbookFigure): HandbookFigure[] {
  const others = figures.filter((figure) =>
    AXES.some((axis) => Math.abs(figure[axis] - added[axis]) > SAME_WITHIN),
  );
  return [...others, added].sort(
    (a, b) => b.weightLb - a.weightLb || a.pressureAltitudeFt - b.pressureAltitudeFt || a.tempC - b.tempC,
  );
}
