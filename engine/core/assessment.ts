import type { AdvisoryList, Tfr } from "./advisories";
import type { AircraftProfile } from "./aircraft";
import type { AirportIndex } from "./airports";
import type { Feed } from "./feed";
import type { GuidanceSet, Wind, WindField } from "./models";
import type { Confirmation, ImsafeCheck, Minimums, PilotObservation } from "./pilot";
import type { FlightCategory, Located, Metar, Notam, Pirep, Taf } from "./reports";
import type { IsoTime } from "./time";
import type { FlightRules, Trip } from "./trips";

/** The weather around one trip, each source with its own time and state. */
export interface TripWeather {
  metars: Feed<Located<Metar>[]>;
  /** A station may have two: the issue in force and the one that follows it. */
  tafs: Feed<Located<Taf>[]>;
  pireps: Feed<Pirep[]>;
  sigmets: Feed<AdvisoryList>;
  airmets: Feed<AdvisoryList>;
  cwas: Feed<AdvisoryList>;
  tfrs: Feed<Tfr[]>;
  winds: Feed<WindField>;
  guidance: Feed<GuidanceSet>;
  /** By `Airport.ident`. An airport left out was not asked about, which is not "none". */
  notams: Record<string, Feed<Notam[]>>;
}

export interface TripQuestion {
  nowMs: number;
  trip: Trip;
  minimums: Minimums;
  aircraft: AircraftProfile | null;
  imsafe: ImsafeCheck | null;
  confirmations: readonly Confirmation[];
  observations: readonly PilotObservation[];
  weather: TripWeather;
  airports: AirportIndex;
}

export type Verdict = "go" | "caution" | "no-go";
export type FindingStatus = "pass" | "caution" | "fail" | "unknown";

export type FindingItem =
  | "ceiling"
  | "visibility"
  | "crosswind"
  | "gust"
  | "taf-trend"
  | "weather"
  | "night"
  | "runway"
  | "density-altitude"
  | "notams"
  | "imsafe"
  | "advisory"
  | "tfr"
  | "pirep"
  | "enroute-ceiling"
  | "altitude"
  | "terrain"
  | "winds-aloft"
  | "fuel"
  | "weight-balance"
  | "alternate"
  | "departure-time";

/** What the pilot can do in the app to settle a finding. */
export type Remedy =
  | "answer-imsafe"
  | "confirm-notams"
  | "confirm-advisories"
  | "enter-observation"
  | "enter-wind"
  | "enter-fuel"
  | "enter-loads"
  | "enter-temperature"
  | "choose-time";

/** The report or rule that a finding rests on. */
export interface Receipt {
  /** Such as "METAR", "TAF TEMPO", "NBM guidance" or "14 CFR 91.151". */
  source: string;
  raw?: string;
  stationId?: string;
  /** From the airport or the course, for borrowed and en-route reports. */
  distanceNm?: number;
  /** The station's height above the airport. */
  heightDifferenceFt?: number;
  reportedAt?: IsoTime;
  /** How the value was reached, or why this evidence counts as it does. */
  note?: string;
}

export interface Finding {
  item: FindingItem;
  status: FindingStatus;
  /** An airport, "KAMW-KIOW" for a leg, or empty for the whole trip. */
  at: string;
  time: IsoTime;
  /** One line in a pilot's words: "Crosswind 15 kt on runway 17, your limit is 10". */
  text: string;
  /** The worst value found. */
  value: number | null;
  limit: number | null;
  unit: "ft" | "SM" | "kt" | "NM" | "gal" | "lb" | "in" | "min" | null;
  receipt: Receipt | null;
  remedy: Remedy | null;
}

export interface Judged {
  verdict: Verdict;
  /** False when any finding is `unknown`. */
  complete: boolean;
}

export interface Leg extends Judged {
  from: string;
  to: string;
  rules: FlightRules;
  cruiseAltFt: number;
  startTime: IsoTime;
  endTime: IsoTime;
  distanceNm: number;
  trueCourseDeg: number;
  windDirDeg: number | null;
  windKt: number | null;
  /** With "none" the leg is timed in still air. */
  windSource: "pilot" | "model" | "none";
  /** These four are null when the wind makes the leg unflyable. Right of course is positive. */
  windCorrectionDeg: number | null;
  magneticHeadingDeg: number | null;
  groundSpeedKt: number | null;
  eteMin: number | null;
  /** Null without an aircraft profile. */
  fuelGal: number | null;
  fuelLeftGal: number | null;
  /** The worst along the leg when it is flown; null when nothing is known. */
  category: FlightCategory | null;
  /** The corridor's stations, each rated for the time it is passed. */
  stations: { stationId: string; lat: number; lon: number; category: FlightCategory | null }[];
  findings: Finding[];
}

export interface BalancePoint {
  weightLb: number;
  cgIn: number;
  withinLimits: boolean;
}

/** One takeoff or one landing. */
export interface Movement extends Judged {
  kind: "takeoff" | "landing";
  at: string;
  waypointIndex: number;
  time: IsoTime;
  timeZone: string;
  night: boolean;
  /** The worst that may hold at that time; null when nothing is known. */
  category: FlightCategory | null;
  wind: (Omit<Wind, "dirDeg"> & { dirDeg: number | null; gustKt: number | null }) | null;
  favoredRunway: string | null;
  /** On board after taxiing out, or on landing. */
  fuelGal: number | null;
  /** On landing: the reserve and any required alternate. */
  fuelNeededGal: number | null;
  balance: BalancePoint | null;
  findings: Finding[];
}

export interface Assessment extends Judged {
  /** Every finding of the trip: fail, caution, unknown, then pass, each in the order flown. */
  findings: Finding[];
  /** `legs[i]` leaves `trip.waypoints[i]`. */
  legs: Leg[];
  movements: Movement[];
  /** What stood in for things that the pilot did not give, in a pilot's words. */
  assumptions: string[];
  notChecked: string[];
}

export interface DepartureWindow extends Judged {
  departureTime: IsoTime;
  /** Nothing against it yet, but incomplete. */
  outlook: boolean;
  /** The main finding's text; null for a Go. */
  reason: string | null;
}

export interface Fix extends Judged {
  kind: "time" | "altitude" | "fuel" | "fuel-stop" | "other-airport" | "reverse" | "several";
  text: string;
  trip: Trip;
  /** The main finding that is left; null for a Go. */
  reason: string | null;
}

export interface AltitudeOption extends Judged {
  /** The trip with every leg at this level, moved to the right cruising altitude for its course. */
  trip: Trip;
  altitudesFt: number[];
  eteMin: number | null;
  fuelGal: number | null;
  reason: string | null;
}

export interface Alternate extends Judged {
  ident: string;
  name: string;
  distanceNm: number;
  trueCourseDeg: number;
  eteMin: number;
  fuelGal: number;
  /** Forecast for the time of arrival there. */
  category: FlightCategory | null;
  reason: string | null;
}
