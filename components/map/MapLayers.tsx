import { Fragment, memo, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";
import type { Airport } from "@/engine/core/airports";
import { FONT_FAMILY, TYPE_SIZES } from "@/theme/sizes";
import { usePalette, usePaletteName } from "@/theme/usePalette";
import { LABEL_GAP_PT, labelEnd, outlinePath, placeLabels, townsInWindow, type Label } from "./basemap";
import { pointInWindow, type MapWindow } from "./camera";
import { linePath, ringPath } from "./paths";
import type { MapArea, MapLine, MapMarker } from "./shapes";

const DASHES = "6 5";
const TOWNS_CONSIDERED = 160;
const PLACE_FONT_SIZE = 11.5;

interface MapLayersProps {
  window: MapWindow;
  lines: readonly MapLine[];
  areas: readonly MapArea[];
  markers: readonly MapMarker[];
  airports: readonly Airport[];
}

/** With a rim in the background's color, so that it reads over radar and lines. */
function MapLabel({ label, color, size }: { label: Label; color: string; size: number }): ReactElement {
  const { background } = usePalette();
  const text = {
    x: label.x + LABEL_GAP_PT,
    y: label.y + size * 0.35,
    fontFamily: FONT_FAMILY,
    fontSize: size,
  };
  return (
    <>
      <Text {...text} stroke={background} strokeWidth={3} strokeLinejoin="round" fill={background}>
        {label.text}
      </Text>
      <Text {...text} fill={color}>
        {label.text}
      </Text>
    </>
  );
}

function AreaShape({ area, window }: { area: MapArea; window: MapWindow }): ReactElement | null {
  const palette = usePalette();
  const color = palette[area.tone];
  // At night, or over a large area, a tint would read as radar echo.
  const fillOpacity = usePaletteName() === "night" || area.dashed ? 0 : 0.08;
  const outline = { d: ringPath(window, area.polygon), strokeLinejoin: "round" } as const;
  if (!outline.d) return null;
  return (
    <>
      {area.urgent ? <Path {...outline} stroke={palette.background} strokeWidth={4} fill="none" /> : null}
      <Path
        {...outline}
        stroke={color}
        strokeWidth={area.urgent ? 2 : 1.25}
        strokeDasharray={area.dashed ? DASHES : undefined}
        fill={color}
        fillOpacity={fillOpacity}
        fillRule="evenodd"
      />
    </>
  );
}

export const MapLayers = memo(function MapLayers({
  window,
  lines,
  areas,
  markers,
  airports,
}: MapLayersProps): ReactElement {
  const palette = usePalette();
  const outlines = useMemo(() => outlinePath(window), [window]);
  const townLabels = useMemo(() => townsInWindow(window, TOWNS_CONSIDERED), [window]);

  const locate = <T extends MapMarker | Airport>(place: T, text: string): T & Label => {
    const [x, y] = pointInWindow(window, place);
    return { ...place, text, x, y };
  };
  const isShown = ({ x, y }: Label): boolean => x >= 0 && y >= 0 && x <= window.width && y <= window.height;
  const fits = (label: Label): boolean => isShown(label) && labelEnd(label) <= window.width;
  const dots = markers.map((marker) => locate(marker, marker.label ?? "")).filter(isShown);
  const named = placeLabels(
    dots.filter(({ text }) => text),
    [],
    0,
  );
  const towns = placeLabels(townLabels.filter(fits), named, 30);
  const fields = placeLabels(
    airports.map((airport) => locate(airport, airport.ident)).filter(fits),
    [...named, ...towns],
    16,
  );

  return (
    <Svg width={window.width} height={window.height} style={StyleSheet.absoluteFill}>
      <Path d={outlines} stroke={palette.muted} strokeWidth={0.75} strokeLinejoin="round" fill="none" />
      {areas.map((area) => (
        <AreaShape key={area.id} area={area} window={window} />
      ))}
      {[...towns, ...fields].map((label) => (
        <Fragment key={`${label.text}${label.y}`}>
          {"ident" in label ? (
            <Circle cx={label.x} cy={label.y} r={2.5} stroke={palette.muted} fill="none" />
          ) : (
            <Circle cx={label.x} cy={label.y} r={1.5} fill={palette.muted} />
          )}
          <MapLabel label={label} color={palette.muted} size={PLACE_FONT_SIZE} />
        </Fragment>
      ))}
      {lines.map((line) => {
        const path = linePath(window, line);
        return path ? (
          <Path
            key={line.id}
            d={path}
            stroke={palette[line.tone]}
            strokeWidth={line.arrow ? 1.5 : 2}
            strokeLinejoin="round"
            strokeDasharray={line.dashed ? DASHES : undefined}
            fill="none"
          />
        ) : null;
      })}
      {dots.map(({ id, x, y, tone, text }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={text ? 4.5 : 3.5}
          fill={palette[tone]}
          stroke={palette.background}
        />
      ))}
      {named.map((label) => (
        <MapLabel
          key={label.id}
          label={fits(label) ? label : { ...label, x: 2 * label.x - labelEnd(label) - LABEL_GAP_PT }}
          color={palette.ink}
          size={TYPE_SIZES.caption.fontSize}
        />
      ))}
    </Svg>
  );
});
