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
