import { useState, type ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { REGION_CHOICES, regionAround } from "@/components/hazards/chartRegions";
import { ForecastPicture } from "@/components/hazards/ForecastPicture";
import { HazardTabs } from "@/components/hazards/HazardTabs";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { ValuePicker } from "@/components/ui/ValuePicker";
import { CHART_HOURS, type ChartChoice } from "@/engine/core/aviation";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useGraphicalForecast } from "@/hooks/weather/useGraphicalForecast";

const PRODUCTS = [
  { value: "clouds", title: "Clouds" },
  { value: "sfc", title: "Surface" },
] as const;
const CONTENTS = {
  clouds: "cloud cover, bases and tops, with icing and mountain obscuration AIRMETs",
  sfc: "surface visibility, weather and wind, with IFR and surface wind AIRMETs",
};
const HOURS = CHART_HOURS.map((hour) => ({ value: hour, title: `${hour} hours after issue` }));

export default function GraphicalForecastScreen(): ReactElement {
  const place = useFocusPlace();
  const [chosen, setChosen] = useState<Partial<ChartChoice>>({});
  const choice: ChartChoice = { product: "clouds", region: regionAround(place), hour: 3, ...chosen };
  const choose = (change: Partial<ChartChoice>): void => setChosen({ ...chosen, ...change });
  const feed = useGraphicalForecast(choice);
  const regionTitle = REGION_CHOICES.find(({ value }) => value === choice.region)?.title;
  const summary = `${regionTitle} chart of ${CONTENTS[choice.product]}, ${choice.hour} hours after its issue.`;

  return (
    <Page title="Graphical Forecast">
      <HazardTabs current="graphical" />
      <ValuePicker
        caption="Region"
        options={REGION_CHOICES}
        value={choice.region}
        onChange={(region) => choose({ region })}
      />
      <Choices
        caption="Chart"
        options={PRODUCTS}
        value={choice.product}
        onChange={(product) => choose({ product })}
      />
      <ValuePicker caption="Time" options={HOURS} value={choice.hour} onChange={(hour) => choose({ hour })} />
      <Section>
        <FeedState feed={feed} what="the graphical forecast">
          {(picture) => (
            <>
              <ForecastPicture key={picture.url} picture={picture} summary={summary} />
              <Note tone="ink" text={`${summary} Check the valid time printed on it.`} />
            </>
          )}
        </FeedState>
        <SampleOffer feed={feed} />
      </Section>
    </Page>
  );
}
