import * as v from "valibot";
import type { Advisory } from "@/engine/core/advisories";
import type { Position } from "@/engine/core/geometry";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { zuluText } from "@/engine/core/wording";
import type { Backend } from "@/server/backend";
import { bulkText } from "@/server/feeds/aviation/bulkFile";
import { figure, instantMs, label, LIVE_REPLY, orNull, requireMostRead } from "@/server/feeds/aviation/wire";
import { HAZARD_NAMES, hazardIn } from "./hazardCodes";
import { identify, type HeldAdvisories } from "./heldAdvisories";
import { geoJsonPaths, point, ringsAround, toLonLat } from "./shapes";

type BulletinKind = "SIGMET" | "CWA" | "AIRMET";

/** For a line or a cell whose text gives no width. */
const USUAL_WIDTH_NM = 20;
const CONVECTIVE_LIFE_MS = 2 * HOUR_MS;

const heightFt = orNull(figure);
const issuer = v.object({ firId: label, icaoId: label });

/** SIGMETs in the shapes of before and after autumn 2026, CWAs and Alaska's AIRMETs. */
const bulletinRecord = v.object({
  validTimeFrom: instantMs,
  validTimeTo: instantMs,
  hazard: label,
  seriesId: label,
  cwsu: label,
  airSigmetType: label,
  rawSigmet: label,
  rawAirSigmet: label,
  rawText: label,
  base: heightFt,
  top: heightFt,
  altitudeLow1: heightFt,
  altitudeLow2: heightFt,
  altitudeHi1: heightFt,
  altitudeHi2: heightFt,
  geom: label,
  coords: orNull(
    v.union([
      v.array(v.array(point)),
      v.pipe(
        v.array(point),
        v.transform((ring) => [ring]),
      ),
    ]),
  ),
  geometry: orNull(geoJsonPaths),
});
type Bulletin = v.InferOutput<typeof bulletinRecord>;

const geoJsonFeature = v.object({
  properties: v.record(v.string(), v.unknown()),
  geometry: v.nullish(v.looseObject({ type: v.string() })),
});

const reply = v.union([
  v.array(v.unknown()),
  v.pipe(
    v.object({ features: v.array(geoJsonFeature) }),
    v.transform(({ features }) =>
      features.map(({ properties, geometry }) => ({
        geom: geometry?.type === "LineString" ? "LINE" : null,
        ...properties,
        geometry,
      })),
    ),
  ),
]);

function ringsOf(record: Bulletin, text: string): Position[][] {
  const [, withinNm] = /WI (\d+) ?NM OF/.exec(text) ?? [];
  const [, wideNm, diameterNm] = /(\d+) ?NM WID|(?:DIAM |TS D)(\d+)/.exec(text) ?? [];
  const radiusNm = Number(withinNm ?? Number(wideNm ?? diameterNm ?? USUAL_WIDTH_NM) / 2);
  return (record.coords ?? record.geometry ?? []).flatMap((path) => {
    const cornerCount = new Set(path.map(({ lat, lon }) => `${lat} ${lon}`)).size;
    const isClosed = path[0]?.lat === path.at(-1)?.lat && path[0]?.lon === path.at(-1)?.lon;
    return cornerCount < 3 || (record.geom === "LINE" && !isClosed) ? ringsAround(path, radiusNm) : [path];
  });
}

/** The provider ends a convective SIGMET when the next is due, an hour before its own text does. */
function endMs({ validTimeFrom, validTimeTo }: Bulletin, text: string): number {
  const [, hour, minute] = /VALID UNTIL (\d\d)(\d\d)Z/.exec(text) ?? [];
  const lifeMs =
    (Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS - (validTimeFrom % DAY_MS) + DAY_MS) % DAY_MS;
  return lifeMs <= CONVECTIVE_LIFE_MS ? Math.max(validTimeTo, validTimeFrom + lifeMs) : validTimeTo;
}

function extreme(pick: typeof Math.min, heightsFt: (number | null)[]): number | null {
  const stated = heightsFt.filter((height) => height !== null);
  return stated.length > 0 ? pick(...stated) : null;
}

/** One for each area, none for an outlook or a cancellation, and null when it cannot be read. */
function toAdvisories(kind: BulletinKind, record: Bulletin): Omit<Advisory, "id">[] | null {
  const raw = record.rawSigmet ?? record.rawAirSigmet ?? record.rawText;
  const [current = ""] = raw?.split("OUTLOOK VALID") ?? [];
  const rings = ringsOf(record, current);
  const isCancelling =
    /\b(CANCEL|CNL|CNCL)/.test(current) && (rings.length === 0 || hazardIn(current) === "other");
  if (record.airSigmetType === "OUTLOOK" || isCancelling) return [];
  if (rings.length === 0 || (record.hazard ?? raw) === null) return null;

  const hazard = hazardIn(record.hazard ?? current);
  const validToMs = endMs(record, current);
  const title = [HAZARD_NAMES[hazard], kind, record.cwsu, record.seriesId].filter(Boolean).join(" ");
  return rings.map((ring) => ({
    kind,
    hazard,
    title,
    validFrom: toIso(record.validTimeFrom),
    validTo: toIso(validToMs),
    baseFt: extreme(Math.min, [record.base, record.altitudeLow1, record.altitudeLow2]),
    topFt: /TOPS? ABV/.test(current)
      ? null
      : extreme(Math.max, [record.top, record.altitudeHi1, record.altitudeHi2]),
    polygon: ring.map(toLonLat),
    text: raw ?? `${title}, from ${zuluText(record.validTimeFrom)} to ${zuluText(validToMs)}.`,
  }));
}

/** Takes JSON or GeoJSON. Only the worldwide SIGMET list is never empty. */
export function readBulletins(kind: BulletinKind, json: string, nowMs: number): HeldAdvisories {
  const records = json === "" ? [] : v.parse(reply, JSON.parse(json));
  const drafts: Omit<Advisory, "id">[] = [];
  const unreadRegions: (string | null)[] = [];
  for (const record of records) {
    const { success, output } = v.safeParse(bulletinRecord, record);
    const advisories = success ? toAdvisories(kind, output) : null;
    if (advisories) {
      drafts.push(...advisories.filter(({ validTo }) => Date.parse(validTo) >= nowMs));
    } else {
      const { firId, icaoId } = v.parse(issuer, Object(record));
      unreadRegions.push((firId ?? icaoId)?.[0] ?? null);
    }
  }
  if (kind === "SIGMET" || records.length > 0)
    requireMostRead(records.length - unreadRegions.length, records.length);
  return { advisories: identify(drafts), coveredUntil: null, unreadRegions };
}

export async function loadSigmets(backend: Backend): Promise<HeldAdvisories> {
  return readBulletins("SIGMET", await bulkText(backend, "sigmets.cache.json.gz"), backend.nowMs());
}

export async function loadCwas(backend: Backend): Promise<HeldAdvisories> {
  const body = await backend.ask("awc", "/api/data/cwa?format=json", LIVE_REPLY);
  return readBulletins("CWA", body.toString(), backend.nowMs());
}

export async function loadAlaskaAirmets(backend: Backend): Promise<HeldAdvisories> {
  const body = await backend.ask("awc", "/api/data/airmet?format=geojson", LIVE_REPLY);
  return readBulletins("AIRMET", body.toString(), backend.nowMs());
}
