import type { LonLat } from "./geometry";
import type { IsoTime } from "./time";

export const ADVISORY_KINDS = ["AIRMET", "SIGMET", "CWA", "MCD", "outlook", "warning", "watch"] as const;
export type AdvisoryKind = (typeof ADVISORY_KINDS)[number];
/** The kinds that are issued for pilots, most urgent first. */
export const AVIATION_KINDS: readonly AdvisoryKind[] = ["SIGMET", "CWA", "AIRMET"];

export const HAZARDS = [
  "convective",
  "icing",
  "turbulence",
  "ifr",
  "mountain-obscuration",
  "wind-shear",
  "surface-wind",
  "volcanic-ash",
  /** A contour, not a hazard: it is never counted or judged. */
  "freezing-level",
  "other",
] as const;
export type Hazard = (typeof HAZARDS)[number];

export interface Advisory {
  id: string;
  kind: AdvisoryKind;
  hazard: Hazard;
  /** Such as "Convective SIGMET 41C" or "Tornado Warning". */
  title: string;
  /** A G-AIRMET snapshot runs from 3 hours before its instant to 3 hours after. */
  validFrom: IsoTime;
  validTo: IsoTime;
  /** Above sea level. Null is not stated, and is judged as the surface or as unlimited. */
  baseFt: number | null;
  topFt: number | null;
  /** One outer ring, or a contour's line. A product with several areas gives one advisory for each. */
  polygon: LonLat[];
  text: string;
}

export interface AdvisoryList {
  advisories: Advisory[];
  /** For G-AIRMETs, the last snapshot held: later times are not known to be clear. */
  coveredUntil: IsoTime | null;
  /** Records that could not be read. Above zero, the list is incomplete. */
  unreadCount: number;
}

/** One area of a temporary flight restriction. */
export interface Tfr {
  id: string;
  title: string;
  /** Empty when the FAA lists the restriction without a shape. */
  polygon: LonLat[];
  /** Two letters, or "USA" on a standing national notice; all that places a restriction without a shape. */
  state: string | null;
  /** Null when the times are not known. A null end is open. */
  activePeriods: { from: IsoTime; to: IsoTime | null }[] | null;
  /** Null when the heights are not known. */
  heights: { baseFt: number; topFt: number; aboveGround: boolean } | null;
  text: string;
}
