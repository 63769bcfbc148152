import type { Position } from "./geometry";
import type { Wind } from "./models";
import type { IsoTime } from "./time";

export const MAX_WAYPOINTS = 100;
/** Until the pilot says how long it lasts. */
export const LOCAL_FLIGHT_MIN = 60;

export type FlightRules = "VFR" | "IFR";

/** Pounds at each of the aircraft's stations, by station name. */
export type Loads = Record<string, number>;

export interface Waypoint extends Position {
  ident: string;
  kind: "airport" | "navaid" | "fix" | "coordinates";
  name?: string;
  /** A landing. The first and last waypoints are always stops. */
  stop?: boolean;
  groundMin?: number;
  addFuelGal?: number;
  /** The whole load from this stop on. */
  loadsLb?: Loads;
  /** The pilot's own forecast for this stop, for density altitude. */
  tempC?: number;
  alternateIdent?: string;
  /** These four are for the leg that leaves this point, and override the trip's. */
  cruiseAltFt?: number;
  rules?: FlightRules;
  windAloft?: Wind;
  highestTerrainFt?: number;
}

export interface Trip {
  departureTime: IsoTime;
  rules: FlightRules;
  /** Null until the pilot chooses one. */
  cruiseAltFt: number | null;
  /** A single waypoint is a local flight. */
  waypoints: Waypoint[];
  /** Of a local flight. */
  durationMin?: number;
  /** Used when there is no aircraft profile. */
  cruiseTasKt?: number;
  fuelOnBoardGal?: number;
  taxiGal?: number;
  /** The pilot's reserve for this trip; the legal one governs where it is larger. */
  reserveMin?: number;
  loadsLb?: Loads;
  windAloft?: Wind;
  oxygenCarried?: boolean;
}

export interface Route extends Trip {
  name: string;
  aircraftId: string | null;
  /** The departure follows the clock, and `departureTime` is only when that was chosen. */
  leaveNow: boolean;
}

export function isStop(waypoints: readonly Waypoint[], index: number): boolean {
  return index === 0 || index === waypoints.length - 1 || waypoints[index]?.stop === true;
}

export function stopsOf(waypoints: readonly Waypoint[]): Waypoint[] {
  return waypoints.filter((_, index) => isStop(waypoints, index));
}
