import lookUpTimeZone from "@photostructure/tz-lookup";
import { failedFeed, type Feed } from "@/engine/core/feed";
import type { Forecast, ForecastDay, ForecastParts, ObservedWeather } from "@/engine/core/forecast";
import { distanceNm, type Position } from "@/engine/core/geometry";
import { minutesSince } from "@/engine/core/time";
import { loadAirports } from "@/server/airports";
import type { Backend } from "@/server/backend";
import { nbmFeed } from "@/server/feeds/models/nbm";
import { joinedSteps } from "@/server/feeds/models/packGuidance";
import { briefWaitMs, combineFeeds } from "@/server/feeds/models/runs";
import { airNowFeed, nearestAirQuality } from "./airNow";
import { DAY_ROWS, guidanceDays } from "./guidanceDays";
import { nwsFeeds } from "./nws";
import type { NwsStation } from "./nwsReplies";
import { sunAround } from "./sunEvents";
import { uvFeed } from "./uv";

/** For the whole chain of requests, inside the app's 10 s. */
const DEADLINE_MS = 7000;
const FARTHEST_STATION_NM = 40;
const STATIONS_TRIED = 2;
const SILENT_STATION_MIN = 120;

/** A part of a feed that works, which may still have nothing for this place. */
function partFor<Whole, Part>(feed: Feed<Whole>, pick: (data: Whole) => Part | null | undefined): Feed<Part> {
  const data = feed.data === null ? null : (pick(feed.data) ?? null);
  return data === null ? failedFeed(feed.failure ?? "not-covered") : { ...feed, data };
}

/** Asks for what another feed leads to, or fails as that feed did. */
async function follow<Link, T>(link: Feed<Link>, ask: (link: Link) => Promise<Feed<T>>): Promise<Feed<T>> {
  return link.data === null ? failedFeed(link.failure ?? "unavailable") : ask(link.data);
}

export function createForecastFeed(backend: Backend): (position: Position) => Promise<Feed<Forecast>> {
  const nws = nwsFeeds(backend);
  const nbm = [nbmFeed(backend, "nbe", DAY_ROWS), nbmFeed(backend, "nbx", DAY_ROWS)];
  const airNow = airNowFeed(backend);
  const uvOfTown = uvFeed(backend);

  async function observedAt(stations: NwsStation[], leftMs: () => number): Promise<Feed<ObservedWeather>> {
    let observed = failedFeed<ObservedWeather>("not-covered");
    for (const { id, name } of stations.slice(0, STATIONS_TRIED)) {
      observed = partFor(await nws.observations(id, leftMs()), (readings) => {
        const newest = readings.at(-1);
        if (!newest || minutesSince(newest.time, backend.nowMs()) > SILENT_STATION_MIN) return null;
        const { pressureInHg: _, ...latest } = newest;
        const pressures = readings.flatMap(({ time, pressureInHg: inHg }) => (inHg ? [{ time, inHg }] : []));
        return { stationName: name, latest, pressures };
      });
      if (observed.data || observed.failure === "timeout") break;
    }
    return observed.failure === "not-covered" && stations.length > 0 ? failedFeed("unavailable") : observed;
  }

  /** The bulletins give no positions, so the nearest airport or station that is in them stands in. */
  async function guidanceAt(
    position: Position,
    stations: Promise<Feed<NwsStation[]>>,
  ): Promise<Feed<ForecastDay[]>> {
    const feeds = await Promise.all(nbm.map((read) => read(briefWaitMs(backend))));
    const stationIds =
      (await stations).data?.map(({ id }) => id) ??
      loadAirports()
        .near(position, FARTHEST_STATION_NM)
        .map(({ airport }) => airport.stationId);
    return partFor(
      combineFeeds(feeds, (bulletins) => bulletins),
      (bulletins) => {
        const steps = stationIds.map((id) => joinedSteps(bulletins, id)).find(({ length }) => length > 0);
        return steps && guidanceDays(steps, position.lon);
      },
    );
  }

  return async (position) => {
    const startedAtMs = backend.nowMs();
    const leftMs = (): number => Math.max(0, startedAtMs + DEADLINE_MS - backend.nowMs());
    const point = await nws.point(`${position.lat},${position.lon}`);
    if (point.failure === "not-covered") return failedFeed("not-covered");

    const stations = follow(
      partFor(point, ({ observationStations }) => observationStations),
      async (path) =>
        partFor(await nws.stations(path, leftMs()), (all) =>
          all.filter((station) => distanceNm(position, station) <= FARTHEST_STATION_NM),
        ),
    );
    const [observed, hours, days, laterDays, areas, uv] = await Promise.all([
      stations.then((near) => follow(near, (list) => observedAt(list, leftMs))),
      follow(
        partFor(point, ({ forecastHourly }) => forecastHourly),
        (path) => nws.hours(path, leftMs()),
      ),
      follow(
        partFor(point, ({ forecast }) => forecast),
        (path) => nws.days(path, leftMs()),
      ),
      guidanceAt(position, stations),
      airNow(leftMs()),
      follow(
        partFor(point, ({ relativeLocation }) => relativeLocation?.properties),
        async ({ city, state }): Promise<ForecastParts["uv"]> =>
          city && state ? uvOfTown(city, state, leftMs()) : failedFeed("not-covered"),
      ),
    ]);
    const airQuality = partFor(areas, (all) => nearestAirQuality(all, position));
    const parts: ForecastParts = { observed, hours, days, guidanceDays: laterDays, airQuality, uv };

    const fetchedAt = Object.values(parts)
      .flatMap((part: Feed<unknown>) => part.fetchedAt ?? [])
      .sort()
      .at(-1);
    if (!fetchedAt) return failedFeed(hours.failure ?? "unavailable");
    const timeZone = point.data?.timeZone ?? lookUpTimeZone(position.lat, position.lon);
    return { data: { timeZone, ...sunAround(position, startedAtMs), parts }, fetchedAt, failure: null };
  };
}
