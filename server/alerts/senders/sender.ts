import { sign, type KeyObject } from "node:crypto";
import type { PushMessage, PushPlatform } from "@/engine/core/storms";
import type { Settings } from "@/server/backend";

export const SEND_TIMEOUT_MS = 10_000;

interface Push {
  message: PushMessage;
  /** The same for all pushes about one event: 32 URL-safe characters. */
  collapseKey: string;
  /** How long the service should keep trying. */
  lifeSeconds: number;
}

/** "dead" is a token that will never work again. The cause of a retry is logged, so it names no token. */
export type SendResult = "sent" | "dead" | { retry: string };

export interface Sender {
  /** The token as it is stored, or null for one that this service could not have issued. */
  readToken(token: string): string | null;
  send(token: string, push: Push): Promise<SendResult>;
}

/** Null where the operator has set no keys. */
export type Senders = Record<PushPlatform, Sender | null>;

/** Null when none of them is set. Setting only some is a mistake, and throws. */
export function settingGroup<Name extends string>(
  settings: Settings,
  names: Name[],
): Record<Name, string> | null {
  const missing = names.filter((name) => !settings[name]);
  if (missing.length === names.length) return null;
  if (missing.length > 0)
    throw new Error(`Set ${missing.join(" and ")} too, or none of ${names.join(", ")}.`);
  return settings as Record<Name, string>;
}

export function signJwt(
  header: { alg: "ES256" | "RS256"; kid?: string },
  claims: object,
  key: KeyObject,
): string {
  const signed = [header, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  const signature = sign("sha256", Buffer.from(signed), { key, dsaEncoding: "ieee-p1363" });
  return `${signed}.${signature.toString("base64url")}`;
}
