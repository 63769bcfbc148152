import { LRUCache } from "lru-cache";
import { mapFeed, type Feed } from "@/engine/core/feed";
import { RADAR_REGION_NAMES, type RadarRegion } from "@/engine/core/storms";
import { MINUTE_MS, type IsoTime } from "@/engine/core/time";
import { RADAR_TILE_PX, RADAR_ZOOMS, radarTiles, type RadarTile } from "@/engine/weather/radar";
import { FeedError, type Backend } from "@/server/backend";
import { keyedFeed } from "@/server/cache/sharedFeed";
import { toNightTile } from "./nightTile";

const FRAME_STEP_MS = 10 * MINUTE_MS;
const FRAME_COUNT = 7;
const OLDEST_NEWEST_FRAME_MS = 20 * MINUTE_MS;
const TILE_RETRY_MS = 15_000;
const CACHE_BYTES = 48_000_000;
const WORLD_WIDTH_M = 2 * Math.PI * 6_378_137;
const PNG_START = Buffer.from("89504e470d0a1a0a", "hex");
const PNG_END = Buffer.from("49454e44ae426082", "hex");

interface TileRequest extends RadarTile {
  region: RadarRegion;
  timeMs: number;
  night: boolean;
}

export interface Radar {
  /** The loop's frames, oldest first. */
  frames(region: RadarRegion): Promise<Feed<IsoTime[]>>;
  /** "unlisted" for a time or a tile that the mosaic does not have. */
  tile(request: TileRequest): Promise<Buffer | "unlisted" | "failed">;
}

const layerPath = (region: RadarRegion): string =>
  `/geoserver/${region}/${region}_bref_qcd/ows?service=WMS&version=1.3.0`;

/** Every instant that the capabilities list, oldest first, spelled as listed. */
function readRadarTimes(capabilities: string, nowMs: number): IsoTime[] {
  const listed = /<(?:Dimension|Extent)\b[^>]*name="time"[^>]*>([^<]+)</.exec(capabilities)?.[1] ?? "";
  const times = listed
    .split(",")
    .map((time) => time.trim())
    .filter((time) => /^[\d-]{10}T[\d:.]+Z$/.test(time) && Date.parse(time) <= nowMs + FRAME_STEP_MS)
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  const newest = times.at(-1);
  if (!newest) throw new FeedError("unavailable", "no frames are listed");
  if (nowMs - Date.parse(newest) > OLDEST_NEWEST_FRAME_MS)
    throw new FeedError("unavailable", "the newest frame is old");
  return times;
}

/** The first of each ten minutes, and the newest. Earlier frames keep their place, so caches keep them. */
function loopFrames(times: readonly IsoTime[]): IsoTime[] {
  const step = (time: IsoTime | undefined): number => Math.floor(Date.parse(time ?? "") / FRAME_STEP_MS);
  return times
    .filter((time, index) => index === times.length - 1 || step(time) !== step(times[index - 1]))
    .slice(-FRAME_COUNT);
}

/** The server reports errors as XML with status 200, and a cut-off picture would look like clear sky. */
function isWholeTile(reply: Buffer): boolean {
  return (
    reply.subarray(0, PNG_START.length).equals(PNG_START) &&
    reply.subarray(-PNG_END.length).equals(PNG_END) &&
    reply.length > 24 &&
    reply.readUInt32BE(16) === RADAR_TILE_PX &&
    reply.readUInt32BE(20) === RADAR_TILE_PX
  );
}

const tileName = (region: RadarRegion, { zoom, column, row }: RadarTile): string =>
  [region, zoom, column, row].join();

export function createRadar(backend: Backend): Radar {
  const servedTiles = new Set<string>();
  for (const region of RADAR_REGION_NAMES)
    for (let zoom = RADAR_ZOOMS.coarsest; zoom <= RADAR_ZOOMS.finest; zoom += 1)
      for (const tile of radarTiles(region, zoom)) servedTiles.add(tileName(region, tile));

  const listedTimes = keyedFeed(backend, {
    name: "radar",
    refreshMs: MINUTE_MS,
    maxKeys: RADAR_REGION_NAMES.length,
    async load(region) {
      const reply = await backend.ask("radar", `${layerPath(region as RadarRegion)}&request=GetCapabilities`);
      return readRadarTimes(reply.toString(), backend.nowMs());
    },
  });
  const failedAtMs = new LRUCache<string, number>({ max: 5_000 });
  const loading = new Map<string, Promise<Buffer | "failed">>();
  const pictures = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ length }) => length + 200,
  });

  /** One attempt at a time for each picture, and none for a while after a failure. */
  async function cached(name: string, make: () => Promise<Buffer | "failed">): Promise<Buffer | "failed"> {
    const held = pictures.get(name) ?? loading.get(name);
    if (held) return held;
    if (backend.nowMs() - (failedAtMs.get(name) ?? -Infinity) < TILE_RETRY_MS) return "failed";
    const making = make().catch(() => "failed" as const);
    loading.set(name, making);
    const picture = await making;
    loading.delete(name);
    if (picture === "failed") failedAtMs.set(name, backend.nowMs());
    else pictures.set(name, picture);
    return picture;
  }

  async function fetchTile(
    { region, zoom, column, row }: TileRequest,
    time: IsoTime,
  ): Promise<Buffer | "failed"> {
    const edgeM = (index: number): number => (index / 2 ** zoom - 0.5) * WORLD_WIDTH_M;
    const box = [edgeM(column), -edgeM(row + 1), edgeM(column + 1), -edgeM(row)].map((meters) =>
      meters.toFixed(1),
    );
    const query = `request=GetMap&layers=${region}_bref_qcd&styles=&format=image/png&transparent=true&crs=EPSG:3857&bbox=${box.join()}&width=${RADAR_TILE_PX}&height=${RADAR_TILE_PX}&time=${time}`;
    const reply = await backend.ask("radar", `${layerPath(region)}&${query}`, {
      maxBytes: 2_000_000,
      timeoutMs: 9_000,
    });
    return isWholeTile(reply) ? reply : "failed";
  }

  return {
    frames: async (region) => mapFeed(await listedTimes(region), loopFrames),
    async tile(request) {
      const place = tileName(request.region, request);
      if (!servedTiles.has(place)) return "unlisted";
      const { data: times } = await listedTimes(request.region);
      if (!times) return "failed";
      // The server answers any other time with the nearest frame, and does not say so.
      const time = times.find((listed) => Date.parse(listed) === request.timeMs);
      if (!time) return "unlisted";
      const day = await cached(`${place},${time}`, () => fetchTile(request, time));
      return request.night && day !== "failed"
        ? cached(`${place},${time},night`, async () => toNightTile(day))
        : day;
    },
  };
}
