import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { readNbmBulletin, type NbmBulletin } from "./nbmText";
import { askForRun, newestRun, runPath, type RunSchedule } from "./runs";

const NBM_PATH = "/blend.{date}/{hour}/text/blend_{product}tx.t{hour}z";
const MAX_BULLETIN_BYTES = 45_000_000;
/** A bulletin with fewer stations than this share of the one before was cut short. */
const LEAST_SHARE_OF_STATIONS = 0.9;

/** An hourly run starts at the next hour, so waiting 70 minutes for it also covers the present. */
const postedAfterMs = 70 * MINUTE_MS;
const SCHEDULES = {
  nbh: { everyMs: HOUR_MS, postedAfterMs, tooOldMs: 5 * HOUR_MS },
  nbs: { everyMs: 3 * HOUR_MS, postedAfterMs, tooOldMs: 9 * HOUR_MS },
  nbe: { everyMs: 6 * HOUR_MS, postedAfterMs, tooOldMs: 24 * HOUR_MS },
  nbx: { everyMs: 6 * HOUR_MS, postedAfterMs, tooOldMs: 24 * HOUR_MS },
} satisfies Record<string, RunSchedule>;

export type NbmProduct = keyof typeof SCHEDULES;

/** A bulletin is about 30 MB, so they take turns: only one is ever in memory as text. */
const turns = new WeakMap<Backend, Promise<unknown>>();

function inTurn<T>(backend: Backend, work: () => Promise<T>): Promise<T> {
  const done = (turns.get(backend) ?? Promise.resolve()).then(work, work);
  turns.set(backend, done);
  return done;
}

/** The newest national bulletin of one product, cut down to the rows named. */
export function nbmFeed<Label extends string>(
  backend: Backend,
  product: NbmProduct,
  labels: readonly Label[],
): SharedFeed<NbmBulletin<Label>> {
  async function loadRun(runAtMs: number, stationsBefore: number): Promise<NbmBulletin<Label>> {
    const path = runPath(backend.settings.NBM_PATH || NBM_PATH, runAtMs, { product });
    const limits = { maxBytes: MAX_BULLETIN_BYTES, timeoutMs: 2 * MINUTE_MS };
    const text = (await askForRun(backend, "nbm", path, limits)).toString("latin1");
    const bulletin = await readNbmBulletin(text, labels);
    if (bulletin.runAtMs !== runAtMs) throw new FeedError("unavailable", "not the run that was asked for");
    if (bulletin.stationCount < LEAST_SHARE_OF_STATIONS * stationsBefore) {
      throw new FeedError("unavailable", "stations are missing from the bulletin");
    }
    return bulletin;
  }

  return sharedFeed<NbmBulletin<Label>>(backend, {
    name: `NBM ${product.toUpperCase()}`,
    refreshMs: 20 * MINUTE_MS,
    load(held) {
      const schedule = SCHEDULES[product];
      const recent = held && backend.nowMs() - held.runAtMs < schedule.tooOldMs;
      return newestRun(schedule, backend.nowMs(), held, (runAtMs) =>
        inTurn(backend, () => loadRun(runAtMs, recent ? held.stationCount : 0)),
      );
    },
  });
}
