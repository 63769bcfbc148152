import type { Airport, AirportIndex } from "@/engine/core/airports";
import { oncePerPair } from "@/engine/decision/memo";
import { passingOf, toVector, type Course, type Passing } from "./course";

const BESIDE_NM = 10;
const STEP_NM = 20;

/** Public airports within 10 NM of the course. */
export const airportsAlong = oncePerPair(
  (course: Course, airports: AirportIndex): { airport: Airport; passing: Passing }[] => {
    const found = new Set<Airport>();
    const steps = Math.ceil(course.lengthNm / STEP_NM);
    for (let step = 0; step <= steps; step++) {
      const point = course.pointAt(Math.min(course.lengthNm, step * STEP_NM));
      for (const { airport } of airports.near(point, Math.hypot(BESIDE_NM, STEP_NM / 2))) found.add(airport);
    }
    return [...found].flatMap((airport) => {
      const passing = passingOf(course, toVector(airport.lat, airport.lon), BESIDE_NM);
      return passing ? [{ airport, passing }] : [];
    });
  },
);
