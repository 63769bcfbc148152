import { lazy, Suspense, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Message, Note } from "@/components/ui/Message";
import { RULE_WIDTH } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import type { Size } from "./camera";
import type { MapContent } from "./shapes";

function MapMissing(_content: MapContent & Size): ReactElement {
  return <Message tone="caution" text="The map could not be loaded. Reconnect, then open the app again." />;
}

// On the web this is a download, and its failure must not take the rest of the page with it.
const MapDrawing = lazy(async () => ({
  default: await import("./MapDrawing").then(
    (loaded) => loaded.MapDrawing,
    () => MapMissing,
  ),
}));

interface MapViewProps extends MapContent {
  /** What the map shows, in words. It is printed under the map, and is what a screen reader gets. */
  summary: string;
  height?: number;
}

export function MapView({ summary, height = 260, ...content }: MapViewProps): ReactElement {
  const { muted } = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View>
      <View style={[styles.frame, { borderColor: muted }]}>
        <View
          testID="map"
          style={{ height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Suspense>{width > 0 ? <MapDrawing {...content} width={width} height={height} /> : null}</Suspense>
        </View>
      </View>
      <Note text={summary} tone="ink" />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderWidth: RULE_WIDTH, overflow: "hidden" } });
