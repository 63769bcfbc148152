import * as v from "valibot";
import { ADVISORY_KINDS, HAZARDS, type AdvisoryList, type Tfr } from "@/engine/core/advisories";
import { isoTime } from "@/schemas/common";

const polygon = v.array(v.tuple([v.number(), v.number()]));

export const advisoryList: v.GenericSchema<unknown, AdvisoryList> = v.object({
  advisories: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(ADVISORY_KINDS),
      hazard: v.picklist(HAZARDS),
      title: v.string(),
      validFrom: isoTime,
      validTo: isoTime,
      baseFt: v.nullable(v.number()),
      topFt: v.nullable(v.number()),
      polygon,
      text: v.string(),
    }),
  ),
  coveredUntil: v.nullable(isoTime),
  unreadCount: v.number(),
});

export const tfr: v.GenericSchema<unknown, Tfr> = v.object({
  id: v.string(),
  title: v.string(),
  polygon,
  state: v.nullable(v.string()),
  activePeriods: v.nullable(v.array(v.object({ from: isoTime, to: v.nullable(isoTime) }))),
  heights: v.nullable(v.object({ baseFt: v.number(), topFt: v.number(), aboveGround: v.boolean() })),
  text: v.string(),
});
