import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Feed } from "@/engine/core/feed";
import type { Backend } from "@/server/backend";
import type { AlertFeed, PlacedAlerts } from "@/server/feeds/storms/alertFeed";
import { createAreaStore, type AreaStore } from "./areaStore";
import { openDatabase } from "./database";
import { dataDir } from "./dataDir";
import { createCourier, type Courier } from "./delivery";
import { createMatcher, type Matcher } from "./matching";
import { apnsSender } from "./senders/apns";
import { fcmSender } from "./senders/fcm";
import type { Senders } from "./senders/sender";
import { webPushSender } from "./senders/webPush";

/** The list itself is fetched only as often as its own feed allows. */
const CHECK_EVERY_MS = 2_000;
const DEFAULT_MAX_AREAS = 500_000;

export interface PushService extends Pick<AreaStore, "save" | "remove"> {
  senders: Senders;
  /** Matches the current list and sends what is due. A timer calls it. */
  check(): Promise<void>;
}

/** Throws for keys that cannot be used, so that a bad set-up stops the start. */
export function createPushService(backend: Backend, alertFeed: AlertFeed): PushService {
  const senders: Senders = {
    web: webPushSender(backend),
    ios: apnsSender(backend),
    android: fcmSender(backend),
  };
  const folder = dataDir(backend);
  const file = folder && join(folder, "alerts.sqlite");
  let opened: { areas: AreaStore; match: Matcher; send: Courier } | undefined;
  let matched: Feed<PlacedAlerts> | undefined;
  let lastProblem = "";

  function open(): NonNullable<typeof opened> {
    if (opened) return opened;
    const database = openDatabase(file, backend.closed);
    const areas = createAreaStore(database, Number(backend.settings.MAX_ALERT_AREAS) || DEFAULT_MAX_AREAS);
    const send = createCourier(backend, database, areas, senders);
    return (opened = { areas, send, match: createMatcher(database, areas) });
  }

  /** The database is not made until the first area, so a backend without users writes and polls nothing. */
  const hasDatabase = (): boolean => opened !== undefined || (file !== null && existsSync(file));

  async function check(): Promise<void> {
    if (!hasDatabase()) return;
    const { areas, match, send } = open();
    if (areas.all.count() === 0) return;
    const feed = await alertFeed();
    if (backend.closed.aborted) return;
    if (feed.data && feed !== matched) {
      match(feed.data.alerts, backend.nowMs());
      matched = feed;
    }
    await send();
  }

  /** These come from the database and its file, and never quote a value. */
  function noteProblem(problem: string): void {
    if (problem && problem !== lastProblem) backend.log(`push is stopped: ${problem}`);
    lastProblem = problem;
  }

  if (Object.values(senders).some(Boolean)) {
    const tick = (): void =>
      void check().then(
        () => noteProblem(""),
        (error: Error) => noteProblem(error.message),
      );
    const timer = setInterval(tick, CHECK_EVERY_MS).unref();
    backend.closed.addEventListener("abort", () => clearInterval(timer));
  }

  return {
    senders,
    check,
    save(area) {
      matched = undefined;
      return open().areas.save(area);
    },
    remove(token, areaId) {
      if (hasDatabase()) open().areas.remove(token, areaId);
    },
  };
}
