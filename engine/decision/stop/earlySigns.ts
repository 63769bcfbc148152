import type { Check } from "@/engine/decision/check";
import type { PlaceWeather } from "@/engine/decision/evidence/placeWeather";
import type { SkyLimits } from "@/engine/decision/evidence/skyLimits";

export function earlySign(_weather: PlaceWeather, _limits: SkyLimits): Check | null {
  return null;
}
