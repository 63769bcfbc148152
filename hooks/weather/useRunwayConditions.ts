import { endsNamed } from "@/engine/airports/runwayLayout";
import { runwayWinds, type RunwayWinds } from "@/engine/airports/runwayWinds";
import type { Airport, RunwayEnd } from "@/engine/core/airports";
import type { Feed } from "@/engine/core/feed";
import type { Notam } from "@/engine/core/reports";
import { notamEffectAt } from "@/engine/weather/notam";
import { useNow } from "@/hooks/useNow";
import { useNotams, useStationObservation, type StationObservation } from "./useStation";

export interface RunwayConditions extends StationObservation {
  /** On the open ends. Null when no wind is known. */
  winds: RunwayWinds | null;
  closedEnds: RunwayEnd[];
  /** No landing surface is open. */
  allClosed: boolean;
  /** Closures in part, or to some aircraft, that the pilot has to read. */
  otherClosures: Notam[];
  notamFeed: Feed<Notam[]>;
}

/** The reported wind on an airport's runways, less those that are closed now. */
export function useRunwayConditions(airport: Airport): RunwayConditions {
  const nowMs = useNow();
  const observation = useStationObservation(airport);
  const notamFeed = useNotams(airport);
  const notams = notamFeed.data ?? [];
  const effects = notams.map((notam) => notamEffectAt(notam, nowMs));
  const airportClosed = effects.some((effect) => effect.airportClosed);
  const closedEnds = airportClosed
    ? airport.runways.flatMap(({ ends }) => ends)
    : endsNamed(
        airport,
        effects.flatMap(({ closedRunways }) => closedRunways),
      );

  // A water lane is favored only where there is nothing else.
  const strips = airport.runways.filter(({ helipad }) => !helipad);
  const onLand = strips.filter(({ surface }) => surface !== "water");
  const ends = (onLand.length > 0 ? onLand : strips).flatMap((runway) => runway.ends);
  const openEnds = ends.filter((end) => !closedEnds.includes(end));
  const { metar } = observation;
  return {
    ...observation,
    winds: metar && metar.windKt !== null ? runwayWinds({ ...metar, windKt: metar.windKt }, openEnds) : null,
    closedEnds,
    allClosed: airportClosed || (ends.length > 0 && openEnds.length === 0),
    otherClosures: notams.filter((_, index) => effects[index]!.unreadableClosure),
    notamFeed,
  };
}
