import type { Position } from "@/engine/core/geometry";
import { MAX_WAYPOINTS, type Waypoint } from "@/engine/core/trips";
import { isOnEarth, leadingCoordinates } from "./coordinates";

/** Far more than 100 points can take. */
export const MAX_ROUTE_CHARS = 6_000;
export const TOO_MANY_POINTS = `A route can have up to ${MAX_WAYPOINTS} points. Split this one in two.`;

export interface RouteWord {
  text: string;
  /** Set when the word is a pair of coordinates. */
  position?: Position;
}

export interface Refusal {
  /** Names the cause and what to do. */
  problem: string;
}

/** A dash is a minus sign only before a digit, and after a gap. */
const SEPARATORS = /^(?:[ ,;.>→"]|-(?!\d))+/;
/** A few airports abroad have ids such as CA-0123. */
const WORD = /^(?:[A-Z]{2}-\d{4,5}\b|(?:[^ ,;.>→"-]|\.(?=\d+\b))+)/;
const DIRECT = new Set(["DCT", "DIRECT"]);

export function quoted(word: string): string {
  return word.length > 24 ? `${word.slice(0, 24)}…` : word;
}

export function splitRouteText(typed: string): { words: RouteWord[] } | Refusal {
  if (typed.length > MAX_ROUTE_CHARS) return { problem: TOO_MANY_POINTS };
  let rest = typed
    .toUpperCase()
    .replace(/[\u200b-\u200f\ufeff°]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ");
  const words: RouteWord[] = [];
  while ((rest = rest.replace(SEPARATORS, "")) !== "") {
    const coordinates = leadingCoordinates(rest);
    const text = coordinates?.written ?? WORD.exec(rest)?.[0] ?? "";
    rest = rest.slice(text.length).replace(/^-/, "");
    if (coordinates && !isOnEarth(coordinates.position))
      return { problem: `${quoted(text)} is not a position. Type it as 42.5/-92.4 or 4230N09224W.` };
    if (text !== "" && !DIRECT.has(text)) words.push({ text, position: coordinates?.position });
    if (words.length > MAX_WAYPOINTS) return { problem: TOO_MANY_POINTS };
  }
  return words.length > 0 ? { words } : { problem: "Type the route's points, such as KAMW KIOW KALO." };
}

export function routeText(waypoints: readonly Waypoint[]): string {
  return waypoints.map(({ ident }) => ident).join(" ");
}
