import { createHash } from "node:crypto";
import * as v from "valibot";
import { wrap360 } from "@/engine/core/angles";
import type { LonLat } from "@/engine/core/geometry";
import type { StormAlert, StormMotion } from "@/engine/core/storms";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { isoTime } from "@/schemas/common";
import { FeedError } from "@/server/backend";
import { polygonsSchema } from "./rings";

/** Somewhere in the country a message is sent every few minutes. */
const FROZEN_AFTER_MS = 6 * HOUR_MS;
const VTEC = /^\/([OTEX])\.([A-Z]{3})\.([A-Z]{4})\.([A-Z]{2})\.([A-Z])\.(\d{4})\./;
const ZONE = /\/zones\/([a-z]+\/[A-Z]{2}[CZ]\d{3})$/;
const ENDING_ACTIONS = ["CAN", "UPG"];
const SEVERITIES = ["Unknown", "Minor", "Moderate", "Severe", "Extreme"];
const DAMAGE_THREATS: Record<string, number> = { CONSIDERABLE: 2, DESTRUCTIVE: 4, CATASTROPHIC: 4 };
const WARNING_RANK = 20;

export interface NwsAlert extends Omit<StormAlert, "rings" | "roughRings"> {
  /** The ids of the messages that this one replaces. */
  earlierIds: string[];
  /** The same for every message about one event. Null without VTEC: `earlierIds` then link the messages. */
  eventKey: string | null;
  /** Within an event, a rise is an upgrade. */
  rank: number;
  /** The message only says that the event is about to run out. */
  expiring: boolean;
  convective: boolean;
  areaText: string;
  /** One sentence, for a notification. */
  summary: string;
  text: string;
  polygons: LonLat[][];
  /** Such as "county/MOC029". Empty when there is a polygon. */
  zoneKeys: string[];
  /** FIPS codes. */
  counties: string[];
}

export interface NwsAlerts {
  alerts: NwsAlert[];
  motions: StormMotion[];
  unreadCount: number;
}

const optionalText = v.nullish(v.string(), "");
const texts = v.nullish(v.array(v.string()), []);

const featureSchema = v.object({
  geometry: v.fallback(polygonsSchema, []),
  properties: v.object({
    id: v.string(),
    event: v.string(),
    status: v.string(),
    messageType: v.string(),
    severity: optionalText,
    urgency: optionalText,
    sent: isoTime,
    onset: v.nullish(isoTime),
    expires: isoTime,
    ends: v.nullish(isoTime),
    areaDesc: optionalText,
    headline: optionalText,
    description: optionalText,
    instruction: optionalText,
    affectedZones: texts,
    geocode: v.nullish(v.object({ SAME: texts }), {}),
    references: v.nullish(v.array(v.object({ identifier: v.string() })), []),
    parameters: v.nullish(v.record(v.string(), v.fallback(v.array(v.string()), [])), {}),
  }),
});
type Feature = v.InferOutput<typeof featureSchema>;
type Message = Feature["properties"];

/** The service's own ids are too long for a push's collapse key, and need escaping in a link. */
function alertId(nwsId: string): string {
  return `nws-${createHash("sha256").update(nwsId).digest("hex").slice(0, 16)}`;
}

function readVtec(code: string) {
  const [, productClass, action = "", office, phenomenon = "", significance, eventNumber] =
    VTEC.exec(code) ?? [];
  if (!productClass) return [];
  const convective = ["TO", "SV"].includes(phenomenon);
  // Convective watches and tropical events are numbered nationally, and span offices.
  const isNational = (convective && significance === "A") || ["HU", "TR", "SS"].includes(phenomenon);
  const eventKey = [isNational ? "US" : office, phenomenon, significance, eventNumber].join(".");
  return [
    {
      isLive: productClass !== "T" && !ENDING_ACTIONS.includes(action),
      action,
      significance,
      convective,
      eventKey,
    },
  ];
}

function kindOf({ event, severity }: Message, significance: string | undefined): NwsAlert["kind"] | null {
  if (significance) return significance === "W" ? "warning" : significance === "A" ? "watch" : null;
  if (/\btest\b/i.test(event)) return null;
  if (/Watch$/.test(event)) return "watch";
  return /Warning|Emergency|Immediate/.test(event) || severity === "Extreme" ? "warning" : null;
}

