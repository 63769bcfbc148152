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

/** Throws for keys that cannot be used or a database that cannot be opened, so a bad set-up stops the start. */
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

  /** Not until the first area, so that a backend without push needs no files and polls nothing. */
  function open(): AreaStore {
    if (opened) return opened.areas;
    const database = openDatabase(file, backend.closed);
    const areas = createAreaStore(database, Number(backend.settings.MAX_ALERT_AREAS) || DEFAULT_MAX_AREAS);
    opened = {
      areas,
      match: createMatcher(database, areas),
      send: createCourier(backend, database, areas, senders),
    };
    const timer = setInterval(
      () => check().catch((error: Error) => backend.log(`push check failed: ${error.name}`)),
      CHECK_EVERY_MS,
    ).unref();
    backend.closed.addEventListener("abort", () => clearInterval(timer));
    return areas;
  }

  async function check(): Promise<void> {
    if (!opened || opened.areas.all.count() === 0) return;
    const feed = await alertFeed();
    if (backend.closed.aborted) return;
    if (feed.data && feed !== matched) {
      opened.match(feed.data.alerts, backend.nowMs());
      matched = feed;
    }
    await opened.send();
  }

  if (file && existsSync(file) && Object.values(senders).some(Boolean)) open();

  return {
    senders,
    check,
    save(area) {
      matched = undefined;
      return open().save(area);
    },
    remove: (token, areaId) =>
      opened || (file && existsSync(file)) ? open().remove(token, areaId) : undefined,
  };
}
