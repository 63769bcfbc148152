import type { CloudLayer } from "@/engine/core/reports";
import { KT_PER_MPS, M_PER_NM, M_PER_SM } from "@/engine/core/units";
import type { StatedVisibility, StatedWind } from "./stated";

/** What one group says, whichever report it is in. These are shared, so nothing changes them. */
export type GroupMeaning =
  | { shape: "wind"; wind: StatedWind; unitless: boolean }
  | { shape: "wind-range"; rangeDeg: [fromDeg: number, toDeg: number] }
  | { shape: "wind-shear"; heightFt: number | null }
  | { shape: "miles" | "meters"; visibility: StatedVisibility }
  | { shape: "layer" | "unmeasured-layer"; layer: CloudLayer }
  | { shape: "clear" | "cavok" | "weather" | "no-weather" | "other" };

const WIND = /^E?(\d{3}|VRB|\/{3})\/?P?(\d{2,3})(?:GP?(\d{2,3}))?(KTS?|MPS|KMH)?$/;
const WIND_RANGE = /^(\d{3})V(\d{3})$/;
const WIND_SHEAR = /^WS(?:(\d{3})\/\d{5,6}(?:G\d{2,3})?KT|CONDS)?$/;
const MILES = /^([MP])?(?:(\d{1,3}(?:\.\d+)?)|(\d)?(\d)\/(\d{1,2}))SM$/;
const METERS = /^([MP])?(\d{4})(?:NDV|M|[NS]?[EW]?)$/;
const KILOMETERS = /^\d{1,2}KM$/;
const LAYER = /^(FEW|SCT|BKN|[O0]VC|VV|\/{3}|(?=CB|TCU))(\d{3}|\/{3})?\/{0,3}(CB|TCU)?\/{0,3}$/;
const WEATHER =
  /^[-+]?(?:VC)?[-+]?(?:MI|PR|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS){1,6}$/;
const CLEAR_SKY = /^(?:CLR|SKC|NSC|NCD)$/;

const KT_PER_UNIT: Record<string, number> = { KT: 1, KTS: 1, MPS: KT_PER_MPS, KMH: 1000 / M_PER_NM };
export const TEN_KILOMETERS: StatedVisibility = { sm: 10_000 / M_PER_SM, bound: "at-least" };

function asWind(group: string): GroupMeaning | null {
  const match = WIND.exec(group);
  if (!match) return null;
  const [, directionText, speedText, gustText, unit] = match;
  const direction = Number(directionText);
  const plainlyWind = unit || gustText || (group.length === 5 && !(direction % 10));
  if (direction > 360 || !plainlyWind) return null;
  const ktPerUnit = KT_PER_UNIT[unit ?? "KT"]!;
  const kt = Math.round(Number(speedText) * ktPerUnit);
  const gustKt = gustText ? Math.max(kt, Math.round(Number(gustText) * ktPerUnit)) : null;
  const dirDeg = kt === 0 || Number.isNaN(direction) ? null : direction || 360;
  return { shape: "wind", wind: { dirDeg, kt, gustKt, rangeDeg: null }, unitless: !unit };
}

function asWindDetail(group: string): GroupMeaning | null {
  const shear = WIND_SHEAR.exec(group);
  if (shear) return { shape: "wind-shear", heightFt: shear[1] ? Number(shear[1]) * 100 : null };
  const range = WIND_RANGE.exec(group);
  const rangeDeg: [number, number] = [Number(range?.[1]), Number(range?.[2])];
  return rangeDeg.every((directionDeg) => directionDeg <= 360) ? { shape: "wind-range", rangeDeg } : null;
}

function visibilityOf(sm: number, prefix: string | undefined): StatedVisibility {
  if (prefix === "M") return { sm, bound: "less-than" };
  return { sm, bound: sm >= 10 || (prefix === "P" && sm >= 6) ? "at-least" : null };
}

function asVisibility(group: string): GroupMeaning | null {
  const meters = METERS.exec(group);
  if (meters?.[2] === "9999") return { shape: "meters", visibility: TEN_KILOMETERS };
  if (meters) return { shape: "meters", visibility: visibilityOf(Number(meters[2]) / M_PER_SM, meters[1]) };
  if (KILOMETERS.test(group))
    return { shape: "meters", visibility: visibilityOf((parseInt(group, 10) * 1000) / M_PER_SM, "P") };
  const miles = MILES.exec(group);
  if (!miles) return null;
  // Canada writes 1 1/2 as 11/2.
  const [, prefix, plain, whole, numerator, denominator] = miles;
  const fraction = plain ? 0 : Number(numerator) / Number(denominator);
  const sm = Number(plain ?? whole ?? 0) + fraction;
  return fraction < 1 ? { shape: "miles", visibility: visibilityOf(sm, prefix) } : null;
}

function asSky(group: string): GroupMeaning | null {
  if (CLEAR_SKY.test(group)) return { shape: "clear" };
  if (group === "CAVOK") return { shape: "cavok" };
  const match = /[^/]/.test(group) ? LAYER.exec(group) : null;
  if (!match) return null;
  const baseFt = Number(match[2]) * 100;
  const cover = match[1]!.replace("0", "O").replace("///", "");
  const layer = {
    cover: cover || "FEW",
    baseFt: Number.isNaN(baseFt) ? null : baseFt,
    type: match[3] ?? null,
  };
  return { shape: cover ? "layer" : "unmeasured-layer", layer: layer as CloudLayer };
}

function recognize(group: string): GroupMeaning {
  if (WEATHER.test(group)) return { shape: "weather" };
  if (group === "NSW") return { shape: "no-weather" };
  return asSky(group) ?? asWind(group) ?? asVisibility(group) ?? asWindDetail(group) ?? { shape: "other" };
}

/** All the world's reports are made of a few thousand different groups. */
const MOST_REMEMBERED = 20_000;
const remembered = new Map<string, GroupMeaning>();

export function meaningOf(group: string): GroupMeaning {
  let meaning = remembered.get(group);
  if (!meaning) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(group, (meaning = recognize(group)));
  }
  return meaning;
}
