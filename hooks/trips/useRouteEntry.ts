import { useEffect, useRef, useState } from "react";
import { create } from "zustand";
import { airportWaypoint } from "@/engine/airports/waypoints";
import type { Waypoint } from "@/engine/core/trips";
import { mayBeNavPoint, resolveRoute, type ResolvedRoute } from "@/engine/navigation/routes/resolveRoute";
import {
  routeText,
  splitRouteText,
  type Refusal,
  type RouteWord,
} from "@/engine/navigation/routes/routeText";
import { findNavPoints } from "@/services/navPoints";
import { allAirports, publicAirports } from "@/stores/packs";
import { useAirports } from "@/hooks/places/useAirports";

export const AIRPORTS_FAILED =
  "The list of airports could not be loaded. Check your connection and try again.";

/** Text that has not become a route yet, by field, so that leaving the page loses nothing. */
const useTypedRoutes = create<Record<string, string | undefined>>(() => ({}));

async function resolveWords(words: RouteWord[], kept: readonly Waypoint[]): Promise<ResolvedRoute | Refusal> {
  const isNew = ({ text, position }: RouteWord): boolean =>
    !position && !kept.some(({ ident }) => ident === text);
  const usPublic = await publicAirports.load();
  // No airport's id is five letters, and every fix's is.
  const isSettled = (word: RouteWord): boolean =>
    !isNew(word) || /^[A-Z]{5}$/.test(word.text) || Boolean(usPublic?.find(word.text));
  const airports = words.every(isSettled) ? usPublic : await allAirports.load();
  if (!airports) return { problem: AIRPORTS_FAILED };

  const doubtful = words.filter(
    (word, index) =>
      isNew(word) &&
      mayBeNavPoint(word, airports.find(word.text) !== null, index === 0 || index === words.length - 1),
  );
  const { points, fromBundle, incomplete } = await findNavPoints(doubtful.map(({ text }) => text));
  function lookUp(text: string): Waypoint[] {
    const airport = airports?.find(text);
    const known =
      airport &&
      (kept.find(({ ident, kind }) => kind === "airport" && ident === airport.ident) ??
        airportWaypoint(airport));
    const navPoints = points
      .filter(({ ident }) => ident === text)
      .map((point) => ({ ...point, name: point.name ?? undefined }));
    return known ? [known, ...navPoints] : navPoints;
  }
  const resolved = resolveRoute(words, { lookUp, kept, incomplete });
  if ("problem" in resolved) return resolved;
  const old = [...new Set(fromBundle)].filter((id) =>
    resolved.waypoints.some(({ ident, kind }) => ident === id && kind === "navaid"),
  );
  const warning = `The current navaids cannot be reached, so an older list was used for ${old.join(", ")}. Check the chart.`;
  return old.length > 0 ? { ...resolved, choices: [...resolved.choices, warning] } : resolved;
}

export interface RouteEntry {
  text: string;
  /** The text differs from the route. */
  dirty: boolean;
  busy: boolean;
  problem: string | null;
  /** What was assumed. While these show, submitting again accepts them. */
  choices: string[];
  change(text: string): void;
  submit(): Promise<void>;
  discard(): void;
}

/** Turns typed text into waypoints. `kept` are the points of the route being edited, if there is one. */
export function useRouteEntry(
  fieldName: string,
  kept: readonly Waypoint[],
  accept: (waypoints: Waypoint[]) => void,
): RouteEntry {
  const text = useTypedRoutes((typed) => typed[fieldName]) ?? routeText(kept);
  const [answered, setAnswered] = useState<{
    text: string;
    kept: typeof kept;
    answer: ResolvedRoute | Refusal | "busy";
  }>();
  const latestRequest = useRef(0);
  const answer = answered?.text === text && answered.kept === kept ? answered.answer : undefined;
  // Loaded while the pilot types, so that Enter answers at once.
  useAirports();
  // A lookup that outlasts its page must not open a route over another screen.
  useEffect(() => () => void (latestRequest.current += 1), []);

  function change(typed: string | undefined): void {
    latestRequest.current += 1;
    useTypedRoutes.setState({ [fieldName]: typed });
    setAnswered(undefined);
  }

  function finish({ waypoints }: ResolvedRoute): void {
    change(undefined);
    accept(waypoints);
  }

  async function submit(): Promise<void> {
    if (typeof answer === "object" && "choices" in answer) return finish(answer);
    const request = ++latestRequest.current;
    setAnswered({ text, kept, answer: "busy" });
    const split = splitRouteText(text);
    const resolved = "problem" in split ? split : await resolveWords(split.words, kept);
    if (request !== latestRequest.current) return;
    if ("choices" in resolved && resolved.choices.length === 0) finish(resolved);
    else setAnswered({ text, kept, answer: resolved });
  }

  return {
    text,
    dirty: text.trim() !== routeText(kept),
    busy: answer === "busy",
    problem: typeof answer === "object" && "problem" in answer ? answer.problem : null,
    choices: typeof answer === "object" && "choices" in answer ? answer.choices : [],
    change,
    submit,
    discard: () => change(undefined),
  };
}
