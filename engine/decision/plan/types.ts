import type { Airport } from "@/engine/core/airports";
import type { Leg, Movement, TripQuestion } from "@/engine/core/assessment";
import type { Wind } from "@/engine/core/models";
import type { FlightRules, Loads, Waypoint } from "@/engine/core/trips";
import type { Sources } from "@/engine/decision/evidence/sources";
import type { Course } from "@/engine/decision/route/course";
import type { WindTriangle } from "@/engine/navigation/windTriangle";

export interface PlannedMovement {
  kind: Movement["kind"];
  waypointIndex: number;
  waypoint: Waypoint;
  /** Null for a stop that is not a known airport. */
  airport: Airport | null;
  timeMs: number;
  rules: FlightRules;
  night: boolean;
  /** For the flight that ends or begins here. */
  reserveMin: number;
  loadsLb: Loads | undefined;
  /** Null without an aircraft. When the pilot gave no figure, it is what full tanks would leave. */
  fuelGal: number | null;
  /** At a takeoff, what the plan puts in the tanks, whether or not it fits. */
  loadedGal: number | null;
}

export interface PlannedLeg {
  from: Waypoint;
  to: Waypoint;
  /** The airports at its ends, where it takes off or lands. */
  fromStop: Airport | null;
  toStop: Airport | null;
  /** The time over the field of a local flight, which the nav log does not list. */
  local: boolean;
  course: Course;
  rules: FlightRules;
  cruiseAltFt: number;
  altitudeChosen: boolean;
  higherAirportFt: number;
  /** Along the route, to its start from the last takeoff and from its end to the next landing. */
  sinceTakeoffNm: number;
  untilLandingNm: number;
  /** Its flight takes off and lands by day. */
  betweenDayStops: boolean;
  startMs: number;
  endMs: number;
  wind: Wind | null;
  windSource: Leg["windSource"];
  /** Null when the wind makes the leg unflyable; later times then count it in still air. */
  triangle: WindTriangle | null;
  /** Since takeoff and up to this leg's end, above the height where oxygen is timed. */
  highMin: number;
  fuelGal: number | null;
  fuelLeftGal: number | null;
}

/** A trip laid out in time, with all that its checks read. */
export interface Plan {
  question: TripQuestion;
  sources: Sources;
  tasKt: number;
  departureMs: number;
  legs: PlannedLeg[];
  movements: PlannedMovement[];
  /** Both, in the order flown. */
  steps: (PlannedMovement | PlannedLeg)[];
}
