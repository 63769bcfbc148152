import { Hono } from "hono";
import * as v from "valibot";
import { HAZARD_HOURS_AHEAD, MODEL_HAZARDS } from "@/engine/core/models";
import { ALOFT_STEPS_PER_DEG } from "@/engine/core/roundedPosition";
import type { ModelFeeds } from "@/server/feeds/models/feeds";
import { positionQuery } from "./positionQuery";
import { checked, sendFeed } from "./replies";

const place = positionQuery(ALOFT_STEPS_PER_DEG);
const hazard = v.picklist(MODEL_HAZARDS, `The hazard is one of ${MODEL_HAZARDS.join(", ")}.`);
const hoursAhead = v.picklist(HAZARD_HOURS_AHEAD, `"hoursAhead" is one of ${HAZARD_HOURS_AHEAD.join(", ")}.`);

export function modelRoutes(models: ModelFeeds): Hono {
  return new Hono()
    .get("/aloft", async (context) =>
      sendFeed(context, await models.airColumn(checked(place, context.req.query()))),
    )
    .get("/aloft/:hazard", async (context) => {
      const query = context.req.query();
      const columnAt = models.hazards[checked(hazard, context.req.param("hazard"))];
      return sendFeed(
        context,
        await columnAt(checked(place, query), checked(hoursAhead, Number(query.hoursAhead))),
      );
    });
}
