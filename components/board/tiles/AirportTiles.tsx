import type { ReactElement } from "react";
import { TileFace, type Face, type TileProps } from "@/components/board/TileFace";
import { conditionsIconName, WeatherIcon } from "@/components/common/WeatherIcon";
import type { Airport } from "@/engine/core/airports";
import type { Metar } from "@/engine/core/reports";
import { ageText, DASH, numberText } from "@/engine/core/wording";
import { densityAltitude } from "@/engine/performance/densityAltitude";
import { useFocusAirport } from "@/hooks/useFocusPlace";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useSettings";
import { useStationObservation } from "@/hooks/useStation";
import { categoryLabel, conditionsText, summaryText, windText } from "@/utils/reportText";
import { joinReadings, pressureText, temperatureText } from "@/utils/unitText";
import { missingFace, NO_AIRPORT, oldFace } from "./faces";

/** A reading made from the focus airport's METAR, aged from the time of observation. */
function useMetarFace(read: (metar: Metar, airport: Airport) => Face): Face {
  const airport = useFocusAirport();
  const { metar, metarFeed, stale } = useStationObservation(airport);
  const nowMs = useNow();
  if (airport === null) return NO_AIRPORT;
  const subject = airport?.ident;
  if (!airport || !metarFeed.data || (!metar && metarFeed.failure))
    return { ...missingFace(metarFeed), subject };
  if (!metar?.observedAt) return { value: DASH, tone: "muted", lines: [`No report from ${subject}`] };
  const observedAtMs = Date.parse(metar.observedAt);
  const face = read(metar, airport);
  if (stale) return { ...oldFace(face, observedAtMs, nowMs), subject };
  const lines = metarFeed.failure ? ["Could not update", ...(face.lines ?? [])] : face.lines;
  return {
    ...face,
    lines,
    subject,
    status: { text: ageText(observedAtMs, nowMs), tone: metarFeed.failure ? "caution" : "muted" },
  };
}

export function StationTile(tile: TileProps): ReactElement {
  const units = useUnits();
  const face = useMetarFace((metar) => {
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

export function DensityAltitudeTile(tile: TileProps): ReactElement {
  const face = useMetarFace(({ altimeterInHg, tempC }, { elevationFt }) => {
    if (elevationFt === null || altimeterInHg === null || tempC === null)
      return { value: DASH, tone: "muted", lines: ["Not enough is reported"] };
    const { densityAltitudeFt } = densityAltitude({ elevationFt, altimeterInHg, tempC });
    return { value: numberText(densityAltitudeFt), lines: [`ft, at a field of ${numberText(elevationFt)}`] };
  });
  return <TileFace tile={tile} {...face} />;
}
