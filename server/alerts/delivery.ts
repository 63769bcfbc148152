import { createHash } from "node:crypto";
import type { Database } from "node-sqlite3-wasm";
import { PUSH_PLATFORMS, SAMPLE_ALERT_PREFIX, type PushPlatform } from "@/engine/core/storms";
import { MINUTE_MS } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import type { AreaStore } from "./areaStore";
import type { Senders, SendResult } from "./senders/sender";

const AT_ONCE_PER_PLATFORM = 64;
/** Longer than a send may take, so that one in flight is not taken up twice. */
const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 2 * MINUTE_MS;

interface Waiting {
  event: number;
  area: number;
  attempts: number;
  token: string;
  eventKey: string;
  id: string;
  title: string;
  body: string;
  rank: number;
  endsMs: number;
}

/** Sends what is due, and resolves when all that it started is over. */
export type Courier = () => Promise<void>;

/**
 * A push is marked as sent only once its service has accepted it. So a crash can repeat the few that
 * were in flight, and never loses one; the repeat replaces the first on the device, by its collapse key.
 */
export function createCourier(
  backend: Backend,
  database: Database,
  areas: AreaStore,
  senders: Senders,
): Courier {
  const running = { web: 0, ios: 0, android: 0 };
  const inFlight = new Set<string>();
  const failureCounts = new Map<string, number>();

  database.run("UPDATE deliveries SET dueMs = 0 WHERE message IS NOT NULL AND dueMs > 0");

  /** Takes the next one that is due, and sets its retry in advance. */
  function claim(platform: PushPlatform): Waiting | null {
    const waiting = database.get(
      `SELECT deliveries.event, area, attempts, token, eventKey, messages.id, title, body, rank, endsMs
       FROM deliveries CROSS JOIN areas ON areas.id = area CROSS JOIN messages ON messages.id = message
       CROSS JOIN events ON events.id = deliveries.event
       WHERE deliveries.platform = ? AND dueMs <= ? AND message IS NOT NULL ORDER BY dueMs LIMIT 1`,
      [platform, backend.nowMs()],
    ) as Waiting | null;
    if (!waiting) return null;
    const retryMs = Math.min(FIRST_RETRY_MS * 2 ** waiting.attempts, LONGEST_RETRY_MS);
    database.run("UPDATE deliveries SET attempts = attempts + 1, dueMs = ? WHERE event = ? AND area = ?", [
      backend.nowMs() + retryMs,
      waiting.event,
      waiting.area,
    ]);
    return waiting;
  }

  function markSent({ event, area, rank }: Waiting): void {
    database.run(
      `UPDATE deliveries SET sentRank = max(sentRank, ?3),
       message = (SELECT id FROM messages WHERE id = message AND rank > ?3) WHERE event = ?1 AND area = ?2`,
      [event, area, rank],
    );
  }

  async function deliver(platform: PushPlatform, waiting: Waiting): Promise<void> {
    const { token, id, title, body, event, area } = waiting;
    const lifeSeconds = Math.floor((waiting.endsMs - backend.nowMs()) / 1000);
    if (lifeSeconds <= 0)
      return void database.run("UPDATE deliveries SET message = NULL WHERE event = ? AND area = ?", [
        event,
        area,
      ]);
    const flight = `${event},${area}`;
    if (inFlight.has(flight)) return;
    inFlight.add(flight);
    const sample = backend.sample !== undefined;
    const result = await senders[platform]!.send(token, {
      message: { id, title: sample ? SAMPLE_ALERT_PREFIX + title : title, body, sample },
      collapseKey: createHash("sha256").update(waiting.eventKey).digest("base64url").slice(0, 32),
      lifeSeconds,
      // An error's own message can quote the endpoint.
    }).catch((error: Error): SendResult => ({ retry: error.name }));
    inFlight.delete(flight);
    if (backend.closed.aborted) return;
    if (result === "sent") markSent(waiting);
    else if (result === "dead") areas.removeToken(token);
    else {
      const cause = `${platform} push failed: ${result.retry}`;
      failureCounts.set(cause, (failureCounts.get(cause) ?? 0) + 1);
    }
  }

  async function work(platform: PushPlatform): Promise<void> {
    running[platform] += 1;
    try {
      for (let waiting; !backend.closed.aborted && (waiting = claim(platform));)
        await deliver(platform, waiting);
    } finally {
      running[platform] -= 1;
    }
  }

  return async () => {
    const workers: Promise<void>[] = [];
    for (const platform of PUSH_PLATFORMS.filter((name) => senders[name]))
      for (let free = AT_ONCE_PER_PLATFORM - running[platform]; free > 0; free -= 1) {
        const before = running[platform];
        workers.push(work(platform));
        if (running[platform] === before) break;
      }
    await Promise.all(workers);
    for (const [cause, count] of failureCounts) backend.log(`${cause} (${count} to retry)`);
    failureCounts.clear();
  };
}
