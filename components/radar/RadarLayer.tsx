import { memo, useEffect, useEffectEvent, useId, useState, type ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { toWindow, type MapWindow } from "@/components/map/camera";
import { ringPath } from "@/components/map/paths";
import { nearestRepeat } from "@/engine/core/mercator";
import type { RadarRegion } from "@/engine/core/storms";
import type { IsoTime } from "@/engine/core/time";
import {
  RADAR_COVERAGE,
  RADAR_TILE_PX,
  RADAR_ZOOMS,
  radarTiles,
  type RadarTile,
} from "@/engine/weather/radar";
import { useNow } from "@/hooks/useNow";
import { radarTileUrl } from "@/hooks/weather/useRadar";
import { usePalette, usePaletteName } from "@/theme/usePalette";

const HATCH_PT = 9;
/** By day the echoes are softened, so that outlines and names read over them. */
const DAY_OPACITY = 0.7;

export interface LoopState {
  /** Some picture of some frame has yet to arrive. */
  loading: boolean;
  shownFrame: "loading" | "failed" | "whole";
}

interface RadarLayerProps {
  window: MapWindow;
  region: RadarRegion;
  frames: readonly IsoTime[];
  time: IsoTime | undefined;
  onState(state: LoopState): void;
}

type PlacedTile = RadarTile & { left: number; top: number; sizePt: number };

function tilesInWindow(window: MapWindow, region: RadarRegion): PlacedTile[] {
  const bestZoom = Math.round(Math.log2(window.worldPt / RADAR_TILE_PX));
  const zoom = Math.max(RADAR_ZOOMS.coarsest, Math.min(RADAR_ZOOMS.finest, bestZoom));
  const sizePt = window.worldPt / 2 ** zoom;
  return radarTiles(region, zoom)
    .map((tile) => {
      const [left, top] = toWindow(window, [
        nearestRepeat(tile.column / 2 ** zoom, window.x),
        tile.row / 2 ** zoom,
      ]);
      return { ...tile, left, top, sizePt };
    })
    .filter(
      ({ left, top }) => left < window.width && top < window.height && left + sizePt > 0 && top + sizePt > 0,
    );
}

/** Hatching wherever there is no picture to trust: only the plain background means "no echo". */
const NoDataHatch = memo(function NoDataHatch({
  window,
  coverage,
  missing,
}: {
  window: MapWindow;
  coverage: RadarRegion | null;
  missing: string;
}): ReactElement {
  const { muted, background } = usePalette();
  const patternId = `hatch${useId().replace(/\W/g, "")}`;
  const hatch = `url(#${patternId})`;
  return (
    <Svg width={window.width} height={window.height} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={HATCH_PT} height={HATCH_PT} patternUnits="userSpaceOnUse">
          <Path d={`M0 ${HATCH_PT}L${HATCH_PT} 0`} stroke={muted} strokeWidth={0.6} />
        </Pattern>
      </Defs>
      <Rect width={window.width} height={window.height} fill={hatch} />
      {(coverage ? RADAR_COVERAGE[coverage] : []).map((ring, index) => (
        <Path key={index} d={ringPath(window, ring) || "M0 0"} fill={background} />
      ))}
      {missing ? <Path testID="radar-missing" d={missing} fill={hatch} /> : null}
    </Svg>
  );
});

/** Every frame is mounted and one is visible, so the loop never waits for a picture to be decoded. */
export function RadarLayer({ window, region, frames, time, onState }: RadarLayerProps): ReactElement {
  const night = usePaletteName() === "night";
  const nowMs = useNow();
  /** By URL: "loaded", or the minute in which it failed. */
  const [outcomes, setOutcomes] = useState<Record<string, "loaded" | number>>({});
  const tiles = tilesInWindow(window, region);
  const pictures = [...frames]
    .reverse()
    .flatMap((frame) =>
      tiles.map((tile) => ({ ...tile, frame, uri: radarTileUrl(region, frame, tile, night) })),
    );

  const missing = pictures.filter(({ frame, uri }) => frame === time && outcomes[uri] !== "loaded");
  const loading = pictures.some(({ uri }) => outcomes[uri] === undefined);
  const failed = missing.some(({ uri }) => outcomes[uri] !== undefined);
  const shownFrame = failed ? "failed" : missing.length > 0 ? "loading" : "whole";
  const report = useEffectEvent(() => onState({ loading, shownFrame }));
  useEffect(() => report(), [loading, shownFrame]);

  // A picture that has left the window has to load again when it returns.
  const mounted = new Set(pictures.map(({ uri }) => uri));
  if (Object.keys(outcomes).some((uri) => !mounted.has(uri)))
    setOutcomes(Object.fromEntries(Object.entries(outcomes).filter(([uri]) => mounted.has(uri))));

  const missingPath = missing
    .map(({ left, top, sizePt }) => `M${left} ${top}h${sizePt}v${sizePt}h${-sizePt}Z`)
    .join("");
  return (
    <>
      <NoDataHatch window={window} coverage={time ? region : null} missing={missingPath} />
      {pictures.map(({ uri, frame, left, top, sizePt }) =>
        // One that failed is left out until the next minute, and so tried again then.
        outcomes[uri] === nowMs ? null : (
          <View
            key={uri}
            style={[
              styles.tile,
              {
                left,
                top,
                width: sizePt,
                height: sizePt,
                opacity: frame !== time ? 0 : night ? 1 : DAY_OPACITY,
              },
            ]}
          >
            <TilePicture uri={uri} nowMs={nowMs} setOutcomes={setOutcomes} />
          </View>
        ),
      )}
    </>
  );
}

interface TilePictureProps {
  uri: string;
  nowMs: number;
  setOutcomes(
    change: (outcomes: Record<string, "loaded" | number>) => Record<string, "loaded" | number>,
  ): void;
}

/** Its own component because the web's `Image` starts loading again whenever its handlers change. */
const TilePicture = memo(function TilePicture({ uri, nowMs, setOutcomes }: TilePictureProps): ReactElement {
  const note = (outcome: "loaded" | number): void =>
    setOutcomes((outcomes) => ({ ...outcomes, [uri]: outcome }));
  return (
    <Image
      testID="radar-tile"
      source={{ uri }}
      fadeDuration={0}
      resizeMode="stretch"
      onLoad={() => note("loaded")}
      onError={() => note(nowMs)}
      style={styles.picture}
    />
  );
});

const styles = StyleSheet.create({
  tile: { position: "absolute" },
  picture: { width: "100%", height: "100%" },
});
