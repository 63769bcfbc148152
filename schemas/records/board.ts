import * as v from "valibot";
import { TILE_SIZES } from "@/engine/records/tiles";
import { finite } from "@/schemas/common";

export const tileLayoutRecord = v.object({
  /** Null until the user changes the default layout. */
  tiles: v.nullable(v.array(v.object({ toolId: v.string(), size: v.picklist(TILE_SIZES), order: finite }))),
});
