import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { conditionsIconName, WeatherIcon } from "@/components/common/WeatherIcon";
import { Headline } from "@/components/ui/Headline";
import { Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import { DASH } from "@/engine/core/wording";
import { isNight } from "@/engine/navigation/sun";
import { useNow } from "@/hooks/useNow";
import type { StationObservation } from "@/hooks/weather/useStation";
import { categoryLabel, metarLabel, observedText, summaryText } from "@/utils/weather/reportText";
import { joinReadings } from "@/utils/unitText";

/** On a narrower screen "MVFR" has no room for an icon beside it. */
const WIDTH_FOR_ICON = 350;

interface StationHeadlineProps {
  airport: Airport;
  observation: StationObservation;
}

function Category({ airport, observation: { metar, metarFeed, stale } }: StationHeadlineProps): ReactElement {
  const nowMs = useNow();
  const roomForIcon = useWindowDimensions().width >= WIDTH_FOR_ICON;
  if (!metar) {
    if (!metarFeed.data) return <Headline value={DASH} tone="muted" />;
    return <Headline size="figure" value="No Report" lines={[`${airport.ident} has no current METAR.`]} />;
  }
  const { word, tone } = metarLabel(metar, nowMs);
  const observed = `Observed ${observedText(metar, nowMs)}`;
  if (stale)
    return <Headline value={word} tone={tone} lines={[`It was ${categoryLabel(metar).word}`, observed]} />;
  if (!metar.category) {
    const lacking = metar.missing.filter((element) => element !== "wind").join(" or ");
    return (
      <Headline
        size="figure"
        value={word}
        tone={tone}
        lines={[`The report gives no usable ${lacking}`, observed]}
      />
    );
  }
  return (
    <Headline
      value={word}
      tone={tone}
      icon={
        <WeatherIcon
          size="headline"
          name={roomForIcon ? conditionsIconName(metar) : null}
          night={isNight(airport, nowMs)}
        />
      }
      lines={[summaryText(metar), observed]}
    />
  );
}

/** The category is the page's one large word. A stale or partial report never takes its place. */
export function StationHeadline(props: StationHeadlineProps): ReactElement {
  const { name, city, region, country } = props.airport;
  return (
    <>
      <Type size="caption" centered>
        {joinReadings(name, city && `${city}, ${country === "US" ? region : country}`)}
      </Type>
      <Category {...props} />
    </>
  );
}
