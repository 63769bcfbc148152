import { Hono } from "hono";
import * as v from "valibot";
import { mapFeed } from "@/engine/core/feed";
import { RADAR_REGION_NAMES } from "@/engine/core/storms";
import { createPushService } from "@/server/alerts/pushService";
import type { Backend } from "@/server/backend";
import { createAlertFeed } from "@/server/feeds/storms/alertFeed";
import { alertAdvisories, alertsForMap, alertsInCell, alertText } from "@/server/feeds/storms/alertViews";
import { createDiscussionFeed } from "@/server/feeds/storms/discussions";
import { createOutlookFeed } from "@/server/feeds/storms/outlooks";
import { createRadar } from "@/server/feeds/storms/radar";
import { createStormTrackFeed } from "@/server/feeds/storms/stormTracks";
import { cell } from "./aviationQueries";
import { pushRoutes } from "./pushRoutes";
import { checked, sendFeed } from "./replies";

const kind = v.picklist(
  ["MCD", "outlook", "warning", "watch"],
  'Give "kind" as MCD, outlook, warning or watch.',
);
const region = v.picklist(RADAR_REGION_NAMES, `The region is one of ${RADAR_REGION_NAMES.join(", ")}.`);

const TILE_PATH =
  "/storms/radar/:region/:timeMs{\\d+}/:zoom{\\d+}/:column{\\d+}/:row{\\d+}/:file{(?:day|night)\\.png}";

export function stormRoutes(backend: Backend): Hono {
  const alerts = createAlertFeed(backend);
  const spcFeeds = { MCD: createDiscussionFeed(backend), outlook: createOutlookFeed(backend) };
  const tracks = createStormTrackFeed(backend);
  const radar = createRadar(backend);

  return new Hono()
    .route("/", pushRoutes(backend, createPushService(backend, alerts)))
    .get("/storms/advisories", async (context) => {
      const asked = checked(kind, context.req.query("kind"));
      if (asked === "MCD" || asked === "outlook") return sendFeed(context, await spcFeeds[asked]());
      return sendFeed(
        context,
        mapFeed(await alerts(), (list) => alertAdvisories(list, asked)),
      );
    })
    .get("/storms/alerts", async (context) => sendFeed(context, mapFeed(await alerts(), alertsForMap)))
    .get("/storms/alerts/:id", async (context) =>
      // No shared cache: an answer from before a warning was issued would say that it is over.
      context.json(mapFeed(await alerts(), (list) => alertText(list, context.req.param("id")))),
    )
    .get("/storms/cell-alerts", async (context) => {
      const asked = checked(cell, context.req.query("cell"));
      return sendFeed(
        context,
        mapFeed(await alerts(), (list) => alertsInCell(list, asked)),
      );
    })
    .get("/storms/motions", async (context) =>
      sendFeed(
        context,
        mapFeed(await alerts(), ({ motions }) => motions),
      ),
    )
    .get("/storms/tracks", async (context) =>
      sendFeed(context, await tracks(checked(cell, context.req.query("cell")))),
    )
    .get("/storms/radar/:region", async (context) =>
      sendFeed(context, await radar.frames(checked(region, context.req.param("region")))),
    )
    .get(TILE_PATH, async (context) => {
      const param = (name: string): number => Number(context.req.param(name));
      const tile = await radar.tile({
        region: checked(region, context.req.param("region")),
        timeMs: param("timeMs"),
        zoom: param("zoom"),
        column: param("column"),
        row: param("row"),
        night: context.req.param("file") === "night.png",
      });
      if (tile === "unlisted") return context.json({ error: "The radar has no such frame or tile." }, 404);
      if (tile === "failed")
        return context.json({ error: "The radar's source did not send this picture." }, 502);
      return context.body(new Uint8Array(tile), 200, {
        "Content-Type": "image/png",
        "Cache-Control": "public, max-age=7200, immutable",
      });
    });
}
