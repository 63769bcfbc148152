import { setTimeout as sleep } from "node:timers/promises";
import * as v from "valibot";
import type { Notam } from "@/engine/core/reports";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import { orderNotams, readNotam } from "@/engine/weather/notam";
import { badReply, FeedError, type Backend } from "@/server/backend";
import { figure, instantMs, label, LIVE_REPLY, orNull } from "./wire";

/** The FAA allows each credential one request a second. */
const REQUEST_SPACING_MS = 1_100;
const LONGEST_QUEUE_MS = 30_000;

const tokenReply = v.object({ access_token: v.string(), expires_in: figure });

const noticeFeature = v.object({
  properties: v.object({
    coreNOTAMData: v.object({
      notam: v.object({
        number: v.string(),
        type: label,
        text: v.string(),
        effectiveStart: orNull(instantMs),
        effectiveEnd: orNull(instantMs),
        cancelationDate: orNull(instantMs),
        estimated: label,
        schedule: label,
      }),
      notamTranslation: v.nullish(
        v.array(
          v.object({ simpleText: label, domestic_message: label, formattedText: label, icao_message: label }),
        ),
        [],
      ),
    }),
  }),
});

/** One unreadable notice could be the closure, so it fails the whole list. */
const notamReply = v.object({
  status: v.literal("Success"),
  errors: v.nullish(v.array(v.unknown()), []),
  data: v.object({ geojson: v.array(noticeFeature) }),
});

function toNotam({ properties }: v.InferOutput<typeof noticeFeature>, location: string): Notam {
  const { notam, notamTranslation } = properties.coreNOTAMData;
  const domestic = notamTranslation.map((form) => form.simpleText ?? form.domestic_message).find(Boolean);
  const icao = notamTranslation.map((form) => form.formattedText ?? form.icao_message).find(Boolean);
  const read = readNotam(domestic ?? icao ?? notam.text, location);
  const timeOf = (timeMs: number | null): string | null => (timeMs === null ? null : toIso(timeMs));
  const isDated = read.validFrom !== null;
  return {
    ...read,
    id: notam.number,
    validFrom: isDated ? read.validFrom : timeOf(notam.effectiveStart),
    validTo: isDated ? read.validTo : timeOf(notam.effectiveEnd),
    estimated: read.estimated || notam.estimated === "true",
    schedule: (domestic ?? icao) ? read.schedule : (read.schedule ?? notam.schedule),
  };
}

export function readNotams(json: string, location: string, nowMs: number): Notam[] {
  const { errors, data } = v.parse(notamReply, JSON.parse(json));
  if (errors.length > 0) throw badReply("a list with errors");
  const standing = data.geojson.filter(({ properties }) => {
    const { type, cancelationDate } = properties.coreNOTAMData.notam;
    return type !== "C" && (cancelationDate ?? Infinity) > nowMs;
  });
  return orderNotams(
    standing.map((feature) => toNotam(feature, location)),
    nowMs,
  );
}

/** Reads the FAA's NOTAM Management Service with the operator's credentials. */
export function notamLoader(backend: Backend): (location: string) => Promise<Notam[]> {
  const { NMS_CLIENT_ID, NMS_CLIENT_SECRET } = backend.settings;
  let token: { value: Promise<string>; renewAtMs: number } | undefined;
  let nextTurnMs = 0;

  async function waitTurn(): Promise<void> {
    const waitMs = Math.max(0, nextTurnMs - performance.now());
    if (waitMs > LONGEST_QUEUE_MS) throw new FeedError("unavailable", "too many airports are waiting");
    nextTurnMs = performance.now() + waitMs + (backend.sample ? 0 : REQUEST_SPACING_MS);
    if (waitMs > 0) await sleep(waitMs);
  }

  async function signIn(): Promise<string> {
    const body = await backend.ask("nms", "/v1/auth/token", {
      method: "POST",
      headers: { Authorization: `Basic ${btoa(`${NMS_CLIENT_ID}:${NMS_CLIENT_SECRET}`)}` },
      body: new URLSearchParams({ grant_type: "client_credentials" }),
    });
    const { access_token, expires_in } = v.parse(tokenReply, JSON.parse(body.toString()));
    token!.renewAtMs = backend.nowMs() + expires_in * 1000 - MINUTE_MS;
    return access_token;
  }

  function bearerToken(): Promise<string> {
    // A refusal is kept for a short while too, so that every airport does not try again.
    if (!token || backend.nowMs() >= token.renewAtMs)
      token = { value: signIn(), renewAtMs: backend.nowMs() + 15_000 };
    return token.value;
  }

  return async (location) => {
    if (!NMS_CLIENT_ID || !NMS_CLIENT_SECRET) throw new FeedError("not-configured", "no NMS credentials");
    if (!/^[A-Z0-9]{3,4}$/.test(location)) throw new FeedError("not-covered", "no such location id");
    const headers = { Authorization: `Bearer ${await bearerToken()}`, nmsResponseFormat: "GEOJSON" };
    await waitTurn();
    const body = await backend
      .ask("nms", `/nmsapi/v1/notams?location=${location}`, { ...LIVE_REPLY, headers })
      .catch((error: unknown) => {
        if (error instanceof FeedError && error.status === 401) token!.renewAtMs = 0;
        throw error;
      });
    return readNotams(body.toString(), location, backend.nowMs());
  };
}
