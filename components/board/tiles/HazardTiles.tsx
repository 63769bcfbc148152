import type { ReactElement } from "react";
import { TileFace, type TileProps } from "@/components/board/TileFace";
import { PIREP_INTENSITIES } from "@/engine/core/reports";
import { NEARBY_ADVISORY_NM } from "@/engine/weather/nearby";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { PIREP_RADIUS_NM, useNearbyAdvisories, useNearbyPireps } from "@/hooks/weather/useHazards";
import { useNow } from "@/hooks/useNow";
import { useWarnings } from "@/hooks/weather/useWarnings";
import { HAZARD_TITLES, pirepTitle } from "@/utils/weather/hazardText";
import { countFace, feedFace } from "./faces";

export function AdvisoriesTile(tile: TileProps): ReactElement {
  const face = feedFace(useNearbyAdvisories(useFocusPlace()), useNow(), ({ nearby, gaps }) =>
    countFace(nearby.length, gaps.length === 0, [
      `Within ${NEARBY_ADVISORY_NM} NM`,
      ...new Set(nearby.map(({ advisory }) => HAZARD_TITLES[advisory.hazard])),
    ]),
  );
  return <TileFace tile={tile} {...face} />;
}

export function PirepsTile(tile: TileProps): ReactElement {
  const face = feedFace(useNearbyPireps(useFocusPlace()), useNow(), (pireps) => {
    const strongestFirst = PIREP_INTENSITIES.filter((intensity) => intensity !== "NEG")
      .reverse()
      .flatMap((intensity) => pireps.filter((pirep) => pirep.intensity === intensity));
    const urgentCount = pireps.filter(({ urgent }) => urgent).length;
    return {
      value: String(pireps.length),
      tone: urgentCount > 0 ? "bad" : "ink",
      lines: [
        `Within ${PIREP_RADIUS_NM} NM`,
        urgentCount > 0 && `${urgentCount} urgent`,
        ...new Set(strongestFirst.map(pirepTitle)),
      ],
    };
  });
  return <TileFace tile={tile} {...face} />;
}

export function WarningsTile(tile: TileProps): ReactElement {
  const place = useFocusPlace();
  const face = feedFace(useWarnings(place), useNow(), ({ alerts, unreadCount }) => {
    const titles = alerts.map(({ title, certain }) => (certain ? title : `Possibly: ${title}`));
    const counted = countFace(
      alerts.length,
      unreadCount === 0,
      alerts.length > 0 ? titles : [`None for ${place?.icao ?? place?.name}`],
    );
    return alerts.some(({ kind }) => kind === "warning") ? { ...counted, tone: "bad" } : counted;
  });
  return <TileFace tile={tile} {...face} />;
}
