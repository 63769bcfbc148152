import type { FlightCategory, Metar } from "@/engine/core/reports";
import { HPA_PER_INHG } from "@/engine/core/units";
import { worseCategory } from "./category";
import { readConditionGroup, readOddGroup } from "./codes/conditionGroups";
import { minuteToIso } from "./codes/dayTime";
import { readHeading } from "./codes/heading";
import { nothingStated, toConditions } from "./codes/stated";

/** Remarks, a trend forecast, or a military color state, after which a forecast may follow unannounced. */
const END_OF_OBSERVATION =
  /^(?:\d*RMK|BECMG|TEMPO|(?:NOSIG|TREND|INTER|PROB\d\d|FM\d{4,6}|A[O0][12]A?|(?:BLACK|BLU|WHT|GRN|YLO|AMB|RED)(?:[+/12]|BLU|WHT|GRN|YLO|AMB|RED)*)$)/;
const TEMPERATURES = /^(?=.*\d)([M-]?\d\d|\/\/)\/([M-]?\d\d|\/{1,2}|M{1,2}|XX)?$/;
const REMARK_TEMPERATURES = / T([01])(\d{3})(?:([01])(\d{3}))?(?!\S)/;
const ALTIMETER = /^([AQ])(\d\d)\.?(\d\d)(?:\.\d)?$/;
/** Runway range and state, recent weather, sea state, rainfall, field pressure and modifiers. */
const NOT_NEEDED =
  /^(?:R\d\d[LCR]?\/.*|R\/+.*|RWY.*|R\d\d[LCR]?|ALL|RE[A-Z/]{2,8}|W[M\d/]{2,3}\/[SH].*|RF[\d/].*|QFE.*|[AQ]\/+|\d\d[\d/]{6}|AUTO|COR|CC[A-Z]|RTD|NIL|\$)$/;

const LOWEST_ALTIMETER_INHG = 25;
const HIGHEST_ALTIMETER_INHG = 32.5;

function degreesC(digits: string | undefined): number | null {
  const value = Number(digits?.replace("M", "-"));
  return Number.isNaN(value) ? null : value || 0;
}

function tenthsC(sign: string | undefined, digits: string | undefined): number | null {
  return digits === undefined ? null : (Number(digits) / 10) * (sign === "1" ? -1 : 1) || 0;
}

function altimeterInHgOf(group: string): number | null {
  const match = ALTIMETER.exec(group);
  if (!match) return null;
  const inHg = Number(match[2]! + match[3]) / (match[1] === "A" ? 100 : HPA_PER_INHG);
  return inHg >= LOWEST_ALTIMETER_INHG && inHg <= HIGHEST_ALTIMETER_INHG ? inHg : null;
}

/**
 * Never throws. `referenceMs` is any time near the report's, to supply its month and year.
 * Where the provider rated the report worse than we do, its rating stands.
 */
export function decodeMetar(raw: string, referenceMs: number, feedCategory?: FlightCategory | null): Metar {
  const { groups, stationId, timeMs, bodyStart, knotsAssumed } = readHeading(raw, referenceMs);
  const stated = nothingStated();
  const unreadGroups: string[] = [];
  let temperatures: RegExpExecArray | null = null;
  let altimeterInHg: number | null = null;

  for (let index = bodyStart; index < groups.length; index++) {
    const group = groups[index]!;

    const taken = readConditionGroup(stated, groups, index, knotsAssumed);
    if (taken > 0) {
      index += taken - 1;
      continue;
    }
    if (END_OF_OBSERVATION.test(group)) break;
    const groupTemperatures = TEMPERATURES.exec(group);
    const groupInHg = groupTemperatures ? null : altimeterInHgOf(group);
    temperatures ??= groupTemperatures;
    altimeterInHg ??= groupInHg;
    if (groupTemperatures || groupInHg || NOT_NEEDED.test(group)) continue;
    if (!readOddGroup(stated, group)) unreadGroups.push(group);
  }

  const conditions = toConditions(stated);
  if (feedCategory) conditions.category = worseCategory(conditions.category, feedCategory);
  const remarked = temperatures ? null : REMARK_TEMPERATURES.exec(raw);
  return Object.assign(conditions, {
    stationId,
    observedAt: timeMs === null ? null : minuteToIso(timeMs),
    raw,
    tempC: degreesC(temperatures?.[1]) ?? tenthsC(remarked?.[1], remarked?.[2]),
    dewpointC: degreesC(temperatures?.[2]) ?? tenthsC(remarked?.[3], remarked?.[4]),
    altimeterInHg,
    unreadGroups,
  });
}
