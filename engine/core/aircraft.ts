/** One line of a handbook's takeoff or landing table. */
export interface HandbookFigure {
  weightLb: number;
  pressureAltitudeFt: number;
  tempC: number;
  groundRollFt: number;
  over50FtFt: number;
}

/** The weights are null, and the lists empty, until the pilot enters them. */
export interface AircraftProfile {
  tailNumber: string;
  /** ICAO designator, such as C172. */
  typeCode: string;
  /** Still holds the example figures, not those of a real aircraft. */
  example: boolean;
  cruiseTasKt: number;
  cruiseBurnGph: number;
  usableFuelGal: number;
  fuelLbPerGal: number;
  icingApproved: boolean;
  emptyWeightLb: number | null;
  emptyArmIn: number | null;
  maxGrossLb: number | null;
  fuelArmIn: number | null;
  stations: { name: string; armIn: number; maxLb: number | null }[];
  envelope: { weightLb: number; fwdCgIn: number; aftCgIn: number }[];
  takeoffFigures: HandbookFigure[];
  landingFigures: HandbookFigure[];
}
