import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { positionAt, type MapWindow } from "@/components/map/camera";
import { isPointInWindow, isRingInWindow } from "@/components/map/paths";
import { toAreas, toArrows } from "@/components/radar/overlays";
import { RadarItemList } from "@/components/radar/RadarItemList";
import { RadarLegend } from "@/components/radar/RadarLegend";
import { RadarMap } from "@/components/radar/RadarMap";
import { RadarSwitches } from "@/components/radar/RadarSwitches";
import { positionAlong } from "@/engine/core/geometry";
import { countText } from "@/engine/core/wording";
import { useFocusPlace } from "@/hooks/places/useFocusPlace";
import { useRadarItems, useStormMotions } from "@/hooks/weather/useRadar";
import { motionText } from "@/utils/weather/stormText";

const OPENING_RADIUS_NM = 80;

export default function RadarScreen(): ReactElement {
  const place = useFocusPlace();
  const [view, setView] = useState<MapWindow | null>(null);
  // Deferred, so that a switch answers before the map is drawn again.
  const { items, gaps } = useDeferredValue(useRadarItems());
  const { motions, gaps: motionGaps } = useStormMotions(view && positionAt(view));

  const fit = useMemo(
    () =>
      place ? [0, 90, 180, 270].map((courseDeg) => positionAlong(place, courseDeg, OPENING_RADIUS_NM)) : [],
    [place],
  );
  const markers = useMemo(
    () => (place ? [{ ...place, id: "place", tone: "ink" as const, label: place.icao ?? place.name }] : []),
    [place],
  );
  const areas = useMemo(() => toAreas(items), [items]);
  const arrows = useMemo(() => toArrows(motions), [motions]);

  const itemsInView = items.filter(
    ({ rings, roughRings }) => view && [...rings, ...roughRings].some((ring) => isRingInWindow(view, ring)),
  );
  const summary = [
    motionText(motions.filter((storm) => view && isPointInWindow(view, storm))),
    itemsInView.length > 0 && `${countText(itemsInView.length, "outlined area")}, listed below.`,
    gaps.length > 0 && "Some outlines may be missing.",
  ].filter(Boolean);

  return (
    <Page title="Radar">
      <PlaceRow />
      <RadarMap
        view={view}
        onViewChange={setView}
        fit={fit}
        areas={areas}
        lines={arrows}
        markers={markers}
        summary={summary.join(" ") || "No outlined areas in view."}
      />
      <RadarLegend />
      <RadarSwitches />
      {view ? <RadarItemList items={itemsInView} gaps={[...gaps, ...motionGaps]} /> : null}
    </Page>
  );
}
