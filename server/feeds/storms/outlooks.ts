import * as v from "valibot";
import type { Advisory, AdvisoryList } from "@/engine/core/advisories";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import { FeedError, type Backend } from "@/server/backend";
import { sharedFeed, type SharedFeed } from "@/server/cache/sharedFeed";
import { polygonsSchema, withHoles } from "./rings";

const DAYS = [1, 2, 3];

const RISKS: Record<string, string> = {
  TSTM: "Thunderstorms are possible, and none is expected to be severe. Any thunderstorm can bring lightning, turbulence and sudden rain.",
  MRGL: "Level 1 of 5. A few short-lived severe thunderstorms are possible.",
  SLGT: "Level 2 of 5. Scattered severe thunderstorms are possible.",
  ENH: "Level 3 of 5. Many severe thunderstorms are possible, and a few may be intense.",
  MDT: "Level 4 of 5. Widespread, long-lived severe thunderstorms are likely.",
  HIGH: "Level 5 of 5. An outbreak of intense severe thunderstorms is expected.",
};

const compactTime = v.pipe(
  v.string(),
  v.regex(/^\d{12}$/),
  v.transform((digits) => toIso(Date.parse(digits.replace(/(....)(..)(..)(..)(..)/, "$1-$2-$3T$4:$5Z")))),
);

const outlookSchema = v.object({
  features: v.pipe(
    v.array(
      v.object({
        geometry: polygonsSchema,
        properties: v.object({
          VALID: compactTime,
          EXPIRE: compactTime,
          LABEL: v.string(),
          LABEL2: v.nullish(v.string(), ""),
        }),
      }),
    ),
    // Even a day without risk has one feature, with no shape.
    v.nonEmpty(),
  ),
});

export function readOutlook(reply: string, day: number, nowMs: number): Advisory[] {
  const current = v
    .parse(outlookSchema, JSON.parse(reply))
    .features.filter(({ properties }) => Date.parse(properties.EXPIRE) > nowMs);
  if (current.length === 0) throw new FeedError("unavailable", `the day ${day} outlook has expired`);
  return current.flatMap(({ geometry, properties: { VALID, EXPIRE, LABEL, LABEL2 } }) =>
    geometry.map((polygon, index) => ({
      id: `outlook-${day}-${LABEL.replace(/\W/g, "")}-${index}`,
      kind: "outlook" as const,
      hazard: "convective" as const,
      title: `Day ${day} Outlook: ${LABEL2 || LABEL}`,
      validFrom: VALID,
      validTo: EXPIRE,
      baseFt: null,
      topFt: null,
      polygon: withHoles(polygon),
      text: [RISKS[LABEL], "From the Storm Prediction Center's convective outlook."]
        .filter(Boolean)
        .join("\n\n"),
    })),
  );
}

/** A later day that fails is counted as unread. Without the first day, the feed has failed. */
export function createOutlookFeed(backend: Backend): SharedFeed<AdvisoryList> {
  async function loadDay(day: number): Promise<Advisory[]> {
    const reply = await backend.ask("spc", `/products/outlook/day${day}otlk_cat.nolyr.geojson`);
    return readOutlook(reply.toString(), day, backend.nowMs());
  }
  return sharedFeed(backend, {
    name: "outlooks",
    refreshMs: 10 * MINUTE_MS,
    async load() {
      const days = await Promise.all(
        DAYS.map((day) => (day === 1 ? loadDay(day) : loadDay(day).catch(() => null))),
      );
      return {
        advisories: days.flatMap((advisories) => advisories ?? []),
        coveredUntil: null,
        unreadCount: days.filter((advisories) => !advisories).length,
      };
    },
  });
}
