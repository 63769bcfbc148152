import * as v from "valibot";
import { HAZARDS } from "@/engine/core/advisories";
import { IMSAFE_ITEMS } from "@/engine/core/pilot";
import { toIso } from "@/engine/core/time";
import { MAX_WAYPOINTS } from "@/engine/core/trips";
import { finite, isoTime } from "@/schemas/common";
import { minimumsRecord, observationRecord } from "@/schemas/records/pilot";
import { aircraftFields, tripFields, waypointFields } from "@/schemas/records/trips";
import { SNAPSHOT_REACH_MS } from "@/server/feeds/aviation/advisories/gairmets";

const NO_WEIGHTS = {
  tailNumber: "",
  typeCode: "",
  example: false,
  fuelLbPerGal: 6,
  icingApproved: false,
  emptyWeightLb: null,
  emptyArmIn: null,
  maxGrossLb: null,
  fuelArmIn: null,
  stations: [],
  envelope: [],
  takeoffFigures: [],
  landingFigures: [],
};

/** An object whose fields, where left out or null, are taken from `defaults` or stay left out. */
function lenient<Output>(
  schema: v.GenericSchema<unknown, Output>,
  defaults: object = {},
): v.GenericSchema<unknown, Output> {
  return v.pipe(
    v.looseObject({}),
    v.transform((given): unknown => ({
      ...defaults,
      ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== null)),
    })),
    schema,
  );
}

const waypoint = v.object({
  ...waypointFields,
  kind: v.optional(waypointFields.kind),
  lat: v.optional(waypointFields.lat),
  lon: v.optional(waypointFields.lon),
});

const trip = v.object({
  ...tripFields,
  waypoints: v.pipe(
    v.array(lenient(waypoint)),
    v.minLength(1, "a trip needs a waypoint"),
    v.maxLength(MAX_WAYPOINTS, `a trip takes at most ${MAX_WAYPOINTS} waypoints`),
  ),
});

const givenAdvisory = v.object({
  kind: v.picklist(["AIRMET", "SIGMET", "CWA"]),
  hazard: v.picklist(HAZARDS),
  validFrom: isoTime,
  validTo: isoTime,
  baseFt: v.nullish(finite, null),
  topFt: v.nullish(finite, null),
  polygon: v.array(v.tuple([finite, finite])),
});

/** An AIRMET for one instant is a G-AIRMET snapshot. */
const advisory = v.pipe(
  givenAdvisory,
  v.transform((given) => {
    const atMs = Date.parse(given.validFrom);
    if (given.kind !== "AIRMET" || atMs !== Date.parse(given.validTo)) return given;
    return { ...given, validFrom: toIso(atMs - SNAPSHOT_REACH_MS), validTo: toIso(atMs + SNAPSHOT_REACH_MS) };
  }),
);

export const tripRequest = v.object({
  now: isoTime,
  trip: lenient(trip, { rules: "VFR", cruiseAltFt: null }),
  minimums: lenient(minimumsRecord, { name: "Replay" }),
  aircraft: v.nullish(lenient(v.object(aircraftFields), NO_WEIGHTS), null),
  imsafe: v.nullish(lenient(v.object(v.entriesFromList(IMSAFE_ITEMS, v.optional(v.boolean())))), null),
  notamsConfirmed: v.nullish(v.boolean(), false),
  advisoriesConfirmed: v.nullish(v.boolean(), false),
  observations: v.nullish(v.array(observationRecord), []),
  reports: v.nullish(v.array(v.string()), []),
  advisories: v.nullish(v.array(advisory), []),
  feedsDown: v.nullish(v.array(v.picklist(["metar", "taf", "advisories", "notams"])), []),
  advice: v.nullish(v.boolean(), false),
});
export type TripRequest = v.InferOutput<typeof tripRequest>;

export const decodeRequest = v.object({ now: isoTime, decode: v.string(), at: v.nullish(isoTime) });
export type DecodeRequest = v.InferOutput<typeof decodeRequest>;

export function readRequest<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const { success, output, issues } = v.safeParse(schema, json, { abortEarly: true });
  if (!success) throw new Error(`${v.getDotPath(issues[0]) ?? "request"}: ${issues[0].message}`);
  return output;
}
