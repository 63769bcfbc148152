import { readFileSync } from "node:fs";
import { join } from "node:path";

const UNIT_MS: Record<string, number> = { second: 1_000, minute: 60_000, hour: 3_600_000 };

/** A recorded national list, whose times were saved as "date:now +5 minutes", as it would be sent at `nowMs`. */
export function recordedAlertList(recordingsDir: string, day: string, nowMs: number): string {
  return readFileSync(
    join(recordingsDir, `general/nws-alerts/time-tokens/national-${day}.json`),
    "utf8",
  ).replace(/date:now(?: ([+-]?\d+) (second|minute|hour)s?)?/g, (_token, count = "0", unit = "second") =>
    new Date(nowMs + Number(count) * UNIT_MS[unit]!).toISOString(),
  );
}
