import { router } from "expo-router";
import type { ReactElement } from "react";
import { FeedState, SampleOffer } from "@/components/common/FeedState";
import { AirportPage } from "@/components/station/AirportPage";
import { RunwayDrawing } from "@/components/station/RunwayDrawing";
import { RunwayHeadline, RunwayRows } from "@/components/station/RunwayRows";
import { Message, Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { runwayOutlines } from "@/engine/airports/runwayLayout";
import type { Airport } from "@/engine/core/airports";
import { useNow } from "@/hooks/useNow";
import { useRunwayConditions } from "@/hooks/weather/useRunwayConditions";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { feedAgeText, feedProblemText, isOldCopy } from "@/utils/feedText";
import { observedText, windText } from "@/utils/weather/reportText";
import { spoken } from "@/utils/speech";
import { joinReadings } from "@/utils/unitText";

function Diagram({ airport }: { airport: Airport }): ReactElement {
  const nowMs = useNow();
  const { reportWind } = useChosenUnits();
  const conditions = useRunwayConditions(airport);
  const { metar, metarFeed, stale, winds, closedEnds, otherClosures, notamFeed } = conditions;
  const outlines = runwayOutlines(airport);
  const favored = stale ? null : (winds?.favored?.end ?? null);
  const wind = metar ? `Wind ${windText(metar, reportWind)}` : "";
  const summary = joinReadings(
    `Diagram of runways ${outlines.map(({ runway }) => runway.id).join(", ")}`,
    !stale && wind,
    favored && `Runway ${favored.id} is favored`,
    closedEnds.length > 0 && `Closed: ${closedEnds.map(({ id }) => id).join(", ")}`,
  );

  return (
    <>
      <RunwayHeadline {...conditions} />
      {outlines.length > 0 ? (
        <RunwayDrawing
          outlines={outlines}
          favored={favored}
          closedEnds={closedEnds}
          windFromDeg={stale ? null : (metar?.windDirDeg ?? null)}
          summary={spoken(summary)}
        />
      ) : (
        <Message text="The airport data has no runway to draw." />
      )}
      <FeedState feed={metarFeed} what="the wind">
        {() =>
          metar ? (
            <Type>{joinReadings(wind, observedText(metar, nowMs))}</Type>
          ) : (
            <TextAction
              size="row"
              title="Nearby Stations"
              detail={`${airport.ident} has no current METAR.`}
              onPress={() => router.push(`/weather/nearby?ident=${airport.ident}`)}
            />
          )
        }
      </FeedState>
      <SampleOffer feed={metarFeed} />
      {notamFeed.data === null ? (
        <Note tone="caution" text={feedProblemText(notamFeed, "for closures")} />
      ) : null}
      {notamFeed.data && isOldCopy(notamFeed, nowMs) ? (
        <Note tone="caution" text={`Closures: ${feedAgeText(notamFeed, nowMs)}`} />
      ) : null}
      {otherClosures.map(({ id, text }) => (
        <Note key={id} tone="caution" text={`NOTAM: ${text}`} />
      ))}
      {airport.runways.map((runway) => (
        <RunwayRows key={runway.id} runway={runway} conditions={conditions} />
      ))}
      {outlines.some(({ surveyed }) => !surveyed) ? (
        <Note text="The data does not place every runway here, so the layout is a sketch." />
      ) : null}
      <Note text="Directions are true. Not for taxiing." />
    </>
  );
}

export default function DiagramScreen(): ReactElement {
  return <AirportPage subject="Diagram">{(airport) => <Diagram airport={airport} />}</AirportPage>;
}
