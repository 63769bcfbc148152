import type { Position } from "./geometry";

export interface RunwayEnd {
  /** As painted, such as "17L". */
  id: string;
  trueHeadingDeg: number | null;
  /** The heading comes from the runway's number, so it may be 10° out. */
  headingEstimated: boolean;
  position: Position | null;
}

export interface Runway {
  /** Such as "17L/35R". */
  id: string;
  lengthFt: number | null;
  widthFt: number | null;
  surface: "paved" | "unpaved" | "water" | "unknown";
  helipad: boolean;
  /** False also when the data does not say. */
  lit: boolean;
  ends: RunwayEnd[];
}

export interface Airport extends Position {
  /** The ICAO id, or the FAA id where there is none. */
  ident: string;
  faaId: string | null;
  /** The id under which its own weather would be reported, such as K1V6 for 1V6. */
  stationId: string;
  name: string;
  city: string;
  /** State or province code. */
  region: string;
  country: string;
  kind: "land" | "heliport" | "seaplane" | "other";
  elevationFt: number | null;
  /** IANA name. */
  timeZone: string;
  publicUse: boolean;
  /** Such as "100LL"; empty when none is listed. */
  fuelTypes: string[];
  runways: Runway[];
  frequencies: { use: string; mhz: number }[];
}

export interface AirportIndex {
  /** By ICAO or FAA id, in any case. */
  find(ident: string): Airport | null;
  /** Public-use land airports, nearest first. */
  near(point: Position, radiusNm: number): { airport: Airport; distanceNm: number }[];
}
