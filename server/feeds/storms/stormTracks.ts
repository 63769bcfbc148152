import * as v from "valibot";
import { wrap360 } from "@/engine/core/angles";
import { CELL_DEG, cellCorner, type CellId } from "@/engine/core/cells";
import { failedFeed, type Feed } from "@/engine/core/feed";
import { positionAlong } from "@/engine/core/geometry";
import type { StormMotion } from "@/engine/core/storms";
import { DAY_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { withinRadius } from "@/engine/weather/nearby";
import { FeedError, type Backend } from "@/server/backend";
import { keyedFeed, sharedFeed } from "@/server/cache/sharedFeed";

const WMO_HEADER_BYTES = 30;
const STORM_TRACKING_PRODUCT = 58;
/** A radar scans every 4 to 10 minutes, and its last file stays when it goes down. */
const OLDEST_SCAN_MS = 25 * MINUTE_MS;
/** Id, azimuth and range, then the direction it comes from and its speed, or NEW. */
const CELL_ROW = /P {2}[A-Z]\d {3,}(\d{1,3})\/ *(\d{1,3}) +(?:(\d{1,3})\/ *(\d{1,3})|NEW)/g;

/** From the middle of a cell. A radar tracks storms out to 248 NM. */
const FARTHEST_SITE_NM = 200;

const siteListSchema = v.object({
  features: v.pipe(
    v.array(
      v.object({
        geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
        properties: v.object({ id: v.pipe(v.string(), v.regex(/^\w+$/)) }),
      }),
    ),
    v.nonEmpty(),
  ),
});

/** NEXRAD product 58: a binary header, then a table in plain text. */
export function readStormTracks(reply: Buffer, nowMs: number): StormMotion[] {
  const product = reply.subarray(WMO_HEADER_BYTES);
  if (product.readInt16BE(0) !== STORM_TRACKING_PRODUCT || product.length < product.readInt32BE(8))
    throw new FeedError("unavailable", "not a whole storm tracking product");
  const radar = { lat: product.readInt32BE(20) / 1000, lon: product.readInt32BE(24) / 1000 };
  const scannedAtMs = (product.readUInt16BE(40) - 1) * DAY_MS + product.readInt32BE(42) * 1000;
  if (nowMs - scannedAtMs > OLDEST_SCAN_MS)
    throw new FeedError("unavailable", "the radar's last scan is old");

  const table = product.toString("latin1");
  const cells = [...table.matchAll(CELL_ROW)].map(([, azimuthDeg, rangeNm, fromDeg, speedKt]) => ({
    ...positionAlong(radar, Number(azimuthDeg), Number(rangeNm)),
    towardDeg: fromDeg ? wrap360(Number(fromDeg) + 180) : null,
    speedKt: speedKt ? Number(speedKt) : null,
    observedAt: toIso(scannedAtMs),
  }));
  if (cells.length === 0 && !/NO STORMS DETECTED|STORM CELLS +0\b/.test(table))
    throw new FeedError("unavailable", "the table of cells could not be read");
  return cells;
}

/** The storm cells tracked by the radar nearest to the middle of a cell. */
export function createStormTrackFeed(backend: Backend): (cell: CellId) => Promise<Feed<StormMotion[]>> {
  const sites = sharedFeed(backend, {
    name: "radar sites",
    refreshMs: DAY_MS,
    async load() {
      const reply = await backend.ask("nws", "/radar/stations?stationType=WSR-88D");
      return v.parse(siteListSchema, JSON.parse(reply.toString())).features.map(
        ({
          geometry: {
            coordinates: [lon, lat],
          },
          properties: { id },
        }) => ({ id, lat, lon }),
      );
    },
  });
  const tracksOf = keyedFeed(backend, {
    name: "storm tracks",
    refreshMs: 4 * MINUTE_MS,
    maxKeys: 250,
    async load(site) {
      const path = `/SL.us008001/DF.of/DC.radar/DS.58sti/SI.${site.toLowerCase()}/sn.last`;
      return readStormTracks(await backend.ask("stormTracks", path, { maxBytes: 500_000 }), backend.nowMs());
    },
  });

  return async (cell) => {
    const { data, failure } = await sites(3_000);
    if (!data) return failedFeed(failure ?? "unavailable");
    const { lat, lon } = cellCorner(cell);
    const [nearest] = withinRadius(
      data,
      { lat: lat + CELL_DEG / 2, lon: lon + CELL_DEG / 2 },
      FARTHEST_SITE_NM,
    );
    return nearest ? tracksOf(nearest.id) : failedFeed("not-covered");
  };
}
