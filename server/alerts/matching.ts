import type { Database } from "node-sqlite3-wasm";
import { PUSH_PLATFORMS } from "@/engine/core/storms";
import { HOUR_MS } from "@/engine/core/time";
import type { PlacedAlert } from "@/server/feeds/storms/alertFeed";
import type { AreaIndex } from "./areaIndex";
import type { AreaStore } from "./areaStore";
import { inTransaction } from "./database";

/** Long enough to outlast a gap in the list, and far shorter than the year in which numbers repeat. */
const REMEMBER_MS = 3 * HOUR_MS;
const LONGEST_BODY = 400;

/** Queues a push for each event and area that has not had one at that rank. `alerts` is the whole list. */
export type Matcher = (alerts: readonly PlacedAlert[], nowMs: number) => void;

export function createMatcher(database: Database, areas: AreaStore): Matcher {
  /** What each event looked like when it was last matched against every area. */
  let matchedAs = new Map<number, string>();

  function eventOf(alert: PlacedAlert, nowMs: number): number {
    const linked = alert.eventKey
      ? null
      : database.get(
          `SELECT eventKey FROM messages JOIN events ON events.id = event
       WHERE messages.id IN (SELECT value FROM json_each(?)) ORDER BY event`,
          JSON.stringify([alert.id, ...alert.earlierIds]),
        );
    const { id } = database.get(
      "INSERT INTO events (eventKey, seenMs) VALUES (?, ?) ON CONFLICT DO UPDATE SET seenMs = excluded.seenMs RETURNING id",
      [alert.eventKey ?? (linked?.eventKey as string | undefined) ?? alert.id, nowMs],
    ) as { id: number };
    database.run("INSERT OR IGNORE INTO messages VALUES (?, ?, ?, ?, ?, ?)", [
      alert.id,
      id,
      alert.title,
      alert.summary.slice(0, LONGEST_BODY),
      alert.rank,
      Date.parse(alert.validTo),
    ]);
    return id;
  }

  /** A time long past makes it due at once, and the higher ranks first. */
  function queue(event: number, alert: PlacedAlert, among: AreaIndex): void {
    // With an outline that cannot be had, warning the whole county beats warning nobody.
    const touched = among.touching(
      alert.outlines === "failed" ? [...alert.rings, ...alert.roughRings] : alert.rings,
    );
    for (const platform of PUSH_PLATFORMS) {
      const ids = touched.filter((area) => area.platform === platform).map(({ id }) => id);
      if (ids.length === 0) continue;
      database.run(
        `INSERT INTO deliveries (event, area, platform, message, dueMs)
         SELECT ?1, value, ?2, ?3, -?4 FROM json_each(?5) WHERE true
         ON CONFLICT DO UPDATE SET message = ?3, attempts = 0, dueMs = -?4 WHERE ?4 > sentRank AND message IS NULL`,
        [event, platform, alert.id, alert.rank, JSON.stringify(ids.sort((a, b) => a - b))],
      );
    }
  }

  function match(alerts: readonly PlacedAlert[], nowMs: number): Map<number, string> {
    const fresh = areas.takeFresh();
    const byEvent = new Map<number, PlacedAlert[]>();
    for (const alert of [...alerts].sort((a, b) => b.rank - a.rank)) {
      const event = eventOf(alert, nowMs);
      const isPushable = !alert.expiring && Date.parse(alert.validTo) > nowMs;
      byEvent.set(event, [...(byEvent.get(event) ?? []), ...(isPushable ? [alert] : [])]);
    }
    const looks = new Map<number, string>();
    for (const { id } of database.all("SELECT id FROM events") as { id: number }[]) {
      const messages = byEvent.get(id) ?? [];
      looks.set(id, messages.map((alert) => [alert.id, alert.rings.length, alert.outlines]).join());
      const changed = looks.get(id) !== matchedAs.get(id);
      // What is still waiting may have been cancelled, for the whole event or for that area.
      if (changed)
        database.run("UPDATE deliveries SET message = NULL WHERE event = ? AND message IS NOT NULL", id);
      if (changed || fresh.count() > 0)
        for (const alert of messages) queue(id, alert, changed ? areas.all : fresh);
    }
    database.run("DELETE FROM events WHERE seenMs < ?", nowMs - REMEMBER_MS);
    return looks;
  }

  return (alerts, nowMs) => {
    try {
      matchedAs = inTransaction(database, () => match(alerts, nowMs));
    } catch (error) {
      matchedAs = new Map();
      throw error;
    }
  };
}
