import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { ShortList } from "@/components/ui/ShortList";
import type { AltitudeOption } from "@/engine/core/assessment";
import { durationText, numberText } from "@/engine/core/wording";
import { useAltitudeOptions } from "@/hooks/trips/useAdvice";
import { joinReadings } from "@/utils/unitText";
import { incompleteText, VERDICT_WORDS, verdictTone } from "@/utils/trips/verdictText";
import type { AdviceProps } from "./FixList";

const FIRST_ALTITUDES = 3;

export function altitudesText(altitudesFt: number[]): string {
  const distinct = [...new Set(altitudesFt)].sort((a, b) => a - b);
  const shown = distinct.length > 2 ? [distinct[0], distinct.at(-1)] : distinct;
  return `${shown.map((altitudeFt) => numberText(altitudeFt)).join(distinct.length > 2 ? " to " : " / ")} ft`;
}

/** The best few by verdict and then time, in order of height, with the planned one among them. */
function bestFew(options: AltitudeOption[], planned: string): AltitudeOption[] {
  const rank = ({ verdict }: AltitudeOption): number => ["go", "caution", "no-go"].indexOf(verdict);
  const best = [...options]
    .sort((a, b) => rank(a) - rank(b) || (a.eteMin ?? Infinity) - (b.eteMin ?? Infinity))
    .slice(0, FIRST_ALTITUDES);
  return options.filter((option) => best.includes(option) || option.altitudesFt.join() === planned);
}

export function Altitudes({ question, assessment, onReplan }: AdviceProps): ReactElement | null {
  const options = useAltitudeOptions(question);
  if (assessment.legs.length === 0) return null;
  const planned = assessment.legs.map(({ cruiseAltFt }) => cruiseAltFt).join();
  return (
    <Section caption="Altitudes Compared">
      {options === null ? <Note text="Judging each altitude…" /> : null}
      <ShortList items={options ?? []} first={options ? bestFew(options, planned) : []} noun="Altitudes">
        {(shown) =>
          shown.map((option, index) => (
            <ListRow
              key={option.altitudesFt.join()}
              lead={VERDICT_WORDS[option.verdict]}
              leadTone={verdictTone(option)}
              wideLead
              title={altitudesText(option.altitudesFt)}
              readings={[
                joinReadings(
                  incompleteText(option),
                  durationText(option.eteMin),
                  option.fuelGal !== null && `${numberText(option.fuelGal, 1)} gal`,
                  option.altitudesFt.join() === planned && "As planned",
                ),
                option.reason && option.reason === shown[index - 1]?.reason
                  ? "For the same reason"
                  : option.reason,
              ]}
              onPress={() => onReplan(option.trip)}
            />
          ))
        }
      </ShortList>
      <Note text="Each leg takes the cruising altitude for its course. The climb is not timed, and only terrain that you entered is known." />
    </Section>
  );
}
