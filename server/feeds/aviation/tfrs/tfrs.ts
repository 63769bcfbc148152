import * as v from "valibot";
import type { Tfr } from "@/engine/core/advisories";
import type { LonLat } from "@/engine/core/geometry";
import { toIso } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import { geoJsonPaths, toLonLat } from "@/server/feeds/aviation/advisories/shapes";
import { indexBy, label, LIVE_REPLY, orNull } from "@/server/feeds/aviation/wire";
import { areasOf, readTfrNotice, type TfrNotice } from "./tfrDetail";

const SHAPES_PATH =
  "/geoserver/TFR/ows?service=WFS&version=1.1.0&request=GetFeature&typeName=TFR:V_TFR_LOC&outputFormat=application/json&srsname=EPSG:4326";
const DETAILS_AT_ONCE = 8;

const listEntry = v.object({
  notam_id: v.pipe(v.string(), v.regex(/^\d+\/\d+$/)),
  type: label,
  state: label,
  description: label,
  mod_abs_time: v.optional(v.unknown()),
});
type ListEntry = v.InferOutput<typeof listEntry>;

/** Some restrictions are permanent, so neither list is ever empty. */
const list = v.pipe(v.array(listEntry), v.nonEmpty());
const shapeList = v.object({
  features: v.pipe(
    v.array(v.object({ properties: v.object({ NOTAM_KEY: v.string() }), geometry: orNull(geoJsonPaths) })),
    v.nonEmpty(),
  ),
});

export interface HeldTfrs {
  tfrs: Tfr[];
  /** By `versionOf`, so that a notice is downloaded again only when it changes. */
  notices: Map<string, TfrNotice>;
}

const versionOf = (entry: ListEntry): string => `${entry.notam_id} ${entry.mod_abs_time}`;

/** Outer rings by the notice's number. */
export function readTfrShapes(json: string): Map<string, LonLat[][]> {
  const { features } = v.parse(shapeList, JSON.parse(json));
  const byNumber = indexBy(features, ({ properties }) => properties.NOTAM_KEY.split("-")[0]!);
  return new Map(
    [...byNumber].map(([number, shapes]) => [
      number,
      shapes.flatMap(({ geometry }) => geometry ?? []).map((ring) => ring.map(toLonLat)),
    ]),
  );
}

async function loadNotices(
  backend: Backend,
  entries: ListEntry[],
  held: HeldTfrs["notices"] | undefined,
): Promise<HeldTfrs["notices"]> {
  const versions = new Set(entries.map(versionOf));
  const notices = new Map([...(held ?? [])].filter(([version]) => versions.has(version)));
  const wanted = entries.filter((entry) => !notices.has(versionOf(entry)));
  for (let start = 0; start < wanted.length; start += DETAILS_AT_ONCE) {
    const results = await Promise.allSettled(
      wanted.slice(start, start + DETAILS_AT_ONCE).map(async (entry) => {
        const path = `/download/detail_${entry.notam_id.replace("/", "_")}.xml`;
        const body = await backend.ask("tfr", path, { maxBytes: 2_000_000, timeoutMs: 4_000 });
        notices.set(versionOf(entry), structuredClone(readTfrNotice(body.toString())));
      }),
    );
    if (results.every(({ status }) => status === "rejected")) break;
  }
  if (notices.size < versions.size) backend.log(`TFR details unread: ${versions.size - notices.size}`);
  return notices;
}

/** Without a readable notice, the map's outline stands, with unknown times and heights. */
function toTfrs(entry: ListEntry, notice: TfrNotice | undefined, outlines: LonLat[][], nowMs: number): Tfr[] {
  const unknown = { polygon: [] as LonLat[], activePeriods: null, heights: null };
  const stated = notice ? areasOf(notice, nowMs) : [unknown];
  const unplaced = stated.filter(({ polygon }) => polygon.length === 0);
  const areas =
    unplaced.length > 0 && outlines.length > 0
      ? [
          ...stated.filter(({ polygon }) => polygon.length > 0),
          ...outlines.map((polygon) => ({ ...(stated.length === 1 ? stated[0]! : unknown), polygon })),
        ]
      : stated;
  const title = [`TFR ${entry.notam_id}`, entry.description].filter(Boolean).join(": ");
  const text =
    notice?.txtDescrTraditional ?? notice?.txtDescrUSNS ?? [title, entry.type].filter(Boolean).join("\n");
  const now = toIso(nowMs);
  return areas
    .map((area, index): Tfr => ({
      id: `${entry.notam_id}-${index + 1}`,
      title,
      state: entry.state,
      text,
      ...area,
    }))
    .filter(({ activePeriods }) => activePeriods?.some(({ to }) => to === null || to >= now) ?? true);
}

export async function loadTfrs(backend: Backend, lastGood: HeldTfrs | null): Promise<HeldTfrs> {
  const [listBody, shapesBody] = await Promise.all([
    backend.ask("tfr", "/tfrapi/getTfrList", LIVE_REPLY),
    backend.ask("tfr", SHAPES_PATH, LIVE_REPLY),
  ]);
  const listed = v.parse(list, JSON.parse(listBody.toString()));
  const entries = [...new Map(listed.map((entry) => [entry.notam_id, entry])).values()];
  const outlines = readTfrShapes(shapesBody.toString());
  const notices = await loadNotices(backend, entries, lastGood?.notices);
  const tfrs = entries.flatMap((entry) =>
    toTfrs(entry, notices.get(versionOf(entry)), outlines.get(entry.notam_id) ?? [], backend.nowMs()),
  );
  return { tfrs, notices };
}
