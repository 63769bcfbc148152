import type { ReactElement } from "react";
import { TileFace, type TileProps } from "@/components/board/TileFace";
import type { Position } from "@/engine/core/geometry";
import { FLIGHT_CATEGORIES } from "@/engine/core/reports";
import { DASH, directionText, numberText } from "@/engine/core/wording";
import { isStale } from "@/engine/weather/staleness";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useNow } from "@/hooks/useNow";
import { useChosenUnits } from "@/hooks/shell/useSettings";
import { NEARBY_STATION_NM, useNearbyStations } from "@/hooks/weather/useStation";
import { useWindsAloft } from "@/hooks/weather/useWindsAloft";
import { speedText } from "@/utils/unitText";
import { feedFace, NO_AIRPORT } from "./faces";

const LOWEST_CRUISE_AGL_FT = 2_500;

export function WindsAloftTile(tile: TileProps): ReactElement {
  const { reportWind } = useChosenUnits();
  const face = feedFace(useWindsAloft(useFocusPlace()), useNow(), ({ times, groundFt }) => {
    const levels = times[0]!.levels.filter(({ heightFt }) => heightFt >= groundFt + LOWEST_CRUISE_AGL_FT);
    const [lowest] = levels;
    if (!lowest) return { value: DASH, tone: "muted" };
    const lines = levels.map(({ dirDeg, kt, heightFt }, index) => {
      const speed = index === 0 ? "" : ` ${speedText(kt, reportWind)}`;
      return `${directionText(dirDeg)}${speed} at ${numberText(Math.round(heightFt / 100) * 100)} ft`;
    });
    return {
      value: speedText(lowest.kt, reportWind),
      lines: lines.slice(0, { "1x1": 1, "2x1": 2, "2x2": 5 }[tile.size]),
    };
  });
  return <TileFace tile={tile} {...face} />;
}

function WorstNearby({ place, ...tile }: TileProps & { place: Position }): ReactElement {
  const feed = useNearbyStations(place);
  const nowMs = useNow();
  if (!feed) return <TileFace tile={tile} {...NO_AIRPORT} />;
  const face = feedFace(feed, nowMs, (stations) => {
    const rated = stations.filter((station) => station.category && !isStale(station, nowMs));
    const worst = FLIGHT_CATEGORIES.findLast((category) =>
      rated.some((station) => station.category === category),
    );
    if (!worst) return { value: DASH, tone: "muted", lines: ["No current reports"] };
    const unratedCount = stations.length - rated.length;
    return {
      value: worst,
      tone: worst,
      lines: [
        `Worst of ${rated.length} in ${NEARBY_STATION_NM} NM`,
        unratedCount > 0 && `${unratedCount} more unknown`,
      ],
    };
  });
  return <TileFace tile={tile} {...face} />;
}

export function NearbyTile(tile: TileProps): ReactElement {
  const place = useFocusPlace();
  return place ? <WorstNearby {...tile} place={place} /> : <TileFace tile={tile} />;
}
