import * as v from "valibot";
import type { Advisory } from "@/engine/core/advisories";
import type { Position } from "@/engine/core/geometry";
import { HOUR_MS, toIso } from "@/engine/core/time";
import { numberText, zuluText } from "@/engine/core/wording";
import { FeedError, requireFresh, type Backend } from "@/server/backend";
import { bulkRecords } from "@/server/feeds/aviation/bulkFile";
import {
  figure,
  indexBy,
  instantMs,
  jsonRecords,
  label,
  LIVE_REPLY,
  orNull,
  requireMostRead,
} from "@/server/feeds/aviation/wire";
import { HAZARD_NAMES, hazardIn } from "./hazardCodes";
import { identify, type HeldAdvisories } from "./heldAdvisories";
import { point, toLonLat } from "./shapes";

export const SNAPSHOT_HOURS = [0, 3, 6, 9, 12];
/** A snapshot is an instant, and its hazards are taken to hold this long on either side. */
export const SNAPSHOT_REACH_MS = 3 * HOUR_MS;
const FORECAST_LENGTH_MS = 12 * HOUR_MS;

/** One hazard at one instant. */
interface Snapshot {
  product: string;
  code: string;
  severity: string | null;
  cause: string | null;
  atMs: number;
  forecastHour: number;
  baseFt: number | null;
  topFt: number | null;
  points: Position[];
}

/** "FZL", "null00", "-1" and "" all give null. */
function feet(text: unknown, unitFt: number): number | null {
  if (text === "SFC") return 0;
  return /^\d+$/.test(String(text)) ? Number(text) * unitFt : null;
}

const height = v.optional(v.unknown());
const xmlPoint = v.pipe(
  v.object({ latitude: v.unknown(), longitude: v.unknown() }),
  v.transform(({ latitude, longitude }): unknown => ({ lat: latitude, lon: longitude })),
  point,
);

const xmlRecord = v.pipe(
  v.object({
    product: v.string(),
    valid_time: instantMs,
    roughly_the_number_of_hours_between_the_issue_time_and_the_valid_time: figure,
    hazard: v.object({ type: v.string(), severity: label }),
    due_to: label,
    altitude: height,
    fzl_altitude: orNull(v.object({ min_ft_msl: height })),
    area: v.object({ point: v.pipe(v.array(xmlPoint), v.minLength(2)) }),
  }),
  v.transform((record): Snapshot => {
    // The heights are spread over two elements of one name.
    const heights: Record<string, unknown> = Object.assign({}, ...[record.altitude].flat());
    const levelFt = feet(heights.level_ft_msl, 1);
    return {
      product: record.product,
      code: record.hazard.type,
      severity: record.hazard.severity,
      cause: record.due_to,
      atMs: record.valid_time,
      forecastHour: record.roughly_the_number_of_hours_between_the_issue_time_and_the_valid_time,
      baseFt: feet(heights.min_ft_msl, 1) ?? feet(record.fzl_altitude?.min_ft_msl, 1) ?? levelFt,
      topFt: feet(heights.max_ft_msl, 1) ?? levelFt,
      points: record.area.point,
    };
  }),
);

const jsonRecord = v.pipe(
  v.object({
    product: v.string(),
    hazard: v.string(),
    severity: label,
    due_to: label,
    validTime: instantMs,
    forecastHour: figure,
    base: height,
    top: height,
    level: height,
    fzlbase: height,
    coords: v.pipe(v.array(point), v.minLength(2)),
  }),
  v.transform((record): Snapshot => ({
    product: record.product,
    code: record.hazard,
    severity: record.severity,
    cause: record.due_to,
    atMs: record.validTime,
    forecastHour: record.forecastHour,
    baseFt: feet(record.base, 100) ?? feet(record.fzlbase, 100) ?? feet(record.level, 100),
    topFt: feet(record.top, 100) ?? feet(record.level, 100),
    points: record.coords,
  })),
);

function heightsText({ baseFt, topFt }: Snapshot): string {
  const levelText = (heightFt: number): string =>
    heightFt === 0 ? "the surface" : `${numberText(heightFt)} ft`;
  if (topFt === null) return "";
  if (baseFt === topFt) return ` at ${levelText(topFt)}`;
  return `${baseFt === null ? " up" : ` from ${levelText(baseFt)}`} to ${levelText(topFt)}`;
}

/** G-AIRMETs have no bulletin, so the text is written here. */
function toAdvisory(snapshot: Snapshot): Omit<Advisory, "id"> {
  const { code, atMs, severity, cause } = snapshot;
  const hazard = hazardIn(code);
  const name = code === "M_FZLVL" ? "Multiple freezing levels" : HAZARD_NAMES[hazard] || code;
  const strength = severity ? `, ${severity === "MOD" ? "moderate" : severity},` : "";
  const what = `${name}${strength}${heightsText(snapshot)}`.replace(/,$/, "");
  return {
    kind: "AIRMET",
    hazard,
    title: hazard === "freezing-level" ? what : `${name} G-AIRMET`,
    validFrom: toIso(atMs - SNAPSHOT_REACH_MS),
    validTo: toIso(atMs + SNAPSHOT_REACH_MS),
    baseFt: snapshot.baseFt,
    topFt: snapshot.topFt,
    polygon: snapshot.points.map(toLonLat),
    text: `${what}.${cause ? ` Due to ${cause}.` : ""} G-AIRMET ${snapshot.product}, forecast for ${zuluText(atMs)}.`,
  };
}

/** The three products are issued apart, and one that is still on its previous issue ends sooner. */
function coveredUntilMs(snapshots: Snapshot[]): number {
  const productEndsMs = [...indexBy(snapshots, ({ product }) => product).values()].map(
    (ofProduct) =>
      Math.max(...ofProduct.map(({ atMs, forecastHour }) => atMs - forecastHour * HOUR_MS)) +
      FORECAST_LENGTH_MS,
  );
  return Math.min(Math.max(...snapshots.map(({ atMs }) => atMs)), ...productEndsMs);
}

/** The API gives one snapshot for each request. */
async function askApi(backend: Backend): Promise<{ records: Snapshot[]; unreadCount: number }> {
  const replies = await Promise.all(
    SNAPSHOT_HOURS.map((hour) =>
      backend.ask("awc", `/api/data/gairmet?format=json&fore=${hour}`, LIVE_REPLY),
    ),
  );
  const results = replies.flatMap(jsonRecords).map((record) => v.safeParse(jsonRecord, record));
  const records = results.flatMap((result) => (result.success ? [result.output] : []));
  requireMostRead(records.length, results.length);
  return { records, unreadCount: results.length - records.length };
}

export async function loadGairmets(backend: Backend): Promise<HeldAdvisories> {
  const { records, unreadCount } = await bulkRecords(backend, {
    file: "gairmets.cache.xml.gz",
    recordTag: "GAIRMET",
    schema: xmlRecord,
  }).catch((error: unknown) => {
    if (error instanceof FeedError && error.status === 404) return askApi(backend);
    throw error;
  });
  const untilMs = coveredUntilMs(records);
  requireFresh(untilMs, SNAPSHOT_REACH_MS, backend.nowMs());
  const current = records.filter(({ atMs }) => atMs + SNAPSHOT_REACH_MS >= backend.nowMs());
  return {
    advisories: identify(current.sort((a, b) => a.atMs - b.atMs).map(toAdvisory)),
    coveredUntil: toIso(untilMs),
    unreadRegions: Array<null>(unreadCount).fill(null),
  };
}
