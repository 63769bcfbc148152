import type { Metar } from "@/engine/core/reports";
import { glanceRecord } from "@/schemas/records/glance";
import { connection, isSample } from "@/services/backend/connection";
import { getMetar } from "@/services/backend/weather";
import { refreshFeed } from "@/stores/feeds";
import { openStores } from "@/stores/launch";
import { appearance, units } from "@/stores/records";
import { createSingleton } from "@/stores/singleton";
import { makeSnapshot, type Snapshot } from "@/widgets/snapshot";

export const glanceSubjects = createSingleton("glance", glanceRecord, { airport: null, trip: null });

export function currentSnapshot(metar: Metar | null): Snapshot {
  const { airport, trip } = glanceSubjects.get();
  const source = connection.getState();
  return makeSnapshot({
    ident: airport?.ident ?? null,
    metar,
    trip,
    nowMs: Date.now(),
    weatherClockOffsetMs: source.sampleClockOffsetMs ?? 0,
    sample: isSample(source) || trip?.sample === true,
    nightMode: appearance.get().nightMode,
    windUnit: units.get().reportWind,
  });
}

/** For when the system wakes the closed app: a new METAR, but no new verdict, which just expires. */
export async function refreshedSnapshot(): Promise<Snapshot> {
  await Promise.all([openStores(), glanceSubjects.collection.open()]);
  const { airport } = glanceSubjects.get();
  const feed = airport && (await refreshFeed(getMetar([airport.stationId])));
  return currentSnapshot(feed?.data?.[0] ?? null);
}
