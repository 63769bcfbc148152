import type { Assessment, Finding, TripQuestion } from "@/engine/core/assessment";
import type { Feed } from "@/engine/core/feed";
import { zuluText } from "@/engine/core/wording";
import { feedProblem } from "@/engine/decision/freshness";
import { placeOfFinding } from "@/utils/trips/tripText";
import { STATUS_WORDS } from "@/utils/trips/verdictText";

export interface BriefingSection {
  title: string;
  lines: string[];
  /** What could not be filled in, and why. A section without gaps is whole. */
  gaps: string[];
}

export interface Briefed {
  question: TripQuestion;
  assessment: Assessment;
}

export function feedGaps(
  name: string,
  feed: Feed<unknown> | undefined,
  nowMs: number,
  lifeMs: number,
): string[] {
  const problem = feedProblem(feed, nowMs, lifeMs);
  return problem ? [`${name} ${problem}.`] : [];
}

export function findingLine(finding: Finding, assessment: Assessment): string {
  const { place } = placeOfFinding(finding, assessment);
  const where = place ? ` (${place}, ${zuluText(Date.parse(finding.time))})` : "";
  return `${STATUS_WORDS[finding.status]}: ${finding.text}${where}`;
}

/** The findings on these items: objections as lines, and what is unknown as gaps. */
export function findingsOn(assessment: Assessment, items: Finding["item"][]): Omit<BriefingSection, "title"> {
  const linesOf = (...statuses: Finding["status"][]): string[] =>
    assessment.findings
      .filter(({ item, status }) => items.includes(item) && statuses.includes(status))
      .map((finding) => findingLine(finding, assessment));
  return { lines: linesOf("fail", "caution"), gaps: linesOf("unknown") };
}

/** "Nothing found" is said only of a section that was fully checked. */
export function section(title: string, lines: string[], gaps: string[], whenEmpty?: string): BriefingSection {
  const nothingFound = lines.length === 0 && gaps.length === 0 && whenEmpty;
  return { title, lines: nothingFound ? [whenEmpty] : [...new Set(lines)], gaps: [...new Set(gaps)] };
}

export function stopIdents({ movements }: Assessment): string[] {
  return [...new Set(movements.map(({ at }) => at))];
}
