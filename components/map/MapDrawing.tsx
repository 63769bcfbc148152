import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/Icon";
import { useMapAirports } from "@/hooks/places/useMapAirports";
import { usePalette } from "@/theme/usePalette";
import { fitCamera, positionAt, windowRadiusNm, zoomed, type Camera, type Size } from "./camera";
import { GestureSurface } from "./GestureSurface";
import { MapLayers } from "./MapLayers";
import { areaAt } from "./paths";
import type { MapContent } from "./shapes";
import { ZOOM_STEP } from "./surface";

/** An interactive map is drawn this far past its edges, for a drag to uncover. */
const OVERDRAW_PT = 160;
/** About 100 NM across a phone. */
const AIRPORTS_FROM_WORLD_PT = 50_000;
const NONE: readonly never[] = [];

export function MapDrawing({
  fit,
  lines = NONE,
  areas = NONE,
  markers = NONE,
  interactive = false,
  underlay,
  onViewChange,
  width,
  height,
}: MapContent & Size): ReactElement {
  const { background } = usePalette();
  const fitted = fitCamera(fit, { width, height });
  const fitName = fit.map(({ lat, lon }) => `${lat},${lon}`).join();
  const [moved, setMoved] = useState<{ camera: Camera; fitName: string } | null>(null);
  const { x, y, worldPt } = moved?.fitName === fitName ? moved.camera : fitted;
  const overdrawPt = interactive ? OVERDRAW_PT : 0;
  const view = useMemo(() => ({ x, y, worldPt, width, height }), [x, y, worldPt, width, height]);
  // A zoom shows at once by scaling the old picture, and the new one is drawn behind it.
  const drawn = useDeferredValue(view);
  const window = useMemo(
    () => ({ ...drawn, width: drawn.width + 2 * overdrawPt, height: drawn.height + 2 * overdrawPt }),
    [drawn, overdrawPt],
  );
  const airports = useMapAirports(
    positionAt(drawn),
    drawn.worldPt >= AIRPORTS_FROM_WORLD_PT ? windowRadiusNm(window) : null,
  );
  const moveTo = (camera: Camera): void => setMoved({ camera, fitName });

  const reportView = useEffectEvent(() => onViewChange?.(drawn));
  useEffect(() => reportView(), [drawn]);

  return (
    <>
      <GestureSurface
        view={view}
        drawn={drawn}
        interactive={interactive}
        onRest={moveTo}
        onTap={(rightPt, downPt) => areaAt(view, areas, rightPt, downPt)?.onPress?.()}
      >
        <View
          style={[
            styles.window,
            { left: -overdrawPt, top: -overdrawPt, width: window.width, height: window.height },
          ]}
        >
          {underlay?.(window)}
          <MapLayers window={window} lines={lines} areas={areas} markers={markers} airports={airports} />
        </View>
      </GestureSurface>
      {interactive ? (
        <View style={[styles.buttons, { backgroundColor: background }]}>
          <IconButton
            name="remove"
            label="Zoom Out"
            onPress={() => moveTo(zoomed(view, 1 / ZOOM_STEP, 0, 0))}
          />
          <IconButton name="add" label="Zoom In" onPress={() => moveTo(zoomed(view, ZOOM_STEP, 0, 0))} />
          <IconButton name="center-focus-weak" label="Recenter the Map" onPress={() => setMoved(null)} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute" },
  buttons: { position: "absolute", right: 0, bottom: 0, flexDirection: "row" },
});
