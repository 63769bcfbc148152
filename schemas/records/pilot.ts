import * as v from "valibot";
import {
  IMSAFE_ITEMS,
  type Confirmation,
  type ImsafeCheck,
  type Minimums,
  type PilotObservation,
} from "@/engine/core/pilot";
import { finite, isoTime } from "@/schemas/common";

export const minimumsRecord: v.GenericSchema<Minimums> = v.object({
  name: v.string(),
  ceilingFt: finite,
  visibilitySm: finite,
  maxCrosswindKt: finite,
  maxGustKt: finite,
  nightAllowed: v.boolean(),
  nightCeilingFt: v.optional(finite),
  nightVisibilitySm: v.optional(finite),
  enrouteCeilingFt: v.optional(finite),
  maxGustSpreadKt: v.optional(finite),
  minRunwayFt: v.optional(finite),
  pavedOnly: v.optional(v.boolean()),
  maxDensityAltitudeFt: v.optional(finite),
  fuelReserveMin: v.optional(finite),
});

export const imsafeRecord: v.GenericSchema<ImsafeCheck> = v.object({
  createdAt: isoTime,
  items: v.record(v.picklist(IMSAFE_ITEMS), v.boolean()),
  notes: v.string(),
});

export const confirmationRecord: v.GenericSchema<Confirmation> = v.object({
  subject: v.picklist(["notams", "advisories"]),
  confirmedAt: isoTime,
  idents: v.array(v.string()),
});

export const observationRecord: v.GenericSchema<PilotObservation> = v.object({
  airportIdent: v.string(),
  observedAt: isoTime,
  windDirDeg: v.nullable(finite),
  windKt: v.nullable(finite),
  gustKt: v.nullable(finite),
  visibilitySm: v.nullable(finite),
  ceilingFt: v.nullable(v.union([finite, v.literal("none")])),
});

export const activeRecord = v.object({
  minimumsId: v.nullable(v.string()),
  /** The trip last judged, on either screen. */
  routeId: v.nullable(v.string()),
});
