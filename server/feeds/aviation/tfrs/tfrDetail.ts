import { XMLParser } from "fast-xml-parser";
import * as v from "valibot";
import type { Tfr } from "@/engine/core/advisories";
import type { LonLat } from "@/engine/core/geometry";
import { DAY_MS, toIso } from "@/engine/core/time";
import { toLonLat } from "@/server/feeds/aviation/advisories/shapes";
import { figure, instantMs, label, orNull } from "@/server/feeds/aviation/wire";

/** Daily hours are listed this far ahead, and the rest of the restriction counts as active throughout. */
const DAYS_LISTED = 7;

const LISTS = new Set(["TFRAreaGroup", "ScheduleGroup", "Avx", "dayCode"]);
const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => LISTS.has(tag) });

/** Times are UTC, whatever zone the notice names. */
const utcMs = v.pipe(
  v.string(),
  v.transform((text): unknown => `${text.slice(0, 19)}Z`),
  instantMs,
);

/** Such as "114.08W". */
const degrees = v.pipe(
  v.string(),
  v.regex(/^\d{1,3}(\.\d+)?[NSEW]$/),
  v.transform((text) => parseFloat(text) * (/[SW]/.test(text) ? -1 : 1)),
);

const span = { dateEffective: orNull(utcMs), dateExpire: orNull(utcMs) };

const areaRecord = v.object({
  codeDistVerUpper: label,
  valDistVerUpper: orNull(figure),
  uomDistVerUpper: label,
  codeDistVerLower: label,
  valDistVerLower: orNull(figure),
  uomDistVerLower: label,
  dayCode: v.optional(v.array(v.string()), []),
  ScheduleGroup: v.optional(
    v.array(v.object({ ...span, isTimeSeparate: label, startTime: orNull(utcMs), endTime: orNull(utcMs) })),
    [],
  ),
});

const noticeRecord = v.object({
  NotUid: v.object({ dateIssued: utcMs }),
  ...span,
  txtDescrTraditional: label,
  txtDescrUSNS: label,
  TfrNot: v.object({
    TFRAreaGroup: v.optional(
      v.array(
        v.object({
          aseTFRArea: areaRecord,
          abdMergedArea: orNull(v.object({ Avx: v.array(v.object({ geoLat: degrees, geoLong: degrees })) })),
        }),
      ),
      [],
    ),
  }),
});

const detailFile = v.object({
  "XNOTAM-Update": v.object({ Group: v.object({ Add: v.object({ Not: noticeRecord }) }) }),
});

export type TfrNotice = v.InferOutput<typeof noticeRecord>;
type Area = v.InferOutput<typeof areaRecord>;
type Period = [fromMs: number, toMs: number];

export function readTfrNotice(xml: string): TfrNotice {
  return v.parse(detailFile, parser.parse(xml, true))["XNOTAM-Update"].Group.Add.Not;
}

function heightsOf(area: Area): Tfr["heights"] {
  if (area.valDistVerLower === null || area.valDistVerUpper === null) return null;
  const unitFt = (unit: string | null): number => (unit === "FL" ? 100 : 1);
  const aboveGround = area.codeDistVerUpper === "HEI";
  return {
    // A floor above sea level under a ceiling above ground cannot be told in one measure.
    baseFt:
      aboveGround && area.codeDistVerLower !== "HEI"
        ? 0
        : area.valDistVerLower * unitFt(area.uomDistVerLower),
    topFt: area.valDistVerUpper * unitFt(area.uomDistVerUpper),
    aboveGround,
  };
}

/** Only the time of day of `startMs` and `endMs` counts. The hours may cross midnight. */
function dailyPeriods([fromMs, toMs]: Period, startMs: number, endMs: number, nowMs: number): Period[] {
  const lengthMs = (((endMs - startMs) % DAY_MS) + DAY_MS) % DAY_MS || DAY_MS;
  const firstMs = nowMs - (nowMs % DAY_MS) - DAY_MS + (startMs % DAY_MS);
  return Array.from({ length: DAYS_LISTED + 2 }, (_, day): Period => {
    const opensMs = firstMs + day * DAY_MS;
    return [Math.max(fromMs, opensMs), Math.min(toMs, day > DAYS_LISTED ? Infinity : opensMs + lengthMs)];
  }).filter(([opensMs, closesMs]) => opensMs < closesMs);
}

function periodsOf(notice: TfrNotice, area: Area | null, nowMs: number): Tfr["activePeriods"] {
  const periods: Period[] = [];
  const whole: Period = [notice.dateEffective ?? notice.NotUid.dateIssued, notice.dateExpire ?? Infinity];
  for (const { dateEffective, dateExpire, isTimeSeparate, startTime, endTime } of area?.ScheduleGroup ?? []) {
    const period: Period = [dateEffective ?? whole[0], dateExpire ?? whole[1]];
    if (isTimeSeparate !== "TRUE") periods.push(period);
    // Named weekdays are local ones, in a zone that the file does not reliably give.
    else if (area?.dayCode.join() !== "Daily" || startTime === null || endTime === null) return null;
    else periods.push(...dailyPeriods(period, startTime, endTime, nowMs));
  }
  return (area?.ScheduleGroup.length ? periods : [whole]).map(([fromMs, toMs]) => ({
    from: toIso(fromMs),
    to: toMs === Infinity ? null : toIso(toMs),
  }));
}

/** A notice without areas gives one entry without a polygon. */
export function areasOf(
  notice: TfrNotice,
  nowMs: number,
): Pick<Tfr, "polygon" | "activePeriods" | "heights">[] {
  const groups = notice.TfrNot.TFRAreaGroup;
  if (groups.length === 0)
    return [{ polygon: [], activePeriods: periodsOf(notice, null, nowMs), heights: null }];
  return groups.map(({ aseTFRArea, abdMergedArea }) => {
    const ring = (abdMergedArea?.Avx ?? []).map(({ geoLat, geoLong }): LonLat =>
      toLonLat({ lat: geoLat, lon: geoLong }),
    );
    return {
      polygon: ring.length >= 3 ? ring : [],
      activePeriods: periodsOf(notice, aseTFRArea, nowMs),
      heights: heightsOf(aseTFRArea),
    };
  });
}
