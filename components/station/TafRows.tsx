import type { ReactElement } from "react";
import { conditionsIconName, WeatherIcon } from "@/components/common/WeatherIcon";
import { ListRow } from "@/components/ui/ListRow";
import { Span, Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import type { Taf, TafPeriod } from "@/engine/core/reports";
import { zuluText } from "@/engine/core/wording";
import { isNight } from "@/engine/navigation/sun";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";

import { categoryLabel, conditionsText, summaryText } from "@/utils/weather/reportText";
import { changeWords, periodsAhead, periodTimesText, tafLines } from "@/utils/weather/tafText";
import { joinReadings } from "@/utils/unitText";
import { RawReport } from "./RawReport";

function PeriodRow({ period, airport }: { period: TafPeriod; airport: Airport }): ReactElement {
  const nowMs = useNow();
  const { reportWind } = useChosenUnits();

  const fromMs = Date.parse(period.from);
  const { word, tone } = categoryLabel(period);
  const thunderclouds = period.clouds.some(({ type }) => type === "CB");
  return (
    <ListRow
      lead={zuluText(fromMs)}
      icon={
        <WeatherIcon name={conditionsIconName(period)} night={isNight(airport, Math.max(fromMs, nowMs))} />
      }
      title={`${changeWords(period)} ${word}`.trim()}
      tone={tone}
      readings={[
        joinReadings(summaryText(period), thunderclouds && "Cumulonimbus"),
        conditionsText(period, reportWind),
        periodTimesText(period, airport.timeZone),
      ]}
    />
  );
}

/** The periods still to come, then the text with each line in its category's color. */
export function TafRows({ taf, airport }: { taf: Taf; airport: Airport }): ReactElement {
  const nowMs = useNow();
  const periods = periodsAhead(taf, nowMs);
  const problem = taf.periods.length > 0 ? "has expired" : "is canceled or cannot be decoded";
  return (
    <>
      {periods.map((period, index) => (
        <PeriodRow key={index} period={period} airport={airport} />
      ))}
      {periods.length === 0 ? <Type tone="caution">{`This TAF ${problem}.`}</Type> : null}
      <RawReport unreadGroups={taf.unreadGroups}>
        {tafLines(taf).map(({ text, tone }, index) => (
          <Span key={index} tone={periods.length > 0 ? tone : "muted"}>
            {index > 0 ? `\n${text}` : text}
          </Span>
        ))}
      </RawReport>
    </>
  );
}
