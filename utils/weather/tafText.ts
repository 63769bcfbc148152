import type { Taf, TafPeriod } from "@/engine/core/reports";
import { zuluText } from "@/engine/core/wording";
import { isTemporary } from "@/engine/weather/tafTimeline";
import { clockText, weekdayText, zoneText } from "@/utils/localTime";
import { categoryLabel, type CategoryLabel } from "./reportText";
import { joinReadings } from "@/utils/unitText";

/** "TEMPO" and the rest in words; empty for a period that simply prevails. */
export function changeWords({ kind, probabilityPercent }: TafPeriod): string {
  if (kind === "PROB") return probabilityPercent ? `${probabilityPercent}% chance` : "Chance";
  return { BASE: "", FM: "", BECMG: "Becoming", TEMPO: "At times", INTER: "At times" }[kind];
}

/** "Wed 18:00 to Thu 02:00 CST", and for a BECMG when the change is complete. */
export function periodTimesText({ from, to, becomesBy }: TafPeriod, timeZone: string): string {
  const [fromMs, toMs] = [Date.parse(from), Date.parse(to)];
  const [firstDay, lastDay] = [weekdayText(fromMs, timeZone), weekdayText(toMs, timeZone)];
  const end = `${lastDay === firstDay ? "" : `${lastDay} `}${clockText(toMs, timeZone)} ${zoneText(toMs, timeZone)}`;
  return joinReadings(
    `${firstDay} ${clockText(fromMs, timeZone)} to ${end}`,
    becomesBy && `By ${zuluText(Date.parse(becomesBy))}`,
  );
}

/** The periods that may still hold, in order of their start. The state before a BECMG lasts through its window. */
export function periodsAhead({ periods }: Taf, nowMs: number): TafPeriod[] {
  const lasting = periods.filter((period) => !isTemporary(period));
  return periods
    .map((period) => {
      const next = isTemporary(period) ? undefined : lasting[lasting.indexOf(period) + 1];
      return next?.becomesBy ? { ...period, to: next.becomesBy } : period;
    })
    .filter(({ from, to }) => from < to && Date.parse(to) > nowMs)
    .sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
}

/** The text cut into its lines, each with its category's color. Nothing is left out or reworded. */
export function tafLines({ raw, periods }: Taf): { text: string; tone: CategoryLabel["tone"] | "ink" }[] {
  const text = raw.replace(/\s+/g, " ").trim();
  const starts = new Map<number, TafPeriod | undefined>([[0, undefined]]);
  for (const period of periods) {
    const start = period.raw ? text.indexOf(period.raw) : -1;
    if (start > 0 && !starts.has(start)) starts.set(start, period);
  }
  return [...starts]
    .sort(([a], [b]) => a - b)
    .map(([start, period], index, lines) => ({
      text: text.slice(start, lines[index + 1]?.[0]).trim(),
      tone: period ? categoryLabel(period).tone : "ink",
    }));
}
