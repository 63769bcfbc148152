import * as v from "valibot";
import type { Look } from "@/engine/decision/changes";
import { finite, isoTime } from "@/schemas/common";

export const lookRecord: v.GenericSchema<Look> = v.object({
  lookedAt: isoTime,
  plan: v.string(),
  verdict: v.picklist(["go", "caution", "no-go"]),
  complete: v.boolean(),
  concerns: v.array(
    v.object({
      key: v.string(),
      status: v.picklist(["caution", "fail", "unknown"]),
      at: v.string(),
      text: v.string(),
      value: v.nullable(finite),
    }),
  ),
});
