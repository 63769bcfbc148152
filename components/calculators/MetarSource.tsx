import type { ReactElement } from "react";
import { PlaceRow } from "@/components/common/PlaceRow";
import { Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { Airport } from "@/engine/core/airports";
import { useNow } from "@/hooks/useNow";
import type { StationObservation } from "@/hooks/weather/useStation";
import { feedProblemText } from "@/utils/feedText";
import { observedText } from "@/utils/weather/reportText";

export const STALE_WARNING = "From a stale METAR";

interface MetarSourceProps extends StationObservation {
  airport: Airport | null | undefined;
  form: { dirty: boolean; discard(): void };
}

/** The airport that fills a calculator, with the age of its report or the reason that there is none. */
export function MetarSource({ airport, metar, metarFeed, stale, form }: MetarSourceProps): ReactElement {
  const nowMs = useNow();
  const problem = metarFeed.data
    ? `${airport?.ident} has no METAR. Type the weather.`
    : feedProblemText(metarFeed, "the METAR");
  return (
    <>
      <PlaceRow airportsOnly caption="Filled From" />
      {metar ? (
        <Note
          tone={stale || metarFeed.failure ? "caution" : "muted"}
          text={`${stale ? "Stale " : ""}${metar.stationId} METAR of ${observedText(metar, nowMs)}${metarFeed.failure ? ". Could not update." : ""}`}
        />
      ) : null}
      {airport && !metar ? <Note tone="caution" text={problem} /> : null}
      {form.dirty ? (
        <TextAction size="row" title={metar ? "Refill From the METAR" : "Clear"} onPress={form.discard} />
      ) : null}
    </>
  );
}
