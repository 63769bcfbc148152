import type { Database } from "node-sqlite3-wasm";
import type { Position } from "@/engine/core/geometry";
import { coarsePosition, MAX_AREAS_PER_DEVICE, type PushPlatform } from "@/engine/core/storms";
import { createAreaIndex, type AreaIndex, type IndexedArea } from "./areaIndex";

interface AreaRegistration extends Position {
  areaId: string;
  platform: PushPlatform;
  token: string;
  radiusMi: number;
}

/** An area belongs to its token: the same `areaId` under another token is another area. */
export interface AreaStore {
  all: AreaIndex;
  /** The areas that are new or have moved since this was last called. */
  takeFresh(): AreaIndex;
  save(area: AreaRegistration): "saved" | "device-full" | "server-full";
  remove(token: string, areaId: string): void;
  removeToken(token: string): void;
}

const PLACE = "id, platform, lat, lon, radiusMi";

export function createAreaStore(database: Database, maxAreas: number): AreaStore {
  const all = createAreaIndex();
  let fresh = createAreaIndex();
  const select = (sql: string, values: (string | number)[]): IndexedArea[] =>
    database.all(sql, values) as unknown as IndexedArea[];

  function forget(areas: IndexedArea[]): void {
    for (const area of areas) for (const index of [all, fresh]) index.remove(area);
  }

  // Neighbors then lie together in memory, which makes matching much faster.
  for (const area of select(`SELECT ${PLACE} FROM areas ORDER BY floor(lat), lon`, [])) all.add(area);

  return {
    all,
    takeFresh() {
      const taken = fresh;
      fresh = createAreaIndex();
      return taken;
    },
    save({ areaId, platform, token, radiusMi, ...position }) {
      const { lat, lon } = coarsePosition(position);
      const [held] = select(`SELECT ${PLACE} FROM areas WHERE token = ? AND areaId = ?`, [token, areaId]);
      if (held?.lat === lat && held.lon === lon && held.radiusMi === radiusMi) return "saved";
      if (!held && all.count() >= maxAreas) return "server-full";
      if (!held && select("SELECT id FROM areas WHERE token = ?", [token]).length >= MAX_AREAS_PER_DEVICE)
        return "device-full";
      const [saved] = select(
        `INSERT INTO areas (token, areaId, platform, lat, lon, radiusMi) VALUES (?, ?, ?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET lat = excluded.lat, lon = excluded.lon, radiusMi = excluded.radiusMi
         RETURNING ${PLACE}`,
        [token, areaId, platform, lat, lon, radiusMi],
      );
      forget(held ? [held] : []);
      for (const index of [all, fresh]) index.add(saved!);
      return "saved";
    },
    remove: (token, areaId) =>
      forget(select(`DELETE FROM areas WHERE token = ? AND areaId = ? RETURNING ${PLACE}`, [token, areaId])),
    removeToken: (token) => forget(select(`DELETE FROM areas WHERE token = ? RETURNING ${PLACE}`, [token])),
  };
}
