import { router } from "expo-router";
import type { ReactElement } from "react";
import { Note } from "@/components/ui/Message";
import { Press } from "@/components/ui/Press";
import { Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { useStationObservation } from "@/hooks/weather/useStation";
import { feedProblemText } from "@/utils/feedText";
import {
  ceilingText,
  metarLabel,
  observedText,
  spokenMetar,
  visibilityText,
  weatherText,
  windText,
} from "@/utils/weather/reportText";
import { joinReadings, pressureText } from "@/utils/unitText";

export function DestinationWeather({ airport }: { airport: Airport }): ReactElement {
  const { metar, metarFeed, stale } = useStationObservation(airport);
  const units = useChosenUnits();
  const nowMs = useNow();
  if (!metar) {
    const problem = metarFeed.data ? "It has no METAR." : feedProblemText(metarFeed, "the METAR");
    return (
      <>
        <Type size="figure">{airport.ident}</Type>
        <Type tone="caution">{problem}</Type>
      </>
    );
  }
  const { word, tone } = metarLabel(metar, nowMs);
  const readingTone = stale ? "muted" : "ink";
  return (
    <>
      <Press
        label={spokenMetar(metar, nowMs, units)}
        onPress={() => router.push(`/station/${airport.ident}`)}
      >
        <Type size="figure" tone={tone}>{`${airport.ident} ${word}`}</Type>
        <Type size="action" tone={readingTone}>
          {joinReadings(windText(metar, units.reportWind), pressureText(metar.altimeterInHg, units.pressure))}
        </Type>
        <Type tone={readingTone}>
          {joinReadings(
            visibilityText(metar),
            `Ceiling ${ceilingText(metar).toLowerCase()}`,
            weatherText(metar),
          )}
        </Type>
      </Press>
      <Note
        tone={stale || metarFeed.failure ? "caution" : "muted"}
        text={`${metarFeed.failure ? "Could not update. " : ""}Observed ${observedText(metar, nowMs)}`}
      />
    </>
  );
}
