import type { Position } from "./geometry";
import type { IsoTime } from "./time";

/** Best first. */
export const FLIGHT_CATEGORIES = ["VFR", "MVFR", "IFR", "LIFR"] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

/** A METAR or TAF as the provider sent it, with the place of its station. */
export interface StationReport extends Position {
  stationId: string;
  elevationFt: number | null;
  raw: string;
  /** The provider's own full time for the report; the text gives no month or year. */
  reportedAt: IsoTime;
  /** The provider's own rating of a METAR. */
  feedCategory: FlightCategory | null;
}

export interface CloudLayer {
  /** A thundercloud that a sensor saw but could not measure is listed as FEW, the least it can be. */
  cover: "FEW" | "SCT" | "BKN" | "OVC" | "VV";
  /** Above the station. */
  baseFt: number | null;
  type: "CB" | "TCU" | null;
}

export type ReportElement = "wind" | "visibility" | "sky";

/** What an observation or a forecast period says. Directions are true. */
export interface Conditions {
  /** Null when calm, variable or missing. */
  windDirDeg: number | null;
  /** 0 is calm and null is missing. */
  windKt: number | null;
  gustKt: number | null;
  /** Clockwise, as in 280V350. */
  windRangeDeg: [fromDeg: number, toDeg: number] | null;
  windShear: boolean;
  visibilitySm: number | null;
  /** "at-least" for 10SM, P6SM, 9999 and CAVOK; "less-than" for M1/4SM. */
  visibilityBound: "at-least" | "less-than" | null;
  /** Null is "no ceiling" only while `missing` lacks "sky". */
  ceilingFt: number | null;
  clouds: CloudLayer[];
  /** Groups as written, such as "-TSRA" or "VCSH". */
  weather: string[];
  /** A ceiling layer of unknown height counts as a missing sky. */
  missing: ReportElement[];
  /** Null when an element that could make it worse is missing. */
  category: FlightCategory | null;
}

export interface Metar extends Conditions {
  stationId: string;
  /** Null when the text has no readable time; such a report is never fresh. */
  observedAt: IsoTime | null;
  raw: string;
  tempC: number | null;
  dewpointC: number | null;
  altimeterInHg: number | null;
  unreadGroups: string[];
}

/** A span that includes its start but not its end, with whatever it inherits filled in. */
export interface TafPeriod extends Conditions {
  kind: "BASE" | "FM" | "BECMG" | "TEMPO" | "INTER" | "PROB";
  from: IsoTime;
  to: IsoTime;
  /** For BECMG, when the change is complete. Until then the earlier state may hold too. */
  becomesBy: IsoTime | null;
  probabilityPercent: number | null;
  /** The top of forecast wind shear, above the station. */
  windShearFt?: number;
  raw: string;
}

export interface Taf {
  stationId: string;
  issuedAt: IsoTime | null;
  validFrom: IsoTime | null;
  validTo: IsoTime | null;
  raw: string;
  /** Empty when cancelled, NIL or unreadable. */
  periods: TafPeriod[];
  unreadGroups: string[];
}

export type Located<T> = T & Position & { elevationFt: number | null };

/** Weakest first. */
export const PIREP_INTENSITIES = ["NEG", "TRACE", "LGT", "MOD", "SEV", "EXTRM"] as const;
export type PirepIntensity = (typeof PIREP_INTENSITIES)[number];

export interface Pirep extends Position {
  id: string;
  altitudeFt: number | null;
  /** The stronger of the hazards reported. */
  type: "turbulence" | "icing" | "other";
  intensity: PirepIntensity | null;
  turbulence: PirepIntensity | null;
  icing: PirepIntensity | null;
  urgent: boolean;
  aircraftType: string | null;
  raw: string;
  observedAt: IsoTime;
  userSubmitted: boolean;
}

export interface Notam {
  id: string;
  /** The airport as it was asked for. */
  location: string;
  /** The notice without its number and times. */
  text: string;
  raw: string;
  /** Null when unreadable, which counts as begun. */
  validFrom: IsoTime | null;
  /** Null when permanent or unreadable. */
  validTo: IsoTime | null;
  estimated: boolean;
  schedule: string | null;
}
