import * as v from "valibot";
import { finite, position } from "@/schemas/common";

export const alertAreaRecord = v.object({
  ...position,
  radiusMi: finite,
  /** These two stay on the device. */
  placeId: v.string(),
  name: v.string(),
  /** Made under sample weather, and so known only to the local channel. */
  sample: v.boolean(),
  /** False once switched off. The record is removed when the backend has been told. */
  wanted: v.boolean(),
  pushToken: v.nullable(v.string()),
  /** The backend and radius of the last registration that succeeded. Any other value is pending. */
  registeredAs: v.nullable(v.string()),
});
export type AlertArea = v.InferOutput<typeof alertAreaRecord>;
