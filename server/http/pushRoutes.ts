import { Hono, type Context } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { HTTPException } from "hono/http-exception";
import * as v from "valibot";
import { MAX_ALERT_RADIUS_MI, MAX_AREAS_PER_DEVICE, PUSH_PLATFORMS } from "@/engine/core/storms";
import { MINUTE_MS } from "@/engine/core/time";
import { position } from "@/schemas/common";
import type { PushService } from "@/server/alerts/pushService";
import type { Backend } from "@/server/backend";
import { callerKey } from "./limits";
import { checked } from "./replies";

const CHANGES_PER_CALLER = { limit: 120, windowMs: 10 * MINUTE_MS };
const LONGEST_TOKEN = 1_500;

const device = {
  platform: v.picklist(PUSH_PLATFORMS),
  token: v.pipe(v.string(), v.maxLength(LONGEST_TOKEN)),
};
const areaId = v.message(v.pipe(v.string(), v.uuid()), "An area's id is a UUID.");
const removal = v.message(v.object(device), 'Give "platform" and "token".');
const registration = v.message(
  v.object({
    ...device,
    ...position,
    radiusMi: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_ALERT_RADIUS_MI)),
  }),
  `Give "platform", "token", "lat", "lon" and a whole "radiusMi" from 1 to ${MAX_ALERT_RADIUS_MI}.`,
);

const bodyOf = (context: Context): Promise<unknown> => context.req.json().catch(() => null);

/** No route reads an area back, and changing one takes the token that it was made with. */
export function pushRoutes(backend: Backend, push: PushService): Hono {
  return new Hono()
    .get("/push", (context) =>
      context.json({
        platforms: PUSH_PLATFORMS.filter((platform) => push.senders[platform]),
        vapidPublicKey: backend.settings.VAPID_PUBLIC_KEY ?? null,
      }),
    )
    .use(
      "/push/areas/*",
      rateLimiter({
        ...CHANGES_PER_CALLER,
        keyGenerator: callerKey(backend),
        message: { error: "Too many changes. Try again later." },
      }),
    )
    .put("/push/areas/:id", async (context) => {
      const area = {
        ...checked(registration, await bodyOf(context)),
        areaId: checked(areaId, context.req.param("id")),
      };
      const sender = push.senders[area.platform];
      if (!sender)
        throw new HTTPException(501, { message: "This server is not set up for this platform's push." });
      const token = sender.readToken(area.token);
      if (!token) throw new HTTPException(400, { message: "This is not a token of a known push service." });
      const outcome = push.save({ ...area, token });
      if (outcome === "device-full")
        throw new HTTPException(409, { message: `A device can have ${MAX_AREAS_PER_DEVICE} areas.` });
      if (outcome === "server-full")
        throw new HTTPException(507, { message: "This server holds all the areas it can." });
      return context.body(null, 204);
    })
    .post("/push/areas/:id/removal", async (context) => {
      const { platform, token } = checked(removal, await bodyOf(context));
      push.remove(
        push.senders[platform]?.readToken(token) ?? token,
        checked(areaId, context.req.param("id")),
      );
      return context.body(null, 204);
    });
}
