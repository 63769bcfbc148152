import type { Position } from "./geometry";
import type { IsoTime } from "./time";

export const ATIS_KINDS = ["combined", "arrival", "departure"] as const;

export interface Atis {
  kind: (typeof ATIS_KINDS)[number];
  letter: string;
  text: string;
  /** Null when the broadcast names no time. */
  issuedAt: IsoTime | null;
}

/** Ids repeat around the world, so one id may name several points. */
export interface NavPoint extends Position {
  ident: string;
  kind: "navaid" | "fix";
  name: string | null;
}

export const CHART_PRODUCTS = ["clouds", "sfc"] as const;
export const CHART_REGIONS = ["us", "ne", "e", "se", "nc", "c", "sc", "nw", "w", "sw"] as const;
export const CHART_HOURS = [3, 6, 9, 12, 15, 18] as const;

/** One picture of the Graphical Forecasts for Aviation. Its valid time is printed in it. */
export interface ChartChoice {
  product: (typeof CHART_PRODUCTS)[number];
  region: (typeof CHART_REGIONS)[number];
  hour: (typeof CHART_HOURS)[number];
}

export interface ChartImage {
  /** Changes whenever the picture does. */
  version: string;
  widthPx: number;
  heightPx: number;
}
