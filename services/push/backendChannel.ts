import * as v from "valibot";
import { pushMessage, pushOffer } from "@/schemas/replies/storms";
import { callBackend, TIMEOUT_MS } from "@/services/backend/request";
import { PushError, type PushChannel } from "./pushChannel";
import { pushDevice } from "./pushDevice";

async function send(method: "PUT" | "POST", path: string, body: object): Promise<void> {
  const answer = await callBackend(`/push/areas/${path}`, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ platform: pushDevice.platform, ...body }),
  });
  if ("failure" in answer) throw new PushError("unreachable");
  if (answer.status !== 204) throw new PushError("refused");
}

async function deviceToken(): Promise<string> {
  const answer = await callBackend("/push");
  if ("failure" in answer || !v.is(pushOffer, answer.body)) throw new PushError("unreachable");
  const { platforms, vapidPublicKey } = answer.body;
  if (!platforms.includes(pushDevice.platform)) throw new PushError("not-offered");
  // Without a network the platforms wait for a token indefinitely.
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new PushError("no-token"));
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    void pushDevice
      .token(vapidPublicKey)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * The token is an area's proof of ownership, so `tokens` keeps the one that each was last sent with.
 * It is kept before sending: a request whose answer is lost may still have been carried out.
 */
export function createBackendChannel(tokens: {
  get(areaId: string): string | null;
  set(areaId: string, token: string): void;
}): PushChannel {
  async function unregister(areaId: string): Promise<void> {
    const token = tokens.get(areaId);
    if (token) await send("POST", `${areaId}/removal`, { token });
  }

  return {
    unregister,
    async register(areaId, lat, lon, radiusMi) {
      const token = await deviceToken();
      if (token !== tokens.get(areaId)) {
        await unregister(areaId);
        tokens.set(areaId, token);
      }
      await send("PUT", areaId, { token, lat, lon, radiusMi });
      return token;
    },
    onMessage: (handler) =>
      pushDevice.onTap((data) => {
        const { success, output } = v.safeParse(pushMessage, data);
        if (success) handler(output);
      }),
  };
}
