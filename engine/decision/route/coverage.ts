import type { Airport } from "@/engine/core/airports";
import type { LonLat } from "@/engine/core/geometry";
import type { Course } from "./course";
import { crossingOf } from "./crossings";

const ring = (corners: string): LonLat[] =>
  corners.split(/\s+/).map((corner) => corner.split(",").map(Number) as LonLat);

/** Coastal waters included, and a few miles generous along the borders. An airport's country decides there. */
const LOWER_48 = ring(`-127,48.5 -124.7,48.6 -123.35,48.35 -123.3,48.75 -123.35,49.08 -95.3,49.08 -95.25,49.45
  -94.7,49.4 -94.5,48.8 -92.9,48.7 -91.4,48.25 -89.5,48.1 -88.3,48.4 -84.8,47 -84.1,46.6 -83.4,46.1 -82.4,45.35
  -82.05,43.6 -82.35,42.6 -82.95,42.25 -83,42 -82.6,41.85 -81.2,42.3 -79.1,42.85 -79.25,43.55 -76.8,43.7
  -76.4,44.25 -74.9,45.08 -71.6,45.1 -70.9,45.45 -70.1,46.75 -69.25,47.55 -68.2,47.45 -67.7,47.1 -67.65,45.75
  -66.85,45 -66.8,44.2 -68,40.5 -73,37.5 -74,34.5 -79.3,30.5 -79.4,25 -81,23.9 -83.5,24 -85,27.5 -95,26
  -97.4,25.75 -99.2,26.3 -99.65,27.5 -100.7,28.9 -101.5,29.65 -102.3,29.7 -103.1,28.85 -104.6,29.5 -105,30.55
  -106.5,31.68 -108.1,31.7 -108.1,31.25 -111.1,31.25 -114.9,32.42 -114.85,32.62 -117.15,32.47 -120,31.5
  -124,35.5 -127,40.5`);
const REST_OF_US = [
  ring(`-140.9,71 -157,72.5 -168.9,69 -168.9,65.3 -173,63.8 -174,57 171,54 171,51 -175,50 -155,54 -140,57
    -133.5,54.5 -130.5,54.6 -129.8,55.9 -131.8,56.8 -133.3,58.5 -135.4,59.9 -137.5,59.1 -139,60.4 -140.9,60.4`),
  ring("-161.5,23.5 -153.5,23.5 -153.5,18 -161.5,18"),
  ring("-68,19 -64.65,19 -64.4,17.3 -68,17.3"),
  ring("144,16 146.5,16 146.5,12.8 144,12.8"),
];
const US_COUNTRIES = ["US", "PR", "VI", "GU", "MP"];

function staysInside(course: Course, outline: LonLat[]): boolean {
  const first = crossingOf(course, outline).inside[0];
  return first?.fromNm === 0 && first.toNm === course.lengthNm;
}

const inUs = (airport: Airport | null): boolean => !airport || US_COUNTRIES.includes(airport.country);

interface Path {
  course: Course;
  /** The airports landed at on either end; null for a point that is only overflown. */
  fromStop: Airport | null;
  toStop: Airport | null;
}

export function staysInLower48({ course, fromStop, toStop }: Path): boolean {
  return inUs(fromStop) && inUs(toStop) && staysInside(course, LOWER_48);
}

export function staysInUs(path: Path): boolean {
  const { course, fromStop, toStop } = path;
  if (staysInLower48(path)) return true;
  return inUs(fromStop) && inUs(toStop) && REST_OF_US.some((outline) => staysInside(course, outline));
}
