import type { Receipt, TripQuestion } from "@/engine/core/assessment";
import type { Notam } from "@/engine/core/reports";
import { countText } from "@/engine/core/wording";
import type { Check } from "@/engine/decision/check";
import { confirmable } from "@/engine/decision/confirmable";
import { confirmationFor, feedProblem, HAZARD_COPY_MS } from "@/engine/decision/freshness";
import { oncePer } from "@/engine/decision/memo";
import { isClosure, mergeNotams, notamEffectAt } from "@/engine/weather/notam";

/** What the notices close at one time. */
export interface Closures {
  airport: Notam | null;
  /** Runway ends with two digits, such as "04". */
  ends: string[];
  ofRunways: Notam[];
  unreadable: Notam[];
}

const closingNotices = oncePer((notams: Notam[]) => mergeNotams(notams.filter(isClosure)));

export function closuresAt(notams: Notam[] | null | undefined, timeMs: number): Closures {
  const closures: Closures = { airport: null, ends: [], ofRunways: [], unreadable: [] };
  for (const notam of notams ? closingNotices(notams) : []) {
    const { airportClosed, closedRunways, unreadableClosure } = notamEffectAt(notam, timeMs);
    if (airportClosed) closures.airport = notam;
    if (closedRunways.length > 0) closures.ofRunways.push(notam);
    if (unreadableClosure) closures.unreadable.push(notam);
    closures.ends.push(...closedRunways);
  }
  return closures;
}

export function notamReceipt(notams: Notam[], note?: string): Receipt {
  return {
    source: "NOTAM",
    raw: notams.map(({ raw }) => raw).join("\n"),
    stationId: notams[0]?.location,
    note,
  };
}

export function closureChecks({ airport, unreadable }: Closures): Check[] {
  if (airport) {
    return [
      {
        item: "notams",
        status: "fail",
        text: () => "The airport is closed by NOTAM",
        receipt: () => notamReceipt([airport]),
      },
    ];
  }
  return unreadable.map((notam) => ({
    item: "notams",
    status: "caution",
    text: () => `Read this closure: ${notam.text}`,
    receipt: () => notamReceipt([notam], "It could not be told whether this closure applies to you."),
  }));
}

export function notamChecks(
  question: TripQuestion,
  ident: string,
  feedIdent: string,
  closures: Closures,
): Check[] {
  const feed = question.weather.notams[feedIdent];
  const checks = closureChecks(closures);
  const problem = feedProblem(feed, question.nowMs, HAZARD_COPY_MS);
  if (problem) {
    const gap = { item: "notams", subject: "notams", name: "NOTAMs", problem } as const;
    const check = confirmable(gap, confirmationFor(question, "notams", ident));
    return check.status === "pass" && checks.length > 0 ? checks : checks.concat(check);
  }
  if (checks.length > 0) return checks;
  const { ends, ofRunways } = closures;
  return [
    {
      item: "notams",
      status: "pass",
      text: () =>
        ends.length > 0
          ? `Runway ${[...new Set(ends)].join(", ")} closed by NOTAM, and left out`
          : feed?.data?.length
            ? `No closure in ${countText(feed.data.length, "NOTAM")}`
            : "No NOTAM is listed",
      receipt: () => ({
        ...notamReceipt(ofRunways, "Only closures are judged. Read the other notices yourself."),
        reportedAt: feed?.fetchedAt ?? undefined,
      }),
    },
  ];
}
