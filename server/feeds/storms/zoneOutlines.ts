import { mkdir, readFile, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import * as v from "valibot";
import type { LonLat } from "@/engine/core/geometry";
import { DAY_MS, MINUTE_MS } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { dataDir } from "@/server/alerts/dataDir";
import { polygonsSchema, ringSchema, simplifyRing } from "./rings";

/** About 400 m. */
const TOLERANCE_DEG = 0.004;
/** Under half of what the backend allows itself of this provider, which also serves the list and forecasts. */
const FETCHES_PER_MINUTE = 140;
const AT_ONCE = 6;
const RETRY_MS = 2 * MINUTE_MS;
/** The service redraws a few zones each spring and fall. */
const KEEP_ON_DISK_MS = 90 * DAY_MS;

export interface ZoneOutlines {
  /** "failed" after a fetch that failed, and undefined before any. */
  get(zoneKey: string): LonLat[][] | "failed" | undefined;
  /** Loads those it lacks, in order, as far as this minute's share allows, and forgets all others. */
  load(zoneKeys: readonly string[]): Promise<void>;
  /** Rises whenever `get` has a new answer. */
  version(): number;
}

export function readZoneOutline(reply: string): LonLat[][] {
  const { geometry } = v.parse(v.object({ geometry: polygonsSchema }), JSON.parse(reply));
  if (geometry.length === 0) throw new FeedError("unavailable", "no outline");
  // An islet that simplifies to a line is kept as a sliver, so that a place on it is still found.
  return geometry
    .map(([outer]) => simplifyRing(outer, TOLERANCE_DEG))
    .map((ring) => (ring.length < 3 ? [...ring, ring[0]!] : ring));
}

export function createZoneOutlines(backend: Backend): ZoneOutlines {
  const folder = dataDir(backend);
  const outlines = new Map<string, LonLat[][]>();
  const failedAtMs = new Map<string, number>();
  const soughtOnDisk = new Set<string>();
  let fetchTimesMs: number[] = [];
  let version = 0;
  let loading: Promise<void> | undefined;

  const fileOf = (zoneKey: string): string | null => folder && join(folder, "zones", `${zoneKey}.json`);

  async function readFromDisk(zoneKey: string): Promise<LonLat[][] | null> {
    const file = fileOf(zoneKey);
    if (!file || soughtOnDisk.has(zoneKey)) return null;
    soughtOnDisk.add(zoneKey);
    try {
      if (Date.now() - (await stat(file)).mtimeMs > KEEP_ON_DISK_MS) return null;
      return v.parse(v.array(ringSchema), JSON.parse(await readFile(file, "utf8")));
    } catch {
      return null;
    }
  }

  async function fetchOutline(zoneKey: string): Promise<LonLat[][] | null> {
    fetchTimesMs = fetchTimesMs.filter((timeMs) => backend.nowMs() - timeMs < MINUTE_MS);
    if (fetchTimesMs.length >= FETCHES_PER_MINUTE) return null;
    fetchTimesMs.push(backend.nowMs());
    const rings = readZoneOutline(
      (await backend.ask("nws", `/zones/${zoneKey}`, { timeoutMs: 10_000 })).toString(),
    );
    const file = fileOf(zoneKey);
    if (file) {
      await mkdir(dirname(file), { recursive: true })
        .then(() => writeFile(file, JSON.stringify(rings)))
        .catch(() => backend.log("zone outlines cannot be kept in DATA_DIR"));
    }
    return rings;
  }

  async function loadOne(zoneKey: string): Promise<void> {
    try {
      const rings = (await readFromDisk(zoneKey)) ?? (await fetchOutline(zoneKey));
      if (!rings) return;
      outlines.set(zoneKey, rings);
      failedAtMs.delete(zoneKey);
    } catch {
      failedAtMs.set(zoneKey, backend.nowMs());
    }
    version += 1;
  }

  async function loadAll(zoneKeys: readonly string[]): Promise<void> {
    const wanted = new Set(zoneKeys);
    for (const held of [outlines, failedAtMs, soughtOnDisk])
      for (const zoneKey of held.keys()) if (!wanted.has(zoneKey)) held.delete(zoneKey);
    const lacking = [...wanted].filter((zoneKey) => !outlines.has(zoneKey));
    const queue = [
      ...lacking.filter((zoneKey) => !failedAtMs.has(zoneKey)),
      ...lacking.filter((zoneKey) => backend.nowMs() - (failedAtMs.get(zoneKey) ?? Infinity) >= RETRY_MS),
    ].values();
    const work = async (): Promise<void> => {
      for (const zoneKey of queue) if (!backend.closed.aborted) await loadOne(zoneKey);
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
  }

  return {
    get: (zoneKey) => outlines.get(zoneKey) ?? (failedAtMs.has(zoneKey) ? "failed" : undefined),
    load: (zoneKeys) => (loading ??= loadAll(zoneKeys).finally(() => (loading = undefined))),
    version: () => version,
  };
}
