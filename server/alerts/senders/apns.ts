import { createPrivateKey } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { connect, type ClientHttp2Session } from "node:http2";
import { text } from "node:stream/consumers";
import { MINUTE_MS } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import { SEND_TIMEOUT_MS, settingGroup, signJwt, type Sender } from "./sender";

const APNS_URL = "https://api.push.apple.com";
/** A token lasts an hour, and renewing it much sooner is refused. */
const RENEW_AFTER_MS = 50 * MINUTE_MS;

export function apnsSender({ settings, closed }: Backend): Sender | null {
  const keys = settingGroup(settings, ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"]);
  if (!keys) return null;
  const key = createPrivateKey(readFileSync(keys.APNS_KEY_FILE));
  let bearer: { jwt: string; signedAtMs: number } | undefined;
  let session: ClientHttp2Session | undefined;
  closed.addEventListener("abort", () => session?.destroy());

  // Signatures go by the real clock, whatever hour the weather is from.
  const currentJwt = (): string => {
    if (!bearer || Date.now() - bearer.signedAtMs > RENEW_AFTER_MS) {
      const claims = { iss: keys.APNS_TEAM_ID, iat: Math.floor(Date.now() / 1000) };
      bearer = { jwt: signJwt({ alg: "ES256", kid: keys.APNS_KEY_ID }, claims, key), signedAtMs: Date.now() };
    }
    return bearer.jwt;
  };

  function currentSession(): ClientHttp2Session {
    // A session's errors also reach each of its requests.
    if (!session || session.closed || session.destroyed)
      session = connect(settings.APNS_URL || APNS_URL).on("error", () => {});
    return session;
  }

  return {
    readToken: (token) => (/^([0-9a-f]{2}){32,100}$/i.test(token) ? token.toLowerCase() : null),
    async send(token, { message, collapseKey, lifeSeconds }) {
      const jwt = currentJwt();
      const connection = currentSession();
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      const request = connection.request(
        {
          ":method": "POST",
          ":path": `/3/device/${token}`,
          authorization: `bearer ${jwt}`,
          "apns-topic": keys.APNS_TOPIC,
          "apns-push-type": "alert",
          "apns-priority": 10,
          "apns-expiration": Math.floor(Date.now() / 1000) + lifeSeconds,
          "apns-collapse-id": collapseKey,
        },
        { signal },
      );
      const aps = {
        alert: { title: message.title, body: message.body },
        sound: "default",
        "interruption-level": "time-sensitive",
      };
      // expo-notifications hands the app only what is under a top-level `body`.
      request.end(JSON.stringify({ aps, body: message }));
      const [[headers], reply] = await Promise.all([
        once(request, "response", { signal }),
        text(request),
      ]).catch((error) => {
        // A connection can die without a word, and would then time out every push.
        connection.close();
        throw error;
      });
      const status = Number(headers[":status"]);
      if (status === 200) return "sent";
      // BadDeviceToken also follows from the wrong environment or topic, so it drops nothing.
      if (status === 410) return "dead";
      const reason = /"reason" *: *"([A-Za-z]+)"/.exec(reply)?.[1] ?? "";
      if (reason === "ExpiredProviderToken" && bearer?.jwt === jwt) bearer = undefined;
      return { retry: `status ${status} ${reason}`.trim() };
    },
  };
}
