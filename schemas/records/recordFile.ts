import * as v from "valibot";
import type { RecordStamp, Stored } from "@/engine/core/records";
import { checkRecord } from "./stamp";

const FORMAT = "ga-weather-records";
const FILE_VERSION = 1;

const heading = v.object({ format: v.literal(FORMAT), version: v.number() });
const body = v.object({ collections: v.record(v.string(), v.array(v.unknown())) });

/** The one format of sync files and backups. */
export function recordFileText(collections: Record<string, RecordStamp[]>, extras: object = {}): string {
  return JSON.stringify({ format: FORMAT, version: FILE_VERSION, collections, ...extras });
}

export function readRecordFile(text: string): Record<string, unknown[]> | "damaged" | "newer" {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    return "damaged";
  }
  if (!v.is(heading, file)) return "damaged";
  if (file.version > FILE_VERSION) return "newer";
  return v.is(body, file) ? file.collections : "damaged";
}

export interface CheckedRecords {
  records: Stored<object>[];
  damagedCount: number;
  newerCount: number;
}

/** One bad record fails alone. */
export function checkRecords(fields: v.GenericSchema<object>, values: unknown[]): CheckedRecords {
  const checked: CheckedRecords = { records: [], damagedCount: 0, newerCount: 0 };
  for (const value of values) {
    const record = checkRecord(fields, value);
    if (record === "damaged") checked.damagedCount++;
    else if (record === "newer") checked.newerCount++;
    else checked.records.push(record);
  }
  return checked;
}
