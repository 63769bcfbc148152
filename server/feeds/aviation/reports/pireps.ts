import { createHash } from "node:crypto";
import * as v from "valibot";
import type { Pirep } from "@/engine/core/reports";
import { toIso } from "@/engine/core/time";
import { decodePirep } from "@/engine/weather/pirep";
import type { Backend } from "@/server/backend";
import { bulkRecords } from "@/server/feeds/aviation/bulkFile";
import { figure, instantMs, orNull } from "@/server/feeds/aviation/wire";
import { positionOf } from "./stations";

const aircraftReport = v.object({
  raw_text: v.string(),
  report_type: v.pipe(v.string(), v.regex(/[AP]IREP/)),
  observation_time: instantMs,
  latitude: figure,
  longitude: figure,
  altitude_ft_msl: orNull(figure),
});

function toPirep(record: v.InferOutput<typeof aircraftReport>): Pirep | [] {
  const position = positionOf(record);
  if (!position || !record.report_type.includes("PIREP")) return [];
  const decoded = decodePirep(record.raw_text, record.observation_time);
  return {
    ...decoded,
    id: createHash("sha1").update(record.raw_text).digest("base64url").slice(0, 10),
    ...position,
    // The provider writes 0 for an unknown altitude.
    altitudeFt: decoded.altitudeFt ?? (record.altitude_ft_msl || null),
    urgent: decoded.urgent || record.report_type.startsWith("Urgent"),
    observedAt: toIso(record.observation_time),
    userSubmitted: false,
  };
}

/** Most of the file is airline position reports (AIREPs), which are left out. */
export async function loadPireps(backend: Backend): Promise<Pirep[]> {
  const { records } = await bulkRecords(backend, {
    file: "aircraftreports.cache.xml.gz",
    recordTag: "AircraftReport",
    schema: aircraftReport,
  });
  const pireps = records.flatMap(toPirep);
  return [...new Map(pireps.map((pirep) => [pirep.id, pirep])).values()];
}
