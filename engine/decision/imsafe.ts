import type { ImsafeCheck } from "@/engine/core/pilot";
import { HOUR_MS } from "@/engine/core/time";
import { isFresh } from "./freshness";

export function isImsafeCurrent({ createdAt }: ImsafeCheck, nowMs: number): boolean {
  return isFresh(createdAt, nowMs, 12 * HOUR_MS);
}
