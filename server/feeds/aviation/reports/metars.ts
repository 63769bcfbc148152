import * as v from "valibot";
import { FLIGHT_CATEGORIES, type StationReport } from "@/engine/core/reports";
import { HOUR_MS, toIso } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import { bulkRecords } from "@/server/feeds/aviation/bulkFile";
import { instantMs, orNull } from "@/server/feeds/aviation/wire";
import { indexStations, stationFields, stationOf, type StationIndex } from "./stations";

/** A silent station leaves the file after 85 minutes, but its last report can fail a flight for 3 hours. */
const KEEP_SILENT_MS = 3 * HOUR_MS;

const metarRecord = v.object({
  ...stationFields,
  observation_time: instantMs,
  flight_category: orNull(v.picklist(FLIGHT_CATEGORIES)),
});

export async function loadMetars(
  backend: Backend,
  lastGood: StationIndex<StationReport> | null,
): Promise<StationIndex<StationReport>> {
  const { records } = await bulkRecords(backend, {
    file: "metars.cache.xml.gz",
    recordTag: "METAR",
    schema: metarRecord,
    unneeded: /(?<=<\/longitude>).*?(?=<flight_category|<elevation_m)/s,
  });
  const latest = new Map<string, StationReport>();
  for (const record of records) {
    const station = stationOf(record);
    const reportedAt = toIso(record.observation_time);
    if (!station || reportedAt <= (latest.get(record.station_id)?.reportedAt ?? "")) continue;
    latest.set(record.station_id, { ...station, reportedAt, feedCategory: record.flight_category });
  }
  const keptSince = toIso(backend.nowMs() - KEEP_SILENT_MS);
  for (const [id, [earlier]] of lastGood?.byId ?? []) {
    // A copy, since the report's text is a slice that would keep its whole file in memory.
    if (!latest.has(id) && earlier!.reportedAt > keptSince) latest.set(id, structuredClone(earlier!));
  }
  return indexStations([...latest.values()]);
}
