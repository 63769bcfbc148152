import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import * as v from "valibot";
import { ANDROID_ALERT_CHANNEL } from "@/engine/core/storms";
import type { Backend } from "@/server/backend";
import { SEND_TIMEOUT_MS, signJwt, type Sender } from "./sender";

const FCM_URL = "https://fcm.googleapis.com";
const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const GRANT_SECONDS = 3600;
const RENEW_EARLY_SECONDS = 300;
const REFUSAL_PAUSE_MS = 5_000;

const accountSchema = v.object({
  project_id: v.string(),
  client_email: v.string(),
  private_key: v.string(),
  token_uri: v.string(),
});
const grantSchema = v.object({ access_token: v.string(), expires_in: v.number() });

export function fcmSender({ settings }: Backend): Sender | null {
  if (!settings.FCM_SERVICE_ACCOUNT_FILE) return null;
  const checked = v.safeParse(
    accountSchema,
    JSON.parse(readFileSync(settings.FCM_SERVICE_ACCOUNT_FILE, "utf8")),
  );
  // The validator's own error would carry the file's contents to the console.
  if (!checked.success) throw new Error("FCM_SERVICE_ACCOUNT_FILE is not a service account's key file.");
  const account = checked.output;
  const key = createPrivateKey(account.private_key);
  let access: Promise<string | null> | undefined;
  let renewAtMs = 0;

  async function signIn(): Promise<string | null> {
    const iat = Math.floor(Date.now() / 1000);
    const claims = {
      iss: account.client_email,
      scope: SCOPE,
      aud: account.token_uri,
      iat,
      exp: iat + GRANT_SECONDS,
    };
    renewAtMs = Infinity;
    try {
      const reply = await fetch(account.token_uri, {
        method: "POST",
        body: new URLSearchParams({
          grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
          assertion: signJwt({ alg: "RS256" }, claims, key),
        }),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      const grant = v.parse(grantSchema, await reply.json());
      renewAtMs = Date.now() + (grant.expires_in - RENEW_EARLY_SECONDS) * 1000;
      return grant.access_token;
    } catch {
      renewAtMs = Date.now() + REFUSAL_PAUSE_MS;
      return null;
    }
  }

  return {
    readToken: (token) => (/^[\w:-]{100,400}$/.test(token) ? token : null),
    async send(token, { message, collapseKey, lifeSeconds }) {
      if (Date.now() >= renewAtMs) access = signIn();
      const used = access;
      const accessToken = await used;
      if (!accessToken) return { retry: "the service account could not sign in" };
      const { title, body } = message;
      const reply = await fetch(
        `${settings.FCM_URL || FCM_URL}/v1/projects/${account.project_id}/messages:send`,
        {
          method: "POST",
          headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
          body: JSON.stringify({
            message: {
              token,
              // The fields that expo-notifications shows and hands to the app.
              data: {
                title,
                message: body,
                body: JSON.stringify(message),
                channelId: ANDROID_ALERT_CHANNEL,
                tag: collapseKey,
              },
              android: { priority: "HIGH", ttl: `${lifeSeconds}s` },
            },
          }),
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        },
      );
      const errorCode = /"errorCode" *: *"([A-Z_]+)"/.exec(await reply.text())?.[1] ?? "";
      if (reply.ok) return "sent";
      if (errorCode === "UNREGISTERED") return "dead";
      if (reply.status === 401 && access === used) renewAtMs = 0;
      return { retry: `status ${reply.status} ${errorCode}`.trim() };
    },
  };
}
