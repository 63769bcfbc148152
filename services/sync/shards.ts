import MurmurHash3 from "imurmurhash";
import type { RecordStamp } from "@/engine/core/records";
import { recordFileText } from "@/schemas/records/recordFile";
import type { CloudFile } from "./cloudFolder";

/** Part of the file format: every device must split a collection alike. */
const SHARD_COUNTS: Record<string, number> = { log: 32 };
const FILE_NAME = /^([\w-]+)\.(\d+)\.(\w+)\.([\w-]+)\.json$/;

/** One device's copy of one part of a collection. The name holds a digest of the content. */
export interface ShardFile extends CloudFile {
  collection: string;
  shard: number;
  deviceId: string;
  digest: string;
}

export function shardCount(collection: string): number {
  return SHARD_COUNTS[collection] ?? 1;
}

export function digestOf(text: string): string {
  return `${MurmurHash3(text).result().toString(36)}-${text.length.toString(36)}`;
}

export function shardFileName(file: Omit<ShardFile, keyof CloudFile>): string {
  return `${file.collection}.${file.shard}.${file.deviceId}.${file.digest}.json`;
}

/** Files that are not ours are left alone. */
export function shardFiles(listing: CloudFile[]): ShardFile[] {
  return listing.flatMap((file) => {
    const [, collection, shard, deviceId = "", digest = ""] = FILE_NAME.exec(file.name) ?? [];
    return collection ? [{ ...file, collection, shard: Number(shard), deviceId, digest }] : [];
  });
}

type RecordsById = ReadonlyMap<string, RecordStamp>;

/** A collection's shards as they stand. Only those that an edit has touched are worked out again. */
export interface Shards {
  text(shard: number): string;
  /** Null for an empty shard. */
  digest(shard: number): string | null;
}

export function createShards(collection: string, current: () => RecordsById): Shards {
  const count = shardCount(collection);
  const members = Array.from({ length: count }, () => new Map<string, RecordStamp>());
  const digests = new Map<number, string>();
  let indexed: RecordsById = new Map();

  function index(): void {
    const records = current();
    if (records === indexed) return;
    for (const [id, record] of records) {
      if (indexed.get(id) === record) continue;
      const shard = MurmurHash3(id).result() % count;
      members[shard]!.set(id, record);
      digests.delete(shard);
    }
    indexed = records;
  }

  function text(shard: number): string {
    index();
    const records = [...members[shard]!.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    return recordFileText({ [collection]: records });
  }

  return {
    text,
    digest(shard) {
      index();
      if (members[shard]!.size > 0 && !digests.has(shard)) digests.set(shard, digestOf(text(shard)));
      return digests.get(shard) ?? null;
    },
  };
}
