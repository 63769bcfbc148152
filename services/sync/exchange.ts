import type * as v from "valibot";
import type { Stored } from "@/engine/core/records";
import { checkRecords, readRecordFile } from "@/schemas/records/recordFile";
import type { SyncSettings } from "@/schemas/records/sync";
import { letTouchesThrough } from "@/services/inSlices";
import { SyncError, type CloudFolder } from "./cloudFolder";
import { digestOf, shardCount, shardFileName, shardFiles, type ShardFile, type Shards } from "./shards";

/** This device's copy of a collection. */
export interface Replica {
  name: string;
  schema: v.GenericSchema<object>;
  shards: Shards;
  isOpen(): boolean;
  open(): Promise<void>;
  /** Stores the records that win. False when the device refused. */
  merge(records: Stored<object>[]): Promise<boolean>;
}

/** Only saves work: a sync from an empty or outdated ledger gives the same records. */
type Ledger = Pick<SyncSettings, "merged" | "settled">;

export type FileProblem = "damaged" | "newer" | "waiting";

interface Exchange {
  folder: CloudFolder;
  deviceId: string;
  ledger: Ledger;
  problems: Set<FileProblem>;
}

async function mergeFile(
  { folder }: Exchange,
  replica: Replica,
  file: ShardFile,
): Promise<FileProblem | "merged"> {
  const text = await folder.read(file.name);
  if (text === null) return "waiting";
  const collections = readRecordFile(text);
  if (typeof collections === "string") return collections;
  if (digestOf(text) !== file.digest) return "damaged";
  const { records, damagedCount, newerCount } = checkRecords(replica.schema, collections[replica.name] ?? []);
  if (!(await replica.merge(records))) throw new SyncError("device-storage");
  // The file is as its writer meant it, so a record that fails here is one this version does not know.
  return damagedCount + newerCount > 0 ? "newer" : "merged";
}

/** True when the cloud already held all that this device has, and the reverse. */
async function exchangeShard(
  exchange: Exchange,
  replica: Replica,
  shard: number,
  files: ShardFile[],
): Promise<boolean> {
  const { folder, deviceId, ledger, problems } = exchange;
  const isMerged = ({ name, tag }: ShardFile): boolean => ledger.merged[name] === tag;
  const isCurrent = ({ digest }: ShardFile): boolean => digest === replica.shards.digest(shard);
  const isPublished = (): boolean => files.some((file) => isCurrent(file) && isMerged(file));
  const isOwnOld = (file: ShardFile): boolean => file.deviceId === deviceId && !isCurrent(file);

  // Whatever is about to be replaced is read again, in case this device has lost a record since.
  const toRead = isPublished() ? files.filter((file) => !isMerged(file) || isOwnOld(file)) : files;
  const outcomes = new Map<ShardFile, FileProblem | "merged">();
  for (const file of toRead) {
    const outcome = await mergeFile(exchange, replica, file);
    outcomes.set(file, outcome);
    if (outcome === "merged") ledger.merged[file.name] = file.tag;
    else delete ledger.merged[file.name];
  }

  // Taken together, since the user may edit while a file is on its way.
  const digest = replica.shards.digest(shard);
  const unpublished = digest !== null && !isPublished();
  const replaced = files.filter(
    (file) => isOwnOld(file) && (outcomes.get(file) === "merged" || outcomes.get(file) === "damaged"),
  );
  if (unpublished) {
    const name = shardFileName({ collection: replica.name, shard, deviceId, digest });
    await folder.write(name, replica.shards.text(shard));
  }
  for (const { name } of replaced) await folder.remove(name);

  for (const [file, outcome] of outcomes) {
    const harmless = outcome === "merged" || file.digest === digest || replaced.includes(file);
    if (!harmless) problems.add(outcome);
  }
  return !unpublished && replaced.length === 0 && files.every(isMerged);
}

async function exchangeCollection(exchange: Exchange, replica: Replica, files: ShardFile[]): Promise<void> {
  const { settled } = exchange.ledger;
  const listingDigest = digestOf(String(files.map(({ name, tag }) => name + tag).sort()));
  // The logbook is not even read from storage while neither side has changed.
  if (!replica.isOpen() && settled[replica.name] === listingDigest) return;
  await replica.open();

  delete settled[replica.name];
  const matched: (string | null | false)[] = [];
  for (let shard = 0; shard < shardCount(replica.name); shard++) {
    const digest = replica.shards.digest(shard);
    const itsFiles = files.filter((file) => file.shard === shard);
    matched.push((await exchangeShard(exchange, replica, shard, itsFiles)) && digest);
    if (shard > 0) await letTouchesThrough();
  }
  if (matched.every((digest, shard) => digest === replica.shards.digest(shard)))
    settled[replica.name] = listingDigest;
}

/**
 * One sync. Files are never changed in place: a device writes a new one, then removes its own old one.
 * So it can stop at any point without loss. It updates `ledger` as it goes.
 */
export async function exchangeRecords(
  replicas: Replica[],
  parts: Omit<Exchange, "problems">,
): Promise<FileProblem[]> {
  const exchange = { ...parts, problems: new Set<FileProblem>() };
  const files = shardFiles(await parts.folder.list());
  const listed = new Set(files.map(({ name }) => name));
  for (const name of Object.keys(parts.ledger.merged))
    if (!listed.has(name)) delete parts.ledger.merged[name];

  const known = new Set(replicas.map(({ name }) => name));
  if (files.some(({ collection, shard }) => !known.has(collection) || shard >= shardCount(collection)))
    exchange.problems.add("newer");
  for (const replica of replicas) {
    const itsFiles = files.filter(({ collection }) => collection === replica.name);
    await exchangeCollection(exchange, replica, itsFiles);
  }
  return [...exchange.problems];
}
