import * as v from "valibot";
import { finite } from "@/schemas/common";

/** What the widgets are about, kept so that they can be drawn again while the app is closed. */
export const glanceRecord = v.object({
  airport: v.nullable(v.object({ ident: v.string(), stationId: v.string() })),
  trip: v.nullable(
    v.object({
      name: v.string(),
      word: v.string(),
      tone: v.picklist(["good", "caution", "bad"]),
      reason: v.string(),
      path: v.string(),
      /** By the device's clock. */
      judgedAtMs: finite,
      sample: v.boolean(),
    }),
  ),
});
export type GlanceSubjects = v.InferOutput<typeof glanceRecord>;