function rankOf({ severity, parameters }: Message, kind: NwsAlert["kind"]): number {
  const threats = Object.entries(parameters).flatMap(([name, [value = ""]]) =>
    name.endsWith("DamageThreat") ? (DAMAGE_THREATS[value] ?? 0) : [],
  );
  const tornadoSeen = parameters.tornadoDetection?.[0] === "OBSERVED";
  return (
    (kind === "warning" ? WARNING_RANK : 0) +
    Math.max(0, SEVERITIES.indexOf(severity)) +
    Math.max(0, ...threats) +
    Number(tornadoSeen)
  );
}

function isInForce({ status, messageType, urgency, parameters }: Message): boolean {
  const codes = (parameters.VTEC ?? []).flatMap(readVtec);
  const isLive = codes.length === 0 || codes.some((code) => code.isLive);
  return status === "Actual" && messageType !== "Cancel" && urgency !== "Past" && isLive;
}

function toAlert({ geometry, properties: message }: Feature): NwsAlert[] {
  const { parameters } = message;
  const vtec = (parameters.VTEC ?? []).flatMap(readVtec).find(({ isLive }) => isLive);
  const kind = kindOf(message, vtec?.significance);
  if (!kind) return [];
  const expiredIds = (parameters.expiredReferences ?? []).flatMap((triples) =>
    triples.split(" ").flatMap((triple) => triple.split(",")[1] ?? []),
  );
  return [
    {
      id: alertId(message.id),
      kind,
      title: message.event,
      validFrom: toIso(Date.parse(message.onset ?? message.sent)),
      validTo: toIso(Date.parse(message.ends ?? message.expires)),
      earlierIds: [...message.references.map(({ identifier }) => identifier), ...expiredIds].map(alertId),
      eventKey: vtec?.eventKey ?? null,
      rank: rankOf(message, kind),
      expiring: vtec?.action === "EXP",
      convective: vtec?.convective ?? false,
      areaText: message.areaDesc,
      summary: parameters.CMAMtext?.[0] || message.headline || message.areaDesc,
      text: [message.headline, message.areaDesc, message.description, message.instruction]
        .filter(Boolean)
        .join("\n\n"),
      polygons: geometry.map(([outer]) => outer),
      zoneKeys: geometry.length > 0 ? [] : message.affectedZones.flatMap((url) => ZONE.exec(url)?.[1] ?? []),
      counties: message.geocode.SAME.map((code) => code.slice(1)),
    },
  ];
}

/** From "<time>...storm...241DEG...46KT...37.26,-93.02", whose direction is the one it comes from. */
function toMotions(description: string): StormMotion[] {
  const [, time = "", fromDeg, speedKt, points = ""] =
    /^(\S+?)\.{3}.*?(\d{1,3})DEG\.{3}(\d{1,3})KT\.{3}(.+)$/.exec(description) ?? [];
  if (Number.isNaN(Date.parse(time))) return [];
  return [...points.matchAll(/(-?\d{1,2}(?:\.\d+)?),(-?\d{1,3}(?:\.\d+)?)/g)]
    .map(([, lat, lon]) => ({
      lat: Number(lat),
      lon: Number(lon),
      towardDeg: wrap360(Number(fromDeg) + 180),
      speedKt: Number(speedKt),
      observedAt: toIso(Date.parse(time)),
    }))
    .filter(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
}

/** The warnings and watches in a reply from /alerts/active. Tests and cancellations are left out. */
export function readNwsAlerts(reply: string, nowMs: number): NwsAlerts {
  const { features } = v.parse(v.object({ features: v.array(v.unknown()) }), JSON.parse(reply));
  const read = features.flatMap((feature) => {
    const checked = v.safeParse(featureSchema, feature);
    return checked.success ? [checked.output] : [];
  });
  if (read.length < features.length / 2) throw new FeedError("unavailable", "most alerts could not be read");
  if (
    read.length > 0 &&
    read.every(({ properties }) => nowMs - Date.parse(properties.sent) > FROZEN_AFTER_MS)
  )
    throw new FeedError("unavailable", "the list has stopped changing");
  const inForce = read.filter(({ properties }) => isInForce(properties));
  const alerts = inForce.flatMap(toAlert);
  const placeable = alerts.filter(({ polygons, zoneKeys }) => polygons.length + zoneKeys.length > 0);
  return {
    alerts: placeable,
    motions: inForce
      .flatMap(({ properties }) => properties.parameters.eventMotionDescription ?? [])
      .flatMap(toMotions),
    unreadCount: features.length - read.length + alerts.length - placeable.length,
  };
}
