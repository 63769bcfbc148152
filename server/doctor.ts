import { setTimeout as sleep } from "node:timers/promises";
import type { Backend, FeedHealth } from "./backend";
import { createApi } from "./http/api";

const LONGEST_WAIT_MS = 90_000;
const POLL_MS = 200;

/** Between them, these make the backend read every feed, for a large airport that has them all. */
export const PROBES = [
  "/area?cells=38_-106",
  "/notams?id=KDEN",
  "/datis?id=KDEN",
  "/navpoints?ids=DSM,GUMBO",
  "/charts/clouds/us/3",
  "/forecast?lat=39.85&lon=-104.65",
  "/aloft/icing?lat=40&lon=-104.5&hoursAhead=0",
  "/aloft/turbulence?lat=40&lon=-104.5&hoursAhead=0",
  "/storms/advisories?kind=warning",
  "/storms/advisories?kind=MCD",
  "/storms/advisories?kind=outlook",
  "/storms/radar/conus",
  "/storms/tracks?cell=36_-98",
];

function standing({ fetchedAt, failure, loading }: FeedHealth): "works" | "off" | "skipped" | "FAILED" {
  if (failure === "not-configured") return "off";
  if (failure !== null || loading) return "FAILED";
  // Such as the same model for another region.
  return fetchedAt === null ? "skipped" : "works";
}

/** Asks each feed once, through the API and the feed's own reader. True when all that are switched on work. */
export async function runDoctor(
  backendWith: (log: (line: string) => void) => Backend,
  print: (line: string) => void = console.log,
): Promise<boolean> {
  const logged: string[] = [];
  const backend = backendWith((line) => logged.push(line));
  const api = createApi(backend);
  const deadlineMs = Date.now() + LONGEST_WAIT_MS;
  await Promise.all(PROBES.map((path) => api.request(path)));
  // A route stops waiting for a slow feed long before its download gives up.
  while (Date.now() < deadlineMs && [...backend.health.values()].some((state) => state().loading))
    await sleep(POLL_MS);
  backend.close();

  const feeds = [...backend.health].map(([name, state]) => ({ name, ...state(), word: standing(state()) }));
  for (const { name, word, failure, loading } of feeds) {
    const cause = logged
      .find((line) => line.startsWith(`${name} failed: `))
      ?.slice(`${name} failed: `.length);
    const note = cause ?? failure ?? (loading ? "still loading" : "");
    print(`${word.padEnd(7)} ${name.padEnd(28)} ${note}`.trimEnd());
  }
  for (const line of logged)
    if (!feeds.some(({ name }) => line.startsWith(`${name} failed: `))) print(`note    ${line}`);
  return feeds.every(({ word }) => word !== "FAILED");
}
