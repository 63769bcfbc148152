import * as v from "valibot";
import { isTombstone, type Stored } from "@/engine/core/records";
import { isoTime } from "@/schemas/common";

export const FORMAT_VERSION = 1;

const stamp = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  updatedAt: isoTime,
  formatVersion: v.number(),
});

/** Checks a record from storage, a sync or a backup. Fields that this version does not know are kept. */
export function checkRecord<T>(fields: v.GenericSchema<T>, value: unknown): Stored<T> | "damaged" | "newer" {
  if (!v.is(stamp, value)) return "damaged";
  if (value.formatVersion > FORMAT_VERSION) return "newer";
  return isTombstone(value) || v.is(fields, value) ? (value as Stored<T>) : "damaged";
}
