import type { ComponentType, ReactElement } from "react";
import { TileFace, type Face, type TileProps } from "@/components/board/TileFace";
import { conditionsIconName, WeatherIcon } from "@/components/common/WeatherIcon";
import type { Airport } from "@/engine/core/airports";
import type { Metar } from "@/engine/core/reports";
import { ageText, countText, DASH, numberText } from "@/engine/core/wording";
import { densityAltitude } from "@/engine/performance/densityAltitude";
import { isClosure, orderNotams } from "@/engine/weather/notam";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useNow } from "@/hooks/useNow";
import { useRunwayConditions } from "@/hooks/weather/useRunwayConditions";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { useNotams, useStationObservation } from "@/hooks/weather/useStation";
import { isOldCopy } from "@/utils/feedText";
import { categoryLabel, conditionsText, summaryText, windText } from "@/utils/weather/reportText";
import { joinReadings, pressureText, speedText, temperatureText } from "@/utils/unitText";
import { CHECKING, feedFace, missingFace, NO_AIRPORT, oldFace } from "./faces";

type AtAirport = TileProps & { airport: Airport };

/** Gives a tile the focus airport, once that is known. */
export function atFocusAirport(Tile: ComponentType<AtAirport>): ComponentType<TileProps> {
  return function AirportTile(tile: TileProps): ReactElement {
    const airport = useFocusAirport();
    if (airport) return <Tile {...tile} airport={airport} />;
    return <TileFace tile={tile} {...(airport === null ? NO_AIRPORT : CHECKING)} />;
  };
}

/** A reading made from the airport's METAR, aged from the time of observation. */
function useMetarFace(airport: Airport, read: (metar: Metar) => Face): Face {
  const { metar, metarFeed, stale } = useStationObservation(airport);
  const nowMs = useNow();
  const subject = airport.ident;
  if (!metarFeed.data || (!metar && metarFeed.failure)) return { ...missingFace(metarFeed), subject };
  if (!metar?.observedAt) return { value: DASH, tone: "muted", lines: [`No report from ${subject}`] };
  const observedAtMs = Date.parse(metar.observedAt);
  const face = read(metar);
  if (stale) return { ...oldFace(face, observedAtMs, nowMs), subject };
  const lines = metarFeed.failure ? ["Could not update", ...(face.lines ?? [])] : face.lines;
  return {
    ...face,
    lines,
    subject,
    status: { text: ageText(observedAtMs, nowMs), tone: metarFeed.failure ? "caution" : "muted" },
  };
}

export function StationTile({ airport, ...tile }: AtAirport): ReactElement {
  const units = useChosenUnits();
  const face = useMetarFace(airport, (metar) => {
    const { word, tone } = categoryLabel(metar);
    const air = joinReadings(
      summaryText(metar),
      temperatureText(metar.tempC, units.reportTemperature),
      pressureText(metar.altimeterInHg, units.pressure),
    );
    return tile.size === "1x1"
      ? { value: word, tone, lines: [windText(metar, units.reportWind), summaryText(metar)] }
      : {
          value: word,
          tone,
          icon: <WeatherIcon name={conditionsIconName(metar)} size="tab" />,
          lines: [conditionsText(metar, units.reportWind), air],
        };
  });
  return <TileFace tile={tile} {...face} />;
}

export function DensityAltitudeTile({ airport, ...tile }: AtAirport): ReactElement {
  const face = useMetarFace(airport, ({ altimeterInHg, tempC }) => {
    const { elevationFt } = airport;
    if (elevationFt === null || altimeterInHg === null || tempC === null)
      return { value: DASH, tone: "muted", lines: ["Not enough is reported"] };
    const { densityAltitudeFt } = densityAltitude({ elevationFt, altimeterInHg, tempC });
    return { value: `${numberText(densityAltitudeFt)} ft`, lines: [`Field ${numberText(elevationFt)} ft`] };
  });
  return <TileFace tile={tile} {...face} />;
}

/** The favored runway and its worst crosswind, with either as the large value. */
function useRunwayFace(airport: Airport, lead: "runway" | "crosswind"): Face {
  const { winds, allClosed, otherClosures, notamFeed } = useRunwayConditions(airport);
  const { reportWind } = useChosenUnits();
  const unchecked = isOldCopy(notamFeed, useNow()) || !notamFeed.data;
  return useMetarFace(airport, () => {
    if (allClosed) return { value: "Closed", tone: "bad", lines: ["See the NOTAMs"] };
    if (!winds) return { value: DASH, tone: "muted", lines: ["No wind is reported"] };
    const across = speedText(winds.worstCrosswind.peakKt, reportWind);
    const runway = winds.favored && `Rwy ${winds.favored.end.id}`;
    const unfavored = winds.worstCrosswind.basis === "no-runway" ? "No runway data" : "Calm/variable";
    const closures = unchecked ? "Closures unchecked" : otherClosures.length > 0 && "Read the closures";
    return lead === "runway"
      ? { value: runway ?? DASH, lines: [runway ? `Crosswind ${across}` : unfavored, closures] }
      : { value: across, lines: [runway ?? unfavored, closures] };
  });
}

export function RunwayTile({ airport, ...tile }: AtAirport): ReactElement {
  return <TileFace tile={tile} {...useRunwayFace(airport, "runway")} />;
}

export function CrosswindTile({ airport, ...tile }: AtAirport): ReactElement {
  return <TileFace tile={tile} {...useRunwayFace(airport, "crosswind")} />;
}

export function NotamsTile({ airport, ...tile }: AtAirport): ReactElement {
  const nowMs = useNow();
  const face = feedFace(useNotams(airport), nowMs, (all) => {
    const notams = orderNotams(all, nowMs);
    const closures = notams.filter(isClosure);
    return {
      value: String(notams.length),
      tone: closures.length > 0 ? "caution" : "ink",
      lines: [
        closures.length > 0 ? countText(closures.length, "closure") : "No closures",
        ...closures.map(({ text }) => text),
      ],
    };
  });
  return <TileFace tile={tile} subject={airport.ident} {...face} />;
}
