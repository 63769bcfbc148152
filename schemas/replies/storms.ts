import * as v from "valibot";
import type { LonLat } from "@/engine/core/geometry";
import type { CellAlerts, PushMessage, StormAlertList, StormMotion } from "@/engine/core/storms";
import { isoTime, position } from "@/schemas/common";

const isLonLat = (point: unknown): boolean =>
  Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);

/** Checked in one step, because a national list holds thousands of points. */
const rings = v.array(v.custom<LonLat[]>((ring) => Array.isArray(ring) && ring.every(isLonLat)));

const alertListFields = {
  alerts: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(["warning", "watch"]),
      title: v.string(),
      validFrom: isoTime,
      validTo: isoTime,
      rings,
      roughRings: rings,
    }),
  ),
  unreadCount: v.number(),
};

export const stormAlertList: v.GenericSchema<unknown, StormAlertList> = v.object(alertListFields);
export const cellAlerts: v.GenericSchema<unknown, CellAlerts> = v.object({
  ...alertListFields,
  servedRings: rings,
});

export const stormMotions: v.GenericSchema<unknown, StormMotion[]> = v.array(
  v.object({
    ...position,
    towardDeg: v.nullable(v.number()),
    speedKt: v.nullable(v.number()),
    observedAt: isoTime,
  }),
);

export const radarFrames = v.pipe(v.array(isoTime), v.nonEmpty());

export const pushMessage: v.GenericSchema<unknown, PushMessage> = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  title: v.string(),
  body: v.string(),
  sample: v.boolean(),
});

export const pushOffer = v.object({ platforms: v.array(v.string()), vapidPublicKey: v.nullable(v.string()) });
