import type { CloudLayer } from "@/engine/core/reports";
import { KT_PER_MPS, M_PER_NM, M_PER_SM } from "@/engine/core/units";
import { isCeiling, type Stated, type StatedVisibility } from "./stated";

const WIND = /^E?(\d{3}|VRB|\/{3})\/?P?(\d{2,3})(?:GP?(\d{2,3}))?(KTS?|MPS|KMH)?$/;
const WIND_RANGE = /^(\d{3})V(\d{3})$/;
const WIND_SHEAR = /^WS(?:(\d{3})\/\d{5,6}(?:G\d{2,3})?KT|CONDS)?$/;
const MILES = /^([MP])?(?:(\d{1,3}(?:\.\d+)?)|(\d)?(\d)\/(\d{1,2}))SM$/;
const WHOLE_MILES = /^[MP]?\d$/;
const MILE_FRACTION = /^\d\/\d{1,2}SM$/;
const METERS = /^([MP])?(\d{4})(?:NDV|M|[NS]?[EW]?)$/;
const KILOMETERS = /^\d{1,2}KM$/;
const LAYER = /^(FEW|SCT|BKN|OVC|VV|\/{3})(\d{3}|\/{3})?\/{0,3}(CB|TCU)?\/{0,3}$/;
const WEATHER =
  /^[-+]?(?:VC)?[-+]?(?:MI|PR|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS){1,6}$/;
const NOT_OBSERVED = /^(?:\/+|M)$|^(?:\d{3}|VRB)?\/+(?:KT|MPS|SM)$/;
const CLEAR_SKIES = new Set(["CLR", "SKC", "NSC", "NCD"]);

const LIKE_CEILING = /BKN|BNK|BK\d|BN\d|KN\d{3}|[O0]VC|OCV|OV\d|^VV/;
const LIKE_WIND = /\d(?:KT|MPS)|^\d{5}G|^VRB/;
const LIKE_VISIBILITY = /\dSM|^\d\/\d|^\d{3,5}$/;

const KT_PER_UNIT: Record<string, number> = { KT: 1, KTS: 1, MPS: KT_PER_MPS, KMH: 1000 / M_PER_NM };
const TEN_KILOMETERS: StatedVisibility = { sm: 10_000 / M_PER_SM, bound: "at-least" };

function readWind(stated: Stated, group: string, knotsAssumed: boolean): boolean {
  const match = WIND.exec(group);
  if (!match || stated.wind) return false;
  const direction = Number(match[1]);
  const unit = match[4];
  const plainlyWind = knotsAssumed && (match[3] !== undefined || (group.length === 5 && !(direction % 10)));
  if (direction > 360 || (!unit && !plainlyWind)) return false;
  const ktPerUnit = KT_PER_UNIT[unit ?? "KT"]!;
  const kt = Math.round(Number(match[2]) * ktPerUnit);
  const gustKt = match[3] ? Math.max(kt, Math.round(Number(match[3]) * ktPerUnit)) : null;
  const dirDeg = kt === 0 || Number.isNaN(direction) ? null : direction || 360;
  stated.wind = { dirDeg, kt, gustKt, rangeDeg: null };
  return true;
}

function readWindRange(stated: Stated, group: string): boolean {
  const match = WIND_RANGE.exec(group);
  if (!match || Number(match[1]) > 360 || Number(match[2]) > 360) return false;
  if (stated.wind) stated.wind.rangeDeg = [Number(match[1]), Number(match[2])];
  return true;
}

function readWindShear(stated: Stated, group: string): boolean {
  const match = WIND_SHEAR.exec(group);
  if (!match) return false;
  stated.windShear = true;
  if (match[1]) stated.windShearFt = Number(match[1]) * 100;
  return true;
}

function visibilityOf(sm: number, prefix: string | undefined): StatedVisibility {
  if (prefix === "M") return { sm, bound: "less-than" };
  return { sm, bound: sm >= 10 || (prefix === "P" && sm >= 6) ? "at-least" : null };
}

/** The first visibility is the prevailing one. Any that follow are for one direction. */
function readVisibility(stated: Stated, group: string): boolean {
  const meters = METERS.exec(group);
  if (meters) {
    const distanceM = Number(meters[2]);
    stated.visibility ??= distanceM === 9999 ? TEN_KILOMETERS : visibilityOf(distanceM / M_PER_SM, meters[1]);
    return true;
  }
  const miles = MILES.exec(group);
  if (miles) {
    // Canada writes 1 1/2 as 11/2.
    const fraction = miles[2] ? 0 : Number(miles[4]) / Number(miles[5]);
    if (!(fraction < 1)) return false;
    stated.visibility ??= visibilityOf(Number(miles[2] ?? miles[3] ?? 0) + fraction, miles[1]);
    return true;
  }
  if (!KILOMETERS.test(group)) return false;
  const sm = (parseInt(group, 10) * 1000) / M_PER_SM;
  stated.visibility ??= visibilityOf(sm, "P");
  return true;
}

function readLayer(stated: Stated, group: string): boolean {
  const match = LAYER.exec(group);
  if (!match) return false;
  const baseFt = Number(match[2]) * 100;
  const layer: CloudLayer = {
    cover: match[1] === "///" ? null : (match[1] as CloudLayer["cover"]),
    baseFt: Number.isNaN(baseFt) ? null : baseFt,
    type: (match[3] as CloudLayer["type"] | undefined) ?? null,
  };
  if (layer.cover === null && layer.baseFt === null && layer.type === null) return true;
  if (layer.baseFt === null ? isCeiling(layer) : layer.cover === null) stated.ceilingUnsure = true;
  (stated.clouds ??= []).push(layer);
  return true;
}

function readWord(stated: Stated, group: string): boolean {
  if (CLEAR_SKIES.has(group)) stated.clouds ??= [];
  else if (WEATHER.test(group)) (stated.weather ??= []).push(group);
  else if (group === "NSW") stated.weather ??= [];
  else if (group === "CB" || group === "TCU")
    (stated.clouds ??= []).push({ cover: null, baseFt: null, type: group });
  else if (group === "CAVOK") {
    stated.visibility ??= TEN_KILOMETERS;
    stated.clouds ??= [];
    stated.weather ??= [];
  } else return false;
  return true;
}

/**
 * Reads the wind, visibility, weather or sky group at `index` into `stated`, by its shape and not
 * its place. Returns the number of groups taken: none when it is of some other kind.
 */
export function readConditionGroup(
  stated: Stated,
  groups: string[],
  index: number,
  knotsAssumed: boolean,
): number {
  const group = groups[index]!;
  if (group.length <= 2 && WHOLE_MILES.test(group) && MILE_FRACTION.test(groups[index + 1] ?? ""))
    return readVisibility(stated, group + groups[index + 1]) ? 2 : 0;
  const startsWithDigit = group >= "0" && group < ":";
  const read = startsWithDigit
    ? readWind(stated, group, knotsAssumed) || readVisibility(stated, group) || readWindRange(stated, group)
    : readLayer(stated, group) ||
      readWord(stated, group) ||
      readVisibility(stated, group) ||
      readWind(stated, group, knotsAssumed) ||
      readWindShear(stated, group) ||
      NOT_OBSERVED.test(group);
  return read ? 1 : 0;
}

/** A garbled group makes the element it resembles unknown, so that nothing better stands in for it. */
export function doubtGarbledGroup(stated: Stated, group: string): void {
  if (LIKE_CEILING.test(group)) stated.ceilingUnsure = true;
  if (LIKE_WIND.test(group)) stated.wind ??= null;
  else if (LIKE_VISIBILITY.test(group)) stated.visibility ??= null;
}
