import * as v from "valibot";
import { finite } from "@/schemas/common";

export const tileLayoutRecord = v.object({
  /** Null until the user changes the default layout. */
  tiles: v.nullable(
    v.array(v.object({ toolId: v.string(), size: v.picklist(["1x1", "2x1", "2x2"]), order: finite })),
  ),
});
