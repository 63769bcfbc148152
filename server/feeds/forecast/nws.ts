import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { keyedFeed } from "@/server/cache/sharedFeed";
import { UPSTREAMS } from "@/server/upstreams";
import {
  readDays,
  readHours,
  readObservations,
  readPoint,
  readStations,
  type Observation,
} from "./nwsReplies";

/** Warnings come from the same provider, and no run on forecasts may crowd them out. */
const REQUESTS_PER_MINUTE = UPSTREAMS.nws.requestsPerMinute / 2;
const RETRIES_AFTER_500 = 2;
const PLACES_HELD = 1000;
const STATIONS_PER_PLACE = 12;

/** The last reading of each hour, and whatever came after the hour began. */
function thinned(observations: Observation[]): Observation[] {
  const usable = observations.filter(({ tempC }) => tempC !== null);
  return [...new Map(usable.map((observation) => [observation.time.slice(0, 13), observation])).values()];
}

/** The feeds of api.weather.gov. All but `point` are keyed by a path or an id that `point` leads to. */
export function nwsFeeds(backend: Backend) {
  let askedAtMs: number[] = [];

  async function ask(path: string, retries = RETRIES_AFTER_500): Promise<unknown> {
    askedAtMs = askedAtMs.filter((timeMs) => backend.nowMs() - timeMs < MINUTE_MS);
    if (askedAtMs.length >= REQUESTS_PER_MINUTE) throw new FeedError("unavailable", "request budget spent");
    askedAtMs.push(backend.nowMs());
    try {
      const body = await backend.ask("nws", path, { maxBytes: 4_000_000 });
      return JSON.parse(body.toString());
    } catch (error) {
      if (error instanceof FeedError && error.status === 500 && retries > 0) return ask(path, retries - 1);
      throw error;
    }
  }

  const feed = <T>(name: string, refreshMs: number, load: (key: string, held: T | null) => Promise<T>) =>
    keyedFeed(backend, { name: `NWS ${name}`, refreshMs, maxKeys: PLACES_HELD, load });

  return {
    point: feed("points", 6 * HOUR_MS, async (latLon) => {
      try {
        return readPoint(await ask(`/points/${latLon}`));
      } catch (error) {
        const outside = error instanceof FeedError && error.status === 404;
        throw outside ? new FeedError("not-covered", "outside the forecast area") : error;
      }
    }),
    hours: feed("hourly forecast", 20 * MINUTE_MS, async (path) =>
      readHours(await ask(path), backend.nowMs()),
    ),
    days: feed("daily forecast", 20 * MINUTE_MS, async (path) => readDays(await ask(path), backend.nowMs())),
    stations: feed("stations", DAY_MS, async (path) =>
      readStations(await ask(path)).slice(0, STATIONS_PER_PLACE),
    ),
    /** A day of readings. A large airport sends 290 a day, so only those not yet held are asked for. */
    observations: feed<Observation[]>("observations", 10 * MINUTE_MS, async (stationId, held) => {
      const dayAgo = toIso(backend.nowMs() - DAY_MS);
      const kept = (held ?? []).filter(({ time }) => time >= dayAgo);
      const start = `${(kept.at(-1)?.time ?? dayAgo).slice(0, 19)}Z`;
      const reply = await ask(`/stations/${encodeURIComponent(stationId)}/observations?start=${start}`);
      return thinned([...kept, ...readObservations(reply)]);
    }),
  };
}
