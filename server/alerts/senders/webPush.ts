import { ECDH } from "node:crypto";
import * as v from "valibot";
import { generateRequestDetails, getVapidHeaders } from "web-push";
import type { Backend } from "@/server/backend";
import { SEND_TIMEOUT_MS, settingGroup, type Sender } from "./sender";

/** The push services of Chrome, Firefox, Safari and Edge. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[a-z0-9-]+\.push\.apple\.com|[a-z0-9-]+\.notify\.windows\.com)$/;

function isCurvePoint(key: string): boolean {
  try {
    return ECDH.convertKey(key, "prime256v1", "base64url").length === 65;
  } catch {
    return false;
  }
}

const subscriptionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    endpoint: v.string(),
    keys: v.object({
      p256dh: v.pipe(v.string(), v.regex(/^[\w-]{87}=?$/), v.check(isCurvePoint)),
      auth: v.pipe(v.string(), v.regex(/^[\w-]{22}(==)?$/)),
    }),
  }),
);

/** The endpoint comes from a client, and the backend would post to it. */
export function isAllowedEndpoint(endpoint: string, extraOrigins: readonly string[] = []): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, host, origin, username, password } = new URL(endpoint);
  if (username || password || !/^https?:$/.test(protocol)) return false;
  return (protocol === "https:" && PUSH_HOSTS.test(host)) || extraOrigins.includes(origin);
}

export function webPushSender({ settings }: Backend): Sender | null {
  const keys = settingGroup(settings, ["VAPID_SUBJECT", "VAPID_PUBLIC_KEY", "VAPID_PRIVATE_KEY"]);
  if (!keys) return null;
  const { VAPID_SUBJECT: subject, VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey } = keys;
  const extraOrigins = settings.WEB_PUSH_ORIGINS?.split(/[\s,]+/) ?? [];
  // Signs once, so that malformed keys stop the start and not the first warning.
  getVapidHeaders("https://fcm.googleapis.com", subject, publicKey, privateKey, "aes128gcm");

  function readToken(token: string): string | null {
    const { success, output } = v.safeParse(subscriptionSchema, token);
    return success && isAllowedEndpoint(output.endpoint, extraOrigins) ? JSON.stringify(output) : null;
  }

  return {
    readToken,
    async send(token, { message, collapseKey, lifeSeconds }) {
      if (!readToken(token)) return { retry: "endpoint no longer allowed" };
      const { endpoint, headers, body } = generateRequestDetails(
        v.parse(subscriptionSchema, token),
        JSON.stringify({ ...message, tag: collapseKey }),
        {
          vapidDetails: { subject, publicKey, privateKey },
          TTL: lifeSeconds,
          urgency: "high",
          topic: collapseKey,
        },
      );
      const reply = await fetch(endpoint, {
        method: "POST",
        headers,
        body,
        redirect: "manual",
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await reply.body?.cancel();
      if (reply.ok) return "sent";
      return reply.status === 404 || reply.status === 410 ? "dead" : { retry: `status ${reply.status}` };
    },
  };
}
