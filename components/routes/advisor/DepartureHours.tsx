import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Press } from "@/components/ui/Press";
import { Section } from "@/components/ui/Section";
import { ShortList } from "@/components/ui/ShortList";
import { Type } from "@/components/ui/Type";
import type { DepartureWindow } from "@/engine/core/assessment";
import { zuluText } from "@/engine/core/wording";
import { useDepartureWindows } from "@/hooks/trips/useAdvice";
import type { Tone } from "@/theme/palettes";
import { SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { clockText, weekdayText, zoneText } from "@/utils/localTime";
import { joinReadings } from "@/utils/unitText";
import { incompleteText, VERDICT_WORDS, verdictTone } from "@/utils/trips/verdictText";
import type { AdviceProps } from "./FixList";

const FIRST_RUNS = 3;
const INCOMPLETE_CAUTION = "Caution?";
const BAR_HEIGHT = 28;
/** A taller bar is a better hour, so that the strip reads without color. */
const BAR_SHARES: Record<string, number> = {
  Go: 1,
  Caution: 0.6,
  [INCOMPLETE_CAUTION]: 0.35,
  Outlook: 0.35,
  "No-Go": 0.12,
};

const wordOf = (hour: DepartureWindow): string =>
  hour.outlook ? "Outlook" : incompleteText(hour) ? INCOMPLETE_CAUTION : VERDICT_WORDS[hour.verdict];
const toneOf = (hour: DepartureWindow): Tone => (hour.outlook ? "muted" : verdictTone(hour));

/** Neighbouring hours with the same word. */
function runsOf(hours: DepartureWindow[]): DepartureWindow[][] {
  const runs: DepartureWindow[][] = [];
  for (const hour of hours) {
    const run = runs.at(-1);
    if (run && wordOf(run[0]!) === wordOf(hour)) run.push(hour);
    else runs.push([hour]);
  }
  return runs;
}

interface HourProps {
  departureTime: string;
  word: string;
  tone: Tone;
  timeZone: string;
  chosen: boolean;
  onChoose(departureTime: string): void;
}

const Hour = memo(function Hour({
  departureTime,
  word,
  tone,
  timeZone,
  chosen,
  onChoose,
}: HourProps): ReactElement {
  const color = usePalette()[tone];
  const timeMs = Date.parse(departureTime);
  const [day, clock] = [weekdayText(timeMs, timeZone), clockText(timeMs, timeZone)];
  return (
    <Press
      role="radio"
      selected={chosen}
      label={`Leave ${day} ${clock}: ${word.replace("?", ", incomplete")}`}
      onPress={() => onChoose(departureTime)}
      style={styles.hour}
    >
      <View style={{ height: BAR_HEIGHT * BAR_SHARES[word]!, backgroundColor: color }} />
      <Type size="caption" tone={tone}>
        {word}
      </Type>
      <Type size="caption" tabular underlined={chosen}>{`${clock}\n${day}`}</Type>
    </Press>
  );
});

/** The strip in words, led by the first spans that are not ruled out. */
function Runs({
  runs,
  timeZone,
  onChoose,
}: { runs: DepartureWindow[][] } & Pick<HourProps, "timeZone" | "onChoose">): ReactElement {
  const open = runs.filter(([first]) => first!.verdict !== "no-go");
  return (
    <ShortList items={runs} first={(open.length > 0 ? open : runs).slice(0, FIRST_RUNS)} noun="Spans">
      {(shown) =>
        shown.map((run) => {
          const first = run[0]!;
          const [fromMs, toMs] = [Date.parse(first.departureTime), Date.parse(run.at(-1)!.departureTime)];
          const [fromDay, toDay] = [weekdayText(fromMs, timeZone), weekdayText(toMs, timeZone)];
          const until =
            toMs > fromMs ? `–${toDay === fromDay ? "" : `${toDay} `}${clockText(toMs, timeZone)}` : "";
          return (
            <ListRow
              key={fromMs}
              lead={wordOf(first)}
              leadTone={toneOf(first)}
              wideLead
              title={`${fromDay} ${clockText(fromMs, timeZone)}${until}`}
              readings={[
                joinReadings(
                  `From ${zuluText(fromMs)}`,
                  !first.outlook && incompleteText(first),
                  first.reason,
                ),
              ]}
              onPress={() => onChoose(first.departureTime)}
            />
          );
        })
      }
    </ShortList>
  );
}

/** The whole trip judged for each of the next 48 hours. */
export function DepartureHours({
  question,
  assessment,
  onChoose,
}: Omit<AdviceProps, "onReplan"> & Pick<HourProps, "onChoose">): ReactElement {
  const hours = useDepartureWindows(question);
  const timeZone = assessment.movements[0]?.timeZone ?? "UTC";
  return (
    <Section caption={`When to Leave, Next 48 Hours (${zoneText(question.nowMs, timeZone)})`}>
      {hours === null ? (
        <Note text="Judging each hour…" />
      ) : (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            role="radiogroup"
            aria-label="Departure hours"
            contentContainerStyle={styles.strip}
          >
            {hours.map((hour) => (
              <Hour
                key={hour.departureTime}
                departureTime={hour.departureTime}
                word={wordOf(hour)}
                tone={toneOf(hour)}
                timeZone={timeZone}
                chosen={hour.departureTime === question.trip.departureTime}
                onChoose={onChoose}
              />
            ))}
          </ScrollView>
          <Runs runs={runsOf(hours)} timeZone={timeZone} onChoose={onChoose} />
          <Note text="Press an hour to leave then. IMSAFE and your NOTAM confirmation are left out. A question mark means incomplete. Outlook means incomplete, with nothing against it yet." />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.hair, paddingVertical: SPACE.small },
  hour: { minWidth: 62, justifyContent: "flex-end", gap: SPACE.hair },
});
