import * as v from "valibot";
import { findNavaids } from "@/engine/airports/navaids";
import type { NavPoint } from "@/engine/core/aviation";
import { DAY_MS } from "@/engine/core/time";
import { navPoint } from "@/schemas/replies/aviation";
import { connection, isSample, sourceName } from "./backend/connection";
import { fetchFeed } from "./backend/request";
import { getNavPoints } from "./backend/weather";
import { readCached, writeCached } from "./storage/feedCopies";

/** One chart cycle. An older copy is used only when the backend cannot answer. */
const FRESH_MS = 28 * DAY_MS;

const cachedPoints = v.object({ savedAtMs: v.number(), points: v.array(navPoint) });
const cacheName = (ident: string): string => `${sourceName()}/navpoint/${ident}`;

export interface NavPointAnswer {
  points: NavPoint[];
  /** The ids that were found only in the bundled list of navaids, which is older. */
  fromBundle: string[];
  /** The backend could not be asked. */
  incomplete: boolean;
}

async function readCopy(ident: string): Promise<v.InferOutput<typeof cachedPoints> | null> {
  const copy = v.safeParse(cachedPoints, await readCached(cacheName(ident)));
  return copy.success ? copy.output : null;
}

async function bundledNavaids(idents: string[]): Promise<NavPoint[]> {
  if (idents.length === 0) return [];
  const pack = await import("@/assets/data/navaids.json").catch(() => ({ default: "" }));
  return idents.flatMap((ident) => findNavaids(pack.default, ident));
}

/** From the cache, else the backend, else an old copy, else the bundled navaids. */
export async function findNavPoints(idents: string[]): Promise<NavPointAnswer> {
  const copies = new Map(
    await Promise.all(idents.map(async (ident) => [ident, await readCopy(ident)] as const)),
  );
  const wanted = [...copies.keys()].filter(
    (ident) => Date.now() - (copies.get(ident)?.savedAtMs ?? 0) > FRESH_MS,
  );
  const fetched = wanted.length > 0 ? (await fetchFeed(getNavPoints(wanted))).data : [];
  for (const ident of fetched ? wanted : []) {
    const copy = { savedAtMs: Date.now(), points: fetched!.filter((point) => point.ident === ident) };
    copies.set(ident, copy);
    if (copy.points.length > 0) void writeCached(cacheName(ident), copy);
  }
  const missing = [...copies.keys()].filter((ident) => !copies.get(ident)?.points.length);
  // Live, an id that the backend lacks has been withdrawn. The sample holds only a few.
  const bundled = await bundledNavaids(fetched && !isSample(connection.getState()) ? [] : missing);
  return {
    points: [...[...copies.values()].flatMap((copy) => copy?.points ?? []), ...bundled],
    fromBundle: fetched ? [] : bundled.map(({ ident }) => ident),
    incomplete: fetched === null,
  };
}
