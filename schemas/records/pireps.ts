import * as v from "valibot";
import { PIREP_INTENSITIES } from "@/engine/core/reports";
import { FILING_OUTCOMES, PIREP_TYPES, SKY_COVERS, type OwnPirep } from "@/engine/weather/pirepEncoding";
import { finite, isoTime } from "@/schemas/common";

export const ownPirepRecord: v.GenericSchema<OwnPirep> = v.object({
  observedAt: isoTime,
  sample: v.boolean(),
  outcome: v.nullable(v.picklist(FILING_OUTCOMES)),
  content: v.object({
    location: v.string(),
    altitudeFt: finite,
    aircraftType: v.string(),
    type: v.picklist(PIREP_TYPES),
    intensity: v.optional(v.picklist(PIREP_INTENSITIES)),
    skyCover: v.optional(v.picklist(SKY_COVERS)),
    cloudBaseFt: v.optional(finite),
    visibilitySm: v.optional(finite),
    tempC: v.optional(finite),
    remarks: v.optional(v.string()),
  }),
});
