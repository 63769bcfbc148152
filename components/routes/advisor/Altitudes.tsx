import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { durationText, numberText } from "@/engine/core/wording";
import { useAltitudeOptions } from "@/hooks/useAdvice";
import { joinReadings } from "@/utils/unitText";
import { VERDICT_WORDS, verdictTone } from "@/utils/verdictText";
import type { AdviceProps } from "./FixList";

export function altitudesText(altitudesFt: number[]): string {
  const distinct = [...new Set(altitudesFt)].sort((a, b) => a - b);
  const shown = distinct.length > 2 ? [distinct[0], distinct.at(-1)] : distinct;
  return `${shown.map((altitudeFt) => numberText(altitudeFt)).join(distinct.length > 2 ? " to " : " / ")} ft`;
}

export function Altitudes({ question, assessment, onReplan }: AdviceProps): ReactElement | null {
  const options = useAltitudeOptions(question);
  if (assessment.legs.length === 0) return null;
  const planned = assessment.legs.map(({ cruiseAltFt }) => cruiseAltFt).join();
  return (
    <Section caption="Altitudes Compared">
      {options === null ? <Note text="Judging each altitude…" /> : null}
      {options?.map((option) => (
        <ListRow
          key={option.altitudesFt.join()}
          lead={VERDICT_WORDS[option.verdict]}
          leadTone={verdictTone(option)}
          wideLead
          title={altitudesText(option.altitudesFt)}
          readings={[
            joinReadings(
              durationText(option.eteMin),
              option.fuelGal !== null && `${numberText(option.fuelGal, 1)} gal`,
              option.altitudesFt.join() === planned && "As planned",
            ),
            option.reason,
          ]}
          onPress={() => onReplan(option.trip)}
        />
      ))}
      <Note text="Each leg takes the cruising altitude for its course. The climb is not timed, and only terrain that you entered is known." />
    </Section>
  );
}
