import * as v from "valibot";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { finite, isoTime } from "@/schemas/common";

export const logEntryRecord: v.GenericSchema<LogEntry> = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  aircraftId: v.string(),
  from: v.string(),
  to: v.string(),
  totalHr: finite,
  picHr: finite,
  nightHr: finite,
  ifrHr: finite,
  landingsDay: finite,
  landingsNight: finite,
  remarks: v.string(),
});

export const flightTimerRecord = v.object({
  /** Null while there is no flight to time or to log. */
  startedAt: v.nullable(isoTime),
  stoppedAt: v.nullable(isoTime),
  /** The leg of the last trip that the dashboard shows. */
  legIndex: finite,
  startLegIndex: finite,
  /** The logbook entry on offer, once the timer is stopped. */
  flight: v.nullable(logEntryRecord),
});
export type FlightTimer = v.InferOutput<typeof flightTimerRecord>;
