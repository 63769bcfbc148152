import type { CloudLayer, Conditions, ReportElement } from "@/engine/core/reports";
import { flightCategory } from "@/engine/weather/category";

export interface StatedWind {
  dirDeg: number | null;
  kt: number;
  gustKt: number | null;
  rangeDeg: Conditions["windRangeDeg"];
}

export interface StatedVisibility {
  sm: number;
  bound: Conditions["visibilityBound"];
}

/**
 * What the groups of one observation or forecast period say. An element is undefined when they
 * leave it out, so a change group inherits it, and null when it is slashed out or garbled.
 */
export interface Stated {
  wind: StatedWind | null | undefined;
  visibility: StatedVisibility | null | undefined;
  clouds: CloudLayer[] | undefined;
  /** Such as //////CB. */
  unmeasuredCloud: CloudLayer | null;
  /** Some group may be a ceiling, and gives no usable height or amount. */
  ceilingUnsure: boolean;
  weather: string[] | undefined;
  windShear: boolean;
  windShearFt: number | null;
}

export function nothingStated(): Stated {
  return {
    wind: undefined,
    visibility: undefined,
    clouds: undefined,
    unmeasuredCloud: null,
    ceilingUnsure: false,
    weather: undefined,
    windShear: false,
    windShearFt: null,
  };
}

/** A change group names only what changes. A new sky replaces the whole of the old one. */
export function layOver(earlier: Stated, change: Stated): Stated {
  return {
    wind: change.wind === undefined ? earlier.wind : change.wind,
    visibility: change.visibility === undefined ? earlier.visibility : change.visibility,
    clouds: change.clouds ?? earlier.clouds,
    unmeasuredCloud: change.unmeasuredCloud ?? (change.clouds ? null : earlier.unmeasuredCloud),
    ceilingUnsure: change.ceilingUnsure || (!change.clouds && earlier.ceilingUnsure),
    weather: change.weather ?? earlier.weather,
    windShear: change.windShear || earlier.windShear,
    windShearFt: change.windShearFt ?? earlier.windShearFt,
  };
}

export function isCeiling({ cover }: CloudLayer): boolean {
  return cover === "BKN" || cover === "OVC" || cover === "VV";
}

export function toConditions(stated: Stated): Conditions {
  const { wind, visibility, clouds = [] } = stated;
  let ceilingFt: number | null = null;
  for (const layer of clouds)
    if (isCeiling(layer) && layer.baseFt !== null) ceilingFt = Math.min(layer.baseFt, ceilingFt ?? Infinity);

  const missing: ReportElement[] = [];
  if (!wind) missing.push("wind");
  if (!visibility) missing.push("visibility");
  if (!stated.clouds || stated.ceilingUnsure) missing.push("sky");

  const conditions: Conditions = {
    windDirDeg: wind?.dirDeg ?? null,
    windKt: wind?.kt ?? null,
    gustKt: wind?.gustKt ?? null,
    windRangeDeg: wind?.rangeDeg ?? null,
    windShear: stated.windShear,
    visibilitySm: visibility?.sm ?? null,
    visibilityBound: visibility?.bound ?? null,
    ceilingFt,
    clouds: stated.unmeasuredCloud ? [...clouds, stated.unmeasuredCloud] : clouds,
    weather: stated.weather ?? [],
    missing,
    category: null,
  };
  conditions.category = flightCategory(conditions);
  return conditions;
}
