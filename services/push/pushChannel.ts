import type { PushMessage, PushPlatform } from "@/engine/core/storms";

export type MessageHandler = (message: PushMessage) => void;

export interface PushChannel {
  /** Answers with the device's token, and rejects when the area could not be registered. */
  register(areaId: string, lat: number, lon: number, radiusMi: number): Promise<string>;
  unregister(areaId: string): Promise<void>;
  /** The handler gets each warning that is to be opened. Returns the way to stop. */
  onMessage(handler: MessageHandler): () => void;
}

export type PushPermission = "granted" | "denied" | "undecided" | "unsupported";

/** The platform's side of push. */
export interface PushDevice {
  platform: PushPlatform;
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** Null in a browser, where a page cannot open them. */
  openSettings: (() => void) | null;
  token(vapidPublicKey: string | null): Promise<string>;
  /** With the data of each notification that is tapped, including the one that launched the app. */
  onTap(handler: (data: unknown) => void): () => void;
}

export type PushProblem = "unreachable" | "not-offered" | "no-token" | "refused";

export class PushError extends Error {
  constructor(readonly problem: PushProblem) {
    super(problem);
  }
}
