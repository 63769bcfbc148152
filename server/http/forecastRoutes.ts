import { Hono } from "hono";
import { FORECAST_STEPS_PER_DEG } from "@/engine/core/roundedPosition";
import type { Backend } from "@/server/backend";
import { createForecastFeed } from "@/server/feeds/forecast/feeds";
import { positionQuery } from "./positionQuery";
import { checked, sendFeed } from "./replies";

const place = positionQuery(FORECAST_STEPS_PER_DEG);

export function forecastRoutes(backend: Backend): Hono {
  const forecastAt = createForecastFeed(backend);
  return new Hono().get("/forecast", async (context) =>
    sendFeed(context, await forecastAt(checked(place, context.req.query()))),
  );
}
