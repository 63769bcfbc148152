import { createQueue } from "@/engine/core/queue";
import { HOUR_MS, MINUTE_MS } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { readNbmBulletin, type NbmBulletin } from "./nbmText";
import { askForRun, newestRun, runPath, type RunSchedule } from "./runs";

const NBM_PATH = "/blend.{date}/{hour}/text/blend_{product}tx.t{hour}z";
const MAX_BULLETIN_BYTES = 48_000_000;
const PIECE_BYTES = 3_000_000;
const PAST_THE_END = 416;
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

/** A bulletin is about 30 MB, so it is read by ranges. A server that ignores them sends it in one piece. */
async function* piecesOf(backend: Backend, path: string): AsyncGenerator<Buffer> {
  for (let start = 0; start < MAX_BULLETIN_BYTES; start += PIECE_BYTES) {
    const headers = { Range: `bytes=${start}-${start + PIECE_BYTES - 1}` };
    const piece = await askForRun(backend, "nbm", path, {
      headers,
      maxBytes: MAX_BULLETIN_BYTES,
      timeoutMs: MINUTE_MS,
    }).catch((error: unknown) => {
      if (error instanceof FeedError && error.status === PAST_THE_END) return Buffer.alloc(0);
      throw error;
    });
    yield piece;
    if (piece.length !== PIECE_BYTES) return;
  }
  throw new FeedError("unavailable", "the bulletin is too large");
}

/** Bulletins take turns, so that only one is being read at a time. */
const queues = new WeakMap<Backend, ReturnType<typeof createQueue>>();

function inTurn<T>(backend: Backend, work: () => Promise<T>): Promise<T> {
  if (!queues.has(backend)) queues.set(backend, createQueue());
  return queues.get(backend)!(work);
}

/** The newest national bulletin of one product, cut down to the rows named. */
export function nbmFeed<Label extends string>(
  backend: Backend,
  product: NbmProduct,
  labels: readonly Label[],
): SharedFeed<NbmBulletin<Label>> {
  async function loadRun(runAtMs: number, stationsBefore: number): Promise<NbmBulletin<Label>> {
    const path = runPath(backend.settings.NBM_PATH || NBM_PATH, runAtMs, { product });
    const bulletin = await readNbmBulletin(piecesOf(backend, path), labels);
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
