import type { IsoTime } from "./time";

/** An optional limit that is left out is not checked. */
export interface Minimums {
  name: string;
  ceilingFt: number;
  visibilitySm: number;
  maxCrosswindKt: number;
  /** On the peak wind. */
  maxGustKt: number;
  nightAllowed: boolean;
  nightCeilingFt?: number;
  nightVisibilitySm?: number;
  enrouteCeilingFt?: number;
  maxGustSpreadKt?: number;
  minRunwayFt?: number;
  pavedOnly?: boolean;
  maxDensityAltitudeFt?: number;
  fuelReserveMin?: number;
}

export const IMSAFE_ITEMS = ["illness", "medication", "stress", "alcohol", "fatigue", "emotion"] as const;
export type ImsafeItem = (typeof IMSAFE_ITEMS)[number];

export interface ImsafeCheck {
  createdAt: IsoTime;
  /** True is the bad answer; an item left out is unanswered. */
  items: Partial<Record<ImsafeItem, boolean>>;
  notes: string;
}

/** The pilot's word that something the app could not check was checked elsewhere. */
export interface Confirmation {
  /** "notams" covers TFRs too. */
  subject: "notams" | "advisories";
  confirmedAt: IsoTime;
  /** The route's waypoints at the time, in order. */
  idents: string[];
}

/** What the pilot saw or heard at a field. Null is not observed. */
export interface PilotObservation {
  airportIdent: string;
  observedAt: IsoTime;
  /** True; null with a speed is variable. */
  windDirDeg: number | null;
  windKt: number | null;
  gustKt: number | null;
  visibilitySm: number | null;
  ceilingFt: number | "none" | null;
}
