import { useState, type ReactElement } from "react";
import { WindArrow } from "@/components/common/WindArrow";
import { Headline } from "@/components/ui/Headline";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { ValuePicker } from "@/components/ui/ValuePicker";
import type { AirColumn, PressureLevel } from "@/engine/core/models";
import { numberText, zuluText } from "@/engine/core/wording";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { zuluDayText } from "@/utils/weather/hazardText";
import { weekdayText } from "@/utils/localTime";
import { windText } from "@/utils/weather/reportText";
import { joinReadings, temperatureText } from "@/utils/unitText";
import { altitudeColumn } from "./altitudeColumn";
import { ModelRunNote } from "./ModelRunNote";

/** The first level shown is the lowest that is this far above the ground. */
const CRUISE_ABOVE_GROUND_FT = 3000;

export function WindLevels({ column: { times, groundFt, runAt } }: { column: AirColumn }): ReactElement {
  const nowMs = useNow();
  const { reportWind, reportTemperature } = useChosenUnits();
  const [chosenHpa, setChosenHpa] = useState<number>();
  const [present, ...later] = times;
  const levels = present!.levels.filter(({ heightFt }) => heightFt > groundFt);
  const shown =
    levels.find(({ pressureHpa }) => pressureHpa === chosenHpa) ??
    levels.find(({ heightFt }) => heightFt > groundFt + CRUISE_ABOVE_GROUND_FT)!;

  const wind = ({ dirDeg, kt }: PressureLevel): string =>
    windText({ windDirDeg: dirDeg, windKt: kt, gustKt: null }, reportWind);
  const arrow = ({ dirDeg, kt }: PressureLevel): ReactElement => (
    <WindArrow fromDeg={kt > 0 ? dirDeg : null} />
  );
  const temperature = ({ tempC }: PressureLevel): string =>
    temperatureText(tempC, reportTemperature) + reportTemperature;
  const height = ({ heightFt }: PressureLevel): string => `${numberText(heightFt)} ft`;
  const validAt = zuluDayText(present!.time, nowMs);

  return (
    <>
      <ValuePicker<number>
        caption="Pressure Level"
        options={levels.map((level) => ({
          value: level.pressureHpa,
          title: `${level.pressureHpa} hPa, ${height(level)}`,
        }))}
        value={shown.pressureHpa}
        onChange={setChosenHpa}
      />
      <Headline
        size="figure"
        value={wind(shown)}
        lines={[`${temperature(shown)} at ${height(shown)}, ${validAt}`]}
      />
      <Section caption={`All Levels at ${validAt}, Feet MSL`}>
        {[...levels].reverse().map((level) => (
          <ListRow
            key={level.pressureHpa}
            lead={altitudeColumn(level.heightFt)}
            icon={arrow(level)}
            title={wind(level)}
            readings={[joinReadings(temperature(level), `${level.pressureHpa} hPa`)]}
            label={`${height(level)}, ${wind(level)}, ${temperature(level)}, ${level.pressureHpa} hPa`}
          />
        ))}
      </Section>
      <Section caption={`Later at ${shown.pressureHpa} hPa`}>
        {later.map(({ time, levels: then }) => {
          const level = then.find(({ pressureHpa }) => pressureHpa === shown.pressureHpa)!;
          return (
            <ListRow
              key={time}
              lead={zuluText(Date.parse(time))}
              icon={arrow(level)}
              title={wind(level)}
              readings={[
                joinReadings(weekdayText(Date.parse(time), "UTC"), temperature(level), height(level)),
              ]}
            />
          );
        })}
      </Section>
      <ModelRunNote
        model="GFS"
        runAt={runAt}
        text="Directions are true. Levels under the model's terrain are left out."
      />
    </>
  );
}
