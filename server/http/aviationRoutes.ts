import { Hono, type Context } from "hono";
import { mapFeed, type Feed } from "@/engine/core/feed";
import { toIso } from "@/engine/core/time";
import { locateMetar, locateTaf } from "@/engine/weather/stationReports";
import type { Backend } from "@/server/backend";
import { listFor, US_REGIONS } from "@/server/feeds/aviation/advisories/heldAdvisories";
import { gatherArea, pirepsNear } from "@/server/feeds/aviation/area";
import { chartFile, type HeldChart } from "@/server/feeds/aviation/charts";
import type { AviationFeeds } from "@/server/feeds/aviation/feeds";
import { reportsIn } from "@/server/feeds/aviation/reports/stations";
import type { ModelFeeds } from "@/server/feeds/models/feeds";
import * as query from "./aviationQueries";
import { cachePolicy, checked, preparedRoute, sendFeed } from "./replies";

/** Their replies are complete as they are: see `preparedRoute`. */
export function stationRoutes(backend: Backend, { metars, tafs }: AviationFeeds): Hono {
  const idsOf = (context: Context): string[] => checked(query.stationIds, context.req.query("ids"));
  return new Hono()
    .get(
      "/metar",
      preparedRoute(backend, metars, idsOf, ({ byId }, ids) => reportsIn(byId, ids).map(locateMetar)),
    )
    .get(
      "/taf",
      preparedRoute(backend, tafs, idsOf, ({ byId }, ids) => reportsIn(byId, ids).map(locateTaf)),
    );
}

export function aviationRoutes(backend: Backend, aviation: AviationFeeds, models: ModelFeeds): Hono {
  const advisoryFeeds = { AIRMET: aviation.airmets, SIGMET: aviation.sigmets, CWA: aviation.cwas };
  const airportOf = (context: Context): string => checked(query.airportId, context.req.query("id"));
  const chartOf = (context: Context): Promise<Feed<HeldChart>> =>
    aviation.charts(chartFile(checked(query.chartChoice, context.req.param())));

  return new Hono()
    .get("/area", async (context) => {
      const data = await gatherArea(aviation, models, checked(query.cells, context.req.query("cells")));
      const parts: Feed<unknown>[] = Object.values(data);
      // The newest part's time, so that the ETag holds for as long as the weather does.
      const fetchedAt =
        parts
          .flatMap((part) => part.fetchedAt ?? [])
          .sort()
          .at(-1) ?? toIso(backend.nowMs());
      return context.json({ data, fetchedAt, failure: null }, 200, { "Cache-Control": cachePolicy(parts) });
    })
    .get("/pireps", async (context) => {
      const cell = checked(query.cell, context.req.query("cell"));
      const radiusNm = checked(query.radiusNm, context.req.query("radiusNm"));
      return sendFeed(
        context,
        mapFeed(await aviation.pireps(), (all) => pirepsNear(all, cell, radiusNm)),
      );
    })
    .get("/advisories", async (context) => {
      const feed = await advisoryFeeds[checked(query.advisoryKind, context.req.query("kind"))]();
      return sendFeed(
        context,
        mapFeed(feed, (held) => listFor(held, US_REGIONS)),
      );
    })
    .get("/tfrs", async (context) => sendFeed(context, await aviation.tfrs()))
    .get("/notams", async (context) => sendFeed(context, await aviation.notams(airportOf(context))))
    .get("/datis", async (context) => sendFeed(context, await aviation.datis(airportOf(context))))
    .get("/navpoints", async (context) =>
      sendFeed(context, await aviation.navPoints(checked(query.pointIds, context.req.query("ids")).join())),
    )
    .get("/charts/:product/:region/:hour", async (context) =>
      sendFeed(
        context,
        mapFeed(await chartOf(context), ({ image }) => image),
      ),
    )
    .get("/charts/:product/:region/:hour/image.png", async (context) => {
      const { data } = await chartOf(context);
      if (!data) return context.json({ error: "The picture is not available." }, 503);
      const isNamed = context.req.query("version") === data.image.version;
      return context.body(new Uint8Array(data.png), 200, {
        "Content-Type": "image/png",
        "Cache-Control": isNamed ? "public, max-age=21600, immutable" : "no-cache",
      });
    });
}
