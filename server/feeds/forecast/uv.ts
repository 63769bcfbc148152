import * as v from "valibot";
import type { Feed } from "@/engine/core/feed";
import type { UvForecast } from "@/engine/core/forecast";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { keyedFeed } from "@/server/cache/sharedFeed";

const WALL_TIME = /^(\w{3})\/(\d\d?)\/(\d{4}) (\d\d?) ([AP])M$/;

const uvReply = v.array(
  v.object({
    ORDER: v.number(),
    DATE_TIME: v.pipe(v.string(), v.regex(WALL_TIME)),
    UV_VALUE: v.pipe(v.number(), v.minValue(0)),
  }),
);

/** Late rows can carry the wrong date, so the first row's stands and the day ends when the hours turn back. */
export function readUv(reply: unknown): UvForecast {
  const rows = v.parse(uvReply, reply).sort((a, b) => a.ORDER - b.ORDER);
  if (!rows[0]) throw new FeedError("not-covered", "no forecast for this town");
  const [, month, day, year] = WALL_TIME.exec(rows[0].DATE_TIME)!;
  const hours = rows.map(({ DATE_TIME, UV_VALUE }) => {
    const [, , , , hour, half] = WALL_TIME.exec(DATE_TIME)!;
    return { hour: (Number(hour) % 12) + (half === "P" ? 12 : 0), index: UV_VALUE };
  });
  const midnight = hours.findIndex(({ hour }, row) => hour <= (hours[row - 1]?.hour ?? -1));
  return {
    date: toIso(Date.parse(`${month} ${day} ${year} UTC`)).slice(0, 10),
    hours: midnight < 0 ? hours : hours.slice(0, midnight),
  };
}

/** The EPA forecasts by town, and not by position. */
export function uvFeed(
  backend: Backend,
): (city: string, state: string, longestWaitMs: number) => Promise<Feed<UvForecast>> {
  const towns = keyedFeed(backend, {
    name: "EPA UV",
    refreshMs: HOUR_MS,
    maxKeys: 1000,
    async load(town) {
      const body = await backend.ask("epa", `/dmapservice/getEnvirofactsUVHOURLY/${town}/JSON`, {
        maxBytes: 100_000,
      });
      return readUv(JSON.parse(body.toString()));
    },
  });
  return (city, state, longestWaitMs) =>
    towns(`CITY/${encodeURIComponent(city)}/STATE/${encodeURIComponent(state)}`, longestWaitMs);
}
