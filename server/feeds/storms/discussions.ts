import * as v from "valibot";
import type { Advisory, AdvisoryList } from "@/engine/core/advisories";
import type { LonLat } from "@/engine/core/geometry";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { ringSchema } from "./rings";

const QUERY =
  "/vector/rest/services/outlooks/spc_mesoscale_discussion/MapServer/0/query?where=1%3D1&outFields=*&f=json";
/** Stands in the list, as a tiny real polygon, when nothing is active. */
const NOTHING_ACTIVE = "NoArea";
const LONGEST_LIFE_MS = 6 * HOUR_MS;

export interface ListedDiscussion {
  /** Four digits. */
  number: string;
  filedAtMs: number;
  endsAtMs: number;
  polygon: LonLat[];
}

const listSchema = v.object({
  features: v.array(
    v.object({
      attributes: v.object({
        name: v.pipe(v.string(), v.regex(/^(MD \d{4}|NoArea)$/)),
        folderpath: v.nullish(v.string(), ""),
        idp_filedate: v.number(),
      }),
      geometry: v.object({ rings: v.tupleWithRest([ringSchema], ringSchema) }),
    }),
  ),
});

/** The instant with this UTC time of day, given as HHMM, in the 24 hours from `fromMs`. */
function nextTimeOfDayMs(hhmm: string, fromMs: number): number {
  const timeOfDayMs = Number(hhmm.slice(0, 2)) * HOUR_MS + Number(hhmm.slice(2)) * MINUTE_MS;
  return Math.ceil((fromMs - timeOfDayMs) / DAY_MS) * DAY_MS + timeOfDayMs;
}

export function readDiscussionList(reply: string, nowMs: number): ListedDiscussion[] {
  const listed = v
    .parse(listSchema, JSON.parse(reply))
    .features.filter(({ attributes }) => attributes.name !== NOTHING_ACTIVE)
    .map(({ attributes: { name, folderpath, idp_filedate: filedAtMs }, geometry }) => {
      const till = /Till (\d{4}) UTC/.exec(folderpath)?.[1];
      const endsAtMs = till
        ? nextTimeOfDayMs(till, filedAtMs - LONGEST_LIFE_MS)
        : filedAtMs + LONGEST_LIFE_MS;
      return { number: name.slice(3), filedAtMs, endsAtMs, polygon: geometry.rings[0] };
    });
  if (listed.length > 0 && listed.every(({ endsAtMs }) => nowMs - endsAtMs > HOUR_MS))
    throw new FeedError("unavailable", "the list has stopped changing");
  return listed.filter(({ endsAtMs }) => endsAtMs > nowMs);
}

/** Null when the page is not this discussion: an error page, or last year's with the same number. */
export function readDiscussionText(
  page: string,
  listed: ListedDiscussion,
): Pick<Advisory, "text" | "validFrom"> | null {
  const start = page.indexOf(`Mesoscale Discussion ${listed.number}`);
  const [, day, hhmm] = /^\s*Valid (\d\d)(\d{4})Z - \d{6}Z/m.exec(page) ?? [];
  if (start < 0 || !hhmm || /<html/i.test(page)) return null;
  const validFromMs = nextTimeOfDayMs(hhmm, listed.endsAtMs - DAY_MS);
  if (new Date(validFromMs).getUTCDate() !== Number(day)) return null;
  const text = page.slice(start).split(/^\s*(?:ATTN|LAT)\.\.\./m)[0]!;
  return { text: text.replace(/\r/g, "").replace(/^ +/gm, "").trim(), validFrom: toIso(validFromMs) };
}

export function createDiscussionFeed(backend: Backend): SharedFeed<AdvisoryList> {
  async function toAdvisory(listed: ListedDiscussion): Promise<Advisory> {
    const page = await backend.ask("spc", `/products/md/md${listed.number}.txt`).catch(() => "");
    return {
      id: `mcd-${listed.number}`,
      kind: "MCD",
      hazard: /Concerning\.\.\.(Heavy snow|Winter|Freezing|Blizzard|Snow)/i.test(page.toString())
        ? "other"
        : "convective",
      title: `Mesoscale Discussion ${Number(listed.number)}`,
      validFrom: toIso(listed.filedAtMs),
      validTo: toIso(listed.endsAtMs),
      baseFt: null,
      topFt: null,
      polygon: listed.polygon,
      text: "The text of this discussion could not be fetched. Try again in a few minutes.",
      ...readDiscussionText(page.toString(), listed),
    };
  }
  return sharedFeed(backend, {
    name: "discussions",
    refreshMs: 2 * MINUTE_MS,
    async load() {
      const listed = readDiscussionList((await backend.ask("nwsMaps", QUERY)).toString(), backend.nowMs());
      return { advisories: await Promise.all(listed.map(toAdvisory)), coveredUntil: null, unreadCount: 0 };
    },
  });
}
