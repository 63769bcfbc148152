import * as v from "valibot";
import { ATIS_KINDS, type Atis, type ChartImage, type NavPoint } from "@/engine/core/aviation";
import { isoTime, position } from "@/schemas/common";

export const atis: v.GenericSchema<unknown, Atis> = v.object({
  kind: v.picklist(ATIS_KINDS),
  letter: v.string(),
  text: v.string(),
  issuedAt: v.nullable(isoTime),
});

export const navPoint: v.GenericSchema<unknown, NavPoint> = v.object({
  ident: v.string(),
  kind: v.picklist(["navaid", "fix"]),
  name: v.nullable(v.string()),
  ...position,
});

export const chartImage: v.GenericSchema<unknown, ChartImage> = v.object({
  version: v.string(),
  widthPx: v.number(),
  heightPx: v.number(),
});
