import type { ReactElement } from "react";
import { Headline } from "@/components/ui/Headline";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { Runway } from "@/engine/core/airports";
import { directionText } from "@/engine/core/wording";
import type { RunwayConditions } from "@/hooks/weather/useRunwayConditions";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { acrossText, alongText, gustText, runwayFactsText } from "@/utils/weather/runwayText";
import { joinReadings, speedText } from "@/utils/unitText";

/** The favored runway, or why there is none. */
export function RunwayHeadline({ winds, stale, allClosed }: RunwayConditions): ReactElement {
  const unit = useChosenUnits().reportWind;
  if (allClosed)
    return <Headline size="figure" value="Closed" tone="bad" lines={["By NOTAM, at this time"]} />;
  if (!winds) return <Headline size="figure" value="Wind Unknown" tone="muted" />;
  const { favored, worstCrosswind } = winds;
  if (stale)
    return (
      <Headline
        size="figure"
        value="Stale"
        tone="caution"
        lines={["The wind is too old to favor a runway"]}
      />
    );
  const worst = `Crosswind up to ${speedText(worstCrosswind.peakKt, unit)}`;
  if (!favored) {
    const value = worstCrosswind.basis === "no-runway" ? "No Runway Data" : "Calm/variable";
    return <Headline size="figure" value={value} lines={[worstCrosswind.basis !== "calm" && worst]} />;
  }
  return (
    <Headline
      size="figure"
      value={`Runway ${favored.end.id}`}
      lines={[
        alongText(favored.steady, unit),
        acrossText(favored.steady, unit),
        favored.gust && gustText(favored.gust, unit),
        worstCrosswind.basis === "range" && `${worst} as the wind varies`,
        worstCrosswind.basis === "estimated-heading" && `${worst}: the heading is estimated`,
      ]}
    />
  );
}

export function RunwayRows({
  runway,
  conditions,
}: {
  runway: Runway;
  conditions: RunwayConditions;
}): ReactElement {
  const unit = useChosenUnits().reportWind;
  const { winds, closedEnds, stale } = conditions;
  return (
    <Section
      caption={joinReadings(`${runway.helipad ? "Helipad" : "Runway"} ${runway.id}`, runwayFactsText(runway))}
    >
      {(runway.helipad ? [] : runway.ends).map((end) => {
        if (closedEnds.includes(end)) return <ListRow key={end.id} lead={end.id} title="Closed" tone="bad" />;
        const onEnd = winds?.ends.find((each) => each.end === end);
        const favored = !stale && winds?.favored?.end === end;
        const heading = `${end.headingEstimated ? "About " : ""}${directionText(end.trueHeadingDeg)} true`;
        if (!onEnd)
          return (
            <ListRow
              key={end.id}
              lead={end.id}
              title={end.trueHeadingDeg === null ? "Heading unknown" : heading}
            />
          );
        return (
          <ListRow
            key={end.id}
            lead={end.id}
            title={alongText(onEnd.steady, unit)}
            tone={stale ? "muted" : favored ? "good" : "ink"}
            readings={[
              acrossText(onEnd.steady, unit),
              onEnd.gust && gustText(onEnd.gust, unit),
              joinReadings(favored && "Favored", stale && "Stale wind", heading),
            ]}
          />
        );
      })}
    </Section>
  );
}
