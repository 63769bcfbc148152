import type { IsoTime } from "./time";

/** Directions are true, and name where the wind comes from. */
export interface Wind {
  dirDeg: number;
  kt: number;
}

/** One step of a station's NBM guidance. Null is missing. */
export interface GuidanceStep {
  timeMs: number;
  /** Null is "no ceiling" only while `ceilingKnown` is true. */
  ceilingFt: number | null;
  ceilingKnown: boolean;
  visibilitySm: number | null;
  windDirDeg: number | null;
  windKt: number | null;
  gustKt: number | null;
  tempC: number | null;
  dewpointC: number | null;
  thunderPercent: number | null;
}

export interface AirAloft extends Wind {
  tempC: number;
  freezingLevelFt: number | null;
}

/** Winds and temperatures aloft over some area, ready to be asked. */
export interface WindField {
  runAt: IsoTime;
  /** Null outside the places, heights and times held. */
  at(point: { lat: number; lon: number }, altitudeFt: number, timeMs: number): AirAloft | null;
}

/** NBM guidance for the stations of some area, ready to be asked. */
export interface GuidanceSet {
  runAt: IsoTime;
  /** In time order; empty for a station without guidance. */
  stepsFor(stationId: string): readonly GuidanceStep[];
}

export interface PressureLevel extends Wind {
  pressureHpa: number;
  /** Above sea level. */
  heightFt: number;
  tempC: number;
}

/** The model's pressure levels over one place. */
export interface AirColumn {
  runAt: IsoTime;
  /** The model's own smoothed terrain. What it says of a level under this is extrapolated. */
  groundFt: number;
  /** In time order, each with its levels lowest first. */
  times: { time: IsoTime; freezingLevelFt: number; levels: PressureLevel[] }[];
}

export const MODEL_HAZARDS = ["icing", "turbulence"] as const;
export type ModelHazard = (typeof MODEL_HAZARDS)[number];

export const HAZARD_HOURS_AHEAD = [0, 3, 6] as const;

/** The worst that the DAFS model forecasts around one place, at one time. */
export interface HazardColumn {
  runAt: IsoTime;
  validAt: IsoTime;
  /** Eddy dissipation rate, or icing severity from 0 to 4. Null is missing, which is not smooth or clear. */
  levels: { altitudeFt: number; value: number | null }[];
}
