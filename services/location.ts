import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { Position } from "@/engine/core/geometry";

const PATIENCE_MS = 20_000;
/** Without `maximumAge`, a browser may answer with a position of any age. */
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

export type LocationFailure = "refused" | "unavailable";

/** Asks for permission when it has to. */
export async function currentPosition(): Promise<Position | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return "refused";
    const fix = await Promise.race([
      getCurrentPositionAsync(FIX_OPTIONS),
      new Promise<null>((giveUp) => (timer = setTimeout(() => giveUp(null), PATIENCE_MS))),
    ]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : "unavailable";
  } catch {
    return "unavailable";
  } finally {
    clearTimeout(timer);
  }
}
