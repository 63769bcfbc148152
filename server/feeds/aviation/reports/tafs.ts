import * as v from "valibot";
import type { StationReport } from "@/engine/core/reports";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import type { Backend } from "@/server/backend";
import { bulkRecords } from "@/server/feeds/aviation/bulkFile";
import { indexBy, instantMs, jsonRecords, orNull } from "@/server/feeds/aviation/wire";
import { indexStations, stationFields, stationOf, type StationIndex } from "./stations";

/** The API stops at 400 records. Two requests cover every US station. */
const STATIONS_PER_REQUEST = 390;
const MOST_REQUESTS = 2;
const US_STATION = /^(K|P|T[IJ])/;

export interface TafIssue extends StationReport {
  validFromMs: number | null;
  validToMs: number | null;
}

const tafRecord = v.object({
  ...stationFields,
  issue_time: instantMs,
  valid_time_from: orNull(instantMs),
  valid_time_to: orNull(instantMs),
});

const apiRecord = v.object({
  icaoId: v.string(),
  rawTAF: v.string(),
  issueTime: instantMs,
  validTimeFrom: instantMs,
  validTimeTo: instantMs,
});

function toIssue(record: v.InferOutput<typeof tafRecord>): TafIssue | [] {
  const station = stationOf(record);
  if (!station) return [];
  return {
    ...station,
    reportedAt: toIso(record.issue_time),
    feedCategory: null,
    validFromMs: record.valid_time_from,
    validToMs: record.valid_time_to,
  };
}

/** After a cold start the issues in force are no longer in the file, but the API still has them. */
async function askIssuesInForce(backend: Backend, upcoming: TafIssue[]): Promise<TafIssue[]> {
  const byId = new Map(upcoming.map((issue) => [issue.stationId, issue]));
  const ids = [...byId.keys()].sort((a, b) => Number(US_STATION.test(b)) - Number(US_STATION.test(a)));
  const date = `${toIso(backend.nowMs()).slice(0, 16)}:00Z`;
  const batches = Array.from({ length: MOST_REQUESTS }, (_, batch) =>
    ids.slice(batch * STATIONS_PER_REQUEST, (batch + 1) * STATIONS_PER_REQUEST),
  ).filter((batch) => batch.length > 0);
  const replies = await Promise.allSettled(
    batches.map(async (batch) => {
      const path = `/api/data/taf?ids=${batch.join()}&format=json&time=valid&date=${date}`;
      return jsonRecords(await backend.ask("awc", path, { timeoutMs: 3_000 }));
    }),
  );
  return replies
    .flatMap((reply) => (reply.status === "fulfilled" ? reply.value : []))
    .flatMap((record) => {
      const { success, output } = v.safeParse(apiRecord, record);
      const station = success && byId.get(output.icaoId);
      if (!station) return [];
      return {
        ...station,
        raw: output.rawTAF,
        reportedAt: toIso(output.issueTime),
        validFromMs: output.validTimeFrom,
        validToMs: output.validTimeTo,
      };
    });
}

function latestOf(issues: TafIssue[]): TafIssue | undefined {
  return issues.reduce<TafIssue | undefined>(
    (latest, issue) => (latest && latest.reportedAt >= issue.reportedAt ? latest : issue),
    undefined,
  );
}

/** A new issue replaces the old one in the file before it starts, so the one in force is kept beside it. */
export async function loadTafs(
  backend: Backend,
  lastGood: StationIndex<TafIssue> | null,
): Promise<StationIndex<TafIssue>> {
  const { records } = await bulkRecords(backend, {
    file: "tafs.cache.xml.gz",
    recordTag: "TAF",
    schema: tafRecord,
    frozenAfterMs: 45 * MINUTE_MS,
    unneeded: /<forecast>.*<\/forecast>/s,
  });
  const inFile = indexBy(records.flatMap(toIssue), (issue) => issue.stationId);

  const nowMs = backend.nowMs();
  const hasStarted = ({ validFromMs }: TafIssue): boolean => validFromMs === null || validFromMs <= nowMs;
  const inForce = (issues: TafIssue[] = []): TafIssue | undefined =>
    latestOf(issues.filter((issue) => hasStarted(issue) && (issue.validToMs ?? nowMs) > nowMs));
  const heldInForce = ({ stationId }: TafIssue): TafIssue | undefined =>
    inForce([...inFile.get(stationId)!, ...(lastGood?.byId.get(stationId) ?? [])]);

  const newest = [...inFile.values()].map((issues) => latestOf(issues)!);
  const upcoming = newest.filter((issue) => !hasStarted(issue));
  const asked = indexBy(
    await askIssuesInForce(
      backend,
      upcoming.filter((issue) => !heldInForce(issue)),
    ),
    (issue) => issue.stationId,
  );
  const previous = upcoming.flatMap(
    (issue) => heldInForce(issue) ?? inForce(asked.get(issue.stationId)) ?? [],
  );
  return indexStations([...structuredClone(previous), ...newest]);
}

export function tafReport({ validFromMs: _from, validToMs: _to, ...report }: TafIssue): StationReport {
  return report;
}
