import { distanceNm } from "@/engine/core/geometry";
import type { Waypoint } from "@/engine/core/trips";
import { numberText } from "@/engine/core/wording";
import { coordinatesWaypoint } from "./coordinates";
import { quoted, type Refusal, type RouteWord } from "./routeText";

const AIRWAY = /^(U?[VJQ]\d{1,3}|T\d{3})$/;
/** Colored and oceanic airways, whose names are also those of many small airports. */
const AIRWAY_OR_AIRPORT = /^(U?[ABGR]|AR|BR)\d{1,3}$/;
/** Between the ends, a navaid is meant unless the airport of the same id is this much less of a detour. */
const NAVAID_PREFERENCE_NM = 60;

export interface RouteSources {
  /** Every airport, navaid and fix with this id. */
  lookUp(ident: string): Waypoint[];
  /** The points of the route being edited. Typed again, each keeps its place and settings. */
  kept?: readonly Waypoint[];
  /** The fixes could not be fetched, so an id that is not found may still exist. */
  incomplete?: boolean;
}

export interface ResolvedRoute {
  waypoints: Waypoint[];
  /** What was taken for each id that has several meanings. */
  choices: string[];
}

const isAirport = ({ kind }: Waypoint): boolean => kind === "airport";

/** Whether a navaid or fix could be what the word means, given whether it is an airport's id. */
export function mayBeNavPoint(
  { text, position }: RouteWord,
  namesAirport: boolean,
  atAnEnd: boolean,
): boolean {
  if (position || !/^[A-Z0-9]{2,5}$/.test(text) || AIRWAY.test(text)) return false;
  return !namesAirport || (!atAnEnd && /^[A-Z]{3}$/.test(text));
}

function candidatesFor(words: RouteWord[], { lookUp, kept = [] }: RouteSources): Waypoint[][] {
  const unused = [...kept];
  return words.map(({ text, position }, index) => {
    const keptAt = unused.findIndex(({ ident }) => ident === text);
    if (keptAt >= 0) return unused.splice(keptAt, 1);
    const again = kept.find(({ ident }) => ident === text);
    if (again)
      return [{ ident: again.ident, kind: again.kind, name: again.name, lat: again.lat, lon: again.lon }];
    if (position) return [coordinatesWaypoint(position)];
    const found = lookUp(text);
    const atAnEnd = index === 0 || index === words.length - 1;
    return atAnEnd && found.some(isAirport) ? found.filter(isAirport) : found;
  });
}

function isAirway({ text }: RouteWord, index: number, candidates: Waypoint[][]): boolean {
  const [before, own = [], after] = [candidates[index - 1], candidates[index], candidates[index + 1]];
  if (!before || !after) return own.length === 0 && AIRWAY.test(text);
  if (!own.every(isAirport)) return false;
  if (AIRWAY.test(text)) return true;
  return AIRWAY_OR_AIRPORT.test(text) && !before.every(isAirport) && !after.every(isAirport);
}

function refusal(
  words: RouteWord[],
  candidates: Waypoint[][],
  { incomplete, kept = [] }: RouteSources,
): Refusal | null {
  const airway = words.find(
    (word, index) => !kept.some(({ ident }) => ident === word.text) && isAirway(word, index, candidates),
  );
  if (airway) {
    const orAirport =
      candidates[words.indexOf(airway)]!.length > 0 ? ` For the airport, type K${airway.text}.` : "";
    return {
      problem: `${airway.text} is an airway, and airways are not followed. Type its turning points instead.${orAirport}`,
    };
  }
  const unknown = [
    ...new Set(words.filter((_, index) => candidates[index]!.length === 0).map(({ text }) => quoted(text))),
  ];
  if (unknown.length === 0) return null;
  const named = unknown.slice(0, 5).join(", ") + (unknown.length > 5 ? " and more" : "");
  return {
    problem: incomplete
      ? `Could not look up ${named}: the list of fixes cannot be reached. Check the spelling, or type coordinates.`
      : `No airport, navaid or fix is called ${named}. Check the spelling, or type coordinates.`,
  };
}

function nearest(options: Waypoint[], neighbors: Waypoint[]): Waypoint {
  const detourNm = (point: Waypoint): number =>
    neighbors.reduce(
      (sumNm, other) => sumNm + distanceNm(point, other),
      isAirport(point) ? NAVAID_PREFERENCE_NM : 0,
    );
  return options.reduce((best, point) => (detourNm(point) < detourNm(best) ? point : best));
}

function choiceText(
  typed: string,
  chosen: Waypoint,
  options: Waypoint[],
  neighbor: Waypoint | undefined,
): string {
  const where = neighbor ? `, ${numberText(distanceNm(chosen, neighbor))} NM from ${neighbor.ident}` : "";
  const airport = options.find((option) => isAirport(option) && option !== chosen);
  const otherwise = airport
    ? ` To land at ${airport.name}, type ${airport.ident === typed ? `K${typed}` : airport.ident}.`
    : "";
  return `${typed} is taken as the ${[chosen.name, chosen.kind].filter(Boolean).join(" ")}${where}.${otherwise}`;
}

export function resolveRoute(words: RouteWord[], sources: RouteSources): ResolvedRoute | Refusal {
  const candidates = candidatesFor(words, sources);
  const refused = refusal(words, candidates, sources);
  if (refused) return refused;

  const waypoints: Waypoint[] = [];
  const choices = new Set<string>();
  candidates.forEach((options, index) => {
    const nextCertain = candidates.slice(index + 1).find((later) => later.length === 1) ?? [];
    const neighbors = [...waypoints.slice(-1), ...nextCertain];
    const chosen = nearest(options, neighbors);
    if (options.length > 1) choices.add(choiceText(words[index]!.text, chosen, options, neighbors[0]));
    waypoints.push(chosen);
  });
  return { waypoints, choices: [...choices] };
}
