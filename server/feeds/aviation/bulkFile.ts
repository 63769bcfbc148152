import { setImmediate as nextTurn } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { XMLParser } from "fast-xml-parser";
import * as v from "valibot";
import { MINUTE_MS } from "@/engine/core/time";
import { badReply, requireFresh, type Backend } from "@/server/backend";
import { requireMostRead } from "./wire";

const MAX_PACKED_BYTES = 4_000_000;
const MAX_UNPACKED_BYTES = 32_000_000;
const RECORDS_PER_TURN = 50;
/** For the files that are rebuilt every minute. */
const FROZEN_AFTER_MS = 15 * MINUTE_MS;

interface BulkXml<T> {
  file: string;
  recordTag: string;
  schema: v.GenericSchema<unknown, T>;
  frozenAfterMs?: number;
  /** Finds the fields to leave unparsed, since parsing is most of the work of a refresh. */
  unneeded?: RegExp;
}

const parser = new XMLParser({ parseTagValue: false, ignoreAttributes: false, attributeNamePrefix: "" });

export async function bulkText(
  backend: Backend,
  file: string,
  frozenAfterMs = FROZEN_AFTER_MS,
): Promise<string> {
  const packed = await backend.ask("awc", `/data/cache/${file}`, {
    maxBytes: MAX_PACKED_BYTES,
    freshness: { header: "Last-Modified", maxAgeMs: frozenAfterMs },
  });
  const unpacked = await promisify(gunzip)(packed, { maxOutputLength: MAX_UNPACKED_BYTES }).catch(() => {
    throw badReply("not a whole gzip file of a usual size");
  });
  return unpacked.toString();
}

/** Reads one of aviationweather.gov's XML files a few records at a time, so that requests go on being served. */
export async function bulkRecords<T>(
  backend: Backend,
  { file, recordTag, schema, frozenAfterMs = FROZEN_AFTER_MS, unneeded }: BulkXml<T>,
): Promise<{ records: T[]; unreadCount: number }> {
  const xml = await bulkText(backend, file, frozenAfterMs);
  const [head = "", ...pieces] = xml.split(`<${recordTag}>`);
  const builtAtS = /<request_index>(\d+)</.exec(head)?.[1];
  const statedCount = /<data num_results="(\d+)"/.exec(head)?.[1];
  if (!builtAtS || !statedCount) throw badReply("in an unknown shape");
  if (pieces.length !== Number(statedCount) || !xml.trimEnd().endsWith("</response>"))
    throw badReply("incomplete");
  requireFresh(Number(builtAtS) * 1000, frozenAfterMs, backend.nowMs());

  const records: T[] = [];
  for (const [index, piece] of pieces.entries()) {
    if (index % RECORDS_PER_TURN === RECORDS_PER_TURN - 1) await nextTurn();
    const fields = piece.slice(0, piece.indexOf(`</${recordTag}>`));
    const read = v.safeParse(schema, parser.parse(unneeded ? fields.replace(unneeded, "") : fields));
    if (read.success) records.push(read.output);
  }
  requireMostRead(records.length, pieces.length);
  return { records, unreadCount: pieces.length - records.length };
}
