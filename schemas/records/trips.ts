import * as v from "valibot";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Route, Waypoint } from "@/engine/core/trips";
import { finite, isoTime, position } from "@/schemas/common";

const optionalNumber = v.optional(finite);
const rules = v.picklist(["VFR", "IFR"]);
const loadsLb = v.optional(v.record(v.string(), finite));
const windAloft = v.optional(v.object({ dirDeg: finite, kt: finite }));

export const waypointFields = {
  ...position,
  ident: v.string(),
  kind: v.picklist(["airport", "navaid", "fix", "coordinates"]),
  name: v.optional(v.string()),
  stop: v.optional(v.boolean()),
  groundMin: optionalNumber,
  addFuelGal: optionalNumber,
  loadsLb,
  tempC: optionalNumber,
  alternateIdent: v.optional(v.string()),
  cruiseAltFt: optionalNumber,
  rules: v.optional(rules),
  windAloft,
  highestTerrainFt: optionalNumber,
} satisfies Record<keyof Waypoint, unknown>;

export const tripFields = {
  departureTime: isoTime,
  rules,
  cruiseAltFt: v.nullable(finite),
  waypoints: v.array(v.object(waypointFields)),
  durationMin: optionalNumber,
  cruiseTasKt: optionalNumber,
  fuelOnBoardGal: optionalNumber,
  taxiGal: optionalNumber,
  reserveMin: optionalNumber,
  loadsLb,
  windAloft,
  oxygenCarried: v.optional(v.boolean()),
};

export const routeRecord: v.GenericSchema<Route> = v.object({
  ...tripFields,
  name: v.string(),
  aircraftId: v.nullable(v.string()),
  leaveNow: v.boolean(),
});

const handbookFigures = v.array(
  v.object({
    weightLb: finite,
    pressureAltitudeFt: finite,
    tempC: finite,
    groundRollFt: finite,
    over50FtFt: finite,
  }),
);

export const aircraftFields = {
  tailNumber: v.string(),
  typeCode: v.string(),
  example: v.boolean(),
  cruiseTasKt: finite,
  cruiseBurnGph: finite,
  usableFuelGal: finite,
  fuelLbPerGal: finite,
  icingApproved: v.boolean(),
  emptyWeightLb: v.nullable(finite),
  emptyArmIn: v.nullable(finite),
  maxGrossLb: v.nullable(finite),
  fuelArmIn: v.nullable(finite),
  stations: v.array(v.object({ name: v.string(), armIn: finite, maxLb: v.nullable(finite) })),
  envelope: v.array(v.object({ weightLb: finite, fwdCgIn: finite, aftCgIn: finite })),
  takeoffFigures: handbookFigures,
  landingFigures: handbookFigures,
};

export const aircraftRecord: v.GenericSchema<AircraftProfile> = v.object(aircraftFields);
