import type { Assessment, Finding, FindingStatus, Judged } from "@/engine/core/assessment";
import type { IsoTime } from "@/engine/core/time";

export interface Concern {
  key: string;
  status: Exclude<FindingStatus, "pass">;
  at: string;
  text: string;
  value: number | null;
}

/** What the pilot was shown at one look at a trip. */
export interface Look extends Judged {
  lookedAt: IsoTime;
  /** Names the plan and the minimums: looks at different plans are not compared. */
  plan: string;
  concerns: Concern[];
}

export interface Change extends Concern {
  kind: "new" | "changed" | "cleared";
  before: string | null;
}

const ONE_FOR_EACH_REPORT = new Set<Finding["item"]>(["advisory", "tfr", "pirep"]);
const MOVES_WITH_THE_CLOCK = new Set<Finding["item"]>([
  "night",
  "fuel",
  "weight-balance",
  "density-altitude",
]);

export function concernsOf({ findings, movements, legs }: Assessment): Concern[] {
  const parts = [...movements, ...legs];
  return findings.flatMap((finding) => {
    const { item, status, at, text, value, receipt } = finding;
    if (status === "pass") return [];
    // A round trip is at one airport twice, so the part of the day is in the key.
    const partIndex = parts.findIndex((part) => part.findings.includes(finding));
    const report = ONE_FOR_EACH_REPORT.has(item) ? (receipt?.raw ?? "").slice(0, 80) : "";
    return [
      {
        key: [partIndex, at, item, report].join("|"),
        status,
        at,
        text,
        value: MOVES_WITH_THE_CLOCK.has(item) ? null : value,
      },
    ];
  });
}

export function changesBetween(before: readonly Concern[], now: readonly Concern[]): Change[] {
  const earlierByKey = new Map(before.map((concern) => [concern.key, concern]));
  const standing = now.flatMap((concern): Change[] => {
    const earlier = earlierByKey.get(concern.key);
    if (!earlier) return [{ ...concern, kind: "new", before: null }];
    const changed = earlier.status !== concern.status || earlier.value !== concern.value;
    return changed && earlier.text !== concern.text
      ? [{ ...concern, kind: "changed", before: earlier.text }]
      : [];
  });
  // A hazard that vanished along with its feed has not cleared.
  const topic = (key: string): string | undefined => key.split("|")[2];
  const unknownTopics = new Set(
    now.filter(({ status }) => status === "unknown").map(({ key }) => topic(key)),
  );
  const cleared = before.filter(
    ({ key, status }) =>
      status !== "unknown" && !now.some((concern) => concern.key === key) && !unknownTopics.has(topic(key)),
  );
  const changes = [
    ...standing,
    ...cleared.map((concern): Change => ({ ...concern, kind: "cleared", before: null })),
  ];
  // A landing and the takeoff after it often change in the same words.
  return [...new Map(changes.map((change) => [change.kind + change.at + change.text, change])).values()];
}
